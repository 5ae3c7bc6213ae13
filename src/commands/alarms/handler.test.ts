import { createMarchTime, startScheduleApp } from '../../../test/support/scheduleApp';

const DAILY_ALARM = 'set an alarm for 7 am every day';

let app;
beforeEach(async () => {
  app = await startScheduleApp();
});

test('asks for the time until it has one, and does not duplicate an alarm', async () => {
  expect(await app.submitTexts('set an alarm', 'tomorrow')).toMatchObject({ kind: 'question', text: 'At what time?' });
  await app.submitTexts('6:45', 'wake me up at 6:45');
  expect(app.listPendingTimes()).toEqual([createMarchTime(11, 6, 45)]);
});

test.each([
  ['set an alarm every month at 9', 'only repeat'],
  ['set an alarm every 2 hours', 'only repeat'],
  ['set an alarm for today at 8 am', 'already passed'],
  ['set an alarm for February 30 at 9', 'doesn’t exist'],
])('explains why "%s" is not set', async (text, explanation) => {
  expect(await app.submitText(text)).toMatchObject({ kind: 'error', text: expect.stringContaining(explanation) });
  expect(app.listItems()).toEqual([]);
});

test.each([
  [['cancel my alarm for tomorrow'], [12, 13, 14]],
  [['cancel my alarm for Saturday'], [11, 12, 14]],
  [['skip my 7 am alarm'], [12, 13, 14]],
  [['cancel my next alarm'], [12, 13, 14]],
  [
    ['skip my next alarm', 'undo'],
    [11, 12, 13],
  ],
  [['stop the alarm'], [11, 12, 13]],
  [['stop the alarm', 'yes'], []],
  [['cancel my 7 pm alarm'], [11, 12, 13]],
  [['cancel my morning alarm'], []],
])('after %j, a daily alarm next rings on days %j', async (texts, expectedDays) => {
  await app.submitTexts(DAILY_ALARM, ...texts);
  expect(app.listPendingTimes()).toEqual(expectedDays.map(day => createMarchTime(day, 7)));
});

test.each(['stop', 'stop the alarm', 'cancel the alarm', 'turn off my 7 am alarm', 'stop the music'])(
  '"%s" silences a ringing alarm and keeps the series',
  async text => {
    await app.submitText(DAILY_ALARM);
    await app.setNow(createMarchTime(11, 7));
    await app.submitText(text);
    expect(app.listDisplayedAlerts()).toEqual([]);
    expect(app.listPendingTimes()[0]).toBe(createMarchTime(12, 7));
  },
);

test.each([
  [['change my alarm to 8'], [8, 8, 8]],
  [['change my 9 am alarm to 8'], [7, 7, 7]],
  [['move my alarm by 30 minutes'], [7, 7, 7]],
  [
    ['move my alarm by 30 minutes', '6'],
    [6, 6, 6],
  ],
  [['change tomorrow’s alarm to 9'], [9, 7, 7]],
  [['move my 7 am alarm to Friday at 10'], [7, 10, 7]],
  [
    ['move my 7 am alarm to Friday at 10', 'undo'],
    [7, 7, 7],
  ],
])('after %j, a daily alarm rings at hours %j', async (texts, expectedHours) => {
  await app.submitTexts(DAILY_ALARM, ...texts);
  expect(app.listPendingTimes().slice(0, 3)).toEqual(
    expectedHours.map((hour, index) => createMarchTime(11 + index, hour)),
  );
});

test('snoozes only an alarm that has fired', async () => {
  expect((await app.submitTexts('wake me up at 7', 'snooze')).text).toBe('Nothing is ringing right now.');
  await app.setNow(createMarchTime(11, 7));
  expect(await app.submitText('snooze for 13 hours')).toMatchObject({ kind: 'error' });
  await app.submitText('snooze for 4 minutes');
  expect(app.listPendingTimes()).toEqual([createMarchTime(11, 7, 4)]);
});

test('switches a named alarm off and on', async () => {
  await app.submitTexts('set a gym alarm for 6 pm on Mondays', 'turn off the gym alarm');
  expect(app.listPendingTimes()).toEqual([]);
  await app.submitText('turn on the gym alarm');
  expect(app.listItems()).toMatchObject([{ state: 'scheduled', dueAt: createMarchTime(15, 18), weekdays: [1] }]);
});

test('lists alarms in Spanish', async () => {
  app = await startScheduleApp({ language: 'es' });
  const result = await app.submitTexts(
    'pon una alarma a las 9 los martes y sábados',
    'despiértame a las seis y media',
    'qué alarmas tengo',
  );
  expect(result.speech).toBe('Tienes 2 alarmas: mañana a las 06:30; los martes y sábados a las 09:00.');
});

test('"make it 8" moves the alarm that was just set', async () => {
  await app.submitTexts('wake me up at 6', 'wake me up at 7', 'no, make it 8');
  expect(app.listPendingTimes()).toEqual([createMarchTime(11, 6), createMarchTime(11, 8)]);
});
