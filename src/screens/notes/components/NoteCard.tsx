import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { HighlightedText } from '../../../components/HighlightedText';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { Text } from '../../../components/Text';
import { getNoteHeading, type Note } from '../../../domain/notes';
import { findQueryRanges, getNoteExcerpt } from '../../../domain/noteSearch';
import { capitalizeText } from '../../../domain/text';

interface NoteCardProps {
  note: Note;
  query: string;
  now: number;
  onOpen: () => void;
  onShowOptions: () => void;
}

export function NoteCard({ note, query, now, onOpen, onShowOptions }: NoteCardProps): ReactElement {
  const t = useTranslator('notes');
  const { formatDayAndTime } = useFormatter();
  const title = note.title.trim();
  const excerpt = getNoteExcerpt(note, query);
  return (
    <View testID="note-card" className="flex-row rounded-card bg-card">
      <Pressable
        role="button"
        onPress={onOpen}
        onLongPress={onShowOptions}
        className="flex-1 gap-1 py-3 pl-4 active:opacity-60"
      >
        {title !== '' && (
          <HighlightedText text={title} ranges={findQueryRanges(title, query)} weight="semibold" numberOfLines={1} />
        )}
        {excerpt !== '' && (
          <HighlightedText
            text={excerpt}
            ranges={findQueryRanges(excerpt, query)}
            variant={title === '' ? 'body' : 'footnote'}
            numberOfLines={3}
          />
        )}
        <Text variant="caption" tone="muted">
          {capitalizeText(formatDayAndTime(note.updatedAt, now))}
        </Text>
      </Pressable>
      <IconButton
        icon={EllipsisVertical}
        color="muted"
        size={20}
        label={t('optionsLabel', { title: getNoteHeading(note) })}
        onPress={onShowOptions}
      />
    </View>
  );
}
