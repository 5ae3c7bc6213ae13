import type { Capture, PatternNode, SlotType } from './types';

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
  words: Map<string, TrieNode>;
  slots: { slotName: string; slotType: SlotType; target: TrieNode }[];
  /** Each `target` continues at the same token, provided that `excluded` does not match there. */
  guards: { excluded: TrieNode; target: TrieNode }[];
  /** The best item that is complete. */
  accepted: Item | null;
}

/** A trie of the phrases that a pattern without gaps describes. Each node is built when a match first reaches it. */
export class TrieNode {
  private transitions: Transitions | null = null;
  private firstSymbols: ReadonlyMap<string, unknown> | null | undefined;

  private constructor(
    private readonly definitions: Definitions,
    private readonly items: Item[],
  ) {}

  static createRoot(definitions: Definitions, node: PatternNode): TrieNode {
    return new TrieNode(definitions, [{ score: 0, constants: [], next: { node, next: null } }]);
  }

  getTransitions(): Transitions {
    if (this.transitions) return this.transitions;
    const transitions: Transitions = { words: new Map(), slots: [], guards: [], accepted: null };
    for (const item of this.items) this.continueItem(item, transitions);
    return (this.transitions = transitions);
  }

  /** Returns the symbols with which a match can begin, or `null` if it can begin with a typed slot. */
  getFirstSymbols(): ReadonlyMap<string, unknown> | null {
    if (this.firstSymbols !== undefined) return this.firstSymbols;
    const { words, slots, guards } = this.getTransitions();
    const guarded = guards.map(guard => guard.target.getFirstSymbols());
    if (slots.length > 0 || guarded.includes(null)) return (this.firstSymbols = null);
    return (this.firstSymbols =
      guards.length === 0 ? words : new Map([words, ...guarded].flatMap(symbols => [...symbols!])));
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
        const target = transitions.words.get(node.symbol);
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
        const first = node.children.reduceRight<Continuation | null>(
          (rest, child) => ({ node: child, next: rest }),
          next,
        );
        return this.continueItem({ score, constants, next: first }, transitions);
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
