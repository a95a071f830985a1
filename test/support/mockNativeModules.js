// Mocks of the native packages behind the real adapters, with the result shapes and rejections of their source.
import { createMemoryStorage } from '../../dev/phone/createMemoryStorage';
import { HOME } from './world';

export const GRANTED = { granted: true, status: 'granted', canAskAgain: true };
export const REFUSED = { granted: false, status: 'denied', canAskAgain: false };

export const locationAt = (point, accuracy = 25, timestamp = Date.now()) => ({
  coords: { ...point, accuracy },
  timestamp,
});

/** Starts a new process: what is required afterwards is loaded afresh, against these mocks. */
export function mockNativeModules({
  platform = 'ios',
  disk = new Map(),
  registered = new Set(),
  appState = 'background',
} = {}) {
  const answering = (value) => jest.fn(async () => value);
  const subscribing = () => jest.fn(() => ({ remove() {} }));
  const registering = () => jest.fn(async (name) => void registered.add(name));
  const tasks = new Map();

  const Location = {
    Accuracy: { Low: 2, Balanced: 3 },
    GeofencingEventType: { Enter: 1, Exit: 2 },
    getForegroundPermissionsAsync: answering(GRANTED),
    getBackgroundPermissionsAsync: answering(GRANTED),
    hasServicesEnabledAsync: answering(true),
    getLastKnownPositionAsync: answering(null),
    getCurrentPositionAsync: jest.fn(async () => locationAt(HOME)),
    watchPositionAsync: answering({ remove() {} }),
    startGeofencingAsync: registering(),
    startLocationUpdatesAsync: registering(),
  };
  const TaskManager = {
    defineTask: (name, run) => tasks.set(name, run),
    isTaskRegisteredAsync: async (name) => registered.has(name),
    unregisterTaskAsync: async (name) => registered.delete(name) || Promise.reject(new Error('Task not found')),
  };
  const Notifications = {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: answering({ importance: 6 }),
    getPermissionsAsync: answering(GRANTED),
    scheduleNotificationAsync: answering('id'),
    dismissAllNotificationsAsync: answering(),
    addNotificationResponseReceivedListener: subscribing(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  };
  const NetInfo = { configure: jest.fn(), addEventListener: jest.fn(() => () => {}) };
  const Linking = { canOpenURL: answering(true), openSettings: answering(), sendIntent: answering() };

  jest.resetModules();
  jest.doMock('expo-location', () => Location);
  jest.doMock('expo-task-manager', () => TaskManager);
  jest.doMock('expo-notifications', () => Notifications);
  jest.doMock('expo-linking', () => Linking);
  jest.doMock('@react-native-community/netinfo', () => NetInfo);
  jest.doMock('@react-native-async-storage/async-storage', () => createMemoryStorage(disk));

  const { AppState, Platform } = require('react-native');
  Platform.OS = platform;
  AppState.currentState = appState;
  const setAppState = (state) => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));

  return { Location, Notifications, NetInfo, Linking, tasks, registered, disk, setAppState };
}
