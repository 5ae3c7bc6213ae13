import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { getDailyAverage, listStepDays, sumSteps, type StepDay } from '../../domain/steps';
import type { Size } from '../../domain/widgets/fitting';
import { selectStepGoal, selectStepsByDate, stepsBinding } from '../../store/steps/slice';
import { Figure } from '../components/FigureLayout';
import { Card, Header, HEADER_HEIGHT } from '../components/frame';
import { StepSensorGate } from '../components/StepSensorGate';
import { WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget } from '../context';
import { useWidgetToday } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

const LABEL_HEIGHT = 19;
const EXAMPLE_STEP_COUNTS = [6_400, 9_100, 4_700, 8_600, 10_300, 7_200, 5_840];

function WeekBars({ days, goal, width, height }: Size & { days: StepDay[]; goal: number }): ReactElement {
  const { formatDate } = useFormatter();
  const maxSteps = Math.max(goal, ...days.map(day => day.steps));
  const track = { width: Math.min(26, width / 10), height: height - LABEL_HEIGHT };
  return (
    <View className="flex-row justify-between" style={{ width }}>
      <View className="absolute left-0 right-0 h-px bg-track" style={{ top: track.height * (1 - goal / maxSteps) }} />
      {days.map(({ startAt, steps }, index) => (
        <View key={startAt} className="items-center gap-1">
          <View className="justify-end overflow-hidden rounded-lg bg-[#FFFFFF12]" style={track}>
            <View
              className={`rounded-lg ${steps >= goal ? 'bg-success' : 'bg-[#34C75980]'}`}
              style={{ height: (track.height * steps) / maxSteps }}
            />
          </View>
          <WidgetText
            size={11}
            weight={index === days.length - 1 ? 'bold' : 'regular'}
            tone={index === days.length - 1 ? 'positive' : 'muted'}
          >
            {formatDate(startAt, { weekday: 'narrow' })}
          </WidgetText>
        </View>
      ))}
    </View>
  );
}

function WeekCard({ days }: { days: StepDay[] }): ReactElement {
  const t = useTranslator('widgets');
  const { name, width, height } = useWidget();
  const { formatDate, formatNumber } = useFormatter();
  const goal = useSelector(selectStepGoal);
  const value = formatNumber(sumSteps(days));
  const caption = t('stepsWeek.average', { steps: formatNumber(Math.round(getDailyAverage(days))) });
  const dayTexts = days.map(day => `${formatDate(day.startAt, { weekday: 'long' })}: ${formatNumber(day.steps)}`);
  const isWide = width > height * 1.6 && width >= 240;
  const textWidth = isWide ? width * 0.36 : width;
  const figureHeight = isWide ? height - HEADER_HEIGHT : height < 130 ? 0 : Math.min(72, height * 0.3);
  return (
    <Card
      label={[name, value, caption, ...dayTexts].join('; ')}
      onPress={useRouteOpener({ name: 'Steps' })}
      className={`justify-between ${isWide ? 'flex-row' : 'flex-col'}`}
    >
      <View className="justify-between">
        <Header title={t('stepsWeek.title')} detail={figureHeight > 0 ? '' : value} width={textWidth} />
        {figureHeight > 0 && (
          <Figure value={value} caption={caption} width={textWidth} height={Math.min(figureHeight, 72)} />
        )}
      </View>
      <WeekBars
        days={days}
        goal={goal}
        width={isWide ? width * 0.6 : width}
        height={isWide ? height : height - HEADER_HEIGHT - figureHeight - 6}
      />
    </Card>
  );
}

function StepsWeek(): ReactElement {
  const days = listStepDays(useSelector(selectStepsByDate), useWidgetToday());
  return (
    <StepSensorGate>
      <WeekCard days={days} />
    </StepSensorGate>
  );
}

function StepsWeekExample(): ReactElement {
  const days = listStepDays({}, useWidgetToday());
  return <WeekCard days={days.map((day, index) => ({ ...day, steps: EXAMPLE_STEP_COUNTS[index]! }))} />;
}

export const stepsWeek: WidgetDefinition = {
  icon: Footprints,
  color: 'success',
  permission: 'activityRecognition',
  binding: stepsBinding,
  Content: StepsWeek,
  Example: StepsWeekExample,
};
