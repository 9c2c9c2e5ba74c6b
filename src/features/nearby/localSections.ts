import type { Section } from '@/components/ui/SectionList';
import type { NearbyResources } from '@/lib/catalog/nearbyResources';
import type { ListedResource } from '@/lib/catalog/queryTypes';
import { getTranslator } from '@/lib/i18n/i18n';

function listsLanguages({ resource }: ListedResource): boolean {
  return resource.languagesSpoken.length > 0;
}

/** With a language filter, moves the rows that list no language under their own heading. */
export function splitLocalSection(
  local: Section<ListedResource>,
  { context, filter }: NearbyResources,
): Section<ListedResource>[] {
  if (filter.spokenLanguageCode === null) {
    return [local];
  }

  const t = getTranslator(context.language);
  return [
    { ...local, items: local.items.filter(listsLanguages), footer: null },
    {
      title: t('sections.languageUnknown'),
      items: local.items.filter((item) => !listsLanguages(item)),
      footer: local.footer,
    },
  ];
}
