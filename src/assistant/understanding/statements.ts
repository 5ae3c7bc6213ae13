import type { Language } from '../../../contracts/language';
import type { Lemmatizer } from '../../nlu/grammar/types';
import { tokenizeText } from '../../nlu/tokenizer';
import type { MatchContext } from '../../nlu/types';
import { matchAnswer } from './matchAnswer';

/** Intents that a statement expresses: "I hate this song", "I got 8 out of 10". */
const DECLARATIVE_INTENT_PATTERN = /^(?:clock|currency|dialog|math|media|unit|weather)\./;
/** Only its accent tells "me llamó Ana" from the introduction "me llamo Ana". */
const RECEIVED_CALL_PATTERN = /^(?:\S+ )?me llamó/i;
/** Intents that a question never expresses. */
const IMPERATIVE_INTENT_PATTERN = /^(?:alarm|app|calendar|contact|flashlight|message|note|reminder|timer)\.(?!query)/;
/** Spanish asks in the word order of a statement: "ya creé el recordatorio". */
const QUERY_INTENT_PATTERN = /\.query$/;

/**
 * Matches up to the verb of a report of the user's own action. Only its accent tells "borré" from the request "borre".
 * Before an infinitive, as in "olvidé poner", the action has not happened yet.
 */
const REPORT_PATTERNS: Record<Language, RegExp> = {
  en: /^(?:(?:(?:i|we|i['’]ve|have|just|already|accidentally|think) )*(?:add|call|cancell?|chang|clear|creat|delet|disabl|enabl|eras|messag|mov|mut|open|paus|remov|repli|snooz|start|stopp|text|turn)ed|(?:i|we) (?:(?:just|already|accidentally) )*(?:set|put|sent|made|wrote|took|told|asked))\b/i,
  es: /^[¿¡]?(?:(?:yo|ya|no|ayer|hoy|anoche|antes|sin querer|creo que|me|te|se|les?|l[oa]s?) )*(?!qued|acab|termin)[a-zñ]{3,}[éí](?![a-z]| [a-zñ]+[aei]r\b)/i,
};

/** "Añadí" is both a preterite and the imperative of vos. It is a request unless one of these marks it as past. */
const PAST_MARKER_PATTERN =
  /^(?:¿|(?:yo|ya|no|ayer|anoche|antes|sin querer|creo que|me|te|se|les?|l[oa]s?) )|(?<! de| que .*) (?:ayer|anoche|sin querer|por error|hace un rato)\W*$/i;

/** Matches up to the verb of a habit, an opinion, or what someone or something else does. */
const REMARK_PATTERNS: Record<Language, readonly RegExp[]> = {
  en: [
    /^(?:i|we) (?:really )?(?:always|never|usually|often|sometimes|rarely|hate|love|dislike|prefer|used to|keep|can['’]?t stand|slept through|have trouble)\b/i,
    /^(?:he|she|they|it|you|that|someone|somebody|nobody|everyone|people|(?:my|the|our|his|her|their|this)(?: [\w'’]+){1,2}?) (?:(?:always|never|just|often) )?(?:keeps|kept|sets|puts|turns|turned|wakes|woke|reminds?|reminded|deletes|snoozes|snoozed|hates|loves|broke|went|rang|scared|(?:set|put|deleted|erased|changed|added|cancell?ed) (?:an?|the|my|his|her))\b/i,
  ],
  es: [
    /^(?:yo |a mí )?(?:odio|detesto|no soporto|suelo|solía|me (?:cuesta|molestan?|agobian?|estresan?|encantan?|aburren?)|(?:casi )?(?:siempre|nunca|a veces|normalmente) (?:me |se me )?[a-zñ]+o|(?:ayer|anoche) (?:me |le )?(?:puse|hice|tuve))(?![a-zá-ú])/i,
    /^(?:él|ella|eso|esto|alguien|nadie|(?:mis?|el|la|los|las|sus?|est[ea]|es[ea]) [a-zñá-ú]+(?: del? (?:la |mi )?[a-zñá-ú]+)?) (?:(?:no|siempre|nunca|ya) )?(?:(?:me|se|le|nos) )*(?:[a-zñ]+ó|pus[oe]|hizo|ponen?|apagan?|despiertan?|recuerdan?|pospone|odia|usan?)(?![a-zá-ú])/i,
    /^(?:[A-ZÁ-Ú][a-zñá-ú]+ )(?<!^(?:Cuándo|Cuánto|Cuando|Cuanto|Dónde|Qué|Que|Quién|Ya|Se|No) )(?:me |le )?(?:borró|quitó|apagó|canceló|cambió|eliminó|puso)(?![a-z])/,
  ],
};

/** A sentence whose subject is an activity or a thing and whose end evaluates it: "calling abroad is expensive". */
const EVALUATION_PATTERNS: Record<Language, RegExp> = {
  en: /^(?:\w{3,}ing|the|my|this|that|\w+['’]s)\b(?<!\b(?:what|when|where|how|who|let|it)['’]s).{0,60} (?:is|are|was|were) (?:(?:so|very|really|a|an) )*(?:annoying|awful|bad|boring|broken|dangerous|disaster|easy|expensive|fun|good|great|hard|healthy|illegal|mess|rude|stupid|terrible|useful|useless)\W*$/i,
  es: /^¿?(?:(?!record|avis|anot|apunt|dec|escrib|mand|envi|respond|contest)[a-zñ]+[aei]r(?:se)?|el|la|los|las|mis?) .{0,60}\b(?:es|son|fue|era|está) (?:(?:muy|tan|un|una) )*(?:car[oa]|san[oa]|mal[oa]|buen[oa]|peligros[oa]|aburrid[oa]|rot[oa]|estropead[oa]|molest[oa]|[a-z]*legal|[a-z]*[úu]til|f[aá]cil|dif[ií]cil|gratis|horrible|desastre|rollo)(?:e?s)?\W*$/i,
};

/** Questions that ask for advice, whichever command's words they contain. */
const ADVICE_PATTERNS: Record<Language, RegExp> = {
  en: /^(?:(?:what|which|when|where|how)(?: \w+){0,2} (?:should i|do i (?:set|put|say|write))|should i|(?:(?:any|some|give me(?: some)?) )?(?:tips|tricks|ways|ideas|advice) (?:to|for|on))\b/i,
  es: /^¿?(?:(?:a )?(?:qu[eé]|cu[aá]l|cu[aá]n[dt][oa]s?|c[oó]mo)(?: \w+)? (?:(?:le |me )?(?:deber[ií]a|conviene|recomiendas|pongo|digo|escribo|respondo))|deber[ií]a|(?:dame )?(?:trucos|consejos|ideas|formas|maneras) (?:para|de))\b/i,
};

/** Openings that rule out an action, though not a query: a question, a failure or what someone did. */
const NON_IMPERATIVE_PATTERNS: Record<Language, RegExp> = {
  en: /^(?:what(?! about)|which|where|does|did|how(?! about)|why(?! (?:don['’]?t|not))|i (?:can['’]?t|cannot|couldn['’]?t) (?!forget|hear(?! (?:my|the) alarm))\w+)\b/i,
  es: /^¿?(?:(?:a |por |para )?qué(?! tal si)|a que hora|cómo(?: \S+)?|cuál|dónde|no (?:puedo|consigo|logro|sé) (?!o[ií]r|escuchar|olvidar)\S+|no oigo (?:la alarma|el despertador)|(?:(?:me|le|se|nos) )+[a-zñ]+ó)(?![a-zá-ú])/i,
};

/** A request that follows a remark: "my alarm keeps ringing turn it off". */
const REQUEST_PATTERNS: Record<Language, string> = {
  en: `{remark:text} (!(new|~setting|~making|~starting) (<create>|<delete>|<stop>)|<requestFrame> !!(you|to)|please
    |(turn|shut|switch|take) (it|them|that)|remind me|wake me|snooze it|open|show me|tell me|call|text) {request:text} +2`,
  es: `{remark:text} (!(nuevo|nueva|hace|para) (<create>|<delete>|<stop>)|puedes|podrías|por favor|recuérdame|recuérdamelo
    |avísame|!despertarme despiértame|abre|muéstrame|dime|dile|llama a|sube|baja|bájalo|súbelo) {request:text} +2`,
};

function reportsOwnAction(text: string, language: Language, findLemmas: Lemmatizer): boolean {
  const opening = REPORT_PATTERNS[language].exec(text)?.[0];
  if (!opening || language === 'en') return opening !== undefined;
  const tokens = tokenizeText(opening);
  // For a verb in -er, "-é" is the imperative of vos: "poné".
  return findLemmas(tokens, tokens.length - 1).some(
    lemma => lemma.endsWith('ar') || (lemma.endsWith('ir') && PAST_MARKER_PATTERN.test(text)),
  );
}

/** Returns whether `source`, which the grammar matched as `intent`, is a remark or a general question instead. */
export function isStatement(source: string, intent: string, context: MatchContext, findLemmas: Lemmatizer): boolean {
  const { language } = context;
  const text = source.normalize();
  if (intent === 'memory.save') return RECEIVED_CALL_PATTERN.test(text);
  if (DECLARATIVE_INTENT_PATTERN.test(intent)) return false;
  if (ADVICE_PATTERNS[language].test(text)) return true;
  if (intent === 'message.read') return false;
  const isQuery = QUERY_INTENT_PATTERN.test(intent);
  if (!isQuery && reportsOwnAction(text, language, findLemmas)) return true;
  if (EVALUATION_PATTERNS[language].test(text)) return true;
  if (isQuery && text.includes('?')) return false;
  const opensRemark = (pattern: RegExp): boolean => {
    const opening = pattern.exec(text)?.[0];
    return opening !== undefined && !matchAnswer(text.slice(opening.length), REQUEST_PATTERNS[language], context);
  };
  return (
    REMARK_PATTERNS[language].some(opensRemark) ||
    (IMPERATIVE_INTENT_PATTERN.test(intent) && opensRemark(NON_IMPERATIVE_PATTERNS[language]))
  );
}
