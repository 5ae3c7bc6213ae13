import type { BaseFakes } from '../base';

export type WidgetFakes = object;

export function createWidgetFakes(_base: BaseFakes): WidgetFakes {
  return {};
}
