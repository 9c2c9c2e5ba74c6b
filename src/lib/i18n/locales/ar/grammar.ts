import type { Grammar } from '@/lib/search/text/grammar';

export const grammar: Grammar = {
  stemRules: [
    [/([اوي])\1{2,}/g, '$1'], // A letter that is repeated for emphasis
    // "al-", alone or after an attached conjunction or preposition.
    [/^(?:و?[بكف]?ال|و?لل)(?:ال)?(?=..)/, ''],
    // The sound masculine plural, then a possessive or object pronoun.
    [/^(...+?)(?:ي?[يو]ن)?(?:ها|هم|كم|نا|ي)?$/, '$1'],
    // The feminine ending takes the form that it has before a pronoun. Removing
    // it would merge "library" with "office" and "surgery" with "work".
    [/(...)ات$/, '$1ت'],
    [/(..)ه$/, '$1ت'],
  ],
  baseFormRules: [
    [/(...)ات$/, '$1ه'], // A feminine plural
    [/(...)(?:ات|[هكا])$/, '$1'], // A feminine ending, pronoun or accusative
    [/(...)و$/, '$1ه'], // The Levantine spelling of "his"
    // Each person and tense marker of a verb, as the third person masculine.
    [/^(?:عمب?|رح|[بهحسد])?[يت](..+?)(?:وا?|ون)?$/, 'ي$1'],
    [/^(?:[بهحس]?[ان]|ب)(س?ت...+)$/, 'ي$1'],
    [/^(...+?)(?:ت|وا?)(?:ني|نا|ها|هم?|و|ل[يهو]|لها)?$/, '$1'],
    // A negation that is written as a part of its verb.
    [/^م(?:ا|ا?[بد])[يت](..+?)(?:وا?|ون|ا)?ش?$/, 'ماي$1'],
  ],
  // "wa-", "bi-", "li-", "'a-" and "al-".
  attachedWordPattern: /^(?:و(?=..)|[بل](?=...)|ع(?=ال...)|ال(?=....))/,
  conjunctionPattern: /^(?:و|او$)/,
  verbAffixes: {
    // A conjunction, the negation, a tense marker of any dialect, the person, then the passive.
    prefixPattern: /^و?(?:ما?)?(?:عمب?|رح|[بهحسد])?(?:[يتان][نت]?)?$/,
    // The subject, an object pronoun (captured if "me", "us" or "her"), then the negation.
    suffixPattern: /^(?:ت|ا|وا?|ون|ين?)?(?:(ني|نا|ها)|هم?|كم|و)?ش?$/,
    objectSuffix: 'ني',
  },
  soundRules: [
    [/ظ/g, 'ض'],
    [/ذ/g, 'ز'],
    [/[ثص]/g, 'س'],
    [/ط/g, 'ت'],
    [/[كج]/g, 'ق'], // Iraqi and Gulf spellings
    [/[هي]$/, 'ا'],
  ],
};
