import { useState, type ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps } from '../../services/schedule';

export function DatePicker({ mode, value, minimumAt, onConfirm, onClose }: DatePickerProps): ReactElement {
  // A new `date` would reset the selection in the open dialog.
  const [initialDate] = useState(() => new Date(value));
  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={initialDate}
      minimumDate={minimumAt === undefined ? undefined : new Date(minimumAt)}
      onCancel={onClose}
      onConfirm={date => {
        onClose();
        onConfirm(new Date(date).setSeconds(0, 0));
      }}
    />
  );
}
