import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../hooks/useRuntime';
import { useBackHandler } from '../hooks/useWindow';
import { IsOverlayShownContext } from '../TextField';
import { ThemeScope } from '../theme/theme';
import { useAppThemeName } from '../theme/useAppThemeName';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** Positions `children` in the window. */
  className: string;
  children: ReactNode;
}

/** The `isCovered` setters of the visible overlays, topmost last. */
const overlayStack: ((isCovered: boolean) => void)[] = [];

/** Returns whether another overlay is on top of the calling one. */
function useIsCovered(isVisible: boolean): boolean {
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    if (!isVisible) return undefined;
    const updateStack = (): void => overlayStack.forEach(setter => setter(setter !== overlayStack.at(-1)));
    overlayStack.push(setIsCovered);
    updateStack();
    return () => {
      overlayStack.splice(overlayStack.indexOf(setIsCovered), 1);
      updateStack();
    };
  }, [isVisible]);
  return isCovered;
}

/** A modal layer in the app's theme. It is open while it is mounted; Back, Home and a tap outside call `onClose`. */
export function Overlay({ label, onClose, className, children }: OverlayProps): ReactElement {
  const { windows } = useServices();
  const themeName = useAppThemeName();
  const isFocused = useIsFocused();
  const isCovered = useIsCovered(isFocused);
  const [isShown, setIsShown] = useState(false);
  useBackHandler(true, onClose);
  useEffect(() => windows.onHomePress(onClose), [onClose, windows]);
  return (
    <Modal
      aria-label={label}
      aria-hidden={isCovered}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      navigationBarTranslucent
      onRequestClose={onClose}
      onShow={() => setIsShown(true)}
      statusBarTranslucent
      transparent
      visible={isFocused}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: '#0000008C' }}>
          <ThemeScope name={themeName} className={`flex-1 ${className}`}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID="overlay-backdrop"
              onPress={onClose}
              className="absolute inset-0"
            />
            <IsOverlayShownContext value={isShown}>{children}</IsOverlayShownContext>
          </ThemeScope>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
