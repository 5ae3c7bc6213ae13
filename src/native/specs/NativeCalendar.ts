import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface EventInstance {
  id: string;
  title: string;
  location: string;
  color: string;
  startAt: number;
  endAt: number;
  isAllDay: boolean;
}

export interface Spec extends TurboModule {
  listEvents: (startAt: number, endAt: number) => Promise<EventInstance[]>;
  createEvent: (title: string, startAt: number, endAt: number, isAllDay: boolean) => Promise<EventInstance | null>;
  deleteEvent: (id: string) => Promise<void>;
  openEvent: (id: string, startAt: number, endAt: number, isAllDay: boolean) => Promise<void>;
  readonly onEventsChange: CodegenTypes.EventEmitter<void>;
}

export const NativeCalendar = TurboModuleRegistry.getEnforcing<Spec>('NimboCalendar');
