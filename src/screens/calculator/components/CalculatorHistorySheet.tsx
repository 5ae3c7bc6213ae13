import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { PersistedGate } from '../../../components/Gates';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useNow } from '../../../components/hooks/useNow';
import { useUndoableDispatch } from '../../../components/hooks/useUndoableDispatch';
import { SectionHeading } from '../../../components/List';
import { Sheet } from '../../../components/overlays/Sheet';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import {
  calculatorHistoryBinding,
  calculatorHistoryCleared,
  calculatorHistoryRestored,
  selectCalculatorHistory,
  type CalculatorHistoryEntry,
} from '../../../store/calculator/slice';

interface CalculatorHistorySheetProps {
  /** Receives the decimal string of the tapped result. */
  onSelect: (value: string) => void;
  onClose: () => void;
}

export function CalculatorHistorySheet({ onSelect, onClose }: CalculatorHistorySheetProps): ReactElement {
  const t = useTranslator('calculator');
  const { formatDay } = useFormatter();
  const dispatchUndoable = useUndoableDispatch();
  const now = useNow();
  const entries = useSelector(selectCalculatorHistory);

  function clearHistory(): void {
    onClose();
    dispatchUndoable(calculatorHistoryCleared(), calculatorHistoryRestored(entries), t('historyCleared'));
  }

  function renderEntry({ item: entry, index }: { item: CalculatorHistoryEntry; index: number }): ReactElement {
    const day = formatDay(entry.createdAt, now);
    const newerEntry = entries[index - 1];
    return (
      <View className="gap-2 px-4 pb-2">
        {(!newerEntry || formatDay(newerEntry.createdAt, now) !== day) && <SectionHeading title={day} />}
        <Pressable
          role="button"
          testID="calculator-history-entry"
          className="rounded-card bg-card px-4 py-3 active:opacity-60"
          onPress={() => {
            onClose();
            onSelect(entry.value);
          }}
        >
          <Text tone="muted" className="text-right">
            {entry.expression}
          </Text>
          <Text variant="headline" className="text-right">
            {entry.result}
          </Text>
        </Pressable>
      </View>
    );
  }

  return (
    <Sheet
      title={t('history')}
      onClose={onClose}
      isFullHeight
      footer={
        entries.length > 0 ? <Button label={t('clearHistory')} variant="secondary" onPress={clearHistory} /> : undefined
      }
    >
      <PersistedGate binding={calculatorHistoryBinding}>
        {entries.length > 0 ? (
          <FlashList data={entries} renderItem={renderEntry} />
        ) : (
          <EmptyState
            icon={History}
            iconColor="warning"
            title={t('emptyHistoryTitle')}
            message={t('emptyHistoryMessage')}
          />
        )}
      </PersistedGate>
    </Sheet>
  );
}
