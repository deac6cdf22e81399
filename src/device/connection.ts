/** Tells the query cache when the phone is online and when the app is in front. */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from './serverAddress';

export function watchConnection(): void {
  // By default the library probes a Google host.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async ({ status }) => status === 200,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
