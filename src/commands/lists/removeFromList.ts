import { put, type SagaGenerator } from 'typed-redux-saga';
import type { Command } from '../../domain/assistantResult';
import { getCompletedItems, getItemIds, indexListItems, type List, type ListItem } from '../../domain/lists';
import { listDeleted, listItemsChecked, listItemsRemoved } from '../../store/lists/slice';
import { getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';
import {
  createListCard,
  createUndoCommand,
  createUnresolvedResult,
  describeItems,
  listCandidates,
  preferDisplayedList,
  resolveListOfItems,
  type ListRequest,
} from './listResults';
import { findListItems, isCertainMatch } from './listSearch';
import type { ListRemoveSlots } from './slots';

type RemovalRequest = ListRequest<ListRemoveSlots>;

/** The slots of `list.delete`, which only a confirmation runs. Without `itemIds`, the list itself is deleted. */
type ListDeletion = { listId: string; itemIds?: string[] };

function* removeItems(list: List, itemIds: string[]): SagaGenerator<Command> {
  yield* put(listItemsRemoved({ listId: list.id, itemIds }));
  return createUndoCommand({ listId: list.id, removedEntries: indexListItems(list, itemIds) });
}

function* checkItems(list: List, items: ListItem[], absent: string[]): SagaGenerator<CommandResult> {
  const checked = items.filter(item => !item.done);
  const checkedItemIds = getItemIds(checked);
  yield* put(listItemsChecked({ listId: list.id, itemIds: checkedItemIds, done: true }));
  const text = yield* describeItems(list, { checked, completed: items.filter(item => item.done), absent });
  const card = yield* createListCard(list, text, items);
  if (checked.length === 0) return { kind: 'answer', text, ...card };
  return { kind: 'done', text, ...card, undoCommand: createUndoCommand({ listId: list.id, checkedItemIds }) };
}

function* changeNamedItems(request: RemovalRequest, texts: string[]): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('lists');
  const list = yield* resolveListOfItems('list.remove', request, texts);
  if ('kind' in list) return list;
  const itemSet = new Set<ListItem>();
  const absent: string[] = [];
  for (const text of texts) {
    const matches = findListItems(list, text);
    if (matches.length > 1 || matches.some(match => !isCertainMatch(match.text, text))) {
      const options = matches.map(match => ({
        label: match.text,
        command: {
          intent: 'list.remove',
          slots: { ...request, listId: list.id, items: texts.map(other => (other === text ? match.text : other)) },
        },
      }));
      return {
        kind: 'choice',
        text: t('reply.whichItem', { item: text, suggestion: matches[0]?.text, count: matches.length }),
        options,
      };
    }
    if (matches[0]) itemSet.add(matches[0]);
    else absent.push(text);
  }
  const items = [...itemSet];
  if (items.length === 0) return { kind: 'error', text: yield* describeItems(list, { absent }) };
  if (request.scope === 'check') return yield* checkItems(list, items, absent);
  const text = yield* describeItems(list, { removed: items, absent });
  return {
    kind: 'done',
    text,
    ...(yield* createListCard(list, text, [])),
    undoCommand: yield* removeItems(list, getItemIds(items)),
  };
}

function* confirmDeletion(list: List, scope: ListRemoveSlots['scope']): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('lists');
  const tCommon = yield* getTranslator('common');
  const { id: listId, name } = list;
  const itemIds =
    scope === 'list' ? undefined : getItemIds(scope === 'completed' ? getCompletedItems(list) : list.items);
  if (itemIds?.length === 0)
    return { kind: 'answer', text: t(list.items.length > 0 ? 'reply.noneCompleted' : 'reply.empty', { name }) };
  const slots: ListDeletion = { listId, itemIds };
  return {
    kind: 'confirmation',
    text: itemIds ? t('reply.confirmItems', { name, count: itemIds.length }) : t('reply.confirmList', { name }),
    confirmLabel: tCommon('delete'),
    isDestructive: true,
    options: [{ label: '', command: { intent: 'list.delete', slots } }],
  };
}

export function* removeFromList(request: RemovalRequest): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('lists');
  const { scope = 'items', items = [] } = request;
  const isBulkDeletion = scope !== 'items' && scope !== 'check';
  if (!isBulkDeletion && items.length > 0) return yield* changeNamedItems(request, items);
  const candidates = yield* preferDisplayedList(yield* listCandidates(request));
  if (!isBulkDeletion && candidates.length > 0) {
    return {
      kind: 'question',
      text: t(scope === 'check' ? 'reply.whatToCheck' : 'reply.whatToRemove'),
      command: { intent: 'list.remove', slots: { ...request } },
      slotName: 'items',
    };
  }
  if (candidates.length !== 1) return yield* createUnresolvedResult('list.remove', request, candidates);
  return yield* confirmDeletion(candidates[0]!, scope);
}

export function* applyDeletion({ listId, itemIds }: ListDeletion): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('lists');
  const [list] = yield* listCandidates({ listId });
  if (!list) return { kind: 'error', text: t('reply.missing') };
  if (itemIds) {
    const text = t('reply.cleared', { name: list.name, count: indexListItems(list, itemIds).length });
    return { kind: 'done', text, undoCommand: yield* removeItems(list, itemIds) };
  }
  yield* put(listDeleted(listId));
  return {
    kind: 'done',
    text: t('reply.deleted', { name: list.name }),
    undoCommand: createUndoCommand({ listId, deletedList: list }),
  };
}
