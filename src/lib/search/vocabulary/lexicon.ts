import type { Steps } from '@/lib/async/steps';
import { type CategoriesById, CATEGORY_IDS } from '@/lib/catalog/categories';
import {
  getServiceTypeText,
  SERVICE_TYPE_IDS,
} from '@/lib/catalog/serviceTypes';
import { type Language, LANGUAGES } from '@/lib/i18n/languages';

import ar from './ar.json';
import en from './en.json';
import es from './es.json';
import { TOPIC_IDS, type TopicId } from './topics';
import type { Vocabulary } from './types';
import { splitFoldedWords } from '../text/foldText';
import { getStem } from '../text/stemming';

export const VOCABULARIES: Record<Language, Vocabulary<TopicId>> = {
  en,
  es,
  ar,
};

/** Every role but `content` is a kind of filler word; see `Vocabulary`. */
type WordRole = 'content' | 'filler' | 'negation' | 'request';

export interface LexiconWord {
  /** The folded form. */
  text: string;
  stem: string;
  /** The form that the vocabulary has, to show in a corrected query. */
  spelling: string;
  role: WordRole;
  /** The topic of each keyword that has this word. */
  topicIds: TopicId[];
}

export interface Keyword {
  topicId: TopicId;
  words: LexiconWord[];
  /** The words that a query must have, in this order. */
  requiredWords: LexiconWord[];
}

type Script = 'latin' | 'arabic';

interface LexiconTables {
  words: LexiconWord[];
  wordsByText: Map<string, LexiconWord>;
  /** Keyed by the stem of the first of `requiredWords`. */
  keywordsByStem: Map<string, Keyword[]>;
}

/** The vocabularies, compiled for lookup one script at a time, as most users type only one. */
export interface Lexicon extends LexiconTables {
  /** Each fills the tables for its script. Running finished steps again does nothing. */
  compileSteps: Record<Script, Steps<void>>;
}

interface LexiconDraft extends LexiconTables {
  /** Lets each distinct spelling be folded once. */
  wordsBySpelling: Map<string, LexiconWord[]>;
}

function addWord(
  draft: LexiconDraft,
  text: string,
  spelling: string,
): LexiconWord {
  let word = draft.wordsByText.get(text);
  if (word === undefined) {
    word = {
      text,
      stem: getStem(text),
      spelling,
      role: 'content',
      topicIds: [],
    };
    draft.wordsByText.set(text, word);
    draft.words.push(word);
  }
  return word;
}

function addSpelling(draft: LexiconDraft, spelling: string): LexiconWord[] {
  const texts = splitFoldedWords(spelling);
  const words = texts.map((text) =>
    addWord(draft, text, texts.length === 1 ? spelling : text),
  );
  draft.wordsBySpelling.set(spelling, words);
  return words;
}

function addKeyword(
  draft: LexiconDraft,
  phrase: string,
  topicId: TopicId,
): void {
  const words: LexiconWord[] = [];
  let contentWordCount = 0;
  for (const spelling of phrase.split(' ')) {
    for (const word of draft.wordsBySpelling.get(spelling) ??
      addSpelling(draft, spelling)) {
      words.push(word);
      word.topicIds.push(topicId);
      contentWordCount += word.role === 'content' ? 1 : 0;
    }
  }

  // Around a single content word the fillers carry the meaning: "want to die".
  const requiredWords =
    contentWordCount > 1 && contentWordCount < words.length
      ? words.filter(
          (word) => word.role === 'content' || word.role === 'negation',
        )
      : words;
  const stem = requiredWords[0]?.stem;
  if (stem !== undefined) {
    const keywords = draft.keywordsByStem.get(stem) ?? [];
    keywords.push({ topicId, words, requiredWords });
    draft.keywordsByStem.set(stem, keywords);
  }

  if (phrase.includes('-')) {
    addKeyword(draft, phrase.replaceAll('-', ''), topicId);
  }
}

function assignRole(
  draft: LexiconDraft,
  spellings: string[],
  role: LexiconWord['role'],
): void {
  for (const spelling of spellings) {
    for (const word of addSpelling(draft, spelling)) {
      word.role = role;
    }
  }
}

export function getScript(language: Language): Script {
  return language === 'ar' ? 'arabic' : 'latin';
}

function* compileScript(
  tables: LexiconTables,
  script: Script,
  categories: CategoriesById,
): Steps<void> {
  const draft: LexiconDraft = { ...tables, wordsBySpelling: new Map() };
  const languages = LANGUAGES.filter(
    (language) => getScript(language) === script,
  );

  for (const language of languages) {
    const vocabulary = VOCABULARIES[language];
    assignRole(draft, vocabulary.fillerWords, 'filler');
    assignRole(draft, vocabulary.negationWords, 'negation');
    assignRole(draft, vocabulary.requestWords, 'request');
  }

  for (const language of languages) {
    for (const topicId of TOPIC_IDS) {
      for (const phrase of VOCABULARIES[language].keywords[topicId] ?? []) {
        addKeyword(draft, phrase, topicId);
      }
      yield;
    }
    for (const id of CATEGORY_IDS) {
      addKeyword(draft, categories[id].label[language] ?? '', id);
    }
    for (const id of SERVICE_TYPE_IDS) {
      addKeyword(draft, getServiceTypeText(id, language).label, id);
    }
  }
}

/** Returns an uncompiled lexicon. The labels of `categories` and of the service types become keywords too. */
export function createLexicon(categories: CategoriesById): Lexicon {
  const tables: LexiconTables = {
    words: [],
    wordsByText: new Map(),
    keywordsByStem: new Map(),
  };
  return {
    ...tables,
    compileSteps: {
      latin: compileScript(tables, 'latin', categories),
      arabic: compileScript(tables, 'arabic', categories),
    },
  };
}
