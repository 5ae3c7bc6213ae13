import type { Grammar } from '../../nlu/grammar/types';
import { requirePreviousIntent } from '../requirePreviousIntent';
import { buildTimerAdjustSlots, buildTimerSetSlots } from './slots';

const SELECTION = '<all> | <position> | <existing> | <named> | {durationSeconds:duration} | new | old';

export const grammar: Grammar = {
  classes: {
    stopwatch: '(stopwatch|stop watch|chronometer) {isStopwatch=true}',
    timer: '(timer|timers {all=true}|countdown [timer]|count down|<stopwatch>) +2.5',
    ring: '(go|goes|going) off|~ring|~sound|~beep|~buzz',
    pause: '~pause|hold|suspend|freeze|mute|snooze|interrupt|break|temporarily stop',
    resume: '~resume|~continue|unpause|un pause|carry on|keep|proceed|reactivate|unfreeze|play|go on|restore',
    lengthen: '(~add|~extend|~increase|lengthen|prolong|tack [on]|plus|bump [up]|raise|include|delay) {sign=1}',
    shorten: `(~subtract|~remove|~reduce|~decrease|shorten|take [away|off]|~cut|deduct|delete|minus|knock|shave|lower
      |drop|trim) {sign=-1}`,
    timerDelta: '[another|an (additional|extra)] {deltaSeconds:duration} [more]',
    // Matches no token. It requires that the duration after it is worded like "5 more minutes".
    beforeMore: '!!({integer} (more|extra|additional))',
    moreTime: '<beforeMore> {deltaSeconds:duration}',
    timeLeft: 'left|remaining|remains|remain|to go|elapsed|passed|gone by',
    howLong: 'how (long|much [more] time|much [longer|more]|many [more] (minutes|seconds|hours))',
  },
  rules: [
    {
      intent: 'timer.set',
      examples: ['Set a 10 minute timer', 'Start a pasta timer for 8 minutes'],
      modifiers: `[for|to|of|in|at] {durationSeconds:duration} [from now|long]|<named>|(to|that [will]) (<ring>|~last
        |~run|~end)|new|another|going|set`,
      patterns: [
        `(<create>|<want>|<enable>|run|get [me] a|give me|do|introduce|launch|fire up +2) {name:name} (timer
          |countdown [timer]|count down|<stopwatch>) {name:name} +2.5`,
        '^ (<create>|<want>) {name:name} timers {name:name} +2.5',
        '^ [a] ({durationSeconds:duration}) {name:name} <timer> {name:name}',
        '^ {name:name} <timer> ([for|of|to|in] {durationSeconds:duration}) {name:name} -1',
        '^ <reason> ... (so [a] timer) _ {durationSeconds:duration} $ +4',
        '^ ([a] timer for) {name:name} +2',
        '^ ([a] timer|a <stopwatch>) $ +3',
        '^ ([(record|mark|log|add|take) [a]] [new|next] lap) [time] [<stopwatch>] {isStopwatch=true} {isLap=true} $ +4',
        '^ <timer> (start|on|set) $',
        '^ (have|let) <timer> (run|<ring>|set) +2',
        '^ <timer> ((needs to|should|must) be (set|started))',
        '^ (set a time) $',
        '^ [set [the|a]] time {durationSeconds:duration} [(for (the|my)) {name:name}] $',
        '^ (set|count|track|keep time|beep|start [the|a] (clock|count)) {durationSeconds:duration} $',
        '^ (put|give me) {durationSeconds:duration} (on the clock) +1',
        '^ ((let me know|tell me) in {durationSeconds:duration}) $',
        `(tell me|let me know|alert me|notify me) (when|after|once) [it's been|it has been] {durationSeconds:duration}
          [passed|up|over|elapsed|gone by] +2`,
        '[start|begin] (~count down|countdown) [from] {durationSeconds:duration} +2',
        '^ ((start|begin) (timing|counting)|time (me|my|this|us)) {name:name} {isStopwatch=true} +1',
        '^ timer {name:name} {durationSeconds:duration} $ +1.5',
      ],
    },
    {
      intent: 'timer.set',
      buildSlots: buildTimerSetSlots,
      patterns: [
        `^ [<create>] ([a|the] timer [for] ({amount:integer}
          |(until|till|!!({integer} (am|pm))) {endTime:timeAnswer})) $ +3`,
        `^ [<create>] ([a|{timerCount:integer}] ~timer [for|of|,|:] [one for] ({durationSeconds:duration}
          |{amount:integer}) and
          (another [one]|one) for ({addedSeconds:duration}|{addedAmount:integer})) $ +3`,
        `^ [<create>] ([{timerCount:integer}] timers [for|of|,|:] ({durationSeconds:duration}|{amount:integer}) and
          {addedSeconds:duration}) $ +3`,
      ],
    },
    {
      intent: 'timer.query',
      examples: ['How much time is left on my timer?'],
      modifiers: `${SELECTION}|<timeLeft>|<ring>|<howLong>|time|until|till|before|status`,
      patterns: [
        '(<ask>|<show>|open|put up) ... [(the|my) {name:name}] <timer> [(for|<named>) {name:name}|...] -0.8',
        '[<itemDetail>] [(the|my) {name:name}] <timer> [<named> {name:name}|<itemDetail>] $ -2.2',
        '^ (<ask>|<howLong>|how|hows|update me) * [(the|my) {name:name}] <timer> [(for|<named>) {name:name}|*] +0.5',
        '^ [<show>] (<howLong>|[the] time) <timeLeft> [((on|for) (my|the)) {name:name} -1]',
        '^ (how much (longer|[more] time) (on|for) (the|my)) {name:name} -2',
        `^ [<whatIs>|<show>] (how much longer|[the] remaining time|(minutes|seconds) <timeLeft>|how long have i got
          |is there [still|any] time left|is [the] time up|am i [almost] out of time
          |<howLong> (until|till) it <ring>) [(on|for) {name:name}] $ +1`,
        '^ (<howLong> (until|till|before) (the|my)) {name:name} ((is|are) (done|ready|up|finished)) $',
        '^ (<howLong> do i have) $',
        '^ (<howLong> (has it been|have i been (~run|going))) $',
      ],
    },
    {
      intent: 'timer.pause',
      examples: ['Pause the timer'],
      modifiers: SELECTION,
      patterns: [
        '<pause> {name:name} <timer> {name:name}',
        '[put|set] {name:name} <timer> ([on|to] <pause>)',
        '<stop> {name:name} <timer> (for (now|a (moment|bit|while|second|sec|minute))|temporarily)',
        '^ (<pause>|stop|quit) ([the] (time|timing|counting|clock)) $',
      ],
    },
    {
      intent: 'timer.resume',
      examples: ['Resume the timer'],
      modifiers: `${SELECTION}|paused|stopped|going|with`,
      patterns: [
        `(<resume>|(restart|(reset|zero) {isReset=true}) {restarts=true}) {name:name} (<timer>|timing|counting)
          {name:name}`,
        '^ [let] <timer> (<resume>|run)',
        `(start|begin|turn|run|get|pick|take) {name:name} <timer> (again|back [on|up]|over {restarts=true}
          |where it (left off|stopped)|off (pause|hold) +1)`,
        '(start|begin) (paused|stopped) <timer>',
      ],
    },
    {
      intent: 'timer.adjust',
      examples: ['Add 2 minutes to the timer'],
      modifiers: '<position>|<existing>|<named>|time|more',
      buildSlots: buildTimerAdjustSlots,
      patterns: [
        `(<lengthen>|<shorten>) <timerDelta> (to|on|in|onto|from|off [of]|of|for) [{durationSeconds:duration}]
          {name:name} <timer> [for {durationSeconds:duration}] {name:name} +1`,
        `(<lengthen>|<shorten>) [{durationSeconds:duration}] {name:name} <timer> [for {durationSeconds:duration}]
          {name:name} ((by|with) <timerDelta>) +1`,
        '^ <timer> (<lengthen>|<shorten>) <timerDelta>',
        '^ (<lengthen>|<shorten>) [it] [by] <timerDelta> [to it|off] $',
        `(add (to|time|more time) {sign=1}|!add <lengthen>|!(<delete>|take|cut) <shorten>|<shorten> [some] time)
          {name:name} <timer> {name:name} [<timerDelta>] +0.5`,
        `[make|change|modify|update|adjust|edit] {name:name} <timer> ((longer|shorter {sign=-1}
          |[by] (<lengthen>|<shorten>)) [by] <timerDelta>|<timerDelta> (longer|shorter {sign=-1}))`,
        '(change|modify|update|adjust|edit) {name:name} <timer>',
        `(change|modify|update|adjust|edit|reset|reduce|increase|extend|shorten) {name:name} <timer>
          (to [<ring> in] {remainingSeconds:duration}) +1`,
        '^ give {name:name} <timer> <timerDelta> +1',
        '^ (<moreTime>|{deltaSeconds:duration} more) {name:name} <timer> +2',
        `(put|give [me]|<want>) ((another|an (extra|additional)) {deltaSeconds:duration}|{deltaSeconds:duration} more
          |<moreTime>) {name:name} <timer> +1.5`,
        '(put|give [me]|<want>) ([some] more time) <timer> +1',
        '^ (give it (<moreTime>|another {deltaSeconds:duration})) $',
        '^ ({deltaSeconds:duration} less) {sign=-1} {name:name} <timer> +1',
        '(push|move) {name:name} <timer> (back [by] <timerDelta>) +1',
      ],
    },
    {
      intent: 'timer.cancel',
      examples: ['Cancel all timers'],
      modifiers: SELECTION,
      patterns: [
        `(<delete> {isReset=true}|<stop>|<unwanted>|exit|never mind|(done|finished|enough) with|no more) {name:name}
          <timer>
          {name:name} +0.2`,
        '[turn|shut|switch|make] {name:name} <timer> _ (off|<unneeded>|<delete>|stop|end) $',
        '^ (the|my) {name:name} (<timer> (went off|rang|is (ringing|done))) _ (<stop> it|turn it off) $ +2',
      ],
    },
    {
      intent: 'timer.pause',
      precondition: requirePreviousIntent('timer.'),
      patterns: ['^ (pause [it|that]) $ +2'],
    },
    {
      intent: 'timer.resume',
      precondition: requirePreviousIntent('timer.'),
      patterns: ['^ ((resume|unpause|continue|restart {restarts=true}) [it|that]) $ +2'],
    },
  ],
};
