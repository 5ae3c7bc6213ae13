import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    toss: '~lanzar|~tirar|~echar|~arrojar|~girar|~rodar|rueda|avienta|lanzamiento de|tirada de',
  },
  rules: [
    {
      intent: 'random.generate',
      examples: ['Lanza una moneda'],
      modifiers: 'al aire | {count:integer} veces',
      patterns: [
        '<toss> ([{count:integer}] (~moneda|volado)) {kind=coin} ... +2',
        '(cara o (cruz|sello|ceca)|águila o sol) {kind=coin} +2',
      ],
    },
    {
      intent: 'random.generate',
      examples: ['Tira dos dados'],
      modifiers: '{sideCount:integer} (caras|lados) | {count:integer} veces | par de {count=2}',
      patterns: [
        '<toss> ([{count:integer}] ~dado) {kind=dice} ... +2',
        '<toss> ([{count:integer}] d {sideCount:integer}) {kind=dice} +2',
      ],
    },
    {
      intent: 'random.generate',
      examples: ['Elige un número entre 1 y 50'],
      modifiers: `(entre|del|de) [el] {minimum:integer} (y|al|a|hasta) [el] {maximum:integer}
        |hasta [el] {maximum:integer}|aleatorio|al azar|cualquiera`,
      patterns: [
        '^ (~elegir|~escoger|~generar|~darme|~decir|~sacar|piensa [en]) número {kind=number} $ +2',
        '(número (aleatorio|al azar)) {kind=number} $ +1',
        '^ (un número (entre|del) {minimum:integer} (y|al) {maximum:integer}) {kind=number} $',
      ],
    },
  ],
};
