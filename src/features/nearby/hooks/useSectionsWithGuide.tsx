import { GuideCard } from '@/components/guides/GuideCard';
import { useGuides } from '@/components/guides/useGuides';
import type { Section } from '@/components/ui/SectionList';
import type { ListedResource, ResourceFilter } from '@/lib/catalog/queryTypes';
import { findRelatedGuide } from '@/lib/guides/relatedGuide';

/** About one screen of rows. */
const ROW_COUNT_BEFORE_GUIDE = 5;

/** Inserts the guide that fits `filter`, if any, after the first rows of the first section. */
export function useSectionsWithGuide(
  sections: Section<ListedResource>[],
  filter: ResourceFilter,
): Section<ListedResource>[] {
  const guide = findRelatedGuide(useGuides() ?? [], filter);
  const [firstSection, ...otherSections] = sections;
  if (!guide || !firstSection) {
    return sections;
  }

  const { items, footer } = firstSection;
  return [
    {
      ...firstSection,
      items: items.slice(0, ROW_COUNT_BEFORE_GUIDE),
      footer: <GuideCard guideId={guide.id} isCompact />,
    },
    { title: null, items: items.slice(ROW_COUNT_BEFORE_GUIDE), footer },
    ...otherSections,
  ];
}
