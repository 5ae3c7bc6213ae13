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

/** Equal leaves are one object, so that patterns share their tries and spans. */
const leavesByLexeme = new Map<string, PatternNode>();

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

function endsSequence(lexeme: string | undefined): boolean {
  return lexeme === '|' || lexeme === ')' || lexeme === ']' || lexeme === '&' || lexeme === undefined;
}

function parseSequence(cursor: Cursor): PatternNode {
  if (endsSequence(cursor.lexemes[cursor.index]))
    throw new SyntaxError(`Empty alternative in pattern "${cursor.source}"`);
  const first = parsePart(cursor);
  if (endsSequence(cursor.lexemes[cursor.index])) return first;
  const children = [first];
  while (!endsSequence(cursor.lexemes[cursor.index])) children.push(parsePart(cursor));
  return { type: 'sequence', children };
}

function parseLeaf(lexeme: string): PatternNode {
  const initial = lexeme[0];
  if (initial === '<') return { type: 'class', name: lexeme.slice(1, -1) };
  if (initial === '{') return parseSlot(lexeme.slice(1, -1));
  if ((initial === '+' || initial === '-') && NUMBER_PATTERN.test(lexeme))
    return { type: 'weight', score: Number(lexeme) };
  const kind = GAP_KINDS.get(lexeme);
  return kind ? { type: 'gap', kind } : { type: 'word', symbol: foldWord(lexeme) };
}

function parsePart(cursor: Cursor): PatternNode {
  const lexeme = cursor.lexemes[cursor.index++] ?? '';
  let leaf = leavesByLexeme.get(lexeme);
  if (leaf) return leaf;
  if (lexeme === '(') return { type: 'group', child: parseGroup(cursor, ')') };
  if (lexeme === '[') return { type: 'optional', child: parseGroup(cursor, ']') };
  if (lexeme === '!') return { type: 'exclusion', child: parsePart(cursor) };
  if (lexeme === '?') return { type: 'inclusion', child: parsePart(cursor) };
  leavesByLexeme.set(lexeme, (leaf = parseLeaf(lexeme)));
  return leaf;
}

/** Parses the pattern syntax of docs/grammar.md. Throws `SyntaxError` for a malformed `source`. */
export function parsePattern(source: string): PatternNode {
  return parseGroup({ source, lexemes: source.match(LEXEME_PATTERN) ?? [], index: 0 }, undefined);
}
