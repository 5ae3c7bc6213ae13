import type { ReactElement } from 'react';
import { DeleteDialog } from '../../../components/files/DeleteDialog';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { ActionSheet, type SheetAction } from '../../../components/overlays/Sheet';
import { getParentPath } from '../../../domain/files/paths';
import type { DirectoryEntry } from '../../../services/files/fileSystem';
import { deleteEntries } from '../../../store/fileManager/sagas';
import { DetailsSheet } from './DetailsSheet';
import { NameDialog } from './NameDialog';
import { SortSheet, type OrderName } from './SortSheet';

export type BrowserOverlay =
  | { type: 'actions'; title: string; actions: SheetAction[] }
  | { type: 'delete'; entries: DirectoryEntry[] }
  | { type: 'details' | 'rename'; entry: DirectoryEntry }
  | { type: 'newDirectory'; parentPath: string }
  | { type: 'sort'; orderName: OrderName };

export function BrowserOverlays({ overlay, onClose }: { overlay: BrowserOverlay; onClose: () => void }): ReactElement {
  const t = useTranslator('files');
  const { runSaga } = useRuntime();
  switch (overlay.type) {
    case 'actions':
      return <ActionSheet title={overlay.title} actions={overlay.actions} onClose={onClose} />;
    case 'details':
      return <DetailsSheet entry={overlay.entry} onClose={onClose} />;
    case 'newDirectory':
      return <NameDialog parentPath={overlay.parentPath} onClose={onClose} />;
    case 'rename':
      return <NameDialog parentPath={getParentPath(overlay.entry.path)} entry={overlay.entry} onClose={onClose} />;
    case 'sort':
      return <SortSheet orderName={overlay.orderName} onClose={onClose} />;
    case 'delete':
      return (
        <DeleteDialog
          title={t('deleteTitle', { count: overlay.entries.length, name: overlay.entries[0]?.name })}
          message={t(overlay.entries.some(entry => entry.isDirectory) ? 'deleteDirectoryMessage' : 'deleteMessage')}
          onConfirm={() => runSaga(deleteEntries, overlay.entries)}
          onClose={onClose}
        />
      );
  }
}
