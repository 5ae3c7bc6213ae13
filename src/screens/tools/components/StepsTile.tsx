import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useNow } from '../../../components/hooks/useNow';
import { useSelectorWith } from '../../../components/hooks/useSelectorWith';
import { Icon, IconBadge } from '../../../components/Icon';
import { StepChart } from '../../../components/StepChart';
import { Text } from '../../../components/Text';
import { listStepDays } from '../../../domain/steps';
import {
  selectStepGoal,
  selectStepsByDate,
  selectStepSensorStatus,
  selectStepsOnDay,
} from '../../../store/steps/slice';

export function StepsTile(): ReactElement {
  const t = useTranslator('steps');
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const status = useSelector(selectStepSensorStatus);
  const goal = useSelector(selectStepGoal);
  const stepCount = useSelectorWith(selectStepsOnDay, now);
  const days = listStepDays(useSelector(selectStepsByDate), now);
  const pressProps = { role: 'button', testID: 'tool-steps', onPress: () => navigation.navigate('Steps') } as const;

  if (status !== 'counting' && status !== 'unknown') {
    return (
      <Pressable {...pressProps} className="flex-row items-center gap-3 rounded-card bg-card p-3.5 active:opacity-70">
        <IconBadge icon={Footprints} color={status === 'noPermission' ? 'success' : 'graphite'} size={40} />
        <View className="flex-1">
          <Text weight="semibold">{t('title')}</Text>
          <Text variant="caption" tone="muted">
            {t(`status.${status}`)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Pressable>
    );
  }
  return (
    <Pressable {...pressProps} className="gap-2 rounded-card bg-card p-3.5 active:opacity-70">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Footprints} color="link" size={14} />
        <Text variant="caption" tone="link" weight="semibold">
          {t('stepsToday')}
        </Text>
      </View>
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Text variant="result" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(stepCount)}
          </Text>
          <Text variant="caption" tone="muted">
            {t('ofGoal', { goal: formatNumber(goal) })}
          </Text>
        </View>
        <View className="w-1/2">
          <StepChart days={days} goal={goal} height={72} />
        </View>
      </View>
    </Pressable>
  );
}
