import type { Grammar } from '@/lib/search/text/grammar';

export const grammar: Grammar = {
  stemRules: [
    [/(..)ies$/, '$1y'], // pantries
    [/xes$/, 'x'], // taxes
    [/(..[^s])s$/, '$1'], // jobs, but not gas or class
    [/(....)e$/, '$1'], // classes and class
  ],
  baseFormRules: [[/(..[^s])s$/, '$1']],
  conjunctionPattern: /^(?:and|or)$/,
  // These include the spellings of writers who learned Spanish first.
  soundRules: [
    [/ph/g, 'f'],
    [/[ts]ion|sh[eiou]n/g, 'sion'],
    [/s?c(?=[eiy])|z/g, 's'],
    [/g(?=[ei])/g, 'j'],
    [/qu|c/g, 'k'],
    [/v/g, 'b'],
    [/n(?=[bmp])/g, 'm'],
    [/h/g, ''],
    [/aw/g, 'o'],
    [/ay$/, 'e'],
    [/ee|ea|y/g, 'i'],
    [/oo|ou/g, 'u'],
  ],
};
