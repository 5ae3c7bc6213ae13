import Keyboard from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { orbPressed, selectNotice, selectPhase, selectPrompt, turnCancelled } from '../../assistant/slice';
import { IconButton } from '../../components/Button';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useStatusBarStyle, useWindow } from '../../components/hooks/useWindow';
import { OrbButton } from '../../components/orb/Orb';
import { RibbonButton } from '../../components/orb/Ribbon';
import { SafeArea } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ThemeScope } from '../../components/theme/theme';
import { HOME_WINDOW_ID } from '../../store/device/slice';
import { selectHomeMode } from '../../store/layout/slice';
import { navigationRequested } from '../../store/navigation/routes';
import { LatestExchange } from './components/LatestExchange';
import { useVoiceSession } from './hooks/useVoiceSession';

const COMPACT_ORB_SCALE = 0.4;

/** A large orb, or the ribbon of wave mode, that shrinks to make room for a card. */
function VoiceOrb({ isCompact, isWave }: { isCompact: boolean; isWave: boolean }): ReactElement {
  const dispatch = useDispatch();
  const frame = useSafeAreaFrame();
  const size = Math.round(Math.min(frame.width * 0.52, frame.height * 0.24));
  const scale = useDerivedValue(() => withTiming(isCompact ? COMPACT_ORB_SCALE : 1, { duration: 280 }));
  const areaStyle = useAnimatedStyle(() => ({ height: size * scale.get() * (1.15 + 0.6 * scale.get()) }));
  const orbStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  if (isWave) {
    return (
      <RibbonButton
        width={frame.width}
        height={isCompact ? 110 : Math.round(frame.height * 0.36)}
        onPress={() => dispatch(orbPressed())}
      />
    );
  }
  return (
    <Animated.View style={[{ alignItems: 'center', justifyContent: 'center' }, areaStyle]}>
      <Animated.View style={orbStyle}>
        <OrbButton size={size} onPress={() => dispatch(orbPressed())} />
      </Animated.View>
    </Animated.View>
  );
}

/** The listening view. It is drawn over the home background, or over another app. */
export function VoiceScreen(): ReactElement {
  const t = useTranslator('assistant');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const { goBack, windowId } = useWindow();
  const messages = useVoiceSession();
  const phase = useSelector(selectPhase);
  const isWave = useSelector(selectHomeMode) === 'wave';
  const hasNotice = useSelector(selectNotice) !== null;
  const hasPrompt = useSelector(selectPrompt) !== null;
  const showsCard = hasNotice || hasPrompt || (phase !== 'listening' && messages.at(-1)?.role === 'assistant');
  useStatusBarStyle(true);

  function closeScreen(): void {
    dispatch(turnCancelled());
    goBack();
  }

  return (
    <ThemeScope
      name="wallpaper"
      testID="voice-screen"
      className={`flex-1 ${windowId === HOME_WINDOW_ID ? 'bg-[#07071AC7]' : 'bg-[#07071AF0]'}`}
    >
      <SafeArea>
        <ScrollView
          tabIndex={0}
          className="flex-1"
          contentContainerClassName="grow justify-end px-4 pb-4 pt-2"
          keyboardShouldPersistTaps="handled"
        >
          <LatestExchange messages={messages} />
        </ScrollView>
        <VoiceOrb isCompact={showsCard} isWave={isWave} />
        <View className="flex-row items-center gap-3 px-8 pb-4 pt-2">
          <IconButton
            icon={Keyboard}
            size={20}
            variant="surface"
            label={t('typeInstead')}
            className="border border-separator"
            onPress={() => dispatch(navigationRequested({ name: 'Chat', params: { focusesInput: true } }))}
          />
          <Text variant="footnote" tone="muted" className="flex-1 text-center">
            {t(`${isWave ? 'waveHint' : 'orbHint'}.${phase}`)}
          </Text>
          <IconButton
            icon={X}
            size={20}
            variant="surface"
            label={tCommon('close')}
            className="border border-separator"
            onPress={closeScreen}
          />
        </View>
      </SafeArea>
    </ThemeScope>
  );
}
