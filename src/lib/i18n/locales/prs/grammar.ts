import type { Grammar } from '@/lib/search/text/grammar';

// Folding removes the zero-width non-joiner and maps the Persian letters to
// Arabic ones, so these patterns use the Arabic letters.
export const grammar: Grammar = {
  // The plural "-ha", alone or before the ezafe or a possessive pronoun.
  stemRules: [[/(..)ها(?:ي(?:ي|م|ش|مان|شان)?)?$/, '$1']],
  baseFormRules: [
    [/(..)[مش](?:ان|ه)?$/, '$1'], // A possessive pronoun, then the spoken object marker
    [/(..ه)(?:ا[مشي]|[يك]م)$/, '$1'], // The same after a silent "h"
    [/(.[او])ي(?:[مش]ه?)?$/, '$1'], // The same after a long vowel
    [/(...)(?:ان|ي|ر[اه])$/, '$1'], // The plural "-an", the indefinite or an attached "ra"
    [/(....)(?:ه|ا|اي[مش]?ه?)$/, '$1'], // The spoken object marker or plural
    [/(.[دت])(?:ه|ند|هاند|هاست)$/, '$1'], // A verb's perfect or plural, to its simple past
    [/^(ن?مي..+?)(?:ه|ن|ند)$/, '$1د'], // A verb's spoken or plural present, to its written singular
  ],
  conjunctionPattern: /^(?:و|يا)$/,
  soundRules: [
    [/[ذضظژ]/g, 'ز'],
    [/[ثص]/g, 'س'],
    [/ط/g, 'ت'],
    [/ح/g, 'ه'],
    [/ع/g, 'ا'],
    [/ه$/, 'ا'],
  ],
};
