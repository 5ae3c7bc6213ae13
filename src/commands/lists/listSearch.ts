import { languageSchema } from '../../../contracts/language';
import { getComparisonKey, getCompletedItems, getOpenItems, type List, type ListItem } from '../../domain/lists';
import { createNameIndex } from '../../domain/names/nameIndex';
import { splitName } from '../../domain/names/nameWords';
import { foldText } from '../../domain/text';
import { buildListSlots } from './buildListSlots';
import type { ListSlots } from './slots';

const MIN_SCORE = 0.8;
/** Matches this close to the best one are equally likely. */
const EQUAL_SCORE_MARGIN = 0.035;
/** The parts of a stored name that a request omits: "My shopping list", "Lista de la compra". */
const LIST_WORD_PATTERN = /^(?:my |mi )?(?:lista (?:del? |para )?(?:l[ao]s? |el )?)?| list$/gi;

function getShortName({ name }: Pick<List, 'name'>): string {
  return name.replace(LIST_WORD_PATTERN, '') || name;
}

function hasKind(list: List, listKind: ListSlots['listKind']): boolean {
  return languageSchema.options.some(
    language =>
      buildListSlots({ listName: getShortName(list) }, { language, region: '', now: 0 }).listKind === listKind,
  );
}

/** Returns the entries named exactly `text`, or else those whose names resemble it most. */
function findByName<Entry>(entries: readonly Entry[], getName: (entry: Entry) => string, text: string): Entry[] {
  const key = getComparisonKey(text);
  const exactMatch = entries.find(entry => getComparisonKey(getName(entry)) === key);
  if (exactMatch) return [exactMatch];
  const matches = createNameIndex(entries, getName).search(text, { minScore: MIN_SCORE });
  const [bestMatch] = matches;
  if (!bestMatch) return [];
  const minScore = bestMatch.score - (bestMatch.isWholeName ? 0 : EQUAL_SCORE_MARGIN);
  return matches.filter(({ score }) => score >= minScore).map(({ item }) => item);
}

export function findListByExactName(lists: readonly List[], name: string): List | undefined {
  const key = getComparisonKey(getShortName({ name }));
  return lists.find(list => getComparisonKey(getShortName(list)) === key);
}

/** A kind matches its usual names in either language, and no other: "shopping" is not "Christmas shopping". */
export function findLists(lists: readonly List[], { listName = '', listKind }: ListSlots): List[] {
  const exactMatch = findListByExactName(lists, listName);
  if (exactMatch) return [exactMatch];
  return listKind ? lists.filter(list => hasKind(list, listKind)) : findByName(lists, getShortName, listName);
}

/** Returns the items that `text` can mean. Of equally good matches, it returns the open ones if there are any. */
export function findListItems(list: List, text: string): ListItem[] {
  const matches = findByName([...getOpenItems(list), ...getCompletedItems(list)], item => item.text, text);
  return matches.every(item => item.done) ? matches : matches.filter(item => !item.done);
}

function listStems(text: string): string[] {
  return splitName(text).map(word => word.text.replace(/(?<=..)(?:ies|ie|y|es|e|s)$/, ''));
}

/** Whether `name` has every word of `text`, apart from plurals and spacing. "Boots" merely resembles "books". */
export function isCertainMatch(name: string, text: string): boolean {
  const [nameStems, textStems] = [listStems(name), listStems(text)];
  const [joinedName, joinedText] = [name, text].map(source => foldText(source).replace(/[\s-]/g, ''));
  return textStems.every(stem => nameStems.includes(stem)) || joinedName === joinedText;
}
