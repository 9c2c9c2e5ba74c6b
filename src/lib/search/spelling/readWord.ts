import { getStem, listBaseForms, listRoots } from '../text/grammar';
import { findWord, hasStem, type Lexicon } from '../vocabulary/lexicon';
import {
  type LexiconWord,
  ROOT_MARK,
  type WordRole,
} from '../vocabulary/lexiconFile';

/** A word of a query as one language reads it. */
export interface WordReading {
  /** The word's own stem, then the stems of its possible base forms, then its roots. */
  stems: string[];
  /** The vocabulary's entry for the word or for one of its base forms. */
  entry: LexiconWord | null;
  /** Null if the language does not know the word. */
  role: WordRole | null;
}

export function readWord(lexicon: Lexicon, text: string): WordReading {
  const { grammar } = lexicon;
  const forms = listBaseForms(grammar, text);
  const roots = listRoots(grammar, text)
    .map((root) => root + ROOT_MARK)
    .filter((root) => hasStem(lexicon, root));
  const stems = [
    ...new Set([...forms.map((form) => getStem(grammar, form)), ...roots]),
  ];
  const [entry = null] = forms.flatMap((form) => findWord(lexicon, form) ?? []);
  const hasKnownStem = stems.some((stem) => hasStem(lexicon, stem));
  return {
    stems,
    entry,
    role: entry?.role ?? (hasKnownStem ? 'content' : null),
  };
}
