import { compileOpening, compilePattern, type StatementPatterns } from './patterns';

const RECENCY = '(?:(?:just|already|accidentally) )*';
const TIME_NOUN = '(?:morning|afternoon|evening|night|time|week(?:end)?|first|\\w*day|\\w+th|\\d+(?:st|nd|rd))';
const DAY = `(?:tomorrow|tonight|(?:on|this|next|tomorrow) ${TIME_NOUN})`;
/** In "this Friday set an alarm" and "that reminds me, add eggs", the first words are no subject. */
const SUBJECT = `(?!(?:my|the|this) (?:\\w+ )?(?:${TIME_NOUN}|${DAY}) (?:set|put) |the \\w+ (?:set|put) a timer
  |that reminds me(?! of))
  (?:he|she|they|it|you|that|someone|somebody|nobody|everyone|people
  |(?:my|the|our|his|her|their|this)(?: [\\w'’]+){1,2}?)`;
const EVALUATION = `(?:annoying|awful|bad|boring|broken|dangerous|disaster|easy|expensive|fun|good|great|hard|healthy
  |illegal|mess|old|rude|stupid|terrible|ugly|useful|useless|weird)`;

export const patterns: StatementPatterns = {
  report: compileOpening(
    `(?:(?:i|we|i['’]ve|have|think) )*${RECENCY}(?:add|call|cancell?|chang|clear|creat|delet|disabl|enabl|eras|messag
      |mov|mut|open|paus|remov|repli|snooz|start|stopp|text|turn)ed`,
    `(?:i|we) ${RECENCY}(?:set|put|sent|made|wrote|took|(?:told|asked)(?! you (?:to|for)))`,
  ),
  remark: compileOpening(
    `(?:i|we) (?:really )?(?:(?:always|usually)(?! need)|never|often|sometimes|rarely|hate|love|dislike|used to
      |keep|(?:got|woke) up|slept through|missed|have (?:trouble|too many))`,
    `i (?:can['’]?t|cannot|couldn['’]?t) (?!forget|hear(?! (?:my|the) alarm))\\w+`,
    `${SUBJECT} (?:(?:always|never|just|often) )?(?:keeps|kept|sets|puts|sends|turns|turned|wakes|woke|reminds|reminded
      |remind (?:me|us) of|(?<=(?:they|people|kids|children|parents|friends|always|never) )remind
      |deletes|snoozes|snoozed|hates|loves|broke|went|rang|scared
      |(?:set|put|deleted|erased|changed|added|cancell?ed) (?:an?|the|my|his|her))`,
  ),
  evaluation: compileOpening(
    `(?:\\w{3,}ing|the|my|this|that|(?!what|when|where|how|who|let|it)\\w+['’]s)\\b.{0,60} (?:is|are|was|were)
      (?: (?:so|very|really|an?))* ${EVALUATION}\\W*$`,
  ),
  dictation: compilePattern(
    '\\b(?:remind me|(?:note|remember|reminder) that|saying|list add|(?:text|tell) \\w+ that)',
    '',
  ),
  advice: compileOpening(
    '(?:what|which|when|where|how)(?: \\w+){0,2} (?:should i|do (?:most )?people|do i (?:set|put|say|write))',
    '(?:(?:any|some|give me(?: some)?) )?(?:tips|tricks|ways|ideas|advice) (?:to|for|on)',
    'should i|is (?:call|flipp|roll|sett|snooz|text|toss|us|wak)ing',
  ),
  question: compileOpening(`(?:what|how)(?! about)|which|where|does|did|why(?! (?:don['’]?t|not))`),
  laterRequest: compilePattern(
    `(?<=\\S )(?<!\\b(?:to|i|you|we|they|people|me|not|never|always|usually|often|sometimes|rarely|hate|love|or|an?|the
      |my|can|cannot|could|will|would|should|\\w+['’]\\w+) )
      (?:${DAY},? (?:so )?(?=.*(?:alarm|wake|remind)))?
      (?:(?:can|could|would) you|please|set|start|add|put|make|take|cancel|delete|remove|stop|get rid|turn|shut|switch
      |snooze|open|call|text|send|tell|(?:remind|wake|show|give) me|i need|(?:alarm|timer) (?:(?:at|for) )?\\d+
      |(?:create|schedule|pause|write|save|mute|read) (?:an?|the)|reply that|(?<!ed )volume (?:up|down)
      |let \\w+ know|(?<=\\b(?:in|on|so|oven) )\\w+ minute timer)`,
  ),
};
