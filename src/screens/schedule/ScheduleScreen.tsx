import { createSelector } from '@reduxjs/toolkit';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, FloatingButton } from '../../components/Button';
import { PersistedGate } from '../../components/Gates';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useUndoableDispatch } from '../../components/hooks/useUndoableDispatch';
import { SectionHeading } from '../../components/List';
import { ItemEditor } from '../../components/schedule/ItemEditor';
import { PermissionWarnings } from '../../components/schedule/PermissionWarnings';
import { ScheduledItemView } from '../../components/schedule/ScheduledItemView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { isActive, type ScheduledItem } from '../../domain/schedule/item';
import { DAY_MS, getWallClock } from '../../domain/schedule/occurrences';
import { selectTimeZone } from '../../store/device/slice';
import {
  itemsRemoved,
  itemsStored,
  scheduleBinding,
  selectEndedItems,
  selectItems,
  selectTimers,
} from '../../store/schedule/slice';

const selectSections = createSelector(
  [selectItems, selectTimers, selectEndedItems, selectTimeZone],
  (items, timers, endedItems, timeZone) => {
    const getTimeOfDay = (item: ScheduledItem): number => getWallClock(item, timeZone) % DAY_MS;
    const alarms = items
      .filter(item => item.kind === 'alarm' && (isActive(item) || item.isSwitchedOff))
      .sort((first, second) => getTimeOfDay(first) - getTimeOfDay(second));
    const sections = [
      { key: 'timer.heading', data: timers },
      { key: 'alarm.heading', data: alarms },
      { key: 'reminder.heading', data: items.filter(item => item.kind === 'reminder' && isActive(item)) },
      { key: 'endedHeading', data: endedItems },
    ] as const;
    return sections.filter(section => section.data.length > 0);
  },
);

function ScheduleList(): ReactElement {
  const t = useTranslator('schedule');
  const tCommon = useTranslator('common');
  const dispatchWithUndo = useUndoableDispatch();
  const items = useSelector(selectItems);
  const endedItems = useSelector(selectEndedItems);
  const sections = useSelector(selectSections);
  const [editor, setEditor] = useState<{ item?: ScheduledItem } | null>(null);
  const addButtonProps = { icon: Plus, label: tCommon('add'), onPress: () => setEditor({}) };

  function clearEndedItems(): void {
    dispatchWithUndo(itemsRemoved(endedItems.map(item => item.id)), itemsStored(endedItems), t('endedCleared'));
  }

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={item => item.id}
        initialNumToRender={16}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom: 96 }}
        ListHeaderComponent={
          <View className="gap-2 pt-2">
            <PermissionWarnings items={items} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon={AlarmClock} iconColor="warning" title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button {...addButtonProps} />
          </EmptyState>
        }
        ListFooterComponent={
          endedItems.length > 0 ? (
            <Button label={t('clearEnded')} variant="plain" onPress={clearEndedItems} className="mt-1" />
          ) : undefined
        }
        renderSectionHeader={({ section }) => (
          <View className="pb-2 pt-3">
            <SectionHeading title={t(section.key)} />
          </View>
        )}
        renderItem={({ item }) => (
          <View className="pb-2">
            <ScheduledItemView item={item} onEdit={() => setEditor({ item })} />
          </View>
        )}
      />
      {sections.length > 0 && <FloatingButton {...addButtonProps} />}
      {editor && <ItemEditor item={editor.item} onClose={() => setEditor(null)} />}
    </>
  );
}

export function ScheduleScreen(): ReactElement {
  const t = useTranslator('schedule');
  return (
    <Screen title={t('title')}>
      <PersistedGate binding={scheduleBinding}>
        <ScheduleList />
      </PersistedGate>
    </Screen>
  );
}
