import type { TopicId } from './topics';
import { splitFoldedWords } from '../text/foldText';
import { getStem } from '../text/stemming';

/** Ends a vocabulary word that stands for every form of a root; see `listRoots`. */
export const ROOT_MARK = '*';

export interface LexiconWord {
  /** The folded form. */
  text: string;
  stem: string;
  /** The form that the vocabulary has, to show in a corrected query. */
  spelling: string;
  /** Every role but `content` is a kind of filler word; see `Vocabulary`. */
  role: 'content' | 'filler' | 'negation' | 'request';
  /** The topic of each keyword that has this word. */
  topicIds: TopicId[];
}

export interface WordTables {
  /** The candidates for completion and correction: every word but the roots. */
  words: LexiconWord[];
  wordsByText: Map<string, LexiconWord>;
}

export interface Phrase<Id> {
  id: Id;
  words: LexiconWord[];
  /** The words that a query must have, in this order. */
  requiredWords: LexiconWord[];
}

/** Keyed by the stem of the first of `requiredWords`. */
export type PhraseTable<Id> = Map<string, Phrase<Id>[]>;

function addWord(
  tables: WordTables,
  text: string,
  spelling: string,
): LexiconWord {
  let word = tables.wordsByText.get(text);
  if (word === undefined) {
    const isRoot = text.endsWith(ROOT_MARK);
    const stem = isRoot ? text : getStem(text);
    word = { text, stem, spelling, role: 'content', topicIds: [] };
    tables.wordsByText.set(text, word);
    if (!isRoot) {
      tables.words.push(word);
    }
  }
  return word;
}

/** Returns the words of `phrase`, and adds the new ones to `tables`. */
export function addWords(tables: WordTables, phrase: string): LexiconWord[] {
  const words: LexiconWord[] = [];
  for (const spelling of phrase.split(' ')) {
    // Most spellings are already folded, and were added before.
    const knownWord = tables.wordsByText.get(spelling);
    if (knownWord !== undefined) {
      words.push(knownWord);
      continue;
    }

    const mark = spelling.endsWith(ROOT_MARK) ? ROOT_MARK : '';
    const texts = splitFoldedWords(spelling);
    for (const text of texts) {
      words.push(
        addWord(tables, text + mark, texts.length === 1 ? spelling : text),
      );
    }
  }
  return words;
}

function listRequiredWords(words: LexiconWord[]): LexiconWord[] {
  let contentWordCount = 0;
  for (const word of words) {
    contentWordCount += word.role === 'content' ? 1 : 0;
  }
  // Around a single content word the fillers carry the meaning: "want to die".
  return contentWordCount > 1 && contentWordCount < words.length
    ? words.filter(({ role }) => role === 'content' || role === 'negation')
    : words;
}

export function addPhrase<Id>(
  table: PhraseTable<Id>,
  id: Id,
  words: LexiconWord[],
): void {
  const requiredWords = listRequiredWords(words);
  const stem = requiredWords[0]?.stem;
  if (stem === undefined) {
    return;
  }

  const phrase = { id, words, requiredWords };
  const phrases = table.get(stem);
  if (phrases === undefined) {
    table.set(stem, [phrase]);
  } else {
    phrases.push(phrase);
  }
}
