import type { Grammar } from '../../nlu/grammar/types';
import { requirePreviousIntent } from '../requirePreviousIntent';
import { buildEventSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    calendar: '(~calendar|agenda|diary|planner|itinerary) +2',
    event: '(~meeting|~appointment|~appt|~event|~engagement|~commitment|~gathering) +1',
    occasion: `lunch|dinner|breakfast|brunch|coffee|party|date|interview|conference|call|class|lesson|practice
      |birthday|anniversary|wedding|visit|session|haircut|checkup|game|concert|trip|reservation`,
    planned: 'scheduled|planned|booked|going on|coming up|lined up|happening|set up|showing',
    // "A speech for the meeting" is not an event.
    objectForEvent: `[a|an|some] !(a|an|time|date|slot|room|up|me|{dateTime}|{duration}) {word} (for|in|during)
      ((a|an|the|my) [{word}]|!!<possessiveDay> {word}) <event>`,
    onCalendar: '(to|on|in|into|onto) [my|the|our] [google|work] (<calendar>|schedule +2)',
    book: `<create>|book|plan|organize|organise|mark [down]|enter|save|insert|pencil in|block [off|out]
      |(note|write) down|note|record|calendar`,
  },
  rules: [
    {
      intent: 'calendar.query',
      examples: ["What's on my calendar tomorrow?", 'When is my next meeting?'],
      modifiers: `{dateTime}|<planned>|<existing>|next {isNext=true}|all|anything|~look [like]|attend|kind of|entries
        |details|rundown|time|open|free|clear|important`,
      patterns: [
        `[<ask>|<show>|how is|how's|how does +1] ... ((my|our|the|today's|tomorrow's) [daily|work|meeting] (<calendar>
          |schedule +1)) [(for|with) {query:name}]`,
        `(<whatIs>|when [is|are]|when's|where is|where's|[at] what time [is|does]|how long is|<show> [me]) (my|our|the
          |that|today's|tomorrow's) {query:name} <event> [is|start] [(with|for|<about>|<named>) {query:name}] -0.5`,
        '^ [what|which|how many|<show>|my] <event> [are|do i have|i have|am i attending] [with {query:name}] -0.3',
        '^ (<ask>|<show>) ... (i|my|we) ... <event> [(with|for) {query:name}]',
        '^ (<ask>|<show>) ... <event> ... (i|my|me|we) ... +1',
        '^ (<ask>|<show>) * <onCalendar> ... +1',
        '^ <ask> ([i] [have|put|add]) {query:name} <onCalendar> ... +1',
        '^ (do (i|we) have (a|an|any|to)) {query:name} {dateTime} $ -1.5',
        '^ (do (i|we) have) {query:name} ?(<occasion>|calls|classes) (<planned>|{dateTime})',
        "^ (when is|when's|what time is) [my] {query:name} ?(<occasion> with) +1",
        "^ ((when is|when's|what time is) my) {query:name} ?(!(birthday|anniversary) <occasion>|flight|exam) $",
        `^ ((when|what time|where|who) (am i|do i|will i|i am) [supposed to] (~meet|see|seeing) [with])
          {query:name} +1`,
        '^ ((do i|am i|will i [be]|who am i +3) ~meet [with]) {query:name}',
        `((do|will) (i|we) have|have i [got]|[if|whether] i have|(are|is) there|are any|any
          |am i) ... <event> [(with|for|<about>|<named>) {query:name}]`,
        `^ [<show>] (what (do|have|did) (i|we) (have|got)|what i have|(do (i|we) have|have i [got|scheduled]
          |is there) (anything|something|plans|any plans)|what (am i|are we) (doing|up to)|<whatIs> my (plans|plan))
          [on|to do|to] $ +1`,
        "^ ((am i|if i'm) (free|busy|available|booked|doing anything)|do i have [any] (free|available) time) ...",
        '^ (is my (day|morning|afternoon|evening|weekend|week) (clear|free|open|busy|booked)) $',
        `^ ((what does|how does|how is|how's|<whatIs>) my (day|week|weekend|morning|afternoon|evening) [look
          |looking|like]) $`,
        '^ (how (busy|full|packed) (am i|is my day)) $',
        '... (how many <event>) ... (i|my) ...',
        '^ (when (am i|do i|will i)) ... <event> ...',
        '^ [<show>] (<calendar>|schedule) _ {dateTime} $',
        '^ my <calendar> $',
        `^ [remind me [of] +5] ([the] (details|time|date|location) (of|for) (the|my)) {query:name} <event> [<named>
          {query:name}]`,
        '^ (who am i having) {query:strict} ?<occasion> _ with $ +4',
        '(check|search) (my <calendar>) * +1',
        '^ ((<whatIs>|[is [there]] anything) (<planned>|on|up next)) $',
        '^ (i have what) [to do] $',
        "^ (how's|how is|how does) _ {dateTime:day} _ ~look $",
        `^ (anything|<whatIs> (in store|the plan)|what did i (put down|schedule|plan)|do i have (room|time)) _
          {dateTime} $`,
        '^ (is {dateTime} (free|clear|booked)) $',
        "^ ((who's|who is|who will be) (coming to|going to|attending|at|in)) <event> ... +4",
        `^ (when is|when's|what time is) {query:name} ?(lunch|dinner|breakfast|brunch|party|practice|class
          |interview|dentist) _ $`,
      ],
    },
    {
      intent: 'calendar.create',
      examples: ['Schedule lunch with Ana on Friday at 1 pm'],
      modifiers: `{dateTime}|{addedTimes}|for {durationSeconds:duration}|{durationSeconds:duration} !!(call|meeting)
        |<onCalendar>`,
      buildSlots: buildEventSlots,
      patterns: [
        '<book> {title:phrase} <onCalendar> {title:phrase} +1',
        '{title:phrase} (<book> (it|this|that) <onCalendar>) +1',
        '^ (<book> [a|an|my|the]) {title:name} ?<occasion> {title:phrase} {dateTime} {title:phrase}',
        '(<book> !<objectForEvent> [a|an|my|the] [new]) {title:name} ?(!(meetings|events) <event>) {title:phrase} +2',
        '(<book>|<want>) ([new] [calendar] (event|entry)) [_ (<named>|for)] {title:phrase} +4',
        '^ ((schedule|pencil in) [a|an|my|the] !(for|of)) {title:phrase} +1',
        '^ (set|update|mark) ([my|the] <calendar>) (with|for) {title:phrase} +1',
        `^ [i have|i want to] {title:phrase} {dateTime} {title:phrase} ((add|schedule|book|save|put|pencil|mark) (it
          |that) [in|down]) $ -0.5`,
        '^ (add|put|mark|book) {title:name} {dateTime} {title:name} -0.5',
        '^ [i have (a|an) +2] {title:name} ?(meeting|appointment|event) {title:name} {dateTime} {title:name} +1',
        '^ (block [off|out]|reserve) _ {dateTime} [for {title:name}]',
        '^ ((set up|arrange|book) a) {title:strict} ?(call with) {title:name} {dateTime} $ +3',
        '^ (repeat (this|the) event) ...',
        '^ (<open> [the|my] <calendar> and <book>) {title:phrase} +5',
        '^ mark {dateTime} as {title:phrase}',
        '^ {title:strict} ?(<occasion> with) {title:name} {dateTime} {title:name}',
        '^ (keep {dateTime} (free|open)) [for {title:name}]',
      ],
    },
    {
      intent: 'calendar.query',
      precondition: requirePreviousIntent('calendar.query'),
      patterns: ['^ ((and|[and] (what|how) about) {dateTime}) $ +2'],
    },
  ],
};
