import type { Slots } from '../../domain/assistantResult';
import { isAttachedToken } from '../tokenizer';
import { getSourceText, type Chart } from './chart';
import { markModifiers, type GapCosts } from './gapCosts';
import type { Alignment, Capture, GapRange, Span } from './types';

const LEADING_PUNCTUATION_PATTERN = /^[\s,.:;-]+/;
const QUOTED_TEXT_PATTERN = /^["'“‘«[](.*)["'”’»\]]\.?$/s;
const TRIMMED_SYMBOL_PATTERN = /^[,.:;!?¡¿"'“”‘’«»…-]$/;

/** Returns the value that its slot has once `capture` is added, or `null` if it conflicts with the earlier value. */
function mergeCapture(slots: Slots, capture: Capture): unknown {
  const { value } = capture;
  const earlier = slots[capture.slotName];
  if (earlier === undefined || earlier === value) return value ?? null;
  return capture.slotType?.merge?.(earlier as never, value as never) ?? null;
}

/** Adds all of `captures` to `slots`, or none if one conflicts with an earlier value. */
function addCaptures(slots: Slots, captures: readonly Capture[]): boolean {
  const values = captures.map(capture => mergeCapture(slots, capture));
  if (values.includes(null)) return false;
  for (let index = 0; index < values.length; index++) slots[captures[index]!.slotName] = values[index];
  return true;
}

function admitsModifiers(range: GapRange): boolean {
  return range.gap.kind !== 'text';
}

/** A date or duration applies even if the pattern matched its preposition, as "for" in "a reminder for tomorrow". */
function isModifierApplied(span: Span, { gap: { kind }, startIndex, endIndex }: GapRange): boolean {
  if (kind === 'text' || span.endIndex <= startIndex || span.endIndex > endIndex) return false;
  return (
    span.captures.some(capture => capture.slotType?.isExtracted) || (kind !== 'phrase' && span.startIndex >= startIndex)
  );
}

function readVerbatimText(chart: Chart, { startIndex, endIndex }: GapRange): string {
  const text = getSourceText(chart, startIndex, endIndex);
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

/** Whether the token at `index` can begin or end the text of `range`. */
function canBoundText(chart: Chart, range: GapRange, index: number): boolean {
  const { tokens, roles } = chart;
  const token = tokens[index]!;
  if (token.kind === 'symbol') return !TRIMMED_SYMBOL_PATTERN.test(token.text);
  if (isLabelLetter(chart, index)) return true;
  let role = roles[index];
  // What seemed to be a preamble is the request itself if the pattern matches inside it.
  if (role === 'aside' && range.startIndex > 0 && index < roles.findIndex(otherRole => otherRole !== 'aside'))
    role = token.word.listedRole;
  if (role === 'frame') return range.startIndex > 0;
  return role === 'function' || role === 'aside' ? range.gap.kind === 'phrase' : role !== 'filler';
}

function isCovered(spans: readonly Span[], tokenIndex: number): boolean {
  for (let index = 0; index < spans.length; index++) {
    if (spans[index]!.startIndex <= tokenIndex && tokenIndex < spans[index]!.endIndex) return true;
  }
  return false;
}

/** Returns the source text of `range` without `removedSpans` and without the words that do not belong at its ends. */
function readTrimmedText(chart: Chart, range: GapRange, removedSpans: readonly Span[]): string {
  let { startIndex: firstIndex, endIndex } = range;
  while (firstIndex < endIndex && (isCovered(removedSpans, firstIndex) || !canBoundText(chart, range, firstIndex)))
    firstIndex++;
  while (
    endIndex - 1 > firstIndex &&
    (isCovered(removedSpans, endIndex - 1) || !canBoundText(chart, range, endIndex - 1))
  )
    endIndex--;

  const { source, tokens } = chart;
  let text = '';
  let previousEndOffset = Infinity;
  for (let index = firstIndex; index < endIndex; index++) {
    if (isCovered(removedSpans, index)) continue;
    const { startOffset, endOffset } = tokens[index]!;
    if (startOffset > previousEndOffset) text += ' ';
    text += source.slice(startOffset, endOffset);
    previousEndOffset = endOffset;
  }
  return text;
}

/** Adds the captures of the modifiers in `gapRanges` to `slots`, and returns those modifiers. */
function applyModifiers(slots: Slots, modifierSpans: readonly Span[], gapRanges: readonly GapRange[]): Span[] {
  return modifierSpans.filter(
    span => gapRanges.some(range => isModifierApplied(span, range)) && addCaptures(slots, span.captures),
  );
}

/** Returns the values of typed slots, constants, modifiers and free-text slots, by slot name. */
export function collectCaptures(costs: GapCosts, { captures, gapRanges }: Alignment): Slots {
  const slots: Slots = {};
  for (let index = 0; index < captures.length; index++) {
    const capture = captures[index]!;
    const value = mergeCapture(slots, capture);
    if (value !== null) slots[capture.slotName] = value;
  }
  if (gapRanges.length === 0) return slots;

  const { chart, modifierSpans } = costs;
  if (costs.modifiers) markModifiers(costs, gapRanges.findLast(admitsModifiers)?.endIndex ?? 0);
  const appliedSpans = modifierSpans.length > 0 ? applyModifiers(slots, modifierSpans, gapRanges) : modifierSpans;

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
