import { foldText } from '../../domain/text';
import type { GapKind, PatternNode } from './types';

/** An innermost pair of brackets is one lexeme. */
const LEXEME_PATTERN = /\([^()[\]]+\)|\[[^()[\]]+\]|[()[\]|&!?]|[^\s()[\]|&!?]+/g;
const UNFOLDED_PATTERN = /[^a-z~]/;
const NUMBER_PATTERN = /^[+-]?\d+(\.\d+)?$/;
const GAP_KINDS = new Map<string, GapKind>([
  ['^', 'strict'],
  ['$', 'strict'],
  ['_', 'strict'],
  ['...', 'loose'],
  ['*', 'any'],
]);

/** Equal lexemes are one node, so that patterns share their tries and spans. `null` ends a sequence. */
const nodesByLexeme = new Map<string, PatternNode | null>(['|', '&', ')', ']', ''].map(lexeme => [lexeme, null]));

/** Brackets whose contents are parsed on first use. */
class DeferredGroup {
  private parsedChild: PatternNode | null = null;

  constructor(
    readonly type: 'group' | 'optional',
    private readonly source: string,
  ) {}

  get child(): PatternNode {
    return (this.parsedChild ??= parsePattern(this.source));
  }
}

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

function parseChoice(cursor: Cursor, closingLexeme: string | undefined): PatternNode {
  const children: PatternNode[] = [];
  let separator: string | undefined;
  do {
    let child = parseSequence(cursor);
    separator = cursor.lexemes[cursor.index++];
    if (separator === '&') {
      child = createPermutation(child, parseSequence(cursor));
      separator = cursor.lexemes[cursor.index++];
    }
    children.push(child);
  } while (separator === '|');
  if (separator !== closingLexeme) throw new SyntaxError(`Unbalanced brackets in pattern "${cursor.source}"`);
  return children.length === 1 ? children[0]! : { type: 'choice', children };
}

function createPermutation(first: PatternNode, second: PatternNode): PatternNode {
  return {
    type: 'choice',
    children: [
      { type: 'sequence', children: [first, second] },
      { type: 'sequence', children: [second, first] },
    ],
  };
}

function throwMissingPart({ source }: Cursor): never {
  throw new SyntaxError(`Empty alternative or missing operand in pattern "${source}"`);
}

function parseSequence(cursor: Cursor): PatternNode {
  const first = parsePart(cursor) ?? throwMissingPart(cursor);
  const second = parsePart(cursor);
  if (!second) return first;
  const children = [first, second];
  for (let part = parsePart(cursor); part; part = parsePart(cursor)) children.push(part);
  return { type: 'sequence', children };
}

function parseLexeme(lexeme: string): PatternNode {
  const initial = lexeme[0];
  if (initial === '(') return new DeferredGroup('group', lexeme.slice(1, -1));
  if (initial === '[') return new DeferredGroup('optional', lexeme.slice(1, -1));
  if (initial === '<') return { type: 'class', name: lexeme.slice(1, -1) };
  if (initial === '{') return parseSlot(lexeme.slice(1, -1));
  if ((initial === '+' || initial === '-') && NUMBER_PATTERN.test(lexeme))
    return { type: 'weight', score: Number(lexeme) };
  const kind = GAP_KINDS.get(lexeme);
  return kind ? { type: 'gap', kind } : { type: 'word', symbol: foldWord(lexeme) };
}

/** Returns `null`, and consumes nothing, at the end of a sequence. */
function parsePart(cursor: Cursor): PatternNode | null {
  const lexeme = cursor.lexemes[cursor.index] ?? '';
  let node = nodesByLexeme.get(lexeme);
  if (node === null) return null;
  cursor.index++;
  if (node) return node;
  if (lexeme === '(') return { type: 'group', child: parseChoice(cursor, ')') };
  if (lexeme === '[') return { type: 'optional', child: parseChoice(cursor, ']') };
  if (lexeme === '!' || lexeme === '?')
    return { type: lexeme === '!' ? 'exclusion' : 'inclusion', child: parsePart(cursor) ?? throwMissingPart(cursor) };
  nodesByLexeme.set(lexeme, (node = parseLexeme(lexeme)));
  return node;
}

/**
 * Parses the pattern syntax of docs/grammar.md. Throws `SyntaxError` for a malformed `source`; for an innermost group,
 * when its `child` is first read.
 */
export function parsePattern(source: string): PatternNode {
  return parseChoice({ source, lexemes: source.match(LEXEME_PATTERN) ?? [], index: 0 }, undefined);
}
