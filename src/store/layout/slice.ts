import { createSelector, createSlice, original, type CaseReducer, type PayloadAction } from '@reduxjs/toolkit';
import {
  addAppToFolder,
  extractAppFromFolder,
  mergeItems,
  removeApps,
  renameFolder,
  reorderFolder,
} from '../../domain/layout/appFolders';
import { isAppOfPackage, type RemovedPackage } from '../../domain/layout/appIds';
import { reflowLayout } from '../../domain/layout/grid';
import {
  addItems,
  appendItem,
  deletePage,
  insertPage,
  moveItem,
  moveItemToPage,
  removeItem,
  resizeWidget,
} from '../../domain/layout/operations';
import { DEFAULT_LAYOUT, homeLayoutSchema, type HomeItem, type HomeLayout } from '../../domain/layout/schemas';
import { persistValue } from '../persistence/bindings';
import { getActionTimestamp } from '../timestamps';
import { packagePurged } from './storedApps';

export type { HomeItem } from '../../domain/layout/schemas';

type LayoutOperation<Payload> = (layout: HomeLayout, payload: Payload) => HomeLayout;
type LayoutReducer<Payload> = CaseReducer<HomeLayout, PayloadAction<Payload>>;
type Appearance = Pick<HomeLayout, 'columnCount' | 'rowCount' | 'mode' | 'iconPack'>;
type NewWidget = Pick<HomeItem, 'id' | 'ref' | 'w' | 'h' | 'config'> & { pageIndex: number };

/** Applies `operation` to the stored layout, and sets `updatedAt` if it changes. */
function editStored<Payload>(operation: LayoutOperation<Payload>): LayoutReducer<Payload> {
  return (state, action) => {
    const layout = original(state) as HomeLayout;
    const newLayout = operation(layout, action.payload);
    return newLayout === layout ? layout : { ...newLayout, updatedAt: getActionTimestamp(action) };
  };
}

/** Applies `operation` to the displayed layout, whose positions then replace the stored ones. */
function editDisplayed<Payload>(operation: LayoutOperation<Payload>): LayoutReducer<Payload> {
  return editStored((layout, payload) => {
    const displayedLayout = reflowLayout(layout);
    const newLayout = operation(displayedLayout, payload);
    return newLayout === displayedLayout ? layout : newLayout;
  });
}

/**
 * The state holds the positions of the user's last edit, and `selectHomeLayout` reflows them for the current grid and
 * mode. Returning to an earlier grid or mode therefore restores its arrangement.
 */
export const layoutSlice = createSlice({
  name: 'layout',
  initialState: DEFAULT_LAYOUT,
  reducers: {
    appearanceChanged: editStored((layout, changes: Partial<Appearance>) => ({ ...layout, ...changes })),
    itemsAdded: editDisplayed(addItems),
    itemAppended: editDisplayed(appendItem),
    itemMoved: editDisplayed(moveItem),
    itemMovedToPage: editDisplayed(moveItemToPage),
    itemRemoved: editDisplayed(removeItem),
    itemsMerged: editDisplayed(mergeItems),
    folderAppAdded: editStored(addAppToFolder),
    folderAppExtracted: editDisplayed(extractAppFromFolder),
    folderReordered: editStored(reorderFolder),
    folderRenamed: editStored(renameFolder),
    pageInserted: editDisplayed(insertPage),
    pageDeleted: editDisplayed(deletePage),
    widgetAdded: editDisplayed((layout, { pageIndex, ...widget }: NewWidget) =>
      appendItem(layout, { ...widget, type: 'widget', page: pageIndex, x: 0, y: 0 }),
    ),
    /** Replaces the whole `config`. */
    widgetConfigured: editStored((layout, { id, config }: Pick<HomeItem, 'id' | 'config'>) => ({
      ...layout,
      items: layout.items.map(item => (item.id === id ? { ...item, config } : item)),
    })),
    widgetResized: editDisplayed(resizeWidget),
    layoutRestored: (_state, { payload }: PayloadAction<HomeLayout>) => payload,
  },
  extraReducers: builder =>
    builder.addCase(
      packagePurged,
      editStored((layout, removedPackage: RemovedPackage) =>
        removeApps(layout, appId => isAppOfPackage(appId, removedPackage)),
      ),
    ),
  selectors: {
    selectStoredLayout: state => state,
    selectColumnCount: state => state.columnCount,
    selectRowCount: state => state.rowCount,
    selectHomeMode: state => state.mode,
    selectIconPack: state => state.iconPack,
  },
});

export const {
  appearanceChanged,
  itemsAdded,
  itemAppended,
  itemMoved,
  itemMovedToPage,
  itemRemoved,
  itemsMerged,
  folderAppAdded,
  folderAppExtracted,
  folderReordered,
  folderRenamed,
  pageInserted,
  pageDeleted,
  widgetAdded,
  widgetConfigured,
  widgetResized,
  layoutRestored,
} = layoutSlice.actions;

const { selectStoredLayout, selectColumnCount, selectRowCount } = layoutSlice.selectors;
export const { selectHomeMode, selectIconPack } = layoutSlice.selectors;
export const selectHomeLayout = createSelector([selectStoredLayout], reflowLayout);
export const selectHomeItems = createSelector([selectHomeLayout], layout => layout.items);
export const selectGridSize = createSelector([selectColumnCount, selectRowCount], (columnCount, rowCount) => ({
  columnCount,
  rowCount,
}));

export const layoutBinding = persistValue({
  name: 'homeLayout',
  schema: homeLayoutSchema,
  select: selectStoredLayout,
  restore: layoutRestored,
  loadsAtStartup: true,
  isBackedUp: true,
});
