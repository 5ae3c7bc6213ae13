import { put, select, type SagaGenerator } from 'typed-redux-saga';
import { capitalizeWord } from '../../domain/capitalizeWord';
import { createId } from '../../domain/ids';
import { getItemIds, getOpenItems, MAX_LIST_NAME_LENGTH, type List } from '../../domain/lists';
import { addListItems } from '../../store/lists/sagas';
import { listCreated, listDeleted, selectList } from '../../store/lists/slice';
import { getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';
import {
  createListCard,
  createUndoCommand,
  createUnresolvedResult,
  describeItems,
  getRequestedName,
  listCandidates,
  loadLists,
  preferDisplayedList,
  type ListRequest,
} from './listResults';
import { findListByExactName, isCertainMatch } from './listSearch';
import type { ListSlots } from './slots';

function* addItems(list: List, texts: string[], wasCreated = false): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('lists');
  const { id: listId, name } = list;
  const addition = yield* addListItems(list, texts.map(capitalizeWord));
  if ('errorText' in addition) return { kind: 'error', text: addition.errorText };
  const { createdItems, reopenedItems, duplicateItems } = addition;
  const addedItems = [...createdItems, ...reopenedItems];
  const duplicateText = yield* describeItems(list, { duplicates: duplicateItems });
  if (addedItems.length === 0 && !wasCreated) {
    return { kind: 'answer', text: duplicateText, ...(yield* createListCard(list, duplicateText, duplicateItems)) };
  }
  const createdText = wasCreated ? t('reply.created', { name }) : '';
  const heading = `${duplicateText} ${createdText || t('reply.addedHeading', { name })}`.trim();
  return {
    kind: 'done',
    text: `${createdText} ${yield* describeItems(list, { added: addedItems, duplicates: duplicateItems })}`.trim(),
    ...(yield* createListCard(list, heading, addedItems)),
    undoCommand: createUndoCommand({
      listId,
      wasCreated,
      createdItemIds: getItemIds(createdItems),
      reopenedItemIds: getItemIds(reopenedItems),
    }),
  };
}

export function* createList(request: ListSlots): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('lists');
  const { items = [] } = request;
  const name = yield* getRequestedName(request);
  if (name === '') {
    return {
      kind: 'question',
      text: t('reply.whichName'),
      command: { intent: 'list.create', slots: { items } },
      slotName: 'listName',
    };
  }
  if (name.length > MAX_LIST_NAME_LENGTH)
    return { kind: 'error', text: t('reply.nameTooLong', { limit: MAX_LIST_NAME_LENGTH }) };
  const existingList = findListByExactName(yield* loadLists(), name);
  if (existingList && items.length > 0) return yield* addItems(existingList, items);
  if (existingList) {
    const text = t('reply.exists', { name: existingList.name });
    return { kind: 'answer', text, ...(yield* createListCard(existingList, text, getOpenItems(existingList))) };
  }
  const listId = createId();
  yield* put(listCreated({ listId, name }));
  const result = yield* addItems((yield* select(selectList, listId))!, items, true);
  if (result.kind === 'error') yield* put(listDeleted(listId));
  return result;
}

/** Creates the list if there is none of the requested name. */
export function* addToList(request: ListRequest): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('lists');
  const candidates = yield* preferDisplayedList(
    (yield* listCandidates(request)).filter(
      ({ name }) => request.listKind !== undefined || isCertainMatch(name, request.listName ?? ''),
    ),
  );
  const [list] = candidates;
  if (candidates.length > 1 || (!list && request.listId))
    return yield* createUnresolvedResult('list.add', request, candidates);
  if (!request.items?.length) {
    return {
      kind: 'question',
      text: t('reply.whatToAdd'),
      command: { intent: 'list.add', slots: { ...request, listId: list?.id } },
      slotName: 'items',
    };
  }
  return list ? yield* addItems(list, request.items) : yield* createList(request);
}
