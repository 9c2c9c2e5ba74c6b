// Every function here takes one word that `foldText` produced.

/** "al-", alone or after an attached conjunction or preposition. */
const ARTICLE_PATTERN = /^(?:و?[بكف]?ال|و?لل)(?:ال)?(?=..)/;

/** The sound masculine plural, then a possessive or object pronoun. */
const ARABIC_SUFFIX_PATTERN = /^(...+?)(?:ي?[يو]ن)?(?:ها|هم|كم|نا|ي)?$/;

/** The conjunction "wa-" and the prepositions "bi-", "li-" and "'a-". */
const ARABIC_PREFIX_PATTERN = /^(?:و(?=..)|[بل](?=...)|ع(?=ال...))/;

/** A conjunction, the negation, a tense marker of any dialect, then the person. */
const VERB_PREFIX_PATTERN = /^و?(?:ما?)?(?:عمب?|رح|[بهحسد])?[يتان]?$/;

/** The subject, an object pronoun (captured if "me", "us" or "her"), then the negation. */
const VERB_SUFFIX_PATTERN = /^(?:ت|ا|وا?|ون|ين?)?(?:(ني|نا|ها)|هم?)?ش?$/;

const MAX_VERB_LENGTH = 16;

type Rule = [pattern: RegExp, replacement: string];

const LATIN_PLURAL_RULES: Rule[] = [
  [/(..)(?:ie|ye)s$/, '$1y'], // pantries, leyes
  [/xes$/, 'x'], // taxes
  [/(..[^s])s$/, '$1'], // jobs, but not gas or class
];

const LATIN_BASE_RULES: Rule[] = [
  ...LATIN_PLURAL_RULES,
  [/(...[dlnr])es$/, '$1'], // organizaciones
  [/(.....)as?$/, '$1o'], // abogada
];

const ARABIC_BASE_RULES: Rule[] = [
  [/(...)ات$/, '$1ه'], // A feminine plural
  [/(...)(?:ات|[هكا])$/, '$1'], // A feminine ending, pronoun or accusative
];

export function isArabicWord(word: string): boolean {
  return word >= '\u0600' && word < '\u0700';
}

export function removeArticle(word: string): string {
  return ARTICLE_PATTERN.test(word) ? word.replace(ARTICLE_PATTERN, '') : word;
}

function getArabicStem(word: string): string {
  const noun = removeArticle(word);
  const stem = ARABIC_SUFFIX_PATTERN.exec(noun)?.[1] ?? noun;
  // The feminine ending takes the form that it has before a pronoun. Removing
  // it would merge "library" with "office" and "surgery" with "work".
  if (stem.length > 4 && stem.endsWith('ات')) {
    return `${stem.slice(0, -2)}ت`;
  }
  return stem.length > 2 && stem.endsWith('ه') ? `${stem.slice(0, -1)}ت` : stem;
}

function getLatinStem(word: string): string {
  const rule = word.endsWith('s')
    ? LATIN_PLURAL_RULES.find(([pattern]) => pattern.test(word))
    : undefined;
  const singular = rule ? word.replace(rule[0], rule[1]) : word;
  if (singular.length > 4 && singular.endsWith('e')) {
    // Joins both "clase" with "clases" and "dolor" with "dolores".
    return singular.slice(0, -1);
  }
  // Joins "juez" with "jueces".
  return singular.endsWith('z') ? `${singular.slice(0, -1)}c` : singular;
}

/** Returns a key that `word` shares with its plural, definite and possessive forms. */
export function getStem(word: string): string {
  return isArabicWord(word) ? getArabicStem(word) : getLatinStem(word);
}

/**
 * Returns `word`, then the words that it may be an inflection of. These affixes
 * are also ordinary first and last letters, so the caller must check each guess.
 */
export function listBaseForms(word: string): string[] {
  const rules = isArabicWord(word) ? ARABIC_BASE_RULES : LATIN_BASE_RULES;
  const forms = rules
    .filter(([pattern]) => pattern.test(word))
    .map(([pattern, replacement]) => word.replace(pattern, replacement));
  const unprefixedForms = ARABIC_PREFIX_PATTERN.test(word)
    ? listBaseForms(word.slice(1))
    : [];
  return [word, ...forms, ...unprefixedForms];
}

function listPrefixes(word: string): string[] {
  return Array.from(word, (_, index) => word.slice(0, index + 1));
}

function listArabicRoots(word: string): string[] {
  return listPrefixes(word).flatMap((root) => {
    const suffix = VERB_SUFFIX_PATTERN.exec(word.slice(root.length));
    if (suffix === null) {
      return [];
    }
    return suffix[1] === undefined ? [root] : [root, `${root}ني`];
  });
}

/**
 * Returns the roots that `word` may have. A Latin root is any start of the
 * word. An Arabic root is the word without its verb affixes and, if its object
 * is "me", "us" or "her", also that root with the suffix for "me".
 */
export function listRoots(word: string): string[] {
  if (word.length > MAX_VERB_LENGTH) {
    return [];
  }
  if (!isArabicWord(word)) {
    return listPrefixes(word);
  }
  return ['', ...listPrefixes(word)]
    .filter((prefix) => VERB_PREFIX_PATTERN.test(prefix))
    .flatMap((prefix) => listArabicRoots(word.slice(prefix.length)));
}
