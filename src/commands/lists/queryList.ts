import type { SagaGenerator } from 'typed-redux-saga';
import { getOpenItems, type List } from '../../domain/lists';
import { getFormatter, getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';
import {
  createListCard,
  createUnresolvedResult,
  describeItems,
  listCandidates,
  namesList,
  resolveListOfItems,
  type ListRequest,
} from './listResults';
import { findListItems } from './listSearch';

const MAX_SPOKEN_ITEM_COUNT = 25;

function* queryItems(request: ListRequest, texts: string[]): SagaGenerator<CommandResult> {
  const list = yield* resolveListOfItems('list.query', request, texts);
  if ('kind' in list) return list;
  const matchesByText = texts.map(text => findListItems(list, text));
  const items = [...new Set(matchesByText.flat())];
  const text = yield* describeItems(list, {
    present: items.filter(item => !item.done),
    completed: items.filter(item => item.done),
    absent: texts.filter((_, index) => matchesByText[index]?.length === 0),
  });
  return { kind: 'answer', text, ...(yield* createListCard(list, text, items)) };
}

function* readList(list: List): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('lists');
  const { formatList } = yield* getFormatter();
  const { name } = list;
  const items = getOpenItems(list);
  const count = items.length;
  if (count === 0) {
    const text = t(list.items.length > 0 ? 'reply.allDone' : 'reply.empty', { name });
    return { kind: 'answer', text, ...(yield* createListCard(list, text, [])) };
  }
  const texts = items.slice(0, MAX_SPOKEN_ITEM_COUNT).map(item => item.text);
  if (count > texts.length) texts.push(t('moreItems', { count: count - texts.length }));
  return {
    kind: 'answer',
    text: t('reply.contents', { name, count, items: formatList(texts) }),
    ...(yield* createListCard(list, `${name} · ${t('openCount', { count })}`, items)),
  };
}

export function* queryList(request: ListRequest): SagaGenerator<CommandResult> {
  if (request.items?.length) return yield* queryItems(request, request.items);
  const t = yield* getTranslator('lists');
  const candidates = yield* listCandidates(request);
  if (candidates.length === 1) return yield* readList(candidates[0]!);
  const result = yield* createUnresolvedResult('list.query', request, candidates);
  if (result.kind !== 'choice' || namesList(request)) return result;
  const names = (yield* getFormatter()).formatList(candidates.map(list => list.name));
  return { ...result, text: t('reply.overview', { count: candidates.length, names }) };
}
