import type { LauncherServices } from '../../services/launcher';

export function createLauncherServices(): LauncherServices {
  return {};
}
