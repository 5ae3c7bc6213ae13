import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { selectIconPack } from '../layout/slice';
import { persistValue } from '../persistence/bindings';

const packIconsSchema = z.object({
  packageName: z.string().nullable(),
  icons: z.array(z.object({ appId: z.string(), iconUri: z.string() })),
  loadedAt: z.number(),
});
type PackIcons = z.infer<typeof packIconsSchema>;

const initialState: PackIcons = { packageName: null, icons: [], loadedAt: 0 };

export const packIconsSlice = createSlice({
  name: 'packIcons',
  initialState,
  reducers: { packIconsLoaded: (_state, { payload }: PayloadAction<PackIcons>) => payload },
  selectors: { selectPackIcons: state => state },
});

export const { packIconsLoaded } = packIconsSlice.actions;
export const { selectPackIcons } = packIconsSlice.selectors;

/** File URIs of the selected icon pack by app id. */
export const selectPackIconUris = createSelector(
  [selectPackIcons, selectIconPack],
  ({ packageName, icons }, iconPack) =>
    new Map(packageName === iconPack ? icons.map(icon => [icon.appId, icon.iconUri]) : []),
);

export const packIconsBinding = persistValue({
  name: 'packIcons',
  schema: packIconsSchema,
  select: selectPackIcons,
  restore: packIconsLoaded,
  loadsAtStartup: true,
});
