import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useMemo, useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useNumberLocale } from '../../../components/hooks/useNumberLocale';
import { useServices } from '../../../components/hooks/useRuntime';
import { ListRow, ListSection, SwitchRow } from '../../../components/List';
import { TextDialog } from '../../../components/overlays/Dialog';
import { SearchableSheet } from '../../../components/overlays/SearchableSheet';
import { TextField } from '../../../components/TextField';
import { getDateKey } from '../../../domain/steps';
import { capitalizeText, foldText } from '../../../domain/text';
import { getPlaceLabel, listPlaces } from '../../../domain/time/places';
import { MAX_EVENT_TITLE_LENGTH, MAX_PLACE_COUNT, MAX_PRESET_COUNT } from '../../../domain/widgets/configs';
import { resolvePlaces } from '../../../domain/widgets/places';
import { getFirstWeekday, isSouthernRegion } from '../../../domain/widgets/regions';
import { selectScheduleWording } from '../../../store/schedule/wording';
import { ChoiceSection } from '../components/ChoiceSection';
import { EditableList, omitIndex } from '../components/EditableList';
import type { SectionProps } from '../sectionProps';

export function AnalogClockSection({ config, onChange }: SectionProps<'analogClock'>): ReactElement {
  const t = useTranslator('widgets');
  return (
    <ListSection>
      <SwitchRow title={t('analogClock.light')} isOn={config.isLight} onChange={isLight => onChange({ isLight })} />
      <SwitchRow
        title={t('analogClock.seconds')}
        subtitle={t('analogClock.secondsHint')}
        isOn={config.showsSeconds}
        onChange={showsSeconds => onChange({ showsSeconds })}
      />
    </ListSection>
  );
}

export function DigitalClockSection({ config, onChange }: SectionProps<'digitalClock'>): ReactElement {
  const t = useTranslator('widgets');
  return (
    <ListSection>
      <SwitchRow
        title={t('digitalClock.date')}
        isOn={config.showsDate}
        onChange={showsDate => onChange({ showsDate })}
      />
      <SwitchRow title={t('settings.card')} isOn={config.hasCard} onChange={hasCard => onChange({ hasCard })} />
    </ListSection>
  );
}

export function WordClockSection({ config, onChange }: SectionProps<'wordClock'>): ReactElement {
  const t = useTranslator('widgets');
  return (
    <ListSection>
      <SwitchRow title={t('settings.card')} isOn={config.hasCard} onChange={hasCard => onChange({ hasCard })} />
    </ListSection>
  );
}

export function WorldClockSection({ config, onChange }: SectionProps<'worldClock'>): ReactElement {
  const t = useTranslator('widgets');
  const { language } = useFormatter();
  const [isAdding, setIsAdding] = useState(false);
  const places = resolvePlaces(config.placeNames);
  const placeNames = places.map(place => place.names.en);
  const options = useMemo(
    () =>
      listPlaces()
        .filter(place => !place.subdivisions)
        .map(place => ({ value: place.names.en, label: getPlaceLabel(place, language), abbreviation: '' }))
        .map(option => ({ ...option, sortKey: foldText(option.label) }))
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1)),
    [language],
  );
  return (
    <>
      <EditableList
        title={t('worldClock.cities')}
        footer={t('worldClock.hint', { limit: MAX_PLACE_COUNT })}
        rows={places.map(place => ({ title: getPlaceLabel(place, language) }))}
        maxCount={MAX_PLACE_COUNT}
        addLabel={t('worldClock.add')}
        onAdd={() => setIsAdding(true)}
        onRemove={index => onChange({ placeNames: omitIndex(placeNames, index) })}
      />
      {isAdding && (
        <SearchableSheet
          title={t('worldClock.add')}
          options={options}
          selectedValue=""
          onSelect={name => onChange({ placeNames: [...new Set([...placeNames, name])] })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

export function TimerSection({ config: { presetMinutes }, onChange }: SectionProps<'timer'>): ReactElement {
  const t = useTranslator('widgets');
  const { formatDuration } = useFormatter();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <EditableList
        title={t('timer.presets')}
        footer={t('timer.hint', { limit: MAX_PRESET_COUNT })}
        rows={presetMinutes.map(minutes => ({ title: formatDuration(minutes * 60) }))}
        maxCount={MAX_PRESET_COUNT}
        addLabel={t('timer.add')}
        onAdd={() => setIsAdding(true)}
        onRemove={index => onChange({ presetMinutes: omitIndex(presetMinutes, index) })}
      />
      {isAdding && (
        <TextDialog
          title={t('timer.add')}
          fieldLabel={t('timer.field')}
          inputMode="numeric"
          maxLength={3}
          validateText={text => (/^\d+$/.test(text) && Number(text) > 0 ? null : t('timer.invalid'))}
          onSubmit={text =>
            onChange({
              presetMinutes: [...new Set([...presetMinutes, Number(text)])].sort((first, second) => first - second),
            })
          }
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

export function MoonSection({ config, onChange }: SectionProps<'moonPhase'>): ReactElement {
  const t = useTranslator('widgets');
  const { region } = useNumberLocale();
  return (
    <ListSection>
      <SwitchRow
        title={t('moonPhase.southern')}
        subtitle={t('moonPhase.southernHint')}
        isOn={config.isSouthern ?? isSouthernRegion(region)}
        onChange={isSouthern => onChange({ isSouthern })}
      />
    </ListSection>
  );
}

export function MonthCalendarSection({ config, onChange }: SectionProps<'monthCalendar'>): ReactElement {
  const t = useTranslator('widgets');
  const { formatWeekday } = useSelector(selectScheduleWording);
  const { region } = useNumberLocale();
  return (
    <ChoiceSection
      title={t('monthCalendar.weekStart')}
      options={([6, 0, 1] as const).map(value => ({ value, title: capitalizeText(formatWeekday(value, 'long')) }))}
      value={config.weekStartsOn ?? getFirstWeekday(region)}
      onChange={weekStartsOn => onChange({ weekStartsOn })}
    />
  );
}

export function CountdownSection({ config, onChange }: SectionProps<'countdown'>): ReactElement {
  const t = useTranslator('widgets');
  const { DatePicker, clock } = useServices();
  const { formatDate } = useFormatter();
  const [isPicking, setIsPicking] = useState(false);
  const targetAt = config.date === null ? null : parseISO(config.date).getTime();
  return (
    <>
      <TextField
        label={t('countdown.event')}
        placeholder={t('countdown.eventHint')}
        defaultValue={config.title}
        maxLength={MAX_EVENT_TITLE_LENGTH}
        onChangeText={title => onChange({ title })}
      />
      <ListSection>
        <ListRow
          title={t('countdown.date')}
          icon={Calendar}
          iconColor="pink"
          value={targetAt === null ? t('countdown.chooseDate') : formatDate(targetAt, { dateStyle: 'medium' })}
          onPress={() => setIsPicking(true)}
        />
      </ListSection>
      {isPicking && (
        <DatePicker
          mode="date"
          value={targetAt ?? clock.getNow()}
          onConfirm={timestamp => onChange({ date: getDateKey(timestamp), startDate: getDateKey(clock.getNow()) })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
