import type { DateTimeParts } from '../../domain/time/types';

export interface WeatherQuerySlots {
  dateTime?: DateTimeParts;
}
