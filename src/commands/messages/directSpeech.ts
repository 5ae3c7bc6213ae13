import type { Language } from '../../../contracts/language';
import { capitalizeText } from '../../domain/text';

const ENGLISH_QUESTION_PATTERN =
  /^(?:if |whether |((?:what|when|where|why|how|who|which)\b.*? ))(he|she|they|i|we|it|there)(?:['’](s|re|ll|m)| (\S+))(.*)$/i;
/** Auxiliaries, with their form after "you". */
const ENGLISH_AUXILIARIES = new Map([
  ...['is', 'am', 's', 're', 'm', 'are'].map(word => [word, 'are'] as const),
  ...['were', 'can', 'could', 'will', 'would', 'should', 'may', 'did', 'do'].map(word => [word, word] as const),
  ['was', 'were'],
  ['ll', 'will'],
]);
const SPANISH_VERB_PATTERN =
  /^((?:(?:(?:a|de|por|en) )?(?:qué(?: hora)?|cuándo|dónde|cómo|cuánto) )?(?:ya |no |me |nos )*)(va|viene|vendrá|quiere|puede|tiene|necesita|llega|llegará|sale|vuelve|sabe|ha|está|estará|prefiere)(?!\S| (?:el|la|mi|su) )/i;

const SPANISH_SUBJUNCTIVE_PATTERN =
  /^(?:no )?(?:(?:me|nos|l[oae]s?) )*(?:llame|venga|vaya|traiga|compre|espere|avise|escriba|mande|recoja|baje|suba|abra|ponga|saque|haga|salga|vuelva|lleve|conteste|diga)(?!\S)/;
/** A verb whose subject is the "that" before it. */
const ENGLISH_PREDICATE_PATTERN =
  /^(?:is|was|isn['’]t|wasn['’]t|will|would|sounds|works|looks|seems|makes)(?!\S| (?:you|he|she|it|the|there) )/;

function convertEnglishQuestion(text: string): string {
  const [, interrogative = '', subject, contraction, verb = '', rest] = ENGLISH_QUESTION_PATTERN.exec(text) ?? [];
  const isAddressee = /^(?:s?he|they)$/i.test(subject ?? '');
  const auxiliary = ENGLISH_AUXILIARIES.get(contraction ?? verb);
  if (isAddressee && auxiliary) return `${interrogative}${auxiliary} you${rest}`;
  if (isAddressee && /^(?:has|(?:want|need|like|know|think|prefer|remember|plan|get|finishe|arrive)s)$/.test(verb)) {
    return `${interrogative}do you ${verb === 'has' ? 'have' : verb.replace(/(?<=sh)es$|s$/, '')}${rest}`;
  }
  if (isAddressee) return `${interrogative}you ${verb}${rest}`;
  if (auxiliary && verb) return `${interrogative}${verb} ${subject}${rest}`;
  return text
    .replace(/^to /i, 'can you ')
    .replace(/^for /i, 'can I have ')
    .replace(/^(?=if |whether )/i, 'do you know ')
    .replace(/^(?=about )/i, 'what ');
}

/** Converts an indirect question to the one that the recipient reads: "if she can come" gives "Can you come?". */
export function toDirectQuestion(text: string, language: Language): string {
  const question = text.replace(/^¿|[.?]$/g, '');
  if (language === 'en') return `${capitalizeText(convertEnglishQuestion(question))}?`;
  const direct = question
    .replace(/^(?:que )?si /i, '')
    .replace(/^le /i, 'te ')
    .replace(SPANISH_VERB_PATTERN, '$1$2s');
  return `¿${capitalizeText(direct)}?`;
}

/** Restores the word of `request` before `body` if it belongs to the message: "qué tal", "that was fun", "que me llames". */
export function restoreBodyStart(body: string | undefined, request: string): string | undefined {
  if (!body || !request.endsWith(` ${body}`)) return body;
  const link = request.slice(0, -body.length).trimEnd().split(' ').at(-1)!.toLowerCase();
  if (link.endsWith('qué') || (link === 'that' && ENGLISH_PREDICATE_PATTERN.test(body))) return `${link} ${body}`;
  if (link !== 'que') return body;
  if (body.startsWith('si ') && SPANISH_VERB_PATTERN.test(body.slice('si '.length)))
    return toDirectQuestion(body, 'es');
  return body.replace(SPANISH_SUBJUNCTIVE_PATTERN, 'que $&s');
}
