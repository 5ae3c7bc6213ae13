import { FlashList } from '@shopify/flash-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, FloatingButton } from '../../components/Button';
import { PersistedGate } from '../../components/Gates';
import { useAppNavigation } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useNow } from '../../components/hooks/useNow';
import { SectionHeading } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { SearchField } from '../../components/TextField';
import type { Note } from '../../domain/notes';
import { searchNotes } from '../../domain/noteSearch';
import { notesBinding, selectNotes } from '../../store/notes/slice';
import { NoteCard } from './components/NoteCard';
import { NoteOptions } from './components/NoteOptions';

function NoteList(): ReactElement {
  const t = useTranslator('notes');
  const navigation = useAppNavigation();
  const now = useNow();
  const allNotes = useSelector(selectNotes);
  const [query, setQuery] = useState('');
  const [optionsTarget, setOptionsTarget] = useState<Note | null>(null);
  const notes = useMemo(() => searchNotes(allNotes, query), [allNotes, query]);
  const createNote = (): void => navigation.navigate('Note');

  if (allNotes.length === 0) {
    return (
      <EmptyState icon={NotebookPen} iconColor="gold" title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button icon={Plus} label={t('newNote')} onPress={createNote} />
      </EmptyState>
    );
  }
  return (
    <>
      <View className="px-4 pb-1 pt-4">
        <SearchField label={t('searchLabel')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={notes}
        keyExtractor={note => note.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 96 }}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            iconColor="graphite"
            title={t('noResultsTitle')}
            message={t('noResultsMessage', { query })}
          />
        }
        renderItem={({ item: note, index }) => (
          <View className="gap-2 px-4 pt-2">
            {note.pinned !== notes[index - 1]?.pinned && (
              <View className="pt-2">
                <SectionHeading title={t(note.pinned ? 'pinnedHeading' : 'recentHeading')} />
              </View>
            )}
            <NoteCard
              note={note}
              query={query}
              now={now}
              onOpen={() => navigation.navigate('Note', { noteId: note.id })}
              onShowOptions={() => setOptionsTarget(note)}
            />
          </View>
        )}
      />
      <FloatingButton icon={Plus} label={t('newNote')} onPress={createNote} />
      {optionsTarget && <NoteOptions note={optionsTarget} onClose={() => setOptionsTarget(null)} />}
    </>
  );
}

export function NotesScreen(): ReactElement {
  const t = useTranslator('notes');
  return (
    <Screen title={t('title')}>
      <PersistedGate binding={notesBinding}>
        <NoteList />
      </PersistedGate>
    </Screen>
  );
}
