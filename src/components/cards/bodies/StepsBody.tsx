import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StepsCardProps } from '../../../domain/toolCards';
import { useTranslator } from '../../hooks/useLocalization';
import { ProgressBar } from '../../Indicators';
import { StepChart } from '../../StepChart';
import { Text } from '../../Text';

export function StepsBody({ period, total, caption, goal, progress, days }: StepsCardProps): ReactElement {
  const t = useTranslator('steps');
  return (
    <View className="gap-2">
      <View>
        <Text tone="muted">{period}</Text>
        <Text variant="result" numberOfLines={1} adjustsFontSizeToFit>
          {total}
        </Text>
      </View>
      {progress !== undefined && <ProgressBar label={t('goal')} progress={progress} color="success" />}
      {days && <StepChart days={days} goal={goal} height={64} isDetailed />}
      <Text variant="footnote" tone="muted">
        {caption}
      </Text>
    </View>
  );
}
