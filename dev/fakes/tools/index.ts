import type { BaseFakes } from '../base';

export type ToolFakes = object;

export function createToolFakes(_base: BaseFakes): ToolFakes {
  return {};
}
