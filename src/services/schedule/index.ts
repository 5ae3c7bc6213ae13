export type ScheduleServices = object;
