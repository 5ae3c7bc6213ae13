import { addEventListener, configure, refresh, type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkService } from '../../services/core/network';

/** `isInternetReachable` is not used: it is false on networks that block Android's probe but reach the backend. */
function isOnline(state: NetInfoState): boolean {
  return state.isConnected === true;
}

export function createNetworkService(backendUrl: string): NetworkService {
  // NetInfo's fallback reachability probe requests a Google URL.
  configure({ reachabilityShouldRun: () => false });
  return {
    backendUrl,
    fetch: (url, init) => fetch(url, init),
    checkOnline: async () => isOnline(await refresh()),
    onOnlineChange(listener) {
      // NetInfo also emits when the signal strength or the connection type changes.
      let wasOnline: boolean | undefined;
      return addEventListener(state => {
        if (isOnline(state) === wasOnline) return;
        wasOnline = isOnline(state);
        listener(wasOnline);
      });
    },
  };
}
