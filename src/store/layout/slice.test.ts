import fc from 'fast-check';
import { listItemApps } from '../../domain/layout/appFolders';
import { createAppItem } from '../../domain/layout/operations';
import { DEFAULT_LAYOUT, DOCK_CAPACITY, DOCK_PAGE, HOME_MODES, homeLayoutSchema } from '../../domain/layout/schemas';
import { getPageRowCount } from '../../domain/layout/grid';
import * as slice from './slice';

const SEED = 20_270_310;
const getDisplayedLayout = state => slice.selectHomeLayout({ layout: state });
const createReference = name => ({ appId: `org.${name}/org.${name}.Main#0`, label: name });
const createApp = (name, page, x, y = 0) => createAppItem(name, createReference(name), { page, x, y });
const applyActions = (...actions) => getDisplayedLayout(actions.reduce(slice.layoutSlice.reducer, DEFAULT_LAYOUT));
const getPositions = ({ items }) => Object.fromEntries(items.map(({ id, page, x, y }) => [id, [page, x, y]]));
const listContents = items =>
  items.flatMap(item => (item.type === 'widget' ? [item.id] : listItemApps(item).map(app => app.label))).sort();

const appearanceArbitrary = fc.record({
  columnCount: fc.integer({ min: 4, max: 6 }),
  rowCount: fc.integer({ min: 5, max: 7 }),
  mode: fc.constantFrom(...HOME_MODES),
});

/** Each builder returns the action, and the contents that it must add and remove. Arguments may be out of bounds. */
const OPERATION_BUILDERS = {
  addApp: ({ name, page, x, y }) => [slice.itemsAdded([createApp(name, page, x, page === DOCK_PAGE ? 0 : y)]), [name]],
  addWidget: ({ name, page, w, h }) => [
    slice.widgetAdded({ id: name, ref: 'clock', w, h, config: {}, pageIndex: page }),
    [name],
  ],
  move: ({ item, page, x, y }) => [slice.itemMoved({ id: item?.id, position: { page, x: x - 1, y: y - 1 } })],
  moveToPage: ({ item, page }) => [slice.itemMovedToPage({ id: item?.id, page })],
  merge: ({ item, otherItem }) => [slice.itemsMerged({ id: item?.id, targetId: otherItem?.id })],
  resize: ({ item, x, y, w, h }) => [
    slice.widgetResized({ id: item?.id, area: { page: item?.page, x: x % 2, y: y % 2, w, h } }),
  ],
  extract: ({ appFolder, name }) => [
    slice.folderAppExtracted({ id: appFolder?.id, appId: appFolder?.apps[0].appId, newItemId: name }),
  ],
  reorder: ({ appFolder, x }) => [
    slice.folderReordered({ id: appFolder?.id, appId: appFolder?.apps[0].appId, index: x - 1 }),
  ],
  changeAppearance: ({ appearance }) => [slice.appearanceChanged(appearance)],
  insertPage: ({ page }) => [slice.pageInserted({ page, items: [] })],
  remove: ({ item }) => [slice.itemRemoved(item?.id), [], listContents(item ? [item] : [])],
  deletePage: ({ layout, page }) => [
    slice.pageDeleted(page),
    [],
    listContents(layout.items.filter(item => page > 0 && item.page === page)),
  ],
};

const operationArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys(OPERATION_BUILDERS), 'addApp', 'addApp', 'addApp', 'move', 'merge'),
  itemIndexes: fc.tuple(fc.nat(), fc.nat()),
  page: fc.integer({ min: -1, max: 3 }),
  x: fc.nat(6),
  y: fc.nat(7),
  w: fc.integer({ min: 1, max: 6 }),
  h: fc.integer({ min: 1, max: 7 }),
  appearance: appearanceArbitrary,
});
const sequenceArbitrary = fc.array(operationArbitrary, { maxLength: 80, size: 'max' });

function listViolations(layout) {
  const violations = [];
  const occupiedCells = new Set();
  const dockItemCount = layout.items.filter(item => item.page === DOCK_PAGE).length;
  for (const { id, type, page, x, y, w, h } of layout.items) {
    const isInBounds =
      page === DOCK_PAGE
        ? type !== 'widget' && y === 0 && x < Math.min(dockItemCount, DOCK_CAPACITY)
        : page < layout.pageCount && x + w <= layout.columnCount && y + h <= getPageRowCount(layout, page);
    if (!isInBounds || x < 0 || y < 0) violations.push(`${id} is out of bounds`);
    for (let index = 0; index < w * h; index++) {
      const cell = `${page} ${x + (index % w)} ${y + Math.floor(index / w)}`;
      if (occupiedCells.has(cell)) violations.push(`${id} overlaps at ${cell}`);
      occupiedCells.add(cell);
    }
  }
  return violations;
}

function runSequence(operations, checkStep = () => {}) {
  let state = DEFAULT_LAYOUT;
  let expectedContents = [];
  operations.forEach((operation, index) => {
    const layout = getDisplayedLayout(state);
    const [item, otherItem] = operation.itemIndexes.map(itemIndex => layout.items[itemIndex % layout.items.length]);
    const appFolder = layout.items.find(({ type }) => type === 'folder');
    const context = { ...operation, layout, item, otherItem, appFolder, name: `item${index}` };
    const [action, added = [], removed = []] = OPERATION_BUILDERS[operation.kind](context);
    state = slice.layoutSlice.reducer(state, action);
    expectedContents = [...expectedContents.filter(name => !removed.includes(name)), ...added].sort();
    checkStep(getDisplayedLayout(state), expectedContents);
  });
  return state;
}

test('after any sequence of operations, no item is lost, overlapping or out of bounds', () => {
  const property = fc.property(sequenceArbitrary, operations => {
    const state = runSequence(operations, (layout, expectedContents) => {
      expect(listViolations(layout)).toEqual([]);
      expect(listContents(layout.items)).toEqual(expectedContents);
    });
    expect(homeLayoutSchema.parse(JSON.parse(JSON.stringify(state)))).toEqual(state);
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('returning to a grid and mode restores their arrangement', () => {
  const property = fc.property(sequenceArbitrary, fc.array(appearanceArbitrary), (operations, appearances) => {
    const state = runSequence(operations);
    const { columnCount, rowCount, mode } = state;
    const actions = [...appearances, { columnCount, rowCount, mode }].map(appearance =>
      slice.appearanceChanged(appearance),
    );
    expect(getDisplayedLayout(actions.reduce(slice.layoutSlice.reducer, state))).toEqual(getDisplayedLayout(state));
  });
  fc.assert(property, { seed: SEED, numRuns: 30 });
});

test('a smaller grid moves only the items that no longer fit', () => {
  const layout = applyActions(
    slice.appearanceChanged({ columnCount: 6 }),
    slice.itemsAdded([createApp('inside', 0, 1), createApp('outside', 0, 5, 1)]),
    slice.appearanceChanged({ columnCount: 4 }),
  );
  expect(getPositions(layout)).toEqual({ inside: [0, 1, 0], outside: [0, 3, 1] });
});

test('a drop on an occupied cell displaces its item to the nearest free cell', () => {
  const layout = applyActions(
    slice.itemsAdded(['a', 'b', 'c'].map((name, x) => createApp(name, 0, x))),
    slice.itemMoved({ id: 'a', position: { page: 0, x: 1, y: 0 } }),
  );
  expect(getPositions(layout)).toEqual({ a: [0, 1, 0], b: [0, 0, 0], c: [0, 2, 0] });
});

test('the dock is reordered by insertion, and refuses a sixth item', () => {
  const layout = applyActions(
    slice.itemsAdded([...'abcde'].map((name, x) => createApp(name, DOCK_PAGE, x))),
    slice.itemsAdded([createApp('f', 0, 0)]),
    slice.itemMoved({ id: 'a', position: { page: DOCK_PAGE, x: 2, y: 0 } }),
    slice.itemMoved({ id: 'f', position: { page: DOCK_PAGE, x: 0, y: 0 } }),
  );
  expect(getPositions(layout)).toEqual({
    b: [-1, 0, 0],
    c: [-1, 1, 0],
    a: [-1, 2, 0],
    d: [-1, 3, 0],
    e: [-1, 4, 0],
    f: [0, 0, 0],
  });
});

test('a widget that is too tall for the main page gets a new page', () => {
  const layout = applyActions(slice.widgetAdded({ id: 'tall', ref: 'agenda', w: 4, h: 4, config: {}, pageIndex: 0 }));
  expect(layout).toMatchObject({ pageCount: 2, items: [{ page: 1, x: 0, y: 0, w: 4, h: 4 }] });
});

test('added widgets and apps fill a page in reading order', () => {
  const layout = applyActions(
    ...['left', 'right'].map(id => slice.widgetAdded({ id, ref: 'battery', w: 2, h: 1, config: {}, pageIndex: 0 })),
    ...['a', 'b', 'c', 'd', 'e'].map(name => slice.itemAppended(createApp(name, 0, 0))),
  );
  expect(layout.items.map(({ x, y }) => `${x},${y}`)).toEqual(['0,0', '2,0', '0,1', '1,1', '2,1', '3,1', '0,2']);
});

test('an app folder with one app left becomes that app', () => {
  const layout = applyActions(
    slice.itemsAdded([createApp('a', 0, 0), createApp('b', 0, 3)]),
    slice.itemsMerged({ id: 'a', targetId: 'b' }),
    slice.folderAppExtracted({ id: 'b', appId: createReference('b').appId, newItemId: 'extracted' }),
  );
  expect(layout.items).toMatchObject([
    { type: 'app', label: 'a', x: 3 },
    { type: 'app', label: 'b', x: 2 },
  ]);
});

test('a restored layout with overlapping items is displayed without overlap', () => {
  const layout = applyActions(
    slice.layoutRestored({ ...DEFAULT_LAYOUT, items: [...'abc'].map(name => createApp(name, 0, 9, 9)) }),
  );
  expect(listViolations(layout)).toEqual([]);
  expect(listContents(layout.items)).toEqual([...'abc']);
});
