import type { Language } from '../../contracts/language';
import { tokenizeText } from '../../src/nlu/tokenizer';
import type { ParseContext, SlotParser } from '../../src/nlu/types';

export function createParseContext(locale: string): ParseContext {
  return { language: locale.slice(0, 2) as Language, region: locale.slice(3), now: 0 };
}

/** Runs `parser` at the start of `text`. `rest` is the text after the match. */
export function parseSlotText<Value>(parser: SlotParser<Value>, locale: string, text: string) {
  const tokens = tokenizeText(text);
  const match = parser(tokens, 0, createParseContext(locale));
  return match && { value: match.value, rest: text.slice(tokens[match.endIndex - 1]?.endOffset).trim() };
}
