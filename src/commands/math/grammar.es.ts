import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    mathLeadIn: `<whatIs> [igual a]|[a] (cuánto|cuántos) [me] [es|son|da|dan|sería|serían|hace|hacen|suman|vale|sale
      |equivale|asciende|representa|viene (siendo|a ser)|supone|será|queda|quedan] [si|al|después de]|qué da
      |lo que (es|son|da)|~calcular|~resolver|~hallar|~sacar|~averiguar|~encontrar|dame|haz|con|qué número es
      |cómo [se]|[en] cuánto [se] (queda|sale)|~responder|si|ayúdame|esto|este|[el|la] (resultado|valor|respuesta
      |solución|total) [de|a|para]|el|la [cuenta|operación|ecuación]|y|luego|(qué|cuánto) [me|te|nos] (da|sale
      |resulta|obtengo|tengo|queda|es) [si|de|al|cuando]|(~hacer|~echar|~sacar) [la|esta|una] (cuenta|operación
      |cálculo) [de]|calculadora|matemáticas|~comprobar|~decir|~obtener|~determinar|a ver|entonces
      |exactamente|rápido|:`,
    mathLeadOut: `es|son|da|igual [a]|cuánto|cuántos|qué|=|en total|<again>|sale|serían|sería|queda|exacto|verdad
      |aproximadamente`,
  },
  rules: [
    {
      intent: 'math.calculate',
      examples: [
        '¿Cuánto es el 15% de 60?',
        '128 por 46',
        '45 con un 20% de descuento',
        'Reparte 150 entre 4 personas',
        'Raíz cuadrada de 729',
        '¿Qué porcentaje de 250 es 40?',
      ],
      modifiers: '<mathLeadIn>|<mathLeadOut>',
      patterns: ['^ {calculation} $ +4', '* (cuánto (es|son|da|sería)|~calcular) _ {calculation} $ +2'],
    },
    {
      intent: 'math.calculate',
      patterns: [
        `^ ((~ayudar con|~hacer|~resolver) [un|una|unas|las] (cuenta|cuentas|cálculo|operación
          |[problema de] (matemáticas|mates))) $`,
        '^ (~resolver|~calcular|cuánto (es|son)) _ ({operand:number} [[y] {operand:number}]) $',
        '^ ~calcular [algo] $',
      ],
    },
  ],
};
