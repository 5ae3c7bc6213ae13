import type { Trie } from './phraseTrie';
import type { Capture, Gap, PatternNode } from './types';

/** A part, a branch or neither, followed by what covers no token. */
export interface Step {
  /** A word, class, typed slot or group without gaps. It covers adjacent tokens. */
  part: PatternNode | null;
  /** That of `part`, once an utterance has needed it. */
  trie: Trie | null;
  isIncluded: boolean;
  alternatives: Step[][] | null;
  gap: Gap | null;
  weight: number;
  constant: Capture | null;
}

export interface Program {
  /** The gap before `steps`. */
  leadingGap: Gap;
  steps: Step[];
  /** Parts without which the pattern cannot match. They are looked for before it is aligned. */
  requiredParts: Trie[];
  maxWeight: number;
}

export const DEFAULT_GAP: Gap = { type: 'gap', kind: 'default' };

/** Returns the gap that applies where `next` follows `current`. `_` and `$` do not cancel a slot or a loose gap. */
export function selectGap(current: Gap, next: Gap, followsIncludedPart: boolean): Gap {
  return current === DEFAULT_GAP || followsIncludedPart || next.kind !== 'strict' || next.slotName ? next : current;
}

function containsGap(node: PatternNode): boolean {
  if ('children' in node) return node.children.some(containsGap);
  return 'child' in node ? containsGap(node.child) : node.type === 'gap';
}

function appendStep(steps: Step[], part: PatternNode | null): Step {
  const step = { part, trie: null, isIncluded: false, alternatives: null, gap: null, weight: 0, constant: null };
  steps.push(step);
  return step;
}

/** Returns the last of `steps` if its `field` is still unset, or else a new step. */
function getOpenStep(steps: Step[], field: 'gap' | 'weight' | 'constant'): Step {
  const step = steps.at(-1);
  return step && !step[field] ? step : appendStep(steps, null);
}

/** Compiles the top level of a pattern, or of a group that contains a gap, and appends it to `steps`. */
export function compileSteps(node: PatternNode, steps: Step[]): Step[] {
  switch (node.type) {
    case 'gap':
      getOpenStep(steps, 'gap').gap = node;
      break;
    case 'constant':
      getOpenStep(steps, 'constant').constant = node;
      break;
    case 'weight':
      getOpenStep(steps, 'weight').weight = node.score;
      break;
    case 'sequence':
      node.children.forEach(child => compileSteps(child, steps));
      break;
    case 'choice':
      appendStep(steps, null).alternatives = node.children.map(child => compileSteps(child, []));
      break;
    case 'optional':
      appendStep(steps, null).alternatives = [compileSteps({ type: 'group', child: node.child }, []), []];
      break;
    case 'group':
    case 'inclusion':
      if (containsGap(node.child)) compileSteps(node.child, steps);
      else appendStep(steps, node.child).isIncluded = node.type === 'inclusion';
      break;
    default:
      appendStep(steps, node);
  }
  return steps;
}

function findRequiredParts(steps: readonly Step[]): PatternNode[] {
  const parts: PatternNode[] = [];
  steps.forEach(({ part, alternatives }) => {
    if (part) parts.push(part);
    if (!alternatives || alternatives.at(-1)!.length === 0) return;
    const [firstParts = [], ...otherParts] = alternatives.map(findRequiredParts);
    parts.push(...firstParts.filter(firstPart => otherParts.every(other => other.includes(firstPart))));
  });
  return parts;
}

function sumMaxWeight(steps: readonly Step[]): number {
  return steps.reduce(
    (sum, { alternatives, weight }) => sum + (alternatives ? Math.max(...alternatives.map(sumMaxWeight)) : 0) + weight,
    0,
  );
}

function getSearchCost({ root: { otherEdges } }: Trie): number {
  return otherEdges ? 2 * otherEdges.slots.length + otherEdges.guards.length : 0;
}

function startsWithCostlySlot({ root }: Trie): boolean {
  return root.otherEdges?.slots.some(slot => !slot.slotType.isLookup) ?? false;
}

export function compileProgram(root: PatternNode, getTrie: (part: PatternNode) => Trie): Program {
  const steps = compileSteps(root, []);
  const { part, alternatives, weight, constant } = steps[0]!;
  const leadingGap = part || alternatives || weight || constant ? DEFAULT_GAP : steps.shift()!.gap!;
  const requiredParts = findRequiredParts(steps)
    .map(getTrie)
    .filter(trie => !startsWithCostlySlot(trie))
    .sort((left, right) => getSearchCost(left) - getSearchCost(right));
  return { leadingGap, steps, requiredParts, maxWeight: sumMaxWeight(steps) };
}
