import type { WordClasses } from '../../grammar/types';
import type { BuilderName } from './builders';

/**
 * A builder and its pattern, in the syntax of docs/grammar.md without gaps. The captures `a` and `b` are the builder's
 * operands, and `_` is discarded. A capture's type is a precedence level or a case of `parseCapture`.
 */
export type SyntaxRule = readonly [builderName: BuilderName, pattern: string];

export const PRECEDENCES = { clause: 0, sum: 1, product: 2, factor: 3, atom: 4 } as const;
export type PrecedenceName = keyof typeof PRECEDENCES;

/** Of the rules that match at one position the longest wins, and then the first. */
export interface CalculationSyntax {
  /**
   * The parser itself reads `carrier`, `result`, `then`, `equals`, `divisible`, `adjacentFactor` and `operator`. The last lists the words
   * that must not remain outside a calculation.
   */
  classes: WordClasses;
  /** Rules that start an operand. */
  prefixRules: readonly SyntaxRule[];
  /** Rules that continue the operand on their left, which they receive as `a`. */
  infixRules: Record<PrecedenceName, readonly SyntaxRule[]>;
}

/** Names for the symbols that the pattern syntax reserves, and one spelling for each operator. */
export const SYMBOL_NAMES = new Map(
  Object.entries({
    '(': '⟨',
    '[': '⟨',
    '{': '⟨',
    ')': '⟩',
    ']': '⟩',
    '}': '⟩',
    '*': '×',
    '·': '×',
    '⋅': '×',
    '✕': '×',
    '✖': '×',
    '÷': '/',
    '➗': '/',
    '⁄': '/',
    '−': '-',
    '–': '-',
    '➖': '-',
    '➕': '+',
    '^': '↑',
    '!': '‼',
    '?': '¿',
    '|': '∣',
  }),
);

/** Mathematical notation, which every language shares. */
export const COMMON_SYNTAX: CalculationSyntax = {
  classes: {
    adjacentFactor: '<open> | √ | π | pi | sqrt',
    symbol: '+ | × | / | ↑ | √ | ∛ | % | ⟨ | ⟩ | π | ² | ³ | x | pi | sqrt | cos | tan | log | ln | mod | factorial',
  },
  prefixRules: [
    ['identity', '<open> {a:clause} (<close> | {_:end})'],
    ['identity', ', !<sign> {a:atom}'],
    ['negate', '<sign> {a:factor}'],
    ['pi', 'π | pi'],
    ['euler', 'e !{_:numeral}'],
    ['root', '(√ | sqrt) [<of>] {a:argument} {b=2}'],
    ['root', '(∛ | cbrt | ³ √) {a:argument} {b=3}'],
    ['absolute', '∣ {a:sum} ∣ | abs {a:argument}'],
    ['factorial', 'factorial [<of>] {a:argument}'],
    ['sin', '<sine> [<of>] {a:argument} [<degrees>]'],
    ['cos', '<cosine> [<of>] {a:argument} [<degrees>]'],
    ['tan', '<tangent> [<of>] {a:argument} [<degrees>]'],
    ['ln', '<naturalLog> [<of>] {a:argument}'],
    ['log', '<log> ([<of>] {a:argument} ({b=10} | <base> {b:atom}) | [<base>] {b:numeral} [<of>] {a:argument})'],
  ],
  infixRules: {
    clause: [],
    sum: [
      ['add', '<plus> {b:addend}'],
      ['subtract', '<minus> {b:addend}'],
    ],
    product: [
      ['multiply', '<times> {b:factor}'],
      ['divide', '<dividedBy> {b:factor}'],
      ['remainder', '(mod | modulo | modulus) {b:factor}'],
    ],
    factor: [
      ['power', '(↑ | × ×) [+] {b:factor}'],
      ['partOf', '<of> {b:factor}'],
    ],
    atom: [
      ['rate', '<percent>'],
      ['factorial', '‼ | factorial'],
    ],
  },
};
