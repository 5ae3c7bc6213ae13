import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTranslator } from '../../components/hooks/useLocalization';
import { ThemeScope } from '../../components/theme/theme';
import { truncateText } from '../../domain/text';
import { clampNumber } from '../../domain/numbers';
import { notesBinding, selectNotes } from '../../store/notes/slice';
import { Card, Header, HEADER_HEIGHT } from '../components/frame';
import { Notice } from '../components/states';
import { WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import type { WidgetDefinition } from '../types';

/** More than the largest widget shows. */
const MAX_BODY_LENGTH = 2000;

function NoteCard({ title, body, onPress }: { title: string; body: string; onPress?: () => void }): ReactElement {
  const { width, height } = useWidget();
  const size = clampNumber(Math.min(width / 11, height / 4), 12, width > 240 && height > 150 ? 16 : 14);
  const lineHeight = Math.round(size * 1.5);
  const headerHeight = height >= 90 ? HEADER_HEIGHT + 6 : 0;
  const lineCount = Math.floor((height - headerHeight) / lineHeight);
  return (
    <ThemeScope name="light" className="flex-1 rounded-widget bg-[#FFEFB3]">
      <Card isTransparent onPress={onPress}>
        {headerHeight > 0 && (
          <View style={{ height: headerHeight }}>
            <Header />
          </View>
        )}
        {Array.from({ length: headerHeight > 0 ? lineCount : 0 }, (_, index) => (
          <View
            key={index}
            className="absolute left-0 right-0 h-px bg-[#97530024]"
            style={{ top: headerHeight + (index + 1) * lineHeight - 1 }}
          />
        ))}
        {title !== '' && (
          <WidgetText size={size + 1} weight="semibold" tone="caution" style={{ lineHeight }}>
            {title}
          </WidgetText>
        )}
        <WidgetText size={size} numberOfLines={Math.max(1, lineCount - (title ? 1 : 0))} style={{ lineHeight }}>
          {truncateText(body, MAX_BODY_LENGTH)}
        </WidgetText>
      </Card>
    </ThemeScope>
  );
}

function NoteWidget(): ReactElement {
  const t = useTranslator('widgets');
  const { noteId } = useWidgetConfig('note');
  const notes = useSelector(selectNotes);
  const shownNote = notes.find(({ id }) => id === noteId) ?? notes.find(({ pinned }) => pinned) ?? notes[0];
  const openNote = useRouteOpener({ name: 'Note', params: { noteId: shownNote?.id } });
  if (!shownNote) return <Notice title={t('note.empty')} actionLabel={t('note.add')} onPress={openNote} />;
  return <NoteCard title={shownNote.title.trim()} body={shownNote.body.trim()} onPress={openNote} />;
}

function NoteExample(): ReactElement {
  const t = useTranslator('widgets');
  return <NoteCard title={t('example.noteTitle')} body={t('example.noteBody')} />;
}

export const note: WidgetDefinition = {
  icon: StickyNote,
  color: 'gold',
  binding: notesBinding,
  Content: NoteWidget,
  Example: NoteExample,
};
