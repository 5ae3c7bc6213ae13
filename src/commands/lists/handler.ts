import { put, select, type SagaGenerator } from 'typed-redux-saga';
import {
  listDeleted,
  listItemsChecked,
  listItemsReinserted,
  listItemsRemoved,
  listsRestored,
  selectList,
} from '../../store/lists/slice';
import { getTranslator } from '../../store/settings/localization';
import type { CommandHandlers, CommandResult } from '../types';
import { addToList, createList } from './addToList';
import { listCandidates, type ListReversal } from './listResults';
import { queryList } from './queryList';
import { applyDeletion, removeFromList } from './removeFromList';

function* revertChange({
  listId,
  wasCreated,
  deletedList,
  createdItemIds = [],
  reopenedItemIds = [],
  checkedItemIds = [],
  removedEntries = [],
}: ListReversal): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('lists');
  const [list = deletedList] = yield* listCandidates({ listId });
  if (!list) return { kind: 'error', text: t('reply.missing') };
  if (list === deletedList) yield* put(listsRestored([list]));
  yield* put(listItemsRemoved({ listId, itemIds: createdItemIds }));
  yield* put(listItemsChecked({ listId, itemIds: reopenedItemIds, done: true }));
  yield* put(listItemsChecked({ listId, itemIds: checkedItemIds, done: false }));
  yield* put(listItemsReinserted({ listId, entries: removedEntries }));
  if (wasCreated && (yield* select(selectList, listId))?.items.length === 0) yield* put(listDeleted(listId));
  return { kind: 'done', text: t('reply.reverted', { name: list.name }) };
}

export const handlers: CommandHandlers = {
  'list.add': addToList,
  'list.create': createList,
  'list.delete': applyDeletion,
  'list.query': queryList,
  'list.remove': removeFromList,
  'list.revert': revertChange,
};
