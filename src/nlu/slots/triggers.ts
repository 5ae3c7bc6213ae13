import type { Precondition } from '../grammar/types';
import type { Token } from '../types';
import TRIGGER_WORDS from './generated/triggerWords.json';
import { memoizeByLanguage } from './number/lexicon';

const CURRENCY_CODE_LENGTH = 3;

/** Returns a precondition that holds if a token is in the generated list `name`. It loads no parser. */
function createTriggerCheck(name: keyof typeof TRIGGER_WORDS.en): Precondition {
  const getWords = memoizeByLanguage(language => new Set(TRIGGER_WORDS[language][name].split(' ')));
  return (tokens, { language }) => {
    const words = getWords(language);
    for (let index = 0; index < tokens.length; index++) if (words.has(tokens[index]!.text)) return true;
    return false;
  };
}

export function maySpellCurrencyCode(tokens: readonly Token[]): boolean {
  let letterCount = 0;
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index]!.text.length === 1 && tokens[index]!.kind === 'word') letterCount++;
  }
  return letterCount >= CURRENCY_CODE_LENGTH;
}

export const hasCurrencyTrigger = createTriggerCheck('currency');
export const hasDateTimeTrigger = createTriggerCheck('dateTime');
export const hasUnitTrigger = createTriggerCheck('unit');
