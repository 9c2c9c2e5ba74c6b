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

import { compileLexicon } from '../../tools/search/compileLexicon';
import { listDangerCases, listFailures } from '../../tools/search/dangerCases';
import {
  expandAlternatives,
  readVocabulary,
} from '../../tools/search/vocabulary';

describe.each(LANGUAGES)('the "%s" vocabulary', (language) => {
  const vocabulary = readVocabulary(language);

  it('is compiled as "npm run generate:lexicons" would compile it now', () => {
    expect(LOCALES[language].loadLexicon()).toEqual(
      compileLexicon(language, vocabulary),
    );
  });

  // "npm run check:vocabulary" tries every phrase, which takes minutes.
  it('shows 911 or not, as it must, for the first phrase of each topic and concept', async () => {
    const cases = listDangerCases(vocabulary).map(({ queries, isDanger }) => ({
      queries: queries.slice(0, 1),
      isDanger,
    }));

    expect(await listFailures(cases, language)).toEqual([]);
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
