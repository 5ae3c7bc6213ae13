import type { Grammar } from '../../nlu/grammar/types';
import { requirePreviousIntent } from '../requirePreviousIntent';

export const grammar: Grammar = {
  classes: {
    clockWord: `current|currently|exact|exactly|local|correct|present|right|here|over|full|actual|at the moment
      |today's|and [the] (date|time|day|month|year)|this time zone`,
    dateNoun: 'date|day [of [the] (week|month)]|weekday',
    willBe: `is it [going to be|gonna be] | it is | (will|would) it be | it (will|would) be
      | (was it|it was) {isPast=true} | are we [in|on] | we're (in|on) | do we have`,
  },
  rules: [
    {
      intent: 'clock.time',
      examples: ['What time is it?', 'What time is it in Tokyo?'],
      modifiers: '<clockWord>|today|over there',
      patterns: [
        `((what|which) (time|hour) (<willBe>|do you have|have you got|is now|is showing|do you make it))
          [(in|at|on) {place:phrase} -1|{place}] +2`,
        "^ [<whatIs>|what|how is|how's|<show>|do you have|have you got|got|say] [the] (time|hour) [is] $ +1",
        "^ [<whatIs>|what|how's|<show>] [the] (time [is]) _ (in|at) {place:name}",
        '^ [<whatIs>|<show>] [the] (time [for|of] _ {place}|{place} _ time) $ +1',
        '^ ((what|which) time (<willBe> !!(in|{duration})|is !!{integer})) _ {dateTime} [in {place}] $ +2',
        '(in {place:name}) (what time <willBe>) +2',
        '^ ((what does|whats) the clock say) $',
        '^ (how late is it) $',
        '^ (is it {mentionedTime:dateTime} (yet|already)) $',
      ],
    },
    {
      intent: 'clock.time',
      modifiers: '<clockWord>|<whatIs>|what time [<willBe>]|convert|time',
      patterns: [
        "^ [(if|when) (it's|it is)] ^ ({dateTime} [[in] {sourcePlace:place}] (in|to|into) {place}) $ +2",
        "(in {place}) ((if|when) (it's|it is) {dateTime} [[in] {sourcePlace:place}]) $ +2",
        '(how many hours (ahead|behind)) [is] {place} [(of|from|than) {sourcePlace:place}] {query=difference}',
        `((time|hour|hours) difference) [(between|from) {sourcePlace:name}] (and|to|with
          |in) {place:name} {query=difference} +2`,
        `^ (how (long|much time|many (hours|minutes)) [is it|left|is left] (until|till|til)) _ {dateTime}
          {query=countdown} $ +2`,
        `^ ((what|which) (time zone|timezone) (am i|are we|is {place}) in|<whatIs> my (time zone|timezone))
          {query=timeZone} $`,
      ],
    },
    {
      intent: 'clock.date',
      examples: ["What's the date today?", 'What day is it in 45 days?'],
      modifiers: '<clockWord>|{dateTime}|another',
      patterns: [
        '^ ([remind me +3] (what|which) <dateNoun> <willBe>) [in {place}] +2',
        '^ ((what|which) <dateNoun>) {dateTime} (is|falls|will be) [on] $ +1',
        '^ {dateTime} (is|will be|falls on) ((what|which) <dateNoun>) $',
        '^ ([on] (what|which) <dateNoun>) (is|will|does|(was|did) {isPast=true}) {dateTime} [be|fall|land] [on] $ +1',
        '^ (is|does|will) {dateTime:day} (a|fall on [a]|be [on] a) {weekday:day} $',
        '^ (what will) _ {dateTime:day} _ be $',
        '^ [<whatIs>|what [will|would]|<show>] {dateTime} _ date [is|be|will be] $ +1',
        `^ [<whatIs>|what [will|would]|<show>|share|remind me of +5|<want> +1|do you have|say] [the] <dateNoun> [of|is
          |[will|going to] be] [what] [in {place}] $ +1`,
        "^ (when is|when's|when was {isPast=true} +2|<whatIs> !(on|for)) _ {dateTime:day} $",
        '^ (is (it|today|!!tomorrow {dateTime:day})) _ {weekday:day} [(or|,) ...] $',
        '^ ({dateTime:day} is what|what {dateTime:day} is) $',
      ],
    },
    {
      intent: 'clock.date',
      examples: ['How many days until Christmas?'],
      modifiers: '<clockWord>',
      patterns: [
        `^ (how (many (days|weeks|months|sleeps)|long)) [left|remain|remaining|to go|passed] (until|till|til|to|before
          |since {isPast=true}) _ {dateTime:day} {query=countdown} $ +2.5`,
        '^ (how many days) (left|remain|remaining) {dateTime:day} {query=countdown} $ +2',
        '^ (how many days) {dateTime:day} [have] {query=dayCount} $ +2',
        `^ ((what|which) (year {query=year}|month {query=month}|week [number|of the year] {query=weekNumber})
          (<willBe>|is this)) $`,
        '^ [<whatIs>] ([the] [current] (year {query=year}|month {query=month}|week number {query=weekNumber})) $',
        '^ (is (it|this|{dateTime}|{year:integer}) a leap year) [{dateTime}] {query=leapYear} $',
      ],
    },
    {
      intent: 'clock.time',
      precondition: requirePreviousIntent('clock.time'),
      patterns: ['^ ((and|[and] (what|how) about) [in] {place}) $ +2'],
    },
  ],
};
