import type { SceneServices } from '../../../src/services/scenes';
import type { FakePhone } from '../../fakes';
import { LottiePlayer } from './LottiePlayer';

export function createSceneViews(_phone: FakePhone): Omit<SceneServices, keyof FakePhone> {
  return { LottiePlayer };
}
