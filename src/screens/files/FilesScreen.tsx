import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PermissionGate } from '../../components/Gates';
import { useRouteParams } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { usePermission } from '../../components/hooks/usePermission';
import { usePersisted } from '../../components/hooks/usePersisted';
import { useRuntime } from '../../components/hooks/useRuntime';
import { Screen } from '../../components/Screen';
import { LoadingState } from '../../components/States';
import { pickAndOpenDocument } from '../../store/documents/sagas';
import { filePreferencesBinding } from '../../store/fileManager/slice';
import { FileBrowser } from './sections/FileBrowser';

export function FilesScreen(): ReactElement {
  const t = useTranslator('files');
  const { runSaga } = useRuntime();
  const directoryPath = useRouteParams<'Files'>()?.directoryPath;
  const { isGranted } = usePermission('files');
  const loadStatus = usePersisted(filePreferencesBinding);
  if (isGranted && (loadStatus === 'loaded' || loadStatus === 'failed'))
    return <FileBrowser key={directoryPath} initialPath={directoryPath} />;
  return (
    <Screen title={t('title')} isScrollable>
      <PermissionGate permission="files" icon={Folder}>
        <LoadingState />
      </PermissionGate>
      {isGranted === false && (
        <Button variant="surface" label={t('pickDocument')} onPress={() => runSaga(pickAndOpenDocument)} />
      )}
    </Screen>
  );
}
