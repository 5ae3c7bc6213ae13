import type { SceneServices } from '../../../src/services/scenes';
import type { FakePhone } from '../../fakes';

export function createSceneViews(_phone: FakePhone): Omit<SceneServices, keyof FakePhone> {
  return {};
}
