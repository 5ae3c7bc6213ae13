import { startTestApp } from '../../../test/support/testApp';
import { MAX_LIST_ITEM_COUNT, MAX_LIST_ITEM_LENGTH } from '../../domain/lists';
import { listItemsAdded, listsBinding, listsRestored, selectLists } from '../../store/lists/slice';
import { loadPersisted } from '../../store/persistence/sagas';

/** `textsByName` marks a completed item with a leading "x ". */
async function startWithLists(textsByName, language = 'en') {
  const app = await startTestApp({ language });
  const lists = Object.entries(textsByName).map(([name, texts], index) => ({
    id: `list-${index}`,
    name,
    createdAt: index,
    items: texts.map((text, itemIndex) => ({
      id: `item-${itemIndex}`,
      text: text.replace(/^x /, ''),
      done: text.startsWith('x '),
    })),
  }));
  await app.dispatch(listsRestored(lists));
  return app;
}

function getTextsByName(app) {
  return Object.fromEntries(
    app
      .select(selectLists)
      .map(({ name, items }) => [name, items.map(({ text, done }) => (done ? `x ${text}` : text))]),
  );
}

test.each([
  ['en', {}, ['add milk, eggs and bread to my shopping list'], { Shopping: ['Milk', 'Eggs', 'Bread'] }],
  ['es', {}, ['añade leche, huevos y pan a la lista de la compra'], { Compra: ['Leche', 'Huevos', 'Pan'] }],
  ['en', { 'Grocery list': [] }, ['add tea to my shopping list'], { 'Grocery list': ['Tea'] }],
  ['en', { 'Lista de la compra': [] }, ['add tea to my shopping list'], { 'Lista de la compra': ['Tea'] }],
  [
    'en',
    { 'Christmas shopping': [] },
    ['add tea to my shopping list'],
    { 'Christmas shopping': [], Shopping: ['Tea'] },
  ],
  ['en', { Shopping: ['x Tea', 'Jam'] }, ['add tea and jam to my shopping list'], { Shopping: ['Tea', 'Jam'] }],
  ['en', { Workout: [] }, ['add invoices to my work list'], { Workout: [], Work: ['Invoices'] }],
  ['en', { Boots: [] }, ['add Dune to my books list'], { Boots: [], Books: ['Dune'] }],
  ['en', { 'To-do': [] }, ['create a chores list'], { 'To-do': [], Chores: [] }],
  ['en', { Shopping: ['Brocoli'] }, ['take broccoli off my shopping list', 'yes'], { Shopping: [] }],
  ['en', {}, ['make a party list with chips and salsa'], { Party: ['Chips', 'Salsa'] }],
  ['en', { Gifts: [] }, ['add iPhone case to my gift list'], { Gifts: ['iPhone case'] }],
  ['en', { Books: [], Films: [] }, ['add Dune to my list', 'films'], { Books: [], Films: ['Dune'] }],
  ['en', {}, ['add socks to my list', 'packing'], { Packing: ['Socks'] }],
  ['en', {}, ['add something to my shopping list', 'figs and limes'], { Shopping: ['Figs', 'Limes'] }],
  ['en', {}, ['create a constructor list'], { Constructor: [] }],
  [
    'en',
    { Shopping: ['Oat milk', 'Milk', 'Tea'] },
    ['take milk off my shopping list'],
    { Shopping: ['Oat milk', 'Tea'] },
  ],
  [
    'en',
    { Shopping: ['Oat milk', 'Soy milk'] },
    ['take milk off my shopping list', 'the second one'],
    { Shopping: ['Oat milk'] },
  ],
  ['en', { Books: ['Dune'], Shopping: ['Eggs'] }, ['check off egg'], { Books: ['Dune'], Shopping: ['x Eggs'] }],
  [
    'en',
    { Shopping: ['x Tea', 'Jam', 'x Figs'] },
    ['remove the completed items from my shopping list', 'yes'],
    { Shopping: ['Jam'] },
  ],
  ['es', { Compra: ['Té', 'x Pan'] }, ['vacía la lista de la compra', 'sí'], { Compra: [] }],
  ['en', { Packing: ['Socks', 'x Hat'] }, ['delete my packing list', 'yes'], {}],
])('in %s, with %j, %j gives %j and can be undone', async (language, initialTexts, requests, expectedTexts) => {
  const app = await startWithLists(initialTexts, language);
  for (const request of requests) {
    expect(getTextsByName(app)).toEqual(initialTexts);
    await app.submitText(request);
  }
  expect(getTextsByName(app)).toEqual(expectedTexts);
  await app.submitText(language === 'es' ? 'deshacer' : 'undo');
  expect(getTextsByName(app)).toEqual(initialTexts);
});

test.each([
  ['what’s on my shopping list', 'answer', '“Shopping” has 3 items: Tea, Beef and Rice.'],
  ['is tea on my shopping list', 'answer', '“Shopping” has Tea.'],
  ['is jam on my shopping list', 'answer', 'You’ve already checked off Jam.'],
  ['add tea to my shopping list', 'answer', '“Shopping” already has Tea.'],
  ['make a shopping list', 'answer', 'You already have the list “Shopping”.'],
  ['take beer off my shopping list', 'error', '“Shopping” doesn’t have beer.'],
  ['take ice off my shopping list', 'error', '“Shopping” doesn’t have ice.'],
  ['take green tea off my shopping list', 'error', '“Shopping” doesn’t have green tea.'],
  ['what’s on my zoo list', 'error', 'You don’t have a list called “Zoo”.'],
  ['delete my zoo list', 'error', 'You don’t have a list called “Zoo”.'],
])('"%s" changes nothing', async (request, kind, text) => {
  const initialTexts = { Shopping: ['Tea', 'Beef', 'Rice', 'x Jam'] };
  const app = await startWithLists(initialTexts);
  expect(await app.submitText(request)).toMatchObject({ kind, text });
  expect(getTextsByName(app)).toEqual(initialTexts);
});

test('"the list" is the one that the previous reply showed', async () => {
  const app = await startWithLists({ Books: [], Shopping: ['Tea'] });
  await app.submitText('what’s on my shopping list');
  await app.submitText('add jam to the list');
  expect(getTextsByName(app)).toEqual({ Books: [], Shopping: ['Tea', 'Jam'] });
});

test('undo keeps an item that was added on the screen in the meantime', async () => {
  const app = await startTestApp();
  await app.submitText('add tea to my shopping list');
  await app.dispatch(
    listItemsAdded({ listId: app.select(selectLists)[0].id, items: [{ id: 'jam', text: 'Jam', done: false }] }),
  );
  await app.submitText('undo');
  expect(getTextsByName(app)).toEqual({ Shopping: ['Jam'] });
});

test('a list at its limits refuses another item and still fits in a record', async () => {
  const app = await startWithLists({
    Shopping: Array(MAX_LIST_ITEM_COUNT).fill('\u0001'.repeat(MAX_LIST_ITEM_LENGTH)),
  });
  expect(await app.submitText('add tea to my shopping list')).toMatchObject({
    kind: 'error',
    text: expect.stringContaining('500 items'),
  });
  const restartedApp = await app.restartApp();
  await restartedApp.runSaga(loadPersisted, listsBinding);
  expect(restartedApp.select(selectLists)[0].items).toHaveLength(MAX_LIST_ITEM_COUNT);
});
