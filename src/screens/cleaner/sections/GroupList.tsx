import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { UsageBar } from '../../../components/files/UsageBar';
import { useEntryText } from '../../../components/files/useEntryText';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { Icon, IconBadge } from '../../../components/Icon';
import { CheckIndicator } from '../../../components/Indicators';
import { ListRow, ListSection } from '../../../components/List';
import { Text } from '../../../components/Text';
import type { CleanerGroup } from '../../../domain/cleaner/items';
import { sumSizes } from '../../../domain/files/entries';
import { openOtherApp } from '../../../store/documents/sagas';
import { GROUP_BADGES, PERSONAL_GROUPS, type GroupSummary } from '../groupSummaries';

interface GroupListProps {
  summaries: GroupSummary[];
  onToggle: (summary: GroupSummary) => void;
  onOpen: (group: CleanerGroup) => void;
}

function GroupRow({
  summary,
  onToggle,
  onOpen,
}: Omit<GroupListProps, 'summaries'> & { summary: GroupSummary }): ReactElement {
  const t = useTranslator('cleaner');
  const { formatFileSize, formatNumber } = useFormatter();
  const { formatItemCount } = useEntryText();
  const { group, items, selectedItems, size, isSelected } = summary;
  const name = t(`group.${group}`);
  return (
    <View className="flex-row">
      <Pressable
        role="checkbox"
        aria-checked={isSelected || (selectedItems.length > 0 && 'mixed')}
        aria-label={t('selectGroup', { name })}
        onPress={() => onToggle(summary)}
        className="w-12 items-center justify-center active:opacity-60"
      >
        <CheckIndicator isChecked={isSelected} />
        {!isSelected && selectedItems.length > 0 && <View className="absolute h-0.5 w-3 rounded-full bg-link" />}
      </Pressable>
      <Pressable
        role="button"
        onPress={() => onOpen(group)}
        className="min-h-14 flex-1 flex-row items-center gap-2.5 py-2.5 pr-3.5 active:opacity-60"
      >
        <IconBadge {...GROUP_BADGES[group]} />
        <View className="flex-1">
          <Text weight="medium">{name}</Text>
          <Text variant="caption" tone="muted">
            {selectedItems.length > 0
              ? t('selectedOf', { selected: formatNumber(selectedItems.length), total: formatNumber(items.length) })
              : formatItemCount(items.length)}
          </Text>
        </View>
        {size > 0 && <Text tone="muted">{formatFileSize(size)}</Text>}
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Pressable>
    </View>
  );
}

export function GroupList({ summaries, ...handlers }: GroupListProps): ReactElement {
  const t = useTranslator('cleaner');
  const { formatFileSize } = useFormatter();
  const { runSaga, services } = useRuntime();
  const totalBytes = sumSizes(summaries);
  const renderRows = (isPersonal: boolean): ReactElement[] =>
    summaries
      .filter(summary => PERSONAL_GROUPS.includes(summary.group) === isPersonal)
      .map(summary => <GroupRow key={summary.group} summary={summary} {...handlers} />);
  const junkRows = renderRows(false);
  const personalRows = renderRows(true);
  return (
    <ScrollView contentContainerClassName="gap-4 p-4">
      <View className="gap-2 rounded-card bg-card p-4">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="result">{formatFileSize(totalBytes)}</Text>
          <Text tone="muted">{t('toReview')}</Text>
        </View>
        <UsageBar
          totalBytes={totalBytes}
          segments={summaries.map(({ group, size }) => ({ color: GROUP_BADGES[group].color, size }))}
        />
      </View>
      {junkRows.length > 0 && <ListSection title={t('leftovers')}>{junkRows}</ListSection>}
      {personalRows.length > 0 && (
        <ListSection title={t('ownFiles')} footer={t('ownFilesNote')}>
          {personalRows}
        </ListSection>
      )}
      <ListSection>
        <ListRow
          title={t('otherApps')}
          subtitle={t('otherAppsNote')}
          icon={Settings}
          iconColor="graphite"
          onPress={() => runSaga(openOtherApp, () => services.system.openSettingsPage('storage'))}
        />
      </ListSection>
    </ScrollView>
  );
}
