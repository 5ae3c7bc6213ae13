import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { useAppNavigation, useRouteParams } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Text } from '../../components/Text';
import { SceneView } from '../../scenes/components/SceneView';
import { SCENE_IDS } from '../../store/background/sceneIds';
import { sceneSelected, selectBackground } from '../../store/background/slice';
import { PreviewLayout } from './components/PreviewLayout';

const MIN_SWIPE_DISTANCE = 40;

export function ScenePreviewScreen(): ReactElement {
  const t = useTranslator('backgrounds');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const [sceneId, setSceneId] = useState(useRouteParams<'ScenePreview'>().sceneId);
  const background = useSelector(selectBackground);
  const isInUse = !background.showsPhoto && background.sceneId === sceneId;
  const sceneIndex = SCENE_IDS.indexOf(sceneId);

  const showAdjacentScene = (offset: number): void =>
    setSceneId(SCENE_IDS.at((sceneIndex + offset) % SCENE_IDS.length) ?? sceneId);

  const swipeGesture = usePanGesture({
    runOnJS: true,
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) showAdjacentScene(-Math.sign(translationX));
    },
  });

  function applyScene(): void {
    if (!isInUse) dispatch(sceneSelected(sceneId));
    navigation.goBack();
  }

  return (
    <PreviewLayout
      background={<SceneView sceneId={sceneId} />}
      gestureArea={
        <GestureDetector gesture={swipeGesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      }
    >
      <View className="flex-row items-center">
        <IconButton icon={ChevronLeft} label={t('previousScene')} onPress={() => showAdjacentScene(-1)} />
        <View aria-live="polite" className="flex-1 items-center">
          <Text role="heading" variant="header" className="text-center">
            {t(`scenes.${sceneId}`)}
          </Text>
          <Text variant="caption" tone="muted">
            {t('sceneIndex', { index: sceneIndex + 1, total: SCENE_IDS.length })}
          </Text>
        </View>
        <IconButton icon={ChevronRight} label={t('nextScene')} onPress={() => showAdjacentScene(1)} />
      </View>
      <Button
        label={t(isInUse ? 'inUse' : 'apply')}
        icon={isInUse ? Check : undefined}
        variant={isInUse ? 'secondary' : 'primary'}
        onPress={applyScene}
      />
    </PreviewLayout>
  );
}
