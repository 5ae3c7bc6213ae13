import * as z from 'zod';

export const HOME_MODES = ['orb', 'orbit', 'conversation', 'wave', 'minimal'] as const;
export const COLUMN_COUNTS = [4, 5, 6];
export const ROW_COUNTS = [5, 6, 7];
export const MAIN_PAGE = 0;
/** The `page` of the dock's items. Their `x` is their index in the dock. */
export const DOCK_PAGE = -1;
export const DOCK_CAPACITY = 5;
/** Limits the pages that the user adds. Reflow adds as many as the items need. */
export const MAX_PAGE_COUNT = 9;
export const MAX_NAME_LENGTH = 30;

const appReferenceSchema = z.object({ appId: z.string(), label: z.string() });

const baseItemSchema = z.object({
  id: z.string(),
  page: z.int().min(DOCK_PAGE),
  x: z.int().min(0),
  y: z.int().min(0),
  w: z.int().min(1),
  h: z.int().min(1),
  /** The app id of an app or shortcut, the type of a widget, or an empty string for an app folder. */
  ref: z.string(),
  /** A widget's JSON settings. Empty for the other types. */
  config: z.record(z.string(), z.unknown()),
});

const homeItemSchema = z.discriminatedUnion('type', [
  baseItemSchema.extend({ type: z.literal('app'), label: z.string() }),
  baseItemSchema.extend({ type: z.literal('folder'), name: z.string(), apps: z.array(appReferenceSchema) }),
  baseItemSchema.extend({
    type: z.literal('shortcut'),
    shortcutId: z.string(),
    label: z.string(),
    iconUri: z.string(),
  }),
  baseItemSchema.extend({ type: z.literal('widget') }),
]);

export const homeLayoutSchema = z.object({
  columnCount: z.int().min(4).max(6),
  rowCount: z.int().min(5).max(7),
  mode: z.enum(HOME_MODES),
  /** Package name. */
  iconPack: z.string().nullable(),
  pageCount: z.int().min(1),
  items: z.array(homeItemSchema),
  updatedAt: z.number(),
});

export type HomeLayout = z.infer<typeof homeLayoutSchema>;
export type HomeMode = HomeLayout['mode'];
export type GridSize = Pick<HomeLayout, 'columnCount' | 'rowCount'>;
export type HomeItem = z.infer<typeof homeItemSchema>;
export type AppFolder = Extract<HomeItem, { type: 'folder' }>;
export type WidgetItem = Extract<HomeItem, { type: 'widget' }>;
export type IconItem = Exclude<HomeItem, WidgetItem>;
/** `label` is shown while the app is not installed. */
export type AppReference = z.infer<typeof appReferenceSchema>;
export type GridPosition = Pick<HomeItem, 'page' | 'x' | 'y'>;
export type GridArea = Pick<HomeItem, 'page' | 'x' | 'y' | 'w' | 'h'>;

export const DEFAULT_LAYOUT: HomeLayout = {
  columnCount: 4,
  rowCount: 6,
  mode: 'orb',
  iconPack: null,
  pageCount: 1,
  items: [],
  updatedAt: 0,
};
