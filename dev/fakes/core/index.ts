import type { Language } from '../../../contracts/language';
import type { CoreServices } from '../../../src/services/core';
import { createFakeDevice, type FakeDevice } from '../device';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakeStorage, createFakeTokenStore, type FakeStorage } from './storage';
import { createFakeLogger, createFakeSystem, SAMPLE_LOCALES, type FakeLogger, type FakeSystem } from './system';
import { createFakeWindows, type FakeWindows } from './windows';

export interface FakePhoneOptions {
  backendUrl?: string;
  disk?: Map<string, string>;
  frozenAt?: number;
  /** The system language of a new phone: `en` is en-US and `es` is es-ES. */
  language?: Language;
}

export interface CoreFakes extends CoreServices {
  device: FakeDevice;
  clock: FakeClock;
  logger: FakeLogger;
  network: FakeNetwork;
  permissions: FakePermissions;
  storage: FakeStorage;
  system: FakeSystem;
  windows: FakeWindows;
}

export function createCoreFakes({
  backendUrl,
  disk = new Map(),
  frozenAt,
  language = 'en',
}: FakePhoneOptions): CoreFakes {
  const device = createFakeDevice(disk);
  const windows = createFakeWindows();
  return {
    device,
    clock: createFakeClock(device, frozenAt),
    logger: createFakeLogger(),
    network: createFakeNetwork(device, backendUrl),
    permissions: createFakePermissions(device, windows),
    storage: createFakeStorage(device),
    system: createFakeSystem(device, windows, SAMPLE_LOCALES[language]),
    tokenStore: createFakeTokenStore(device),
    windows,
  };
}
