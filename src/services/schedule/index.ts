import type { ComponentType } from 'react';
import type { AlertService } from './alerts';
import type { CalendarService } from './calendar';
import type { DeviceControlService } from './deviceControls';

/** Times are epoch milliseconds. */
export interface DatePickerProps {
  /** The part of `value` that the user changes. */
  mode: 'date' | 'time';
  /** The initial selection. */
  value: number;
  /** Disables earlier days. */
  minimumAt?: number;
  onConfirm: (timestamp: number) => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export interface ScheduleServices {
  alerts: AlertService;
  calendar: CalendarService;
  deviceControls: DeviceControlService;
  /** A dialog that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
