import type { NetworkService } from '../../../src/services/core/network';
import { convertToAsync, type FakeDevice, type FakeState } from '../device';

export interface FakeNetwork extends NetworkService {
  isOnline: FakeState<boolean>;
}

/** Sends real requests to `backendUrl`. Without one, the phone is offline. */
export function createFakeNetwork(device: FakeDevice, backendUrl?: string): FakeNetwork {
  const isOnline = device.createDurableState('isOnline', backendUrl !== undefined);
  return {
    isOnline,
    backendUrl: backendUrl ?? '',
    async fetch(url, init) {
      device.logCall('network.fetch', { method: init.method, url, body: init.body });
      if (!isOnline.get()) throw new TypeError('Network request failed');
      return await fetch(url, init);
    },
    checkOnline: convertToAsync(isOnline.get),
    onOnlineChange: isOnline.subscribe,
  };
}
