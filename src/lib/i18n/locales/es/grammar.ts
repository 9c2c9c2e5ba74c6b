import type { Grammar } from '@/lib/search/text/grammar';

export const grammar: Grammar = {
  stemRules: [
    [/(..)yes$/, '$1y'], // leyes
    [/(..[^s])s$/, '$1'], // trabajos, but not gas
    [/(....)e$/, '$1'], // clases and dolores
    [/z$/, 'c'], // juez and jueces
  ],
  baseFormRules: [
    [/(..[^s])s$/, '$1'],
    [/(...[dlnr])es$/, '$1'], // organizaciones
    [/(.....)as?$/, '$1o'], // abogada
    [/(....)it([ao])s?$/, '$1$2'], // hermanito
    // A regular verb's third person singular preterite.
    [/(....)(?:aron|ando(?:me|nos|se|l[aeo]s?))$/, '$1o'], // tragaron
    [/(...)ieron$/, '$1io'], // bebieron
    [/(..[ae]ndo)(?:me|nos|se|l[aeo]s?)$/, '$1'], // pegándole
  ],
  conjunctionPattern: /^(?:y|e|o|ni)$/,
  soundRules: [
    [/s?c(?=[eiy])|z/g, 's'],
    [/g(?=[ei])/g, 'j'],
    [/qu|c(?!h)/g, 'k'],
    [/v/g, 'b'],
    [/n(?=[bmp])/g, 'm'],
    [/h/g, ''],
    [/ll|y/g, 'i'],
  ],
};
