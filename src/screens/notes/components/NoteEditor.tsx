import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { DictationButton } from '../../../components/DictationButton';
import { useDictation } from '../../../components/hooks/useDictation';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useNow } from '../../../components/hooks/useNow';
import { useSelectorWith } from '../../../components/hooks/useSelectorWith';
import { useUndoableDispatch } from '../../../components/hooks/useUndoableDispatch';
import { Text, type TextTone } from '../../../components/Text';
import { TextInput, type TextInputHandle } from '../../../components/TextField';
import { insertTranscript, isNoteBlank, MAX_NOTE_BODY_LENGTH, MAX_NOTE_TITLE_LENGTH } from '../../../domain/notes';
import { notesDeleted, noteSaved, notesRestored, selectNote } from '../../../store/notes/slice';

const MIN_DISPLAYED_LENGTH = 0.9 * MAX_NOTE_BODY_LENGTH;

/** Saves every change. A note that is blank when the editor closes is deleted, with Undo if it had text before. */
export function NoteEditor({ noteId }: { noteId: string }): ReactElement {
  const t = useTranslator('notes');
  const tDictation = useTranslator('dictation');
  const { formatDayAndTime, formatNumber } = useFormatter();
  const dispatch = useDispatch();
  const dispatchUndoable = useUndoableDispatch();
  const now = useNow();
  const note = useSelectorWith(selectNote, noteId);
  const [initialNote] = useState(note);
  const [isTooLong, setIsTooLong] = useState(false);
  const bodyInput = useRef<TextInputHandle>(null);
  const cursorOffset = useRef<number>(undefined);
  const { title = '', body = '' } = note ?? {};

  function saveBody(text: string): void {
    setIsTooLong(text.length > MAX_NOTE_BODY_LENGTH);
    if (text.length <= MAX_NOTE_BODY_LENGTH) dispatch(noteSaved({ id: noteId, title, body: text }));
  }

  const dictation = useDictation(transcript => {
    const text = insertTranscript(body, cursorOffset.current ?? body.length, transcript);
    if (cursorOffset.current !== undefined) cursorOffset.current += text.length - body.length;
    saveBody(text);
  });

  const deleteBlankNote = useEffectEvent(() => {
    if (!note || !isNoteBlank(note) || dictation.partialTranscript) return;
    if (initialNote) dispatchUndoable(notesDeleted([noteId]), notesRestored([initialNote]), t('deleted'));
    else dispatch(notesDeleted([noteId]));
  });
  useEffect(() => () => deleteBlankNote(), []);

  function getStatus(): { text: string; tone: TextTone } {
    const limit = formatNumber(MAX_NOTE_BODY_LENGTH);
    if (dictation.partialTranscript !== null)
      return { text: dictation.partialTranscript || tDictation('listening'), tone: 'link' };
    if (isTooLong) return { text: t('tooLong', { limit }), tone: 'critical' };
    if (body.length >= MIN_DISPLAYED_LENGTH)
      return { text: t('characterCount', { length: formatNumber(body.length), limit }), tone: 'caution' };
    return { text: note ? t('edited', { time: formatDayAndTime(note.updatedAt, now) }) : t('autosave'), tone: 'muted' };
  }

  const status = getStatus();
  return (
    <>
      <TextInput
        multiline
        label={t('titleLabel')}
        placeholder={t('titleLabel')}
        value={title}
        maxLength={MAX_NOTE_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        // react-native-web ignores `submitBehavior`.
        blurOnSubmit
        onChangeText={text => dispatch(noteSaved({ id: noteId, title: text.replaceAll('\n', ' '), body }))}
        onSubmitEditing={() => bodyInput.current?.focus()}
        className="mt-2 max-h-28 min-h-12 px-4 py-2.5 font-strong text-[22px] leading-7"
      />
      <TextInput
        ref={bodyInput}
        multiline
        autoFocus={!initialNote}
        label={t('bodyLabel')}
        placeholder={t('bodyPlaceholder')}
        value={body}
        textAlignVertical="top"
        onChangeText={saveBody}
        onSelectionChange={({ nativeEvent }) => {
          if (bodyInput.current?.isFocused()) cursorOffset.current = nativeEvent.selection.end;
        }}
        className="flex-1 px-4 py-2 font-body text-[16px] leading-6"
      />
      <View className="flex-row items-center gap-3 border-t border-separator px-4 py-2">
        <Text
          testID="note-status"
          aria-live={isTooLong ? 'polite' : 'off'}
          variant="footnote"
          tone={status.tone}
          className="flex-1"
        >
          {status.text}
        </Text>
        <DictationButton label={t('dictate')} dictation={dictation} />
      </View>
    </>
  );
}
