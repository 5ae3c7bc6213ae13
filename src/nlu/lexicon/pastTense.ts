import type { Language } from '../../../contracts/language';
import type { Lemmatizer } from '../grammar/types';
import { tokenizeText } from '../tokenizer';

/**
 * Matches up to the main verb of a statement. Only its accent tells "borré" from the request "borre".
 * Before an infinitive, as in "olvidé poner", the action has not happened yet.
 */
const PAST_VERB_PATTERNS: Record<Language, RegExp> = {
  en: /^(?:(?:i|we|i['’]ve|have|just|already|accidentally|think) )*(?:add|call|cancell?|chang|clear|creat|delet|disabl|enabl|eras|messag|mov|mut|paus|remov|repli|snooz|start|stopp|text|turn)ed\b/i,
  es: /^[¿¡]?(?:(?:yo|ya|no|ayer|hoy|anoche|antes|sin querer|creo que|me|te|se|les?|l[oa]s?) )*(?!qued|acab|termin)[a-zñ]{3,}é(?![a-z]| [a-zñ]+[aei]r\b)/i,
};

/** Returns whether `text` begins with a verb in the past tense. */
export function startsInPastTense(text: string, language: Language, findLemmas: Lemmatizer): boolean {
  const opening = PAST_VERB_PATTERNS[language].exec(text.normalize())?.[0];
  if (!opening || language === 'en') return opening !== undefined;
  const tokens = tokenizeText(opening);
  // For a verb in -er, the form is the imperative of vos: "poné".
  return findLemmas(tokens, tokens.length - 1).some(lemma => lemma.endsWith('ar'));
}
