import { AnchorIndex } from './anchorIndex';
import { buildGrammarIndex, type GrammarIndex } from './grammarIndex';
import { assignRoles, createClassGetter, splitWords } from './grammarSources';
import { createKeywordFinder } from './misspellings';
import { parsePattern } from './parsePattern';
import { TrieNode, type Definitions } from './phraseTrie';
import { ENGINE_CLASS_NAMES } from './types';
import type {
  Gap,
  Grammar,
  Lemmatizer,
  Lexicon,
  PatternNode,
  Precondition,
  Rule,
  SlotType,
  SlotTypes,
  WordRole,
} from './types';

const CONTENT_WORD_SCORE = 1;
const MINOR_WORD_SCORE = 0.4;
const WORD_PATTERN = /^[a-z]+$/;

export type Step =
  | Gap
  | Extract<PatternNode, { type: 'constant' | 'weight' }>
  /** A word, class, typed slot or group without gaps. It covers adjacent tokens. */
  | { type: 'part'; root: TrieNode; isIncluded: boolean }
  | { type: 'branch'; alternatives: Step[][] };

export interface Pattern {
  id: number;
  rule: Rule;
  root: PatternNode;
  /** That of the rule, and those of the slot types that every match contains. */
  preconditions: readonly Precondition[];
  program: Program | null;
}

export interface Program {
  steps: Step[];
  /** Parts without which the pattern cannot match. They are looked for before it is aligned. */
  requiredParts: TrieNode[];
  maxWeight: number;
  modifiers: TrieNode | null;
}

function containsGap(node: PatternNode): boolean {
  if ('children' in node) return node.children.some(containsGap);
  return 'child' in node ? containsGap(node.child) : node.type === 'gap';
}

function findRequiredParts(steps: readonly Step[]): TrieNode[] {
  return steps.flatMap(step => {
    if (step.type !== 'branch') return step.type === 'part' ? [step.root] : [];
    return step.alternatives
      .map(findRequiredParts)
      .reduce((common, parts) => common.filter(part => parts.includes(part)));
  });
}

function sumMaxWeight(steps: readonly Step[]): number {
  return steps.reduce((sum, step) => {
    if (step.type === 'branch') return sum + Math.max(...step.alternatives.map(sumMaxWeight));
    return step.type === 'weight' ? sum + step.score : sum;
  }, 0);
}

/** Leaves out the parts that begin with a costly slot, and puts those that begin only with words first. */
function selectCheapParts(parts: readonly TrieNode[]): TrieNode[] {
  const getCost = (root: TrieNode): number =>
    2 * root.getTransitions().slots.length + root.getTransitions().guards.length;
  return parts
    .filter(root => root.getTransitions().slots.every(slot => slot.slotType.isLookup))
    .sort((left, right) => getCost(left) - getCost(right));
}

/** The grammars of one language, indexed by word. A pattern is parsed when an utterance first contains its words. */
export class CompiledGrammar implements Definitions {
  readonly index: AnchorIndex;
  readonly roles: ReadonlyMap<string, WordRole>;
  readonly hesitations: ReadonlySet<string>;
  readonly questionOpeners: ReadonlySet<string>;
  readonly findSimilarKeyword: (word: string) => string | null;
  readonly findLemmas: Lemmatizer;
  readonly getClass: (name: string) => PatternNode;
  /** The rule of each pattern, by pattern ID. An engine class has none. */
  private readonly patternRules: (Rule | null)[] = ENGINE_CLASS_NAMES.map(() => null);
  private readonly patterns: (Pattern | null)[];
  private readonly tries = new Map<string | PatternNode, TrieNode>();
  private readonly lemmaSymbols = new Map<string, string>();

  /** `grammarIndex` must have been built from `lexicon` and `grammars`. */
  constructor(
    lexicon: Lexicon,
    grammars: readonly Grammar[],
    private readonly slotTypes: SlotTypes,
    grammarIndex: GrammarIndex = buildGrammarIndex(lexicon, grammars),
  ) {
    this.getClass = createClassGetter(lexicon, grammars);
    this.roles = assignRoles(lexicon);
    this.hesitations = new Set(splitWords(lexicon.hesitations));
    this.questionOpeners = new Set(splitWords(lexicon.questionOpeners));
    this.findSimilarKeyword = createKeywordFinder(splitWords(lexicon.keywords));
    this.findLemmas = lexicon.createLemmatizer(new Set(grammarIndex.lemmas.split(' ')));
    this.index = new AnchorIndex(grammarIndex.anchors);
    for (const { rules } of grammars) rules.forEach(rule => rule.patterns.forEach(() => this.patternRules.push(rule)));
    this.patterns = new Array<null>(this.patternRules.length).fill(null);
  }

  /** Returns `null` if `id` is that of an engine class. */
  getPattern(id: number): Pattern | null {
    const pattern = this.patterns[id];
    if (pattern) return pattern;
    const rule = this.patternRules[id];
    if (!rule) return null;
    const root = parsePattern(rule.patterns[id - this.patternRules.indexOf(rule)]!);
    const preconditions = [...(rule.precondition ? [rule.precondition] : []), ...this.listPreconditions(root)];
    return (this.patterns[id] = { id, rule, root, preconditions, program: null });
  }

  getSlotType(name: string): SlotType {
    const slotType = this.slotTypes[name];
    if (!slotType) throw new ReferenceError(`Slot type "${name}" is not defined`);
    return slotType;
  }

  getWordScore(symbol: string): number {
    const role = this.roles.get(symbol);
    return role === 'function' || role === 'clause' ? MINOR_WORD_SCORE : CONTENT_WORD_SCORE;
  }

  /** Reuses one string per lemma, so that its hash is computed once. */
  getLemmaSymbol(lemma: string): string {
    let symbol = this.lemmaSymbols.get(lemma);
    if (!symbol) this.lemmaSymbols.set(lemma, (symbol = `~${lemma}`));
    return symbol;
  }

  hasWord(word: string): boolean {
    return this.roles.has(word) || (WORD_PATTERN.test(word) && this.index.hasSymbol(word));
  }

  /** `pattern` is a pattern without gaps, as source text or parsed. */
  getTrie(pattern: string | PatternNode): TrieNode {
    let root = this.tries.get(pattern);
    if (!root) {
      root = TrieNode.createRoot(this, typeof pattern === 'string' ? parsePattern(pattern) : pattern);
      this.tries.set(pattern, root);
    }
    return root;
  }

  /** Returns the preconditions of the typed slots that every match of `node` contains. */
  private listPreconditions(node: PatternNode): readonly Precondition[] {
    switch (node.type) {
      case 'slot': {
        const { precondition } = this.getSlotType(node.typeName);
        return precondition ? [precondition] : [];
      }
      case 'class':
        return this.listPreconditions(this.getClass(node.name));
      case 'group':
      case 'inclusion':
        return this.listPreconditions(node.child);
      case 'sequence':
        return node.children.flatMap(child => this.listPreconditions(child));
      case 'choice':
        return this.listPreconditions(node.children[0]!).filter(precondition =>
          node.children.slice(1).every(child => this.listPreconditions(child).includes(precondition)),
        );
      default:
        return [];
    }
  }

  getProgram(pattern: Pattern): Program {
    if (pattern.program) return pattern.program;
    const steps = this.compileSteps(pattern.root);
    const modifiers = pattern.rule.modifiers ? this.getTrie(pattern.rule.modifiers) : null;
    return (pattern.program = {
      steps,
      requiredParts: selectCheapParts(findRequiredParts(steps)),
      maxWeight: sumMaxWeight(steps),
      modifiers,
    });
  }

  /** Compiles the top level of a pattern, or of a group that contains a gap. */
  private compileSteps(node: PatternNode): Step[] {
    switch (node.type) {
      case 'gap':
      case 'constant':
      case 'weight':
        return [node];
      case 'sequence':
        return node.children.flatMap(child => this.compileSteps(child));
      case 'choice':
        return [{ type: 'branch', alternatives: node.children.map(child => this.compileSteps(child)) }];
      case 'optional':
        return [{ type: 'branch', alternatives: [this.compileSteps({ type: 'group', child: node.child }), []] }];
      case 'group':
      case 'inclusion':
        if (containsGap(node.child)) return this.compileSteps(node.child);
        return [{ type: 'part', root: this.getTrie(node.child), isIncluded: node.type === 'inclusion' }];
      default:
        return [{ type: 'part', root: this.getTrie(node), isIncluded: false }];
    }
  }
}
