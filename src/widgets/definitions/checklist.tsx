import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Icon } from '../../components/Icon';
import { getCompletedItems, type List, type ListItem } from '../../domain/lists';
import { listItemsChecked, listsBinding, selectLists } from '../../store/lists/slice';
import { ListLayout, MAX_ROW_COUNT, type Row } from '../components/ListLayout';
import { Notice } from '../components/states';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import type { WidgetDefinition } from '../types';

function createItemRow(key: string, title: string, isChecked: boolean): Row {
  const icon = isChecked ? CircleCheck : CircleIcon;
  return {
    key,
    title,
    isChecked,
    renderLeading: size => <Icon icon={icon} color={isChecked ? 'positive' : 'muted'} size={Math.min(size, 24)} />,
  };
}

function ChecklistItems({ list }: { list: List }): ReactElement {
  const t = useTranslator('widgets');
  const dispatch = useDispatch();
  const { isVisible, width } = useWidget();
  const openList = useRouteOpener({ name: 'List', params: { listId: list.id } });
  // An item that is toggled here keeps its position while the widget is visible, so a second tap reverts a mistake.
  const [initialStates, setInitialStates] = useState(new Map<string, boolean>());
  if (!isVisible && initialStates.size > 0) setInitialStates(new Map());
  if (list.items.length === 0)
    return <Notice title={list.name} actionLabel={t('checklist.addItem')} onPress={openList} />;

  const getRank = ({ id, done }: ListItem): number => Number(initialStates.get(id) ?? done);
  const items = [...list.items].sort((first, second) => getRank(first) - getRank(second));
  const rows = items.slice(0, MAX_ROW_COUNT).map(({ id, text, done }): Row => ({
    ...createItemRow(id, text, done),
    onPress() {
      setInitialStates(new Map([[id, done], ...initialStates]));
      dispatch(listItemsChecked({ listId: list.id, itemIds: [id], done: !done }));
    },
  }));
  const detail = width < 110 ? '' : `${getCompletedItems(list).length}/${items.length}`;
  return <ListLayout title={list.name} detail={detail} rows={rows} onHeaderPress={openList} />;
}

function Checklist(): ReactElement {
  const t = useTranslator('widgets');
  const { listId } = useWidgetConfig('checklist');
  const openLists = useRouteOpener({ name: 'Lists' });
  const lists = useSelector(selectLists);
  const list = lists.find(({ id }) => id === listId) ?? lists[0];
  return list ? (
    <ChecklistItems list={list} />
  ) : (
    <Notice title={t('checklist.empty')} actionLabel={t('checklist.add')} onPress={openLists} />
  );
}

function ChecklistExample(): ReactElement {
  const t = useTranslator('widgets');
  const texts = t('example.listItems').split('\n');
  const rows = texts.map(text => createItemRow(text, text, text === texts.at(-1)));
  return <ListLayout title={t('example.listName')} rows={rows} />;
}

export const checklist: WidgetDefinition = {
  icon: ListChecks,
  color: 'success',
  binding: listsBinding,
  Content: Checklist,
  Example: ChecklistExample,
};
