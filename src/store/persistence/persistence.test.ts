import * as z from 'zod';
import { createFakePhone } from '../../../dev/fakes';
import { flushPromises, startTestApp } from '../../../test/support/testApp';
import { selectIsOnboardingComplete } from '../onboarding/slice';
import { selectSettings, settingsChanged } from '../settings/slice';
import { selectToast } from '../toasts/slice';
import { QUARANTINE_PARTITION, readRecords } from './recordStorage';
import { selectLoadStatus } from './slice';

describe('persistence', () => {
  it('restores a changed value after a restart', async () => {
    const app = await startTestApp();
    await app.dispatch(settingsChanged({ language: 'es', readAloud: false }));
    expect((await app.restartApp()).select(selectSettings)).toMatchObject({ language: 'es', readAloud: false });
  });

  it('starts in the system language with an unchanged default', async () => {
    const app = await startTestApp({ language: 'es' });
    expect(app.select(selectSettings)).toMatchObject({ language: 'es', updatedAt: 0 });
  });

  it.each([
    ['truncated JSON', '{"version":1,"data":{"langu'],
    ['a wrong shape', '{"version":1,"data":{"language":"fr"}}'],
    ['a newer version', '{"version":99,"data":{}}'],
  ])('quarantines a record with %s and starts with defaults', async (_description, json) => {
    const app = await startTestApp({ preparePhone: phone => phone.storage.setItems('values', { settings: json }) });
    await app.dispatch(settingsChanged({ readAloud: false }));
    const quarantinedItems = await app.phone.storage.getItems(QUARANTINE_PARTITION, await app.listQuarantinedKeys());
    expect(Object.values(quarantinedItems)).toEqual([json]);
    expect(app.select(selectSettings).language).toBe('en');
  });

  it('reads all start-up values at once, and loads them although another one fails', async () => {
    const { phone, select } = await startTestApp({
      async preparePhone({ storage }) {
        await storage.setItems('values', { settings: '{', isOnboardingComplete: '{"version":1,"data":true}' });
        storage.failure.set('write');
        jest.spyOn(storage, 'getItems');
      },
    });
    const expectedKeys = expect.arrayContaining(['settings', 'isOnboardingComplete', 'appCache']);
    expect(phone.storage.getItems).toHaveBeenCalledWith('values', expectedKeys);
    expect(select(selectLoadStatus, 'settings')).toBe('failed');
    expect(select(selectIsOnboardingComplete)).toBe(true);
  });

  it('writes nothing over data that it could not read', async () => {
    const firstApp = await startTestApp();
    await firstApp.dispatch(settingsChanged({ language: 'es' }));
    const app = await startTestApp({
      disk: firstApp.phone.device.disk,
      preparePhone: phone => phone.storage.failure.set('read'),
    });
    expect(app.select(selectToast).text).toContain('couldn’t read');
    await app.dispatch(settingsChanged({ readAloud: false }));
    app.phone.storage.failure.set('none');
    expect((await app.restartApp()).select(selectSettings).language).toBe('es');
  });

  it('reports a failed write and saves on the retry', async () => {
    const app = await startTestApp();
    app.phone.storage.failure.set('write');
    await app.dispatch(settingsChanged({ theme: 'dark' }));
    expect(app.select(selectToast).text).toContain('aren’t saved yet');
    app.phone.storage.failure.set('none');
    app.phone.clock.advanceBy(5_000);
    await flushPromises();
    expect((await startTestApp({ disk: app.phone.device.disk })).select(selectSettings).theme).toBe('dark');
  });

  it('applies the migrations after a record’s version, in order', async () => {
    const phone = createFakePhone();
    await phone.storage.setItems('counts', { first: '{"version":1,"data":"4"}', second: '{"version":2,"data":5}' });
    const format = { schema: z.object({ count: z.number() }), migrations: [Number, count => ({ count })] };
    expect(Object.fromEntries(await readRecords(phone, 'counts', ['first', 'second', 'absent'], format))).toEqual({
      first: { count: 4 },
      second: { count: 5 },
    });
  });
});
