import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../../components/Button';
import { DeleteDialog } from '../../../components/files/DeleteDialog';
import { useEntryText } from '../../../components/files/useEntryText';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useBackHandler } from '../../../components/hooks/useWindow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import {
  createDefaultSelection,
  deselectItems,
  selectItems,
  type CleanerGroup,
  type CleanerItem,
  type Selection,
} from '../../../domain/cleaner/items';
import { sumSizes } from '../../../domain/files/entries';
import { toastShown } from '../../../store/toasts/slice';
import { summarizeGroups, type GroupSummary } from '../groupSummaries';
import { GroupItems } from './GroupItems';
import { GroupList } from './GroupList';

interface ReviewProps {
  items: CleanerItem[];
  onRescan: () => void;
  onDelete: (selection: Selection) => void;
}

export function Review({ items, onRescan, onDelete }: ReviewProps): ReactElement {
  const t = useTranslator('cleaner');
  const { formatFileSize } = useFormatter();
  const { formatItemCount } = useEntryText();
  const dispatch = useDispatch();
  const [selection, setSelection] = useState(() => createDefaultSelection(items));
  const [openGroup, setOpenGroup] = useState<CleanerGroup>();
  const [isConfirming, setIsConfirming] = useState(false);
  const summaries = useMemo(() => summarizeGroups(items, selection), [items, selection]);
  const openSummary = summaries.find(summary => summary.group === openGroup);
  const selectedSummaries = summaries.filter(summary => summary.selectedItems.length > 0);
  const selectedBytes = sumSizes(summaries.flatMap(summary => summary.selectedItems));
  const amount = selectedBytes > 0 ? formatFileSize(selectedBytes) : formatItemCount(selection.size);
  useBackHandler(openGroup !== undefined, () => setOpenGroup(undefined));

  function toggleGroup(summary: GroupSummary): void {
    setSelection((summary.isSelected ? deselectItems : selectItems)(selection, summary.items));
  }

  function toggleItem(item: CleanerItem): void {
    const nextSelection = (selection.has(item.path) ? deselectItems : selectItems)(selection, [item]);
    if (nextSelection.size === selection.size) dispatch(toastShown({ text: t('lastCopy') }));
    setSelection(nextSelection);
  }

  return (
    <Screen
      title={openGroup ? t(`group.${openGroup}`) : t('title')}
      headerActions={!openGroup && <IconButton icon={RefreshCw} size={20} label={t('scanAgain')} onPress={onRescan} />}
      footer={
        <View className="border-t border-separator px-4 py-3">
          <Button
            label={selection.size > 0 ? t('deleteSelection', { amount }) : t('nothingSelected')}
            isDisabled={selection.size === 0}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      }
    >
      {openSummary ? (
        <GroupItems summary={openSummary} selection={selection} onToggleGroup={toggleGroup} onToggleItem={toggleItem} />
      ) : (
        <GroupList summaries={summaries} onToggle={toggleGroup} onOpen={setOpenGroup} />
      )}
      {isConfirming && (
        <DeleteDialog
          title={t('confirmTitle', { amount })}
          onConfirm={() => onDelete(selection)}
          onClose={() => setIsConfirming(false)}
        >
          {selectedSummaries.map(({ group, selectedItems }) => (
            <View key={group} className="flex-row gap-3">
              <Text className="flex-1">{t(`group.${group}`)}</Text>
              <Text tone="muted">{formatItemCount(selectedItems.length)}</Text>
            </View>
          ))}
        </DeleteDialog>
      )}
    </Screen>
  );
}
