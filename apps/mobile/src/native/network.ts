import type NetInfo from '@react-native-community/netinfo';
import type { Network } from '@waxwing/client/parts';
import type { AppState } from 'react-native';

export function createNetwork(netInfo: typeof NetInfo, appState: typeof AppState): Network {
  // Left alone, NetInfo asks a Google address every minute whether the internet is there.
  netInfo.configure({ reachabilityShouldRun: () => false });

  // iOS does not report a change that happened while the app was suspended.
  appState.addEventListener('change', (state) => {
    if (state === 'active') void netInfo.refresh();
  });

  return {
    watch(listener) {
      let reported: boolean | undefined;
      let stopped = false;
      const unsubscribe = netInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that the client tries.
        const online = isConnected !== false;
        // NetInfo repeats itself, and its first answer comes even after unsubscribing.
        if (stopped || online === reported) return;
        reported = online;
        listener(online);
      });
      return () => {
        stopped = true;
        unsubscribe();
      };
    },
  };
}
