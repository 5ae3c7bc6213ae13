import { ALL_FEATURES, NO_FILTER } from '../slots/wordFeatures';
import { AnchorIndex, type Posting } from './anchorIndex';
import { buildGrammarIndex, type GrammarIndex } from './grammarIndex';
import { createClassGetter } from './grammarSources';
import { parsePattern } from './parsePattern';
import { createTrie, type Definitions, type Trie } from './phraseTrie';
import { compileProgram, type Program } from './program';
import { createSlotTypeLister, getSlotSymbol } from './requirements';
import { ENGINE_CLASS_NAMES } from './types';
import type { Grammar, Lemmatizer, Lexicon, PatternNode, Rule, SlotFilter, SlotType, SlotTypes } from './types';
import { Vocabulary } from './vocabulary';

export interface Pattern {
  id: number;
  rule: Rule;
  root: PatternNode;
  /** Those of the slots that every match contains, and one for the rule's `precondition`. */
  filters: readonly SlotFilter[];
  program: Program | null;
}

/** Returns a filter that passes wherever one of its arguments does. */
function mergeFilters(first: SlotFilter, second: SlotFilter): SlotFilter {
  return {
    features: first.features | second.features,
    startFeatures: first.startFeatures | second.startFeatures,
    precondition: first.precondition === second.precondition ? first.precondition : null,
  };
}

/** The grammars of one language, indexed by word. A pattern is parsed when an utterance first contains its words. */
export class CompiledGrammar implements Definitions {
  readonly index: AnchorIndex;
  readonly vocabulary: Vocabulary;
  readonly findLemmas: Lemmatizer;
  readonly getClass: (name: string) => PatternNode;
  readonly unanchoredPatterns: readonly Pattern[];
  /** The rule of each pattern, by pattern ID. An engine class has none. */
  private readonly patternRules: (Rule | null)[] = ENGINE_CLASS_NAMES.map(() => null);
  private readonly patterns: (Pattern | null)[];
  private readonly tries = new Map<string | PatternNode, Trie>();
  private readonly listSlotTypes: (root: PatternNode) => string[][];
  private readonly slotPostings: { filter: SlotFilter; posting: Posting }[];
  private readonly slotRequirements = new Map<number, bigint>();

  /** `grammarIndex` must have been built from `lexicon` and `grammars`. */
  constructor(
    lexicon: Lexicon,
    grammars: readonly Grammar[],
    private readonly slotTypes: SlotTypes,
    grammarIndex: GrammarIndex = buildGrammarIndex(lexicon, grammars),
  ) {
    this.getClass = createClassGetter(lexicon, grammars);
    this.findLemmas = lexicon.createLemmatizer(new Set(grammarIndex.lemmas.split(' ')));
    this.index = new AnchorIndex(grammarIndex.anchors);
    this.vocabulary = new Vocabulary(lexicon, this.index, this.findLemmas);
    this.listSlotTypes = createSlotTypeLister(this.getClass);
    this.slotPostings = Object.entries(slotTypes).map(([name, { filter }]) => ({
      filter,
      posting: this.index.createPosting([getSlotSymbol(name)]),
    }));
    for (const { rules } of grammars) rules.forEach(rule => rule.patterns.forEach(() => this.patternRules.push(rule)));
    this.patterns = new Array<null>(this.patternRules.length).fill(null);
    this.unanchoredPatterns = this.index.unanchoredIds.map(id => this.getPattern(id));
  }

  getPattern(id: number): Pattern {
    const pattern = this.patterns[id];
    if (pattern) return pattern;
    const rule = this.patternRules[id]!;
    const root = parsePattern(rule.patterns[id - this.patternRules.indexOf(rule)]!);
    const filters = this.listSlotTypes(root).map(names =>
      names.map(name => this.getSlotType(name).filter).reduce(mergeFilters),
    );
    if (rule.precondition) filters.unshift({ ...NO_FILTER, precondition: rule.precondition });
    return (this.patterns[id] = { id, rule, root, filters, program: null });
  }

  getSlotType(name: string): SlotType {
    const slotType = this.slotTypes[name];
    if (!slotType) throw new ReferenceError(`Slot type "${name}" is not defined`);
    return slotType;
  }

  /** `pattern` is a pattern without gaps, as source text or parsed. */
  getTrie(pattern: string | PatternNode): Trie {
    let trie = this.tries.get(pattern);
    if (!trie) {
      trie = createTrie(this, typeof pattern === 'string' ? parsePattern(pattern) : pattern);
      this.tries.set(pattern, trie);
    }
    return trie;
  }

  getProgram(pattern: Pattern): Program {
    return (pattern.program ??= compileProgram(pattern.root, part => this.getTrie(part)));
  }

  /** Returns the requirements that the slots satisfy whose filter accepts these arguments. */
  getSlotRequirements(features: number, startFeatures: number): bigint {
    const key = features * (ALL_FEATURES + 1) + startFeatures;
    let requirements = this.slotRequirements.get(key);
    if (requirements === undefined) {
      requirements = this.slotPostings.reduce(
        (union, { filter, posting }) =>
          filter.features & features && filter.startFeatures & startFeatures
            ? union | posting.satisfiedRequirements
            : union,
        0n,
      );
      this.slotRequirements.set(key, requirements);
    }
    return requirements;
  }
}
