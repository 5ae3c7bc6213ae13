import { FlashList } from '@shopify/flash-list';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { EntryRow } from '../../../components/files/EntryRow';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { CheckRow, ListSection, SectionHeading } from '../../../components/List';
import type { CleanerItem, Selection } from '../../../domain/cleaner/items';
import { openFile } from '../../../store/fileManager/sagas';
import { PERSONAL_GROUPS, type GroupSummary } from '../groupSummaries';

interface GroupItemsProps {
  summary: GroupSummary;
  selection: Selection;
  onToggleGroup: (summary: GroupSummary) => void;
  onToggleItem: (item: CleanerItem) => void;
}

export function GroupItems({ summary, selection, onToggleGroup, onToggleItem }: GroupItemsProps): ReactElement {
  const t = useTranslator('cleaner');
  const tFiles = useTranslator('files');
  const { formatFileSize } = useFormatter();
  const { runSaga } = useRuntime();
  const { group, items, isSelected } = summary;
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.path}
      ListHeaderComponent={
        <View className="p-4 pb-2">
          <ListSection footer={t(`groupDescription.${group}`)}>
            <CheckRow
              role="checkbox"
              title={group === 'duplicates' ? t('selectExtraCopies') : tFiles('selectAll')}
              isChecked={isSelected}
              onPress={() => onToggleGroup(summary)}
            />
          </ListSection>
        </View>
      }
      renderItem={({ item }) => (
        <>
          {item.duplicateSet?.copies[0]?.path === item.path && (
            <View className="px-3 pt-4">
              <SectionHeading
                title={t('copies', { count: item.duplicateSet.copies.length, size: formatFileSize(item.size) })}
              />
            </View>
          )}
          <EntryRow
            entry={item}
            showsParent={group !== 'cache'}
            isSelected={selection.has(item.path)}
            onPress={() => onToggleItem(item)}
          >
            {PERSONAL_GROUPS.includes(group) && (
              <IconButton
                icon={Eye}
                color="muted"
                size={20}
                label={t('preview', { name: item.name })}
                onPress={() => runSaga(openFile, item)}
              />
            )}
          </EntryRow>
        </>
      )}
    />
  );
}
