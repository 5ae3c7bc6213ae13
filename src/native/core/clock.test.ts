import { createClockService } from './clock';

function createNativeSystem() {
  const listeners = new Set();
  const nativeSystem = {
    systemTimeZone: 'Europe/Madrid',
    cachedTimeZone: 'Europe/Madrid',
    getTimeZone: () => nativeSystem.systemTimeZone,
    resetTimeZoneCache: jest.fn(() => {
      nativeSystem.cachedTimeZone = nativeSystem.systemTimeZone;
      return true;
    }),
    onClockChange(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitClockChange: () => listeners.forEach(listener => listener()),
  };
  return nativeSystem;
}

test('resets the cache of the engine before the first listener runs', () => {
  const nativeSystem = createNativeSystem();
  const clock = createClockService(nativeSystem);
  const observedTimeZones = [];
  const unsubscribe = clock.onChange(() => observedTimeZones.push(nativeSystem.cachedTimeZone));
  for (const timeZone of ['Asia/Tokyo', 'Europe/Madrid']) {
    nativeSystem.systemTimeZone = timeZone;
    nativeSystem.emitClockChange();
  }
  unsubscribe();
  nativeSystem.emitClockChange();
  expect(observedTimeZones).toEqual(['Asia/Tokyo', 'Europe/Madrid']);
});

test.each([
  ['before the first read', 0],
  ['while Android defers the broadcast', 1],
])('getTimeZone resets the cache after a change %s', (_description, previousReadCount) => {
  const nativeSystem = createNativeSystem();
  const clock = createClockService(nativeSystem);
  if (previousReadCount > 0) clock.getTimeZone();
  nativeSystem.systemTimeZone = 'America/Lima';
  expect(clock.getTimeZone()).toBe('America/Lima');
  expect(nativeSystem.cachedTimeZone).toBe('America/Lima');
});

test('keeps the cache while the time zone is unchanged', () => {
  const nativeSystem = createNativeSystem();
  const clock = createClockService(nativeSystem);
  clock.onChange(clock.getTimeZone);
  clock.getTimeZone();
  nativeSystem.emitClockChange();
  expect(nativeSystem.resetTimeZoneCache).toHaveBeenCalledTimes(1);
});
