import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectTranscript } from '../assistant/slice';
import { capitalizeText } from '../domain/text';
import { useTranslator } from './hooks/useLocalization';
import { Text } from './Text';

/** The recognizer may still revise the last two words, so they are dimmed. */
const UNSTABLE_SUFFIX_PATTERN = /( \S+){0,2}$/;
const MAX_TITLE_VARIANT_LENGTH = 90;

export function LiveTranscript({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const t = useTranslator('assistant');
  const transcript = useSelector(selectTranscript);
  const stableLength = transcript.search(UNSTABLE_SUFFIX_PATTERN);
  const variant = isCompact || transcript.length > MAX_TITLE_VARIANT_LENGTH ? 'header' : 'title';
  return (
    <View className={isCompact ? 'gap-1' : 'gap-3'}>
      <View className="flex-row items-center gap-1.5">
        <View className="h-2 w-2 rounded-full bg-cyan" />
        <Text variant="footnote" tone="link" weight="semibold">
          {t('listeningOnDevice')}
        </Text>
      </View>
      <Text testID="live-transcript" variant={variant} weight="semibold">
        {capitalizeText(transcript.slice(0, stableLength))}
        <Text variant={variant} weight="semibold" tone="muted" style={isCompact ? undefined : { color: '#9294A8' }}>
          {transcript === '' ? t('listeningPrompt') : transcript.slice(stableLength)}
        </Text>
      </Text>
    </View>
  );
}
