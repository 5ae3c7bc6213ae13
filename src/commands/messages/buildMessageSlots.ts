import type { Language } from '../../../contracts/language';
import { foldText } from '../../domain/text';
import type { ParseContext } from '../../nlu/types';
import { toDirectQuestion } from './directSpeech';
import type { MessageSendSlots } from './slots';

type RecipientSplit = Pick<MessageSendSlots, 'recipient' | 'body'>;

interface MessageCaptures extends MessageSendSlots {
  /** `body` is an indirect question. */
  isQuestion?: boolean;
  /** The verb has other uses ("tell", "send"), so the recipient must be written as a name. */
  isCapitalized?: boolean;
}

const MAX_NAME_WORD_COUNT = 4;
const POSSESSIVE_PATTERN = /^(?:my|our|the|mis?|la|el)\s+/i;
/** Words that show a body to be a message, whoever its recipient is. */
const PERSONAL_WORD_PATTERN = /\b(?:i|im|we|you|me|hi|hello|thanks|yo|te|estoy|voy|llego|hola|gracias)\b/i;
const LINK_PATTERNS = { en: /^(?:that|to)\s+/i, es: /^que\s+/i };
/** Folded words that begin a message and are not part of a name. */
const BODY_START_PATTERNS = {
  en: /^(?:(?:i|we|you|it|he|she|they|that|what|let|don)(?:['’]\w+)?|im|to|the|hi|hello|hey|happy|good|thanks?|sorry|please|yes|no|ok|see|call|can|are|is|do|where|when|how|on|be|love)$/,
  es: /^(?:que|yo|ya|no|si|te|me|nos|estoy|estamos|voy|llego|llegare|hola|feliz|felicidades|buen[oa]s|gracias|donde|cuando|como|llamame)$/,
};

function isBodyStart(word: string, language: Language): boolean {
  return BODY_START_PATTERNS[language].test(foldText(word));
}

function splitWords(words: readonly string[], nameWordCount: number, language: Language): RecipientSplit {
  const body = words.slice(nameWordCount).join(' ').replace(LINK_PATTERNS[language], '');
  return {
    recipient:
      words
        .slice(0, nameWordCount)
        .join(' ')
        .replace(/[,.:;?!]$/, '') || undefined,
    body: body || undefined,
  };
}

function listWords(text: string): string[] {
  return text.replace(POSSESSIVE_PATTERN, '').split(/\s+/);
}

/** Returns every way to divide `recipientAndBody`, longest recipient first. */
export function listRecipientSplits(recipientAndBody: string, language: Language): RecipientSplit[] {
  const words = listWords(recipientAndBody);
  return words
    .slice(0, MAX_NAME_WORD_COUNT)
    .map((_, index) => splitWords(words, index + 1, language))
    .reverse();
}

/** The name ends at punctuation or a typical first word of a message. Failing that, it is the capitalized words. */
function guessNameWordCount(words: readonly string[], language: Language): number {
  const count = words.findIndex(
    (word, index) => index > 0 && (isBodyStart(word, language) || /[,:]$/.test(words[index - 1]!)),
  );
  if (count > 0 && count < MAX_NAME_WORD_COUNT) return count;
  const lowercaseIndex = words.findIndex(
    (word, index) => index > 0 && word === word.toLowerCase() && !/^(?:and|y|de)$/.test(word),
  );
  return lowercaseIndex < 0 ? Math.min(words.length, MAX_NAME_WORD_COUNT) : lowercaseIndex;
}

/** Rejects a match whose `recipient` extends into the message, like "Mom see you" in "text Mom see you at 5". */
export function requireBareRecipient<Slots extends RecipientSplit>(
  slots: Slots,
  { language }: ParseContext,
): Slots | null {
  if (!slots.recipient || !slots.body) return slots;
  const words = listWords(slots.recipient);
  return guessNameWordCount(words, language) === words.length ? slots : null;
}

export function buildMessageSlots(
  { isQuestion, isCapitalized, recipientAndBody, ...slots }: MessageCaptures,
  { language }: ParseContext,
): MessageSendSlots | null {
  if (isCapitalized && !/^\p{Lu}\p{Ll}/u.test(recipientAndBody ?? '')) return null;
  if (recipientAndBody) {
    const words = listWords(recipientAndBody);
    const guess = splitWords(words, guessNameWordCount(words, language), language);
    const requiresPerson = PERSONAL_WORD_PATTERN.test(guess.body ?? '') ? undefined : slots.requiresPerson;
    return { ...slots, ...guess, requiresPerson, recipientAndBody: words.length > 1 ? recipientAndBody : undefined };
  }
  // In "text Ana I said that it works", the word that seemed to introduce the body lies inside it.
  if (
    slots.body &&
    slots.recipient
      ?.split(' ')
      .slice(1)
      .some(word => isBodyStart(word, language))
  )
    return null;
  if (!slots.body) return slots;
  return {
    ...slots,
    body: isQuestion ? toDirectQuestion(slots.body, language) : slots.body,
    requiresPerson: undefined,
  };
}
