import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import type { HomeGeometry } from '../domain/layout/geometry';
import { selectSceneId, selectVisiblePhoto } from '../store/background/slice';
import { selectHomeItems } from '../store/layout/slice';
import { PhotoView } from './components/PhotoView';
import { SceneView } from './components/SceneView';
import { getScrimOpacity } from './scrim';

interface HomeBackgroundProps {
  isPaused?: boolean;
  /** Dims the scene as far as the icon labels in this geometry need. */
  geometry?: HomeGeometry;
}

/** Fills its parent with the selected scene or photo. An unreadable photo falls back to the scene. */
export const HomeBackground = memo(function HomeBackground({ isPaused, geometry }: HomeBackgroundProps): ReactElement {
  const sceneId = useSelector(selectSceneId);
  const photo = useSelector(selectVisiblePhoto);
  const items = useSelector(selectHomeItems);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  if (photo && photo.uri !== unreadableUri) {
    return <PhotoView photo={photo} onError={() => setUnreadableUri(photo.uri)} />;
  }
  const opacity = geometry ? getScrimOpacity(sceneId, geometry, items) : 0;
  return (
    <>
      <SceneView key={sceneId} sceneId={sceneId} isPaused={isPaused} />
      {opacity > 0 && (
        <View testID="scene-scrim" className="absolute inset-0 bg-black" style={{ opacity, pointerEvents: 'none' }} />
      )}
    </>
  );
});
