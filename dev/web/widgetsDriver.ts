import { appendItem } from '../../src/domain/layout/operations';
import {
  DEFAULT_LAYOUT,
  DOCK_PAGE,
  type GridSize,
  type HomeItem,
  type HomeLayout,
} from '../../src/domain/layout/schemas';
import { WIDGET_CATALOG, type WidgetType } from '../../src/domain/widgets/catalog';
import { layoutRestored } from '../../src/store/layout/slice';
import { swipeScreen } from './homeGestures';
import type { PhoneDriver } from './phoneDriver';

/** The item's id is its type, and it has the default size unless `fields` says otherwise. */
export function createWidgetItem(
  type: WidgetType,
  fields?: Partial<Pick<HomeItem, 'id' | 'w' | 'h' | 'config'>>,
): HomeItem {
  const { w, h } = WIDGET_CATALOG[type];
  return { id: type, type: 'widget', ref: type, page: 1, x: 0, y: 0, w, h, config: {}, ...fields };
}

/** Waits until the first screen is mounted, and each widget has its data. */
export async function waitForWidgets({ page }: PhoneDriver): Promise<void> {
  await page
    .getByTestId(/^(home|onboarding)-screen$/)
    .first()
    .waitFor({ state: 'attached' });
  await page.getByTestId('pending-widget').first().waitFor({ state: 'detached' });
}

async function swipeToSecondPage({ page }: PhoneDriver): Promise<void> {
  await page.getByTestId('home-screen').waitFor();
  await swipeScreen(page, 'right');
  await page.waitForFunction(() => {
    const [pageLeft = NaN, screenLeft = NaN] = ['home-page-1', 'home-screen'].map(
      testId => document.querySelector(`[data-testid="${testId}"]:not([inert])`)?.getBoundingClientRect().left,
    );
    return Math.abs(pageLeft - screenLeft) < 0.5;
  });
}

/** Replaces the pages' items with `widgets`, from the page beside the main page onward, and swipes to that page. */
export async function showWidgets(
  driver: PhoneDriver,
  widgets: (WidgetType | HomeItem)[],
  gridSize?: GridSize,
): Promise<HomeLayout> {
  const items = widgets.map(widget => (typeof widget === 'string' ? createWidgetItem(widget) : widget));
  const storedItems = await driver.page.evaluate(
    () => (window.runtime.store.getState() as { layout: HomeLayout }).layout.items,
  );
  const dockItems = storedItems.filter(item => item.page === DOCK_PAGE);
  const layout = items.reduce(appendItem, { ...DEFAULT_LAYOUT, ...gridSize, items: dockItems, updatedAt: 1 });
  await driver.dispatchAction(layoutRestored(layout));
  await swipeToSecondPage(driver);
  await waitForWidgets(driver);
  return layout;
}

/**
 * Returns a description of each element that leaves its widget's card, and of each text that is too small, overlaps
 * another or is cut off. Text that the user wrote may be cut off.
 */
export function listLayoutFaults({ page }: PhoneDriver): Promise<string[]> {
  return page.evaluate(async () => {
    const { phone, runtime } = window;
    const files = await phone.fileIndex.listFiles(0, 1000).catch(() => []);
    const userData = JSON.stringify([
      runtime.store.getState(),
      phone.calendar.events.get(),
      phone.deviceControls.playback.get(),
      files,
    ]);
    const faults: string[] = [];
    for (const widget of document.querySelectorAll<HTMLElement>('[data-testid^="widget-"]')) {
      const card = widget.getBoundingClientRect();
      const textBoxes: DOMRect[] = [];
      for (const element of widget.querySelectorAll('div, button, img, svg')) {
        const box = element.getBoundingClientRect();
        const text = element.textContent;
        const subject = `${widget.dataset.testid} ${Math.round(card.width)}x${Math.round(card.height)} "${text}"`;
        const overflow = Math.max(
          card.left - box.left,
          card.top - box.top,
          box.right - card.right,
          box.bottom - card.bottom,
        );
        if (overflow > 1) faults.push(`${subject} leaves the card`);
        if (element.firstChild?.nodeType !== Node.TEXT_NODE) continue;

        const fontSize = parseFloat(getComputedStyle(element).fontSize);
        if (fontSize < 10) faults.push(`${subject} is smaller than 10 px`);
        const range = document.createRange();
        range.selectNodeContents(element);
        const isSingleLine = getComputedStyle(element).whiteSpace === 'nowrap';
        const isCutOff =
          (isSingleLine && range.getBoundingClientRect().width > box.width + 0.1) ||
          element.scrollHeight > box.height + fontSize / 4;
        if (isCutOff && !userData.includes(JSON.stringify(text).slice(1, -1))) faults.push(`${subject} is cut off`);
        const isOverlapping = textBoxes.some(
          other =>
            Math.min(other.right, box.right) - Math.max(other.left, box.left) > 1 &&
            Math.min(other.bottom, box.bottom) - Math.max(other.top, box.top) > fontSize / 3,
        );
        if (isOverlapping) faults.push(`${subject} overlaps another text`);
        textBoxes.push(box);
      }
    }
    return faults;
  });
}
