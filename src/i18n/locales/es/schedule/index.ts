import { calendar } from './calendar';
import { deviceControls } from './deviceControls';
import { schedule } from './schedule';
import { scheduleReplies } from './scheduleReplies';

export const scheduleNamespaces = { calendar, deviceControls, schedule, scheduleReplies };
