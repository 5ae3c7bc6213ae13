const PIXELS_PER_UNIT = new Map(Object.entries({ cm: 96 / 2.54, mm: 96 / 25.4, in: 96, pt: 96 / 72, pc: 16, px: 1 }));

/** Converts an absolute length to pixels. Returns `undefined` for a percentage or a keyword. */
export function parseLength(value?: string | null): number | undefined {
  const [, number, unit = ''] = /^(-?[\d.]+(?:e-?\d+)?)([a-z]{2})/i.exec(value ?? '') ?? [];
  const pixelsPerUnit = PIXELS_PER_UNIT.get(unit);
  return pixelsPerUnit && Number(number) * pixelsPerUnit;
}

export function readLength(element: Element, attributeName: string): number {
  return parseLength(element.getAttribute(attributeName)) ?? 0;
}

/** Reads a repetition or span count, which defaults to 1. */
export function readCount(element: Element, attributeName: string): number {
  return Math.max(1, Math.floor(Number(element.getAttribute(attributeName))) || 1);
}

export function findChild(element: Element | null | undefined, tagName: string): Element | undefined {
  return [...(element?.children ?? [])].find(child => child.tagName === tagName);
}

/** Returns the rows or columns of a table, including those in header and outline groups. */
export function listTableParts(table: Element, part: 'row' | 'column'): Element[] {
  return [...table.children].flatMap(child => {
    if (child.tagName === `table:table-${part}`) return child;
    return child.tagName.includes(part) ? listTableParts(child, part) : [];
  });
}
