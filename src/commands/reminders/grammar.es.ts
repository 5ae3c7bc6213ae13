import type { Grammar } from '../../nlu/grammar/types';
import { addDueAt } from '../dueSlots';
import { createCorrectionRule } from '../scheduledItems/correctionRule';

const SELECTION = '<all> | <position> | <existing> | {dateTime}';

export const grammar: Grammar = {
  classes: {
    reminder: '(recordatorio|recordatorios {all=true}) +2.5',
    notice: 'aviso|alerta|notificación',
    remindMe: `~recordarme | acuérdate de avisarme | ~acordarme | ~hacerme (acordar|acuerdo|recordar)
      | [que] no (me dejes (olvidar|olvidarme)|se me olvide|dejes que (olvide|me olvide|se me olvide)|[te] olvides
      |olvidar) | que no se me pase | no (quiero|puedo|debo) (olvidar|olvidarme)
      | ser (recordado|recordada|avisado|notificado)
      | me recordaran`,
    reminderLink: `que|de [que]|del|para [que]|<about>|diciendo|que diga|<named>|(para|que) ~recordarme [que]
      |que me recuerde`,
  },
  rules: [
    {
      intent: 'reminder.set',
      examples: ['Recuérdame mañana a las 9 llamar al dentista', 'Recuérdame regar las plantas cada domingo a las 10'],
      // The time of "la reunión de las 3" belongs to the text.
      modifiers: `!!({word} de (las|la)) !({dateTime}|<remindMe>|<reminder>|antes|después|eso|alrededor|cerca
        |partir) {mentionedTime:word} de (las|la) {mentionedTime:integer} [: {mentionedTime:integer}
        |y (media|cuarto)] [de la (mañana|tarde|noche)|(a|p) [.] m [.]|am|pm]|{dateTime}`,
      buildSlots: addDueAt,
      patterns: [
        '^ ([me] ~recordarme [me] !me) [_ <reminderLink>] {text:phrase} +8',
        '... <remindMe> [_ <reminderLink>] {text:phrase} +5',
        `^ ([me] (<remindMe>|~avisarme|~notificarme|~alertarme|dame un toque) [me])
          [_ <reminderLink>] {text:phrase} +5.5`,
        '^ (~recordar !(es|a|algo|lo|cuando|cómo|el|los|mis)) [_ <reminderLink>] {text:phrase} +1',
        '^ (~recordar !(lo|cuando|cómo)) [_ <reminderLink>] {text:phrase} {dateTime} {text:phrase} +1.5',
        '^ [un] recordatorio [_ <reminderLink>] {text:phrase} +3.5',
        '^ (<create> [un|otro] [nuevo] recordatorio) _ <reminderLink> {text:phrase} +10',
        '^ (tengo|tenemos) {text:phrase} (<create> un recordatorio|así que [un] recordatorio) $ +6',
        '(<create>|<want>|~enviarme|~mandarme|~darme) <notice> [_ <reminderLink>] {text:phrase} +1',
        `(<create>|<want>|~activar|~darme un|~enviar|~mandar|~escribir|~guardar|~anotar|~apuntar|~dejar) ~recordatorio
          [_ <reminderLink>] {text:phrase} +5`,
        '(~añadir|~agregar|~poner|~apuntar) {text:phrase} ((a|en) [mis|los|mi lista de|la lista de] <reminder>) +1',
        '{text:phrase} (recuérdamelo|recordármelo|recuérdame|avísame) $ +4',
        '^ (cuando (sean|sea|den) {dateTime:timeAnswer}) _ (<remindMe>|~avisarme) [_ <reminderLink>] {text:phrase} +6',
        '^ (tengo que|debo) {text:phrase} (recuérdamelo|recuérdame|avísame) $ +11',
        '^ (avisa|notifica) _ (de|del|el|la|sobre) {text:phrase}',
        '^ (hazme saber cuando) {text:phrase} ?(empiece|comience|sea) {text:phrase}',
        '^ (~repetir (este|el) recordatorio) {text:phrase} {dateTime} +3',
      ],
    },
    {
      intent: 'reminder.set',
      buildSlots: addDueAt,
      patterns: [
        `(<change>|(<snooze>|~pasar) {isChange=true}) recordatorio [_ <reminderLink>] {text:phrase}
          (!!(a|al|para) [a] {dateTime}) $ +6`,
        `^ <shiftVerb> (recordatorio [_ <reminderLink>] {text:name} {shiftSeconds:duration} $
          |{shiftSeconds:duration} recordatorio [_ <reminderLink>] {text:name}) {isChange=true} +6`,
      ],
    },
    createCorrectionRule('reminder.set', 'es'),
    {
      intent: 'reminder.query',
      examples: ['¿Qué recordatorios tengo mañana?'],
      modifiers: SELECTION,
      patterns: [
        '[lista de] <reminder> [_ <reminderLink> {query:phrase}|...] -0.6',
        '^ ([a|de|para|yo] <ask>) * <reminder> [_ <reminderLink> {query:phrase}|*] +3',
        `(<show>|~abrir|lista|~recordarme mis +4|<want> [todos] (mis|los)) ... ([lista de] <reminder>)
          [_ <reminderLink> {query:phrase}|...] +2.6`,
        '^ (<ask>|<show> mis) (avisos|alertas) $',
        `^ (qué|<show> lo que) * ((quería|tenía que|tengo que|debía|debo|te pedí que) (recordar|me recordaras
          |me recuerdes)) * +3`,
        '^ ([de] qué me (tienes|tenías|tengo|tenía) que (recordar|acordar)) $ +6',
        '^ <didCreate> <reminder> [_ <reminderLink> {query:phrase}] +10',
        '^ (recuérdame (a qué hora|cuál|cuáles|cuándo es|dónde es|qué (citas|cosas|tareas|recordatorios))) * +8',
        '^ (se me olvida algo|me (ibas a|tenías que) recordar algo|hay algo que (deba|tenga que) recordar) $ +6',
        '^ ((a qué hora|cuándo) me (vas a recordar|recordarás)) [_ <reminderLink>] {query:phrase} +6',
      ],
    },
    {
      intent: 'reminder.cancel',
      examples: ['Borra el recordatorio del dentista'],
      modifiers: SELECTION,
      patterns: [
        `(<delete>|<stop>|<unwanted>|~suspender|~sacar !me|~vaciar|no más) ([lista de] <reminder>
          |<notice> -1) [_ <reminderLink>] {query:phrase} +3`,
        `^ (el|los) <reminder> [_ <reminderLink>] {query:phrase} (bórralo|cancélalo|elimínalo|quítalo|bórralos
          |cancélalos|<unneeded>) $ +3`,
        `... ([ya] no (me (recuerdes|avises)|(necesito|quiero|hace falta) que me [lo] recuerdes)
          |deja de recordarme) [_ <reminderLink>] {query:phrase} +4`,
        '^ (~marcar como (hecho|completado) el <reminder>) [_ <reminderLink>] {query:phrase} +3',
        '* (<delete> (ese|este|el) recordatorio) $ +3',
      ],
    },
  ],
};
