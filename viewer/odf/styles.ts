import { memoizeByKey } from '../utilities';
import { parseLength } from './xml';

/** Attribute values by local name. */
export type Properties = Partial<Record<string, string>>;

const PROPERTY_GROUPS = [
  'chart',
  'drawing-page',
  'graphic',
  'paragraph',
  'section',
  'table',
  'table-cell',
  'table-column',
  'table-row',
  'text',
] as const;

/** A style with everything that it inherits. */
export interface Style extends Record<(typeof PROPERTY_GROUPS)[number], Properties> {
  masterPageName?: string;
  listStyle?: Element;
  tabStops: Properties[];
}

export interface StyleResolver {
  getStyle: (family: string, name?: string | null) => Style;
  /** Returns a named definition, such as a `list-style`, `gradient` or `master-page`. */
  findDefinition: (kind: string, name?: string | null) => Element | undefined;
}

export function readProperties(element?: Element | null): Properties {
  return Object.fromEntries(Array.from(element?.attributes ?? [], ({ localName, value }) => [localName, value]));
}

/** Later `containers` take precedence. The automatic styles of content.xml and styles.xml need separate resolvers. */
export function createStyleResolver(containers: (Element | undefined)[]): StyleResolver {
  const definitions = new Map<string, Element>();
  for (const element of containers.flatMap(container => [...(container?.children ?? [])])) {
    const { family = element.localName, name = '' } = readProperties(element);
    definitions.set(`${family}/${element.localName === 'outline-style' ? '' : name}`, element);
  }
  const findDefinition: StyleResolver['findDefinition'] = (kind, name) => definitions.get(`${kind}/${name ?? ''}`);

  function applyDefinition(style: Style, definition: Element): void {
    const inheritedFontSize = parseLength(style.text['font-size']);
    // The indents of a list take precedence over inherited ones.
    if (definition.getAttribute('style:list-style-name'))
      Object.assign(style.paragraph, { 'margin-left': undefined, 'text-indent': undefined });
    for (const group of PROPERTY_GROUPS) {
      const properties = readProperties(
        [...definition.children].find(child => child.localName === `${group}-properties`),
      );
      const fontFace = findDefinition('font-face', properties['font-name']);
      if (fontFace) properties['font-family'] = readProperties(fontFace)['font-family'];
      if (properties['font-family'])
        properties['font-family-generic'] ??= readProperties(fontFace)['font-family-generic'];
      if (properties['use-window-font-color'] === 'true') properties.color = 'inherit';
      if (inheritedFontSize && properties['font-size']?.endsWith('%'))
        properties['font-size'] = `${(inheritedFontSize * parseFloat(properties['font-size'])) / 100}px`;
      for (const [name, value] of Object.entries(properties)) {
        // A percentage margin is relative to the inherited one, and nearly always 100%.
        if (!name.startsWith('margin') || !value?.endsWith('%')) style[group][name] = value;
      }
    }
    const tabStops = definition.querySelector('tab-stops');
    if (tabStops) style.tabStops = Array.from(tabStops.children, readProperties);
    style.masterPageName = definition.getAttribute('style:master-page-name') || undefined;
    style.listStyle =
      definition.querySelector('list-style') ??
      findDefinition('list-style', definition.getAttribute('style:list-style-name')) ??
      style.listStyle;
  }

  const resolveStyle = memoizeByKey((key: string): Style => {
    const family = key.slice(0, key.indexOf('/'));
    // Iterating a set visits each added parent once, even if the chain is circular.
    const chain = new Set([definitions.get(key)]);
    for (const definition of chain)
      chain.add(findDefinition(family, definition?.getAttribute('style:parent-style-name')));
    const style = {
      ...Object.fromEntries(PROPERTY_GROUPS.map(group => [group, {}])),
      tabStops: [],
    } as unknown as Style;
    for (const definition of [...chain].reverse()) if (definition) applyDefinition(style, definition);
    return style;
  });

  return { findDefinition, getStyle: (family, name) => resolveStyle(`${family}/${name ?? ''}`) };
}
