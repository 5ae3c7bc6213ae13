import { createNumber, createOperation, type Expression } from '../../../domain/arithmetic/calculation';
import type { PatternNode } from '../../grammar/types';
import type { ParseContext, SlotMatch, Token } from '../../types';
import { BUILDERS } from './builders';
import {
  getCompiledSyntax,
  type CompiledClass,
  type CompiledRule,
  type CompiledSyntax,
  type RuleIndex,
} from './compileSyntax';
import { parseList } from './list';
import { LITERAL_PARSERS, parseLiteral, parseSuperscript } from './literals';
import { listSymbols } from './symbols';
import { PRECEDENCES, type PrecedenceName } from './syntax';

export type ExpressionMatch = SlotMatch<Expression>;

/** A partial match of a pattern. */
interface MatchState {
  endIndex: number;
  a: readonly Expression[];
  b: readonly Expression[];
}

/** Work counters, which a parser shares with the parsers that it derives. */
interface Usage {
  operandCount: number;
  depth: number;
}

const MAX_OPERAND_COUNT = 1500;
const MAX_DEPTH = 40;
const PRECEDENCE_COUNT = Object.keys(PRECEDENCES).length;
const PLURAL_PATTERN = /^[a-z]{3,}s$/;
const NO_OPERANDS: readonly Expression[] = [];

export class ParseLimitError extends Error {}

type Continuation = (state: MatchState) => readonly MatchState[];

const NO_STATES: readonly MatchState[] = [];

const acceptState: Continuation = state => [state];

function joinStates(first: readonly MatchState[], second: readonly MatchState[]): readonly MatchState[] {
  if (first.length === 0) return second;
  return second.length === 0 ? first : [...first, ...second];
}

function captureOperands(
  state: MatchState,
  name: string,
  { value, endIndex }: SlotMatch<Expression | Expression[]>,
): MatchState {
  const operands = Array.isArray(value) ? value : [value];
  return { endIndex, a: name === 'a' ? operands : state.a, b: name === 'b' ? operands : state.b };
}

/** A memoizing precedence-climbing parser for the rules of a `CalculationSyntax`. */
export class ExpressionParser {
  private readonly syntax: CompiledSyntax;
  private readonly symbolCache: string[][] = [];
  private readonly operandCache = new Map<number, ExpressionMatch | null>();
  private readonly expressionCache = new Map<number, ExpressionMatch | null>();
  private readonly truncatedParsers = new Map<number, ExpressionParser>();

  /** `subject` is the value that a pronoun or an omitted operand refers to. */
  constructor(
    readonly tokens: readonly Token[],
    readonly context: ParseContext,
    readonly subject: Expression | null,
    private readonly usage: Usage = { operandCount: 0, depth: 0 },
  ) {
    this.syntax = getCompiledSyntax(context.language);
  }

  withSubject(subject: Expression | null): ExpressionParser {
    return subject === this.subject ? this : new ExpressionParser(this.tokens, this.context, subject, this.usage);
  }

  /** Returns the end index of the longest match of a class at `startIndex`, or `null`. */
  matchClass(name: string, startIndex: number): number | null {
    const compiledClass = this.syntax.getClass(name);
    if (!this.canStartClass(compiledClass, startIndex)) return null;
    const states = this.matchNode(compiledClass.node, { endIndex: startIndex, a: NO_OPERANDS, b: NO_OPERANDS });
    return states.length > 0 ? Math.max(...states.map(state => state.endIndex)) : null;
  }

  /** Parses operators of at least `minPrecedence`. Throws `ParseLimitError` if the input is too long or too nested. */
  parseExpression(startIndex: number, minPrecedence: number): ExpressionMatch | null {
    const key = startIndex * PRECEDENCE_COUNT + minPrecedence;
    let match = this.expressionCache.get(key);
    if (match === undefined) {
      match = this.trackUsage(() => {
        const operand = this.parseOperand(startIndex);
        return operand && this.continueExpression(operand, minPrecedence);
      });
      this.expressionCache.set(key, match);
    }
    return match;
  }

  continueExpression(operand: ExpressionMatch, minPrecedence: number): ExpressionMatch {
    let left = operand;
    while (left.endIndex < this.tokens.length) {
      const next =
        this.applyRules(this.syntax.infixRules, left.endIndex, [left.value], minPrecedence) ??
        this.parseJuxtaposition(left, minPrecedence);
      if (!next) break;
      left = next;
    }
    return left;
  }

  private trackUsage(parse: () => ExpressionMatch | null): ExpressionMatch | null {
    if (++this.usage.operandCount > MAX_OPERAND_COUNT || ++this.usage.depth > MAX_DEPTH) {
      throw new ParseLimitError(`The calculation exceeds ${MAX_OPERAND_COUNT} operand parses or depth ${MAX_DEPTH}`);
    }
    const match = parse();
    this.usage.depth -= 1;
    return match;
  }

  private getSymbols(index: number): string[] {
    return (this.symbolCache[index] ??= listSymbols(this.tokens, index, this.context));
  }

  private canStartClass({ firstSymbols, isOptional }: CompiledClass, startIndex: number): boolean {
    const symbols = this.getSymbols(startIndex);
    for (let index = 0; index < symbols.length; index++) if (firstSymbols.has(symbols[index]!)) return true;
    return isOptional;
  }

  private truncateAt(limitIndex: number): ExpressionParser {
    if (limitIndex >= this.tokens.length) return this;
    const parser =
      this.truncatedParsers.get(limitIndex) ??
      new ExpressionParser(this.tokens.slice(0, limitIndex), this.context, this.subject, this.usage);
    this.truncatedParsers.set(limitIndex, parser);
    return parser;
  }

  private parseOperand(startIndex: number): ExpressionMatch | null {
    let match = this.operandCache.get(startIndex);
    if (match === undefined) {
      const literal = parseLiteral(this.tokens, startIndex, this.context);
      const phrase = this.applyRules(this.syntax.prefixRules, startIndex, NO_OPERANDS, PRECEDENCES.clause);
      match = phrase && phrase.endIndex > (literal?.endIndex ?? 0) ? phrase : literal && this.skipCountedNoun(literal);
      this.operandCache.set(startIndex, match);
    }
    return match;
  }

  /** Extends `literal` over a plural noun that the text repeats: "3 apples plus 4 apples". */
  private skipCountedNoun(literal: ExpressionMatch): ExpressionMatch {
    const { endIndex } = literal;
    const noun = this.tokens[endIndex]?.text ?? '';
    const isCounted =
      PLURAL_PATTERN.test(noun) &&
      this.tokens.some(({ text }, index) => text === noun && index !== endIndex) &&
      !this.getSymbols(endIndex).some(symbol => this.syntax.infixRules.has(symbol)) &&
      this.parseCapture('noun', endIndex);
    return isCounted ? { ...literal, endIndex: endIndex + 1 } : literal;
  }

  /** Parses an operation that has no operator token: "2³", "2(3 + 4)", "2π". */
  private parseJuxtaposition({ value, endIndex }: ExpressionMatch, minPrecedence: number): ExpressionMatch | null {
    const exponent = parseSuperscript(this.tokens, endIndex, this.context);
    if (exponent) return { value: createOperation('power', value, exponent.value), endIndex: exponent.endIndex };
    if (
      minPrecedence > PRECEDENCES.product ||
      value === this.subject ||
      this.matchClass('adjacentFactor', endIndex) === null
    )
      return null;
    const factor = this.parseExpression(endIndex, PRECEDENCES.factor);
    const product = factor && BUILDERS.multiply(value, factor.value);
    return product && { value: product, endIndex: factor.endIndex };
  }

  private applyRules(
    ruleIndex: RuleIndex,
    startIndex: number,
    leftOperands: readonly Expression[],
    minPrecedence: number,
  ): ExpressionMatch | null {
    let best: (ExpressionMatch & { rule: CompiledRule }) | null = null;
    const symbols = this.getSymbols(startIndex);
    const initialState = { endIndex: startIndex, a: leftOperands, b: NO_OPERANDS };
    for (let symbolIndex = 0; symbolIndex < symbols.length; symbolIndex++) {
      const rules = ruleIndex.get(symbols[symbolIndex]!) ?? [];
      for (let index = 0; index < rules.length; index++) {
        const rule = rules[index]!;
        const states = rule.precedence < minPrecedence ? NO_STATES : this.matchNode(rule.node, initialState);
        if (states.length === 0) continue;
        for (const { endIndex, a, b } of states) {
          if (best && (endIndex - best.endIndex || best.rule.order - rule.order) <= 0) continue;
          const value = rule.build(...a, ...b);
          if (value) best = { value, endIndex, rule };
        }
      }
    }
    return best;
  }

  /** Matches `node` at the end of `state`, and returns the results of `matchRest` for every match. */
  private matchNode(
    node: PatternNode,
    state: MatchState,
    matchRest: Continuation = acceptState,
  ): readonly MatchState[] {
    switch (node.type) {
      case 'word':
        return this.getSymbols(state.endIndex).includes(node.symbol)
          ? matchRest({ endIndex: state.endIndex + 1, a: state.a, b: state.b })
          : NO_STATES;
      case 'class': {
        const compiledClass = this.syntax.getClass(node.name);
        return this.canStartClass(compiledClass, state.endIndex)
          ? this.matchNode(compiledClass.node, state, matchRest)
          : NO_STATES;
      }
      case 'sequence':
        return this.matchSequence(node.children, 0, state, matchRest);
      case 'choice': {
        const { children } = node;
        const symbols = this.getSymbols(state.endIndex);
        let states = NO_STATES;
        for (let index = 0; index < children.length; index++) {
          const child = children[index]!;
          const firstNode = child.type === 'sequence' ? child.children[0]! : child;
          if (firstNode.type !== 'word' || symbols.includes(firstNode.symbol))
            states = joinStates(states, this.matchNode(child, state, matchRest));
        }
        return states;
      }
      case 'group':
        return this.matchNode(node.child, state, matchRest);
      case 'optional':
        return joinStates(this.matchNode(node.child, state, matchRest), matchRest(state));
      case 'exclusion':
        return this.matchNode(node.child, state).length > 0 ? NO_STATES : matchRest(state);
      case 'inclusion':
        return this.matchNode(node.child, state).length > 0 ? matchRest(state) : NO_STATES;
      case 'constant':
        return matchRest(
          captureOperands(state, node.slotName, { value: createNumber(String(node.value)), endIndex: state.endIndex }),
        );
      case 'slot':
        return this.matchCapture(node.slotName, node.typeName, state, matchRest);
      default:
        return NO_STATES;
    }
  }

  private matchSequence(
    nodes: readonly PatternNode[],
    nodeIndex: number,
    state: MatchState,
    matchRest: Continuation,
  ): readonly MatchState[] {
    const isLast = nodeIndex === nodes.length - 1;
    return this.matchNode(
      nodes[nodeIndex]!,
      state,
      isLast ? matchRest : nextState => this.matchSequence(nodes, nodeIndex + 1, nextState, matchRest),
    );
  }

  private matchCapture(
    name: string,
    typeName: string,
    state: MatchState,
    matchRest: Continuation,
  ): readonly MatchState[] {
    const match = this.parseCapture(typeName, state.endIndex);
    if (!match) return [];
    let states = matchRest(captureOperands(state, name, match));
    if (!(typeName in PRECEDENCES)) return states;
    // The expression may have consumed the pattern's next word, as in "divide 100 entre 8". Try its prefixes.
    for (let endIndex = state.endIndex + 1; states.length === 0 && endIndex < match.endIndex; endIndex += 1) {
      if (!this.isSeparatorWord(endIndex)) continue;
      const prefix = this.truncateAt(endIndex).parseCapture(typeName, state.endIndex);
      if (prefix?.endIndex === endIndex) states = matchRest(captureOperands(state, name, prefix));
    }
    return states;
  }

  /** Whether an operand can end before `index`. "Ciento veinte" is never split into two operands. */
  private isSeparatorWord(index: number): boolean {
    return (
      !parseLiteral(this.tokens, index, this.context) ||
      this.getSymbols(index).some(symbol => this.syntax.infixRules.has(symbol))
    );
  }

  private parseCapture(typeName: string, startIndex: number): SlotMatch<Expression | Expression[]> | null {
    const { tokens, context, subject } = this;
    switch (typeName) {
      case 'subject':
        // The operand of "la mitad de la pizza" is stated, not omitted.
        return subject && this.matchClass('of', startIndex) === null ? { value: subject, endIndex: startIndex } : null;
      case 'end':
        return startIndex === tokens.length ? { value: [], endIndex: startIndex } : null;
      case 'noun': {
        const isNoun =
          tokens[startIndex]?.kind === 'word' &&
          !parseLiteral(tokens, startIndex, context) &&
          this.matchClass('operator', startIndex) === null;
        return isNoun ? { value: [], endIndex: startIndex + 1 } : null;
      }
      case 'list':
        return parseList(tokens, startIndex, context, (index, limitIndex, minPrecedence = PRECEDENCES.sum) =>
          // In "add 2 and 3 and double it" the pronoun starts a new clause, not a third item.
          (index === startIndex ? this : this.withSubject(null))
            .truncateAt(limitIndex)
            .parseExpression(index, minPrecedence),
        );
      case 'argument':
        // The exponent of "log(100)^2" applies to the function's result.
        return this.matchClass('open', startIndex) === null
          ? this.parseExpression(startIndex, PRECEDENCES.factor)
          : this.parseOperand(startIndex);
      case 'addend': {
        // In "200 plus 10% divided by 4" the rate applies first, whereas "200 + 10% × 50" adds a product.
        const factor = this.parseExpression(startIndex, PRECEDENCES.factor);
        const isRate = factor?.value.type === 'rate' && !this.getSymbols(factor.endIndex).includes('×');
        return isRate ? factor : this.parseExpression(startIndex, PRECEDENCES.product);
      }
      default: {
        const parse = LITERAL_PARSERS[typeName];
        return parse
          ? parse(tokens, startIndex, context)
          : this.parseExpression(startIndex, PRECEDENCES[typeName as PrecedenceName]);
      }
    }
  }
}
