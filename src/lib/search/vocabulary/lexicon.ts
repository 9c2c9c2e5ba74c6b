import type { Steps } from '@/lib/async/steps';
import { type CategoriesById, CATEGORY_IDS } from '@/lib/catalog/categories';
import {
  getServiceTypeText,
  SERVICE_TYPE_IDS,
} from '@/lib/catalog/serviceTypes';
import {
  type Language,
  LANGUAGES,
  LOCALES,
  mapLanguages,
} from '@/lib/i18n/languages';
import type { Script } from '@/lib/i18n/locales/types';

import { CONCEPT_IDS, type ConceptId } from './dangerRules';
import {
  addPhrase,
  addWords,
  type LexiconWord,
  type PhraseTable,
  type WordTables,
} from './phraseTable';
import { TOPIC_IDS, type TopicId } from './topics';
import type { Vocabulary } from './types';

export const VOCABULARIES: Record<
  Language,
  Vocabulary<TopicId, ConceptId>
> = mapLanguages((language) => LOCALES[language].loadVocabulary());

interface LexiconTables extends WordTables {
  keywordsByStem: PhraseTable<TopicId>;
  dangerTermsByStem: PhraseTable<ConceptId>;
}

/** The vocabularies, compiled for lookup one script at a time, as most users type only one. */
export interface Lexicon extends LexiconTables {
  /** Each fills the tables for its script. Running finished steps again does nothing. */
  compileSteps: Record<Script, Steps<void>>;
}

function addKeyword(
  tables: LexiconTables,
  phrase: string,
  topicId: TopicId,
): void {
  const words = addWords(tables, phrase);
  for (const word of words) {
    word.topicIds.push(topicId);
  }
  addPhrase(tables.keywordsByStem, topicId, words);

  if (phrase.includes('-')) {
    addKeyword(tables, phrase.replaceAll('-', ''), topicId);
  }
}

function assignRole(
  tables: WordTables,
  spellings: string[],
  role: LexiconWord['role'],
): void {
  for (const spelling of spellings) {
    for (const word of addWords(tables, spelling)) {
      word.role = role;
    }
  }
}

export function getScript(language: Language): Script {
  return LOCALES[language].script;
}

function* compileScript(
  tables: LexiconTables,
  script: Script,
  categories: CategoriesById,
): Steps<void> {
  const languages = LANGUAGES.filter(
    (language) => getScript(language) === script,
  );

  for (const language of languages) {
    const vocabulary = VOCABULARIES[language];
    assignRole(tables, vocabulary.fillerWords, 'filler');
    assignRole(tables, vocabulary.negationWords, 'negation');
    assignRole(tables, vocabulary.requestWords, 'request');
  }

  for (const language of languages) {
    for (const topicId of TOPIC_IDS) {
      for (const phrase of VOCABULARIES[language].keywords[topicId] ?? []) {
        addKeyword(tables, phrase, topicId);
      }
      yield;
    }
    for (const id of CONCEPT_IDS) {
      for (const phrase of VOCABULARIES[language].dangerTerms[id]) {
        addPhrase(tables.dangerTermsByStem, id, addWords(tables, phrase));
      }
    }
    for (const id of CATEGORY_IDS) {
      addKeyword(tables, categories[id].label[language] ?? '', id);
    }
    for (const id of SERVICE_TYPE_IDS) {
      addKeyword(tables, getServiceTypeText(id, language).label, id);
    }
  }
}

/** Returns an uncompiled lexicon. The labels of `categories` and of the service types become keywords too. */
export function createLexicon(categories: CategoriesById): Lexicon {
  const tables: LexiconTables = {
    words: [],
    wordsByText: new Map(),
    keywordsByStem: new Map(),
    dangerTermsByStem: new Map(),
  };
  return {
    ...tables,
    compileSteps: {
      latin: compileScript(tables, 'latin', categories),
      arabic: compileScript(tables, 'arabic', categories),
    },
  };
}
