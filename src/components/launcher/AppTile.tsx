import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import type { AppReference } from '../../domain/layout/schemas';
import { selectAreAppsLoaded } from '../../store/apps/slice';
import { openStoredApp } from '../../store/layout/sagas';
import { selectAppResolver } from '../../store/layout/storedApps';
import { AppIcon } from '../AppIcon';
import { useTranslator } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import { Tile, type TileProps } from './Tile';
import { useHasNotificationDot } from './useHasNotificationDot';

export function AppTile({ appId, label, ...tileProps }: AppReference & TileProps): ReactElement {
  const t = useTranslator('home');
  const { runSaga } = useRuntime();
  const app = useSelector(selectAppResolver)(appId);
  const isMissing = useSelector(selectAreAppsLoaded) && !app;
  const name = app?.label ?? label;
  const nameKey = isMissing ? 'missingApp' : app?.profile === 'work' && 'workApp';
  return (
    <Tile
      {...tileProps}
      icon={<AppIcon appId={appId} size={tileProps.iconSize} />}
      label={name}
      accessibleName={nameKey ? t(nameKey, { name }) : name}
      hasDot={useHasNotificationDot([appId])}
      onPress={() => runSaga(openStoredApp, appId)}
    />
  );
}
