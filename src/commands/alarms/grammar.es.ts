import type { Grammar } from '../../nlu/grammar/types';
import { createCorrectionRule } from '../scheduledItems/correctionRule';
import { buildAlarmSetSlots } from './slots';

const SELECTION = '<all> | <position> | <existing> | <named> | {dateTime} | ~recurrente';

export const grammar: Grammar = {
  classes: {
    alarm: '(alarma|despertador|(alarmas|despertadores) {all=true}) +2.5',
    wakeMe: `(~despertarme|~levantarme) {isWakeUp=true} | (~hacerme (levantar|despertar)|ser (despertado|despertada))
      {isWakeUp=true}`,
    change: '(~cambiar|~mover|~reprogramar|~modificar|~adelantar|~actualizar|~editar) {isChange=true}',
    shift: '{shiftSeconds:duration} (más tarde|después|(antes|más (temprano|pronto)) {sign=-1})',
    shiftVerb: '~retrasar|~atrasar|~aplazar|~adelantar {sign=-1}',
    snooze: '~posponer|~aplazar|~retrasar|~postergar|~atrasar|~demorar|~dormitar|snooze',
  },
  rules: [
    {
      intent: 'alarm.set',
      examples: ['Despiértame a las 6:30', 'Pon una alarma a las 7 de lunes a viernes'],
      modifiers: `{dateTime}|{addedTimes:addedHours}|[de|por|para] {seconds:duration}|<named>
        |[para] [que] (<ring>|se repita)|[para|y] <wakeMe>|nueva|otra|más|recurrente|despertador`,
      buildSlots: buildAlarmSetSlots,
      patterns: [
        `(<create>|<want>|<enable>|<change>|~sonar|~instalar|~marcar|~seleccionar|~reservar|~disparar
          |~dejar (puesta|programada|!!([la] <alarm> (puesta|programada)))
          |~darme una|qué tal una +1) (<alarm> [{dateTime:timeAnswer}])
          {name:phrase} +0.3`,
        '... (<create> (una|otra) [nueva] <alarm>) {name:phrase} +0.5',
        '~repetir <alarm> {dateTime}',
        '^ (~avisarme|~alertarme) _ (con una <alarm>) $ +4',
        '<create> alerta _ {dateTime} $',
        `^ [tengo que|debo] (despertar|levantar|estar (despierto|despierta|levantado|levantada|en pie|arriba))
          {isWakeUp=true} _ {dateTime} ...`,
        '^ ([haz|has] que) <alarm> <ring> +1',
        '^ ([una] (alarma|despertador)) {name:name} {dateTime:timeAnswer} {name:name} +2',
        '^ (tengo|tenemos) ... (así que [una] (alarma|despertador) {dateTime:timeAnswer}) $ +5',
        `^ ((tengo|tenemos) !(hoy|mañana|el|para|puesta|puesto|programada|activada|ya)) {name:name}
          (!!(hoy|mañana|el) {dateTime} (alarma|despertador) {dateTime:timeAnswer}) $ +5`,
        '... <wakeMe> ... +2',
        '^ {dateTime} _ (alarma|despertador) $ +2.5',
        '^ (que suene|llámame|hora de despertar) _ {dateTime} $',
        '(~reiniciar|~restablecer|~resetear) <alarm> (!!(a|para) {dateTime}) +0.5',
        '^ (me (tengo que|debo|quiero|voy a|necesito) (levantar|despertar)) {isWakeUp=true} ... +2',
        '^ (alarma nueva) $ +2',
      ],
    },
    {
      intent: 'alarm.set',
      buildSlots: buildAlarmSetSlots,
      patterns: [
        `(<change>|(~retrasar|~atrasar|~pasar) {isChange=true}) <alarm> ((de [la|las] {previousDateTime:hour})
          |{name:name}) (!!(a|al|para) {dateTime}) +3`,
        `^ ((<change>|~poner) (la|el|mi) <alarm>) [de {previousDateTime:timeAnswer}|{name:name}] <shift>
          {isChange=true} $ +2`,
        `^ (<shiftVerb> (la|el|mi) <alarm> (de|del)) ({previousDateTime:timeAnswer}|{name:name}) {shiftSeconds:duration}
          {isChange=true} $ +2`,
        '^ (<shiftVerb> {shiftSeconds:duration} (la|el|mi) <alarm> (de|del)) {name:name} {isChange=true} +2',
        '^ ~adelantar (<alarm> & {shiftSeconds:duration}) {sign=-1} {isChange=true} $ +2',
      ],
    },
    createCorrectionRule('alarm.set', 'es', buildAlarmSetSlots),
    {
      intent: 'alarm.query',
      examples: ['¿Qué alarmas tengo?'],
      modifiers: `${SELECTION}|<timeLeft>|<ring>|~hora|tiempo|hasta|antes`,
      patterns: [
        '((<ask>|<show>|~abrir|lista) ...|mi|mis|¿) <alarm> [<named> {name:name}|(para|de|del|que) ...] -0.8',
        '[<itemDetail>] <alarm> [<named> {name:name}] -2.2',
        '^ ([a|para|en|de] (<ask>|<howLong>)|~confirmar|~comprobar|~verificar) * <alarm> [<named> {name:name}|*] +1.5',
        '^ ~recordarme _ ([[lo] de|sobre] (mis|las|qué) alarmas) {all=true} ... +9',
        `^ ((a qué hora|cuándo) (me (despierto|despertarás|levanto|(vas a|tengo que) (despertar|levantar))
          |tengo que <wakeMe>)) ... +3`,
        '^ (<didCreate>|<want> ([todas] mis|<show>)|no (tengo|hay) ninguna) <alarm> $ +1',
        '... (lista de) ... alarmas {all=true} ... +5',
        `^ ([ya] se (configuró|programó|activó|puso|ha (puesto|configurado|programado))|dejé (puesta|programada)
          |(va a sonar|sonará|suena) (alguna|mi)|sigue (puesta|activa)) <alarm> +1`,
        '^ (<howLong> puedo dormir) $',
      ],
    },
    {
      intent: 'alarm.snooze',
      examples: ['Pospón la alarma 10 minutos'],
      modifiers: '[por|durante|para|en|cada] [otros] {durationSeconds:duration}|<all>|<existing>|más|de sueño',
      patterns: [
        `... (<snooze>|~pausar|~suspender|~extender|~alargar|a dormir|repetición|~adormecer|~prolongar|duerme
          |~diferir) ... <alarm> ... +1.5`,
        '[<create>] <alarm> (en [modo [de]] (pausa|espera|repetición|snooze)|para <snooze>) +1',
        '^ <create> (repetición|<snooze>) {durationSeconds:duration}',
        '^ [~pulsar|~presionar|dale] [botón] <snooze> [un (rato|poco)] $ +1',
        '^ (dormir [un (poco|rato)] más|(un ratito|unos (minutos|minutitos)) más) $',
        '^ [dame] ({durationSeconds:duration} más|otros {durationSeconds:duration}) $',
        '^ ((<change> [la|mi] <alarm>|<wakeMe>) [en] {durationSeconds:duration} más) $ +2',
        '^ (~añadir|~agregar|~sumar) {durationSeconds:duration} <alarm> ...',
        '(<stop>|para|~repetir|~dormir) <alarm> ([por|durante|en] [otros] {durationSeconds:duration}) +1.5',
        '^ (~repetir|siesta) ([en|de|por] {durationSeconds:duration}) $',
        '~repetir <alarm> $',
        '^ ((recuérdamelo|avísame) <again> (en|dentro de) {durationSeconds:duration}) $ +8',
        `^ (~dejarme (dormir|descansar)|dormir|[que] (~sonar|~despertarme) <again>|[que [la <alarm>]] ~volver a (sonar
          |despertarme)) {durationSeconds:duration} +3`,
      ],
    },
    {
      intent: 'alarm.cancel',
      examples: ['Cancela la alarma de las 7'],
      modifiers: SELECTION,
      patterns: [
        `(<delete>|<stop> {isStop=true}|<unwanted>|~sacar|(~saltar|~omitir) {isSkip=true}|cancelación
          |(~suspender|~pausar) !!([todas] [las|mis] alarmas) {isStop=true} +1.5
          |(~ignorar|~callar|[que] se apague|~dejar de sonar) {isStop=true}) <alarm> {name:name} +0.6`,
        '^ para {isStop=true} <alarm> {name:name} +0.8',
        `... <alarm> [(de|del|para) {name:name}|...] (~cancélala|~bórrala|~elimínala|~quítala
          |~apágala {isStop=true}) $ +2`,
        '^ (sin|basta de|que no suene|no quiero que suene|no más|fuera) <alarm> $ +1',
        `<alarm> ([debe ser] (~cancelada|~eliminada|~borrada|apagada|apagadas|desactivada|desactivadas|silenciada
          |fuera)|sea (cancelada|eliminada)|apagar|cancelar|borrar|<unneeded>) $`,
        '^ (no [(hace falta|necesito|quiero) que] me despiertes) $ +2',
      ],
    },
  ],
};
