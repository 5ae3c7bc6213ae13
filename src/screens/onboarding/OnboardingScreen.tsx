import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useBackHandler, useStatusBarStyle, useWindow } from '../../components/hooks/useWindow';
import { SafeArea } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ThemeScope } from '../../components/theme/theme';
import { HomeBackground } from '../../scenes/HomeBackground';
import {
  ONBOARDING_STEPS,
  onboardingStepOpened,
  selectOnboardingStep,
  type OnboardingStep,
} from '../../store/homeSetup/slice';
import { systemLanguageDetected } from '../../store/settings/slice';
import { LanguageOptions } from '../settings/components/LanguageOptions';
import { Illustration } from './components/Illustration';
import { PermissionList } from './components/PermissionList';
import { StepButtons } from './components/StepButtons';

/** The height, in dp, of everything but the illustration at the default font scale. */
const CONTENT_HEIGHTS: Record<OnboardingStep, number> = { language: 420, homeRole: 340, permissions: 540 };
const MIN_ILLUSTRATION_SIZE = 120;

function StepHeader({ stepIndex }: { stepIndex: number }): ReactElement {
  const t = useTranslator('onboarding');
  const tCommon = useTranslator('common');
  const { goBack } = useWindow();
  return (
    <View className="h-12 items-center justify-center">
      {stepIndex > 0 && (
        <IconButton icon={ArrowLeft} label={tCommon('back')} className="absolute left-2" onPress={goBack} />
      )}
      <View
        accessible
        role="img"
        aria-label={t('progress', { number: stepIndex + 1, total: ONBOARDING_STEPS.length })}
        className="flex-row gap-1.5"
      >
        {ONBOARDING_STEPS.map((step, index) => (
          <View key={step} className={`h-1 w-7 rounded-full ${index <= stepIndex ? 'bg-white' : 'bg-track'}`} />
        ))}
      </View>
    </View>
  );
}

export function OnboardingScreen(): ReactElement {
  const t = useTranslator('onboarding');
  const dispatch = useDispatch();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const step = useSelector(selectOnboardingStep);
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const illustrationSize = Math.min(width - 48, height - insets.top - insets.bottom - CONTENT_HEIGHTS[step]);
  useStatusBarStyle(true);
  useBackHandler(stepIndex > 0, () => dispatch(onboardingStepOpened(ONBOARDING_STEPS[stepIndex - 1]!)));

  return (
    <ThemeScope name="wallpaper" testID="onboarding-screen" className="flex-1 bg-[#0B0D26]">
      <View className="absolute inset-0 opacity-50">
        <HomeBackground isPaused={false} />
      </View>
      <SafeArea>
        <StepHeader stepIndex={stepIndex} />
        <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="grow justify-center gap-5 px-5 pb-3">
          {illustrationSize >= MIN_ILLUSTRATION_SIZE && <Illustration step={step} maxSize={illustrationSize} />}
          <View aria-live="polite" className="gap-2 px-2">
            <Text role="heading" variant="title" className="text-center">
              {t(`${step}.title`)}
            </Text>
            <Text tone="muted" className="text-center">
              {t(`${step}.message`)}
            </Text>
          </View>
          {/* The choice leaves `updatedAt` at 0, so that it never outranks the settings of a backup. */}
          {step === 'language' && <LanguageOptions onSelect={language => dispatch(systemLanguageDetected(language))} />}
          {step === 'permissions' && <PermissionList />}
        </ScrollView>
        <View className="gap-1 px-5 pb-3 pt-1">
          <StepButtons step={step} />
        </View>
      </SafeArea>
    </ThemeScope>
  );
}
