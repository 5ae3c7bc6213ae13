import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import type { NotesCardProps } from '../../../domain/toolCards';
import { navigationRequested } from '../../../store/navigation/routes';
import { notesBinding, selectNotesById } from '../../../store/notes/slice';
import { usePersisted } from '../../hooks/usePersisted';
import { Text } from '../../Text';

export function NotesBody({ notes }: NotesCardProps): ReactElement {
  const dispatch = useDispatch();
  usePersisted(notesBinding);
  const notesById = useSelector(selectNotesById);
  return (
    <View className="gap-2">
      {notes.map(({ id, title, text, date }) => (
        <Pressable
          key={id}
          role="button"
          disabled={!notesById[id]}
          onPress={() => dispatch(navigationRequested({ name: 'Note', params: { noteId: id } }))}
          className="gap-1 rounded-xl bg-background p-3 active:opacity-60"
        >
          {title !== '' && <Text weight="semibold">{title}</Text>}
          {text !== '' && <Text numberOfLines={notes.length > 1 ? 2 : 12}>{text}</Text>}
          <Text variant="caption" tone="muted">
            {date}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
