import { BackHandler, StatusBar } from 'react-native';
import type { WindowService } from '../../services/core/windows';
import { adaptEventEmitter } from '../adaptEventEmitter';
import { NativeWindows } from '../specs/NativeWindows';

export function createWindowService(): WindowService {
  return {
    getActiveWindowId: () => NativeWindows.getActiveWindowId(),
    onActiveWindowChange: listener =>
      adaptEventEmitter(NativeWindows.onActiveWindowChange)(({ windowId }) => listener(windowId)),
    closeWindow: windowId => NativeWindows.closeWindow(windowId),
    onHomePress: adaptEventEmitter(NativeWindows.onHomePress),
    onBackPress(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
    setStatusBarStyle: style => StatusBar.setBarStyle(style),
  };
}
