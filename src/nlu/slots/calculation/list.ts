import { createNumber, type Expression } from '../../../domain/arithmetic/calculation';
import { getNumberSeparators, normalizeDigits } from '../../../domain/arithmetic/separators';
import { getTokenText } from '../../tokenizer';
import type { ParseContext, SlotMatch, Token } from '../../types';
import { PRECEDENCES } from './syntax';

/** Parses the item at `startIndex` from the tokens before `limitIndex`. */
type ItemParser = (startIndex: number, limitIndex: number, minPrecedence?: number) => SlotMatch<Expression> | null;

const CONJUNCTION_PATTERN = /^(?:and|y|e|&)$/;

/** Returns the items of a token such as "4,8,15", unless it is one number. `isAlone` means that no other item exists. */
function splitDigits(text: string, region: string, isAlone: boolean): Expression[] | null {
  if (!text.includes(',')) return null;
  const value = normalizeDigits(text, region);
  const isNumber =
    value !== null && (getNumberSeparators(region).decimal === ',' || !value.includes('.') || text.includes('.'));
  if (isNumber && !isAlone) return null;
  const values = text.split(',').map(digits => normalizeDigits(digits, region));
  return values.every(item => item !== null) ? values.map(createNumber) : null;
}

function findCommaIndex(tokens: readonly Token[], startIndex: number): number {
  let index = startIndex + 1;
  while (index < tokens.length && getTokenText(tokens, index) !== ',') index += 1;
  return index;
}

function readItems(
  tokens: readonly Token[],
  startIndex: number,
  { region }: ParseContext,
  parseItem: ItemParser,
): SlotMatch<Expression[]> {
  const items: Expression[] = [];
  let endIndex = startIndex;
  let lastItemIndex = startIndex;
  for (let index = startIndex; ;) {
    const isDigits = tokens[index]?.kind === 'number';
    const digitItems = isDigits ? splitDigits(getTokenText(tokens, index), region, false) : null;
    // In a list, the space of "100 200" separates items instead of grouping thousands.
    const isBeforeItem = isDigits && /^[1-9]\d\d/.test(getTokenText(tokens, index + 1));
    const item = digitItems ? null : parseItem(index, isBeforeItem ? index + 1 : findCommaIndex(tokens, index));
    if (!digitItems && !item) break;
    items.push(...(item ? [item.value] : (digitItems ?? [])));
    lastItemIndex = index;
    index = endIndex = item?.endIndex ?? index + 1;
    if (/^[,;]$/.test(getTokenText(tokens, index))) index += 1;
    if (CONJUNCTION_PATTERN.test(getTokenText(tokens, index))) index += 1;
  }
  // After plain items, a spoken operator applies to the whole list: "the sum of 4 and 6 divided by 2" is 5.
  const leadingItems = items.slice(0, -1);
  const isPlain = leadingItems.length > 0 && leadingItems.every(item => item.type !== 'operation');
  const factor = isPlain ? parseItem(lastItemIndex, tokens.length, PRECEDENCES.factor) : null;
  return factor && factor.endIndex < endIndex && tokens[factor.endIndex]?.kind === 'word'
    ? { value: [...leadingItems, factor.value], endIndex: factor.endIndex }
    : { value: items, endIndex };
}

/** Parses two or more items, separated by commas, conjunctions or spaces, and optionally in parentheses. */
export function parseList(
  tokens: readonly Token[],
  startIndex: number,
  context: ParseContext,
  parseItem: ItemParser,
): SlotMatch<Expression[]> | null {
  if (getTokenText(tokens, startIndex) === '(') {
    const inner = readItems(tokens, startIndex + 1, context, parseItem);
    const isClosed = getTokenText(tokens, inner.endIndex) === ')';
    if (isClosed && inner.value.length > 1) return { value: inner.value, endIndex: inner.endIndex + 1 };
  }
  const list = readItems(tokens, startIndex, context, parseItem);
  const { value, endIndex } = list;
  if (value.length > 1) return list;
  // The only item can be two: "10,20", or "veinte y cinco".
  const digitItems =
    endIndex === startIndex + 1 ? splitDigits(getTokenText(tokens, startIndex), context.region, true) : null;
  if (digitItems) return { value: digitItems, endIndex };
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    if (!CONJUNCTION_PATTERN.test(getTokenText(tokens, index))) continue;
    const first = parseItem(startIndex, index);
    const second = parseItem(index + 1, tokens.length);
    if (first?.endIndex === index && second) return { value: [first.value, second.value], endIndex: second.endIndex };
  }
  return null;
}
