import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { persistValue } from '../persistence/bindings';

/** The state of one home item that stays out of the backup. */
const widgetRecordSchema = z.object({
  itemId: z.string(),
  /** The `AppWidgetHost` id of another app's widget. */
  widgetId: z.int().optional(),
  /** A photo frame's copies in app storage. */
  photoUris: z.array(z.string()).optional(),
  /** A converter's input, as a decimal string. */
  amount: z.string().optional(),
  isSwapped: z.boolean().optional(),
});
export type WidgetRecord = z.infer<typeof widgetRecordSchema>;

const initialState = { records: [] as WidgetRecord[], pendingBindingCount: 0 };

export const widgetsSlice = createSlice({
  name: 'widgets',
  initialState,
  reducers: {
    widgetRecordChanged(state, { payload }: PayloadAction<WidgetRecord>) {
      const record = state.records.find(({ itemId }) => itemId === payload.itemId);
      if (record) Object.assign(record, payload);
      else state.records.push(payload);
    },
    widgetRecordDeleted(state, { payload: itemId }: PayloadAction<string>) {
      state.records = state.records.filter(record => record.itemId !== itemId);
    },
    widgetRecordsRestored(state, { payload }: PayloadAction<WidgetRecord[]>) {
      state.records = payload;
    },
    bindingStarted(state) {
      state.pendingBindingCount++;
    },
    bindingEnded(state) {
      state.pendingBindingCount--;
    },
  },
  selectors: {
    selectWidgetRecords: state => state.records,
    selectWidgetRecord: (state, itemId: string) => state.records.find(record => record.itemId === itemId),
    selectIsBindingPending: state => state.pendingBindingCount > 0,
  },
});

export const { widgetRecordChanged, widgetRecordDeleted, bindingStarted, bindingEnded } = widgetsSlice.actions;
export const { selectWidgetRecords, selectWidgetRecord, selectIsBindingPending } = widgetsSlice.selectors;

export const widgetRecordsBinding = persistValue({
  name: 'widgetRecords',
  schema: z.array(widgetRecordSchema),
  select: selectWidgetRecords,
  restore: widgetsSlice.actions.widgetRecordsRestored,
});
