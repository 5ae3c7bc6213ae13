import { createMarchTime, startScheduleApp } from '../../../test/support/scheduleApp';
import { flushPromises } from '../../../test/support/testApp';

function createEvent(title, dayOfMonth, hour) {
  const times = { startAt: createMarchTime(dayOfMonth, hour), endAt: createMarchTime(dayOfMonth, hour + 1) };
  return { id: title, title, location: 'Quayside', color: '#000000', isAllDay: false, ...times };
}

const EVENTS = [createEvent('Audit', 10, 14), createEvent('Oncology', 11, 9), createEvent('Lunch with Inés', 25, 13)];

let app;
beforeEach(async () => {
  app = await startScheduleApp();
});

test.each([
  ['what’s on my calendar', ['Audit', 'Oncology']],
  ['what’s on my calendar tomorrow', ['Oncology']],
  ['am I free tomorrow afternoon', undefined],
  ['when is my next meeting', ['Oncology']],
  ['when is my meeting with Ines', ['Lunch with Inés']],
])('"%s" shows %j', async (text, expectedTitles) => {
  app.phone.calendar.events.set(EVENTS);
  const { kind, body } = await app.submitText(text);
  expect(kind).toBe('answer');
  expect(body?.props.events.map(event => event.title)).toEqual(expectedTitles);
});

test('event text is spoken but never stored', async () => {
  app.phone.calendar.events.set(EVENTS);
  expect((await app.submitTexts('what’s on my calendar', 'repeat that')).speech).toContain('Oncology');
  await flushPromises();
  const storedText = [...app.phone.device.disk].filter(([key]) => key.startsWith('storage/')).join();
  expect(storedText).toContain('Showed events from your calendar.');
  expect(storedText).not.toMatch(/Oncology|Quayside/);
});

test.each([
  [['schedule a meeting on Friday at 1 pm'], createMarchTime(12, 13), createMarchTime(12, 14), false],
  [['schedule a meeting tomorrow from 3 to 5'], createMarchTime(11, 15), createMarchTime(11, 17), false],
  [
    ['schedule a meeting for 30 minutes tomorrow', 'at 10'],
    createMarchTime(11, 10),
    createMarchTime(11, 10, 30),
    false,
  ],
  [['add the fair to my calendar on March 20'], createMarchTime(20, 0), createMarchTime(21, 0), true],
  [['add the fair to my calendar from March 20 to March 22'], createMarchTime(20, 0), createMarchTime(23, 0), true],
])('%j creates an event that Undo removes', async (texts, startAt, endAt, isAllDay) => {
  await app.submitTexts(...texts);
  expect(app.phone.calendar.events.get()).toMatchObject([{ startAt, endAt, isAllDay }]);
  await app.submitText('undo');
  expect(app.phone.calendar.events.get()).toEqual([]);
});

test.each([
  ['schedule a meeting every Monday at 9', 'repeating'],
  ['schedule a meeting yesterday at 9', 'already passed'],
  ['schedule a meeting at 5', 'no calendar', phone => phone.calendar.isWritable.set(false)],
  ['schedule a meeting at 5', 'calendar access', phone => phone.permissions.setStatus('calendar', 'denied')],
])('"%s" is refused with "%s"', async (...[text, explanation, preparePhone]) => {
  preparePhone?.(app.phone);
  expect(await app.submitText(text)).toMatchObject({ kind: 'error', text: expect.stringContaining(explanation) });
  expect(app.phone.calendar.events.get()).toEqual([]);
});

test('creates one event for each listed time', async () => {
  app.phone.calendar.events.set([]);
  await app.submitText('add physio to my calendar tomorrow at 9 and at 5');
  expect(app.phone.calendar.events.get()).toMatchObject(
    [9, 17].map(hour => ({ title: 'Physio', startAt: createMarchTime(11, hour) })),
  );
});
