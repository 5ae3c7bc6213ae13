import { useEffect, useState } from 'react';
import { useRetainedValues } from './useRetainedState';
import { useServices } from './useRuntime';

interface DraftOptions<Value> {
  /** Identifies the edited record. Like `initialValue`, it is read only on mount. */
  key: string;
  initialValue: Value;
  hasChanges: (value: Value, initialValue: Value) => boolean;
  /** Unmounts the editor. */
  onClose: () => void;
}

export interface DraftControls {
  /** Whether the value comes from an earlier, interrupted edit. */
  isRestored: boolean;
  /** Whether `requestClose` awaits the user's decision, which `DraftGuard` asks for. */
  isClosePending: boolean;
  /** For Back and a tap outside: closes an editor without changes, and otherwise asks first. */
  requestClose: () => void;
  cancelClose: () => void;
  /** Deletes the draft and closes the editor, after a save or an explicit discard. */
  closeEditor: () => void;
}

interface Draft<Value> extends DraftControls {
  value: Value;
  setValue: (value: Value | ((currentValue: Value) => Value)) => void;
}

/** The unsaved value of an editor. When Home or navigation unmounts the editor, its next mount restores the value. */
export function useDraft<Value>({ hasChanges, onClose, ...options }: DraftOptions<Value>): Draft<Value> {
  const { windows } = useServices();
  const drafts = useRetainedValues();
  const [{ key, initialValue, isRestored }] = useState({ ...options, isRestored: drafts.has(options.key) });
  const [value, setValue] = useState(isRestored ? (drafts.get(key) as Value) : initialValue);
  const [isClosePending, setIsClosePending] = useState(false);
  const isDirty = hasChanges(value, initialValue);

  useEffect(() => {
    if (isDirty) drafts.set(key, value);
    else drafts.delete(key);
  }, [drafts, isDirty, key, value]);
  useEffect(() => windows.onHomePress(onClose), [onClose, windows]);

  function closeEditor(): void {
    drafts.delete(key);
    onClose();
  }

  return {
    value,
    setValue,
    isRestored,
    isClosePending,
    requestClose: isDirty ? () => setIsClosePending(true) : closeEditor,
    cancelClose: () => setIsClosePending(false),
    closeEditor,
  };
}
