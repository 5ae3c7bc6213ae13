import { AnchorFinder } from './anchorFinder';
import { getBucketKey, type AnchorTable, type Posting } from './anchorIndex';
import { assignRoles, createClassGetter } from './grammarSources';
import { foldWord, parsePattern } from './parsePattern';
import { ENGINE_CLASS_NAMES, type Grammar, type Lexicon, type PatternNode } from './types';

/** What can be derived only by reading every pattern of a language. It is serializable, to be built ahead of time. */
export interface GrammarIndex {
  /** The result of `measureSources`. */
  sourceLength: number;
  /** Separated by spaces. */
  lemmas: string;
  /** Every word of the sources, with a space before and after it. */
  vocabulary: string;
  /** An ID is an index into `ENGINE_CLASS_NAMES`. */
  engineClasses: AnchorTable;
  /** IDs count the patterns of all rules in order. */
  patterns: AnchorTable;
}

function listSources(lexicon: Lexicon, grammars: readonly Grammar[]): string[] {
  const sources = [lexicon.distinctWords];
  for (const { classes = {} } of [lexicon, ...grammars]) sources.push(...Object.values(classes));
  for (const { rules } of grammars) rules.forEach(rule => sources.push(...rule.patterns, rule.modifiers ?? ''));
  return sources;
}

/** Returns the total length of the patterns and classes: a cheap fingerprint that most edits change. */
export function measureSources(lexicon: Lexicon, grammars: readonly Grammar[]): number {
  return listSources(lexicon, grammars).reduce((length, source) => length + source.length, 0);
}

/** Returns sets of symbols of which every match of `node` contains one. */
function listRequirements(finder: AnchorFinder, node: PatternNode): (readonly string[])[] {
  if (node.type === 'sequence') return node.children.flatMap(child => listRequirements(finder, child));
  if (node.type === 'group' || node.type === 'inclusion') return listRequirements(finder, node.child);
  const { symbols } = finder.findAnchor(node, 'rarest');
  return symbols.length === 0 ? [] : [symbols, finder.findAnchor(node, 'first').symbols];
}

function encodePostings(postings: ReadonlyMap<string, Posting>): AnchorTable['buckets'] {
  const buckets: AnchorTable['buckets'] = {};
  for (const symbol of [...postings.keys()].sort()) {
    const key = getBucketKey(symbol);
    buckets[key] = `${buckets[key] ?? ''} ${symbol} ${JSON.stringify(postings.get(symbol))}`.trimStart();
  }
  return buckets;
}

function buildAnchorTable(finder: AnchorFinder, roots: readonly PatternNode[]): AnchorTable {
  const postings = new Map<string, Posting>();
  const requirementIds = new Map<string, number>();
  const unanchoredIds: number[] = [];

  function listPostings(symbols: readonly string[]): Posting[] {
    return [...new Set(symbols)].map(symbol => postings.get(symbol) ?? postings.set(symbol, [[], []]).get(symbol)!);
  }

  function getRequirementId(symbols: readonly string[]): number {
    const key = [...new Set(symbols)].sort().join(' ');
    if (!requirementIds.has(key)) {
      for (const [ids] of listPostings(symbols)) ids.push(requirementIds.size);
      requirementIds.set(key, requirementIds.size);
    }
    return requirementIds.get(key)!;
  }

  const requirements = roots.map((root, patternId) => {
    const { symbols } = finder.findAnchor(root, 'rarest');
    if (symbols.length === 0) unanchoredIds.push(patternId);
    for (const [, patternIds] of listPostings(symbols)) patternIds.push(patternId);
    // The anchor implies each of its supersets.
    const others = listRequirements(finder, root).filter(other => symbols.some(symbol => !other.includes(symbol)));
    return [...new Set(others.map(getRequirementId))];
  });
  return {
    buckets: encodePostings(postings),
    requirements: requirements.map(row => JSON.stringify(row)).join(' '),
    requirementCount: requirementIds.size,
    unanchoredIds: unanchoredIds.join(' '),
  };
}

export function buildGrammarIndex(lexicon: Lexicon, grammars: readonly Grammar[]): GrammarIndex {
  const sourceText = foldWord(listSources(lexicon, grammars).join(' '));
  const getClass = createClassGetter(lexicon, grammars);
  const commonWords = [...assignRoles(lexicon)].flatMap(([word, role]) => (role === 'topic' ? [] : word));
  const finder = new AnchorFinder(getClass, new Set(commonWords));
  const patterns = grammars.flatMap(({ rules }) => rules.flatMap(rule => rule.patterns));
  return {
    sourceLength: measureSources(lexicon, grammars),
    lemmas: [...new Set(sourceText.match(/~[^\s|)\]]+/g))].join(' ').replaceAll('~', ''),
    vocabulary: ` ${[...new Set(sourceText.match(/[a-z]+/g))].join(' ')} `,
    engineClasses: buildAnchorTable(finder, ENGINE_CLASS_NAMES.map(getClass)),
    patterns: buildAnchorTable(finder, patterns.map(parsePattern)),
  };
}
