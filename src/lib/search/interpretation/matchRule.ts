import { type Keyword, type Match, sharesWord } from './matchPhrases';

/** A query needs a term of each of `conceptIds`, in any order and at any distance, and none of `unless`. */
interface Rule {
  topicId: string;
  conceptIds: string[];
  unless?: string[];
}

/** Returns the `usableConcepts` that satisfy `rule`, joined as one keyword, or else nothing. */
export function matchRule(
  rule: Rule,
  concepts: Match[],
  usableConcepts = concepts,
): Keyword[] {
  const parts: Match[] = [];
  const words: Match['words'] = [];
  for (const conceptId of rule.conceptIds) {
    const part = usableConcepts.find(
      (match) => match.id === conceptId && !sharesWord(match, words),
    );
    if (part === undefined) {
      return [];
    }
    parts.push(part);
    words.push(...part.words);
  }
  if (!parts[0] || concepts.some(({ id }) => rule.unless?.includes(id))) {
    return [];
  }
  const id = rule.topicId as Keyword['id'];
  const contentWords = parts.flatMap((part) => part.contentWords);
  const repairs = parts.flatMap((part) => part.repairs);
  const isGuess = parts.every((part) => part.isGuess);
  return [{ ...parts[0], id, words, contentWords, repairs, isGuess }];
}
