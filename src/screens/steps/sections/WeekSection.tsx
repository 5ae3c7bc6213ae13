import { addDays } from 'date-fns/addDays';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { StepChart } from '../../../components/StepChart';
import { Text } from '../../../components/Text';
import { DAYS_PER_WEEK, getDailyAverage, getDateKey, listStepDays, sumSteps } from '../../../domain/steps';
import { selectStepGoal, selectStepsByDate } from '../../../store/steps/slice';

export function WeekSection({ now }: { now: number }): ReactElement {
  const t = useTranslator('steps');
  const { formatDay, formatNumber } = useFormatter();
  const goal = useSelector(selectStepGoal);
  const stepsByDate = useSelector(selectStepsByDate);
  const [weekOffset, setWeekOffset] = useState(0);
  const lastDayAt = addDays(now, weekOffset * DAYS_PER_WEEK).getTime();
  const firstDayAt = addDays(lastDayAt, 1 - DAYS_PER_WEEK).getTime();
  const firstDateKey = getDateKey(firstDayAt);
  const days = listStepDays(stepsByDate, lastDayAt);
  return (
    <View testID="steps-week" className="gap-3 rounded-card bg-card p-3.5">
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {weekOffset === 0 ? t('lastSevenDays') : `${formatDay(firstDayAt, now)} – ${formatDay(lastDayAt, now)}`}
          </Text>
          <Text variant="caption" tone="muted">
            {t('weekSummary', { total: formatNumber(sumSteps(days)), average: formatNumber(getDailyAverage(days)) })}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('previousWeek')}
          isDisabled={!Object.keys(stepsByDate).some(dateKey => dateKey < firstDateKey)}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextWeek')}
          isDisabled={weekOffset === 0}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
      </View>
      <StepChart days={days} goal={goal} height={112} isDetailed />
    </View>
  );
}
