import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import type { ReadAloud } from '../hooks/useReadAloud';
import { Bar } from './Bar';

export function PlayerBar({ readAloud }: { readAloud: ReadAloud }): ReactElement {
  const t = useTranslator('viewer');
  const { status, startReading, pauseReading, stopReading, cycleRate } = readAloud;
  const rate = `${useFormatter().formatNumber(readAloud.rate)}×`;
  const isPlaying = status === 'playing';
  return (
    <Bar>
      <Pressable
        role="button"
        aria-label={t('speech.speed', { rate })}
        onPress={cycleRate}
        className="min-h-12 min-w-16 items-center justify-center active:opacity-70"
      >
        <Chip label={rate} />
      </Pressable>
      <View className="flex-row gap-3">
        <IconButton icon={SkipBack} label={t('speech.previous')} onPress={() => startReading(-1)} />
        <IconButton
          variant="primary"
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'speech.pause' : 'speech.play')}
          onPress={isPlaying ? pauseReading : () => startReading(0)}
        />
        <IconButton icon={SkipForward} label={t('speech.next')} onPress={() => startReading(1)} />
      </View>
      <IconButton icon={X} color="muted" label={t('speech.stop')} onPress={stopReading} className="ml-4" />
    </Bar>
  );
}
