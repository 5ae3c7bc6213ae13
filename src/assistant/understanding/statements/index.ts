import type { Language } from '../../../../contracts/language';
import { NO_INTENT, type Lemmatizer } from '../../../nlu/grammar/types';
import { memoizeByWord } from '../../../nlu/memoizeByWord';
import { memoizeByLanguage } from '../../../nlu/slots/number/lexicon';
import { tokenizeText } from '../../../nlu/tokenizer';
import { STATEMENT_LOADERS } from '../registry';

/** Intents that a statement can express: "I hate this song", "I got 8 out of 10". */
const DECLARATIVE_INTENT_PATTERN = /^(?:clock|currency|dialog|math|media|unit|weather)\./;
/** Intents that a question never expresses. */
const IMPERATIVE_INTENT_PATTERN = /^(?:alarm|app|calendar|contact|flashlight|message|note|reminder|timer)\.(?!query)/;
const SCHEDULE_INTENT_PATTERN = /^(?:alarm|calendar|list|reminder)\.query/;
const POSSESSIVE_PATTERN = /\b(?:my|mis?)\b/;
/** Only its accent tells "me llamó Ana" from the introduction "me llamo Ana". */
const RECEIVED_CALL_PATTERN = /^(?:\S+ )?me llamó/;

const getPatterns = memoizeByLanguage(language => STATEMENT_LOADERS[language]());

const classifyIntent = memoizeByWord(intent => ({
  isDeclarative: DECLARATIVE_INTENT_PATTERN.test(intent),
  isImperative: IMPERATIVE_INTENT_PATTERN.test(intent),
  isQuery: intent.endsWith('.query'),
  isScheduleQuery: SCHEDULE_INTENT_PATTERN.test(intent),
}));

/** Excludes words that are no verb, such as "café", and the imperative of vos of a verb in -er: "poné". */
function endsWithSpanishPreterite(opening: string, findLemmas: Lemmatizer): boolean {
  const tokens = tokenizeText(opening);
  return findLemmas(tokens, tokens.length - 1).some(lemma => /[ai]r$/.test(lemma));
}

function findReport(text: string, language: Language, findLemmas: Lemmatizer): string | undefined {
  const opening = getPatterns(language).report.exec(text)?.[0];
  return opening && (language === 'en' || endsWithSpanishPreterite(opening, findLemmas)) ? opening : undefined;
}

/** Returns the opening words that make the lowercase `text`, matched as `intent`, a statement or general question. */
function findOpening(text: string, intent: string, language: Language, findLemmas: Lemmatizer): string | undefined {
  const { isDeclarative, isImperative, isQuery, isScheduleQuery } = classifyIntent(intent);
  if (intent === 'media.control') return findReport(text, language, findLemmas);
  if (isDeclarative) return undefined;
  if (intent === 'memory.save') return RECEIVED_CALL_PATTERN.exec(text)?.[0];
  const { advice, dictation, evaluation, question, remark } = getPatterns(language);
  const asksAboutOwnSchedule = isScheduleQuery && POSSESSIVE_PATTERN.test(text);
  const adviceOpening = intent === NO_INTENT || asksAboutOwnSchedule ? undefined : advice.exec(text)?.[0];
  if (adviceOpening !== undefined || intent === 'message.read') return adviceOpening;
  if (intent !== NO_INTENT && evaluation.test(text) && !dictation.test(text)) return text;
  // Spanish asks in the word order of a statement: "ya creé el recordatorio".
  if (isQuery) return text.includes('?') ? undefined : remark.exec(text)?.[0];
  return (
    findReport(text, language, findLemmas) ?? (remark.exec(text) ?? (isImperative ? question.exec(text) : null))?.[0]
  );
}

/**
 * Returns what follows the statement that `source` begins with: a request, or an empty string if there is none.
 * Returns `null` if `source`, which the grammar matched as `intent`, does not begin with a statement.
 */
export function removeStatement(
  source: string,
  intent: string,
  language: Language,
  findLemmas: Lemmatizer,
): string | null {
  const text = source.normalize();
  const lowercaseText = text.toLowerCase();
  const opening = findOpening(lowercaseText, intent, language, findLemmas);
  if (opening === undefined) return null;
  if (opening === lowercaseText) return '';
  // `laterRequest` looks behind at the opening's last word.
  const remainder = text.slice(opening.lastIndexOf(' ') + 1);
  const requestOffset = remainder.search(getPatterns(language).laterRequest);
  if (requestOffset >= 0) return remainder.slice(requestOffset);
  return intent !== NO_INTENT && remainder.includes(',') ? remainder.slice(remainder.indexOf(',') + 1).trim() : '';
}
