import { CATEGORY_IDS } from '@/lib/catalog/categories';
import {
  getServiceTypeText,
  isServiceTypeId,
} from '@/lib/catalog/serviceTypes';
import { type Language, LOCALES } from '@/lib/i18n/languages';
import { foldText, splitFoldedWords } from '@/lib/search/text/foldText';
import { getSoundKey, getStem, listBaseForms } from '@/lib/search/text/grammar';
import {
  type LexiconFile,
  type LexiconWord,
  listRequiredWords,
  type Phrase,
  type PhraseKind,
  ROOT_MARK,
  type WordRole,
} from '@/lib/search/vocabulary/lexiconFile';
import { TOPIC_IDS } from '@/lib/search/vocabulary/topics';

import { encodeLexicon } from './encodeLexicon';
import { listLargeTownNames } from './largeTowns';
import type { Vocabulary } from './vocabulary';

type PhrasesById = [id: string, phrases: string[]][];

/** Returns the vocabulary's keywords, and the labels of the categories and service types. */
function listKeywords(language: Language, vocabulary: Vocabulary): PhrasesById {
  const labels: PhrasesById = [];
  for (const id of CATEGORY_IDS) {
    labels.push([id, [LOCALES[language].categoryLabels[id]]]);
  }
  for (const id of TOPIC_IDS) {
    if (isServiceTypeId(id)) {
      labels.push([id, [getServiceTypeText(id, language).label]]);
    }
  }
  return [...Object.entries(vocabulary.keywords), ...labels];
}

export function compileLexicon(
  language: Language,
  vocabulary: Vocabulary,
): LexiconFile {
  const { grammar, loadTexts } = LOCALES[language];
  const wordsByText = new Map<string, LexiconWord>();
  const phrasesByStem = new Map<string, Phrase[]>();

  function addWord(
    text: string,
    spelling: string,
    role: WordRole,
  ): LexiconWord {
    const stem = text.endsWith(ROOT_MARK) ? text : getStem(grammar, text);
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
      const mark = spelling.endsWith(ROOT_MARK) ? ROOT_MARK : '';
      const texts = splitFoldedWords(spelling);
      return texts.map((text) =>
        addWord(text + mark, texts.length === 1 ? spelling : text, role),
      );
    });
  }

  function addPhrase(
    kind: PhraseKind,
    id: string,
    phrase: string,
    role: WordRole,
  ): void {
    const words = addWords(phrase, role);
    const texts = words.map((word) => word.text);
    const isSame = (other: Phrase): boolean =>
      other.kind === kind &&
      other.id === id &&
      other.texts.join() === texts.join();
    const phrases = phrasesByStem.get(listRequiredWords(words)[0]?.stem ?? '');
    if (phrases !== undefined && !phrases.some(isSame)) {
      phrases.push({ kind, id, lastStem: words.at(-1)?.stem ?? '', texts });
      for (const word of words) {
        word.useCount += Number(kind === 'topic');
      }
    }
    if (phrase.includes('-')) {
      addPhrase(kind, id, phrase.replaceAll('-', ''), role);
    }
  }

  function addPhrases(
    kind: PhraseKind,
    phrasesById: PhrasesById,
    role: WordRole = 'content',
  ): void {
    for (const [id, phrases] of phrasesById) {
      phrases.forEach((phrase) => addPhrase(kind, id, phrase, role));
    }
  }

  const { person_name: personNames, ...concepts } = vocabulary.concepts;
  addWords(vocabulary.requestWords.join(' '), 'request');
  addWords(vocabulary.negationWords.join(' '), 'negation');
  addWords(vocabulary.stopWords.join(' '), 'stop');
  addPhrases('topic', listKeywords(language, vocabulary));
  addPhrases('concept', Object.entries(concepts));
  addPhrases(
    'language',
    Object.entries(loadTexts().languageNames).map(([code, name]) => [
      code,
      [name, ...listBaseForms(grammar, foldText(name))],
    ]),
  );
  addWords(vocabulary.ordinaryWords.join(' '), 'ordinary');
  addPhrases('concept', [['person_name', personNames]], 'name');
  addWords(listLargeTownNames(language).join(' '), 'name');

  return encodeLexicon([...wordsByText.values()], phrasesByStem);
}
