import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { CATEGORY_IDS } from '@/lib/catalog/categories';
import { SERVICE_TYPE_IDS } from '@/lib/catalog/serviceTypes';
import { loadBundledGuides } from '@/lib/guides/bundledGuides';
import { LANGUAGES, LOCALES } from '@/lib/i18n/languages';
import conceptTable from '@/lib/search/tables/concepts.json';
import dangerRules from '@/lib/search/tables/dangerRules.json';
import guideTopics from '@/lib/search/tables/guideTopics.json';
import needRules from '@/lib/search/tables/needRules.json';
import { TOPIC_IDS, TOPICS } from '@/lib/search/vocabulary/topics';

import { planSearch } from './createSearch';
import { compileLexicon } from '../../tools/search/compileLexicon';
import {
  expandAlternatives,
  readVocabulary,
} from '../../tools/search/vocabulary';

/** Resolves with the `queries` whose plan does not have `isDanger`. */
async function listMismatches(queries, language, isDanger) {
  const plans = await Promise.all(
    queries.map((query) => planSearch(`${query} `, { language })),
  );
  return queries.filter((_, index) => plans[index].isDanger !== isDanger);
}

describe.each(LANGUAGES)('the "%s" vocabulary', (language) => {
  const vocabulary = readVocabulary(language);
  const { keywords, concepts } = vocabulary;
  const listKeywords = (isDanger) =>
    TOPIC_IDS.filter(
      (id) => (TOPICS[id].isDanger ?? false) === isDanger,
    ).flatMap((id) => keywords[id] ?? []);

  it('is compiled as "npm run generate:lexicons" would compile it now', () => {
    expect(LOCALES[language].loadLexicon()).toEqual(
      compileLexicon(language, vocabulary),
    );
  });

  it('signals danger for each keyword of danger', async () => {
    expect(await listMismatches(listKeywords(true), language, true)).toEqual(
      [],
    );
  });

  it('signals no danger for any other keyword', async () => {
    expect(await listMismatches(listKeywords(false), language, false)).toEqual(
      [],
    );
  });

  it('signals danger for each term of a rule, beside the first term of its other concepts', async () => {
    const queries = dangerRules.flatMap(({ conceptIds }) =>
      conceptIds.flatMap((conceptId) =>
        concepts[conceptId].map((term) =>
          conceptIds
            .map((id) => (id === conceptId ? term : concepts[id][0]))
            .join(' '),
        ),
      ),
    );

    expect(await listMismatches(queries, language, true)).toEqual([]);
  });
});

it('leads to each bundled guide, and to no other', () => {
  const guideIds = guideTopics.map(({ guideId }) => guideId);

  expect(new Set(guideIds)).toEqual(
    new Set(loadBundledGuides().map(({ id }) => id)),
  );
});

it.each([
  ['serviceTypeIds', Object.values(TOPICS), SERVICE_TYPE_IDS],
  ['categoryIds', Object.values(TOPICS), CATEGORY_IDS],
  ['topicIds', guideTopics, TOPIC_IDS],
  ['topicId', [...dangerRules, ...needRules], TOPIC_IDS],
  ['conceptIds', [...dangerRules, ...needRules], Object.keys(conceptTable)],
  ['unless', [...dangerRules, ...needRules], Object.keys(conceptTable)],
])('has only known ids in each "%s" of the tables', (field, rows, knownIds) => {
  expect(knownIds).toEqual(
    expect.arrayContaining(rows.flatMap((row) => row[field] ?? [])),
  );
});

it('has a topic for each service type', () => {
  expect(TOPIC_IDS).toEqual(expect.arrayContaining(SERVICE_TYPE_IDS));
});

it('gives each bundled nationwide line its topics', () => {
  const lines = loadBundledFeed().resources.filter(
    ({ nationwide }) => nationwide,
  );

  expect(lines.filter(({ topicIds }) => topicIds === undefined)).toEqual([]);
});

it('expands each combination of the alternatives in a phrase', () => {
  expect(expandAlternatives('{a|b} c {d|e f}')).toEqual([
    'a c d',
    'a c e f',
    'b c d',
    'b c e f',
  ]);
});
