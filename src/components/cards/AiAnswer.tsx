import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../Button';
import { CopyButton } from '../CopyButton';
import { useTranslator } from '../hooks/useLocalization';
import { Markdown } from '../Markdown';
import { Text } from '../Text';
import { ReportButton } from './ReportButton';

/** Text from the cloud AI, with the inaccuracy note and its actions. */
export function AiAnswer({ text, onRetry }: { text: string; onRetry?: () => void }): ReactElement {
  const t = useTranslator('assistant');
  const tCommon = useTranslator('common');
  return (
    <View className="-mb-3 -mt-1">
      <Markdown text={text} />
      <View className="-mr-3 flex-row items-center">
        <Text variant="caption" tone="muted" className="flex-1">
          {t('card.inaccuracyNote')}
        </Text>
        {onRetry && <IconButton icon={RotateCw} color="muted" size={18} label={tCommon('retry')} onPress={onRetry} />}
        <CopyButton text={text} />
        <ReportButton answer={text} />
      </View>
    </View>
  );
}
