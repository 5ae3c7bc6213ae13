import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { useSelector } from 'react-redux';
import { PersistedGate } from '../../../components/Gates';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useSelectorWith } from '../../../components/hooks/useSelectorWith';
import { ListSection } from '../../../components/List';
import { TextDialog } from '../../../components/overlays/Dialog';
import { getNoteHeading } from '../../../domain/notes';
import { MAX_COMMAND_COUNT, MAX_COMMAND_LENGTH, MAX_PHOTO_COUNT } from '../../../domain/widgets/configs';
import { selectConversations } from '../../../store/conversations/slice';
import { showUndoToast } from '../../../store/layout/sagas';
import { widgetConfigured } from '../../../store/layout/slice';
import { selectLists } from '../../../store/lists/slice';
import { selectNotes } from '../../../store/notes/slice';
import { addFramePhoto, removeFramePhoto } from '../../../store/widgets/photoSagas';
import { selectWidgetRecord, widgetRecordsBinding } from '../../../store/widgets/slice';
import { PhotoRemovalDialog } from '../../backgrounds/components/PhotoRemovalDialog';
import { ChoiceSection } from '../components/ChoiceSection';
import { EditableList, omitIndex } from '../components/EditableList';
import { SelectionRow } from '../components/SelectionRow';
import type { SectionProps } from '../sectionProps';

interface RecordSectionProps {
  type: 'checklist' | 'conversation' | 'note';
  records: { id: string; label: string }[];
  /** `null` lets the widget choose. */
  selectedId: string | null;
  onChange: (id: string | null) => void;
}

function RecordSection({ type, records, selectedId, onChange }: RecordSectionProps): ReactElement {
  const t = useTranslator('widgets');
  const options = [{ id: '', label: t(`${type}.automatic`) }, ...records].map(({ id, label }) => ({
    value: id,
    label,
    abbreviation: '',
  }));
  return (
    <ListSection>
      <SelectionRow
        title={t(`name.${type}`)}
        options={options}
        value={selectedId ?? ''}
        onChange={id => onChange(id || null)}
      />
    </ListSection>
  );
}

export function NoteSection({ config, onChange }: SectionProps<'note'>): ReactElement {
  const records = useSelector(selectNotes).map(note => ({ id: note.id, label: getNoteHeading(note) }));
  return (
    <RecordSection type="note" records={records} selectedId={config.noteId} onChange={noteId => onChange({ noteId })} />
  );
}

export function ChecklistSection({ config, onChange }: SectionProps<'checklist'>): ReactElement {
  const records = useSelector(selectLists).map(({ id, name }) => ({ id, label: name }));
  return (
    <RecordSection
      type="checklist"
      records={records}
      selectedId={config.listId}
      onChange={listId => onChange({ listId })}
    />
  );
}

export function ConversationSection({ config, onChange }: SectionProps<'conversation'>): ReactElement {
  const records = useSelector(selectConversations).map(({ id, title }) => ({ id, label: title }));
  return (
    <RecordSection
      type="conversation"
      records={records}
      selectedId={config.conversationId}
      onChange={conversationId => onChange({ conversationId })}
    />
  );
}

export function RecentAppsSection({ config, onChange }: SectionProps<'recentApps'>): ReactElement {
  const t = useTranslator('widgets');
  return (
    <ChoiceSection
      title={t('recentApps.order')}
      options={(['recent', 'mostUsed'] as const).map(value => ({ value, title: t(`recentApps.${value}`) }))}
      value={config.order}
      onChange={order => onChange({ order })}
    />
  );
}

export function QuickCommandsSection({ itemId, config, onChange }: SectionProps<'quickCommands'>): ReactElement {
  const t = useTranslator('widgets');
  const { runSaga } = useRuntime();
  const [isAdding, setIsAdding] = useState(false);
  const commands = config.commands ?? t('quickCommands.defaults').split('\n');
  return (
    <>
      <EditableList
        title={t('name.quickCommands')}
        footer={t('quickCommands.hint', { limit: MAX_COMMAND_COUNT })}
        rows={commands.map(title => ({ title }))}
        maxCount={MAX_COMMAND_COUNT}
        addLabel={t('quickCommands.add')}
        onAdd={() => setIsAdding(true)}
        onRemove={index => {
          onChange({ commands: omitIndex(commands, index) });
          runSaga(showUndoToast, t('quickCommands.removed'), widgetConfigured({ id: itemId, config }));
        }}
      />
      {isAdding && (
        <TextDialog
          title={t('quickCommands.add')}
          fieldLabel={t('quickCommands.field')}
          maxLength={MAX_COMMAND_LENGTH}
          onSubmit={text => onChange({ commands: [...new Set([...commands, text])] })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

export function PhotoFrameSection({ itemId, config, onChange }: SectionProps<'photoFrame'>): ReactElement {
  const t = useTranslator('widgets');
  const { runSaga } = useRuntime();
  const { formatDuration } = useFormatter();
  const { photoUris = [] } = useSelectorWith(selectWidgetRecord, itemId) ?? {};
  const [removalUri, setRemovalUri] = useState<string>();
  return (
    <PersistedGate binding={widgetRecordsBinding}>
      <EditableList
        title={t('photoFrame.photos')}
        footer={t('photoFrame.hint', { limit: MAX_PHOTO_COUNT })}
        rows={photoUris.map((uri, index) => ({
          title: t('photoFrame.photo', { number: index + 1 }),
          leading: (
            <Image
              aria-hidden
              source={{ uri }}
              resizeMethod="resize"
              style={{ width: 44, height: 44, borderRadius: 10 }}
            />
          ),
        }))}
        maxCount={MAX_PHOTO_COUNT}
        addLabel={t('photoFrame.add')}
        onAdd={() => runSaga(addFramePhoto, itemId)}
        onRemove={index => setRemovalUri(photoUris[index])}
      />
      {removalUri !== undefined && (
        <PhotoRemovalDialog
          onConfirm={() => runSaga(removeFramePhoto, itemId, removalUri)}
          onClose={() => setRemovalUri(undefined)}
        />
      )}
      {photoUris.length > 1 && (
        <ChoiceSection
          title={t('photoFrame.interval')}
          options={([30, 60, 1440] as const).map(value => ({ value, title: formatDuration(value * 60) }))}
          value={config.intervalMinutes}
          onChange={intervalMinutes => onChange({ intervalMinutes })}
        />
      )}
    </PersistedGate>
  );
}
