import type { PhotoFraming, WallpaperService } from '../../../src/services/scenes/wallpaper';
import { convertToAsync, createState, type FakeDevice, type FakeState } from '../device';

type LockScreenImage = { sceneId: string } | { uri: string; framing: PhotoFraming } | null;

export interface FakeWallpaper extends WallpaperService {
  lockScreen: FakeState<LockScreenImage>;
  /** While set, every call rejects, as under a device policy that forbids wallpapers. */
  isRestricted: FakeState<boolean>;
}

export function createFakeWallpaper(device: FakeDevice): FakeWallpaper {
  const lockScreen = device.createDurableState<LockScreenImage>('lockScreenImage', null);
  const isRestricted = createState(false);
  const setImage = convertToAsync((image: LockScreenImage) => {
    if (isRestricted.get()) throw new Error('Setting the wallpaper is not allowed');
    device.logCall('wallpaper.setLockScreen', image && ('uri' in image ? image.framing : image));
    lockScreen.set(image);
  });
  return {
    lockScreen,
    isRestricted,
    setLockScreenScene: sceneId => setImage({ sceneId }),
    setLockScreenPhoto: (uri, framing) => setImage({ uri, framing }),
    clearLockScreen: () => setImage(null),
  };
}
