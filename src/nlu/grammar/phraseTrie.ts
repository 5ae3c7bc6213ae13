import { IGNORABLE_SYMBOL, type Capture, type PatternNode, type Precondition, type SlotType } from './types';

/** What a trie needs to know about its grammar. */
export interface Definitions {
  getClass: (name: string) => PatternNode;
  getSlotType: (name: string) => SlotType;
  getWordScore: (symbol: string) => number;
}

interface Continuation {
  node: PatternNode;
  next: Continuation | null;
}

/** One way to reach a trie node: what it has scored and assigned, and what remains to be matched. */
interface Item {
  score: number;
  constants: readonly Capture[];
  next: Continuation | null;
}

export interface Transitions {
  words: Map<string, TrieNode> | null;
  slots: { slotName: string; slotType: SlotType; target: TrieNode }[];
  /** Each `target` continues at the same token, provided that `excluded` does not match there. */
  guards: { excluded: TrieNode; target: TrieNode }[];
  /** Whether there are `slots` or `guards`. */
  hasOtherEdges: boolean;
  /** The best item that is complete. */
  accepted: Item | null;
}

/** What a match can begin with. */
export interface FirstSet {
  hasSymbol: (symbol: string) => boolean;
  /** A match can also begin at any token if one of these holds. */
  preconditions: readonly Precondition[];
}

const ALWAYS_TRUE: Precondition = () => true;

/** A trie of the phrases that a pattern without gaps describes. Each node is built when a match first reaches it. */
export class TrieNode {
  /** `null` until `getTransitions` is first called. */
  transitions: Transitions | null = null;
  /** `null` until `getFirstSet` is first called. */
  firstSet: FirstSet | null = null;

  private constructor(
    private readonly definitions: Definitions,
    private readonly items: Item[],
  ) {}

  static createRoot(definitions: Definitions, node: PatternNode): TrieNode {
    return new TrieNode(definitions, [{ score: 0, constants: [], next: { node, next: null } }]);
  }

  getTransitions(): Transitions {
    if (this.transitions) return this.transitions;
    const transitions: Transitions = { words: null, slots: [], guards: [], hasOtherEdges: false, accepted: null };
    for (let index = 0; index < this.items.length; index++) this.continueItem(this.items[index]!, transitions);
    transitions.hasOtherEdges = transitions.slots.length + transitions.guards.length > 0;
    return (this.transitions = transitions);
  }

  getFirstSet(): FirstSet {
    if (this.firstSet) return this.firstSet;
    const wordMaps: Map<string, TrieNode>[] = [];
    const preconditions = new Set<Precondition>();
    this.collectFirstEdges(wordMaps, preconditions);
    const symbols = wordMaps.length === 1 ? wordMaps[0]! : new Set(wordMaps.flatMap(words => [...words.keys()]));
    if (symbols.has(IGNORABLE_SYMBOL)) preconditions.add(ALWAYS_TRUE);
    return (this.firstSet = { hasSymbol: symbols.has.bind(symbols), preconditions: [...preconditions] });
  }

  private collectFirstEdges(wordMaps: Map<string, TrieNode>[], preconditions: Set<Precondition>): void {
    const { words, slots, guards } = this.getTransitions();
    if (words) wordMaps.push(words);
    for (const { slotType } of slots) preconditions.add(slotType.precondition ?? ALWAYS_TRUE);
    for (const { target } of guards) target.collectFirstEdges(wordMaps, preconditions);
  }

  private continueItem(item: Item, transitions: Transitions): void {
    const { score, constants, next } = item;
    if (next) this.addTransitions(next.node, { score, constants, next: next.next }, transitions);
    else if (!transitions.accepted || score > transitions.accepted.score) transitions.accepted = item;
  }

  /** Adds the transitions that begin with `node`, after which `item` continues. */
  private addTransitions(node: PatternNode, item: Item, transitions: Transitions): void {
    const { definitions } = this;
    const { score, constants, next } = item;
    switch (node.type) {
      case 'word': {
        const advanced = { score: score + definitions.getWordScore(node.symbol), constants, next };
        const target = (transitions.words ??= new Map<string, TrieNode>()).get(node.symbol);
        if (target) target.items.push(advanced);
        else transitions.words.set(node.symbol, new TrieNode(definitions, [advanced]));
        return;
      }
      case 'class':
        return this.addTransitions(definitions.getClass(node.name), item, transitions);
      case 'choice':
        for (const child of node.children) this.addTransitions(child, item, transitions);
        return;
      case 'sequence': {
        const { children } = node;
        let rest = next;
        for (let index = children.length - 1; index > 0; index--) rest = { node: children[index]!, next: rest };
        return this.addTransitions(children[0]!, { score, constants, next: rest }, transitions);
      }
      case 'group':
        return this.addTransitions(node.child, item, transitions);
      case 'optional':
        this.addTransitions(node.child, item, transitions);
        return this.continueItem(item, transitions);
      case 'slot': {
        const { slotName } = node;
        const slotType = definitions.getSlotType(node.typeName);
        const edge = transitions.slots.find(slot => slot.slotName === slotName && slot.slotType === slotType);
        if (edge) edge.target.items.push(item);
        else transitions.slots.push({ slotName, slotType, target: new TrieNode(definitions, [item]) });
        return;
      }
      case 'exclusion':
        transitions.guards.push({
          excluded: TrieNode.createRoot(definitions, node.child),
          target: new TrieNode(definitions, [item]),
        });
        return;
      case 'constant':
        return this.continueItem({ score, constants: [...constants, node], next }, transitions);
      case 'weight':
        return this.continueItem({ score: score + node.score, constants, next }, transitions);
      default:
        throw new SyntaxError(`A class, modifier or exclusion cannot contain a node of type "${node.type}"`);
    }
  }
}
