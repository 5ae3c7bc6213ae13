import { createSlice, original, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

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
    /** Has no effect when another toast has replaced the payload. */
    toastDismissed: (state, { payload }: PayloadAction<Toast>) =>
      original(state)?.toast === payload ? initialState : state,
  },
  selectors: { selectToast: state => state.toast },
});

export const { toastShown, toastDismissed } = toastsSlice.actions;
export const { selectToast } = toastsSlice.selectors;
