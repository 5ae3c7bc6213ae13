import type { BaseFakes } from '../base';

export type LauncherFakes = object;

export function createLauncherFakes(_base: BaseFakes): LauncherFakes {
  return {};
}
