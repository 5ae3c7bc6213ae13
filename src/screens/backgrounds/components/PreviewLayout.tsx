import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useStatusBarStyle, useWindow } from '../../../components/hooks/useWindow';
import { SafeArea } from '../../../components/Screen';
import { ThemeScope } from '../../../components/theme/theme';
import { ClockCaption, DisplayText, useClockText } from '../../home/modes/Clock';

interface PreviewLayoutProps {
  background: ReactNode;
  headerAction?: ReactNode;
  /** Covers the area between the header and the controls. */
  gestureArea: ReactNode;
  /** The controls. */
  children: ReactNode;
}

/** A full-screen background under the time and date, which show how legible Home will be. */
export function PreviewLayout({ background, headerAction, gestureArea, children }: PreviewLayoutProps): ReactElement {
  const t = useTranslator('common');
  const { time, weekday, monthAndDay } = useClockText();
  const { goBack } = useWindow();
  useStatusBarStyle(true);
  return (
    <ThemeScope name="wallpaper" testID="background-preview" className="flex-1 bg-background">
      {background}
      <SafeArea>
        <View className="flex-row justify-between px-3 pt-1">
          <IconButton icon={ArrowLeft} label={t('back')} variant="surface" onPress={goBack} />
          {headerAction}
        </View>
        <View className="flex-1 items-center overflow-hidden">
          <DisplayText size={80}>{time}</DisplayText>
          <ClockCaption>{`${weekday}, ${monthAndDay}`}</ClockCaption>
          {gestureArea}
        </View>
        <View className="w-full max-w-md self-center p-4">
          <View className="gap-2 rounded-[28px] border border-separator bg-card p-3">{children}</View>
        </View>
      </SafeArea>
    </ThemeScope>
  );
}
