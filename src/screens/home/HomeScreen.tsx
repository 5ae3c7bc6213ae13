import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAssistantEntry } from '../../components/hooks/useAssistantEntry';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useNow } from '../../components/hooks/useNow';
import { useStatusBarStyle } from '../../components/hooks/useWindow';
import { OrbButton } from '../../components/orb/Orb';
import { SafeArea } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ThemeScope } from '../../components/theme/theme';

export function HomeScreen(): ReactElement {
  const t = useTranslator('assistant');
  const { formatDate, formatTime } = useFormatter();
  const { openVoice } = useAssistantEntry();
  const now = useNow();
  useStatusBarStyle(true);
  return (
    <ThemeScope name="wallpaper" testID="home-screen" className="flex-1 bg-[#0B0D26]">
      <SafeArea>
        <View className="flex-1 items-center pt-10">
          <Text variant="result" weight="thin">
            {formatTime(now)}
          </Text>
          <Text>{formatDate(now, { weekday: 'long', month: 'long', day: 'numeric' })}</Text>
        </View>
        <View className="items-center gap-6 pb-28">
          <OrbButton size={120} onPress={openVoice} />
          <Text>{t('suggestions.percentage')}</Text>
        </View>
      </SafeArea>
    </ThemeScope>
  );
}
