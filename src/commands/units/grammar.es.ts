import type { Grammar } from '../../nlu/grammar/types';
import { createFollowUpRule } from './followUpRules';
import { buildUnitSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    convert: '~convertir|convierto|convierten|conversión|~pasar|paso|~cambiar|~transformar|~expresar',
    convertTo: 'a|al|en|=',
    howMany: 'cuánto|cuánta|cuántos|cuántas|qué cantidad de',
    conversionWord: `<whatIs>|<howMany>|cómo [se|puedo]|<convert>|equivale|equivalen|equivalente|equivalencia|igual
      |hay|son|es|caben|hacen|serían|sería|mide|pesa|entre|cada|~calcular|necesito`,
    sourceUnit: '{quantity}|{from:unitName}',
  },
  rules: [
    {
      intent: 'unit.convert',
      examples: ['Convierte 5 millas a kilómetros', '¿Cuántos gramos son 12 onzas?', '70 grados Fahrenheit en Celsius'],
      modifiers: '<conversionWord>',
      buildSlots: buildUnitSlots,
      patterns: [
        '<sourceUnit> <convertTo> {to:unit} +1',
        '<convert> <sourceUnit> y {to:unit}',
        '^ ~convertir <sourceUnit> $',
        '<howMany> {to:unitName} <sourceUnit> +1',
        '<sourceUnit> <howMany> {to:unitName} +1',
        '^ (~convertir [eso] (a|en) {to:unit}) $ +1',
      ],
    },
    createFollowUpRule('unit.convert', 'es'),
  ],
};
