import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, useState, type ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { AppMenu } from '../../../components/launcher/AppMenu';
import { FolderIcon } from '../../../components/launcher/FolderIcon';
import { ListRow, ListSection } from '../../../components/List';
import { TextDialog } from '../../../components/overlays/Dialog';
import { Sheet } from '../../../components/overlays/Sheet';
import { createId } from '../../../domain/ids';
import { createAppFolder } from '../../../domain/layout/appFolders';
import { MAX_NAME_LENGTH } from '../../../domain/layout/schemas';
import type { InstalledApp } from '../../../services/apps/apps';
import { hideApp } from '../../../store/drawer/sagas';
import { selectAppGroups } from '../../../store/drawer/slice';
import { addAppToHome, addItemToHome } from '../../../store/layout/sagas';
import { folderAppAdded, selectHomeItems } from '../../../store/layout/slice';
import { toastShown } from '../../../store/toasts/slice';
import { GroupNameDialog, MembershipRow } from './GroupEditor';

interface DrawerAppMenuProps {
  app: InstalledApp;
  homePage: number;
  onClose: () => void;
}

function FolderPicker({ app, homePage, onClose }: DrawerAppMenuProps): ReactElement {
  const t = useTranslator('home');
  const tDrawer = useTranslator('drawer');
  const dispatch = useDispatch();
  const { runSaga } = useRuntime();
  const appFolders = useSelector(selectHomeItems).filter(item => item.type === 'folder');
  const [isNaming, setIsNaming] = useState(appFolders.length === 0);
  const reference = { appId: app.id, label: app.label };

  function createFolder(name: string): void {
    runSaga(addItemToHome, createAppFolder(createId(), name, [reference], { page: homePage, x: 0, y: 0 }), name);
  }

  function addToFolder(id: string, destination: string): void {
    onClose();
    dispatch(folderAppAdded({ id, app: reference }));
    dispatch(toastShown({ text: tDrawer('addedTo', { name: app.label, destination }) }));
  }

  if (isNaming) {
    return (
      <TextDialog
        title={t('folder.create')}
        fieldLabel={t('folder.name')}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={createFolder}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('menu.addToFolder')} onClose={onClose}>
      <ListSection>
        {appFolders.map(appFolder => {
          const name = appFolder.name || t('folder.defaultName');
          return (
            <ListRow
              key={appFolder.id}
              title={name}
              leading={<FolderIcon appFolder={appFolder} size={32} />}
              trailing={null}
              onPress={() => addToFolder(appFolder.id, name)}
            />
          );
        })}
        <ListRow title={t('folder.create')} icon={Plus} onPress={() => setIsNaming(true)} />
      </ListSection>
    </Sheet>
  );
}

function GroupPicker({ app, onClose }: DrawerAppMenuProps): ReactElement {
  const t = useTranslator('home');
  const tDrawer = useTranslator('drawer');
  const groups = useSelector(selectAppGroups);
  const [isNaming, setIsNaming] = useState(groups.length === 0);
  if (isNaming) return <GroupNameDialog group={{ appIds: [app.id] }} onClose={onClose} />;
  return (
    <Sheet title={t('menu.addToGroup')} onClose={onClose}>
      <ListSection>
        {groups.map(group => (
          <MembershipRow key={group.id} group={group} app={app} subject="group" />
        ))}
        <ListRow title={tDrawer('group.create')} icon={Plus} onPress={() => setIsNaming(true)} />
      </ListSection>
    </Sheet>
  );
}

export function DrawerAppMenu(props: DrawerAppMenuProps): ReactElement {
  const t = useTranslator('home');
  const { runSaga, services } = useRuntime();
  const [submenu, setSubmenu] = useState<'folder' | 'group' | null>(null);
  const { app, homePage, onClose } = props;
  useEffect(() => services.system.playHaptic('press'), [services]);
  if (submenu === 'folder') return <FolderPicker {...props} />;
  if (submenu === 'group') return <GroupPicker {...props} />;
  const actions = [
    { label: t('menu.addToHome'), icon: HousePlus, onPress: () => runSaga(addAppToHome, app, homePage) },
    { label: t('menu.addToFolder'), icon: FolderPlus, opensSubmenu: true, onPress: () => setSubmenu('folder') },
    { label: t('menu.addToGroup'), icon: Tag, opensSubmenu: true, onPress: () => setSubmenu('group') },
    { label: t('menu.hide'), icon: EyeOff, onPress: () => runSaga(hideApp, app) },
  ];
  return <AppMenu title={app.label} app={app} page={homePage} actions={actions} onClose={onClose} />;
}
