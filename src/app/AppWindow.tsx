import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { CardBodiesContext } from '../components/cards/CardBody';
import { WindowContext } from '../components/hooks/useWindow';
import { ToastHost } from '../components/overlays/ToastHost';
import { ThemeScope } from '../components/theme/theme';
import { useAppThemeName } from '../components/theme/useAppThemeName';
import type { WindowProps } from '../services/core/windows';
import { selectIsOnboardingComplete } from '../store/onboarding/slice';
import { FEATURES } from './features';
import { ScreenBoundary } from './ScreenBoundary';
import { useWindowController } from './useWindowController';

const Stack = createNativeStackNavigator();
const SCREENS = FEATURES.flatMap(feature => Object.entries(feature.screens ?? {}));
const CARD_BODIES = new Map(FEATURES.flatMap(feature => Object.entries(feature.cardBodies ?? {})));
/** Each screen paints its own background, so that a translucent one can show another app. */
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: 'transparent' } };

export function AppWindow({ windowId, initialRoute }: WindowProps): ReactElement {
  const navigator = useNavigationContainerRef<ParamListBase>();
  const controller = useWindowController(navigator, windowId);
  const launcherRoute = { name: useSelector(selectIsOnboardingComplete) ? 'Home' : 'Onboarding' };
  return (
    <WindowContext value={controller}>
      <CardBodiesContext value={CARD_BODIES}>
        <ThemeScope name={useAppThemeName()} testID={`window-${windowId}`} className="flex-1">
          <NavigationContainer
            ref={navigator}
            theme={NAVIGATION_THEME}
            documentTitle={{ enabled: false }}
            initialState={{ routes: [initialRoute ?? launcherRoute] }}
          >
            <Stack.Navigator
              screenOptions={{ headerShown: false }}
              screenLayout={({ route, children }) => <ScreenBoundary routeName={route.name}>{children}</ScreenBoundary>}
            >
              {SCREENS.map(([name, { getComponent, options }]) => (
                <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
          <ToastHost />
        </ThemeScope>
      </CardBodiesContext>
    </WindowContext>
  );
}
