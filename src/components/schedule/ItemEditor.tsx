import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  isActive,
  ITEM_KINDS,
  ScheduleError,
  type ClockReading,
  type ItemKind,
  type ScheduledItem,
} from '../../domain/schedule/item';
import { DAY_MS, getWallClock, toWallClock } from '../../domain/schedule/occurrences';
import type { ItemDraft } from '../../domain/schedule/transitions';
import { describeFailure } from '../../store/schedule';
import { readClock } from '../../store/schedule/currentItems';
import { createItem } from '../../store/schedule/sagas';
import { itemActionRequested } from '../../store/schedule/slice';
import type { Toast } from '../../store/toasts/slice';
import { Button, IconButton } from '../Button';
import { useDraft } from '../hooks/useDraft';
import { useTranslator } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import { DraftGuard } from '../overlays/Dialog';
import { Sheet } from '../overlays/Sheet';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { DurationFields, parseDurationValues, toDurationValues, type DurationValues } from './DurationFields';
import { resolveWallClock, TimingFields, type TimingValues } from './TimingFields';

const HOUR_MS = 3_600_000;
const DEFAULT_TIMER_SECONDS = 300;

type FormValues = TimingValues & DurationValues & { kind: ItemKind; text: string };

function createFormValues(item: ScheduledItem | undefined, { now, timeZone }: ClockReading): FormValues {
  const { kind = 'reminder', text = '', weekdays = [], durationSeconds = DEFAULT_TIMER_SECONDS } = item ?? {};
  const currentWallClock = toWallClock(now, timeZone);
  const wallClock = item ? getWallClock(item, timeZone) : currentWallClock - (currentWallClock % HOUR_MS) + HOUR_MS;
  // A reminder keeps its day when its time changes. The next alarm, or a series that has begun, does not.
  const flexibleDayCount = weekdays.length > 0 ? 7 : Number(kind === 'alarm');
  const hasFixedDate = item !== undefined && wallClock > currentWallClock + flexibleDayCount * DAY_MS;
  return { kind, text, wallClock, weekdays, hasFixedDate, ...toDurationValues(durationSeconds) };
}

/** Selecting another `kind` is no change by itself. */
function hasChanges(values: FormValues, initialValues: FormValues): boolean {
  return (
    JSON.stringify({ ...values, kind: initialValues.kind, text: values.text.trim() }) !== JSON.stringify(initialValues)
  );
}

function toItemDraft(values: FormValues, { now, timeZone }: ClockReading): ItemDraft {
  const { kind, text, weekdays } = values;
  return kind === 'timer'
    ? { kind, text, durationSeconds: parseDurationValues(values) }
    : { kind, text, weekdays, wallClock: resolveWallClock(values, now, timeZone) };
}

/** A sheet that edits `item`, or creates an item when there is none. It is open while it is mounted. */
export function ItemEditor({ item, onClose }: { item?: ScheduledItem; onClose: () => void }): ReactElement {
  const t = useTranslator('schedule');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const {
    runSaga,
    services: { clock },
  } = useRuntime();
  const draft = useDraft({
    key: `scheduledItem/${item?.id ?? 'new'}`,
    initialValue: createFormValues(item, { now: clock.getNow(), timeZone: clock.getTimeZone() }),
    hasChanges,
    onClose,
  });
  const { value: values, setValue: setValues } = draft;
  const [failure, setFailure] = useState<(Toast & { concernsText: boolean }) | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const { kind, text } = values;
  const failureButton = failure?.button;

  function changeValues(changes: Partial<FormValues>): void {
    setValues(currentValues => ({ ...currentValues, ...changes }));
    setFailure(null);
  }

  function saveItem(): void {
    setIsSaving(true);
    runSaga(function* () {
      try {
        yield* createItem({ ...toItemDraft(values, yield* readClock()), id: item?.id });
        draft.closeEditor();
      } catch (error) {
        const concernsText = error instanceof ScheduleError && ['textLength', 'textMissing'].includes(error.code);
        setFailure({ ...(yield* describeFailure(error)), concernsText });
        setIsSaving(false);
      }
    });
  }

  const footer = (
    <>
      {failure && !failure.concernsText && (
        <Text role="alert" variant="footnote" tone="critical">
          {failure.text}
        </Text>
      )}
      {failureButton && (
        <Button label={failureButton.label} variant="secondary" onPress={() => dispatch(failureButton.action)} />
      )}
      <View className="flex-row gap-2">
        {item && (isActive(item) || item.isSwitchedOff) && (
          <IconButton
            icon={Trash}
            size={20}
            variant="secondary"
            color="critical"
            label={tCommon('delete')}
            onPress={() => {
              draft.closeEditor();
              dispatch(itemActionRequested({ id: item.id, action: 'cancel' }));
            }}
          />
        )}
        <Button
          label={kind === 'timer' ? t('action.start') : tCommon('save')}
          isLoading={isSaving}
          onPress={saveItem}
          className="grow"
        />
      </View>
    </>
  );
  return (
    <Sheet title={t(`${kind}.${item ? 'edit' : 'add'}`)} footer={footer} onClose={draft.requestClose}>
      {!item && (
        <SegmentedControl
          label={t('editor.kind')}
          options={ITEM_KINDS.map(value => ({ value, label: t(`${value}.name`) }))}
          value={kind}
          onChange={value => changeValues({ kind: value })}
        />
      )}
      <TextField
        label={t(kind === 'reminder' ? 'editor.reminderText' : 'editor.name')}
        value={text}
        error={failure?.concernsText ? failure.text : null}
        onChangeText={value => changeValues({ text: value })}
      />
      <DraftGuard draft={draft} />
      {kind === 'timer' ? (
        <DurationFields values={values} onChange={changeValues} />
      ) : (
        <TimingFields values={values} onChange={changeValues} />
      )}
    </Sheet>
  );
}
