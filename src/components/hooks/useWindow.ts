import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { selectActiveWindowId } from '../../store/device/slice';
import { useServices } from './useRuntime';

export interface WindowController {
  windowId: string;
  /** Handlers of the system back button, oldest first. */
  backHandlers: Set<() => void>;
  /** Does what the system back button does. */
  goBack: () => void;
}

export const WindowContext = createContext<WindowController | null>(null);

export function useWindow(): WindowController {
  const controller = useContext(WindowContext);
  if (!controller) throw new Error('useWindow requires a WindowContext provider');
  return controller;
}

export function useIsWindowActive(): boolean {
  const { windowId } = useWindow();
  return useSelector(selectActiveWindowId) === windowId;
}

/** Whether the calling screen is the top screen of the window that the user sees. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsWindowActive() && isFocused;
}

/** While `isEnabled` and the screen is focused, Back calls `onBack` instead of leaving the screen. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const { backHandlers } = useWindow();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    const handler = (): void => handleBack();
    backHandlers.add(handler);
    return () => void backHandlers.delete(handler);
  }, [backHandlers, isEnabled, isFocused]);
}

export function useStatusBarStyle(isBackgroundDark: boolean): void {
  const { windows } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) windows.setStatusBarStyle(isBackgroundDark ? 'light-content' : 'dark-content');
  }, [isBackgroundDark, isVisible, windows]);
}
