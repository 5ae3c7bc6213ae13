import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { Button, FloatingButton } from '../../components/Button';
import { PersistedGate } from '../../components/Gates';
import { useAppNavigation } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useNow } from '../../components/hooks/useNow';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { EmptyState } from '../../components/States';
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
      <SearchableList
        namespace="notes"
        items={notes}
        query={query}
        hasFloatingButton
        onQueryChange={setQuery}
        renderItem={note => (
          <NoteCard
            note={note}
            query={query}
            now={now}
            onOpen={() => navigation.navigate('Note', { noteId: note.id })}
            onShowOptions={() => setOptionsTarget(note)}
          />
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
