import type { SharedContent } from '../../store/documents/sagas';
import { documentsModule } from '../../store/documents/slice';
import type { Feature } from './types';

declare module '../../store/navigation/routes' {
  interface RouteParams {
    SharedDocument: SharedContent;
  }
}

export const viewerFeature: Feature = {
  storeModules: [documentsModule],
  screens: {
    Viewer: { getComponent: () => require('../../screens/viewer/ViewerScreen').ViewerScreen },
    SharedDocument: { getComponent: () => require('../../screens/viewer/ViewerScreen').SharedDocumentScreen },
  },
};
