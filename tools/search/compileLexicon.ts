import { isEqual } from 'es-toolkit';

import { CATEGORY_IDS } from '@/lib/catalog/categories';
import {
  getServiceTypeText,
  SERVICE_TYPE_IDS,
} from '@/lib/catalog/serviceTypes';
import { type Language, LOCALES } from '@/lib/i18n/languages';
import { foldText, splitFoldedWords } from '@/lib/search/text/foldText';
import {
  getSoundKey,
  getStem,
  type Grammar,
  listBaseForms,
  listUnprefixedForms,
} from '@/lib/search/text/grammar';
import {
  isStopWord,
  type Lexicon,
  type LexiconWord,
  type Phrase,
  type WordRole,
} from '@/lib/search/vocabulary/lexicon';
import {
  TOPIC_IDS,
  type TopicId,
  TOPICS,
} from '@/lib/search/vocabulary/topics';

import { encodeLexicon } from './encodeLexicon';
import { listLargeTownNames } from './largeTowns';
import type { Vocabulary } from './vocabulary';

type Entry = [kind: Phrase['kind'], id: string, phrases: string[]];

function createKeywordEntry(topicId: TopicId, phrases: string[] = []): Entry {
  const { isDanger, isContext } = TOPICS[topicId];
  return [
    isDanger ? 'danger' : isContext ? 'context' : 'need',
    topicId,
    phrases,
  ];
}

/** Returns `name` and, if an article is attached to it, its bare forms: people type "عربي" for "العربية". */
function listLanguageNameForms(grammar: Grammar, name: string): string[] {
  const [fullName = '', bareName = ''] = listUnprefixedForms(
    grammar,
    foldText(name),
  );
  // Stemming removes a real article, but not the "d" of French "dari".
  if (getStem(grammar, bareName) !== getStem(grammar, fullName)) {
    return [name];
  }
  const forms = listBaseForms(grammar, bareName);
  return [name, ...forms.filter((form) => bareName.startsWith(form))];
}

/** Returns the vocabulary's phrases, the labels of the categories and service types, and the names of languages. */
function listEntries(
  language: Language,
  { keywords, concepts }: Vocabulary,
): Entry[] {
  const { grammar, categoryLabels, loadTexts } = LOCALES[language];
  return [
    ...TOPIC_IDS.map((id) => createKeywordEntry(id, keywords[id])),
    ...CATEGORY_IDS.map((id) => createKeywordEntry(id, [categoryLabels[id]])),
    ...SERVICE_TYPE_IDS.map((id) =>
      createKeywordEntry(id, [getServiceTypeText(id, language).label]),
    ),
    ...Object.entries(concepts).map(([id, terms]): Entry => [
      'concept',
      id,
      terms,
    ]),
    ...Object.entries(loadTexts().languageNames).map(([code, name]): Entry => [
      'language',
      code,
      listLanguageNameForms(grammar, name),
    ]),
  ];
}

/** Returns the words of a phrase that a query must have. */
function listRequiredWords(
  words: LexiconWord[],
  kind: Phrase['kind'],
  id: string,
): LexiconWord[] {
  // Around a single content word the stop words carry the meaning: "want to die".
  if (id === 'idiom' || words.filter((word) => !isStopWord(word)).length <= 1) {
    return words;
  }
  // So does a concept's first word: "hace 4 años" is a past time, and "4 años" an age.
  const requiredIndexes =
    kind === 'concept' ? [0, words.length - 1] : [words.length - 1];
  return words.filter(
    (word, index) =>
      !isStopWord(word) ||
      word.role === 'negation' ||
      requiredIndexes.includes(index),
  );
}

export function compileLexicon(
  language: Language,
  vocabulary: Vocabulary,
): Lexicon {
  const { grammar } = LOCALES[language];
  const wordsByText = new Map<string, LexiconWord>();
  const phrasesByStem = new Map<string, Phrase[]>();

  function addWord(
    text: string,
    spelling: string,
    role: WordRole,
  ): LexiconWord {
    const stem = text.endsWith('*') ? text : getStem(grammar, text);
    const soundKey = getSoundKey(grammar, text);
    const word = wordsByText.get(text) ?? {
      text,
      stem,
      spelling,
      soundKey,
      role,
      useCount: 0,
    };
    wordsByText.set(text, word);
    phrasesByStem.set(stem, phrasesByStem.get(stem) ?? []);
    return word;
  }

  /** Returns the words of `phrase`. A word keeps the role that it was first added with. */
  function addWords(phrase: string, role: WordRole): LexiconWord[] {
    return phrase.split(' ').flatMap((spelling) => {
      const rootMark = spelling.endsWith('*') ? '*' : '';
      const texts = splitFoldedWords(spelling);
      return texts.map((text) =>
        addWord(text + rootMark, texts.length === 1 ? spelling : text, role),
      );
    });
  }

  function addPhrase(kind: Phrase['kind'], id: string, text: string): void {
    const words = listRequiredWords(
      addWords(text, id === 'person_name' ? 'name' : 'content'),
      kind,
      id,
    );
    const phrase = {
      kind,
      id,
      lastStem: words.at(-1)?.stem ?? '',
      texts: words.map((word) => word.text),
    };
    const phrases = phrasesByStem.get(words[0]?.stem ?? '');
    if (phrases?.every((other) => other.id !== id || !isEqual(other, phrase))) {
      phrases.push(phrase);
      for (const word of words) {
        word.useCount += Number(kind !== 'concept' && kind !== 'language');
      }
    }
    if (text.includes('-')) {
      addPhrase(kind, id, text.replaceAll('-', ''));
    }
  }

  addWords(vocabulary.requestWords.join(' '), 'request');
  addWords(vocabulary.negationWords.join(' '), 'negation');
  addWords(vocabulary.stopWords.join(' '), 'stop');
  addWords(vocabulary.ordinaryWords.join(' '), 'content');
  for (const [kind, id, phrases] of listEntries(language, vocabulary)) {
    phrases.forEach((phrase) => addPhrase(kind, id, phrase));
  }
  addWords(listLargeTownNames(language).join(' '), 'name');

  return encodeLexicon([...wordsByText.values()], phrasesByStem);
}
