import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenTextProps } from '../../../domain/screenTextCard';
import { AppIcon } from '../../AppIcon';
import { Button } from '../../Button';
import { useFormatter, useTranslator } from '../../hooks/useLocalization';
import { Text } from '../../Text';
import { SourceHeader } from './SourceHeader';

const COLLAPSED_LINE_COUNT = 8;
const MAX_UNCOLLAPSED_LENGTH = 400;

export function ScreenTextBody({ appId, appLabel, text, expiresAt }: ScreenTextProps): ReactElement {
  const t = useTranslator('screen');
  const { formatTime } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View className="gap-1.5 rounded-xl bg-background p-3">
      <SourceHeader
        icon={<AppIcon appId={appId} size={34} />}
        title={appLabel}
        caption={t('expiryNote', { time: formatTime(expiresAt) })}
      />
      <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
      {isCollapsible && (
        <Button
          variant="plain"
          label={t(isExpanded ? 'showLess' : 'showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
