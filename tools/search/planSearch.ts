import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { bundledZipLookup } from '@/lib/geo/zipTable';
import type { Language } from '@/lib/i18n/languages';
import { interpretQuery } from '@/lib/search/interpretation/interpretQuery';
import { normalizeQuery } from '@/lib/search/normalizeQuery';
import type { SearchPlan } from '@/lib/search/searchPlan';
import { correctSpelling } from '@/lib/search/spelling/correctSpelling';

interface PlanOptions {
  language?: Language;
  zip?: string;
}

/** Resolves with the SearchPlan of `query` for a user at `zip`, with no catalog. */
export async function planSearch(
  query: string,
  { language = 'en', zip = '60601' }: PlanOptions = {},
): Promise<SearchPlan> {
  const spelledQuery = await correctSpelling(
    normalizeQuery(query),
    language,
    async () => [],
  );
  return interpretQuery(spelledQuery, {
    origin: bundledZipLookup.findByZip(zip),
    zipLookup: bundledZipLookup,
    categories: DEFAULT_CATEGORIES,
  });
}
