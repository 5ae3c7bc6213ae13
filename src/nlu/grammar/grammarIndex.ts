import { encodeBuckets, encodeIds, encodePatterns, type AnchoredPattern, type AnchorTable } from './anchorTable';
import { listBoundaryParts, listBoundarySymbols, type Boundary } from './boundaries';
import { assignRoles, createClassGetter } from './grammarSources';
import { foldWord, parsePattern } from './parsePattern';
import { createRequirementLister, createSlotTypeLister, getSlotSymbol, type Requirement } from './requirements';
import { ENGINE_CLASS_NAMES, IGNORABLE_SYMBOL, type Grammar, type Lexicon, type PatternNode } from './types';

/** What can be derived only by reading every pattern of a language. It is serializable, to be built ahead of time. */
export interface GrammarIndex {
  /** The result of `measureSources`. */
  sourceLength: number;
  /** Separated by spaces. */
  lemmas: string;
  /** Pattern IDs count `ENGINE_CLASS_NAMES` and then the patterns of all rules. It has every word of the sources. */
  anchors: AnchorTable;
}

interface PatternRequirements extends Record<Boundary, Requirement[]> {
  /** The first is the anchor. */
  words: Requirement[];
  slots: Requirement[];
}

/** The lexemes of a pattern, apart from classes, slots, lemmas and weights. */
const SYMBOL_PATTERN = /(?<![^\s()[\]|&!?])(?![<{~+-]\w)[^\s()[\]|&!?]+/g;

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

function buildAnchorTable(
  requirementsByPattern: readonly PatternRequirements[],
  vocabulary: readonly string[],
): AnchorTable {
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

  requirementsByPattern.forEach(({ words: [anchor, ...words], slots, start, end }, id) => {
    if (anchor) {
      anchoredPatterns[getRequirementId(anchor)]!.push({
        id,
        requirementIds: [...words, ...slots].map(getRequirementId),
        startIds: start.map(getRequirementId),
        endIds: end.map(getRequirementId),
      });
    } else if (id >= ENGINE_CLASS_NAMES.length) unanchoredIds.push(id);
    else throw new SyntaxError(`Every alternative of class <${ENGINE_CLASS_NAMES[id]}> must contain a word`);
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
  const listSlotTypes = createSlotTypeLister(getClass);

  function listBoundaryRequirements(root: PatternNode, boundary: Boundary, modifiers?: string): Requirement[] {
    const parts = listBoundaryParts(root, boundary);
    if (!parts) return [];
    const groups = modifiers ? [parts, [parsePattern(modifiers)]] : [parts];
    const requirements = groups.map(group => listBoundarySymbols(group, boundary, getClass));
    return requirements.some(symbols => symbols.includes(IGNORABLE_SYMBOL)) ? [] : requirements;
  }

  function analyzePattern(root: PatternNode, modifiers?: string): PatternRequirements {
    return {
      words: listRequirements(root),
      slots: listSlotTypes(root).map(names => names.map(getSlotSymbol)),
      start: listBoundaryRequirements(root, 'start', modifiers),
      end: listBoundaryRequirements(root, 'end', modifiers),
    };
  }

  const requirementsByPattern = [
    ...ENGINE_CLASS_NAMES.map(name => ({ words: listRequirements(getClass(name)), slots: [], start: [], end: [] })),
    ...grammars.flatMap(({ rules }) =>
      rules.flatMap(({ patterns, modifiers }) =>
        patterns.map(pattern => analyzePattern(parsePattern(pattern), modifiers)),
      ),
    ),
  ];
  return {
    sourceLength: measureSources(lexicon, grammars),
    lemmas: [...new Set(sourceText.match(/~[^\s|)\]]+/g))].join(' ').replaceAll('~', ''),
    anchors: buildAnchorTable(requirementsByPattern, [
      ...(sourceText.match(/[a-z]+/g) ?? []),
      ...(sourceText.match(SYMBOL_PATTERN) ?? []),
    ]),
  };
}
