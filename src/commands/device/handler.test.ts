import { createInstalledApp } from '../../../dev/fakes/apps';
import { startScheduleApp } from '../../../test/support/scheduleApp';

let app;
beforeEach(async () => {
  app = await startScheduleApp();
});

test.each([
  [['what’s the volume'], 'Media volume is at 50%.'],
  [['volume up'], 'Media volume is at 65%.'],
  [['set the volume to 95', 'volume up'], 'Media volume is at 100%.'],
  [['turn the volume down by 1 percent'], 'Media volume is at 45%.'],
  [['volume up by 2'], 'Media volume is at 70%.'],
  [['turn the volume all the way up'], 'Media volume is at 100%.'],
  [['turn the volume up by 10'], 'Media volume is at 60%.'],
  [['turn the volume down to 10'], 'Media volume is at 10%.'],
  [['set the volume to 7'], 'Media volume is at 70%.'],
  [['set the volume to 1 percent'], 'Media volume is at 5%.'],
  [['set the volume', '70'], 'Media volume is at 70%.'],
  [['set the volume to 150'], 'The volume goes from 0 to 100.'],
  [['mute'], 'Media volume is muted.'],
  [['mute', 'unmute'], 'Media volume is at 50%.'],
  [['set the volume to 0', 'unmute'], 'Media volume is at 30%.'],
  [['mute the alarm volume'], 'Alarm volume is at 14%.'],
  [['how much battery is left'], 'The battery is at 82%.'],
])('%j replies "%s"', async (texts, expectedText) => {
  expect((await app.submitTexts(...texts)).text).toBe(expectedText);
});

test('explains a volume change that Android refuses', async () => {
  app.phone.deviceControls.setMuted = () => Promise.reject(new Error('SecurityException'));
  expect((await app.submitText('mute')).text).toContain('Do Not Disturb');
});

test('presses media keys', async () => {
  await app.submitTexts('pause the music', 'next song');
  expect(app.listCalls('deviceControls.pressMediaKey')).toEqual(['pause', 'next']);
});

test('sets and toggles the flashlight, or says that there is none', async () => {
  await app.submitTexts('turn on the flashlight', 'flashlight');
  expect(app.listCalls('deviceControls.setFlashlight')).toEqual([true, false]);
  app.phone.deviceControls.flashlight.set('missing');
  expect((await app.submitText('turn on the flashlight')).text).toBe('This phone has no flashlight.');
});

test('says that weather is unavailable, and offers an installed weather app', async () => {
  app = await startScheduleApp({
    preparePhone: ({ apps }) => apps.installedApps.set([createInstalledApp('org.example.tiempo', 'Tiempo')]),
  });
  expect(await app.submitText('will it rain tomorrow')).toMatchObject({
    text: expect.stringContaining('Weather is unavailable'),
    actions: [{ label: 'Open Tiempo' }],
  });
});
