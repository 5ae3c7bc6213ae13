import { BackHandler, StatusBar } from 'react-native';
import type { WindowService } from '../../services/core/windows';
import { adaptEventEmitter } from '../adaptEventEmitter';
import { NativeWindowTracker } from '../specs/NativeWindowTracker';

export function createWindowService(): WindowService {
  return {
    getActiveWindowId: () => NativeWindowTracker.getActiveWindowId(),
    onActiveWindowChange: listener =>
      adaptEventEmitter(NativeWindowTracker.onActiveWindowChange)(({ windowId }) => listener(windowId)),
    closeWindow: windowId => NativeWindowTracker.closeWindow(windowId),
    onHomePress: adaptEventEmitter(NativeWindowTracker.onHomePress),
    onBackPress(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
    setStatusBarStyle: style => StatusBar.setBarStyle(style),
  };
}
