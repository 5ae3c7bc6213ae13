/** Common Wingdings characters by their code in the font. */
const SYMBOLS: Partial<Record<number, string>> = {
  0x20: '\u200b',
  0x6e: '■',
  0x6f: '☐',
  0x71: '☐',
  0xa7: '▪',
  0xa8: '☐',
  0xd8: '➢',
  0xe0: '→',
  0xfc: '✓',
  0xfe: '☑',
};

/** Replaces the Private Use Area characters of symbol fonts, which the phone does not have. */
export function replaceSymbols(text: string): string {
  return text.replace(/[\ue000-\uf8ff]/g, character => SYMBOLS[character.charCodeAt(0) - 0xf000] ?? '•');
}
