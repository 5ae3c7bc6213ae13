import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListRestart from 'lucide-react-native/icons/list-restart';
import ListX from 'lucide-react-native/icons/list-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useTextSharing } from '../../../components/hooks/useTextSharing';
import { useUndoableDispatch } from '../../../components/hooks/useUndoableDispatch';
import { ActionSheet } from '../../../components/overlays/Sheet';
import { formatListAsText, getCompletedItems, getItemIds, type List } from '../../../domain/lists';
import { listDeleted, listItemsChecked, listRenamed, listsRestored } from '../../../store/lists/slice';
import { useItemRemoval } from '../hooks/useItemRemoval';
import { ListNameDialog } from './ListNameDialog';

export function ListMenu({ list, onDeleted }: { list: List; onDeleted: () => void }): ReactElement {
  const t = useTranslator('lists');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const dispatchUndoable = useUndoableDispatch();
  const removeItems = useItemRemoval(list);
  const shareText = useTextSharing();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { id: listId, name } = list;
  const completedItems = getCompletedItems(list);

  function deleteList(): void {
    dispatchUndoable(listDeleted(listId), listsRestored([list]), t('listDeleted', { name }));
    onDeleted();
  }

  const completedActions = [
    {
      label: t('uncheckAll'),
      icon: ListRestart,
      onPress: () => dispatch(listItemsChecked({ listId, itemIds: getItemIds(completedItems), done: false })),
    },
    { label: t('clearCompleted'), icon: ListX, onPress: () => removeItems(completedItems) },
  ];
  return (
    <>
      <IconButton icon={Share2} size={20} label={tCommon('share')} onPress={() => shareText(formatListAsText(list))} />
      <IconButton icon={EllipsisVertical} label={tCommon('moreOptions')} onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <ActionSheet
          title={name}
          onClose={closeOverlay}
          actions={[
            { label: t('renameList'), icon: Pencil, onPress: () => setOverlay('rename') },
            ...(completedItems.length > 0 ? completedActions : []),
            { label: t('deleteList'), icon: Trash, isDestructive: true, onPress: deleteList },
          ]}
        />
      )}
      {overlay === 'rename' && (
        <ListNameDialog
          list={list}
          onSubmit={newName => dispatch(listRenamed({ listId, name: newName }))}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
