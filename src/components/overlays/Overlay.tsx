import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../hooks/useRuntime';
import { useBackHandler } from '../hooks/useWindow';
import { ThemeScope } from '../theme/theme';
import { useAppThemeName } from '../theme/useAppThemeName';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** Positions `children` in the window. */
  className: string;
  children: ReactNode;
}

/** A modal layer in the app's theme. It is open while it is mounted; Back, Home and a tap outside call `onClose`. */
export function Overlay({ label, onClose, className, children }: OverlayProps): ReactElement {
  const { windows } = useServices();
  const themeName = useAppThemeName();
  const isFocused = useIsFocused();
  useBackHandler(true, onClose);
  useEffect(() => windows.onHomePress(onClose), [onClose, windows]);
  return (
    <Modal
      aria-label={label}
      // react-native-web clears `role` while another modal is on top, and then falls back to this prop.
      accessibilityRole="dialog"
      animationType={useReducedMotion() ? 'none' : 'fade'}
      navigationBarTranslucent
      onRequestClose={onClose}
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
            {children}
          </ThemeScope>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
