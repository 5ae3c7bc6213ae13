import { isAttachedToken } from '../../tokenizer';
import type { ParseContext, SlotMatch, Token } from '../../types';
import { TERMINAL_KEY, type CompiledRule, type CompiledRules, type RuleSymbol, type RuleWord } from './compileRules';
import { unifyFields, type Fields } from './fields';
import { hasTerminalAt } from './terminals';

/** What is known about one token index at which a symbol was tried. */
interface Position {
  text: string;
  hasTerminal: boolean;
  /** By symbol ID. */
  matches: (SlotMatch<Fields>[] | undefined)[];
}

export interface RuleSource {
  rules: CompiledRules;
  tokens: readonly Token[];
  context: ParseContext;
  words: RuleWord[];
  /** For each token index, the bits of the elements that no word from there on indicates. */
  absentElements: bigint[];
  positions: (Position | undefined)[];
}

const NO_MATCHES: SlotMatch<Fields>[] = [];
const NO_FIELDS: Fields = {};

export function createRuleSource(rules: CompiledRules, tokens: readonly Token[], context: ParseContext): RuleSource {
  const words = new Array<RuleWord>(tokens.length);
  const absentElements = new Array<bigint>(tokens.length);
  for (let index = tokens.length - 1, present = 0n; index >= 0; index--) {
    present |= (words[index] = rules.getWord(tokens[index]!.text)).elements;
    absentElements[index] = rules.allElements ^ present;
  }
  return { rules, tokens, context, words, absentElements, positions: new Array<Position>(tokens.length) };
}

function createPosition({ rules, tokens, context, words }: RuleSource, index: number): Position | undefined {
  const word = words[index];
  if (!word) return undefined;
  const hasTerminal = word.canStartTerminal && hasTerminalAt(tokens, index, context);
  return { text: word.text, hasTerminal, matches: new Array<undefined>(rules.symbolCount) };
}

/** Whether the words of `phrase` after the first follow the token at `index`. */
function continuesPhrase({ words }: RuleSource, index: number, phrase: readonly string[]): boolean {
  let offset = 1;
  while (offset < phrase.length && phrase[offset] === words[index + offset]?.text) offset++;
  return offset === phrase.length;
}

function startsAnyPhrase(source: RuleSource, index: number, phrases: readonly string[][]): boolean {
  return phrases.some(phrase => continuesPhrase(source, index, phrase));
}

/** Adds to `matches` each way in which the elements of `rule` from `firstElementIndex` on match at `tokenIndex`. */
function matchElements(
  source: RuleSource,
  rule: CompiledRule,
  firstElementIndex: number,
  tokenIndex: number,
  fields: Fields,
  matches: SlotMatch<Fields>[],
): void {
  const { elements } = rule;
  for (let nextIndex = firstElementIndex; nextIndex < elements.length;) {
    const element = elements[nextIndex++]!;
    const { symbol, modifier } = element;
    if (symbol) {
      const symbolMatches = matchSymbol(source, symbol, tokenIndex);
      for (let index = 0; index < symbolMatches.length; index++) {
        const match = symbolMatches[index]!;
        const value = modifier ? { end: match.value } : match.value;
        const union = fields === NO_FIELDS ? value : unifyFields(fields, value);
        if (union) matchElements(source, rule, nextIndex, match.endIndex, union, matches);
      }
    } else {
      const word = source.words[modifier === '^' ? tokenIndex - 1 : tokenIndex];
      const phrases = word && element.phrases.get(word.text);
      if (modifier === '!' || modifier === '^') {
        if (phrases && (modifier === '^' || startsAnyPhrase(source, tokenIndex, phrases))) return;
        continue;
      }
      if (phrases && (modifier !== '+' || isAttachedToken(source.tokens, tokenIndex))) {
        for (let index = 0; index < phrases.length; index++) {
          const phrase = phrases[index]!;
          if (phrase.length === 1 || continuesPhrase(source, tokenIndex, phrase))
            matchElements(source, rule, nextIndex, tokenIndex + phrase.length, fields, matches);
        }
      }
    }
    if (!element.isOptional) return;
  }

  for (let index = 0; index < matches.length; index++) if (matches[index]!.endIndex === tokenIndex) return;
  const ruleFields = rule.fields;
  const value = ruleFields && fields !== NO_FIELDS ? unifyFields(fields, ruleFields) : (ruleFields ?? fields);
  if (value) matches.push({ value, endIndex: tokenIndex });
}

function matchRules(
  source: RuleSource,
  rules: readonly CompiledRule[],
  tokenIndex: number,
  matches: SlotMatch<Fields>[],
): void {
  const absentElements = source.absentElements[tokenIndex]!;
  for (let index = 0; index < rules.length; index++) {
    const rule = rules[index]!;
    if (!(rule.requiredElements & absentElements)) matchElements(source, rule, 0, tokenIndex, NO_FIELDS, matches);
  }
}

/** Returns the matches of `symbol` at `tokenIndex`, one for each end index. */
export function matchSymbol(source: RuleSource, symbol: RuleSymbol, tokenIndex: number): readonly SlotMatch<Fields>[] {
  const position = (source.positions[tokenIndex] ??= createPosition(source, tokenIndex));
  if (!position) return NO_MATCHES;
  const cachedMatches = position.matches[symbol.id];
  if (cachedMatches) return cachedMatches;

  const { id, parseTerminal, rulesByKey } = symbol;
  if (parseTerminal) {
    const match = parseTerminal(source.tokens, tokenIndex, source.context);
    return (position.matches[id] = match ? [match] : NO_MATCHES);
  }
  const matches: SlotMatch<Fields>[] = [];
  const wordRules = rulesByKey.get(position.text);
  if (wordRules) matchRules(source, wordRules, tokenIndex, matches);
  const terminalRules = position.hasTerminal && rulesByKey.get(TERMINAL_KEY);
  if (terminalRules) matchRules(source, terminalRules, tokenIndex, matches);
  return (position.matches[id] = matches);
}
