import { memoizeByWord } from '../memoizeByWord';
import { IGNORABLE_SYMBOL, type PatternNode, type WordRole } from './types';

/** Estimated frequencies, relative to that of a content word. */
const COMMON_WORD_FREQUENCY = 25;
const LEMMA_FREQUENCY = 2;
/** Further requirements enlarge the index more than they prune. */
const MAX_COUNT_PER_PATTERN = 4;

/** Symbols of which every match of a pattern contains one, in ascending order. */
export type Requirement = readonly string[];

/** Returns the symbol that an utterance has if it passes the filter of a slot type. */
export function getSlotSymbol(typeName: string): string {
  return `{${typeName}}`;
}

/** Returns a function that lists sets of slot types. Every match of a pattern contains a slot of each set. */
export function createSlotTypeLister(getClass: (name: string) => PatternNode): (root: PatternNode) => string[][] {
  const listClassTypes = memoizeByWord(name => listTypes(getClass(name)));

  function listTypes(node: PatternNode): string[][] {
    switch (node.type) {
      case 'slot':
        return [[node.typeName]];
      case 'class':
        return listClassTypes(node.name);
      case 'group':
      case 'inclusion':
        return listTypes(node.child);
      case 'sequence':
        return node.children.flatMap(listTypes);
      case 'choice':
        if (node.children.some(child => listTypes(child).length === 0)) return [];
        return [[...new Set(node.children.flatMap(child => listTypes(child)[0]!))].sort()];
      default:
        return [];
    }
  }

  return listTypes;
}

/** Returns a function that lists the requirements of a pattern, the rarest first. */
export function createRequirementLister(
  getClass: (name: string) => PatternNode,
  roles: ReadonlyMap<string, WordRole>,
): (root: PatternNode) => Requirement[] {
  const requirementsByNode = new Map<PatternNode, Requirement[]>();

  function estimateFrequency(symbols: Requirement): number {
    return symbols.reduce((sum, symbol) => {
      if (symbol.startsWith('~')) return sum + LEMMA_FREQUENCY;
      return sum + ((roles.get(symbol) ?? 'topic') === 'topic' ? 1 : COMMON_WORD_FREQUENCY);
    }, 0);
  }

  function sortByFrequency(requirements: readonly Requirement[]): Requirement[] {
    return [...requirements].sort((left, right) => estimateFrequency(left) - estimateFrequency(right));
  }

  /** A choice requires the union of one requirement of each alternative: of the first, the rarest or the last. */
  function combineAlternatives(alternatives: readonly Requirement[][]): Requirement[] {
    if (alternatives.some(requirements => requirements.length === 0)) return [];
    const createUnion = (selectRequirement: (requirements: Requirement[]) => Requirement): Requirement =>
      [...new Set(alternatives.flatMap(selectRequirement))].sort();
    const firstUnion = createUnion(list => list[0]!);
    if (alternatives.every(requirements => requirements.length === 1)) return [firstUnion];
    return [firstUnion, createUnion(list => sortByFrequency(list)[0]!), createUnion(list => list.at(-1)!)];
  }

  function collectRequirements(node: PatternNode): Requirement[] {
    switch (node.type) {
      case 'word':
        // Tokens get this symbol only after the index is searched.
        return node.symbol === IGNORABLE_SYMBOL ? [] : [[node.symbol]];
      case 'sequence':
        return node.children.flatMap(collectRequirements);
      case 'choice':
        if (!requirementsByNode.has(node))
          requirementsByNode.set(node, combineAlternatives(node.children.map(collectRequirements)));
        return requirementsByNode.get(node)!;
      case 'group':
      case 'inclusion':
        return collectRequirements(node.child);
      case 'class':
        return collectRequirements(getClass(node.name));
      case 'exclusion':
        return node.child.type === 'exclusion' ? collectRequirements(node.child.child) : [];
      default:
        return [];
    }
  }

  return root => {
    const kept: Requirement[] = [];
    for (const symbols of sortByFrequency(collectRequirements(root))) {
      const isImplied = kept.some(subset => subset.every(symbol => symbols.includes(symbol)));
      if (!isImplied) kept.push(symbols);
    }
    return kept.slice(0, MAX_COUNT_PER_PATTERN);
  };
}
