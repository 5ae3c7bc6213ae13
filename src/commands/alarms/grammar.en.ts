import type { Grammar } from '../../nlu/grammar/types';
import { createCorrectionRule } from '../scheduledItems/correctionRule';
import { buildAlarmSelection, buildAlarmSetSlots } from './slots';

const SELECTION = '<all> | <position> | <existing> | <named> | {dateTime} | repeating | recurring | <alarmTime>';

export const grammar: Grammar = {
  classes: {
    alarm: '(alarm [clock]|alarms {all=true}|(wake up|wakeup) (call|alarm|time) {isWakeUp=true}) +2.5',
    wakeMe: `(wake (me|us) [up]|(get|help) me [get|wake] up|awaken me|be (woken [up]|awakened)
      |need waking [up]) {isWakeUp=true} | (get me out of bed|don't let me sleep (past|after) {dateTime:timeAnswer})
      {isWakeUp=true}`,
    alarmTime: `!!(morning|afternoon|evening|night|weekend) {dateTime:timeAnswer}|weekday {isWeekdays=true}
      |!one {dateTime:timeAnswer} !!alarm`,
    change: '(change|move|reschedule|update|edit|modify|adjust|switch|shift) {isChange=true}',
    shift: '[by|for] {shiftSeconds:duration} (later|(earlier|sooner) {sign=-1})',
    reason: "(i|we) (have|got)|i've got|we've got",
    snooze: '(~snooze|snoozed|doze) +3',
  },
  rules: [
    {
      intent: 'alarm.set',
      examples: ['Wake me up at 6:30', 'Set an alarm for 7 am on weekdays'],
      modifiers: `{dateTime}|{addedTimes:addedHours}|[for] {seconds:duration}|<named>
        |[to|that [will]] (<ring>|~repeat|~start)|[to|and] <wakeMe>|new|another|(one|second) !!alarm|set [up]
        |recurring|repeating`,
      buildSlots: buildAlarmSetSlots,
      patterns: [
        `(<create>|<want>|<enable>|give me|get (me|an)|(what|how) about an|sound|play|ring|<change>
          |repeat) {name:name} (<alarm> [[to|for] {dateTime:timeAnswer}]) {name:phrase} +0.3`,
        '... (<create> (an|another|a new) <alarm>) {name:phrase} +0.5',
        '^ ((have|let) !(i|you|me)) <alarm> (<ring>|<wakeMe>|set) {name:phrase} +1.5',
        '^ <alarm> ((needs to|should|must) be set)',
        '... (with an <alarm>) $ +1',
        '^ <notifyMe> _ (with an <alarm>) $ +4',
        '(turn|switch) {name:name} <alarm> ([back] on)',
        '<create> {name:name} (alert|clock|buzzer) _ {dateTime} $',
        '^ ({dateTime} alarm) $ +2.5',
        '^ {dateTime} _ (wake up|get up|be up) {isWakeUp=true} $',
        `^ (wake up|get up|be up|be awake|wake|make sure (i'm|i am) (up|awake)|make sure i (wake|get) up)
          {isWakeUp=true} _ {dateTime} ...`,
        '^ {name:name} ([wake up] (alarm|alarms !!((for|at) {integer})) [set] {dateTime:timeAnswer}) {name:name} +2',
        '^ <reason> ... ((so [an]|!!(today|tomorrow|tonight|on) {dateTime}) alarm [at|for] {dateTime:timeAnswer}) $ +5',
        '... <wakeMe> ... +2',
        '(<create>|<want>) (<alarm> (for|at) {dateTime:hour} {addedTimes:addedHours}) +1',
        '<change> ({previousDateTime:timeAnswer} <alarm>) $ +1',
        'reset (<alarm> for {seconds:duration}) $ +5',
        '^ (<ring>|call me|<create> a wake up {isWakeUp=true}) _ {dateTime} $ +2',
      ],
    },
    {
      intent: 'alarm.set',
      buildSlots: buildAlarmSetSlots,
      patterns: [
        `(<change>|(reset|push [back]) {isChange=true}) [{previousDateTime:timeAnswer}] {name:name} <alarm>
          [(from|at|for) {previousDateTime:hour}] ((to|for|until) {dateTime:timeAnswer}) +3`,
        `^ ((<change>|make|set|put|push) !(a|an|another)) [{previousDateTime:timeAnswer}] {name:name} <alarm> <shift>
          {isChange=true} $ +2`,
        `^ ((push|move) (my|the) !<alarm>) [{previousDateTime:timeAnswer}] {name:name} <alarm>
          (back [by] {shiftSeconds:duration}) {isChange=true} $`,
      ],
    },
    createCorrectionRule('alarm.set', 'en', buildAlarmSetSlots),
    {
      intent: 'alarm.query',
      buildSlots: buildAlarmSelection,
      examples: ['What alarms do I have?'],
      modifiers: `${SELECTION}|<timeLeft>|<ring>|~time|until|till|before`,
      patterns: [
        '[(<ask>|<show>|open) ... +1.4|my +1] <alarm> [<named> {name:name}|for ...|<itemDetail>] -2.2',
        '^ (<ask>|<howLong>|[at] what time|confirm|check|verify) * <alarm> [<named> {name:name}|*] +1.5',
        '^ my <alarm> ... (when|what time) $',
        `^ (what time|when|<howLong> (until|till|before)) ((am|do|will) i|i|i'm|will you|are you) (~wake [me] up
          |~get up) ... +4`,
        '^ (remind me (of|about|what)) alarms {all=true} ... +8',
        '<show> my ... alerts',
        '... (list of) ... alarms {all=true} ... +5',
        '^ (<howLong> can i sleep) $',
        '^ (make sure my) <alarm> (is (set|on)) $ +1',
        '^ (alarm list) {all=true} $ +2',
      ],
    },
    {
      intent: 'alarm.snooze',
      examples: ['Snooze for 5 minutes'],
      modifiers: '[another] {durationSeconds:duration}|<alarm>|<existing>|more',
      patterns: [
        '[hit|press|<create>|<enable>] <snooze> ...',
        '... <snooze> ... <alarm> ...',
        '... <alarm> ... <snooze> ...',
        '(<stop>|sleep|repeat) <alarm> ((for|in) [another] {durationSeconds:duration}) +1',
        '^ (sleep|nap|give me) ([for] (another|<beforeMore>) {durationSeconds:duration}) $',
        '^ (let me sleep [a (bit|little)] (longer|more)|a few more minutes) $',
        '^ (remind me again in {durationSeconds:duration}) $ +6',
        '^ add {durationSeconds:duration} to <alarm> +1',
        'reset <alarm> (for (<beforeMore>|another) {durationSeconds:duration}) $ +6',
        '^ (let me (sleep|rest)|(ring|wake me [up]|go off) again) [in|for] [another] {durationSeconds:duration} +3',
        '^ [give me] (<beforeMore> {durationSeconds:duration}|{durationSeconds:duration} more) [of sleep] $',
        '(delay|postpone|pause|push [back]|extend|defer|suspend|hold) ... <alarm> ...',
      ],
    },
    {
      intent: 'alarm.cancel',
      buildSlots: buildAlarmSelection,
      examples: ['Cancel my 7 am alarm'],
      modifiers: SELECTION,
      patterns: [
        `(<delete>|(<stop>|mute) {isStop=true}|<unwanted>|skip {isSkip=true}|reset|ignore {isStop=true}) {name:name}
          <alarm> {name:name} +0.6`,
        `[turn|shut|switch|take|<want>] {name:name} <alarm> [needs to be|should be|to be] _ (off {isStop=true}
          |<delete>|stop|cancelled|canceled|deleted|removed|silenced|turned off|disabled|gone|<unneeded>) $`,
        `^ (i|my|the|that|this) * <alarm> ... ((<delete>|<stop> {isStop=true}) (it|them)
          |(turn (it|them) off|make it stop) {isStop=true}) $ +1.5`,
        "^ (no [more]|enough with the|don't (ring|sound) (the|my)) _ <alarm> $ +1",
        "^ (make sure|ensure) <alarm> ((doesn't|does not|won't) <ring>) $ +2",
        "^ ((don't|do not|no need to) wake me [up]) $ +2",
      ],
    },
  ],
};
