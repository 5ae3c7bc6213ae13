import type { Grammar } from '../../nlu/grammar/types';
import { requirePreviousIntent } from '../requirePreviousIntent';
import { buildTimerAdjustSlots, buildTimerSetSlots } from './slots';

const SELECTION = '<all> | <position> | <existing> | <named> | <again> | {durationSeconds:duration} | nuevo | ~viejo';

export const grammar: Grammar = {
  classes: {
    timer: `(temporizador|timer|minutero|contador|[alarma de] cuenta (atrás|regresiva)
      |(cronómetro|crono|cronometraje) {isStopwatch=true}
      |(temporizadores|cronómetros|timers|cuentas (atrás|regresivas)) {all=true}) +2.5|conteo`,
    ring: '~sonar|suenen|sonará|se (active|apague)',
    pause: `~pausar|~suspender|~congelar|~interrumpir|~posponer|~silenciar|~poner [en] (pausa|espera)|~hacer una pausa
      |parada|~frenar|~retener|~aguantar|espera`,
    resume: `~reanudar|~continuar|~seguir [adelante]|~retomar|~reactivar|~proseguir|~despausar|~volver
      |~quitar la pausa|~dejar (correr|que siga)|~mantener|~restaurar|recomienza|~reproducir`,
    lengthen: `(~añadir|~agregar|~sumar|~aumentar|~alargar|~extender|~ampliar|~prolongar|~incrementar|~subir
      |~adicionar|~incluir|~retrasar) {sign=1}`,
    shorten: `(~quitar|~restar|~reducir|~descontar|~acortar|~disminuir|~bajar|~recortar|~sacar|~eliminar|~borrar
      |~sustraer|~decrementar|~retirar|~remover|~deducir|~rebajar) {sign=-1}`,
    timerDelta: '[otros|otro|otra|otras] {deltaSeconds:duration} [más|extra|~adicional]',
    timeLeft: 'queda|quedan|falta|faltan|resta|restan|~restante|lleva|llevo|ha pasado|transcurrido',
    howLong: 'cuánto [más] [tiempo] [más] | cuántos (minutos|segundos) [más] | cuántas horas',
  },
  rules: [
    {
      intent: 'timer.set',
      examples: ['Pon un temporizador de 12 minutos', 'Temporizador de 8 minutos para la pasta'],
      modifiers: `[de|por|para|en|durante|dentro de] {durationSeconds:duration}|<named>|[para] [que] (<ring>|dure|sea)
        |nuevo|otro|en marcha`,
      patterns: [
        `(<create>|<want>|<enable>|~arrancar|~lanzar|~darme|corre|que (empiece|comience) +1) {name:name}
          (!temporizadores <timer>) {name:name}`,
        '^ <create> {name:name} temporizadores {name:name} +2.5',
        '^ [un] temporizador para {name:name} +2',
        '^ [un|una] <timer> {name:name} ([de|por|para|en|dentro de] {durationSeconds:duration}) {name:name}',
        '^ {durationSeconds:duration} <timer> $',
        '^ (un temporizador|temporizador nuevo) $ +3',
        '^ (~poner|~programar|mide|~controlar el tiempo) {durationSeconds:duration} [en el reloj] $',
        '^ ((~poner|~programar) {durationSeconds:duration} para (el|la|los|las)) {name:name}',
        '^ (<create> el reloj [para|en|a|por] {durationSeconds:duration}) $',
        '^ (~contar|~cronometrar|~temporizar) {durationSeconds:duration} +1',
        `^ ([(~empezar|~comenzar) a] (~cronometrar|(~tomar|~medir|~contar) el tiempo)) {name:phrase}
          {isStopwatch=true} +1`,
        '^ ((~empezar|~comenzar) a contar) {isStopwatch=true} $',
        `^ ((~marcar|~registrar|~anotar) [una|otra] [nueva] vuelta|nueva vuelta|~dar una [nueva] vuelta !!(en el <timer>))
          [<timer>] {isStopwatch=true} {isLap=true} $ +2`,

        '(~avisarme cuando (pasen|pase|hayan pasado)) {durationSeconds:duration} +7',
        '^ [que] [el|mi] <timer> (<ring> (en|dentro de) {durationSeconds:duration}) +1',
      ],
    },
    {
      intent: 'timer.set',
      buildSlots: buildTimerSetSlots,
      patterns: [
        '^ [<create>] ([un|el] temporizador ([de] {amount:integer}|(hasta|para) !!(la|las) {endTime:timeAnswer})) $ +3',
        `^ [<create>] ([{timerCount:integer}] ~temporizador [,|:] [uno] de ({durationSeconds:duration}|{amount:integer}) y
          otro de ({addedSeconds:duration}|{addedAmount:integer})) $ +3`,
        `^ [<create>] ([{timerCount:integer}] temporizadores de ({durationSeconds:duration}|{amount:integer}) y [de]
          {addedSeconds:duration}) $ +3`,
      ],
    },
    {
      intent: 'timer.query',
      examples: ['¿Cuánto le queda al temporizador?'],
      modifiers: `${SELECTION}|<timeLeft>|<ring>|<howLong>|tiempo|estado`,
      patterns: [
        `(<ask>|<show>|~abrir|cómo|~calcular|lista|<itemDetail>|<timeLeft>|mi|¿) ... <timer>
          [(de|del|para|<named>) {name:name}|...] -0.8`,
        '<timer> [<named> {name:name}|sigue] $ -2.2',
        '^ (el temporizador (de la|del) {name:word}) $',
        '^ [a|al] <timer> {name:name} (<howLong> [le] <timeLeft>) $',
        '^ ([a|para|por|en] (<ask>|<howLong>)) * <timer> [(de|del|para|<named>) {name:name}|*] +0.5',
        '^ (<howLong>|qué tiempo|[<show>] [el] tiempo) <timeLeft> [((para|a) mi) {name:name} -1]',
        `^ ((<howLong> <timeLeft>|falta mucho) (para|hasta) que (esté|estén|termine|terminen|acabe|suene))
          {name:name} -1`,
        '^ (<howLong> (he cronometrado|le (falta|queda) (a|al))) {name:name} -1.5',
        '^ (<howLong> ([me] tengo [antes de que (se acabe|suene|termine)]|va)|cuándo (va a sonar|sonará|suena)) $',
        `^ ((minutos|segundos) restantes|[me] queda [algo de|mucho] tiempo|cuánto tiempo más
          |[ya] se acabó el tiempo) $`,
        `^ ([ya] [se] (casi (termina|acaba)|terminó|terminará|acabó|acabará|sonó|sonará|va a (sonar|terminar|acabar)
          |ha (terminado|acabado|sonado)|sigue (corriendo|activo|en marcha))) ... <timer> ...`,
        '<want> (el tiempo (restante|que queda)) <timer> {name:name} +1',
      ],
    },
    {
      intent: 'timer.pause',
      examples: ['Pausa el temporizador'],
      modifiers: SELECTION,
      patterns: [
        '<pause> <timer> {name:name} +0.3',
        '[~poner|~dejar|~mantener] <timer> {name:name} ([en] (pausa|espera|silencio))',
        '<stop> <timer> {name:name} (un (momento|rato|segundo)|por ahora|temporalmente)',
        '^ (<pause>|~detener|para|~dejar) (el (tiempo|conteo|reloj)|de (cronometrar|contar)) $',
      ],
    },
    {
      intent: 'timer.resume',
      examples: ['Reanuda el temporizador'],
      modifiers: `${SELECTION}|pausado|corriendo|funcionando`,
      patterns: [
        `([que] <resume> !(a (poner|programar)|corriendo el)
          |(~reiniciar|(~restablecer|~resetear) {isReset=true}) {restarts=true})
          (<timer>|contando [el tiempo]|cronometrando|conteo) {name:name}`,
        '(~volver a (iniciar|activar|arrancar|empezar|poner en marcha)) <timer> {name:name}',
        '~dejar <timer> (correr|corriendo|funcionando|en marcha)',
        '(~iniciar|~empezar|~comenzar|~activar|~arrancar) (<timer> {name:name} <again>|<again> <timer> {name:name})',
        '^ <timer> _ <resume> $',
        '^ (~poner|~volver) ((a cero) & <timer>) {restarts=true} {isReset=true} $ +1',
        '(~sacar|~quitar) <timer> {name:name} (de [la] pausa) +1',
        '(~iniciar|~arrancar) <timer> (pausado|detenido|en pausa)',
      ],
    },
    {
      intent: 'timer.adjust',
      examples: ['Añade 2 minutos al temporizador'],
      modifiers: '<position>|<existing>|<named>|tiempo|más',
      buildSlots: buildTimerAdjustSlots,
      patterns: [
        '(<lengthen>|<shorten>) <timerDelta> <timer> [(de|para) {durationSeconds:duration}] {name:name} +1.5',
        `(<lengthen>|<shorten>) <timer> [(de|para) {durationSeconds:duration}] {name:name}
          ((en|por|con) <timerDelta>) +0.3`,
        '((<lengthen>|<shorten>) (al|del|a mi|de mi)) <timer> {name:name} <timerDelta> +1',
        '^ (<lengthen>|<shorten>) <timerDelta> $',
        `((<lengthen>|<shorten>) [más] tiempo|(<lengthen> al)|!(~añadir|~agregar) <lengthen>
          |!(<delete>|~sacar) <shorten>) <timer> {name:name} [<timerDelta>] +0.5`,
        `[~hacer|~cambiar|~modificar] <timer> {name:name} ((añadiendo|agregando|sumando|(quitando|restando) {sign=-1})
          <timerDelta>|{deltaSeconds:duration} más [largo|corto {sign=-1}])`,
        `[~poner|~dar|~colocar|<want>] ((otros|otro|otra) {deltaSeconds:duration}|{deltaSeconds:duration} (más|extra
          |~adicional|menos {sign=-1})) <timer> {name:name} +1`,
        `(~cambiar|~modificar|~actualizar|~editar|~reducir|~aumentar) <timer> {name:name}
          [(a|para [que] <ring> en) {remainingSeconds:duration} +1]`,
        '^ [al] <timer> {name:name} ((<lengthen>|<shorten>|más|menos {sign=-1}) <timerDelta>) $ +1',
        '(~poner|~dar|<want>) (más tiempo) <timer> {name:name} +1',
        '^ ((dale|ponle) {deltaSeconds:duration} más) $',
      ],
    },
    {
      intent: 'timer.cancel',
      examples: ['Cancela todos los temporizadores'],
      modifiers: SELECTION,
      patterns: [
        '(<delete> {isReset=true}|<stop>|<unwanted>|~sacar|~abandonar|~salir) <timer> {name:name} +0.2',
        '^ para <timer> {name:name} +0.8',
        '^ (alto|basta|no más|fuera|haz que <stop> +1) <timer> $',
        '<timer> {name:name} (apagado|cancelado|fuera|cancelar|detener|<unneeded>) $',
        '^ ((el|mi) <timer> [ya] (sonó|terminó|está sonando)) _ (páralo|detenlo|apágalo) $ +2',
      ],
    },
    {
      intent: 'timer.pause',
      precondition: requirePreviousIntent('timer.'),
      patterns: ['^ (~pausar|páralo|detenlo) $ +2'],
    },
    {
      intent: 'timer.resume',
      precondition: requirePreviousIntent('timer.'),
      patterns: ['^ (~reanudar|~continuar|~reiniciar {restarts=true}) $ +2'],
    },
  ],
};
