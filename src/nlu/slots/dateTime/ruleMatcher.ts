import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { ParseContext, SlotMatch, SlotParser, Token } from '../../types';
import { getDurationLexicon } from '../duration/lexicon';
import { getNumberLexicon } from '../number/lexicon';
import { unifyFields, type Fields } from './fields';
import { hasTerminalAt, NON_INITIAL_TERMINALS, TERMINALS } from './terminals';

/**
 * A pattern, with the fields that it adds. Spaces separate its elements:
 * `a|b_c` is the word "a" or the words "b c", `<name>` is a symbol, `<end:name>` stores the symbol as the end of a
 * range, and a trailing `?` makes an element optional. `+a` follows the previous token without a space.
 * `!a|b` excludes the next words and `^a|b` the previous one; neither consumes a token.
 */
export type Rule = string | [pattern: string, fields: Fields];

/** Rules by symbol name. Of two rules that match the same tokens, the earlier one applies. */
export type RuleTable = Record<string, Rule[]>;

export interface LanguageRules {
  /** The table defines `phrase`, the `preposition` that may lead the first phrase, and the `connector` between two. */
  createRuleTable: () => RuleTable;
  /** Matches a token that starts a new clause. */
  boundaryPattern: RegExp;
  /** Frequent words that can start a phrase but never complete one, separated by spaces. */
  functionWords: string;
}

interface Element {
  isOptional: boolean;
  modifier?: string;
  symbolName?: string;
  /** Word sequences by their first word. */
  phrases: Map<string, string[][]>;
}

interface CompiledRule {
  elements: Element[];
  fields?: Fields;
}

interface Anchor {
  words: string[];
  /** The length of the shortest word, or 1 if one is a function word. */
  rarity: number;
}

/** Rules by the text of their first token. */
type RuleIndex = Map<string, CompiledRule[]>;

export type RuleIndexGetter = (symbolName: string) => RuleIndex;

export interface RuleSource {
  tokens: readonly Token[];
  context: ParseContext;
  getRuleIndex: RuleIndexGetter;
  /** Matches by token index and symbol name. */
  cache: Map<string, SlotMatch<Fields>[]>[];
  /** Results of `hasTerminalAt` by token index. */
  terminalFlags: boolean[];
}

/** Index key of the rules that start with a terminal. No token has this text. */
const TERMINAL_KEY = '<terminal>';
const ELEMENT_PATTERN = /^(?:<(end:)?(\w+)>|([+!^])?(.+?))(\?)?$/;
const NO_MATCHES: SlotMatch<Fields>[] = [];
const NO_FIELDS: Fields = {};
const SUFFICIENT_RARITY = 3;

const elementsByText = new Map<string, Element>();

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (!values) map.set(key, [value]);
  else if (values[values.length - 1] !== value) values.push(value);
}

function compileElement(text: string): Element {
  const match = ELEMENT_PATTERN.exec(text) ?? [];
  const phrases = new Map<string, string[][]>();
  match[4]?.split('|').forEach(phrase => {
    const words = phrase.split('_');
    appendValue(phrases, words[0] ?? '', words);
  });
  return { isOptional: Boolean(match[5]), modifier: match[1] ?? match[3], symbolName: match[2], phrases };
}

function getElement(text: string): Element {
  let element = elementsByText.get(text);
  if (!element) elementsByText.set(text, (element = compileElement(text)));
  return element;
}

function getRulePattern(rule: Rule): string {
  return typeof rule === 'string' ? rule : rule[0];
}

/** Returns a function that compiles each symbol of `table` on its first use. */
export function createRuleIndexGetter(table: RuleTable): RuleIndexGetter {
  const indexes = new Map<string, RuleIndex>();
  return function getRuleIndex(symbolName) {
    const cachedIndex = indexes.get(symbolName);
    if (cachedIndex) return cachedIndex;
    const rules = table[symbolName];
    if (!rules) throw new Error(`Unknown date-time symbol "${symbolName}"`);
    const index: RuleIndex = new Map();
    for (const rule of rules) {
      const elements = getRulePattern(rule).split(' ').map(getElement);
      const compiledRule = { elements, fields: typeof rule === 'string' ? undefined : rule[1] };
      const addKey = (_: unknown, key: string): void => appendValue(index, key, compiledRule);
      for (const { symbolName: firstName, modifier, phrases, isOptional } of elements) {
        if (modifier === '!' || modifier === '^') continue;
        if (!firstName) phrases.forEach(addKey);
        else if (TERMINALS[firstName]) addKey(null, TERMINAL_KEY);
        else getRuleIndex(firstName).forEach(addKey);
        if (!isOptional) break;
      }
    }
    indexes.set(symbolName, index);
    return index;
  };
}

export function listRulePatterns(table: RuleTable): string[] {
  return Object.values(table).flatMap(rules => rules.map(getRulePattern));
}

export function listRuleWords(table: RuleTable): string[] {
  return (
    listRulePatterns(table)
      .join(' ')
      .replace(/<[^>]+>/g, '')
      .match(/[a-z@]+/g) ?? []
  );
}

/** Returns words of which every match of `rootName` contains one, unless it contains a number or a duration. */
export function listAnchorWords(table: RuleTable, rootName: string, functionWords: ReadonlySet<string>): string[] {
  const anchors = new Map<string, Anchor>();
  const getRarity = (word: string): number => (functionWords.has(word) ? 1 : word.length);
  const selectRarerWord = (first: string, second: string): string =>
    getRarity(second) >= getRarity(first) ? second : first;

  function getElementAnchor({ symbolName, phrases }: Element): Anchor {
    if (symbolName) return getSymbolAnchor(symbolName);
    const words = [...phrases.values()].flat().map(phrase => phrase.reduce(selectRarerWord));
    return { words, rarity: Math.min(...words.map(getRarity)) };
  }

  function getRuleAnchor(rule: Rule): Anchor {
    const texts = getRulePattern(rule).split(' ');
    let best: Anchor = { words: [], rarity: 0 };
    for (let index = texts.length - 1; index >= 0 && best.rarity < SUFFICIENT_RARITY; index--) {
      const element = getElement(texts[index]!);
      if (element.isOptional || element.modifier === '!' || element.modifier === '^') continue;
      const anchor = getElementAnchor(element);
      if (anchor.rarity >= best.rarity) best = anchor;
    }
    return best;
  }

  function getSymbolAnchor(symbolName: string): Anchor {
    const rules = table[symbolName];
    if (!rules) return { words: [], rarity: NON_INITIAL_TERMINALS.includes(symbolName) ? 0 : Infinity };
    let anchor = anchors.get(symbolName);
    if (!anchor) {
      anchors.set(symbolName, (anchor = { words: [], rarity: Infinity }));
      for (const { words, rarity } of rules.map(getRuleAnchor)) {
        anchor.words.push(...words);
        anchor.rarity = Math.min(anchor.rarity, rarity);
      }
    }
    return anchor;
  }

  return getSymbolAnchor(rootName).words;
}

export function canStartTerminal({ kind, text }: Token, { language }: ParseContext): boolean {
  return kind === 'number' || getNumberLexicon(language).has(text) || getDurationLexicon(language).has(text);
}

function hasWordsAt(tokens: readonly Token[], index: number, words: readonly string[]): boolean {
  return words.every((word, offset) => word === getTokenText(tokens, index + offset));
}

/** Adds to `matches` each way in which the elements of `rule` from `elementIndex` on match at `tokenIndex`. */
function matchElements(
  source: RuleSource,
  rule: CompiledRule,
  elementIndex: number,
  tokenIndex: number,
  fields: Fields,
  matches: SlotMatch<Fields>[],
): void {
  const element = rule.elements[elementIndex];
  if (!element) {
    const value = rule.fields ? unifyFields(fields, rule.fields) : fields;
    if (value && !matches.some(match => match.endIndex === tokenIndex)) matches.push({ value, endIndex: tokenIndex });
    return;
  }
  const { tokens } = source;
  const { symbolName, modifier } = element;
  if (symbolName) {
    const symbolMatches = matchSymbol(source, symbolName, tokenIndex);
    for (let index = 0; index < symbolMatches.length; index++) {
      const match = symbolMatches[index]!;
      const value = modifier ? { end: match.value } : match.value;
      const union = fields === NO_FIELDS ? value : unifyFields(fields, value);
      if (union) matchElements(source, rule, elementIndex + 1, match.endIndex, union, matches);
    }
  } else {
    const phrases = element.phrases.get(getTokenText(tokens, modifier === '^' ? tokenIndex - 1 : tokenIndex));
    if (modifier === '!' || modifier === '^') {
      const isExcluded = phrases?.some(words => modifier === '^' || hasWordsAt(tokens, tokenIndex, words));
      if (!isExcluded) matchElements(source, rule, elementIndex + 1, tokenIndex, fields, matches);
    } else if (phrases && (modifier !== '+' || isAttachedToken(tokens, tokenIndex))) {
      for (let index = 0; index < phrases.length; index++) {
        const words = phrases[index]!;
        if (words.length === 1 || hasWordsAt(tokens, tokenIndex, words)) {
          matchElements(source, rule, elementIndex + 1, tokenIndex + words.length, fields, matches);
        }
      }
    }
  }
  if (element.isOptional) matchElements(source, rule, elementIndex + 1, tokenIndex, fields, matches);
}

function matchRules(
  source: RuleSource,
  rules: readonly CompiledRule[],
  tokenIndex: number,
  matches: SlotMatch<Fields>[],
): void {
  for (let index = 0; index < rules.length; index++)
    matchElements(source, rules[index]!, 0, tokenIndex, NO_FIELDS, matches);
}

/** Returns the matches of a symbol at `tokenIndex`, one for each end index. */
export function matchSymbol(source: RuleSource, symbolName: string, tokenIndex: number): SlotMatch<Fields>[] {
  const token = source.tokens[tokenIndex];
  if (!token) return NO_MATCHES;
  const cache = (source.cache[tokenIndex] ??= new Map<string, SlotMatch<Fields>[]>());
  const cachedMatches = cache.get(symbolName);
  if (cachedMatches) return cachedMatches;

  const matches: SlotMatch<Fields>[] = [];
  const parseTerminal: SlotParser<Fields> | undefined = TERMINALS[symbolName];
  if (parseTerminal) {
    const match = parseTerminal(source.tokens, tokenIndex, source.context);
    if (match) matches.push(match);
  } else {
    const index = source.getRuleIndex(symbolName);
    const wordRules = index.get(token.text);
    if (wordRules) matchRules(source, wordRules, tokenIndex, matches);
    const terminalRules = index.get(TERMINAL_KEY);
    if (terminalRules) {
      const { tokens, context, terminalFlags } = source;
      terminalFlags[tokenIndex] ??= canStartTerminal(token, context) && hasTerminalAt(tokens, tokenIndex, context);
      if (terminalFlags[tokenIndex]) matchRules(source, terminalRules, tokenIndex, matches);
    }
  }
  cache.set(symbolName, matches);
  return matches;
}
