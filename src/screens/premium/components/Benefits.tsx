import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Icon } from '../../../components/Icon';
import { Orb } from '../../../components/orb/Orb';
import { Text } from '../../../components/Text';
import { ThemeScope } from '../../../components/theme/theme';

const BENEFITS = [
  ['ai', Sparkles],
  ['backup', CloudUpload],
  ['apps', LayoutGrid],
] as const;

export function Benefits(): ReactElement {
  const t = useTranslator('plans');
  return (
    <ThemeScope name="wallpaper" className="overflow-hidden rounded-widget">
      <View className="gap-2 bg-background px-5 py-4">
        <View className="flex-row items-center gap-4 pb-1">
          <Orb size={56} />
          <Text role="heading" variant="headline" className="flex-1">
            {t('headline')}
          </Text>
        </View>
        {BENEFITS.map(([name, icon]) => (
          <View key={name} className="flex-row items-center gap-3">
            <Icon icon={icon} color="link" size={20} />
            <Text tone="muted" className="flex-1">
              {t(`benefits.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </ThemeScope>
  );
}
