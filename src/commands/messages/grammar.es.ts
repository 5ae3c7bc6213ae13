import type { Grammar } from '../../nlu/grammar/types';
import { buildMessageSlots } from './buildMessageSlots';
import { buildMessageReadSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    messagingApp: `(whatsapp|whatsapps|wasap|guasap|whats app) {app=whatsapp}|telegram {app=telegram}
      |signal {app=signal}|sms {app=sms}|([facebook] messenger|facebook|instagram|skype|viber|snapchat
      |imessage) {app=other}`,
    viaApp: `(por|en|vía|de|con|usando|mediante|a través de|desde) <messagingApp>
      |(por|en un) (mensaje [de texto]|texto)`,
    message: `[video] ~mensaje [(de|en) (texto|voz|video|audio)|grupal]|~texto|mensajito|videomensaje
      |!(facebook|instagram|skype|snapchat) <messagingApp>`,
    send: '[le|les] (~enviar|~mandar|~escribir|~redactar|~dejar|~grabar|~reenviar|~pasarle|~crear|~poner|~hacer|nuevo)',
    textVerb: `[le|les] (~escribir !(a (mano|máquina))|~mensajear|~textear|~wasapear {app=whatsapp})
      | [nuevo] <message> {requiresPerson=true}`,
    bodyLink: `[y|para] (diciendo|diciéndole|diciéndoles|~decirle|decir|di|~avisarle|avisando|avisándole|~recordarle
      |~contarle|~ponerle|~informarle|~hacerle saber|~pedirle|pidiéndole) [que]|[de] que [diga|dice|ponga] [que]|:
      |con el (texto|mensaje)|[y|para] (~preguntar|preguntando|preguntándole|preguntándoles) {isQuestion=true}`,
    questionLink: 'si|[a|de|por|en] qué|cuándo|dónde|cómo|quién|cuál|cuánto|cuántos|cuántas|por|sobre',
  },
  rules: [
    {
      intent: 'message.send',
      examples: ['Dile a Laura que voy de camino', 'Manda un WhatsApp a mamá diciendo feliz cumpleaños'],
      modifiers: '<viaApp>|{phoneNumber}',
      buildSlots: buildMessageSlots,
      patterns: [
        `^ (<textVerb>|<send> [un|una|el|este|ese] [nuevo] <message>) _ (a|al|para) {recipient:name} <bodyLink>
          {body:text} +9`,
        `^ (<textVerb>|<send> [un|una|el|este|ese] [nuevo] <message>) _ (a|al|para) {recipient:name} <viaApp>
          {body:text} +4`,
        `^ (<textVerb>|<send> [un|una|el|este|ese|por] [nuevo] <message>) _ (a|al|para)
          {recipientAndBody:text} +4.5`,
        '^ (<send> (a|al)) {recipient:name} ((un|una|este) <message>) [_ <bodyLink>] {body:text} +5',
        '... <send> ... <message> (a|al|para) {recipient:name} [<bodyLink> {body:text}] +2',
        '^ <send> <message> _ <bodyLink> {body:text} +5',
        '^ (<textVerb>|<send> [un] <message>) _ ((a|al) {phoneNumber}) [_ <bodyLink>] {body:text} +8',
        '^ (<textVerb>|<send> [un] <message>) _ (a|al) {recipient:name} +4.8',
        '<send> <message> $ +1',
        '^ <send> <message> (en el) {recipient:name} ?(grupo|chat|hilo) +1',
        '^ (~escribir en el (grupo|chat) [de [la]]) {recipient:name} [<bodyLink> {body:text}] +1',
        '^ ((~mensajear|~chatear|~compartir (este|ese|esta|esa) (video|foto|mensaje)) con) {recipient:name}',
        '^ ((~recordarle|~invitar|~avisar) a) {recipient:name} <viaApp> [_ que] {body:text} +7',
        '^ (~enviar|~mandar) _ ?("|“|«) {body:text} (a|al) {recipient:name} +1',
        '^ ((~enviar|~mandar) (a|al)) {recipient:name} [<bodyLink> {body:text}]',
        '^ [haz] que {recipient:name} (sepa que) {body:text}',
        '^ ([le|les] ~preguntar (a|al)) {recipient:name} ?<questionLink> {body:text} {isQuestion=true} +8',
        '^ ([le|les] ~decirle (a|al)) {recipient:name} ?(por qué|a qué hora) {body:text} +9',
        `^ ([le|les] !(dime|~avisarme) (~decir|~avisar|~contarle|~informar|~comentar|~comunicar|~mandar [a] decir
          |~hacerle saber|~notificar|~confirmarle|~ponerle|~explicarle|~pedirle) (a|al) !(tu|alguien|un|una))
          {recipient:name} ([de] que)
          {body:text} +9`,
        `^ ([le|les] (~decirle|~contarle|~preguntarle|!~avisarme ~avisar) (a|al) !(las|qué|tu|alguien|un|una))
          {recipientAndBody:text} +2.5`,
        '^ (~desearle (a|al)|(~felicitar|~saludar|~agradecer) (a|al)) {recipientAndBody:text} {requiresPerson=true}',
        `^ (~desearle|~enviarle|~mandarle|~darle|~decirle|dar|~enviar|~mandar|~decir
          |~desear) _ ?([las|los|un] (hola|gracias|feliz|buenos|buenas|felicidades|~saludo|~beso|abrazo))
          {body:text} (a|al) {recipient:name}`,
        `^ (~enviar|~mandar|~reenviar|~grabar) ([un|una|el|la|las|los|este|ese|esta|esa] (~video|~foto|imagen|audio
          |esto|eso)) [(a|al|para) {recipient:name}] +0.5`,
      ],
    },
    {
      intent: 'message.read',
      examples: ['Lee mis mensajes', '¿Tengo mensajes de Laura?'],
      modifiers: `<viaApp>|<aloud>|~nuevo|sin leer|no leídos|~reciente|~pendiente|todos|último {isLatest=true}|últimos
        |{dateTime}|<again>|~recibido|cualquier|alguien`,
      buildSlots: buildMessageReadSlots,
      patterns: [
        `(<show>|~reproducir|~tomar|~sacar|~cargar|~acceder|ponme los|recibimos|~abrir el último {isLatest=true} +2
          |de quién es|cuál fue el|~escuchar|<whatIs> (mis|los|el último|el !!(mensaje más reciente))|qué !es|algún
          |tengo|hay|recibí|he recibido|me (ha llegado|han llegado|llegó|llegaron)
          |cuántos) <message> [(de|del|enviados (a|por)|con|que me (envió|mandó|ha (enviado|mandado)))
          {sender:name}] +2`,
        '^ (<ask>|<show>) * (<message> que) ... (me (envió|mandó|ha (enviado|mandado))) {sender:name}',
        `^ ((qué|quién) me (ha (escrito|dicho|enviado|mandado)|escribió|dijo|envió|mandó)) [<message>]
          {sender:name} +3`,
        '^ (qué fue lo último que me (escribió|dijo|envió|mandó)) {sender:name}',
        '^ (qué (dijo|ha dicho) [mi]) {sender:name} ?<relation> $',
        '^ (qué (dice|decía|pone [en]|dicen)) <message> [(de|del) {sender:name}] +2',
        '^ (~abrir [los|mis] (mensajes|textos) +2|(mensajes|textos) {requiresPerson=true}) (de|del) {sender:name} +1',
        '^ ~abrir (mensajes (nuevos|sin leer)) $ +3',
        '^ (mis mensajes|mensajes (nuevos|sin leer)) $',
        '^ (~leer|~revisar) ((mis|las) notificaciones) $',
        `^ {sender:name} (me (ha|han) (escrito|enviado|mandado|respondido|contestado)
          |me (escribió|escribieron|envió|enviaron|mandó|mandaron|respondió|contestó)) [algo
          |<message>] {sender:name} +0.5`,
        '^ (recibí|he recibido|me (ha llegado|llegó)) (algo de) {sender:name}',
        '^ (~abrir|<show>) ((mi|la|el) (conversación|chat) con) {sender:name} +2',
        '^ ([el] último <message> de) {sender:name} {isLatest=true}',
        '^ (cuándo me (escribió|respondió|contestó)) {sender:name} +1',
        '^ (<show> lo que [me] (envió|mandó|escribió)) {sender:name}',
        '^ (~leer|hay algo) ((el|del) (chat|grupo|hilo)) [(de|del|con) {sender:name}]',
      ],
    },
    {
      intent: 'message.reply',
      examples: ['Responde que llego enseguida'],
      modifiers: '<viaApp>|[al|el|a ese|a su] [último] <message>',
      buildSlots: buildMessageSlots,
      patterns: [
        '^ (~responder|~contestar) [(a|al) {recipient:name}] (<bodyLink>|con) {body:text} +10',
        '^ ((~responder|~contestar) !(a|al|esta|una|la|mi|como|en|rápido|brevemente|solo con)) {body:text} +4',
        '^ ((~responder|~contestar) (a|al)) {recipientAndBody:text} +5',
        '^ (~responder|~contestar) [por un] $ +6',
        '^ (~decirle que) {body:text} +7',
        '^ (~responder|~contestar) _ ?(ok|okay|vale|bueno|gracias|muchas|hola|ahora voy) {body:text} +6',
      ],
    },
  ],
};
