import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppNavigation } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { ListRow, SwitchRow } from '../../components/List';
import { Dialog } from '../../components/overlays/Dialog';
import {
  lockScreenToggled,
  selectIsOnLockScreen,
  selectSceneId,
  selectVisiblePhoto,
} from '../../store/background/slice';

export function BackgroundRow(): ReactElement {
  const t = useTranslator('backgrounds');
  const navigation = useAppNavigation();
  const sceneId = useSelector(selectSceneId);
  const photo = useSelector(selectVisiblePhoto);
  return (
    <ListRow
      title={t('title')}
      icon={ImageIcon}
      iconColor="teal"
      value={photo ? t('photo.title') : t(`scenes.${sceneId}`)}
      onPress={() => navigation.navigate('Backgrounds')}
    />
  );
}

/** Asks before turning on, since Android gives no way to restore the previous wallpaper. */
export function LockScreenRow(): ReactElement {
  const t = useTranslator('backgrounds');
  const dispatch = useDispatch();
  const isOn = useSelector(selectIsOnLockScreen);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SwitchRow
        title={t('lockScreen.title')}
        subtitle={t('lockScreen.subtitle')}
        icon={Lock}
        iconColor="violet"
        isOn={isOn}
        onChange={() => (isOn ? dispatch(lockScreenToggled(false)) : setIsConfirming(true))}
      />
      {isConfirming && (
        <Dialog
          title={t('lockScreen.confirmTitle')}
          message={t('lockScreen.confirmMessage')}
          confirmLabel={t('lockScreen.confirm')}
          onConfirm={() => dispatch(lockScreenToggled(true))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
