import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { PersistedGate } from '../../components/Gates';
import { useRouteParams } from '../../components/hooks/useAppNavigation';
import { useLeaveScreen } from '../../components/hooks/useLeaveScreen';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useSelectorWith } from '../../components/hooks/useSelectorWith';
import { useTextSharing } from '../../components/hooks/useTextSharing';
import { Screen } from '../../components/Screen';
import { createId } from '../../domain/ids';
import { formatNoteAsText, isNoteBlank } from '../../domain/notes';
import { notesBinding, selectNote } from '../../store/notes/slice';
import { NoteEditor } from './components/NoteEditor';
import { NoteOptions } from './components/NoteOptions';

export function NoteScreen(): ReactElement {
  const t = useTranslator('notes');
  const tCommon = useTranslator('common');
  const leaveScreen = useLeaveScreen();
  const shareText = useTextSharing();
  const routeNoteId = useRouteParams<'Note'>()?.noteId;
  const noteId = useMemo(() => routeNoteId ?? createId(), [routeNoteId]);
  const note = useSelectorWith(selectNote, noteId);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <Screen
      title={t(routeNoteId ? 'bodyLabel' : 'newNote')}
      headerActions={
        note &&
        !isNoteBlank(note) && (
          <>
            <IconButton
              icon={Share2}
              size={20}
              label={tCommon('share')}
              onPress={() => shareText(formatNoteAsText(note))}
            />
            <IconButton
              icon={EllipsisVertical}
              label={tCommon('moreOptions')}
              onPress={() => setAreOptionsOpen(true)}
            />
          </>
        )
      }
    >
      <PersistedGate binding={notesBinding}>
        <NoteEditor key={noteId} noteId={noteId} />
      </PersistedGate>
      {note && areOptionsOpen && (
        <NoteOptions note={note} onDeleted={leaveScreen} onClose={() => setAreOptionsOpen(false)} />
      )}
    </Screen>
  );
}
