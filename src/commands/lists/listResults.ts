import { select, type SagaGenerator } from 'typed-redux-saga';
import type { Command } from '../../domain/assistantResult';
import { capitalizeWord } from '../../domain/capitalizeWord';
import { getOpenItems, type IndexedListItem, type List, type ListItem } from '../../domain/lists';
import type { ListCardProps } from '../../domain/toolCards';
import { listsBinding, selectLists } from '../../store/lists/slice';
import { loadPersisted } from '../../store/persistence/sagas';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import { createNavigationAction } from '../cardActions';
import { getPreviousCardProps } from '../previousCard';
import type { CommandResult } from '../types';
import { findListItems, findLists } from './listSearch';
import type { ListSlots } from './slots';

/** `listId` is set by a choice card, and replaces the name. */
export type ListRequest<Request = ListSlots> = Request & { listId?: string };

/** The slots of `list.revert`: what undoes one change. */
export type ListReversal = {
  listId: string;
  /** The list was created, and is deleted unless it has other items by now. */
  wasCreated?: boolean;
  deletedList?: List;
  createdItemIds?: string[];
  reopenedItemIds?: string[];
  checkedItemIds?: string[];
  removedEntries?: IndexedListItem[];
};

const MAX_CARD_ITEM_COUNT = 8;

export function createUndoCommand(slots: ListReversal): Command {
  return { intent: 'list.revert', slots };
}

export function namesList({ listId, listName, listKind }: ListRequest): boolean {
  return Boolean(listId ?? listName ?? listKind);
}

export function* loadLists(): SagaGenerator<List[]> {
  yield* loadPersisted(listsBinding);
  return yield* select(selectLists);
}

/** Returns the lists that `request` can mean, which are all lists if it names none. */
export function* listCandidates(request: ListRequest): SagaGenerator<List[]> {
  const lists = yield* loadLists();
  if (request.listId) return lists.filter(({ id }) => id === request.listId);
  return namesList(request) ? findLists(lists, request) : lists;
}

/** Narrows `lists` to the one that the previous reply showed, if it is among them. */
export function* preferDisplayedList(lists: List[]): SagaGenerator<List[]> {
  const props = yield* getPreviousCardProps<ListCardProps>('list');
  const list = lists.find(({ id }) => id === props?.listId);
  return list ? [list] : lists;
}

export function* getRequestedName({ listName, listKind }: ListSlots): SagaGenerator<string> {
  const t = yield* getTranslator('lists');
  return capitalizeWord(listName ?? (listKind ? t(`defaultName.${listKind}`) : ''));
}

/** Returns the reply for a request that matches no list or several. */
export function* createUnresolvedResult(
  intent: string,
  request: ListRequest,
  lists: List[],
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('lists');
  if (lists.length > 0) {
    const options = lists.map(list => ({
      label: list.name,
      detail: t('openCount', { count: getOpenItems(list).length }),
      command: { intent, slots: { ...request, listId: list.id } },
    }));
    return { kind: 'choice', text: t('reply.whichList'), options };
  }
  if (!namesList(request)) return { kind: 'error', text: t('reply.noLists') };
  return {
    kind: 'error',
    text: request.listId ? t('reply.missing') : t('reply.notFound', { name: yield* getRequestedName(request) }),
    actions: [createNavigationAction(t('openLists'), { name: 'Lists' })],
  };
}

/** Returns the one list for a request about `items`, or else the reply. Without a name, the items select the list. */
export function* resolveListOfItems(
  intent: string,
  request: ListRequest,
  items: string[],
): SagaGenerator<List | CommandResult> {
  const t = yield* getTranslator('lists');
  let lists = yield* listCandidates(request);
  if (!namesList(request) && lists.length > 1) {
    lists = yield* preferDisplayedList(lists.filter(list => items.some(text => findListItems(list, text).length > 0)));
    if (lists.length === 0)
      return { kind: 'error', text: t('reply.absentEverywhere', { items: (yield* getFormatter()).formatList(items) }) };
  }
  return lists.length === 1 ? lists[0]! : yield* createUnresolvedResult(intent, request, lists);
}

/** Returns one sentence for each non-empty group of item texts. */
export function* describeItems(
  { name }: List,
  groups: Partial<
    Record<'added' | 'duplicates' | 'removed' | 'checked' | 'present' | 'completed' | 'absent', (ListItem | string)[]>
  >,
): SagaGenerator<string> {
  const t = yield* getTranslator('lists');
  const { formatList } = yield* getFormatter();
  return (Object.keys(groups) as (keyof typeof groups)[])
    .flatMap(key => {
      const texts = (groups[key] ?? []).map(item => (typeof item === 'string' ? item : item.text));
      return texts.length > 0 ? t(`reply.${key}`, { name, items: formatList(texts) }) : [];
    })
    .join(' ');
}

/** Returns the checkable items of a card, and its button that opens the list. */
export function* createListCard(
  { id: listId }: List,
  heading: string,
  items: ListItem[],
): SagaGenerator<Pick<CommandResult, 'body' | 'actions'>> {
  const t = yield* getTranslator('lists');
  const hiddenCount = items.length - MAX_CARD_ITEM_COUNT;
  const props: ListCardProps = {
    listId,
    heading,
    items: items.slice(0, MAX_CARD_ITEM_COUNT),
    footer: hiddenCount > 0 ? t('moreItems', { count: hiddenCount }) : undefined,
  };
  return {
    body: { type: 'list', props, replacesText: true },
    actions: [createNavigationAction(t('openList'), { name: 'List', params: { listId } })],
  };
}
