import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../components/hooks/useRuntime';
import { ThemeScope } from '../components/theme/theme';
import { selectSceneId, selectVisiblePhoto } from '../store/background/slice';

/** A still of Home's background, `height` dp high, at the top of its parent. */
export function PreviewBackground({ height }: { height: number }): ReactElement {
  const sceneUri = `${useServices().sceneStillsUri}/${useSelector(selectSceneId)}.webp`;
  const uri = useSelector(selectVisiblePhoto)?.uri ?? sceneUri;
  return (
    <ThemeScope name="wallpaper" className="absolute left-0 right-0 top-0" style={{ height }}>
      <View className="flex-1 bg-background">
        <Image aria-hidden source={{ uri }} resizeMode="cover" fadeDuration={0} style={StyleSheet.absoluteFill} />
      </View>
    </ThemeScope>
  );
}
