import { parsePattern } from '../../grammar/parsePattern';
import type { Lemmatizer, PatternNode } from '../../grammar/types';
import { createEnglishLemmatizer } from '../../lexicon/englishInflection';
import { createSpanishLemmatizer } from '../../lexicon/spanishInflection';
import { memoizeByLanguage } from '../number/lexicon';
import { BUILDERS, type Builder } from './builders';
import { COMMON_SYNTAX, PRECEDENCES, type PrecedenceName, type SyntaxRule } from './syntax';
import { ENGLISH_SYNTAX } from './syntax.en';
import { SPANISH_SYNTAX } from './syntax.es';

export interface CompiledRule {
  node: PatternNode;
  build: Builder;
  precedence: number;
  /** Position in the syntax, which breaks ties between matches of equal length. */
  order: number;
}

/** Rules by the symbols that they can start with: words, `~lemma`s and capture types in braces. */
export type RuleIndex = Map<string, CompiledRule[]>;

export interface CompiledClass {
  node: PatternNode;
  firstSymbols: Set<string>;
  isOptional: boolean;
}

export interface CompiledSyntax {
  getClass: (name: string) => CompiledClass;
  prefixRules: RuleIndex;
  infixRules: RuleIndex;
  findLemmas: Lemmatizer;
}

/** Adds to `symbols` those that `node` can start with. Returns whether `node` can match no token. */
function collectFirstSymbols(node: PatternNode, getClass: CompiledSyntax['getClass'], symbols: Set<string>): boolean {
  switch (node.type) {
    case 'word':
    case 'slot':
      symbols.add(node.type === 'word' ? node.symbol : `{${node.typeName}}`);
      return false;
    case 'class':
      getClass(node.name).firstSymbols.forEach(symbol => symbols.add(symbol));
      return getClass(node.name).isOptional;
    case 'sequence':
      return node.children.every(child => collectFirstSymbols(child, getClass, symbols));
    case 'choice':
      return node.children.filter(child => collectFirstSymbols(child, getClass, symbols)).length > 0;
    case 'group':
    case 'optional':
      return collectFirstSymbols(node.child, getClass, symbols) || node.type === 'optional';
    default:
      return true;
  }
}

export const getCompiledSyntax = memoizeByLanguage((language): CompiledSyntax => {
  const syntax = language === 'en' ? ENGLISH_SYNTAX : SPANISH_SYNTAX;
  const patterns = { ...COMMON_SYNTAX.classes, ...syntax.classes };
  const sources = Object.values(patterns);
  const classes = new Map<string, CompiledClass>();

  function getClass(name: string): CompiledClass {
    let compiledClass = classes.get(name);
    if (!compiledClass) {
      const node = parsePattern(patterns[name] ?? '');
      const firstSymbols = new Set<string>();
      compiledClass = { node, firstSymbols, isOptional: collectFirstSymbols(node, getClass, firstSymbols) };
      classes.set(name, compiledClass);
    }
    return compiledClass;
  }

  function indexRules(index: RuleIndex, rules: readonly SyntaxRule[], precedence: number): void {
    for (const [builderName, pattern] of rules) {
      const rule = {
        node: parsePattern(pattern),
        build: BUILDERS[builderName],
        precedence,
        order: sources.push(pattern),
      };
      const symbols = new Set<string>();
      collectFirstSymbols(rule.node, getClass, symbols);
      symbols.forEach(symbol => index.get(symbol)?.push(rule) ?? index.set(symbol, [rule]));
    }
  }

  const prefixRules: RuleIndex = new Map();
  const infixRules: RuleIndex = new Map();
  indexRules(prefixRules, [...syntax.prefixRules, ...COMMON_SYNTAX.prefixRules], PRECEDENCES.atom);
  for (const name of (Object.keys(PRECEDENCES) as PrecedenceName[]).reverse()) {
    indexRules(infixRules, [...syntax.infixRules[name], ...COMMON_SYNTAX.infixRules[name]], PRECEDENCES[name]);
  }
  const lemmas = new Set(sources.join(' ').match(/(?<=~)[a-z]+/g));
  return {
    getClass,
    prefixRules,
    infixRules,
    findLemmas: (language === 'en' ? createEnglishLemmatizer : createSpanishLemmatizer)(lemmas),
  };
});
