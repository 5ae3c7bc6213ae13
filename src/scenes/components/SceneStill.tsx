import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../components/hooks/useRuntime';
import type { SceneId } from '../../store/background/sceneIds';

/** The scene's first frame as a bundled image. It fills its parent. */
export function SceneStill({
  sceneId,
  isThumbnail = false,
}: {
  sceneId: SceneId;
  isThumbnail?: boolean;
}): ReactElement {
  const { sceneStillsUri } = useServices();
  const uri = `${sceneStillsUri}/${isThumbnail ? 'thumbnails/' : ''}${sceneId}.webp`;
  return <Image aria-hidden source={{ uri }} resizeMode="cover" fadeDuration={0} style={StyleSheet.absoluteFill} />;
}
