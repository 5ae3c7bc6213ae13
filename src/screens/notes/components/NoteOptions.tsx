import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useTextSharing } from '../../../components/hooks/useTextSharing';
import { useUndoableDispatch } from '../../../components/hooks/useUndoableDispatch';
import { ActionSheet } from '../../../components/overlays/Sheet';
import { formatNoteAsText, getNoteHeading, type Note } from '../../../domain/notes';
import { notesDeleted, notePinned, notesRestored } from '../../../store/notes/slice';

interface NoteOptionsProps {
  note: Note;
  onDeleted?: () => void;
  onClose: () => void;
}

export function NoteOptions({ note, onDeleted, onClose }: NoteOptionsProps): ReactElement {
  const t = useTranslator('notes');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const dispatchUndoable = useUndoableDispatch();
  const shareText = useTextSharing();
  const { id, pinned } = note;

  function deleteNote(): void {
    dispatchUndoable(notesDeleted([id]), notesRestored([note]), t('deleted'));
    onDeleted?.();
  }

  return (
    <ActionSheet
      title={getNoteHeading(note)}
      onClose={onClose}
      actions={[
        {
          label: t(pinned ? 'unpin' : 'pin'),
          icon: pinned ? PinOff : Pin,
          onPress: () => dispatch(notePinned({ id, pinned: !pinned })),
        },
        { label: tCommon('share'), icon: Share2, onPress: () => shareText(formatNoteAsText(note)) },
        { label: tCommon('delete'), icon: Trash, isDestructive: true, onPress: deleteNote },
      ]}
    />
  );
}
