import { createElement } from 'react';
import type { ScheduleServices } from '../../services/schedule';
import { deferService } from '../deferService';
import { NativeAlerts } from '../specs/NativeAlerts';
import { createAlertService } from './alerts';

export function createScheduleServices(): ScheduleServices {
  return {
    alerts: createAlertService(NativeAlerts),
    calendar: deferService(() => (require('./calendar') as typeof import('./calendar')).calendar),
    deviceControls: deferService(
      () => (require('./deviceControls') as typeof import('./deviceControls')).deviceControls,
    ),
    DatePicker: props => createElement((require('./DatePicker') as typeof import('./DatePicker')).DatePicker, props),
  };
}
