import Brain from 'lucide-react-native/icons/brain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, FloatingButton } from '../../components/Button';
import { PersistedGate } from '../../components/Gates';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Dialog } from '../../components/overlays/Dialog';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { factsDeleted, memoryBinding, selectFacts, type MemoryFact } from '../../store/memory/slice';
import { FactEditor } from './components/FactEditor';
import { FactList } from './components/FactList';

export function MemoryScreen(): ReactElement {
  const t = useTranslator('memory');
  const dispatch = useDispatch();
  const facts = useSelector(selectFacts);
  const [editor, setEditor] = useState<{ fact?: MemoryFact } | null>(null);
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const hasFacts = facts.length > 0;
  const addButtonProps = { icon: Plus, label: t('addFact'), onPress: () => setEditor({}) };

  return (
    <Screen
      title={t('title')}
      headerActions={
        hasFacts && <Button variant="plain" label={t('clearAll')} onPress={() => setIsClearDialogOpen(true)} />
      }
    >
      <PersistedGate binding={memoryBinding}>
        {hasFacts ? (
          <>
            <FactList facts={facts} onEdit={fact => setEditor({ fact })} />
            <FloatingButton {...addButtonProps} />
          </>
        ) : (
          <EmptyState icon={Brain} iconColor="pink" title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button {...addButtonProps} />
          </EmptyState>
        )}
      </PersistedGate>
      {editor && <FactEditor fact={editor.fact} onClose={() => setEditor(null)} />}
      {isClearDialogOpen && (
        <Dialog
          isDestructive
          title={t('clearTitle')}
          message={t('clearMessage', { count: facts.length })}
          confirmLabel={t('forget')}
          onConfirm={() => dispatch(factsDeleted(facts))}
          onClose={() => setIsClearDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
