import type { Grammar } from '../../nlu/grammar/types';
import { requirePreviousIntent } from '../requirePreviousIntent';
import { buildEventSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    calendar: '(~calendario|agenda) +2 | itinerario +2',
    event: '(~reunión|~cita|~evento|~compromiso|~junta|turno|quedada|actividades) +1',
    occasion: `comida|almuerzo|cena|desayuno|brunch|café|fiesta|entrevista|conferencia|charla|llamada|clase
      |entrenamiento|práctica|cumpleaños|aniversario|boda|visita|sesión|revisión|partido|concierto|viaje|reserva
      |examen|encuentro|dentista|médico|peluquería|actuación|vuelo|función`,
    planned: `~programado|~programada|~planeado|~planeada|~previsto|~prevista|~agendado|~agendada|planificado|apuntado
      |anotado|reservado|marcado`,
    // "Un discurso para la reunión" is not an event.
    objectForEvent: `[un|una] !(un|una|tiempo|fecha|hueco|hora|sala|{dateTime}|{duration}) {word} (para|en|durante)
      (un|una|el|la|mi) <event>`,
    onCalendar: '(a|al|en) [mi|el|la|nuestro] <calendar>|(a|en) mis (citas|eventos)',
    book: `<create>|~reservar|~planear|~planificar|~marcar|~apuntar|~anotar|~guardar|~incluir|~concertar|~bloquear
      |~insertar|~convocar|~introducir|~arreglar|~coordinar|~ingresar`,
  },
  rules: [
    {
      intent: 'calendar.query',
      examples: ['¿Qué tengo mañana en la agenda?', '¿Cuándo es mi próxima reunión?'],
      modifiers: `{dateTime}|<planned>|<existing>|(próximo|próxima|siguiente) {isNext=true}|todos|todas|algo|yo
        |detalles|información|luego|más tarde|importante|~detallado|~detallada|próximos|siguientes|cosas|todo lo
        |vienen|[me] (queda|quedan)|verdad`,
      patterns: [
        '[<ask>|<show>|cómo (está|es|va|se ve)] ... (mi (<calendar>|horario +1|programa))',
        '^ [<ask>|<show>] ([el|la] (<calendar>|horario|programa|plan)) [de <event>] $ -0.5',
        '^ (<ask>|<show>) ... <event> ... (tengo|tenemos|tuve|tendré) ... +1',
        '^ ([yo] (tengo|tenemos|hay|tendré|si tengo|si hay|algún|alguna)) <event> [(con|de|para|<about>) {query:name}]',
        '^ ([yo] (tengo|tenemos) (un|una|algún|alguna)) {query:name} {dateTime} $ -1',
        `^ (tengo {dateTime} (libre|ocupado|ocupada)|(está mi|tengo la) (día|mañana|tarde|noche) (libre|ocupado
          |ocupada)) $`,
        '^ ((estoy|estaré) (libre|ocupado|ocupada|disponible)|tengo (tiempo [libre] !!{dateTime}|hueco|libre)) ...',
        `^ ((cuándo|a qué hora|qué día|dónde) (es|será|empieza|comienza)|es {dateTime}
          |tengo) {query:name} ?(<occasion> (con|de mi))`,
        `^ ((cuándo|a qué hora|qué día|dónde) (es|será|empieza|comienza|termina|acaba)|es {dateTime}|hay
          |tengo) {query:name} ?<occasion> _ {dateTime}`,
        '^ ((cuándo|a qué hora|qué día|dónde) (es|será|empieza|comienza|sale) (mi|nuestro|nuestra)) {query:name}',
        `^ ([a|para|en] (<whatIs>|cuándo|dónde|qué (~hora|día)|cuánto dura|con quién)|<show>|háblame) [es|tengo
          |empieza|comienza|termina|será] <event> [(con|de|del|para|<about>) {query:name}] -0.7`,
        `^ (<ask>|<show>|quién|háblame|[a|en|de|para] (qué|cuándo)) * ((el|del|al|este|ese|mi|próximo) evento
          |(la|mi|esta|próxima) (reunión|cita)|(mis|próximos|próximas) <event>) [(con|de|del) {query:name}] +1.5`,
        '^ [qué|cuántas|cuántos|mis|mi|todos los|todas las|detalles (de|del) [la]] _ <event> [con {query:name}] $ -0.3',
        `^ [<want>|<show>] ((más información|información|detalles) (de|del|sobre) [los|el] [próximo|próximos] ~evento)
          [(con|de|del) {query:name}]`,
        '^ (con quién (como|ceno|almuerzo) +3|a qué hora (empiezo|entro|termino)) _ {dateTime} $',
        '^ (me reúno con) {query:name}',
        `^ ((cuándo|a qué hora|dónde|con quién +3) (me reúno|he quedado|quedé|voy a (quedar|reunirme)) [con])
          {query:name} +1`,
        '^ ((cuándo|a qué hora|dónde) se supone que) {query:phrase} -1',
        `^ (cuándo|a qué hora|qué día|dónde) ([se supone que] (tengo [que]|tenemos [que]|debo|me toca|voy a))
          {query:phrase} -1`,
        `^ [<show>] (qué (tengo|tenemos|planes (tengo|hay|tenemos)|me toca)|(tengo|tenemos) (algo [que hacer]|planes
          |algún plan)|<whatIs> mis planes) $ +1`,
        `^ ((qué|hay) [algo] (pasa|está pasando|ocurre|sucede|toca|[se supone que] debo hacer|algo)|pasa algo
          |tengo que hacer algo|tengo que (ir|estar) (a|en) algún (sitio|lado|lugar)) _ ({dateTime}|luego
          |más tarde) $`,
        '^ (qué [está|hay|ha sido]|hay algo) <planned> $ +1',
        '^ (qué hay|hay algo) <planned> $',
        '^ (qué hay para|qué [se supone que] hago|qué [tipo de] cosas tengo +2|qué voy a hacer) _ {dateTime} $',
        '^ (lista de|sigue en pie|se (ha cancelado|canceló)|<ask>) <event> [hay] {dateTime}',
        '^ (mi <event>) ... -1',
        '^ (qué tipo de) <event> ... +2',
        '^ (<ask>|<show>) * <onCalendar> +1',
        '^ ((<show>|<summarize>) mi (día|semana)) $ +2',
        '^ ((cómo (es|está|va|viene|pinta) (mi|la)|cómo tengo (el|la|mi)|qué tal mi) (día|semana|mañana|tarde)) $',
        '^ (cuándo tengo) {query:name} +1',
        '^ (qué me espera|algo para|mis planes|<show> todo lo) _ {dateTime} $',
        '^ (qué (viene|sigue|toca) (después|ahora|luego)) $',
        '^ (quién (va|viene|asiste|asistirá|estará|irá)) (a|al|en) <event> ... +4',
        '^ ((hora|lugar|ubicación|dirección|fecha|duración) (de (la|mi)|del) <event>) ...',
        '^ (cuándo fue mi) ... <event> [(con|de) {query:name}] +2',
        '^ (sigue en pie) {query:name} ?<occasion> +1',
        '^ (cuándo es (el próximo|la próxima)) {query:strict} ?<occasion> _ $',
      ],
    },
    {
      intent: 'calendar.create',
      examples: ['Agenda una comida con Ana el viernes a las 2'],
      modifiers: '{dateTime}|{addedTimes}|(de|durante) {durationSeconds:duration}|<onCalendar>',
      buildSlots: buildEventSlots,
      patterns: [
        '(<book>|<want>) {title:phrase} <onCalendar> {title:phrase} +1',
        '{title:phrase} (<book> <onCalendar>) +1',
        '^ ((~anotar|~apuntar) que) {title:phrase} <onCalendar> $ +12',
        '^ (<book> [un|una|mi|el|la]) {title:name} ?<occasion> {title:phrase} {dateTime} {title:phrase}',
        `((<book> !<objectForEvent> [un|una|mi|el|la]|<want> (un|una)) [nueva]) {title:name} ?<event>
          {title:phrase} +2`,
        '... <book> ((un|una|el|este|ese) [nuevo|nueva] (evento|cita|reunión)) {title:phrase} -1',
        '^ (~repetir (este|el|ese) evento) ...',
        '^ {title:strict} ?(reunión|cita|evento|<occasion> con) {title:name} {dateTime} {title:name} +1',
        '^ (~reservar|~bloquear [mi <calendar>]|~hacer un hueco) _ {dateTime} [para {title:name}]',
        '^ (~agendar !(de|del|para|cultural|política|escolar|{dateTime}) [un|una]) {title:phrase} ?{word}',
        '^ (~actualizar|~marcar|~configurar|~programar) ((mi|el|la) <calendar>) (con|para) {title:phrase} +1',
        '^ (~añadir|~agregar|~apuntar|~anotar|~programar|~marcar) {title:name} {dateTime} {title:name} -0.5',
        `^ (~marcar|~poner !(un|una)|~establecer|~fijar|~guardar|~reservar|~crear !(un|una)|~configurar) {title:name}
          {dateTime:day} {title:name} -1`,
        '(<book>|<want> un) ([nuevo] (evento|(entrada|nota) de calendario)) [_ (<named>|para|de)] {title:phrase} +4',
        `^ [tengo|quiero] {title:phrase} {dateTime} {title:phrase} (apúntalo|anótalo|agéndalo|añádelo|agrégalo
          |prográmalo|guárdalo) $`,
        `^ (tengo [un|una]) {title:phrase} ?<event> (apúntala|apúntalo|anótala|anótalo|agéndala|agéndalo|añádela
          |añádelo|ponla|ponlo) $ +3`,
        '^ ((el|este) evento (se repita|sea (recurrente|repetitivo))) ... +1',
        '^ (~planificar|~planear|~organizar|tener (un|una) !!<event>) {title:name} {dateTime} {title:name}',
        '^ (<open> [el|mi] <calendar> y <book>) {title:phrase} +5',
        '^ (evento nuevo) $',
        '^ ~marcar {dateTime} como {title:phrase}',
        '^ {title:strict} ?((quedar|reunirme) con) {title:name} {dateTime} {title:name}',
        '^ (~invitar a|~enviar una invitación) {title:name} ?<event> {title:name} {dateTime} +1',
        '^ [en el|al] ^ <calendar> _ <book> {title:phrase} +1',
        '^ (~programar [un|una|el|la]) {title:strict} ?<occasion> {title:name} +0.5',
      ],
    },
    {
      intent: 'calendar.query',
      precondition: requirePreviousIntent('calendar.query'),
      patterns: ['^ (y {dateTime}) $ +2'],
    },
  ],
};
