import type { Grammar } from '../../nlu/grammar/types';
import { requirePreviousIntent } from '../requirePreviousIntent';

export const grammar: Grammar = {
  classes: {
    clockWord: `actual|actualmente|exacta|exactamente|local|oficial|verdad|aquí|completa|en este momento
      |y [la|el] (fecha|hora|día|mes|año)|esta (zona horaria|ciudad)`,
    dateNoun: 'fecha | día [de la semana|del mes]',
    willBe: 'es|son|será|sería|(fue|era) {isPast=true}|va a ser|tenemos|tienes|estamos',
  },
  rules: [
    {
      intent: 'clock.time',
      examples: ['¿Qué hora es?', '¿Qué hora es en Tokio?'],
      modifiers: '<clockWord>|hoy',
      patterns: [
        '^ ((qué|q|k) ~hora [del día] <willBe> !(mejor|buena|la|el)) [en {place:phrase} -0.3] +2',
        '^ en {place:name} (qué ~hora <willBe>) +2',
        '^ (qué ~hora <willBe>) [en {place}] (!!(en|dentro|hace) {dateTime}) [en {place}] $ +2',
        '^ [<whatIs>|<show>|qué] _ ([la] hora|el horario !!(en {place})) ((en|para) {place:name}|(de|del) {place} ...)',
        '^ [<whatIs>|<show>|tienes|recibir|qué] ([la] hora [que es]) $ +1',
        '^ (qué [hora] (dice|marca) el reloj) $',
        '^ ((ya (son|es)|son ya) {mentionedTime:dateTime}|(son|es) {mentionedTime:dateTime} ya) $',
      ],
    },
    {
      intent: 'clock.time',
      modifiers: '<clockWord>|<whatIs>|qué hora [<willBe>]|~convertir|hora|(cuánta|qué|cuál)|hay',
      patterns: [
        `^ [(si|cuando) (son|es|sean)] ^ ({dateTime} [(en|de) {sourcePlace:place}]) ((en|a) [[la] hora (de|del)]) _
          {place} $ +2`,
        '(en {place}) ((si|cuando) (son|es|sean) {dateTime} [en {sourcePlace:place}]) $ +2',
        '^ (si [aquí] (son|es) {dateTime} [en {sourcePlace:place}]) (qué hora <willBe> en {place}) $',
        `^ (en qué zona horaria (estoy|estamos)|<whatIs> (mi zona horaria|la zona horaria de {place}))
          {query=timeZone} $`,
        `(diferencia (horaria|de ~hora)|cuántas horas [hay] de diferencia) [entre {sourcePlace:name}] (y
          |con) {place:name} {query=difference} +2`,
        `^ ((cuánto [tiempo]|cuántas horas|cuántos minutos) (falta|faltan|queda|quedan) [hasta]) _ {dateTime}
          {query=countdown} $ +2`,
      ],
    },
    {
      intent: 'clock.date',
      examples: ['¿Qué día es hoy?', '¿Qué día será dentro de 45 días?'],
      modifiers: '<clockWord>|{dateTime}',
      patterns: [
        `^ ([recuérdame +6] [en|a] qué <dateNoun> [y (fecha|día|hora)] (<willBe>|cae|caerá|cayó {isPast=true})
          |a (qué|cuánto|cuántos) estamos) [en {place}] $ +2`,
        '^ [<whatIs>|<show>] ([la|el] <dateNoun>) [en {place}|cuál es] $ +1',
        '^ (cuándo (es|será|fue {isPast=true} +2|cae)|en qué cae) _ {dateTime:day} $',
        '^ (es|cae|caerá) {dateTime:day} [{weekday:day}] $',
        '^ (hoy es|es hoy|estamos a|!!mañana {dateTime:day} es) _ ({weekday:day}|{weekday:integer}) [o ...] $ +1',
        '^ (qué [número] es (hoy|mañana)|hoy es) $',
      ],
    },
    {
      intent: 'clock.date',
      examples: ['¿Cuántos días faltan para Navidad?'],
      modifiers: '<clockWord>',
      patterns: [
        `^ (cuántos (días|meses)|cuántas semanas|cuánto [tiempo]) (falta|faltan|queda|quedan|hasta
          |(desde|han pasado|ha pasado|hace) {isPast=true}) [hasta|desde] {dateTime:day} {query=countdown} $ +2.5`,
        '^ (cuántos días (tiene|hay|tendrá|trae)) {dateTime:day} {query=dayCount} $ +2',
        `^ ([en] qué (año {query=year}|mes {query=month}|[número de] semana [del año] {query=weekNumber})
          (es [este|esta]|estamos)) $`,
        `^ [<whatIs>] ([el|la] (año {query=year}|mes {query=month}|semana {query=weekNumber}) actual
          |cuál es el (año {query=year}|mes {query=month})) $`,
        `^ [{dateTime}] ^ es [{dateTime}|{year:integer}] ([año] bisiesto) [{dateTime}
          |{year:integer}] {query=leapYear} $`,
      ],
    },
    {
      intent: 'clock.time',
      precondition: requirePreviousIntent('clock.time'),
      patterns: ['^ (y en {place}) $ +2'],
    },
  ],
};
