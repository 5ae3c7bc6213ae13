import { selectItems } from '../../src/store/schedule/slice';
import { flushPromises, startTestApp } from './testApp';

export const MINUTE_MS = 60_000;

/** Returns a local time in March 2027, the month of `TEST_NOW`, which is Wednesday the 10th at 14:20. */
export function createMarchTime(dayOfMonth, hour, minute = 0) {
  return new Date(2027, 2, dayOfMonth, hour, minute).getTime();
}

function addScheduleHelpers(app) {
  const { alerts, clock } = app.phone;
  const listDisplayedAlerts = () => alerts.displayedAlerts.get();
  return {
    ...app,
    listDisplayedAlerts,
    listItems: () => app.select(selectItems),
    listPendingTimes: () =>
      alerts.pendingAlerts
        .get()
        .map(alert => alert.displayAt)
        .sort(),
    async setNow(timestamp) {
      clock.setNow(timestamp);
      await flushPromises();
    },
    async respondToAlert(action) {
      alerts.respondToAlert(listDisplayedAlerts().at(-1), action);
      await flushPromises();
    },
    /** Submits each text in order and returns the last result. */
    async submitTexts(...texts) {
      let result;
      for (const text of texts) result = await app.submitText(text);
      return result;
    },
    restartApp: async () => addScheduleHelpers(await app.restartApp()),
  };
}

export async function startScheduleApp(options) {
  return addScheduleHelpers(await startTestApp(options));
}
