import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { findKeywordMatches } from '@/lib/search/parsing/keywordMatches';
import { splitQueryWords } from '@/lib/search/parsing/queryWords';
import { DANGER_RULES } from '@/lib/search/vocabulary/dangerRules';
import { createLexicon, VOCABULARIES } from '@/lib/search/vocabulary/lexicon';
import { TOPIC_IDS, TOPICS } from '@/lib/search/vocabulary/topics';

import { createSearch } from './createSearch';

const { resources } = loadBundledFeed();
const lexicon = createLexicon(DEFAULT_CATEGORIES);
const search = createSearch([]);

describe.each(Object.entries(VOCABULARIES))(
  'the "%s" vocabulary',
  (_language, { keywords, dangerTerms }) => {
    const entries = Object.entries(keywords).flatMap(([topicId, phrases]) =>
      phrases.map((phrase) => ({ topicId, phrase })),
    );

    it('has only known topics', () => {
      expect(TOPIC_IDS).toEqual(expect.arrayContaining(Object.keys(keywords)));
    });

    it('has no keyword that another keyword hides', () => {
      const hiddenEntries = entries.filter(
        ({ topicId, phrase }) =>
          !findKeywordMatches(lexicon, splitQueryWords(lexicon, phrase)).some(
            (match) => match.id === topicId,
          ),
      );

      expect(hiddenEntries).toEqual([]);
    });

    it('signals danger for the keywords of danger, and for no other', () => {
      const wrongEntries = entries.filter(
        ({ topicId, phrase }) =>
          search(phrase).isDanger !== (TOPICS[topicId].isDanger ?? false),
      );

      expect(wrongEntries).toEqual([]);
    });

    it('signals danger for each term of a rule, beside the first term of its other concepts', () => {
      const queries = DANGER_RULES.flatMap(({ conceptIds }) =>
        conceptIds.flatMap((conceptId) =>
          dangerTerms[conceptId].map((term) =>
            conceptIds
              .map((id) => (id === conceptId ? term : dangerTerms[id][0]))
              .join(' '),
          ),
        ),
      );

      expect(queries.filter((query) => !search(query).isDanger)).toEqual([]);
    });
  },
);

describe('TOPICS', () => {
  it('names only nationwide resources of the bundled catalog', () => {
    const nationwideIds = resources
      .filter(({ nationwide }) => nationwide)
      .map(({ id }) => id);

    const topicResourceIds = Object.values(TOPICS).flatMap(
      (topic) => topic.resourceIds ?? [],
    );

    expect(nationwideIds).toEqual(expect.arrayContaining(topicResourceIds));
  });
});
