import type { Section } from '@/components/ui/SectionList';
import type { ListedResource, QueryContext } from '@/lib/catalog/queryTypes';
import { getTranslator } from '@/lib/i18n/i18n';

type Scope = 'local' | 'statewide' | 'nationwide';

/** Titles the three sections that every resource list has. */
export function createScopeSections(
  results: Record<Scope, ListedResource[]>,
  { origin, language }: QueryContext,
): Record<Scope, Section<ListedResource>> {
  const t = getTranslator(language);
  return {
    local: {
      title: origin ? t('sections.local') : t('sections.alphabetical'),
      items: results.local,
    },
    statewide: {
      title: origin ? t('sections.statewide') : t('sections.statewideAll'),
      items: results.statewide,
    },
    nationwide: { title: t('sections.nationwide'), items: results.nationwide },
  };
}
