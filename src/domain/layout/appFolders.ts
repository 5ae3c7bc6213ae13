import { addItems, createAppItem, findItem, FIRST_CELL, removeItem } from './operations';
import {
  MAIN_PAGE,
  type AppFolder,
  type AppReference,
  type GridPosition,
  type HomeItem,
  type HomeLayout,
} from './schemas';

export function createAppFolder(id: string, name: string, apps: AppReference[], position?: GridPosition): AppFolder {
  return { ...FIRST_CELL, ...position, id, type: 'folder', ref: '', name, apps, config: {} };
}

export function listItemApps(item: HomeItem): AppReference[] {
  if (item.type === 'app') return [{ appId: item.ref, label: item.label }];
  return item.type === 'folder' ? item.apps : [];
}

export function canMergeItems(source: HomeItem, target: HomeItem): boolean {
  return source.id !== target.id && source.type === 'app' && (target.type === 'app' || target.type === 'folder');
}

function replaceItem(layout: HomeLayout, newItem: HomeItem): HomeLayout {
  return { ...layout, items: layout.items.map(item => (item.id === newItem.id ? newItem : item)) };
}

/** Adds `app` to the item `id`. An app item becomes an unnamed app folder. */
export function addAppToFolder(layout: HomeLayout, { id, app }: { id: string; app: AppReference }): HomeLayout {
  const target = findItem(layout, id);
  if (target?.type !== 'app' && target?.type !== 'folder') return layout;
  const apps = listItemApps(target);
  if (apps.some(({ appId }) => appId === app.appId)) return layout;
  const { page, x, y } = target;
  const name = target.type === 'folder' ? target.name : '';
  return replaceItem(layout, createAppFolder(id, name, [...apps, app], { page, x, y }));
}

export function mergeItems(layout: HomeLayout, { id, targetId }: { id: string; targetId: string }): HomeLayout {
  const source = findItem(layout, id);
  const target = findItem(layout, targetId);
  if (!source || !target || !canMergeItems(source, target)) return layout;
  return addAppToFolder(removeItem(layout, id), { id: targetId, app: listItemApps(source)[0]! });
}

/** Returns what replaces `appFolder` when only `apps` remain: nothing, an app item or a smaller app folder. */
function shrinkFolder(appFolder: AppFolder, apps: AppReference[]): HomeItem[] {
  const { id, page, x, y } = appFolder;
  return apps.length > 1 ? [{ ...appFolder, apps }] : apps.map(app => createAppItem(id, app, { page, x, y }));
}

/** Moves an app out of the app folder `id`, to the nearest free cell. */
export function extractAppFromFolder(
  layout: HomeLayout,
  { id, appId, newItemId }: { id: string; appId: string; newItemId: string },
): HomeLayout {
  const appFolder = findItem(layout, id);
  if (appFolder?.type !== 'folder') return layout;
  const app = appFolder.apps.find(candidate => candidate.appId === appId);
  if (!app) return layout;
  const otherApps = appFolder.apps.filter(candidate => candidate !== app);
  return addItems(removeItem(layout, id), [
    ...shrinkFolder(appFolder, otherApps),
    createAppItem(newItemId, app, { page: Math.max(appFolder.page, MAIN_PAGE), x: appFolder.x, y: appFolder.y }),
  ]);
}

export function reorderFolder(
  layout: HomeLayout,
  { id, appId, index }: { id: string; appId: string; index: number },
): HomeLayout {
  const appFolder = findItem(layout, id);
  if (appFolder?.type !== 'folder') return layout;
  const apps = appFolder.apps.filter(app => app.appId !== appId);
  apps.splice(Math.max(index, 0), 0, ...appFolder.apps.filter(app => app.appId === appId));
  return replaceItem(layout, { ...appFolder, apps });
}

export function renameFolder(layout: HomeLayout, { id, name }: { id: string; name: string }): HomeLayout {
  const appFolder = findItem(layout, id);
  return appFolder?.type === 'folder' ? replaceItem(layout, { ...appFolder, name }) : layout;
}

/** Removes the matching apps and their shortcuts. Returns `layout` itself when it has none. */
export function removeApps(layout: HomeLayout, isRemoved: (appId: string) => boolean): HomeLayout {
  const items = layout.items.flatMap(item => {
    if (item.type !== 'folder') return item.type !== 'widget' && isRemoved(item.ref) ? [] : [item];
    const apps = item.apps.filter(app => !isRemoved(app.appId));
    return apps.length === item.apps.length ? [item] : shrinkFolder(item, apps);
  });
  return layout.items.every((item, index) => item === items[index]) ? layout : { ...layout, items };
}
