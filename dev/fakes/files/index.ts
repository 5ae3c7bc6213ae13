import type { CoreFakes } from '../core';

export type FileFakes = object;

export function createFileFakes(_core: CoreFakes): FileFakes {
  return {};
}
