import type { Slots } from '../../domain/assistantResult';
import { isAttachedToken } from '../tokenizer';
import type { Chart } from './chart';
import type { GapCosts } from './gapCosts';
import type { Alignment, Capture, GapRange, Span } from './types';

const LEADING_PUNCTUATION_PATTERN = /^[\s,.:;-]+/;
const QUOTED_TEXT_PATTERN = /^["'“‘«[](.*)["'”’»\]]\.?$/s;
const TRIMMED_SYMBOL_PATTERN = /^[,.:;!?¡¿"'“”‘’«»…-]$/;

/** Adds all of `captures` to `slots`, or none if one conflicts with an earlier value. */
function addCaptures(slots: Slots, captures: readonly Capture[]): boolean {
  if (captures.length === 0) return true;
  const added: Slots = {};
  for (const { slotName, value, slotType } of captures) {
    const earlier = slots[slotName];
    const merged =
      earlier === undefined || earlier === value ? value : slotType?.merge?.(earlier as never, value as never);
    if (merged === undefined || merged === null) return false;
    added[slotName] = merged;
  }
  Object.assign(slots, added);
  return true;
}

/** A date or duration applies even if the pattern matched its preposition, as "for" in "a reminder for tomorrow". */
function isModifierApplied(span: Span, { gap: { kind }, startIndex, endIndex }: GapRange): boolean {
  if (kind === 'text' || span.endIndex <= startIndex || span.endIndex > endIndex) return false;
  return (
    span.captures.some(capture => capture.slotType?.isExtracted) || (kind !== 'phrase' && span.startIndex >= startIndex)
  );
}

function readVerbatimText(chart: Chart, { startIndex, endIndex }: GapRange): string {
  const text = chart.getSourceText(startIndex, endIndex);
  return text.replace(LEADING_PUNCTUATION_PATTERN, '').replace(QUOTED_TEXT_PATTERN, '$1').trim();
}

/** The "A" of "plan A" or "a12" is not an article. */
function isLabelLetter({ source, tokens }: Chart, index: number): boolean {
  const { text, isCapitalLetter } = tokens[index]!;
  if (text.length > 1 || text === 'i') return false;
  return (
    (isCapitalLetter === true && index > 0 && source !== source.toUpperCase()) ||
    (tokens[index - 1]?.kind === 'number' && isAttachedToken(tokens, index)) ||
    (tokens[index + 1]?.kind === 'number' && isAttachedToken(tokens, index + 1))
  );
}

/** Returns the source text of `range` without `removedSpans` and without the words that do not belong at its ends. */
function readTrimmedText(chart: Chart, range: GapRange, removedSpans: readonly Span[]): string {
  const { source, tokens, roles } = chart;
  const isName = range.gap.kind !== 'phrase';
  const preambleLength = roles.findIndex(role => role !== 'aside');
  const indexes: number[] = [];
  for (let index = range.startIndex; index < range.endIndex; index++) {
    if (!removedSpans.some(span => span.startIndex <= index && index < span.endIndex)) indexes.push(index);
  }
  const isKept = (index: number): boolean => {
    const { kind, text } = tokens[index]!;
    if (kind === 'symbol') return !TRIMMED_SYMBOL_PATTERN.test(text);
    if (isLabelLetter(chart, index)) return true;
    // What seemed to be a preamble is the request itself if the pattern matches inside it.
    const role = index < preambleLength && range.startIndex > 0 ? chart.grammar.roles.get(text) : roles[index];
    if (role === 'frame') return range.startIndex > 0;
    return role !== 'filler' && !(isName && (role === 'function' || role === 'aside'));
  };

  let text = '';
  let endOffset = 0;
  for (const index of indexes.slice(indexes.findIndex(isKept), indexes.findLastIndex(isKept) + 1)) {
    const token = tokens[index]!;
    text += (text && token.startOffset > endOffset ? ' ' : '') + source.slice(token.startOffset, token.endOffset);
    endOffset = token.endOffset;
  }
  return text;
}

/** Returns the values of typed slots, constants, modifiers and free-text slots, by slot name. */
export function collectCaptures(costs: GapCosts, { captures, gapRanges }: Alignment): Slots {
  const { chart } = costs;
  const slots: Slots = {};
  captures.forEach(capture => addCaptures(slots, [capture]));

  const appliedSpans = costs
    .listModifierSpans(gapRanges.findLast(range => range.gap.kind !== 'text')?.endIndex ?? 0)
    .filter(span => gapRanges.some(range => isModifierApplied(span, range)) && addCaptures(slots, span.captures));

  for (let index = 0; index < gapRanges.length; index++) {
    const range = gapRanges[index]!;
    const { kind, slotName } = range.gap;
    if (!slotName) continue;
    const text = kind === 'text' ? readVerbatimText(chart, range) : readTrimmedText(chart, range, appliedSpans);
    const earlier = slots[slotName];
    if (text) slots[slotName] = typeof earlier === 'string' ? `${earlier} ${text}` : text;
  }
  return slots;
}
