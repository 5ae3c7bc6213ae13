import {
  dragBottomEdge,
  getCenter,
  getScreenPoint,
  holdPointer,
  movePointer,
  startEditMode,
  swipeScreen,
} from '../../dev/web/homeGestures';
import { drawerSearchRequested } from '../../src/store/drawer/actions';
import { expect, test } from './fixtures';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getPageStatus = (page, status) => page.getByRole('img', { name: `Home screen, page ${status}` });

async function dragItem(page, item, destination) {
  await holdPointer(page, await getCenter(item));
  await movePointer(page, destination);
  await page.mouse.up();
  await expect(page.getByTestId('drag-preview')).toHaveCount(0);
}

test('icons are dragged into app folders, the dock, other pages and off Home', async ({ driver, page }) => {
  // The desktop frame offsets the phone from the page's origin.
  await page.setViewportSize({ width: 1100, height: 900 });
  await driver.startApp({ setup: 'sample' });
  const emptyCell = await getScreenPoint(page, 0.62, 0.56);
  await dragItem(page, getButton(page, 'Maps'), emptyCell);
  const mapsCenter = await getCenter(getButton(page, 'Maps'));
  expect(Math.hypot(mapsCenter.x - emptyCell.x, mapsCenter.y - emptyCell.y)).toBeLessThan(20);

  await dragItem(page, getButton(page, 'Music'), mapsCenter);
  await driver.pressButton('Folder: Folder, 2 apps');
  await driver.pressButton('Rename');
  await page.getByRole('textbox', { name: 'Folder name' }).fill('Road');
  await driver.pressButton('Save');
  const folderGrid = page.getByTestId('folder-grid');
  await dragItem(page, getButton(folderGrid, 'Music'), await getCenter(getButton(folderGrid, 'Maps')));
  await expect(folderGrid.getByRole('button')).toHaveText(['Music', 'Maps']);
  await driver.pressBack();

  const appFolder = getButton(page, 'Folder: Road, 2 apps');
  await dragItem(page, appFolder, await getScreenPoint(page, 0.5, 0.07));
  await expect(appFolder).toBeHidden();
  await driver.pressButton('Undo');
  await dragItem(page, getButton(page, 'Photos'), await getCenter(page.getByTestId('dock')));
  await expect(page.getByTestId('dock').getByRole('button').nth(2)).toHaveAccessibleName('Photos');

  await holdPointer(page, await getCenter(appFolder));
  await movePointer(page, await getScreenPoint(page, 0.02, 0.5));
  await getPageStatus(page, '3 of 3').waitFor();
  await movePointer(page, emptyCell);
  await page.mouse.up();
  await expect(page.getByTestId('home-page-2').getByTestId('home-item-folder')).toBeVisible();
  expect(await driver.listCalls('apps.launchApp')).toEqual([]);

  await driver.restartApp();
  for (const status of ['2 of 3', '3 of 3']) {
    await swipeScreen(page, 'right');
    await getPageStatus(page, status).waitFor();
  }
  await appFolder.click();
  await dragItem(page, getButton(folderGrid, 'Music'), await getScreenPoint(page, 0.5, 0.85));
  await expect(page.getByTestId('home-page-2').getByTestId('home-item-app')).toHaveCount(2);
});

test('swipes, Back and Home move between the pages, Tools and the drawer', async ({ driver, page }) => {
  await driver.startApp({ setup: 'sample' });
  const toolsHeading = page.getByRole('heading', { name: 'Tools' });
  await swipeScreen(page, 'left', await getCenter(getButton(page, 'Photos')));
  await expect(toolsHeading).toBeInViewport();
  await expect(getButton(page, 'Phone')).toBeHidden();
  await driver.pressBack();
  await expect(toolsHeading).toBeHidden();

  await swipeScreen(page, 'right');
  await expect(getButton(page, 'Bank')).toBeInViewport();
  await swipeScreen(page, 'up');
  await swipeScreen(page, 'down', await getCenter(getButton(page, 'Books')));
  await expect(getPageStatus(page, '2 of 2')).toBeVisible();
  await swipeScreen(page, 'up');
  await driver.pressHome();
  await expect(getPageStatus(page, '1 of 2')).toBeVisible();
  expect(await driver.listCalls('apps.launchApp')).toEqual([]);

  await driver.dispatchAction(drawerSearchRequested());
  await expect(page.getByRole('textbox')).toBeFocused();
  await driver.pressBack();
  await page.getByTestId('home-hint').click();
  await expect(page.getByTestId('card-answer')).toContainText('12');
});

test('widgets are resized, and pages and the grid are edited', async ({ driver, page }) => {
  await driver.startApp({ setup: 'sample' });
  const widget = page.getByTestId('home-item-widget').first();
  const { height } = await widget.boundingBox();
  await dragBottomEdge(page, widget, height);
  await expect.poll(async () => (await widget.boundingBox()).height).toBeCloseTo(2 * height, 0);
  await driver.pressBack();

  await startEditMode(page);
  const items = page.getByTestId(/^home-item-/);
  const itemCount = await items.count();
  await driver.pressButton('Grid');
  await page.getByRole('radiogroup', { name: 'Rows' }).getByRole('radio', { name: '5' }).click();
  await driver.pressBack();
  await expect(items).toHaveCount(itemCount);

  await expect(getPageStatus(page, '1 of 3')).toBeVisible();
  await driver.pressButton('Add page');
  await expect(getPageStatus(page, '4 of 4')).toBeVisible();
  await driver.pressButton('Delete page');
  await driver.pressButton('Delete page');
  await expect(getPageStatus(page, '2 of 2')).toBeVisible();
  await driver.pressButton('Undo');
  await expect(items).toHaveCount(itemCount);
});
