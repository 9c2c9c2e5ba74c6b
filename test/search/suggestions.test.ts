import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { getTranslator } from '@/lib/i18n/i18n';
import { LANGUAGES } from '@/lib/i18n/languages';

import { createSearch } from './createSearch';

const search = createSearch(loadBundledFeed().resources);

describe.each(LANGUAGES)('search suggestion in "%s"', (language) => {
  const suggestions = Object.values(
    getTranslator(language)('search.suggestions', { returnObjects: true }),
  );

  it.each(suggestions)(
    '"%s" finds help near 60601 with no correction',
    async (suggestion) => {
      const { localCount, plan } = await search(suggestion, { language });

      expect(localCount).toBeGreaterThan(0);
      expect(plan.correctedQuery).toBeNull();
    },
  );
});
