import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useIsScreenVisible, useStatusBarStyle, useWindow } from '../../components/hooks/useWindow';
import { SafeArea } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ThemeScope, useTheme } from '../../components/theme/theme';
import { useAppThemeName } from '../../components/theme/useAppThemeName';
import { selectIsBatterySaverOn, settingsChanged } from '../../store/settings/slice';
import { toastShown } from '../../store/toasts/slice';
import { StepsTile } from './components/StepsTile';
import { ToolGrid } from './components/ToolGrid';

interface ToolsPageProps {
  isVisible: boolean;
  /** Adds a back button, for use outside Home's pager. */
  onBack?: () => void;
}

function BatterySaverChip(): ReactElement {
  const t = useTranslator('tools');
  const dispatch = useDispatch();
  const isOn = useSelector(selectIsBatterySaverOn);

  function toggleBatterySaver(): void {
    dispatch(settingsChanged({ batterySaver: !isOn }));
    dispatch(toastShown({ text: t(isOn ? 'batterySaverOff' : 'batterySaverOn') }));
  }

  return (
    <Chip label={t('batterySaver')} icon={Leaf} iconColor="positive" isSelected={isOn} onPress={toggleBatterySaver} />
  );
}

/** Fills its parent in the app's theme. Its figures are read each time `isVisible` becomes true. */
export function ToolsPage({ isVisible, onBack }: ToolsPageProps): ReactElement {
  const t = useTranslator('tools');
  const tCommon = useTranslator('common');
  return (
    <ThemeScope testID="tools-page" name={useAppThemeName()} className="flex-1">
      <View className="flex-1 bg-background">
        <SafeArea>
          <View className="flex-row items-center gap-1 px-4 pb-2 pt-1">
            {onBack && <IconButton icon={ArrowLeft} label={tCommon('back')} onPress={onBack} className="-ml-3 -mr-1" />}
            <Text
              role="heading"
              variant={onBack ? 'headline' : 'title'}
              weight="bold"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="flex-1"
            >
              {t('title')}
            </Text>
            <BatterySaverChip />
          </View>
          <ScrollView className="flex-1" contentContainerClassName="grow gap-3 px-4 pb-4">
            <StepsTile />
            <ToolGrid isVisible={isVisible} />
          </ScrollView>
        </SafeArea>
      </View>
    </ThemeScope>
  );
}

export function ToolsScreen(): ReactElement {
  useStatusBarStyle(useTheme().isDark);
  return <ToolsPage isVisible={useIsScreenVisible()} onBack={useWindow().goBack} />;
}
