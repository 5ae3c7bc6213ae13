import { previewPhotoModule } from '../../store/background/previewPhoto';
import { backgroundModule } from '../../store/background/sagas';
import type { SceneId } from '../../store/background/sceneIds';
import type { BackgroundPhoto } from '../../store/background/slice';
import type { Feature } from './types';

declare module '../../store/navigation/routes' {
  interface RouteParams {
    ScenePreview: { sceneId: SceneId };
    PhotoPreview: { photo: BackgroundPhoto };
  }
}

export const scenesFeature: Feature = {
  storeModules: [backgroundModule, previewPhotoModule],
  screens: {
    Backgrounds: { getComponent: () => require('../../screens/backgrounds/BackgroundsScreen').BackgroundsScreen },
    ScenePreview: {
      getComponent: () => require('../../screens/backgrounds/ScenePreviewScreen').ScenePreviewScreen,
      options: { animation: 'fade' },
    },
    PhotoPreview: {
      getComponent: () => require('../../screens/backgrounds/PhotoPreviewScreen').PhotoPreviewScreen,
      options: { animation: 'fade' },
    },
  },
};
