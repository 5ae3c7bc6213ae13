import { parseSlot, type Chart } from './chart';
import { findClassSpans } from './spans';
import type { Span } from './types';
import type { WordToken } from './vocabulary';

const MAX_REPLACED_TOKEN_COUNT = 6;

interface SelfCorrection {
  /** Index of the first token of the marker, such as "no wait". */
  markerIndex: number;
  /** Readings of the utterance with the correction applied, most likely first. */
  readings: WordToken[][];
}

function isPause(token: WordToken | undefined): boolean {
  return token?.kind === 'symbol' && ',.;…'.includes(token.text);
}

function isCapitalized({ source, tokens }: Chart, index: number): boolean {
  const initial = source.charAt(tokens[index]!.startOffset);
  return initial !== initial.toLowerCase();
}

function isNumber(chart: Chart, index: number): boolean {
  return !chart.tokens[index]!.word.listedRole && parseSlot(chart, chart.grammar.getSlotType('number'), index) !== null;
}

/** Returns the index before `endIndex` at which the replaced words begin like the repair at `repairIndex`, or -1. */
function findParallelIndex(chart: Chart, endIndex: number, repairIndex: number): number {
  const { tokens } = chart;
  const original = tokens.slice(0, endIndex);
  if (!isNumber(chart, repairIndex)) {
    const wordIndex = original.findLastIndex(token => token.text === tokens[repairIndex]!.text);
    if (wordIndex >= 0 || !isCapitalized(chart, repairIndex)) return wordIndex;
    const nameIndex = original.findLastIndex((_, index) => index === 0 || !isCapitalized(chart, index)) + 1;
    return nameIndex < endIndex ? nameIndex : -1;
  }

  const restartIndex = original.findLastIndex(
    (token, index) =>
      token.text === tokens[repairIndex]!.text && original[index + 1]?.text === (tokens[repairIndex + 1]?.text ?? ''),
  );
  if (restartIndex >= 0) return restartIndex;
  let index = original.findLastIndex((_, candidateIndex) => isNumber(chart, candidateIndex));
  while (index > 0 && (tokens[index - 1]!.text === ':' || isNumber(chart, index - 1))) index--;
  return index;
}

function listReadings(chart: Chart, marker: Span, isWeak: boolean): WordToken[][] {
  const { tokens } = chart;
  let endIndex = marker.startIndex;
  let repairIndex = marker.endIndex;
  while (isPause(tokens[endIndex - 1])) endIndex--;
  while (isPause(tokens[repairIndex])) repairIndex++;
  if (endIndex === 0 || repairIndex === tokens.length) return [];

  const parallelIndex = findParallelIndex(chart, endIndex, repairIndex);
  const isParallel = parallelIndex >= 0 && endIndex - parallelIndex <= MAX_REPLACED_TOKEN_COUNT;
  const isSetOff = endIndex < marker.startIndex && repairIndex > marker.endIndex;
  if (isWeak && (chart.roles[marker.startIndex] === 'aside' || !(isParallel || isSetOff))) return [];

  const repair = tokens.slice(repairIndex);
  const readings: WordToken[][] = [];
  if (parallelIndex >= 0) {
    // A repair that is only a number keeps the words after the replaced number: "5 minutes, no, 10".
    const isOnlyNumber = repair.every(
      (token, offset) =>
        isPause(token) || chart.roles[repairIndex + offset] === 'function' || isNumber(chart, repairIndex + offset),
    );
    const replaced = tokens.slice(parallelIndex, endIndex);
    const unitIndex = replaced.findLastIndex((_, offset) => isNumber(chart, parallelIndex + offset)) + 1;
    readings.push([
      ...tokens.slice(0, parallelIndex),
      ...repair,
      ...(isOnlyNumber && unitIndex > 0 ? replaced.slice(unitIndex) : []),
    ]);
  }
  const wordCount = repair.filter(token => token.kind !== 'symbol').length;
  if (wordCount > 1 && chart.roles[repairIndex] !== 'function') readings.push(repair);
  for (let count = 1; count <= Math.min(endIndex, MAX_REPLACED_TOKEN_COUNT); count++) {
    readings.push([...tokens.slice(0, endIndex - count), ...repair]);
  }
  return readings;
}

function findMarkedCorrection(chart: Chart, isWeak: boolean): SelfCorrection | null {
  const marker = findClassSpans(chart, isWeak ? 'weakCorrection' : 'correction').at(-1);
  if (!marker) return null;
  const readings = listReadings(chart, marker, isWeak);
  return readings.length > 0 ? { markerIndex: marker.startIndex, readings } : null;
}

/**
 * Finds the last self-correction. A weak marker, which is also an ordinary word ("no", "sorry"), counts only
 * between pauses, between names or before words that parallel the preceding ones.
 */
export function findSelfCorrection(chart: Chart): SelfCorrection | null {
  return findMarkedCorrection(chart, false) ?? findMarkedCorrection(chart, true);
}
