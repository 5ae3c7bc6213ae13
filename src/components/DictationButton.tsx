import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { IconButton } from './Button';
import type { Dictation } from './hooks/useDictation';
import { useTranslator } from './hooks/useLocalization';

/** The microphone button of `useDictation`. `label` names it while the microphone is closed. */
export function DictationButton({ label, dictation }: { label: string; dictation: Dictation }): ReactElement {
  const t = useTranslator('dictation');
  const isListening = dictation.partialTranscript !== null;
  return (
    <IconButton
      icon={isListening ? Square : Mic}
      size={20}
      label={isListening ? t('stop') : label}
      variant={isListening ? 'destructive' : 'primary'}
      onPress={dictation.toggleDictation}
    />
  );
}
