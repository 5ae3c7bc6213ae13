import type { UnknownAction } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import { toastShown } from '../../store/toasts/slice';
import { useTranslator } from './useLocalization';

/** Returns a function that dispatches `action`, and shows `text` in a toast whose Undo button dispatches `undoAction`. */
export function useUndoableDispatch(): (action: UnknownAction, undoAction: UnknownAction, text: string) => void {
  const t = useTranslator('common');
  const dispatch = useDispatch();
  return (action, undoAction, text) => {
    dispatch(action);
    dispatch(toastShown({ text, button: { label: t('undo'), action: undoAction } }));
  };
}
