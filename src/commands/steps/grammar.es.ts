import type { Grammar } from '../../nlu/grammar/types';
import { buildStepsQuerySlots } from './slots';

export const grammar: Grammar = {
  rules: [
    {
      intent: 'steps.query',
      examples: ['¿Cuántos pasos llevo hoy?'],
      buildSlots: buildStepsQuerySlots,
      modifiers: 'desde {since:day} | !desde {dateTime} | hasta ahora | en total | diario | diarios',
      patterns: [
        '^ (cuántos pasos) [llevo [dados]|he (dado|hecho|caminado|andado)|di|hice|caminé|tengo|van] $ +2',
        `^ (cuánto (he (caminado|andado)|caminé|anduve)|(he (alcanzado|cumplido)|alcancé|cumplí) mi (objetivo
          |meta) de pasos) $ +1`,
        '^ [<whatIs>|<show>] ([mis|mi|el|los] [(recuento|conteo|número|total|objetivo|meta) de] pasos) $ +1',
      ],
    },
    {
      intent: 'steps.setGoal',
      examples: ['Pon mi objetivo de pasos en 8000'],
      modifiers: '~diario|diaria|al día',
      patterns: [
        '(<create>|~cambiar) (objetivo|meta) (de pasos) [{stepCount:integer} [pasos]] +3',
        '(<create>|~cambiar) (objetivo|meta) ({stepCount:integer} pasos) +3',
      ],
    },
  ],
};
