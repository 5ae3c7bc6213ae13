import type { ReactElement } from 'react';
import type { SagaGenerator } from 'typed-redux-saga';
import { useEntryText } from '../../../components/files/useEntryText';
import { useFileQuery } from '../../../components/files/useFileQuery';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { ListRow, ListSection } from '../../../components/List';
import { Sheet } from '../../../components/overlays/Sheet';
import { sumSizes } from '../../../domain/files/entries';
import { listSubtree } from '../../../domain/files/transfer';
import type { DirectoryEntry } from '../../../services/files/fileSystem';
import { callWithSignal, getServices } from '../../../store/effects';

function* measureEntry(entry: DirectoryEntry): SagaGenerator<{ size: number; descendantCount: number }> {
  const { fileSystem } = yield* getServices();
  const tree = yield* callWithSignal(signal => listSubtree(fileSystem, entry, signal));
  return { size: sumSizes(tree), descendantCount: tree.length - 1 };
}

export function DetailsSheet({ entry, onClose }: { entry: DirectoryEntry; onClose: () => void }): ReactElement {
  const t = useTranslator('files');
  const { formatDate, formatFileSize, formatTime } = useFormatter();
  const { describeParent, formatItemCount } = useEntryText();
  const { result } = useFileQuery(measureEntry, entry);
  const totals = result?.data;
  const date = formatDate(entry.modifiedAt, { year: 'numeric', month: 'long', day: 'numeric' });
  return (
    <Sheet title={t('details')} onClose={onClose}>
      <ListSection footer={result && !totals ? t('unreadable') : undefined}>
        <ListRow title={t('name')} subtitle={entry.name} />
        <ListRow title={t('size')} subtitle={totals ? formatFileSize(totals.size) : '…'} />
        {entry.isDirectory && (
          <ListRow title={t('contents')} subtitle={totals ? formatItemCount(totals.descendantCount) : '…'} />
        )}
        <ListRow title={t('modified')} subtitle={`${date}, ${formatTime(entry.modifiedAt)}`} />
        <ListRow title={t('location')} subtitle={describeParent(entry.path)} />
      </ListSection>
    </Sheet>
  );
}
