import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

export interface Toast {
  text: string;
  /** A button, such as Undo, that dispatches `action`. */
  button?: { label: string; action: UnknownAction };
}

export const TOAST_DURATION_MS = 6_000;

const initialState: { toast: Toast | null } = { toast: null };

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => ({ toast: payload }),
    toastDismissed: () => initialState,
  },
  selectors: { selectToast: state => state.toast },
});

export const { toastShown, toastDismissed } = toastsSlice.actions;
export const { selectToast } = toastsSlice.selectors;
