import { uniq } from 'es-toolkit/array';

export type RewriteRule = readonly [pattern: RegExp, replacement: string];

/** One language's affixes and sounds, as patterns over folded text. */
export interface Grammar {
  /** Applied in order. The result is a key that a word shares with its regular inflections. */
  stemRules: RewriteRule[];
  /** Each gives a possible base form, which counts only if the vocabulary has it. */
  baseFormRules: RewriteRule[];
  /** A preposition, conjunction or article that is written as a part of the next word. */
  attachedWordPattern?: RegExp;
  /** Matches "and" and "or", alone or attached to the next word. */
  conjunctionPattern: RegExp;
  /** The affixes around a verb's root. Without them, a root is any start of a word. */
  verbAffixes?: {
    prefixPattern: RegExp;
    /** Its first group captures an object pronoun that names a victim. */
    suffixPattern: RegExp;
    /** Ends a root in the vocabulary that needs such a pronoun. */
    objectSuffix: string;
  };
  /** Applied in order. Spellings that sound alike get the same result. */
  soundRules: RewriteRule[];
}

const MAX_VERB_LENGTH = 16;

export function applyRules(rules: RewriteRule[], word: string): string {
  return rules.reduce((text, rule) => text.replace(...rule), word);
}

export function getStem(grammar: Grammar, word: string): string {
  return applyRules(grammar.stemRules, word);
}

/** Returns the stem of `word` as the text index holds it. The underscore tells a stem from a word. */
export function getStemTerm(grammar: Grammar, word: string): string {
  return `_${getStem(grammar, word)}`;
}

export function getSoundKey(grammar: Grammar, word: string): string {
  return applyRules(grammar.soundRules, word).replace(/(.)\1+/g, '$1');
}

/** Returns `word`, then `word` without each of the words attached to its start. */
export function listUnprefixedForms(grammar: Grammar, word: string): string[] {
  const pattern = grammar.attachedWordPattern;
  return pattern?.test(word)
    ? [word, ...listUnprefixedForms(grammar, word.replace(pattern, ''))]
    : [word];
}

/**
 * Returns `word`, then the words that it may be an inflection of. These affixes
 * are also ordinary first and last letters, so the caller must check each form.
 */
export function listBaseForms(grammar: Grammar, word: string): string[] {
  return listUnprefixedForms(grammar, word).flatMap((form) =>
    uniq([form, ...grammar.baseFormRules.map((rule) => form.replace(...rule))]),
  );
}

/** Returns each non-empty start of `word`, the shortest first. */
export function listPrefixes(word: string): string[] {
  return Array.from(word, (_, index) => word.slice(0, index + 1));
}

/** Returns the roots that `word` may have, each ending in `*` as in a vocabulary. */
export function listRoots({ verbAffixes }: Grammar, word: string): string[] {
  if (word.length > MAX_VERB_LENGTH) {
    return [];
  }
  if (verbAffixes === undefined) {
    return listPrefixes(word).map((root) => `${root}*`);
  }

  const { prefixPattern, suffixPattern, objectSuffix } = verbAffixes;
  const forms = ['', ...listPrefixes(word)]
    .filter((prefix) => prefixPattern.test(prefix))
    .map((prefix) => word.slice(prefix.length));
  return forms.flatMap((form) =>
    listPrefixes(form).flatMap((root) => {
      const suffix = suffixPattern.exec(form.slice(root.length));
      const objectRoots = suffix?.[1] ? [`${root}${objectSuffix}*`] : [];
      return suffix === null ? [] : [`${root}*`, ...objectRoots];
    }),
  );
}
