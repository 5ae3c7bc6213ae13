import { getRulePattern, parseElement, type Element, type Rule, type RuleTable } from './ruleTable';
import { NON_INITIAL_TERMINALS } from './terminals';

interface Anchor {
  words: string[];
  /** The length of the shortest word, or 1 if one is a function word. */
  rarity: number;
}

const SUFFICIENT_RARITY = 3;

/** Returns words of which every match of `rootName` contains one, unless it contains a number or a duration. */
export function listAnchorWords(table: RuleTable, rootName: string, functionWords: ReadonlySet<string>): string[] {
  const anchors = new Map<string, Anchor>();
  const getRarity = (word: string): number => (functionWords.has(word) ? 1 : word.length);
  const selectRarerWord = (first: string, second: string): string =>
    getRarity(second) >= getRarity(first) ? second : first;

  function getElementAnchor({ symbolName, phrases }: Element): Anchor {
    if (symbolName) return getSymbolAnchor(symbolName);
    const words = phrases.map(phrase => phrase.reduce(selectRarerWord));
    return { words, rarity: Math.min(...words.map(getRarity)) };
  }

  function getRuleAnchor(rule: Rule): Anchor {
    const texts = getRulePattern(rule).split(' ');
    let best: Anchor = { words: [], rarity: 0 };
    for (let index = texts.length - 1; index >= 0 && best.rarity < SUFFICIENT_RARITY; index--) {
      const element = parseElement(texts[index]!);
      if (!element.isRequired) continue;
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
