/** Names have no namespace prefix. An empty element is reported as a start and an end. */
export interface XmlHandlers {
  onStart?: (name: string, attributes: string) => void;
  /** `text` is the character data since the last start tag, which is the content of an element without children. */
  onEnd?: (name: string, text: string) => void;
}

/** A tag, CDATA section, comment or processing instruction, with the text that follows it. */
const TOKEN_PATTERN =
  /<(?:(\/?)(?:[\w.-]+:)?([\w.-]+)(?=[\s/>])((?:[^<>"']|"[^<"]*"|'[^<']*')*)|!\[CDATA\[(.*?)]]|!--.*?--|\?.*?\?)>([^<]*)/sy;
const ENTITY_PATTERN = /&(?:#(x[\da-fA-F]+|\d+)|(amp|apos|gt|lt|quot));/g;
const CHARACTERS_BY_ENTITY: Record<string, string> = { amp: '&', apos: "'", gt: '>', lt: '<', quot: '"' };
/** Several times the longest cell. It bounds the text that is scanned again with each chunk. */
const MAX_TOKEN_LENGTH = 1_000_000;

function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(ENTITY_PATTERN, (_, code: string | undefined, name: string) =>
    code ? String.fromCodePoint(Number(`0${code}`)) : CHARACTERS_BY_ENTITY[name]!,
  );
}

/** Returns a function that finds the value of the attribute `name`, with any prefix, in the `attributes` of a tag. */
export function createAttributeReader(name: string): (attributes: string) => string | undefined {
  const pattern = new RegExp(`^(?:[^"']|"[^"]*"|'[^']*')*?[\\s:]${name}\\s*=\\s*(["'])(.*?)\\1`, 's');
  return attributes => {
    const value = pattern.exec(attributes)?.[2];
    return value && decodeEntities(value);
  };
}

/** Reports the elements of an XML document that arrives in chunks. It builds no tree, and a worker has no DOMParser. */
export class XmlScanner {
  private readonly handlers: XmlHandlers;
  private pendingXml = '';
  private text = '';
  private depth = 0;

  constructor(handlers: XmlHandlers) {
    this.handlers = handlers;
  }

  writeChunk(chunk: string): void {
    this.scanTokens(this.pendingXml + chunk, false);
    if (this.pendingXml.length > MAX_TOKEN_LENGTH) throw new Error(`XML token exceeds ${MAX_TOKEN_LENGTH} characters`);
  }

  /** Throws if the document is incomplete. */
  finishDocument(): void {
    this.scanTokens(this.pendingXml, true);
    if (this.pendingXml !== '' || this.depth !== 0) throw new Error('XML is not well-formed');
  }

  private scanTokens(input: string, isLastChunk: boolean): void {
    const { onStart, onEnd } = this.handlers;
    const xml = input.trimStart();
    let offset = 0;
    while (true) {
      TOKEN_PATTERN.lastIndex = offset;
      const match = TOKEN_PATTERN.exec(xml);
      // The text of the last token may continue in the next chunk.
      if (!match || (TOKEN_PATTERN.lastIndex === xml.length && !isLastChunk)) break;
      offset = TOKEN_PATTERN.lastIndex;
      const { 1: endSlash, 2: name, 3: attributes = '', 4: cdata = '', 5: followingText = '' } = match;
      if (name && !endSlash) {
        this.depth++;
        this.text = '';
        onStart?.(name, attributes);
      }
      if (name && (endSlash || attributes.endsWith('/'))) {
        this.depth--;
        onEnd?.(name, this.text);
      }
      this.text += cdata + decodeEntities(followingText);
    }
    this.pendingXml = xml.slice(offset);
  }
}
