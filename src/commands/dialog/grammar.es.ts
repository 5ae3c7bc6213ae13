import type { Grammar } from '../../nlu/grammar/types';
import { requireBareRecipient } from '../messages/buildMessageSlots';
import { requirePreviousIntent } from '../requirePreviousIntent';
import { CANCELLABLE_INTENTS } from './slots';

export const grammar: Grammar = {
  classes: {
    removable: `<alarm> {target=alarm} | <timer> {target=timer} | <reminder> {target=reminder} | <list> {target=list}
      | <note> {target=note}`,
    laterTime: '!!(a (la|las)|en|dentro|el|mañana|esta) !({word} {phoneNumber}) {dateTime}',
    except: '(excepto|salvo|menos (el|la|los|las)|pero no|que no sean) {reason=exception}',
  },
  rules: [
    {
      intent: 'dialog.help',
      examples: ['¿Qué puedes hacer?'],
      patterns: [
        '^ (ayuda|ayúdame|comandos [de voz]) $',
        `^ (<show> [los|tus|algunos|la] (comandos|ejemplos|ayuda)|qué comandos (hay|tienes|conoces)
          |en qué [me] puedes (ayudar|ayudarme)) $`,
        `^ (qué [más|cosas] ((puedes|sabes|podés) hacer|[te] puedo (decir|decirte|pedir|pedirte|preguntar|preguntarte)
          |haces)|cómo (funcionas|funciona esto)) $ +4`,
      ],
    },
    {
      intent: 'dialog.repeat',
      examples: ['Repite eso'],
      patterns: [
        '^ (~repetir [eso|lo último|la respuesta] [<again>]|[dilo] <again>) $',
        '^ (qué (has dicho|dijiste|dijo)|cómo (dices|dijiste)|no [te|lo] (he oído|oí|escuché|he entendido|entendí)) $',
      ],
    },
    {
      intent: 'dialog.undo',
      examples: ['Deshaz eso'],
      patterns: [
        `^ ((~deshacer|~revertir) [eso|esto|lo último|lo anterior|la última acción|el último cambio]
          |déjalo como estaba) $`,
      ],
    },
    {
      intent: 'dialog.yes',
      patterns: [
        `^ (sí|claro [que sí]|vale|ok|okay|de acuerdo|correcto|exacto|eso es|así es|por supuesto|está bien|perfecto
          |venga|bueno) $ +1`,
        `^ [sí|claro] ^ (~confirmar|confirmo|confirmado|adelante|dale|hazlo
          |(envíalo|mándalo|envía|enviar) {action=send}) $ +2`,
        '^ sí _ ((~llamar {action=call}|~borrar|~eliminar|~cancelar|~olvidar) [todo|todos|todas]) $ +3',
        '^ (llámala|llámalo|llámale) {action=call} $ +3',
      ],
    },
    {
      intent: 'dialog.no',
      patterns: ['^ ([ahora|mejor|todavía|claro que|eso|no] no | qué va | para nada | ni hablar | incorrecto) $'],
    },
    {
      intent: 'dialog.cancel',
      patterns: [
        `^ [no] ^ (~cancelar|~anular|déjalo [así]|olvídalo|da igual|no importa|nada|basta [ya]|para [ya]
          |párate|detente|alto) $ +2`,
        '^ [no] ^ ((~cancelar|~anular) (eso|esto)|~cancélalo|~cancélala|anúlalo|anúlala) {hasPronoun=true} $ +2.5',
        '^ (no [lo|la|le] (envíes|mandes|hagas|llames|borres) [nada]) $',
      ],
    },
    {
      intent: 'dialog.unsupported',
      buildSlots: requireBareRecipient,
      patterns: [
        '(<delete>|<stop>) ... (!(alarma|temporizador|recordatorio|nota) <removable>) * <except> * +14',
        '(<delete>|<stop>) ((todo|todos|todas) <except>) ... <removable> * +14',
        `^ (!~actualizar (<delete>|<change>|<snooze>|~vaciar) !([mi|el|la] (<alarm>|<list>|<notice>))) {query:name}
          (<event>|mi <occasion>|(de mi|de la|del|mi) <calendar>) {reason=eventChange} * +4`,
        `^ (~renombrar|~reemplazar|sustituye|~cambiar (el nombre|{word} por)|~compartir
          |(~pasar|~mover) [el|la|los|las] {word} a la !(basura|papelera)) * (<list> !(de reproducción)) ...
          {reason=listEdit}`,
        '^ (<callVerb> (a|al) !(la|las)) {recipient:name} <laterTime> {reason=deferral} {target=call} $ +2.5',
        `^ ((<textVerb>|dile|avísale|<send> [un] <message>) (a|al)) {recipient:name}
          (<laterTime> (diciendo|diciéndole|que [diga])) {body:text} {reason=deferral} {target=message} +9`,
        `^ (~colgar [la llamada|el teléfono]|(~contestar|~responder|~rechazar|~terminar|~finalizar) [a] la llamada)
          {reason=callControl} $ +6`,
      ],
    },
    { intent: 'dialog.greet', patterns: ['^ (hola | buenas [tardes|noches] | buenos días | buen día) $'] },
    {
      intent: 'dialog.thank',
      patterns: ['^ [genial|perfecto] ^ ([muchas|muchísimas|mil] gracias | te lo agradezco) $'],
    },
    {
      intent: 'dialog.cancel',
      precondition: requirePreviousIntent(...CANCELLABLE_INTENTS),
      patterns: [
        `^ [no|mejor] ^ (~bórralo|~bórrala|~quítalo|~quítala|~elimínalo|~elimínala|(~borrar|~quitar|~eliminar) eso)
          {hasPronoun=true} $ +2`,
      ],
    },
  ],
};
