import { GuideCard } from '@/components/guides/GuideCard';
import { useGuides } from '@/components/guides/useGuides';
import type { Section } from '@/components/ui/SectionList';
import type { ListedResource, ResourceFilter } from '@/lib/catalog/queryTypes';
import { findRelatedGuide } from '@/lib/guides/relatedGuide';

/** About one screen of rows. */
const ROW_COUNT_BEFORE_GUIDE = 5;

/** Inserts the guide that fits `filter`, if any, into the first section that has rows. */
export function useSectionsWithGuide(
  sections: Section<ListedResource>[],
  filter: ResourceFilter,
): Section<ListedResource>[] {
  const guide = findRelatedGuide(useGuides() ?? [], filter);
  const firstSection =
    sections.find(({ items }) => items.length > 0) ?? sections[0];
  if (!guide || !firstSection) {
    return sections;
  }

  const { items, footer } = firstSection;
  const splitSections: Section<ListedResource>[] = [
    {
      ...firstSection,
      items: items.slice(0, ROW_COUNT_BEFORE_GUIDE),
      footer: <GuideCard guideId={guide.id} isCompact />,
    },
    { title: null, items: items.slice(ROW_COUNT_BEFORE_GUIDE), footer },
  ];
  return sections.flatMap((section) =>
    section === firstSection ? splitSections : section,
  );
}
