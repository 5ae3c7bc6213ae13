import type { Language } from '../../../../contracts/language';
import { memoizeByWord } from '../../memoizeByWord';
import type { SlotParser } from '../../types';
import { getDurationLexicon } from '../duration/lexicon';
import { getNumberLexicon } from '../number/lexicon';
import type { Fields } from './fields';
import { getRulePattern, listRuleWords, parseElement, type LanguageRules, type Rule } from './ruleTable';
import { NON_INITIAL_TERMINALS, TERMINALS } from './terminals';

interface CompiledElement {
  isOptional: boolean;
  isRequired: boolean;
  modifier: string | undefined;
  symbol: RuleSymbol | null;
  /** Word sequences by their first word. */
  phrases: Map<string, string[][]>;
  /** Its bit in a set of elements, or zero if no rule has it in `requiredElements`. */
  bit: bigint;
}

export interface CompiledRule {
  elements: CompiledElement[];
  fields: Fields | undefined;
  /** The rule is tried only if each of these is in the `elements` of a remaining word. */
  requiredElements: bigint;
}

export interface RuleSymbol {
  id: number;
  parseTerminal: SlotParser<Fields> | undefined;
  /** Rules by the text of their first token, or by `TERMINAL_KEY`. */
  rulesByKey: Map<string, CompiledRule[]>;
}

export interface RuleWord {
  text: string;
  /** The bits of the elements whose presence it indicates. */
  elements: bigint;
  isFunctionWord: boolean;
  canStartTerminal: boolean;
  /** Whether it occurs in a rule or can start a terminal. */
  isKnown: boolean;
}

export interface CompiledRules extends Record<'phrase' | 'preposition' | 'connector', RuleSymbol> {
  symbolCount: number;
  allElements: bigint;
  getWord: (text: string) => RuleWord;
}

/** Stands for the first token of any terminal. No token has this text. */
export const TERMINAL_KEY = '<terminal>';

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (!values) map.set(key, [value]);
  else if (values[values.length - 1] !== value) values.push(value);
}

function indexRule({ rulesByKey }: RuleSymbol, rule: CompiledRule): void {
  const addKey = (_: unknown, key: string): void => appendValue(rulesByKey, key, rule);
  for (const { symbol, phrases, isOptional, isRequired } of rule.elements) {
    if (isOptional || isRequired) (symbol?.rulesByKey ?? phrases).forEach(addKey);
    if (isRequired) break;
  }
}

/** Links the symbols of a rule table, which must not be recursive, and indexes their rules by word. */
export function compileRules({ createRuleTable, functionWords }: LanguageRules, language: Language): CompiledRules {
  const table = createRuleTable();
  const vocabulary = new Set(listRuleWords(table));
  const functionWordSet = new Set(functionWords.split(' '));
  const elementsByKey = new Map<string, bigint>();
  let symbolCount = 0;
  let lastBit = 1n;

  const getElement = memoizeByWord((text): CompiledElement => {
    const { isOptional, isRequired, modifier, symbolName, phrases } = parseElement(text);
    const phrasesByWord = new Map<string, string[][]>();
    phrases.forEach(words => appendValue(phrasesByWord, words[0]!, words));
    const symbol = symbolName ? getSymbol(symbolName) : null;
    return { isOptional, isRequired, modifier, symbol, phrases: phrasesByWord, bit: 0n };
  });

  const getSymbol = memoizeByWord((name): RuleSymbol => {
    const symbol: RuleSymbol = { id: symbolCount++, parseTerminal: TERMINALS[name], rulesByKey: new Map() };
    const rules = table[name];
    if (rules) rules.forEach(rule => indexRule(symbol, compileRule(rule)));
    else if (!symbol.parseTerminal) throw new Error(`Unknown date-time symbol "${name}"`);
    else if (!NON_INITIAL_TERMINALS.includes(name)) symbol.rulesByKey.set(TERMINAL_KEY, []);
    return symbol;
  });

  /** A symbol is indicated by its first token, and a phrase by its last word, which is rarely a function word. */
  function getElementBit(element: CompiledElement): bigint {
    const { bit, symbol, phrases } = element;
    if (bit || symbol?.rulesByKey.size === 0) return bit;
    lastBit <<= 1n;
    const addKey = (key: string): unknown => elementsByKey.set(key, (elementsByKey.get(key) ?? 0n) | lastBit);
    symbol?.rulesByKey.forEach((_, key) => addKey(key));
    phrases.forEach(group => group.forEach(words => addKey(words[words.length - 1]!)));
    return (element.bit = lastBit);
  }

  function compileRule(rule: Rule): CompiledRule {
    const texts = getRulePattern(rule).split(' ');
    const elements = texts.map(getElement);
    let requiredElements = 0n;
    // `rulesByKey` already checks the first token.
    for (let index = texts[0]!.includes('_') ? 0 : 1; index < elements.length; index++) {
      if (elements[index]!.isRequired) requiredElements |= getElementBit(elements[index]!);
    }
    return { elements, fields: typeof rule === 'string' ? undefined : rule[1], requiredElements };
  }

  const getWord = memoizeByWord((text): RuleWord => {
    const canStartTerminal =
      /^\d/.test(text) || getNumberLexicon(language).has(text) || getDurationLexicon(language).has(text);
    return {
      text,
      elements: (elementsByKey.get(text) ?? 0n) | (canStartTerminal ? elementsByKey.get(TERMINAL_KEY)! : 0n),
      isFunctionWord: functionWordSet.has(text),
      canStartTerminal,
      isKnown: canStartTerminal || vocabulary.has(text),
    };
  });

  const roots = {
    phrase: getSymbol('phrase'),
    preposition: getSymbol('preposition'),
    connector: getSymbol('connector'),
  };
  return { ...roots, symbolCount, allElements: 2n * lastBit - 1n, getWord };
}
