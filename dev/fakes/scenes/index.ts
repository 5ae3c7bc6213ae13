import type { BaseFakes } from '../base';

export type SceneFakes = object;

export function createSceneFakes(_base: BaseFakes): SceneFakes {
  return {};
}
