import { groupBy, sortBy, uniq } from 'es-toolkit/array';

import { type Keyword, listWords, sharesWord } from './matchPhrases';
import { matchRule } from './matchRule';
import { hasConjunction, type Terms } from './queryTerms';
import { sortCandidates } from '../spelling/candidates';
import needRules from '../tables/needRules.json';
import { isStopWord } from '../vocabulary/lexicon';
import { listCategoryIds, TOPIC_IDS, TOPICS } from '../vocabulary/topics';

/** What "need" or "busco" adds to the keyword that follows it, in words. */
const REQUEST_WEIGHT = 2.5;

export function sortByTopic(keywords: Keyword[]): Keyword[] {
  return sortBy(keywords, [({ id }) => TOPIC_IDS.indexOf(id)]);
}

function getCategoryId({ id }: Keyword): string {
  return listCategoryIds(id)[0] ?? '';
}

function getWeight(needs: Keyword[], { words }: Terms): number {
  const needWords = uniq(needs.flatMap(({ contentWords }) => contentWords));
  const isRequested = words
    .filter((word) => word.role === 'request' || !isStopWord(word))
    .some(
      (word, index, all) =>
        needWords.includes(word) && all[index - 1]?.role === 'request',
    );
  return needWords.length + (isRequested ? REQUEST_WEIGHT : 0);
}

/** Returns true if a conjunction alone joins two of `needs`, as in "food and English classes". */
function isList(needs: Keyword[], terms: Terms): boolean {
  const needWords = listWords(needs);
  const isNeed = terms.words.map((word) => needWords.includes(word));
  return terms.words.some(
    (word, index) =>
      isNeed[index - 1] &&
      (isNeed[index] || isNeed[index + 1]) &&
      hasConjunction(terms, word),
  );
}

/** Keeps the category with the most weight, and in it the specific needs: "clinic for my teeth" asks for a dentist. */
function selectMainNeeds(needs: Keyword[], terms: Terms): Keyword[] {
  const groups = Object.values(groupBy(needs, getCategoryId));
  const weights = groups.map((group) => getWeight(group, terms));
  return groups
    .filter((_, index) => weights[index] === Math.max(...weights))
    .flatMap((group) => {
      const specificNeeds = group.filter(({ id }) => !TOPICS[id].isGeneral);
      return specificNeeds.length > 0 ? specificNeeds : group;
    });
}

/** Returns the situation that the query describes, then the needs that it names. */
export function selectNeeds(terms: Terms): Keyword[] {
  const all = terms.keywords.filter(
    (match) => match.kind === 'need' && !match.isGuess,
  );
  const primary = all.filter(({ reading }) => reading.isPrimary);
  const named = primary.length > 0 ? primary : all;
  const needs = isList(named, terms) ? named : selectMainNeeds(named, terms);

  const concepts = terms.concepts.filter(({ repairs }) =>
    repairs.every(({ kind }) => kind !== 'completion'),
  );
  const [situation] = needRules.flatMap((rule) => matchRule(rule, concepts));
  if (situation === undefined) {
    return needs;
  }
  // In "my landlord took me to court", the court is no immigration court.
  const isSeparate = (need: Keyword): boolean =>
    !sharesWord(need, situation.contentWords) ||
    getCategoryId(need) === getCategoryId(situation);
  return [situation, ...needs.filter(isSeparate)];
}

/** For a query with no need, returns the likeliest completed or corrected need, or else one context topic. */
export function guessNeed({ keywords }: Terms): Keyword[] {
  const harmless = keywords.filter(({ kind }) => kind !== 'danger');
  const guesses = harmless.filter(({ isGuess }) => isGuess);
  const [likeliest] = sortCandidates(guesses.flatMap(({ repairs }) => repairs));
  const options = harmless.filter(
    (match) => !match.isGuess || match.repairs[0] === likeliest,
  );
  return sortByTopic(options).slice(0, 1);
}
