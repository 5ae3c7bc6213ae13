import { createElement } from '../dom';
import type { OdfContext } from './context';
import { applyCss } from './css';
import { formatListNumber } from './numbering';
import { readProperties } from './styles';
import { replaceSymbols } from '../text/symbols';
import { parseLength } from './xml';

export interface ListLevel {
  /** A `text:list-style` or the `text:outline-style`. */
  listStyle?: Element;
  /** Starts at 1. */
  level: number;
}

function findLevelStyle({ listStyle, level }: ListLevel): Element | undefined {
  return [...(listStyle?.children ?? [])].find(child => child.getAttribute('text:level') === String(level));
}

/** Advances the counter of a list level and returns the label of its new item. */
export function createListLabel(list: ListLevel, { counters }: OdfContext, startValue?: string | null): string {
  const { listStyle, level } = list;
  const levelStyle = findLevelStyle(list);
  const properties = readProperties(levelStyle);
  const numbers = Array.from({ length: level }, (_, index) => counters.get(listStyle)?.[index] ?? 0);
  numbers[level - 1] = Number(
    startValue ?? (numbers[level - 1] ? numbers[level - 1]! + 1 : (properties['start-value'] ?? 1)),
  );
  counters.set(listStyle, numbers);
  if (!/number|outline/.test(levelStyle?.localName ?? ''))
    return replaceSymbols(properties['bullet-char'] ?? '•').replace('●', '•');
  const parts = numbers
    .map((number, index) =>
      formatListNumber(number || 1, readProperties(findLevelStyle({ listStyle, level: index + 1 }))['num-format']),
    )
    .slice(-Number(properties['display-levels'] ?? 1));
  return parts.at(-1)
    ? (properties['num-prefix'] ?? '') + parts.filter(Boolean).join('.') + (properties['num-suffix'] ?? '')
    : '';
}

/** Indents `paragraph` to its list level, with `label` hanging before its first line. */
export function indentListParagraph(paragraph: HTMLElement, list: ListLevel, label: string): void {
  const levelStyle = findLevelStyle(list);
  const spacing = readProperties(levelStyle?.querySelector('list-level-properties'));
  const alignment = readProperties(levelStyle?.querySelector('list-level-label-alignment'));
  const ownIndent = parseLength(paragraph.style.textIndent) ?? 0;
  const ownMargin = parseLength(paragraph.style.marginLeft);
  const minLabelWidth = parseLength(spacing['min-label-width']) ?? 0;
  const labelWidth = alignment['text-indent']
    ? -(ownIndent || (parseLength(alignment['text-indent']) ?? 0))
    : minLabelWidth - ownIndent;
  const margin = alignment['margin-left']
    ? ownMargin || (parseLength(alignment['margin-left']) ?? 0)
    : (ownMargin ?? 0) + (parseLength(spacing['space-before']) ?? 0) + minLabelWidth;
  applyCss(paragraph, { 'margin-left': `${margin}px`, 'text-indent': label ? `${-labelWidth}px` : '0' });
  if (label === '') return;
  const { color } = readProperties(levelStyle?.querySelector('text-properties'));
  paragraph.prepend(
    applyCss(createElement('span', 'odf-label', `${label} `), { color, 'min-width': `${labelWidth}px` }),
  );
}
