import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, TOAST_DURATION_MS, toastDismissed, type Toast } from '../../store/toasts/slice';
import { Button } from '../Button';
import { useServices } from '../hooks/useRuntime';
import { useIsWindowActive } from '../hooks/useWindow';
import { Text } from '../Text';
import { ThemeScope } from '../theme/theme';

/** Clears an input bar or a floating button. */
const BOTTOM_OFFSET = 76;

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { text, button } = toast;
  return (
    <ThemeScope
      name="dark"
      className="mx-4"
      style={{ marginBottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: button ? 'auto' : 'none' }}
    >
      <View
        role="status"
        aria-live="polite"
        testID="toast"
        className="min-h-12 flex-row items-center rounded-card border border-track bg-card shadow-lg"
      >
        <Text className="flex-1 px-4 py-3">{text}</Text>
        {button && (
          <Button
            label={button.label}
            variant="plain"
            className="max-w-[45%]"
            onPress={() => {
              dispatch(button.action);
              dispatch(toastDismissed(toast));
            }}
          />
        )}
      </View>
    </ThemeScope>
  );
}

export function ToastHost(): ReactElement {
  const { clock } = useServices();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const isWindowActive = useIsWindowActive();

  useEffect(() => {
    if (toast) return clock.scheduleTimeout(() => dispatch(toastDismissed(toast)), TOAST_DURATION_MS);
  }, [clock, dispatch, toast]);

  // The layer stays mounted, because it learns of the keyboard only from show and hide events.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      {toast && isWindowActive && <ToastBar toast={toast} />}
    </KeyboardAvoidingView>
  );
}
