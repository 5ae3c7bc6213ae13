import { findDropTarget } from './dropTargets';
import { computeGeometry, findItemAt, getFrameCenter, getItemFrame } from './geometry';
import { listAreas } from './grid';
import { createAppItem } from './operations';
import { moveEdge } from './resizing';
import { COLUMN_COUNTS, DEFAULT_LAYOUT, DOCK_PAGE, HOME_MODES, ROW_COUNTS } from './schemas';

const SMALL_VIEWPORT = { width: 360, height: 640, topInset: 40, bottomInset: 20 };
const SHAPES = HOME_MODES.flatMap(mode =>
  COLUMN_COUNTS.flatMap(columnCount => ROW_COUNTS.map(rowCount => ({ mode, columnCount, rowCount }))),
);
const createApp = (id, position) => createAppItem(id, { appId: id, label: id }, position);

function isOverlappingFrame(first, second) {
  const overlapWidth = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const overlapHeight = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.min(overlapWidth, overlapHeight) > 0.01;
}

test.each(SHAPES)('a full $columnCount × $rowCount main page fits a small phone in $mode mode', shape => {
  const geometry = computeGeometry(SMALL_VIEWPORT, shape);
  const items = listAreas(shape, 0).map((cell, index) => createApp(String(index), cell));
  const itemFrames = items.map(item => getItemFrame(geometry, items, item));
  const frames = [geometry.clockFrame, geometry.assistantFrame, geometry.dockFrame, ...itemFrames];

  expect(
    frames.filter((frame, index) => frames.slice(0, index).some(other => isOverlappingFrame(frame, other))),
  ).toEqual([]);
  expect(frames.filter(({ x, y, width, height }) => x < 0 || x + width > 360 || y < 40 || y + height > 620)).toEqual(
    [],
  );
  expect(frames.filter(({ width, height }) => Math.min(width, height) < 48)).toEqual([]);
  expect(geometry.iconSize).toBeGreaterThanOrEqual(40);
  expect(itemFrames.map(frame => findItemAt(geometry, items, 0, getFrameCenter(frame)))).toEqual(items);
});

describe('findDropTarget', () => {
  const geometry = computeGeometry(SMALL_VIEWPORT, DEFAULT_LAYOUT);
  const item = createApp('dragged', { page: 0, x: 0, y: 0 });
  const otherItem = createApp('other', { page: 0, x: 2, y: 1 });
  const layout = { ...DEFAULT_LAYOUT, items: [item, otherItem] };
  const otherCenter = getFrameCenter(getItemFrame(geometry, layout.items, otherItem));
  const findTargetAt = (point, draggedItem = item) =>
    findDropTarget(geometry, layout, { item: draggedItem, page: 0, pointer: point, center: point });

  test('merges at the center of an icon and displaces at the edge of its cell', () => {
    expect(findTargetAt(otherCenter)).toMatchObject({ kind: 'merge', targetId: 'other' });
    expect(findTargetAt({ ...otherCenter, x: otherCenter.x + 38 })).toMatchObject({
      kind: 'move',
      position: { x: 2, y: 1 },
    });
  });

  test('finds the dock and the removal target', () => {
    expect(findTargetAt(getFrameCenter(geometry.dockFrame))).toMatchObject({ position: { page: DOCK_PAGE, x: 0 } });
    expect(findTargetAt({ x: 180, y: 50 })).toMatchObject({ kind: 'remove' });
  });

  test('has no target for a widget that is taller than the page', () => {
    expect(findTargetAt(otherCenter, { ...item, type: 'widget', w: 4, h: 4 })).toBeNull();
  });
});

test.each([
  ['right', 5, { x: 1, y: 1, w: 3, h: 1 }],
  ['left', -1, { x: 0, y: 1, w: 3, h: 1 }],
  ['left', 3, { x: 1, y: 1, w: 2, h: 1 }],
  ['top', -4, { x: 1, y: 0, w: 2, h: 2 }],
  ['bottom', 4, { x: 1, y: 1, w: 2, h: 2 }],
])('moving the %s edge by %i cells stays within the limits and the page', (edge, cellOffset, expectedArea) => {
  const limits = { minW: 2, minH: 1, maxW: 4, maxH: 4 };
  expect(moveEdge(DEFAULT_LAYOUT, { page: 0, x: 1, y: 1, w: 2, h: 1 }, limits, edge, cellOffset)).toMatchObject(
    expectedArea,
  );
});
