import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { FactSummary } from '../../../components/FactSummary';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useUndoableDispatch } from '../../../components/hooks/useUndoableDispatch';
import { factsDeleted, factsSaved, type MemoryFact } from '../../../store/memory/slice';

export function FactRow({ fact, onEdit }: { fact: MemoryFact; onEdit: () => void }): ReactElement {
  const t = useTranslator('memory');
  const dispatchWithUndo = useUndoableDispatch();
  return (
    <View testID="fact-row" className="flex-row items-center rounded-card bg-card pr-1">
      <Pressable role="button" onPress={onEdit} className="flex-1 py-3 pl-3.5 active:opacity-60">
        <FactSummary fact={fact} maxLineCount={3} />
      </Pressable>
      <IconButton
        icon={Trash}
        color="muted"
        size={18}
        label={t('deleteLabel', { name: fact.key || fact.value })}
        onPress={() => dispatchWithUndo(factsDeleted([fact]), factsSaved([fact]), t('deleted'))}
      />
    </View>
  );
}
