import type { Locator, Page } from '@playwright/test';
import type { Point } from '../../src/domain/layout/geometry';

const MOVE_STEP_COUNT = 6;

export async function getCenter(locator: Locator): Promise<Point> {
  // Waits until the element is stable and uncovered.
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator has no bounding box');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Returns the page coordinates of a point given as fractions of the phone's screen. */
export async function getScreenPoint(page: Page, fractionX: number, fractionY: number): Promise<Point> {
  const box = await page.getByTestId('window-home').boundingBox();
  if (!box) throw new Error('the home window is not displayed');
  return { x: box.x + box.width * fractionX, y: box.y + box.height * fractionY };
}

export async function movePointer(page: Page, { x, y }: Point): Promise<void> {
  await page.mouse.move(x, y, { steps: MOVE_STEP_COUNT });
}

export async function swipeScreen(
  page: Page,
  direction: 'left' | 'right' | 'up' | 'down',
  start?: Point,
): Promise<void> {
  const { x, y } = start ?? (await getScreenPoint(page, 0.5, 0.55));
  const [offsetX = 0, offsetY = 0] = { left: [-160, 0], right: [160, 0], up: [0, -200], down: [0, 200] }[direction];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await movePointer(page, { x: x + offsetX, y: y + offsetY });
  await page.mouse.up();
}

/** Presses at `point` until `result` appears. The pointer stays down. */
export async function holdPointer(
  page: Page,
  { x, y }: Point,
  result = page.getByTestId('drag-preview'),
): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await result.waitFor();
}

export async function openItemMenu(page: Page, item: Locator): Promise<void> {
  await holdPointer(page, await getCenter(item), page.getByTestId('drag-preview').or(page.getByRole('dialog')));
  await page.mouse.up();
  await page.getByRole('dialog').waitFor();
}

export async function startEditMode(page: Page): Promise<void> {
  await holdPointer(page, await getScreenPoint(page, 0.015, 0.5), page.getByTestId('edit-toolbar'));
  await page.mouse.up();
}

/** Opens the resize frame of `widget` and drags its bottom edge by `offsetY`. The phone must be in English. */
export async function dragBottomEdge(page: Page, widget: Locator, offsetY: number): Promise<void> {
  await openItemMenu(page, widget);
  await page.getByRole('button', { name: 'Resize' }).click();
  const { x, y } = await getCenter(page.getByRole('slider', { name: 'Bottom edge' }));
  await page.mouse.down();
  await movePointer(page, { x, y: y + offsetY });
  await page.mouse.up();
}
