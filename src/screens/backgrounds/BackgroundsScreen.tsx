import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { ListRow, ListSection } from '../../components/List';
import { Screen } from '../../components/Screen';
import { PhotoView } from '../../scenes/components/PhotoView';
import { SceneStill } from '../../scenes/components/SceneStill';
import { SCENE_CATEGORIES, type SceneCategory } from '../../store/background/sceneIds';
import { selectBackground } from '../../store/background/slice';
import { selectIsBatterySaverOn } from '../../store/settings/slice';
import { LockScreenRow } from './BackgroundRows';
import { BackgroundTile, TileSection } from './components/BackgroundTile';
import { usePhotoImport } from './hooks/usePhotoImport';

export function BackgroundsScreen(): ReactElement {
  const t = useTranslator('backgrounds');
  const navigation = useAppNavigation();
  const { sceneId: selectedSceneId, photo, showsPhoto } = useSelector(selectBackground);
  const isBatterySaverOn = useSelector(selectIsBatterySaverOn);
  const { isImporting, importPhoto } = usePhotoImport();

  return (
    <Screen title={t('title')} isScrollable>
      <ListSection footer={isBatterySaverOn ? t('batterySaverNote') : undefined}>
        <ListRow
          title={t(photo ? 'photo.replace' : 'photo.choose')}
          subtitle={t(isImporting ? 'photo.importing' : 'photo.privacyNote')}
          icon={ImagePlus}
          iconColor="teal"
          trailing={isImporting ? <ActivityIndicator aria-hidden /> : undefined}
          onPress={importPhoto}
        />
        <LockScreenRow />
      </ListSection>
      {photo && (
        <TileSection title={t('photo.title')}>
          <BackgroundTile
            name={t('photo.adjust')}
            isInUse={showsPhoto}
            onPress={() => navigation.navigate('PhotoPreview', { photo })}
          >
            <PhotoView photo={photo} />
          </BackgroundTile>
        </TileSection>
      )}
      {Object.entries(SCENE_CATEGORIES).map(([category, sceneIds]) => (
        <TileSection key={category} title={t(`categories.${category as SceneCategory}`)}>
          {sceneIds.map(sceneId => (
            <BackgroundTile
              key={sceneId}
              name={t(`scenes.${sceneId}`)}
              isInUse={!showsPhoto && sceneId === selectedSceneId}
              onPress={() => navigation.navigate('ScenePreview', { sceneId })}
            >
              <SceneStill sceneId={sceneId} isThumbnail />
            </BackgroundTile>
          ))}
        </TileSection>
      ))}
    </Screen>
  );
}
