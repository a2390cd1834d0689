import NetInfo from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import { AppState } from 'react-native';
import { v4 } from 'uuid';
import type { Device } from '@/services/device';
import { apiUrl as builtInApiUrl } from './apiUrl';
import { deviceFiles } from './files';
import { deviceStorage } from './storage';

/** This phone or browser. An entry point whose server is elsewhere passes its address. */
export function createDevice(apiUrl = builtInApiUrl()): Device {
  // Sync finds out for itself whether the server answers. By default NetInfo would ask Google.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    ...deviceStorage,
    ...deviceFiles,
    apiUrl,
    now: () => Date.now(),
    // `randomUUID` is missing from a page that is served over plain HTTP, as on a café's network.
    randomId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
    listen(listener) {
      const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected === false ? 'offline' : 'online'),
      );
      const appState = AppState.addEventListener('change', (state) =>
        listener(state === 'active' ? 'foreground' : 'background'),
      );
      return () => {
        stopNetwork();
        appState.remove();
      };
    },
  };
}
