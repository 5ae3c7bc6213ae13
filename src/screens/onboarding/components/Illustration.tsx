import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Percent from 'lucide-react-native/icons/percent';
import Phone from 'lucide-react-native/icons/phone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { AppIcon } from '../../../components/AppIcon';
import { Icon } from '../../../components/Icon';
import { Orb } from '../../../components/orb/Orb';
import { OrbitRing } from '../../../components/orb/OrbitRing';
import { ACCENTS, type AccentName } from '../../../components/theme/theme';
import { selectVisibleApps } from '../../../store/drawer/slice';
import type { OnboardingStep } from '../../../store/homeSetup/slice';
import { selectPermissions } from '../../../store/permissions/slice';
import { OPTIONAL_PERMISSIONS } from '../permissions';

const FULL_SIZE = 310;
const SATELLITE_SIZE = 52;
const APP_COUNT = 8;
const CAPABILITY_ICONS = [AlarmClock, MessageCircle, Percent, FileText, Phone, Sparkles];

function IconDisc({ icon, color }: { icon: LucideIcon; color?: AccentName }): ReactElement {
  return (
    <View
      className="flex-1 items-center justify-center rounded-full border border-track"
      style={{ backgroundColor: color ? ACCENTS[color] : '#1B2150' }}
    >
      <Icon icon={icon} color={color ? 'white' : 'link'} />
    </View>
  );
}

function useSatellites(step: OnboardingStep): ReactElement[] {
  const apps = useSelector(selectVisibleApps);
  const permissions = useSelector(selectPermissions);
  switch (step) {
    case 'language':
      return CAPABILITY_ICONS.map((icon, index) => <IconDisc key={index} icon={icon} />);
    case 'homeRole':
      return apps
        .filter(app => app.profile === 'personal')
        .slice(0, APP_COUNT)
        .map(app => <AppIcon key={app.id} appId={app.id} size={SATELLITE_SIZE} />);
    case 'permissions':
      return OPTIONAL_PERMISSIONS.map(({ permission, icon, color }) => (
        <IconDisc key={permission} icon={icon} color={permissions[permission] ? color : undefined} />
      ));
  }
}

/** The orb, circled by what the step is about: its abilities, the user's apps, or the permissions granted so far. */
export function Illustration({ step, maxSize }: { step: OnboardingStep; maxSize: number }): ReactElement {
  const scale = useDerivedValue(() => withTiming(Math.min(maxSize / FULL_SIZE, 1), { duration: 320 }));
  const areaStyle = useAnimatedStyle(() => ({ height: FULL_SIZE * scale.get() }));
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const centeredStyle = { alignItems: 'center', justifyContent: 'center' } as const;
  return (
    <Animated.View aria-hidden style={[centeredStyle, areaStyle]}>
      <Animated.View style={[centeredStyle, { width: FULL_SIZE, height: FULL_SIZE }, scaleStyle]}>
        <OrbitRing key={step} width={FULL_SIZE} height={FULL_SIZE} satelliteSize={SATELLITE_SIZE}>
          {useSatellites(step)}
        </OrbitRing>
        <Orb size={136} />
      </Animated.View>
    </Animated.View>
  );
}
