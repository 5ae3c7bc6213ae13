import type { StorageServices } from '../../../src/services/storage';
import type { FakePhone } from '../../fakes';

export function createStorageViews(_phone: FakePhone): Omit<StorageServices, keyof FakePhone> {
  return {};
}
