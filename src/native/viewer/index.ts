import type { ViewerServices } from '../../services/viewer';

export function createViewerServices(): ViewerServices {
  return {};
}
