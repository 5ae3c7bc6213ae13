import FolderOutput from 'lucide-react-native/icons/folder-output';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { AppMenu } from '../../../components/launcher/AppMenu';
import { TextDialog } from '../../../components/overlays/Dialog';
import { Overlay } from '../../../components/overlays/Overlay';
import { Text } from '../../../components/Text';
import { ThemeScope } from '../../../components/theme/theme';
import { createId } from '../../../domain/ids';
import { MAIN_PAGE, MAX_NAME_LENGTH, type AppFolder, type AppReference } from '../../../domain/layout/schemas';
import { folderAppExtracted, folderRenamed } from '../../../store/layout/slice';
import { selectAppResolver } from '../../../store/layout/storedApps';
import { FolderGrid } from './FolderGrid';

const MAX_GRID_WIDTH = 320;

interface FolderProps {
  appFolder: AppFolder;
  onClose: () => void;
}

export function FolderRenameDialog({ appFolder: { id, name }, onClose }: FolderProps): ReactElement {
  const t = useTranslator('home');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  return (
    <TextDialog
      title={tCommon('rename')}
      fieldLabel={t('folder.name')}
      initialText={name}
      maxLength={MAX_NAME_LENGTH}
      onSubmit={newName => dispatch(folderRenamed({ id, name: newName }))}
      onClose={onClose}
    />
  );
}

export function FolderOverlay({ appFolder, onClose }: FolderProps): ReactElement {
  const t = useTranslator('home');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const frame = useSafeAreaFrame();
  const resolveApp = useSelector(selectAppResolver);
  const [menuApp, setMenuApp] = useState<AppReference | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const name = appFolder.name || t('folder.defaultName');
  const width = Math.min(frame.width - 72, MAX_GRID_WIDTH);

  function extractApp({ appId }: AppReference): void {
    onClose();
    dispatch(folderAppExtracted({ id: appFolder.id, appId, newItemId: createId() }));
  }

  if (isRenaming) return <FolderRenameDialog appFolder={appFolder} onClose={() => setIsRenaming(false)} />;
  if (menuApp) {
    const app = resolveApp(menuApp.appId);
    return (
      <AppMenu
        title={app?.label ?? menuApp.label}
        app={app}
        page={Math.max(appFolder.page, MAIN_PAGE)}
        actions={[{ label: t('folder.moveOut'), icon: FolderOutput, onPress: () => extractApp(menuApp) }]}
        onClose={() => setMenuApp(null)}
      />
    );
  }
  return (
    <Overlay label={name} onClose={onClose} className="items-center justify-center">
      <ThemeScope name="wallpaper" className="rounded-[32px] border border-separator bg-[#1A1E42] px-3 pb-4 pt-2">
        <View className="flex-row items-center pl-3">
          <Text role="heading" variant="headline" numberOfLines={2} className="my-2 w-0 grow">
            {name}
          </Text>
          <IconButton
            icon={Pencil}
            size={18}
            color="muted"
            label={tCommon('rename')}
            onPress={() => setIsRenaming(true)}
          />
        </View>
        <FolderGrid
          appFolder={appFolder}
          width={width}
          maxHeight={frame.height * 0.55}
          onOpenMenu={setMenuApp}
          onDragOut={extractApp}
        />
        <Text variant="caption" tone="muted" className="px-3 pt-2 text-center" style={{ width }}>
          {t('folder.hint')}
        </Text>
      </ThemeScope>
    </Overlay>
  );
}
