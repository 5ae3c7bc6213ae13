import { memo, useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { selectSceneId, selectVisiblePhoto } from '../store/background/slice';
import { PhotoView } from './components/PhotoView';
import { SceneView } from './components/SceneView';

/** Fills its parent with the selected scene or photo. An unreadable photo falls back to the scene. */
export const HomeBackground = memo(function HomeBackground({ isPaused = false }: { isPaused?: boolean }): ReactElement {
  const sceneId = useSelector(selectSceneId);
  const photo = useSelector(selectVisiblePhoto);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  if (photo && photo.uri !== unreadableUri)
    return <PhotoView photo={photo} onError={() => setUnreadableUri(photo.uri)} />;
  return <SceneView sceneId={sceneId} isPaused={isPaused} />;
});
