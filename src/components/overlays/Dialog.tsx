import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type InputModeOptions } from 'react-native';
import { Button } from '../Button';
import { useTranslator } from '../hooks/useLocalization';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before an action. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}: DialogProps): ReactElement {
  const t = useTranslator('common');
  return (
    <Overlay label={title} onClose={onClose} className="items-center justify-center p-6">
      <View className="w-full max-w-sm shrink gap-5 rounded-[28px] bg-card p-5">
        <ScrollView contentContainerClassName="gap-3" keyboardShouldPersistTaps="handled">
          <Text role="heading" variant="header">
            {title}
          </Text>
          {message !== undefined && <Text tone="muted">{message}</Text>}
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap-reverse gap-2">
          <Button label={t('cancel')} variant="secondary" onPress={onClose} className="grow" />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isDisabled={isConfirmDisabled}
            className="grow"
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
        </View>
      </View>
    </Overlay>
  );
}

interface TextDialogProps extends Pick<DialogProps, 'title' | 'onClose'> {
  fieldLabel: string;
  initialText?: string;
  inputMode?: InputModeOptions;
  maxLength: number;
  /** Returns the message for an invalid text. */
  validateText?: (text: string) => string | null;
  /** Receives the trimmed, non-empty text. */
  onSubmit: (text: string) => void;
}

/** Asks for one line of text, such as a name. */
export function TextDialog({
  title,
  fieldLabel,
  initialText = '',
  inputMode,
  maxLength,
  validateText,
  onSubmit,
  onClose,
}: TextDialogProps): ReactElement {
  const t = useTranslator('common');
  const [input, setInput] = useState(initialText);
  const text = input.trim();
  const error = text === '' ? null : validateText?.(text);
  const isValid = text !== '' && !error;

  function submitFromKeyboard(): void {
    if (!isValid) return;
    onClose();
    onSubmit(text);
  }

  return (
    <Dialog
      title={title}
      confirmLabel={t('save')}
      isConfirmDisabled={!isValid}
      onConfirm={() => onSubmit(text)}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={fieldLabel}
        value={input}
        error={error}
        inputMode={inputMode}
        maxLength={maxLength}
        onChangeText={setInput}
        onSubmitEditing={submitFromKeyboard}
      />
    </Dialog>
  );
}
