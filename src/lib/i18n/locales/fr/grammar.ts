import type { Grammar } from '@/lib/search/text/grammar';

export const grammar: Grammar = {
  stemRules: [
    [/(..[^e])aux$/, '$1al'], // hôpitaux, but not manteaux
    [/^(?!cours$|mois$)(..+[^s])[sx]$/, '$1'], // avocats; cours and mois are not plurals of cour and moi
  ],
  baseFormRules: [
    [/(..[^s])[sx]$/, '$1'],
    [/(.....)es?$/, '$1'], // avocate
    // A regular verb's present tense. Couche, accouche and porte have other meanings.
    [/^(?!(?:[dj]?ac)?couch|port)(.{4,})(?:e[rz]|ent|ai(?:en)?t|ees?)$/, '$1e'],
  ],
  attachedWordPattern:
    /^(?:(?:l|d|j|m|qu)(?=[aeiouh])|s(?=e[cftv]....)|n(?=arr|ouvr))/,
  conjunctionPattern: /^(?:et|ou|ni)$/,
  soundRules: [
    [/ph/g, 'f'],
    [/s?c(?=[eiy])|z|t(?=ion)/g, 's'],
    [/g(?=[ei])/g, 'j'],
    [/qu|c(?!h)/g, 'k'],
    [/e?au/g, 'o'],
    [/[ae]i/g, 'e'],
    [/[ae][mn](?![aeiouymn])/g, 'an'],
    [/h/g, ''],
    [/y/g, 'i'],
    [/(...)er$/, '$1e'], // manger and mangé
  ],
};
