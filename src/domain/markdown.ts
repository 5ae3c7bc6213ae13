import { lexer, type MarkedToken, type Token } from 'marked';

function getTokensText(tokens: Token[], separator = ''): string {
  return (tokens as MarkedToken[]).map(getTokenText).filter(Boolean).join(separator);
}

function getTokenText(token: MarkedToken): string {
  switch (token.type) {
    case 'list':
      return getTokensText(token.items, '\n');
    case 'blockquote':
    case 'list_item':
      return getTokensText(token.tokens, '\n');
    case 'table':
      return [token.header, ...token.rows]
        .map(cells => cells.map(cell => getTokensText(cell.tokens)).join(', '))
        .join('\n');
    case 'br':
      return '\n';
    default:
      if ('tokens' in token && token.tokens) return getTokensText(token.tokens);
      return 'text' in token ? token.text : '';
  }
}

/** Returns the words of `markdown` without its markup and URLs, one block per line. */
export function convertMarkdownToText(markdown: string): string {
  return getTokensText(lexer(markdown), '\n');
}
