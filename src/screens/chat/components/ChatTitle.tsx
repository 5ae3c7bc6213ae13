import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPhase, type AssistantPhase } from '../../../assistant/slice';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Orb } from '../../../components/orb/Orb';
import { Text } from '../../../components/Text';

const DOT_COLORS: Record<AssistantPhase, string> = {
  idle: 'bg-success',
  listening: 'bg-cyan',
  processing: 'bg-violet',
  speaking: 'bg-primary',
  error: 'bg-warning',
};

export function ChatTitle(): ReactElement {
  const t = useTranslator('assistant');
  const phase = useSelector(selectPhase);
  return (
    <View className="flex-row items-center gap-2">
      <Orb size={30} isPaused={phase === 'idle'} />
      <Text role="heading" variant="header" className="shrink-0">
        Nimbo
      </Text>
      <View className={`h-2 w-2 rounded-full ${DOT_COLORS[phase]}`} />
      <Text aria-live="polite" variant="caption" tone="muted" numberOfLines={1} className="shrink">
        {t(`phase.${phase}`)}
      </Text>
    </View>
  );
}
