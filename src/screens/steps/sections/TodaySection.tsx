import Flame from 'lucide-react-native/icons/flame';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Gauge } from '../../../components/Gauge';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useNumberLocale } from '../../../components/hooks/useNumberLocale';
import { useSelectorWith } from '../../../components/hooks/useSelectorWith';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { countStreakDays } from '../../../domain/steps';
import { selectStepGoal, selectStepsByDate, selectStepsOnDay } from '../../../store/steps/slice';
import { formatStepDistance, formatSteps } from '../../../store/steps/text';

export function TodaySection({ now }: { now: number }): ReactElement {
  const t = useTranslator('steps');
  const tCommon = useTranslator('common');
  const formatter = useFormatter();
  const { region } = useNumberLocale();
  const goal = useSelector(selectStepGoal);
  const stepsByDate = useSelector(selectStepsByDate);
  const stepCount = useSelectorWith(selectStepsOnDay, now);
  const statistics = [
    { icon: Route, color: 'link', label: t('distance'), value: formatStepDistance(stepCount, region, formatter) },
    {
      icon: Flame,
      color: 'warning',
      label: t('streak'),
      value: tCommon('days', { count: countStreakDays(stepsByDate, goal, now) }),
    },
    {
      icon: Trophy,
      color: 'gold',
      label: t('bestDay'),
      value: formatter.formatNumber(Math.max(0, ...Object.values(stepsByDate))),
    },
  ] as const;
  return (
    <View className="gap-3 rounded-card bg-card p-4">
      <Gauge label={t('goal')} progress={stepCount / goal} color="success">
        <Text variant="footnote" tone="muted" weight="medium">
          {t('stepsToday')}
        </Text>
        <Text testID="steps-today" variant="result" numberOfLines={1} adjustsFontSizeToFit>
          {formatter.formatNumber(stepCount)}
        </Text>
        <Text variant="footnote" tone="muted">
          {t('ofGoal', { goal: formatter.formatNumber(goal) })}
        </Text>
      </Gauge>
      <Text weight="semibold" tone={stepCount >= goal ? 'positive' : 'foreground'} className="text-center">
        {stepCount >= goal ? t('goalReached') : t('remaining', { steps: formatSteps(goal - stepCount, t, formatter) })}
      </Text>
      <View className="flex-row border-t border-separator pt-3">
        {statistics.map(({ icon, color, label, value }) => (
          <View key={label} accessible className="flex-1 items-center">
            <Icon icon={icon} color={color} size={18} />
            <Text weight="semibold" className="mt-1 text-center">
              {value}
            </Text>
            <Text variant="caption" tone="muted" className="text-center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
