import { Notice } from '@/components/ui/Notice';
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
  if (filter.spokenLanguageCode === null || local.items.every(listsLanguages)) {
    return [local];
  }

  const t = getTranslator(context.language);
  return [
    { ...local, items: local.items.filter(listsLanguages), footer: null },
    {
      title: t('sections.languageUnknown'),
      isTitleAlwaysShown: true,
      items: [],
      footer: (
        <Notice
          icon="account-voice"
          tone="primary"
          message={t('nearby.interpreterNotice')}
        />
      ),
    },
    {
      title: null,
      items: local.items.filter((item) => !listsLanguages(item)),
      footer: local.footer,
    },
  ];
}
