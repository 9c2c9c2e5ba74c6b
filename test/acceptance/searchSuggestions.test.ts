import { runSteps } from '@/lib/async/steps';
import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { bundledZipLookup } from '@/lib/geo/zipTable';
import { getTranslator } from '@/lib/i18n/i18n';
import { LANGUAGES } from '@/lib/i18n/languages';
import { buildSearchIndex } from '@/lib/search/searchIndex';
import { searchResources } from '@/lib/search/searchResources';

describe.each(LANGUAGES)('search suggestion in "%s"', (language) => {
  const suggestions = Object.values(
    getTranslator(language)('search.suggestions', { returnObjects: true }),
  );
  const context = {
    origin: bundledZipLookup.findByZip('60601'),
    radiusMiles: 25,
    language,
  };
  const searchIndex = runSteps(
    buildSearchIndex(loadBundledFeed().resources, DEFAULT_CATEGORIES, context),
  );

  it.each(suggestions)(
    '"%s" finds help near 60601 with no correction',
    (suggestion) => {
      const { sections, correctedQuery } = searchResources(
        searchIndex,
        suggestion,
      );

      expect(sections.local.length).toBeGreaterThan(0);
      expect(correctedQuery).toBeNull();
    },
  );
});
