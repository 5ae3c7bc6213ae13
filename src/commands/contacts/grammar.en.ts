import type { Grammar } from '../../nlu/grammar/types';
import { buildContactCallSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    // Matches no token. Without a determiner, the verb before it may be a noun: "phone addiction".
    personAhead: '!!(the|my|our|a) | !(the|my|our|a) {requiresPerson=true}',
    callVerb: `call [up]|ring up|dial|(phone|ring|telephone|contact) <personAhead>|phonecall
      |(phone|voice|group) call|conference in|make contact with
      |(video (call|chat|conference)|videocall|videochat|facetime
      |face time) [with] {isVideo=true}|whatsapp call {app=whatsapp}`,
    callNoun: `[new] [group|conference] [whatsapp {app=whatsapp}] ([phone|voice|audio|telephone] call|phonecall
      |(video (call|chat|conference)|videocall) {isVideo=true})`,
    numberType: `[on|at] [his|her|their|the] ((mobile|cell|cellphone) {numberType=mobile} [phone|number])
      |(on|at) [his|her|their|the] ((home|house|landline) {numberType=home}|(work|office) {numberType=work}) [phone
      |number]|(home {numberType=home}|(work|office) {numberType=work}) (phone|number)`,
  },
  rules: [
    {
      intent: 'contact.call',
      buildSlots: buildContactCallSlots,
      examples: ['Call Mom', 'Call Laura on her mobile'],
      modifiers: `<numberType>|<viaApp>|{phoneNumber}|(on|by|with|via|over) video {isVideo=true}|on speaker [phone]
        |[phone] number|[from|in] my [whatsapp] ~contact|use (my phone|<messagingApp>) to|back|again|phone`,
      patterns: [
        `^ ([yes] <callVerb> !(me|it|of|off|is|was|center|centre|number (for|of)|history|log|lens|lenses|option|sign
          |tone|size|case|bill|battery|settings|in sick|code|for (papers|proposals)|to action|forwarding|waiting
          |quality|stack|not|keeps|vs))
          {recipient:name} +2`,
        '(<create>|<want>|open|get|do|have|connect|launch|try) <callNoun> [(to|with|for) {recipient:name}] +2.5',
        `^ (connect [me] with|(connect me|put me through) to|(get in touch|touch base) with {requiresPerson=true}
          |get (ahold|a hold|hold) of
          |(try|start) calling) {recipient:name} +1`,
        `^ ((get|put) me in (touch|contact) with|(hop|jump|get) on a <callNoun> with|reach [out to]) {recipient:name}
          {requiresPerson=true}`,
        '^ get {recipient:name} (on (the (phone|line)|a <callNoun>)) +1.5',
        '^ (give !me) {recipient:name} (a [quick] (<callNoun>|ring|buzz)) +1.5',
        '^ {recipient:name} (needs (to be called|a call)) $',
        '^ (<want>|get) {recipient:name} (called|dialed|phoned) $',
        '^ ((talk|speak) (to|with) !(me|you)) {recipient:name} {requiresPerson=true}',
        `^ (redial|(call|ring|dial) ([him|her|them] (back|again)|the last (number|person|caller))
          |return (the|that) call) {isRedial=true} $ +3`,
        '^ (chat with) {recipient:name} (on the phone) $',
      ],
    },
  ],
};
