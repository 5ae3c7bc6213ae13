import type { BaseFakes } from '../base';

export type StorageFakes = object;

export function createStorageFakes(_base: BaseFakes): StorageFakes {
  return {};
}
