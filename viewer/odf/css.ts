import type { Properties, Style } from './styles';

export type Css = Partial<Record<string, string>>;

const SIDES = ['top', 'right', 'bottom', 'left'];
const GENERIC_FONT_FAMILIES = new Map([
  ['roman', 'serif'],
  ['modern', 'monospace'],
]);
/** Proportional line spacing in ODF is relative to the font's line height, and in CSS to its size. */
const NORMAL_LINE_HEIGHT = 1.17;

export const FLEX_ALIGNMENTS = new Map<string | undefined, string>([
  ['top', 'flex-start'],
  ['middle', 'center'],
  ['bottom', 'flex-end'],
]);

/** Sets each property separately, so that a value from the document cannot add declarations. */
export function applyCss<Target extends HTMLElement>(element: Target, css: Css): Target {
  for (const [name, value] of Object.entries(css)) if (value) element.style.setProperty(name, value);
  return element;
}

function pickProperties(properties: Properties, names: string[]): Css {
  return Object.fromEntries(names.filter(name => properties[name]).map(name => [name, properties[name]]));
}

export function getTextCss(text: Properties): Css {
  const css = pickProperties(text, [
    'color',
    'font-size',
    'font-style',
    'font-variant',
    'font-weight',
    'letter-spacing',
    'text-transform',
  ]);
  if (text['font-family']) {
    const defaultFamily = /times|serif|georgia|garamond|cambria/i.test(text['font-family']) ? 'serif' : 'sans-serif';
    const genericFamily = GENERIC_FONT_FAMILIES.get(text['font-family-generic'] ?? '') ?? defaultFamily;
    const metricFamily = { serif: '"Times New Roman"', 'sans-serif': 'Arial' }[genericFamily] ?? '"Courier New"';
    css['font-family'] = `"${text['font-family'].replace(/[,;].*|['"\\]/g, '')}", ${metricFamily}, ${genericFamily}`;
  }
  const decorations = ['underline', 'line-through'].filter(line => (text[`text-${line}-style`] ?? 'none') !== 'none');
  if (decorations.length > 0) css['text-decoration-line'] = decorations.join(' ');
  const position = text['text-position'] ?? '';
  if (/^(?:su|-?[1-9])/.test(position))
    Object.assign(css, { 'vertical-align': /^(?:sub|-)/.test(position) ? 'sub' : 'super', zoom: '0.6' });
  return css;
}

/** Returns the background, border and padding of a paragraph, cell or frame. */
export function getBoxCss(properties: Properties): Css {
  const names = ['border', 'padding'].flatMap(name => [name, ...SIDES.map(side => `${name}-${side}`)]);
  return pickProperties(properties, ['background-color', ...names]);
}

export function getParagraphCss({ paragraph, text }: Style): Css {
  const lineHeight = paragraph['line-height'];
  return {
    ...getTextCss(text),
    ...getBoxCss(paragraph),
    ...pickProperties(paragraph, ['text-align', 'text-indent', 'margin', ...SIDES.map(side => `margin-${side}`)]),
    ...(lineHeight && {
      'line-height': lineHeight.endsWith('%')
        ? String((parseFloat(lineHeight) / 100) * NORMAL_LINE_HEIGHT)
        : lineHeight,
    }),
    ...(paragraph['writing-mode']?.startsWith('rl') && { direction: 'rtl' }),
  };
}
