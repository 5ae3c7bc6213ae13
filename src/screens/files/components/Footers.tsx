import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { ProgressBar } from '../../../components/Indicators';
import type { SheetAction } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { Toolbar } from '../../../components/Toolbar';
import { getParentPath } from '../../../domain/files/paths';
import type { TransferKind } from '../../../domain/files/transfer';
import type { DirectoryEntry } from '../../../services/files/fileSystem';
import { isValidDestination, transferEntries } from '../../../store/fileManager/sagas';
import { operationCancelled, selectFileOperation } from '../../../store/fileManager/slice';

/** A copy or move whose destination the user is choosing. */
export interface PendingTransfer {
  kind: TransferKind;
  entries: DirectoryEntry[];
}

export function SelectionBar({ actions }: { actions: SheetAction[] }): ReactElement {
  return (
    <View className="border-t border-separator">
      <Toolbar actions={actions} />
    </View>
  );
}

export function DestinationBar({
  kind,
  entries,
  directoryPath,
  onClose,
}: PendingTransfer & { directoryPath?: string; onClose: () => void }): ReactElement {
  const t = useTranslator('files');
  const tCommon = useTranslator('common');
  const { runSaga } = useRuntime();
  const isInsideSource = directoryPath !== undefined && !isValidDestination(entries, directoryPath);
  const isUnchanged = kind === 'move' && entries.every(entry => getParentPath(entry.path) === directoryPath);

  function startTransfer(): void {
    onClose();
    if (directoryPath !== undefined) runSaga(transferEntries, kind, entries, directoryPath);
  }

  return (
    <View className="gap-2 border-t border-separator px-4 py-3">
      <Text variant="footnote" tone={isInsideSource ? 'caution' : 'muted'} numberOfLines={2} className="text-center">
        {isInsideSource
          ? t('destinationInsideSource')
          : t('chooseDestination', { count: entries.length, name: entries[0]?.name })}
      </Text>
      <View className="flex-row gap-2">
        <Button label={tCommon('cancel')} variant="secondary" onPress={onClose} className="flex-1" />
        <Button
          label={t(`confirmDestination.${kind}`)}
          isDisabled={directoryPath === undefined || isInsideSource || isUnchanged}
          onPress={startTransfer}
          className="flex-1"
        />
      </View>
    </View>
  );
}

export function OperationBar(): ReactElement | null {
  const t = useTranslator('files');
  const tCommon = useTranslator('common');
  const { formatNumber } = useFormatter();
  const dispatch = useDispatch();
  const operation = useSelector(selectFileOperation);
  if (!operation) return null;
  const label = t(`running.${operation.kind}`);
  const progress = operation.percent / 100;
  return (
    <View className="flex-row items-center gap-4 border-t border-separator px-4 py-3">
      <View className="flex-1 gap-2">
        <View className="flex-row gap-2">
          <Text variant="footnote" weight="medium" numberOfLines={1} className="flex-1">
            {`${label} ${operation.currentName}`}
          </Text>
          <Text variant="footnote" tone="muted">
            {formatNumber(progress, { style: 'percent' })}
          </Text>
        </View>
        <ProgressBar label={label} progress={progress} />
      </View>
      <Button label={tCommon('cancel')} variant="secondary" onPress={() => dispatch(operationCancelled())} />
    </View>
  );
}
