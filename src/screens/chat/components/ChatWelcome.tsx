import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { orbPressed, textSubmitted } from '../../../assistant/slice';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ListRow, ListSection } from '../../../components/List';
import { OrbButton } from '../../../components/orb/Orb';
import { Text } from '../../../components/Text';

const SUGGESTIONS = [
  { key: 'percentage', icon: Calculator, iconColor: 'warning' },
  { key: 'timer', icon: Timer, iconColor: 'teal' },
  { key: 'conversion', icon: ArrowLeftRight, iconColor: 'violet' },
  { key: 'reminder', icon: Bell, iconColor: 'pink' },
] as const;

export function ChatWelcome(): ReactElement {
  const t = useTranslator('assistant');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  return (
    <ScrollView contentContainerClassName="grow justify-center gap-3 px-4 pt-8" keyboardShouldPersistTaps="handled">
      <View className="items-center gap-1.5 px-4 pb-3">
        <OrbButton size={96} onPress={() => dispatch(orbPressed())} />
        <Text role="heading" variant="headline" className="mt-5 text-center">
          {t('emptyTitle')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('emptyMessage')}
        </Text>
      </View>
      <ListSection>
        {SUGGESTIONS.map(({ key, ...iconProps }) => (
          <ListRow
            key={key}
            {...iconProps}
            title={t(`suggestions.${key}`)}
            trailing={null}
            onPress={() => dispatch(textSubmitted(t(`suggestions.${key}`)))}
          />
        ))}
      </ListSection>
      <Button label={t('whatCanISay')} variant="plain" onPress={() => navigation.navigate('Help')} />
    </ScrollView>
  );
}
