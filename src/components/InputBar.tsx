import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectPhase } from '../assistant/slice';
import { draftChanged, selectDraft } from '../store/conversations/sessionSlice';
import { IconButton } from './Button';
import { useTranslator } from './hooks/useLocalization';
import { TextInput, type TextInputHandle } from './TextField';

interface InputBarProps {
  inputRef?: Ref<TextInputHandle>;
  onMicrophonePress: () => void;
  /** Receives the draft. The assistant clears the draft once it accepts the text. */
  onSubmit: (text: string) => void;
}

/** The assistant's microphone button, text field and send button. */
export function InputBar({ inputRef, onMicrophonePress, onSubmit }: InputBarProps): ReactElement {
  const t = useTranslator('assistant');
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const phase = useSelector(selectPhase);
  const isAudioActive = phase === 'listening' || phase === 'speaking';

  function submitDraft(): void {
    if (draft.trim() !== '') onSubmit(draft);
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={isAudioActive ? Square : Mic}
        size={20}
        label={t(`orbLabel.${phase}`)}
        variant={isAudioActive ? 'destructive' : 'surface'}
        onPress={onMicrophonePress}
      />
      <TextInput
        ref={inputRef}
        label={t('inputPlaceholder')}
        placeholder={t('inputPlaceholder')}
        value={draft}
        enterKeyHint="send"
        blurOnSubmit={false}
        onChangeText={text => dispatch(draftChanged(text))}
        onSubmitEditing={submitDraft}
        className="min-h-12 flex-1 rounded-3xl bg-field px-4 font-body text-[15px]"
      />
      <IconButton icon={ArrowUp} label={t('send')} variant="primary" onPress={submitDraft} />
    </View>
  );
}
