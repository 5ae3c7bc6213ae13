import { foldText } from '../../domain/text';
import type { GapKind, PatternNode } from './types';

const LEXEME_PATTERN = /[()[\]|&!?]|[^\s()[\]|&!?]+/g;
const UNFOLDED_PATTERN = /[^a-z~]/;
const NUMBER_PATTERN = /^[+-]?\d+(\.\d+)?$/;
const GAP_KINDS = new Map<string, GapKind>([
  ['^', 'strict'],
  ['$', 'strict'],
  ['_', 'strict'],
  ['...', 'loose'],
  ['*', 'any'],
]);

interface Cursor {
  source: string;
  lexemes: string[];
  index: number;
}

/** Returns `word` as the tokenizer spells it. */
export function foldWord(word: string): string {
  return UNFOLDED_PATTERN.test(word) ? foldText(word).replaceAll("'", '') : word;
}

function parseSlot(declaration: string): PatternNode {
  const [slotName = '', argument = slotName] = declaration.split(/[:=]/);
  if (declaration.includes('=')) {
    const isLiteral = argument === 'true' || argument === 'false' || NUMBER_PATTERN.test(argument);
    return { type: 'constant', slotName, value: isLiteral ? (JSON.parse(argument) as number | boolean) : argument };
  }
  return argument === 'strict' || argument === 'name' || argument === 'phrase' || argument === 'text'
    ? { type: 'gap', kind: argument, slotName }
    : { type: 'slot', slotName, typeName: argument };
}

function parseGroup(cursor: Cursor, closingLexeme: string | undefined): PatternNode {
  const children = [parseAlternative(cursor)];
  while (cursor.lexemes[cursor.index] === '|') {
    cursor.index++;
    children.push(parseAlternative(cursor));
  }
  if (cursor.lexemes[cursor.index++] !== closingLexeme) {
    throw new SyntaxError(`Unbalanced brackets in pattern "${cursor.source}"`);
  }
  return children.length === 1 ? children[0]! : { type: 'choice', children };
}

function parseAlternative(cursor: Cursor): PatternNode {
  const first = parseSequence(cursor);
  if (cursor.lexemes[cursor.index] !== '&') return first;
  cursor.index++;
  const second = parseSequence(cursor);
  return {
    type: 'choice',
    children: [
      { type: 'sequence', children: [first, second] },
      { type: 'sequence', children: [second, first] },
    ],
  };
}

function parseSequence(cursor: Cursor): PatternNode {
  const children: PatternNode[] = [];
  while (!'|&)]'.includes(cursor.lexemes[cursor.index] ?? '')) children.push(parsePart(cursor));
  if (children.length === 0) throw new SyntaxError(`Empty alternative in pattern "${cursor.source}"`);
  return children.length === 1 ? children[0]! : { type: 'sequence', children };
}

function parsePart(cursor: Cursor): PatternNode {
  const lexeme = cursor.lexemes[cursor.index++] ?? '';
  switch (lexeme[0]) {
    case '(':
      return { type: 'group', child: parseGroup(cursor, ')') };
    case '[':
      return { type: 'optional', child: parseGroup(cursor, ']') };
    case '!':
      return { type: 'exclusion', child: parsePart(cursor) };
    case '?':
      return { type: 'inclusion', child: parsePart(cursor) };
    case '<':
      return { type: 'class', name: lexeme.slice(1, -1) };
    case '{':
      return parseSlot(lexeme.slice(1, -1));
    case '+':
    case '-':
      if (NUMBER_PATTERN.test(lexeme)) return { type: 'weight', score: Number(lexeme) };
  }
  const kind = GAP_KINDS.get(lexeme);
  return kind ? { type: 'gap', kind } : { type: 'word', symbol: foldWord(lexeme) };
}

/** Parses the pattern syntax of docs/grammar.md. Throws `SyntaxError` for a malformed `source`. */
export function parsePattern(source: string): PatternNode {
  return parseGroup({ source, lexemes: source.match(LEXEME_PATTERN) ?? [], index: 0 }, undefined);
}
