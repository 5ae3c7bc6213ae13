import { encodeBuckets, encodeIds, encodePatterns, type AnchoredPattern, type AnchorTable } from './anchorTable';
import { assignRoles, createClassGetter } from './grammarSources';
import { foldWord, parsePattern } from './parsePattern';
import { createRequirementLister, type Requirement } from './requirements';
import { ENGINE_CLASS_NAMES, type Grammar, type Lexicon } from './types';

/** What can be derived only by reading every pattern of a language. It is serializable, to be built ahead of time. */
export interface GrammarIndex {
  /** The result of `measureSources`. */
  sourceLength: number;
  /** Separated by spaces. */
  lemmas: string;
  /** Pattern IDs count `ENGINE_CLASS_NAMES` and then the patterns of all rules. It has every word of the sources. */
  anchors: AnchorTable;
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

function buildAnchorTable(requirementsByPattern: readonly Requirement[][], vocabulary: readonly string[]): AnchorTable {
  const idsBySymbol = new Map<string, number[]>(vocabulary.map(word => [word, []]));
  const idsByRequirement = new Map<string, number>();
  const anchoredPatterns: AnchoredPattern[][] = [];
  const unanchoredIds: number[] = [];

  function getRequirementId(symbols: Requirement): number {
    let id = idsByRequirement.get(symbols.join(' '));
    if (id === undefined) {
      idsByRequirement.set(symbols.join(' '), (id = anchoredPatterns.length));
      anchoredPatterns.push([]);
      for (const symbol of symbols) idsBySymbol.set(symbol, [...(idsBySymbol.get(symbol) ?? []), id]);
    }
    return id;
  }

  requirementsByPattern.forEach((requirements, id) => {
    const [anchorId, ...requirementIds] = requirements.map(getRequirementId);
    if (anchorId === undefined) unanchoredIds.push(id);
    else anchoredPatterns[anchorId]!.push({ id, requirementIds });
  });
  return {
    buckets: encodeBuckets(idsBySymbol),
    anchoredPatterns: anchoredPatterns.map(encodePatterns).join('|'),
    unanchoredIds: encodeIds(unanchoredIds),
  };
}

export function buildGrammarIndex(lexicon: Lexicon, grammars: readonly Grammar[]): GrammarIndex {
  const sourceText = foldWord(listSources(lexicon, grammars).join(' '));
  const getClass = createClassGetter(lexicon, grammars);
  const listRequirements = createRequirementLister(getClass, assignRoles(lexicon));
  const patterns = grammars.flatMap(({ rules }) => rules.flatMap(rule => rule.patterns));
  const roots = [...ENGINE_CLASS_NAMES.map(getClass), ...patterns.map(parsePattern)];
  return {
    sourceLength: measureSources(lexicon, grammars),
    lemmas: [...new Set(sourceText.match(/~[^\s|)\]]+/g))].join(' ').replaceAll('~', ''),
    anchors: buildAnchorTable(roots.map(listRequirements), sourceText.match(/[a-z]+/g) ?? []),
  };
}
