import { foldWord, parsePattern } from './parsePattern';
import type { Gap, Grammar, Lemmatizer, Lexicon, PatternNode, Rule, SlotTypes, WordRole } from './types';

/** A part of a pattern that covers adjacent tokens: a word, class, typed slot or group without gaps. */
export interface Element {
  type: 'element';
  id: number;
  node: PatternNode;
  firstSymbols: string[];
  /** Whether it can begin with a typed slot, in which case `firstSymbols` is incomplete. */
  startsWithSlot: boolean;
  canBeEmpty: boolean;
  /** The patterns that cannot match without this element. */
  dependentPatterns: CompiledPattern[];
}

export type Step =
  | Element
  | Gap
  | Extract<PatternNode, { type: 'constant' | 'weight' }>
  | { type: 'inclusion'; element: Element }
  | { type: 'branch'; alternatives: Step[][] };

export interface CompiledPattern {
  id: number;
  rule: Rule;
  steps: Step[];
  modifiers: Element | null;
  requiredElementCount: number;
}

export interface CompiledGrammar {
  classes: Map<string, Element>;
  elementsByFirstSymbol: Map<string, Element[]>;
  patterns: CompiledPattern[];
  /** Patterns without a required word. They are tried on every utterance. */
  unindexedPatterns: CompiledPattern[];
  slotTypes: SlotTypes;
  vocabulary: Set<string>;
  roles: Map<string, WordRole>;
  hesitations: Set<string>;
  questionOpeners: Set<string>;
  keywords: string[];
  findLemmas: Lemmatizer;
}

function splitWords(list: string): string[] {
  return foldWord(list).trim().split(/\s+/);
}

function containsGap(node: PatternNode): boolean {
  if ('children' in node) return node.children.some(containsGap);
  return 'child' in node ? containsGap(node.child) : node.type === 'gap';
}

function findRequiredElements(steps: readonly Step[]): Element[] {
  const elements: Element[] = [];
  for (const step of steps) {
    const part = step.type === 'inclusion' ? step.element : step;
    if (part.type === 'element' && !part.startsWithSlot) elements.push(part);
    if (step.type === 'branch' && step.alternatives.every(alternative => alternative.length > 0)) {
      const [first = [], ...others] = step.alternatives.map(findRequiredElements);
      elements.push(...first.filter(element => others.every(other => other.includes(element))));
    }
  }
  return elements;
}

class Compiler {
  readonly classes = new Map<string, Element>();
  readonly elementsByFirstSymbol = new Map<string, Element[]>();
  readonly vocabulary = new Set<string>();
  readonly lemmas = new Set<string>();
  private readonly elements = new Map<string | PatternNode, Element>();
  private elementCount = 0;

  constructor(
    private readonly classSources: ReadonlyMap<string, string>,
    private readonly slotTypes: SlotTypes,
  ) {}

  compileClass(name: string): Element {
    let element = this.classes.get(name);
    if (!element) {
      const source = this.classSources.get(name);
      if (source === undefined) throw new ReferenceError(`Class <${name}> is not defined`);
      element = this.createElement(parsePattern(source));
      this.classes.set(name, element);
    }
    return element;
  }

  compileElement(node: PatternNode, key = node.type === 'word' ? node.symbol : node): Element {
    if (node.type === 'class') return this.compileClass(node.name);
    let element = this.elements.get(key);
    if (!element) this.elements.set(key, (element = this.createElement(node)));
    return element;
  }

  /** Compiles the top level of a pattern, or of a group that contains a gap. */
  compileSteps(node: PatternNode): Step[] {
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
      case 'inclusion':
        return [{ type: 'inclusion', element: this.compileElement(node.child) }];
      case 'group':
        return containsGap(node.child) ? this.compileSteps(node.child) : [this.compileElement(node.child)];
      default:
        return [this.compileElement(node)];
    }
  }

  private createElement(node: PatternNode): Element {
    const element: Element = {
      type: 'element',
      id: this.elementCount++,
      node,
      firstSymbols: [],
      startsWithSlot: false,
      canBeEmpty: false,
      dependentPatterns: [],
    };
    element.canBeEmpty = this.indexNode(node, element);
    return element;
  }

  private addFirstSymbol(symbol: string, element: Element): void {
    const elements = this.elementsByFirstSymbol.get(symbol);
    if (elements?.includes(element)) return;
    if (elements) elements.push(element);
    else this.elementsByFirstSymbol.set(symbol, [element]);
    element.firstSymbols.push(symbol);
  }

  /**
   * Records the words of `node` and returns whether it can match no token.
   * `element` is the element that can begin with `node`, or `null` if a token always precedes it.
   */
  private indexNode(node: PatternNode, element: Element | null): boolean {
    switch (node.type) {
      case 'word':
        if (node.symbol[0] === '~') this.lemmas.add(node.symbol.slice(1));
        else this.vocabulary.add(node.symbol);
        if (element) this.addFirstSymbol(node.symbol, element);
        return false;
      case 'class': {
        const { firstSymbols, startsWithSlot, canBeEmpty } = this.compileClass(node.name);
        if (!element) return canBeEmpty;
        for (const symbol of firstSymbols) this.addFirstSymbol(symbol, element);
        element.startsWithSlot ||= startsWithSlot;
        return canBeEmpty;
      }
      case 'slot':
        if (!this.slotTypes[node.typeName]) throw new ReferenceError(`Slot type "${node.typeName}" is not defined`);
        if (element) element.startsWithSlot = true;
        return false;
      case 'sequence':
        return node.children.reduce(
          (isEmpty, child) => this.indexNode(child, isEmpty ? element : null) && isEmpty,
          true,
        );
      case 'choice':
        return node.children.reduce((isEmpty, child) => this.indexNode(child, element) || isEmpty, false);
      case 'group':
      case 'optional':
        return this.indexNode(node.child, element) || node.type === 'optional';
      case 'exclusion':
        this.indexNode(node.child, null);
        return true;
      case 'gap':
        throw new SyntaxError('A class, modifier or exclusion cannot contain a gap or a free-text slot');
      default:
        return true;
    }
  }
}

function collectClassSources(sources: readonly Pick<Grammar, 'classes'>[]): Map<string, string> {
  const classSources = new Map<string, string>();
  for (const [name, source] of sources.flatMap(({ classes = {} }) => Object.entries(classes))) {
    if (classSources.has(name)) throw new SyntaxError(`Class <${name}> is defined twice`);
    classSources.set(name, source);
  }
  return classSources;
}

/** Compiles `grammars` to an index from words to the patterns that require them. Class names share one namespace. */
export function compileGrammar(lexicon: Lexicon, grammars: readonly Grammar[], slotTypes: SlotTypes): CompiledGrammar {
  const classSources = collectClassSources([lexicon, ...grammars]);
  const compiler = new Compiler(classSources, slotTypes);
  for (const name of classSources.keys()) compiler.compileClass(name);

  const patterns: CompiledPattern[] = [];
  for (const rule of grammars.flatMap(grammar => grammar.rules)) {
    const modifiers = rule.modifiers ? compiler.compileElement(parsePattern(rule.modifiers), rule.modifiers) : null;
    for (const source of rule.patterns) {
      const steps = compiler.compileSteps(parsePattern(source));
      const requiredElements = findRequiredElements(steps);
      const pattern = { id: patterns.length, rule, steps, modifiers, requiredElementCount: requiredElements.length };
      for (const element of requiredElements) element.dependentPatterns.push(pattern);
      patterns.push(pattern);
    }
  }

  for (const word of splitWords(lexicon.distinctWords)) compiler.vocabulary.add(word);
  const roles = new Map<string, WordRole>();
  for (const word of splitWords(lexicon.functionWords)) roles.set(word, 'function');
  for (const word of splitWords(lexicon.clauseWords)) roles.set(word, 'clause');
  for (const word of splitWords(lexicon.questionWords)) roles.set(word, 'question');
  for (const word of splitWords(lexicon.topicWords)) roles.set(word, 'topic');
  for (const word of splitWords(lexicon.negations)) roles.set(word, 'negation');

  return {
    classes: compiler.classes,
    elementsByFirstSymbol: compiler.elementsByFirstSymbol,
    patterns,
    unindexedPatterns: patterns.filter(pattern => pattern.requiredElementCount === 0),
    slotTypes,
    vocabulary: compiler.vocabulary,
    roles,
    hesitations: new Set(splitWords(lexicon.hesitations)),
    questionOpeners: new Set(splitWords(lexicon.questionOpeners)),
    keywords: splitWords(lexicon.keywords),
    findLemmas: lexicon.createLemmatizer(compiler.lemmas),
  };
}
