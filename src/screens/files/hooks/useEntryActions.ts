import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useSelector } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import type { SheetAction } from '../../../components/overlays/Sheet';
import { getParentPath } from '../../../domain/files/paths';
import type { DirectoryEntry } from '../../../services/files/fileSystem';
import { canOpenInOtherApp, openFileInOtherApp, shareFiles } from '../../../store/fileManager/sagas';
import { selectIsOperationRunning } from '../../../store/fileManager/slice';
import type { BrowserOverlay } from '../components/BrowserOverlays';
import type { PendingTransfer } from '../components/Footers';
import type { LocationHistory } from './useLocationHistory';

interface ActionTargets {
  history: LocationHistory;
  showOverlay: (overlay: BrowserOverlay) => void;
  startTransfer: (transfer: PendingTransfer) => void;
  selectEntry?: (entry: DirectoryEntry) => void;
}

interface EntryActions {
  listSelectionActions: (entries: DirectoryEntry[]) => SheetAction[];
  listEntryActions: (entry: DirectoryEntry) => SheetAction[];
}

export function useEntryActions({ history, showOverlay, startTransfer, selectEntry }: ActionTargets): EntryActions {
  const t = useTranslator('files');
  const tCommon = useTranslator('common');
  const { runSaga } = useRuntime();
  const isIdle = !useSelector(selectIsOperationRunning);

  /** `entry` adds the actions that apply to a single entry. */
  function listActions(entries: DirectoryEntry[], entry?: DirectoryEntry): SheetAction[] {
    const hasOnlyFiles = !entries.some(candidate => candidate.isDirectory);
    const actions: (SheetAction | false | undefined)[] = [
      selectEntry && entry && { label: t('select'), icon: CircleCheck, onPress: () => selectEntry(entry) },
      hasOnlyFiles && {
        label: tCommon('share'),
        icon: Share2,
        onPress: () =>
          runSaga(
            shareFiles,
            entries.map(({ path }) => path),
          ),
      },
      hasOnlyFiles &&
        entry &&
        canOpenInOtherApp(entry.path) && {
          label: t('openWith'),
          icon: ExternalLink,
          onPress: () => runSaga(openFileInOtherApp, entry.path),
        },
      isIdle && { label: tCommon('copy'), icon: Copy, onPress: () => startTransfer({ kind: 'copy', entries }) },
      isIdle && { label: t('move'), icon: FolderInput, onPress: () => startTransfer({ kind: 'move', entries }) },
      isIdle &&
        entry && { label: tCommon('rename'), icon: Pencil, onPress: () => showOverlay({ type: 'rename', entry }) },
      history.location.type !== 'directory' &&
        entry && {
          label: t('showInDirectory'),
          icon: FolderOpen,
          onPress: () => history.openLocation({ type: 'directory', path: getParentPath(entry.path) }),
        },
      entry && { label: t('details'), icon: Info, onPress: () => showOverlay({ type: 'details', entry }) },
      isIdle && {
        label: tCommon('delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => showOverlay({ type: 'delete', entries }),
      },
    ];
    return actions.filter(action => !!action);
  }

  return { listSelectionActions: listActions, listEntryActions: entry => listActions([entry], entry) };
}
