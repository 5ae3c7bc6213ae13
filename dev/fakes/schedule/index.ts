import type { BaseFakes } from '../base';

export type ScheduleFakes = object;

export function createScheduleFakes(_base: BaseFakes): ScheduleFakes {
  return {};
}
