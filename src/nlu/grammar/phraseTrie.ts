import { NO_FILTER } from '../slots/wordFeatures';
import { IGNORABLE_SYMBOL, NO_CAPTURES } from './types';
import type { Capture, PatternNode, SlotFilter, SlotType, Span } from './types';
import type { GrammarSymbol, Vocabulary } from './vocabulary';

/** What a trie needs to know about its grammar. */
export interface Definitions {
  vocabulary: Vocabulary;
  getClass: (name: string) => PatternNode;
  getSlotType: (name: string) => SlotType;
}

/** What remains to be matched. */
interface Continuation {
  /** Both are `null` at the end of the pattern. */
  node: PatternNode | null;
  next: Continuation | null;
  /** The nodes whose only item has this continuation. The alternatives of a choice share them. */
  targets: TrieNode[];
}

/** One way to reach a trie node: what it has scored and assigned, and what remains to be matched. */
interface Item {
  score: number;
  constants: readonly Capture[];
  next: Continuation;
}

interface SlotEdge extends Pick<SlotType, 'filter' | 'parse'> {
  slotName: string;
  slotType: SlotType;
  target: TrieNode;
}

interface OtherEdges {
  slots: SlotEdge[];
  /** Each `target` continues at the same token, provided that `excluded` does not match there. */
  guards: { excluded: TrieNode; target: TrieNode }[];
}

type WordEdges = Map<GrammarSymbol, TrieNode>;

export interface TrieNode {
  items: readonly Item[];
  /** Whether `expandNode` has computed the other fields from `items`. */
  isExpanded: boolean;
  words: WordEdges | null;
  otherEdges: OtherEdges | null;
  /** The best item that is complete. */
  accepted: Item | null;
}

/** The phrases that a pattern without gaps describes. Each node is expanded when a match first reaches it. */
export interface Trie {
  readonly root: TrieNode;
  /** The words with which a match can begin. */
  readonly firstSymbols: WordEdges;
  /** Those of the typed slots with which a match can begin. */
  readonly firstFilters: readonly SlotFilter[];
  /** Whether every match begins with an edge of `firstSymbols`, with no guard before it. */
  readonly startsWithWord: boolean;
  /** The chart that was searched last, and the matches in it. */
  chartId: number;
  spans: readonly Span[];
}

function createNode(items: readonly Item[]): TrieNode {
  return { items, isExpanded: false, words: null, otherEdges: null, accepted: null };
}

function createRoot(node: PatternNode): TrieNode {
  const end = { node: null, next: null, targets: [] };
  return createNode([{ score: 0, constants: NO_CAPTURES, next: { node, next: end, targets: [] } }]);
}

/** Returns a node with the items of `target`, if there is one, and an item of the other arguments. */
function addItem(
  target: TrieNode | undefined,
  score: number,
  constants: readonly Capture[],
  next: Continuation,
): TrieNode {
  if (target) return createNode([...target.items, { score, constants, next }]);
  const { targets } = next;
  for (let index = 0; index < targets.length; index++) {
    const item = targets[index]!.items[0]!;
    if (item.score === score && item.constants === constants) return targets[index]!;
  }
  const node = createNode([{ score, constants, next }]);
  next.targets = [...targets, node];
  return node;
}

function getOtherEdges(node: TrieNode): OtherEdges {
  return (node.otherEdges ??= { slots: [], guards: [] });
}

function continueItem(definitions: Definitions, source: TrieNode, item: Item): void {
  const { score, next } = item;
  if (next.node) addEdges(definitions, source, next.node, score, item.constants, next.next!);
  else if (!source.accepted || score > source.accepted.score) source.accepted = item;
}

/** Adds to `source` the edges that begin with `node`, after which an item with the last three arguments continues. */
function addEdges(
  definitions: Definitions,
  source: TrieNode,
  node: PatternNode,
  score: number,
  constants: readonly Capture[],
  next: Continuation,
): void {
  switch (node.type) {
    case 'word': {
      const symbol = definitions.vocabulary.getSymbol(node.symbol);
      const words = (source.words ??= new Map() as WordEdges);
      words.set(symbol, addItem(words.get(symbol), score + symbol.score, constants, next));
      return;
    }
    case 'sequence': {
      const { children } = node;
      let rest = next;
      for (let index = children.length - 1; index > 0; index--)
        rest = { node: children[index]!, next: rest, targets: [] };
      return addEdges(definitions, source, children[0]!, score, constants, rest);
    }
    case 'choice': {
      const { children } = node;
      for (let index = 0; index < children.length; index++)
        addEdges(definitions, source, children[index]!, score, constants, next);
      return;
    }
    case 'group':
      return addEdges(definitions, source, node.child, score, constants, next);
    case 'class':
      return addEdges(definitions, source, definitions.getClass(node.name), score, constants, next);
    case 'optional':
      addEdges(definitions, source, node.child, score, constants, next);
      return continueItem(definitions, source, { score, constants, next });
    case 'slot': {
      const { slotName } = node;
      const slotType = definitions.getSlotType(node.typeName);
      const { slots } = getOtherEdges(source);
      const edge = slots.find(slot => slot.slotName === slotName && slot.slotType === slotType);
      const target = addItem(edge?.target, score, constants, next);
      if (edge) edge.target = target;
      else slots.push({ slotName, slotType, filter: slotType.filter, parse: slotType.parse, target });
      return;
    }
    case 'exclusion':
      getOtherEdges(source).guards.push({
        excluded: createRoot(node.child),
        target: addItem(undefined, score, constants, next),
      });
      return;
    case 'constant':
      return continueItem(definitions, source, { score, constants: [...constants, node], next });
    case 'weight':
      return continueItem(definitions, source, { score: score + node.score, constants, next });
    default:
      throw new SyntaxError(`A class, modifier or exclusion cannot contain a node of type "${node.type}"`);
  }
}

export function expandNode(definitions: Definitions, node: TrieNode): void {
  const { items } = node;
  for (let index = 0; index < items.length; index++) continueItem(definitions, node, items[index]!);
  node.isExpanded = true;
}

function collectFirstEdges(
  definitions: Definitions,
  node: TrieNode,
  wordMaps: WordEdges[],
  firstFilters: SlotFilter[],
): void {
  if (!node.isExpanded) expandNode(definitions, node);
  const { words, otherEdges } = node;
  if (words) wordMaps.push(words);
  if (!otherEdges) return;
  for (const { filter } of otherEdges.slots) if (!firstFilters.includes(filter)) firstFilters.push(filter);
  for (const { target } of otherEdges.guards) collectFirstEdges(definitions, target, wordMaps, firstFilters);
}

export function createTrie(definitions: Definitions, pattern: PatternNode): Trie {
  const root = createRoot(pattern);
  const wordMaps: WordEdges[] = [];
  const firstFilters: SlotFilter[] = [];
  collectFirstEdges(definitions, root, wordMaps, firstFilters);
  const firstSymbols = wordMaps.length === 1 ? wordMaps[0]! : new Map(wordMaps.flatMap(words => [...words]));
  if (firstSymbols.has(definitions.vocabulary.getSymbol(IGNORABLE_SYMBOL))) firstFilters.push(NO_FILTER);
  const startsWithWord = !root.otherEdges && firstFilters.length === 0;
  return { root, firstSymbols, firstFilters, startsWithWord, chartId: 0, spans: [] };
}
