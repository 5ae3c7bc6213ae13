import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { FactSummary } from '../../../components/FactSummary';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { factsDeleted, factsSaved, type MemoryFact } from '../../../store/memory/slice';
import { toastShown } from '../../../store/toasts/slice';

export function FactRow({ fact, onEdit }: { fact: MemoryFact; onEdit: () => void }): ReactElement {
  const t = useTranslator('memory');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();

  function deleteFact(): void {
    dispatch(factsDeleted([fact]));
    dispatch(toastShown({ text: t('deleted'), button: { label: tCommon('undo'), action: factsSaved([fact]) } }));
  }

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
        onPress={deleteFact}
      />
    </View>
  );
}
