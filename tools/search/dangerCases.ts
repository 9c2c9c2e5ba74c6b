import { uniq } from 'es-toolkit';

import type { Language } from '@/lib/i18n/languages';
import dangerRules from '@/lib/search/tables/dangerRules.json';
import { TOPIC_IDS, TOPICS } from '@/lib/search/vocabulary/topics';

import { planSearch } from './planSearch';
import type { Vocabulary } from './vocabulary';

/** The queries that the phrases of one topic or concept give, and whether they must show 911. */
interface DangerCase {
  queries: string[];
  isDanger: boolean;
}

/** Each keyword stands alone. Each term joins the first terms of the other concepts in its first rule. */
export function listDangerCases({
  keywords,
  concepts,
}: Vocabulary): DangerCase[] {
  const keywordCases = TOPIC_IDS.map((id) => ({
    queries: keywords[id] ?? [],
    isDanger: TOPICS[id].isDanger ?? false,
  }));
  const conceptCases = uniq(
    dangerRules.flatMap(({ conceptIds }) => conceptIds),
  ).map((conceptId) => {
    const conceptIds =
      dangerRules.find((rule) => rule.conceptIds.includes(conceptId))
        ?.conceptIds ?? [];
    const queries = (concepts[conceptId] ?? []).map((term) =>
      conceptIds
        .map((id) => (id === conceptId ? term : concepts[id]?.[0]))
        .join(' '),
    );
    return { queries, isDanger: true };
  });
  return [...keywordCases, ...conceptCases];
}

/** Resolves with a message for each query of `cases` that gets the wrong answer. */
export async function listFailures(
  cases: DangerCase[],
  language: Language,
): Promise<string[]> {
  const failures = [];
  for (const { queries, isDanger } of cases) {
    for (const query of queries) {
      const plan = await planSearch(`${query} `, { language });
      if (plan.isDanger !== isDanger) {
        failures.push(
          `"${query}" ${isDanger ? 'shows no' : 'shows the'} 911 card`,
        );
      }
    }
  }
  return failures;
}
