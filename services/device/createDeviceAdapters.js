import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

import { createNotifier } from './createNotifier';
import { linker } from './linker';
import { locator } from './locator';

const clock = {
  now: () => Date.now(),
  every(ms, handler) {
    const timer = setInterval(handler, ms);
    return () => clearInterval(timer);
  },
};

// "Inactive" is iOS showing a prompt or the control centre over the app, which is still in front.
const presence = {
  isForeground: () => AppState.currentState !== 'background',
  onChange(handler) {
    AppState.addEventListener('change', (state) => state !== 'inactive' && handler(state === 'active'));
  },
};

function createConnectivity() {
  // Left on, NetInfo calls a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { onChange: (handler) => NetInfo.addEventListener((state) => handler(state.isConnected !== false)) };
}

/** @returns {Omit<import('../adapters').Adapters, 'fetchList'>} */
export const createDeviceAdapters = () => ({
  platform: Platform.OS,
  storage: AsyncStorage,
  clock,
  presence,
  connectivity: createConnectivity(),
  locator,
  notifier: createNotifier(),
  linker,
});
