import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { RuntimeContext } from '../components/hooks/useRuntime';
import type { Services } from '../services';
import type { WindowProps } from '../services/core/windows';
import { HOME_WINDOW_ID } from '../store/device/slice';
import { AppWindow } from './AppWindow';
import { getRuntime } from './runtime';

export function App({
  services,
  windowId = HOME_WINDOW_ID,
  initialRoute,
}: { services: Services } & Partial<WindowProps>): ReactElement {
  const runtime = getRuntime(services);
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => void runtime.startup.then(() => setIsStarted(true)), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <GestureHandlerRootView>
          <services.SafeAreaProvider>
            {isStarted && <AppWindow windowId={windowId} initialRoute={initialRoute} />}
          </services.SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </RuntimeContext>
  );
}
