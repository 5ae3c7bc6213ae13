import type { Grammar } from '../../nlu/grammar/types';
import { requireBareRecipient } from '../messages/buildMessageSlots';
import { requirePreviousIntent } from '../requirePreviousIntent';
import { CANCELLABLE_INTENTS } from './slots';

export const grammar: Grammar = {
  classes: {
    removable: `<alarm> {target=alarm} | <timer> {target=timer} | <reminder> {target=reminder} | <list> {target=list}
      | <note> {target=note}`,
    laterTime: '!!(at|in|on|tomorrow|tonight) !({word} {phoneNumber}) {dateTime}',
    except: "(except|but|other than|apart from|besides|that (aren't|are not)) {reason=exception}",
  },
  rules: [
    {
      intent: 'dialog.help',
      examples: ['What can you do?'],
      patterns: [
        '^ (help [me]|[voice] commands|i need help) $',
        `^ (<show> [me] [the|your|some|all] [available|voice] (commands|examples|help)
          |what commands (are there|do you (know|have))) $`,
        `^ (what [else|things|all] can (you do|i (say|ask|tell) [to] [you]|you help [me] with)|what do you do
          |how (do you|does this) work) $ +4`,
      ],
    },
    {
      intent: 'dialog.repeat',
      examples: ['Say that again'],
      patterns: [
        `^ (repeat [that|it|yourself|the (answer|last answer)] [again]|say (that|it) (again|one more time)|say again
          |come again|pardon [me]) $`,
        "^ (what did you [just] say|what was that|i didn't (hear|catch|get) (that|you|it)) $",
      ],
    },
    {
      intent: 'dialog.undo',
      examples: ['Undo that'],
      patterns: [
        `^ ((undo|revert|reverse) [that|it|this|[the|my] last (action|one|change|thing|command)]
          |(take|put|bring|change) (that|it) back) $`,
      ],
    },
    {
      intent: 'dialog.yes',
      patterns: [
        `^ (yes|yeah|yep|yup|sure|ok|okay|alright|all right|correct|right|that's (right|correct|it)|absolutely
          |of course|definitely|sounds good) $`,
        `^ [yes|yeah|sure] ^ (confirm [it]|confirmed|go ahead|go for it|do it|please do|proceed
          |send [it] {action=send}) $ +2`,
        '^ (yes|yeah) _ ((call {action=call}|delete|remove|clear|cancel|forget) [it|them|him|her] [all]) $ +3',
        '^ (call (him|her|them)) {action=call} $ +3',
      ],
    },
    { intent: 'dialog.no', patterns: [`^ (no|nope|nah|no way|not (now|yet|really)|that's (wrong|not it)|wrong) $`] },
    {
      intent: 'dialog.cancel',
      patterns: [
        `^ [no] ^ (cancel [(that|it|this|them) {hasPronoun=true}]|never mind|nevermind|forget (it|about it)|abort
          |stop [it|that|talking]|nothing|leave it) $ +2`,
        "^ [no] ^ ((don't|do not) [(send|do|call|delete) [it|that|them|him|her]]) $",
      ],
    },
    {
      intent: 'dialog.unsupported',
      buildSlots: requireBareRecipient,
      patterns: [
        '(<delete>|<stop>) ... (!(alarm|timer|reminder|note) <removable>) * <except> * +14',
        '(<delete>|<stop>) ((all|everything) <except>) ... <removable> * +14',
        `^ (!update (<delete>|<change>|postpone|call off|skip|decline) !([my|the] (<alarm>|<list>))) {query:name}
          ((<event>|(my|our) <occasion>|(from|off|on|in) [my|the] <calendar>|my (<calendar>|schedule))
          !<featureNoun>) {reason=eventChange} * +4`,
        `^ (rename|replace|swap|share|(move|send) !({word} [{word}] (off|from|out))) * <list>
          [((to|as|with) !([the] trash)) ...] {reason=listEdit} $`,
        '^ <callVerb> {recipient:name} <laterTime> {reason=deferral} {target=call} $ +2',
        `^ (<textVerb>|tell !(me|us)|<send> [a] <message> to) {recipient:name}
          (<laterTime> (saying|that [says]|and say)) {body:text} {reason=deferral} {target=message} +9`,
        `^ (hang up [the (phone|call)]|(end|answer|accept|decline|reject|pick up) [the|this] (call|phone))
          {reason=callControl} $ +5`,
      ],
    },
    { intent: 'dialog.greet', patterns: ['^ ((hi|hello|hey) [there] | howdy | good (morning|afternoon|evening)) $'] },
    {
      intent: 'dialog.thank',
      patterns: ['^ [great|perfect|cool] ^ ((thanks|thank you) [a lot|so much|very much] | cheers) $'],
    },
    {
      intent: 'dialog.cancel',
      precondition: requirePreviousIntent(...CANCELLABLE_INTENTS),
      patterns: [
        '^ [no|actually] ^ (!(forget|undo) <delete> (it|that|them)|take (it|that|them) off) {hasPronoun=true} $ +2',
      ],
    },
  ],
};
