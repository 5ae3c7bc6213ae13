import { createMarchTime, startScheduleApp } from '../../../test/support/scheduleApp';

let app;
beforeEach(async () => {
  app = await startScheduleApp();
});

test.each([
  [['remind me at 09:05 to stretch'], createMarchTime(11, 9, 5)],
  [['remind me to stretch', 'in an hour'], createMarchTime(10, 15, 20)],
  [['remind me at 5', 'stretch'], createMarchTime(10, 17)],
  [['remind me next week to stretch', 'Tuesday', '10 am'], createMarchTime(16, 10)],
])('%j sets a reminder', async (texts, dueAt) => {
  await app.submitTexts(...texts);
  expect(app.listItems()).toMatchObject([{ kind: 'reminder', text: 'stretch', state: 'scheduled', dueAt }]);
});

test('refuses a past time before it asks for the text, and a text that is too long', async () => {
  expect(await app.submitText('remind me yesterday at 5')).toMatchObject({ kind: 'error' });
  expect((await app.submitTexts('remind me at 5', 'word '.repeat(70))).text).toContain('too long');
  expect(app.listItems()).toEqual([]);
});

test.each([
  ['to 5', createMarchTime(12, 17)],
  ['to 9', createMarchTime(12, 9)],
  ['to Monday', createMarchTime(15, 16)],
])('moving a reminder %s keeps the rest of its timing', async (phrase, dueAt) => {
  await app.submitTexts('remind me on Friday at 4 about the vet', `move the vet reminder ${phrase}`);
  expect(app.listPendingTimes()).toEqual([dueAt]);
});

describe('with three reminders', () => {
  beforeEach(() =>
    app.submitTexts(
      'remind me every day at 7 pm to feed Ñoño',
      'remind me at 5 pm to call the plumber',
      'remind me tomorrow at 9 to call the vet',
    ),
  );
  const listCancelledTexts = () => app.listItems().flatMap(item => (item.state === 'cancelled' ? item.text : []));

  test('lists the occurrences of a day in order', async () => {
    expect((await app.submitText('what are my reminders for tomorrow')).speech).toMatch(
      /^You have 2 reminders: “call the vet”, tomorrow at 9:00\sAM; “feed Ñoño”, tomorrow at 7:00\sPM\.$/,
    );
  });

  test.each([
    [['delete the reminder about nono'], ['feed Ñoño']],
    [['delete the reminder to call the vet'], ['call the vet']],
    [['delete the reminder to call the bank'], []],
    [['delete a reminder', 'the plumber'], ['call the plumber']],
    [['delete all my reminders', 'no'], []],
    [['cancel my reminders for today', 'yes'], ['call the plumber']],
  ])('%j cancels %j', async (texts, expectedTexts) => {
    await app.submitTexts(...texts);
    expect(listCancelledTexts()).toEqual(expectedTexts);
  });
});

test.each([[['call the vet', 'at 5']], [['call the vet at 5']], [['at 5', 'call the vet']]])(
  'a reminder without text or time takes the answers %j',
  async answers => {
    await app.submitTexts('set a reminder', ...answers);
    expect(app.listItems()).toMatchObject([
      { text: expect.stringMatching(/^call the vet$/i), dueAt: createMarchTime(10, 17) },
    ]);
  },
);

test.each([
  'remind me every day at 8 until Friday to stretch',
  'remind me every day at 8 for a week to stretch',
  'remind me to stretch every day at 8 for the next 5 days',
  'remind me to stretch every day until Friday',
  'wake me at 7 every day next week',
  'remind me every day at 8 to stretch for two weeks',
  'wake me at 7 on weekdays until March 26',
  'wake me at 7 for the next 3 days',
])('refuses the end date in "%s"', async text => {
  expect((await app.submitText(text)).text).toContain('can’t end a repeat');
  expect(app.listItems()).toEqual([]);
});

test.each([
  'wake me at 7 from Monday until Friday',
  'remind me every Sunday at 6 pm to plan for next week',
  'remind me every day at 8 pm to stir until smooth',
  'remind me every day at 8 to stretch for 10 minutes',
  'remind me tomorrow at 9 that the shop is open until Friday',
  'remind me tomorrow at 9 that the trains leave at 10 and at 11',
])('sets one item for "%s"', async text => {
  await app.submitText(text);
  expect(app.listItems()).toHaveLength(1);
});

test.each([
  [['remind me tomorrow at 9 and at 5 to stretch'], [9, 17], 0],
  [['remind me to stretch at 9 am and 1 pm every day'], [9, 13], 7],
  [['remind me tomorrow at 8 am, at 2 pm and at 8 pm to stretch'], [8, 14, 20], 0],
  [['remind me tomorrow at 9 and at 5', 'stretch'], [9, 17], 0],
])('%j sets a reminder for each time, and Undo cancels all', async (texts, hours, weekdayCount) => {
  await app.submitTexts(...texts);
  expect(app.listItems().map(({ text, dueAt, weekdays }) => [text, dueAt, weekdays.length])).toEqual(
    hours.map(hour => ['stretch', createMarchTime(11, hour), weekdayCount]),
  );
  await app.submitText('undo');
  expect(app.listPendingTimes()).toEqual([]);
});

test('splits times and refuses an end date in Spanish', async () => {
  app = await startScheduleApp({ language: 'es' });
  await app.submitText('despiértame a las 7 todos los días durante una semana');
  await app.submitText('recuérdame todos los días a las 8 hasta el viernes estirar');
  await app.submitText('recuérdame mañana a las 9 y a las 5 estirar');
  expect(app.listItems()).toMatchObject([9, 17].map(hour => ({ text: 'estirar', dueAt: createMarchTime(11, hour) })));
});

test('"mejor a las 6" moves the reminder that was just set', async () => {
  app = await startScheduleApp({ language: 'es' });
  await app.submitTexts('recuérdame regar mañana a las 5', 'mejor a las 6');
  expect(app.listPendingTimes()).toEqual([createMarchTime(11, 18)]);
});

test.each([
  ['en', ['remind me on Monday and Thursday at 9 am to repeat the test'], false],
  ['en', ['remind me to run', 'Monday and Thursday', '9 am'], false],
  ['en', ['set an alarm for 9 am on Monday and Thursday'], false],
  ['es', ['recuérdame el lunes y el jueves a las 9 correr'], false],
  ['es', ['pon una alarma para el lunes y el jueves a las 9'], false],
  ['en', ['remind me every Monday and Thursday at 9 am to run'], true],
  ['en', ['remind me on Mondays and Thursdays at 9 am to run'], true],
  ['en', ['wake me at 9 on Monday and Thursday every week'], true],
  ['en', ['set an alarm for 9 am every Monday and Thursday'], true],
  ['en', ['set an alarm for every Monday and Thursday at 9 am'], true],
  ['es', ['pon una alarma a las 9 todos los lunes y jueves'], true],
  ['en', ['set a recurring alarm for 9 am on Monday and Thursday'], true],
  ['es', ['recuérdame los lunes y jueves a las 9 correr'], true],
])('(%s) %j repeats: %s', async (language, texts, isRepeating) => {
  app = await startScheduleApp({ language });
  await app.submitTexts(...texts);
  expect(app.listItems()).toMatchObject(
    (isRepeating ? [11] : [11, 15]).map(day => ({
      dueAt: createMarchTime(day, 9),
      weekdays: isRepeating ? [1, 4] : [],
    })),
  );
});

test('a second time keeps its own day', async () => {
  await app.submitText('set an alarm for 7 am on weekdays and 9 am on Saturday');
  expect(app.listItems()).toMatchObject([
    { dueAt: createMarchTime(11, 7), weekdays: [1, 2, 3, 4, 5] },
    { dueAt: createMarchTime(13, 9), weekdays: [] },
  ]);
});

test.each(['remind me at 5 to call Ana and at 6 to leave', 'remind me to call Ana at 5 and at 6 to leave'])(
  '"%s" gives each time its own text',
  async text => {
    await app.submitText(text);
    expect(app.listItems()).toMatchObject([
      { text: 'call Ana', dueAt: createMarchTime(10, 17) },
      { text: 'leave', dueAt: createMarchTime(10, 18) },
    ]);
  },
);

test('a second day shares the time', async () => {
  await app.submitText('remind me to run tomorrow at 9 and on Friday');
  expect(app.listItems()).toMatchObject([11, 12].map(day => ({ text: 'run', dueAt: createMarchTime(day, 9) })));
});

test.each([
  ['remind me at 5 about Friday’s meeting', 'Friday’s meeting'],
  ["remind me at 5 to prepare Monday's slides", "prepare Monday's slides"],
  ["remind me to pack for tomorrow's trip at 5", "pack for tomorrow's trip"],
])('"%s" keeps the possessive day in its text', async (request, text) => {
  await app.submitText(request);
  expect(app.listItems()).toMatchObject([{ text, dueAt: createMarchTime(10, 17), weekdays: [] }]);
});

test('cancelling "Thursday\'s alarm" keeps the rest of its series', async () => {
  await app.submitTexts('wake me at 7 on weekdays', "cancel Thursday's alarm");
  expect(app.listItems()).toMatchObject([{ state: 'scheduled', dueAt: createMarchTime(12, 7) }]);
});

test.each([
  ['en', 'remind me twice a day to stretch'],
  ['es', 'recuérdame estirar 3 veces al día'],
])('(%s) "%s" is refused instead of being set once', async (language, text) => {
  app = await startScheduleApp({ language });
  expect((await app.submitText(text)).text).toMatch(/only repeat|Solo puedo repetir/);
});
