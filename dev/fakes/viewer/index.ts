import type { BaseFakes } from '../base';

export type ViewerFakes = object;

export function createViewerFakes(_base: BaseFakes): ViewerFakes {
  return {};
}
