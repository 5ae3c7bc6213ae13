import { compileSteps, DEFAULT_GAP, selectGap, type Step } from './program';
import { getSlotSymbol, type Requirement } from './requirements';
import type { Gap, PatternNode } from './types';

export type Boundary = 'start' | 'end';

/** The outer parts and gaps of one way through the branches of a pattern. */
interface Path {
  start: { gap: Gap; part: PatternNode | null };
  end: { gap: Gap; part: PatternNode | null };
  isIncluded: boolean;
}

function advancePath({ start, end, isIncluded }: Path, step: Step): Path {
  const { part } = step;
  const path = part
    ? {
        start: start.part ? start : { gap: end.gap, part },
        end: { gap: step.isIncluded ? end.gap : DEFAULT_GAP, part },
        isIncluded: step.isIncluded,
      }
    : { start, end: { ...end }, isIncluded };
  if (step.gap) path.end.gap = selectGap(path.end.gap, step.gap, path.isIncluded);
  return path;
}

function listPaths(steps: readonly Step[], initialPaths: Path[]): Path[] {
  return steps.reduce(
    (paths, step) =>
      (step.alternatives?.flatMap(alternative => listPaths(alternative, paths)) ?? paths).map(path =>
        advancePath(path, step),
      ),
    initialPaths,
  );
}

/** Returns the parts of `root` that can lie next to `boundary`, or `null` if any word can lie there. */
export function listBoundaryParts(root: PatternNode, boundary: Boundary): PatternNode[] | null {
  const edge = { gap: DEFAULT_GAP, part: null };
  const parts = new Set<PatternNode>();
  for (const path of listPaths(compileSteps(root, []), [{ start: edge, end: edge, isIncluded: false }])) {
    const { gap, part } = path[boundary];
    if (!part || gap.kind !== 'strict') return null;
    parts.add(part);
  }
  return [...parts];
}

/** Returns the symbols that the first or last token of a match of one of `parts` can have. */
export function listBoundarySymbols(
  parts: readonly PatternNode[],
  boundary: Boundary,
  getClass: (name: string) => PatternNode,
): Requirement {
  const symbols = new Set<string>();

  /** Returns whether `node` can match without a token. */
  function collectSymbols(node: PatternNode): boolean {
    switch (node.type) {
      case 'word':
      case 'slot':
        symbols.add(node.type === 'word' ? node.symbol : getSlotSymbol(node.typeName));
        return false;
      case 'class':
        return collectSymbols(getClass(node.name));
      case 'sequence':
        return (boundary === 'start' ? node.children : [...node.children].reverse()).every(collectSymbols);
      case 'choice':
        return node.children.map(collectSymbols).includes(true);
      case 'group':
      case 'optional':
        return collectSymbols(node.child) || node.type === 'optional';
      default:
        return true;
    }
  }

  parts.forEach(collectSymbols);
  return [...symbols].sort();
}
