import { foldText } from '../../domain/text';
import type { ParseContext } from '../../nlu/types';
import { splitGroceries } from './groceries';
import type { ListRemoveSlots, ListSlots } from './slots';

interface ListCaptures extends Omit<Partial<ListRemoveSlots>, 'items'> {
  items?: string;
  /** Items named after the list: "…to my list and eggs too". */
  addedItems?: string;
}

/** All but `separator` and `article` test folded text. */
const PATTERNS = {
  en: {
    separator: /\s*[,;](?!\d)\s*(?:and\s+)?|(?<!\b(?:mac|macaroni|half|sweet))\s+(?:and|plus)\s+/i,
    article: /^(?:an?|the|some(?: more)?|more)\s+(?!few|couple|lot|dozen)/i,
    shopping: /^(?:shop|shopping|grocery(?: shopping)?|groceries|supermarket|things to buy)$/,
    todo: /^(?:(?:things )?(?:to[ -]?)?dos?|tasks?|chores?|errands?)$/,
    unspecified: /^(?:(?:an?|the|this|that|another) )?(?:new )?(?:items?|things?|entry|something|it|this|that)$/,
    all: /^(?:everything|all(?: (?:of )?(?:the |my )?(?:items|things|tasks|entries))?)$/,
    completed:
      /^(?:all )?(?:the )?(?:completed|checked(?: off)?|done|finished|crossed off)(?: items| tasks| ones| things)?$/,
  },
  es: {
    separator: /\s*[,;](?!\d)\s*(?:[ye]\s+)?|\s+[ye]\s+/i,
    article: /^(?:el|la|los|las|unos|unas|m[aá]s)\s+/i,
    shopping: /^(?:compras?|super|supermercado|mandado|comestibles|cosas (?:que|por|para) comprar)$/,
    todo: /^(?:tareas(?: pendientes)?|pendientes|quehaceres|recados|(?:cosas )?(?:por |que |para )?hacer)$/,
    unspecified: /^(?:(?:una?|el|este|ese|otro) )?(?:nuevo )?(?:elementos?|articulos?|item|cosas?|algo|esto|eso)$/,
    all: /^(?:todo|todos los (?:elementos|articulos)|todas las (?:cosas|tareas))$/,
    completed:
      /^(?:tod[oa]s? )?(?:l[oa]s? )?(?:elementos |articulos |tareas )?(?:completad|marcad|tachad|hech|comprad)[oa]s?$/,
  },
};

/** "My shopping list for tomorrow" is the shopping list. */
const TRAILING_DAY_PATTERN = / (?:today|tonight|tomorrow|(?:para|de) (?:hoy|mañana))$/i;

/** Splits an enumeration such as "milk, eggs and bread". */
export function splitListItems(text: string, { language }: Pick<ParseContext, 'language'>): string[] {
  const { separator, article } = PATTERNS[language];
  return text
    .split(separator)
    .flatMap(item => splitGroceries(item.replace(article, '').trim(), language))
    .filter(Boolean);
}

export function buildListSlots(captures: ListCaptures, context: ParseContext): ListSlots | ListRemoveSlots {
  const patterns = PATTERNS[context.language];
  // Trimming a name removes the "to" of "to-do".
  const listName = captures.listName?.replace(TRAILING_DAY_PATTERN, '').replace(/^dos?$/i, 'to-do');
  const listKind = (['shopping', 'todo'] as const).find(kind => patterns[kind].test(foldText(listName ?? '')));
  const quantifier = (['unspecified', 'all', 'completed'] as const).find(key =>
    patterns[key].test(foldText(captures.items ?? '')),
  );
  const isBulkRemoval = captures.scope === 'items' && (quantifier === 'all' || quantifier === 'completed');
  return {
    listName,
    listKind: listKind ?? captures.listKind,
    items:
      captures.items && !quantifier
        ? splitListItems(`${captures.items}, ${captures.addedItems ?? ''}`, context)
        : undefined,
    scope: isBulkRemoval ? quantifier : captures.scope,
  };
}
