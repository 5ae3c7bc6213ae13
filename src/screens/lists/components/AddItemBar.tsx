import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { put } from 'typed-redux-saga';
import { splitListItems } from '../../../commands/lists/buildListSlots';
import { IconButton } from '../../../components/Button';
import { DictationButton } from '../../../components/DictationButton';
import { useDictation } from '../../../components/hooks/useDictation';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useRetainedState } from '../../../components/hooks/useRetainedState';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextField';
import { capitalizeWord } from '../../../domain/capitalizeWord';
import { splitItemLines, type List } from '../../../domain/lists';
import { addListItems } from '../../../store/lists/sagas';
import { toastShown } from '../../../store/toasts/slice';

export function AddItemBar({ list }: { list: List }): ReactElement {
  const t = useTranslator('lists');
  const tCommon = useTranslator('common');
  const tDictation = useTranslator('dictation');
  const { formatList, language } = useFormatter();
  const { runSaga } = useRuntime();
  const [draft, setDraft] = useRetainedState(`listItem/${list.id}`, '');
  const [errorText, setErrorText] = useState<string | null>(null);
  const hasDraft = draft.trim() !== '';

  function addItems(texts: string[], sourceText: string): void {
    runSaga(function* () {
      const addition = yield* addListItems(list, texts);
      const isRefused = 'errorText' in addition;
      setErrorText(isRefused ? addition.errorText : null);
      setDraft(isRefused ? sourceText : '');
      if (isRefused || addition.duplicateItems.length === 0) return;
      const items = formatList(addition.duplicateItems.map(item => item.text));
      yield* put(toastShown({ text: t('reply.duplicates', { name: list.name, items }) }));
    });
  }

  function submitDraft(): void {
    if (hasDraft) addItems(splitItemLines(draft), draft);
  }

  const dictation = useDictation(transcript =>
    addItems(splitListItems(transcript.replace(/\.\s*$/, ''), { language }).map(capitalizeWord), transcript),
  );
  // Leaving the screen adds the draft. A draft that the list refuses is retained for the next visit.
  const submitRemainingDraft = useEffectEvent(submitDraft);
  useEffect(() => () => submitRemainingDraft(), []);

  const { partialTranscript } = dictation;
  return (
    <View className="gap-1.5 border-t border-separator px-4 py-2">
      {errorText !== null && (
        <Text role="alert" variant="footnote" tone="critical">
          {errorText}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <TextInput
          label={t('addItem')}
          placeholder={partialTranscript === null ? t('addItem') : tDictation('listening')}
          value={partialTranscript ?? draft}
          readOnly={partialTranscript !== null}
          autoFocus={list.items.length === 0}
          enterKeyHint="done"
          blurOnSubmit={false}
          onChangeText={text => {
            setDraft(text);
            setErrorText(null);
          }}
          onSubmitEditing={submitDraft}
          className="min-h-12 flex-1 rounded-3xl bg-field px-4 font-body text-[15px]"
        />
        {hasDraft ? (
          <IconButton icon={Plus} label={tCommon('add')} variant="primary" onPress={submitDraft} />
        ) : (
          <DictationButton label={t('dictate')} dictation={dictation} />
        )}
      </View>
    </View>
  );
}
