import type { Grammar } from '../../nlu/grammar/types';
import { buildMessageSlots } from './buildMessageSlots';
import { buildMessageReadSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    messagingApp: `(whatsapp|whats app) {app=whatsapp}|telegram {app=telegram}|signal {app=signal}|sms {app=sms}
      |([facebook|fb] messenger|facebook|instagram|skype|viber|snapchat|imessage) {app=other}`,
    viaApp: '(on|in|via|by|through|over|using|with) <messagingApp>',
    message: `[<messagingApp>] ([text|video|voice|instant|group] ~message|~text|~msg)
      | ~whatsapp !(call|video) {app=whatsapp} | sms {app=sms}`,
    send: `~send [out]|write|compose|draft|shoot|drop|leave|record|forward|get a|fire off|text|create|start
      |set up|make|new`,
    textVerb: `(text [message]|write to|[video|<messagingApp>] message|msg|txt|dm|sms {app=sms}
      |whatsapp {app=whatsapp}|telegram {app=telegram}) !(from|~message|of|me|to speech|editor|editors|file|size
      |in a|board|call|video call)`,
    clauseStart: `i|i'm|i'll|i've|we|we're|we'll|it's|he's|she's|they're|you're|let's|don't|not to|hi|hello|happy
      |good (morning|night|luck)|thanks|thank you|sorry|yes|no|see you|(the {word}|dinner|lunch) (is|was)`,
    addressee: 'him|her|them|everyone',
    bodyLink: `[and|to] (saying|!(say (hi|hello|thanks|sorry) to) ~say|~tell <addressee>|~let <addressee> know
      |~remind <addressee>|~inform <addressee>) [that|to] | (that|which) (says|reads) | that | :
      | with the (message|text|words) [that] | [and|to] ~ask [<addressee>] {isQuestion=true}`,
    questionLink: "if|whether|what|what's|when|where|why|how|who|which|to|for|about",
  },
  rules: [
    {
      intent: 'message.send',
      examples: ["Text Laura that I'm on my way", 'Send a WhatsApp to Mom saying happy birthday'],
      modifiers: '<viaApp>|{phoneNumber}|use <messagingApp> to',
      buildSlots: buildMessageSlots,
      patterns: [
        '^ <textVerb> {recipient:name} <bodyLink> {body:text} +9',
        '^ <textVerb> {recipient:name} <viaApp> {body:text} +4',
        '^ <send> <message> (to|for) {recipient:name} <viaApp> {body:text} +4',
        '^ <send> <message> [(to|for) {recipient:name}] <bodyLink> {body:text} +9',
        '... <send> ... <message> (to|for) {recipient:name} [<bodyLink> {body:text}] +2',
        '<message> ([to be] sent) [to {recipient:name}] [<bodyLink> {body:text}]',
        '^ (send !(me|us)) {recipient:name} <bodyLink> {body:text}',
        '^ send _ ?("|“) {body:text} to {recipient:name} +1',
        '^ (ask !(me|a|you|your|questions|yourself)) {recipient:name} ?<questionLink> {body:text} {isQuestion=true} +8',
        '^ (wish !me) {recipient:name} ?(happy|merry|good) {body:text} +2',
        `^ (send|say) _ ?(hi|hello|hey|thanks|thank|happy|merry|good|sorry|congratulations|i|love
          |goodbye) {body:text} to {recipient:name}`,
        `^ ((tell|inform|notify|send) !(me|us|a|an|about|what|how|who|if|you|your|<addressee>)) {recipient:name}
          ?<clauseStart> {body:text} +5`,
        `^ ((tell|inform|notify) !(me|us|a|your|about|what|how|<openTopic>|<addressee>)) {recipient:name} (that|to)
          {body:text} +8`,
        `^ ((tell|inform|notify|send|thank|congratulate) !(me|us|a|an|the|<addressee>)) {recipientAndBody:text}
          {isCapitalized=true} +3.5`,
        '^ (tell [my]) _ ?<relation> {recipientAndBody:text} +2',
        '^ <send> <message> (to|for|and tell) {recipientAndBody:text} +4.5',
        '<send> <message> $ +1',
        '^ (<textVerb> <personAhead>|<send> [a|an] <message> to) {recipient:name} +4.8',
        '^ (<textVerb>|<send> [a|an] <message> to) _ {phoneNumber} [_ <bodyLink>] {body:text} +8',
        `^ (<send> !(me|a|an|the|this)) {recipient:name} ((a|an|this) [quick|short|new] <message>) [_ <bodyLink> +5]
          {body:text} +4`,
        '^ (write !(me|a|an|down|the|this|that|it)) {recipient:name} _ <bodyLink> {body:text} +1',
        '^ <want> {recipient:name} ([to be] (texted|messaged)) [<bodyLink> {body:text}] +2',
        `^ (contact|reach|ping|notify) {recipient:name} ((by|via|with a|through) <message>)
          [<bodyLink> {body:text}] +2`,
        '^ (ping|thank|congratulate) {recipient:name} ?(<relation>) +0.5',
        '^ (make sure|ensure) {recipient:name} (knows [that]) {body:text}',
        '^ (let !(me|us|him|her|them|the world)) {recipient:name} (know [that]) {body:text} +8',
        '^ (send !(me|us)) {recipient:name} ((a|an|this|that) (video|photo|picture))',
        `^ (send|forward|record) ([a|an|this|that|the|these] (~video|~photo|~picture|it|this|that))
          [(to|for) {recipient:name}] +0.5`,
        '^ (<textVerb> <personAhead>) {recipientAndBody:text} +4.5',
        '^ (share (this|that|the) (video|photo|picture|message) with) {recipient:name}',
        '^ (check with) {recipient:name} ?(if|whether) {body:text} {isQuestion=true} +3',
        "^ <textVerb> {recipient:name} ?((if|whether) (he|she|he's|she's)) {body:text} {isQuestion=true} +5",
        '^ ((post|write|say) in the) {recipient:name} (chat|group) [<bodyLink> {body:text}] +1',
      ],
    },
    {
      intent: 'message.read',
      examples: ['Read my messages', 'Any messages from Laura?'],
      modifiers: `<viaApp>|<aloud>|new|unread|recent|incoming|all|(last|latest|newest|most recent) {isLatest=true}
        |{dateTime}|again|back|received|anyone|anybody|someone`,
      buildSlots: buildMessageReadSlots,
      patterns: [
        `(<show>|play|load|repeat|who sent +2|open the (last|latest) {isLatest=true} +2|open [my] (new|unread)
          |<whatIs> (my|the (last|latest|new)|!!messages)|what !(is|are)|any|(do i have|did i (get|receive|miss)
          |have i (got|gotten|received)|(are|is) there)|how many|listen to) <message> [do i have]
          [(from|by|sent (by|to)|with|of) {sender:name}] +2`,
        '^ (any word|(did i (get|hear)|have i (got|heard)|is there) anything) _ from {sender:name}',
        '^ (what (did|does)) <message> from {sender:name} say +2',
        '^ (what (did|does)) {sender:name} (<message> say|(text|message|send|write [to]) me) +2',
        '^ (what did [my]) {sender:name} ?<relation> _ [just] say $ +1',
        '^ (what did) {sender:name} (just say) $',
        '^ what {sender:name} (<message> says) $',
        '^ (open <message>|<message> {requiresPerson=true}) from {sender:name} +2',
        '((read|show|check|play) [me]) {sender:name} <message> $ +1',
        '^ (read|check) [me] (my notifications|my inbox) $',
        '^ ((new|unread|my) (messages|texts)) $',
        `^ (did|has|have|(check|see) if) {sender:name} ((message|messaged|text|texted|write [to]|written [to]) me
          |reply|replied
          |answered|write|respond|responded|(send|sent) [me] (anything|something|[a|any] <message>)) +2`,
        '^ (<ask>|<show>) * (messaged|texted) * +1',
        '^ (who [just] (texted|messaged|wrote to) [me]) $ +3',
        '^ (<open>|<show>) (my (conversation|chat|thread) with) {sender:name} +2',
        '^ (when did) {sender:name} ([last] (text|message) me) $ +3',
        '^ (<show> [me] what|<whatIs> the last thing {isLatest=true}) {sender:name} ((sent|texted|wrote) [me]) $',
        '^ (read|anything) (the|my) {sender:name} (chat|thread) $',
        '^ (anything from) {sender:name} <viaApp> $',
        '^ {dateTime} (messages|texts) $',
      ],
    },
    {
      intent: 'message.reply',
      examples: ["Reply that I'll be there soon"],
      modifiers: '<viaApp>|[the|that|this|his|her] [last|latest] <message>',
      buildSlots: buildMessageSlots,
      patterns: [
        `^ (reply|respond|answer|(write|text|message) [<addressee>] back) [to {recipient:name}] (<bodyLink>
          |with) {body:text} +10`,
        `^ ((reply|respond|(write|text|message) [<addressee>] back) !(to|like|as (a|an|if)|in (one|a|english
          |spanish))) {body:text} +5`,
        '^ ((reply|respond|write back) to) {recipientAndBody:text} +5',
        '^ ((reply|respond|answer) [to]) $ +6',
        '^ (tell <addressee> [that|to]|let <addressee> know [that]) {body:text} +7',
        '^ (reply|respond|answer) _ ?(ok|okay|thanks|thank|hi|hello|please|so|just) {body:text} +6',
      ],
    },
  ],
};
