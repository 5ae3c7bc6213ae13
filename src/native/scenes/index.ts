import type { SceneServices } from '../../services/scenes';

export function createSceneServices(): SceneServices {
  return {};
}
