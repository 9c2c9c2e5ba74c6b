import type { TextWord } from '@/lib/catalog/database/textIndex';

import { isSentence, type KeywordMatch } from './queryTerms';
import type { TextPlan } from '../searchPlan';
import type { SpelledQuery, SpelledWord } from '../spelling/correctSpelling';
import { listInflections } from '../text/grammar';
import { findWord } from '../vocabulary/lexicon';
import { isStopRole } from '../vocabulary/lexiconFile';
import { getTopic, isNeed } from '../vocabulary/topics';

const ACRONYM_PATTERN = /^[a-z]{3,7}$/;

function createTextWord(
  { readings }: SpelledQuery,
  word: SpelledWord,
): TextWord {
  const text = word.catalogText ?? word.text;
  const grammars = readings.flatMap(({ isPrimary, lexicon }) =>
    isPrimary ? lexicon.grammar : [],
  );
  const forms = grammars.flatMap((grammar) => listInflections(grammar, text));
  const prefixes = [
    '',
    ...grammars.flatMap(({ inflections }) => inflections.prefixes),
  ];
  return {
    text,
    forms: [...new Set([text, ...forms])],
    prefixes:
      word.isPrefix && word.role === null
        ? [...new Set(prefixes)].map((prefix) => prefix + word.text)
        : [],
  };
}

/** Returns true if the user or a vocabulary writes `word` in capitals. */
function isUpperCase({ readings }: SpelledQuery, word: SpelledWord): boolean {
  return [
    word,
    ...readings.map(({ lexicon }) => findWord(lexicon, word.text)),
  ].some((entry) => entry?.spelling === word.text.toUpperCase());
}

/** Returns the `contentWords` that no keyword explains, and the context words beside them: "Catholic charities". */
function listNameWords(
  words: SpelledWord[],
  contentWords: SpelledWord[],
  keywords: KeywordMatch[],
): SpelledWord[] {
  const isUnexplained = (word?: SpelledWord): boolean =>
    word !== undefined &&
    contentWords.includes(word) &&
    !keywords.some((match) => match.words.includes(word));
  const isContext = (word: SpelledWord): boolean =>
    keywords.some(
      (match) => getTopic(match.id).isContext && match.words.includes(word),
    );
  const nameWords = words.filter(
    (word, index) =>
      isUnexplained(word) ||
      (isContext(word) &&
        [words[index - 1], words[index + 1]].some(isUnexplained)),
  );
  // One other word of a sentence is in some name by chance: "food for the whole month".
  return nameWords.length === 1 && isSentence(words) && keywords.length > 0
    ? []
    : nameWords;
}

/** `keywords` are those that the plan uses or that match as typed. `usedWords` are the location and the filters. */
export function planText(
  query: SpelledQuery,
  keywords: KeywordMatch[],
  usedWords: SpelledWord[],
): TextPlan {
  const { words } = query;

  const typedWords = words.filter(
    (word) => !isStopRole(word.role) && !usedWords.includes(word),
  );
  // In a list of terms, a word that no record has is noise. In a sentence, it shows that the rest is no name.
  const listedWords = typedWords.filter(
    ({ catalogText }) => catalogText !== null,
  );
  const contentWords =
    isSentence(words) || listedWords.length === 0 ? typedWords : listedWords;
  const nameWords = listNameWords(words, contentWords, keywords);

  const [word] = contentWords;
  const isAcronym =
    contentWords.length === 1 &&
    word !== undefined &&
    ACRONYM_PATTERN.test(word.text) &&
    (isUpperCase(query, word)
      ? !keywords.some(
          ({ id, isGuess }) =>
            !isGuess && (isNeed(id) || getTopic(id).isDanger),
        )
      : word.role === null && keywords.length === 0);

  const createTextWords = (words: SpelledWord[]): TextWord[] =>
    words.map((word) => createTextWord(query, word));
  return {
    allWords: createTextWords(words),
    contentWords: createTextWords(contentWords),
    nameWords: createTextWords(nameWords),
    acronym: isAcronym ? word.text : null,
    isKeyword: keywords.some(
      (match) =>
        !match.isGuess &&
        !getTopic(match.id).isProperNoun &&
        match.words.length === words.length,
    ),
  };
}
