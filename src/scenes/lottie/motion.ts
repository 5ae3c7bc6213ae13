export const FRAME_RATE = 30;
export const LOOP_SECONDS = 60;
export const FRAME_COUNT = FRAME_RATE * LOOP_SECONDS;

type Value = number | readonly number[];

interface Keyframe {
  t: number;
  s: readonly number[];
}

/** A Lottie property with keyframes. `valueType` exists only for type checking. */
export interface Motion<Type extends Value> {
  a: 1;
  k: Keyframe[];
  valueType?: Type;
}

export type Animatable<Type extends Value> = Type | Motion<Type>;

/** `cycleCount` is the number of repetitions per loop; an integer keeps the loop seamless. `phase` is from 0 to 1. */
export type Timing = readonly [cycleCount: number, phase: number];

const EASINGS = {
  linear: { o: { x: 0, y: 0 }, i: { x: 1, y: 1 } },
  sine: { o: { x: 0.37, y: 0 }, i: { x: 0.63, y: 1 } },
};

export function roundValue(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Repeats `steps`, whose offsets ascend from 0 to at most 1. The last value is held until the next cycle. */
export function repeatSteps<Type extends Value>(
  steps: readonly (readonly [offset: number, value: Type])[],
  [cycleCount, phase]: Timing,
  easing: keyof typeof EASINGS = 'linear',
): Motion<Type> {
  const keyframes: Keyframe[] = [];
  for (let cycleIndex = 0; cycleIndex <= cycleCount; cycleIndex++) {
    steps.forEach(([offset, value], stepIndex) => {
      const isLast = stepIndex === steps.length - 1;
      const isContinuous = offset === 1 && value === steps[0]?.[1];
      if (isContinuous && cycleIndex < cycleCount) return;
      keyframes.push({
        // Keyframe times must ascend strictly, so a cycle ends just before the next one starts.
        t: roundValue(((cycleIndex + offset - phase) / cycleCount) * FRAME_COUNT - (isLast ? 0.02 : 0)),
        s: typeof value === 'number' ? [roundValue(value)] : value.map(roundValue),
        ...(isLast ? { h: 1 } : EASINGS[easing]),
      });
    });
  }
  return {
    a: 1,
    k: keyframes.filter(
      (_, index) => (keyframes[index + 1]?.t ?? 1) > 0 && (keyframes[index - 1]?.t ?? 0) < FRAME_COUNT,
    ),
  };
}

/** Eases from `start` to `end` and back. */
export function oscillateValue<Type extends Value>(start: Type, end: Type, timing: Timing): Motion<Type> {
  // prettier-ignore
  return repeatSteps([[0, start], [0.5, end], [1, start]], timing, 'sine');
}

/** Moves from `start` to `end` at constant speed, then jumps back. Both ends must look alike or be invisible. */
export function rampValue<Type extends Value>(start: Type, end: Type, timing: Timing): Motion<Type> {
  // prettier-ignore
  return repeatSteps([[0, start], [1, end]], timing);
}

/** An opacity that rises from 0 to `peak` and returns to 0 within the first `duration` of each cycle. */
export function pulseOpacity(peak: number, timing: Timing, duration = 1, attack = 0.3): Motion<number> {
  // prettier-ignore
  return repeatSteps([[0, 0], [duration * attack, peak], [duration, 0]], timing, 'sine');
}

/** Steps by the golden ratio, which spreads any number of phases evenly. */
export function getSpreadPhase(index: number): number {
  return (0.3 + index * 0.618) % 1;
}
