import type { Section } from '@/components/ui/SectionList';
import { getTranslator } from '@/lib/i18n/i18n';
import type { ListedResource, QueryContext } from '@/lib/query/types';

/** Returns the statewide and nationwide sections, which follow the local ones in every list. */
export function createRemoteSections(
  results: Record<'statewide' | 'nationwide', ListedResource[]>,
  { origin, language }: QueryContext,
): Section<ListedResource>[] {
  const t = getTranslator(language);
  return [
    {
      title: origin ? t('sections.statewide') : t('sections.statewideAll'),
      items: results.statewide,
    },
    { title: t('sections.nationwide'), items: results.nationwide },
  ];
}
