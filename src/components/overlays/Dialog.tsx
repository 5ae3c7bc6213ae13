import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type TextInputProps } from 'react-native';
import { Button } from '../Button';
import { useDraft, type DraftControls } from '../hooks/useDraft';
import { useTranslator } from '../hooks/useLocalization';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
  /** Replaces `onClose` for Back, Home and a tap outside. */
  onDismiss?: () => void;
  children?: ReactNode;
}

/** Asks before an action. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onClose,
  onDismiss = onClose,
  children,
}: DialogProps): ReactElement {
  const t = useTranslator('common');
  return (
    <Overlay label={title} onClose={onDismiss} className="items-center justify-center p-6">
      <View className="w-full max-w-sm shrink gap-5 rounded-[28px] bg-card p-5">
        <ScrollView contentContainerClassName="gap-3" keyboardShouldPersistTaps="handled">
          <Text role="heading" variant="header">
            {title}
          </Text>
          {message !== undefined && <Text tone="muted">{message}</Text>}
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap-reverse gap-2">
          <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onClose} className="grow" />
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

/** Goes inside an editor that uses `useDraft`. It labels a restored draft, and asks before one is discarded. */
export function DraftGuard({ draft }: { draft: DraftControls }): ReactElement {
  const t = useTranslator('common');
  return (
    <>
      {draft.isRestored && (
        <Text role="status" variant="footnote" tone="muted">
          {t('draftRestored')}
        </Text>
      )}
      {draft.isClosePending && (
        <Dialog
          isDestructive
          title={t('discardTitle')}
          confirmLabel={t('discard')}
          cancelLabel={t('keepEditing')}
          onConfirm={draft.closeEditor}
          onClose={draft.cancelClose}
        />
      )}
    </>
  );
}

interface TextDialogProps
  extends Pick<DialogProps, 'title' | 'onClose'>, Pick<TextInputProps, 'inputMode' | 'keyboardType'> {
  fieldLabel: string;
  initialText?: string;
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
  keyboardType,
  maxLength,
  validateText,
  onSubmit,
  onClose,
}: TextDialogProps): ReactElement {
  const t = useTranslator('common');
  const route = useRoute();
  const draft = useDraft({
    key: JSON.stringify([route.name, title, fieldLabel, initialText]),
    initialValue: initialText,
    hasChanges: (value, initialValue) => !['', initialValue.trim()].includes(value.trim()),
    onClose,
  });
  const text = draft.value.trim();
  const error = text === '' ? null : validateText?.(text);
  const isValid = text !== '' && !error;

  function submitFromKeyboard(): void {
    if (!isValid) return;
    draft.closeEditor();
    onSubmit(text);
  }

  return (
    <Dialog
      title={title}
      confirmLabel={t('save')}
      isConfirmDisabled={!isValid}
      onConfirm={() => onSubmit(text)}
      onClose={draft.closeEditor}
      onDismiss={draft.requestClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus={!draft.isRestored}
        label={fieldLabel}
        value={draft.value}
        error={error}
        inputMode={inputMode}
        keyboardType={keyboardType}
        maxLength={maxLength}
        onChangeText={draft.setValue}
        onSubmitEditing={submitFromKeyboard}
      />
      <DraftGuard draft={draft} />
    </Dialog>
  );
}
