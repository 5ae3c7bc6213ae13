import type { Grammar } from '../../nlu/grammar/types';
import { buildAlarmSetSlots } from './slots';

const SELECTION = '<all> | <position> | <existing> | <named> | {dateTime} | ~recurrente';

export const grammar: Grammar = {
  classes: {
    alarm: '(alarma | despertador | (alarmas|despertadores) {all=true}) +2.5',
    wakeMe: '(~despertarme | ~levantarme) {isWakeUp=true}',
    snooze: '~posponer | ~aplazar | ~retrasar | ~postergar | ~atrasar | ~demorar | ~dormitar | snooze',
  },
  rules: [
    {
      intent: 'alarm.set',
      examples: ['Despiértame a las 6:30', 'Pon una alarma a las 7 de lunes a viernes'],
      modifiers:
        '{dateTime} | [de|por|para] {seconds:duration} | <named> | [para] [que] (<ring>|se repita) | [para|y] <wakeMe> | nueva | otra | más | recurrente | despertador',
      buildSlots: buildAlarmSetSlots,
      patterns: [
        '(<create>|<want>|<enable>|~cambiar|~mover|~reprogramar|~modificar|~sonar) <alarm> [{dateTime:timeAnswer}] {name:phrase} +0.3',
        '^ ([una] (alarma|despertador)) {name:name} {dateTime:timeAnswer} {name:name} +2',
        '~repetir <alarm> {dateTime}',
        '... <wakeMe> ... +2',
        '^ [tengo que|debo] (despertar|levantar|estar (despierto|despierta|en pie)) {isWakeUp=true} _ {dateTime} ...',
        '<create> alerta _ {dateTime} $',
      ],
    },
    {
      intent: 'alarm.query',
      examples: ['¿Qué alarmas tengo?'],
      modifiers: `${SELECTION} | <timeLeft> | <ring> | ~hora | tiempo | hasta | antes`,
      patterns: [
        '[(<ask>|<show>|~abrir|lista) ...] <alarm> [<named> {name:name} | (para|de|del|que) ...] -0.8',
        '^ ([a|para|en|de] (<ask>|<howLong>)|~confirmar|~comprobar|~verificar) * <alarm> [<named> {name:name} | *] +1.5',
        '^ ~recordarme (mis|las|qué) alarmas {all=true} ... +9',
        '^ ((a qué hora|cuándo) (me (despierto|levanto|(vas a|tengo que) (despertar|levantar))|tengo que <wakeMe>)) ... +3',
      ],
    },
    {
      intent: 'alarm.snooze',
      examples: ['Pospón la alarma 10 minutos'],
      modifiers: '[por|durante|para|en|cada] [otros] {durationSeconds:duration} | <all> | <existing> | más',
      patterns: [
        '... (<snooze>|~pausar|~suspender|~extender|repetición|~adormecer|~diferir) ... <alarm> ... +1.5',
        '[<create>] <alarm> (en (pausa|espera|repetición)|para <snooze>) +1',
        '^ <snooze> [un (rato|poco)] $ +1',
        '^ (~repetir|siesta) ([en|de|por] {durationSeconds:duration}) $',
        '^ <create> (repetición|<snooze>) {durationSeconds:duration}',
        '(<stop>|para|~repetir|~dormir) <alarm> ([por|durante|en] [otros] {durationSeconds:duration}) +1.5',
        '~repetir <alarm> $',
        '^ (~dejarme (dormir|descansar) | dormir | (~sonar|~despertarme) <again> | vuelve a sonar) {durationSeconds:duration} +3',
        '^ [dame] ({durationSeconds:duration} más) $',
        '^ (dormir [un (poco|rato)] más) $',
      ],
    },
    {
      intent: 'alarm.cancel',
      examples: ['Cancela la alarma de las 7'],
      modifiers: SELECTION,
      patterns: [
        '(<delete>|<stop> {isStop=true}|<unwanted>|~sacar|~saltar) <alarm> {name:name} +0.6',
        '^ para {isStop=true} <alarm> {name:name} +0.8',
        '<alarm> ([debe ser] (cancelada|eliminada|borrada|apagada|apagadas|desactivada|desactivadas|silenciada|fuera)) $',
        '^ (no me despiertes) $ +2',
        '^ (sin|que no suene|no más) <alarm> $ +1',
      ],
    },
  ],
};
