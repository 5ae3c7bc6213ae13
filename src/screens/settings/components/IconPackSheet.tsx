import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppIcon } from '../../../components/AppIcon';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useServiceQuery } from '../../../components/hooks/useServiceQuery';
import { CheckRow, ListSection } from '../../../components/List';
import { Sheet } from '../../../components/overlays/Sheet';
import { ErrorState, LoadingState } from '../../../components/States';
import type { Services } from '../../../services';
import type { IconPack } from '../../../services/launcher';
import { selectVisibleApps } from '../../../store/drawer/slice';
import { runDeviceAction } from '../../../store/layout/deviceAction';
import { appearanceChanged, selectIconPack } from '../../../store/layout/slice';
import type { SettingSheetProps } from './SheetRow';

const PREVIEW_APP_COUNT = 5;
const STORE_SEARCH_URL = 'market://search?q=icon%20pack&c=apps';

export function listIconPacks({ iconPacks }: Services): Promise<IconPack[]> {
  return iconPacks.listIconPacks();
}

function IconPackOptions(): ReactElement {
  const t = useTranslator('settings');
  const dispatch = useDispatch();
  const selectedName = useSelector(selectIconPack);
  const { data: packs, hasFailed, retryQuery } = useServiceQuery(listIconPacks);
  if (hasFailed) return <ErrorState onRetry={retryQuery} />;
  if (!packs) return <LoadingState />;
  return (
    <ListSection footer={packs.length === 0 ? t('iconPack.empty') : undefined}>
      <CheckRow
        title={t('iconPack.original')}
        icon={Shapes}
        iconColor="graphite"
        isChecked={!packs.some(pack => pack.packageName === selectedName)}
        onPress={() => dispatch(appearanceChanged({ iconPack: null }))}
      />
      {packs.map(({ packageName, label, iconUri }) => (
        <CheckRow
          key={packageName}
          title={label}
          icon={Shapes}
          leading={
            iconUri ? <Image aria-hidden source={{ uri: iconUri }} style={{ width: 32, height: 32 }} /> : undefined
          }
          isChecked={packageName === selectedName}
          onPress={() => dispatch(appearanceChanged({ iconPack: packageName }))}
        />
      ))}
    </ListSection>
  );
}

export function IconPackSheet({ onClose }: SettingSheetProps): ReactElement {
  const t = useTranslator('settings');
  const { runSaga } = useRuntime();
  const previewApps = useSelector(selectVisibleApps).slice(0, PREVIEW_APP_COUNT);
  const footer = (
    <Button
      label={t('iconPack.getMore')}
      variant="secondary"
      onPress={() => runSaga(runDeviceAction, 'search the store', ({ system }) => system.openUrl(STORE_SEARCH_URL))}
    />
  );
  return (
    <Sheet title={t('iconPack.title')} footer={footer} onClose={onClose}>
      <View className="flex-row justify-evenly rounded-widget bg-[#161A45] py-6">
        {previewApps.map(app => (
          <AppIcon key={app.id} appId={app.id} size={48} />
        ))}
      </View>
      <IconPackOptions />
    </Sheet>
  );
}
