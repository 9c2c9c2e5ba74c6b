import type { Grammar } from '@/lib/search/text/grammar';

export const grammar: Grammar = {
  // Nouns and verbs do not inflect, so these only join the contractions of function words.
  stemRules: [
    [/^(?:m|mw|mwn|mwin|moin|moen)$/, 'mwen'],
    [/^l$/, 'li'],
    [/^[ml](?=pa(?:[pt]|ka|gen)?$)/, ''], // mpa, mpaka and lpap
    [/^pa[pts]$/, 'pa'],
    [/^[klmnty]ap$/, 'ap'], // map and lap
    [/^(?:kab|kapab)$/, 'ka'],
    [/^(?:gin|gn|genyen|ginyin)$/, 'gen'],
    [/^(fe|pou)[ml]$/, '$1'], // fèm and poum
  ],
  baseFormRules: [
    [/(..[^lm])[lm]$/, '$1'], // marim and pitit'l
    [/([a-z])\1{2,}/, '$1'], // difeee
    [/(...)mwen$/, '$1'], // pititmwen
    [/(....)er$/, '$1e'], // respirer, with the French infinitive
  ],
  conjunctionPattern: /^(?:ak|e|epi|oswa|oubyen)$/,
  // Each rewrites a French spelling as the Creole spelling of its sound.
  soundRules: [
    [/tion/g, 'syon'],
    [/(?:er|ez|ee)$/, 'e'],
    [/eur$/, 'e'],
    [/([aeinou])[stx]$/, '$1'], // avocat and avoka
    [/ill?e?$|ill/g, 'y'],
    [/e?au/g, 'o'],
    [/oi/g, 'wa'],
    [/ai|ei|eu/g, 'e'],
    [/s?c(?=[eiy])/g, 's'],
    [/g(?=[ei])/g, 'j'],
    [/qu|c(?!h)/g, 'k'],
    [/ph/g, 'f'],
    [/sh/g, 'ch'],
    [/(^|[^c])h/g, '$1'],
    [/gn/g, 'ny'],
    [/m(?=[bp])/g, 'n'],
    [/r(?=o)/g, 'w'],
    [/r(?![aeiuy])/g, ''], // urgence and ijans
    [/z/g, 's'],
    [/ou/g, 'w'],
    [/[uy]/g, 'i'],
    [/[ei]n/g, 'an'],
    [/(...)e$/, '$1'],
  ],
};
