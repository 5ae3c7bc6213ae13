import type { Fields } from './fields';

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

export interface Element {
  isOptional: boolean;
  /** Whether every match of its rule has a token that this element consumes. */
  isRequired: boolean;
  modifier: string | undefined;
  symbolName: string | undefined;
  phrases: string[][];
}

const ELEMENT_PATTERN = /^(?:<(end:)?(\w+)>|([+!^])?(.+?))(\?)?$/;

export function parseElement(text: string): Element {
  const match = ELEMENT_PATTERN.exec(text) ?? [];
  const modifier = match[1] ?? match[3];
  const isOptional = Boolean(match[5]);
  return {
    isOptional,
    isRequired: !isOptional && modifier !== '!' && modifier !== '^',
    modifier,
    symbolName: match[2],
    phrases: match[4]?.split('|').map(phrase => (phrase.includes('_') ? phrase.split('_') : [phrase])) ?? [],
  };
}

export function getRulePattern(rule: Rule): string {
  return typeof rule === 'string' ? rule : rule[0];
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
