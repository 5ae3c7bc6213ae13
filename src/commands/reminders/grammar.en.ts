import type { Grammar } from '../../nlu/grammar/types';
import { addDueAt } from '../dueSlots';
import { createCorrectionRule } from '../scheduledItems/correctionRule';

const SELECTION = '<all> | <position> | <existing> | {dateTime}';

export const grammar: Grammar = {
  classes: {
    reminder: '(reminder|(reminders|remainders|reminder list|list of reminder) {all=true}) +2.5',
    remindMe: `remind (me|us|myself) | be (reminded|notified|alerted) | (don't|do not) ([let me] forget|let me miss)
      | help me [to] remember !what | i need reminding | (keep|stop) me from forgetting
      | make a note to remind me +3 | (make sure|so) i (don't forget|remember)
      | i (don't want to|must not|can't) forget | help me not [to] forget | keep me reminded | make me remember`,
    notifyMe: `(alert|notify|ping|nudge|warn|prompt|buzz) me|(let me know|tell me) !!({duration} before
      |when (its|it is) {dateTime})|(send|give) me (a|an) (reminder|notification|alert|notice|nudge|heads up)`,
    possessiveDay: `(today's|tonight's|tomorrow's|monday's|tuesday's|wednesday's|thursday's|friday's|saturday's
      |sunday's) !(at|and|to|that|about|in|on|around|{dateTime}) {word}`,
    reminderLink: 'to|that|of|for|<about>|saying|that says|<named>|(to remind|reminding) me [to|that|of|about]',
  },
  rules: [
    {
      intent: 'reminder.set',
      examples: ['Remind me tomorrow at 9 about the dentist', 'Remind me to water the plants every Sunday at 10'],
      // The time of "the 3 pm meeting" and the "on" of "turn the oven on at 5" belong to the text.
      modifiers: `(the|my|our) !!({integer} (:|am|pm|a|p|oclock)) {mentionedTime}
        |a (monday|tuesday|wednesday|thursday|friday|saturday|sunday) !(at|to|that|{dateTime}) {word}
        |!((on|in) (at|on|in|tomorrow|today|tonight)|<possessiveDay>) {dateTime}`,
      buildSlots: addDueAt,
      patterns: [
        '^ <remindMe> _ (to|that) {text:phrase} +10',
        '... <remindMe> [_ <reminderLink>] {text:phrase} +3',
        '^ (<remindMe>|<notifyMe>) [_ <reminderLink>] {text:phrase} +5',
        '^ (remind !(me|us)) [_ <reminderLink>] {text:phrase} +3',
        '^ [a] reminder _ (<reminderLink>|{dateTime}|:) {text:phrase} +3.5',
        '^ reminder {text:name} {dateTime} +3',
        '^ ((i|we) have (a|an|to)) {text:phrase} (<create> [me] a reminder|so [a] reminder) $ +6',
        '^ (<create> [me] [a|another] [new] reminder) _ (to|that) {text:phrase} +10',
        '{text:phrase} (remind me [(of|about) (it|this|that)]) $ +5',
        '^ (i (have|need) to|i must) {text:phrase} (remind me [(of|about) (it|this|that)]) $ +10',
        '^ (remember to|tell me to|remember [that] i (have|need) to +2) {text:phrase} +1.5',
        '(<create>|<want> (a|an) +0.5) {text:name} (notification|alert) [_ <reminderLink>] {text:phrase} +0.5',
        `(<create>|<want> !(my|all|the) +1|(id like|i want) to have|how about|give me|send|leave|write|save|keep
          |note) {text:name} (~reminder [set [up]]) [_ <reminderLink>] {text:phrase} +5`,
        '^ (a reminder (needs to|should|must) be (set|made|created)) [_ <reminderLink>] {text:phrase} +1',
        '(add|put) {text:phrase} ((to|on|in) [my|the] [list of] <reminder>) +1',
        '^ (repeat (this|the) reminder) {text:phrase} {dateTime} +3',
      ],
    },
    {
      intent: 'reminder.set',
      buildSlots: addDueAt,
      patterns: [
        `(<change>|(postpone|push [back]) {isChange=true}) {text:name} reminder [_ <reminderLink> {text:phrase}]
          ((to|for|until) {dateTime:timeAnswer}) $ +6`,
        '^ (<change>|make (my|the)) {text:name} reminder <shift> {isChange=true} $ +7',
        '^ (postpone|delay|push [back]) {text:name} reminder ([back] [by] {shiftSeconds:duration}) {isChange=true} $ +6',
      ],
    },
    createCorrectionRule('reminder.set', 'en'),
    {
      intent: 'reminder.query',
      examples: ['What are my reminders for tomorrow?'],
      modifiers: SELECTION,
      patterns: [
        '[my +1] <reminder> [_ <reminderLink> {query:phrase}|<itemDetail>] -2.2',
        '((<show>|open|what are) [me]) {query:name} <reminder> [_ <reminderLink> {query:phrase}|...] +1.5',
        '^ (<ask>|[at] what time|go through|<show> what) * <reminder> [_ <reminderLink> {query:phrase}|*] +3.5',
        '^ ((<ask>|[at] what time) [is|are|there|i have|have] (my|a|any|the)) {query:name} <reminder> $ +4',
        '^ (remind me (what|of any|of my reminders|which|when my)) * +6',
        '^ (what (was|am) i (supposed|meant) to do) $',
        '^ ((i (wanted|was supposed|need)) to remember what) ...',
        `(what|<show>|remember what) * ((i|you) [had|was|were|am] (want|wanted|trying|supposed|ask [you]|asked [you]
          |need|needed|tell you|told you|have) to (remember|recall|remind me|be reminded)) * +4`,
        `^ (<ask>|<show>) * (remind me (of|about|to do)|to (remember|recall)|(keep|bear) in mind
          |(forget|forgot|forgotten) [anything|something]) [again|earlier] $ +4`,
        '^ ((am i forgetting|did i forget) (anything|something)) $ +2',
        '^ (what|were you|did i ask you) * (remind me|be reminded|need reminding) [of|about] [something|anything] $ +6',
      ],
    },
    {
      intent: 'reminder.cancel',
      examples: ['Delete the reminder about the dentist'],
      modifiers: SELECTION,
      patterns: [
        `(<delete>|<stop>|<unwanted>|no more|empty|never mind) {query:name} <reminder> [_ <reminderLink>]
          {query:phrase} +3`,
        '^ mark {query:name} <reminder> ([as] (done|complete|completed)) $ +3',
        '^ (turn|switch) {query:name} <reminder> off +3',
        '^ (<delete>|take) {query:phrase} ((from|off [of]|out of) [my|the] [list of] (reminders|reminder list)) +4',
        `... ((don't|do not|no longer|no) [need to|want to] (remind me|be reminded)
          |stop reminding me) [_ <reminderLink>] {query:phrase} +4`,
        '^ (the|my) {query:name} <reminder> [_ <reminderLink>] {query:phrase} <unneeded> $ +3',
      ],
    },
  ],
};
