import type { Grammar } from '@/lib/search/text/grammar';

export const grammar: Grammar = {
  stemRules: [
    [/(..)oes$/, '$1ao'], // refeições
    [/(...[ae])is$/, '$1l'], // hospitais and aluguéis
    [/(..)ns$/, '$1m'], // jovens
    [/(.[aeiou][rz])es$/, '$1'], // mulheres and juízes
    [/(..[^is])s$/, '$1'], // advogados, but not país
  ],
  baseFormRules: [
    [/(..[^is])s$/, '$1'],
    [/(.....)as?$/, '$1o'], // advogada
    [/(...)inh([ao])s?$/, '$1$2'], // filhinha
    // A regular verb's third person preterite, then its gerund.
    [/(...)(?:ando|aram|avam?|ei)$/, '$1ou'], // chutaram
    [/(...)(?:endo|eram)$/, '$1eu'], // morderam
    [/(..)(?:indo|iram)$/, '$1iu'], // caíram
    [/(....)(?:aram|avam?)$/, '$1ando'], // sangrava
  ],
  conjunctionPattern: /^(?:e|ou|nem)$/,
  soundRules: [
    [/[cs]h/g, 'x'],
    [/s?c(?=[ei])|z/g, 's'],
    [/g(?=[ei])/g, 'j'],
    [/qu|c/g, 'k'],
    [/m(?![aeiou])/g, 'n'],
    [/l(?![aeiouh])/g, 'u'],
    [/h/g, ''],
    [/y/g, 'i'],
  ],
};
