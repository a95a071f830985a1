import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { LOCATION_CHANGE_M, ZONE_ID } from '../../constants/monitoring';
import { MOVE_TASK, REGION_TASK } from './backgroundTasks';
import { getFix, toFix } from './getFix';

const FOLLOW_STEP_M = 20;

// Only the zone subscribes to Exit: Android runs each event as a job, and has a daily quota of them.
const toExpoRegion = ({ placeId, latitude, longitude, radiusMeters }) => ({
  identifier: placeId,
  latitude,
  longitude,
  radius: radiusMeters,
  notifyOnEnter: placeId !== ZONE_ID,
  notifyOnExit: placeId === ZONE_ID,
});

/** Through the task manager, because expo-location's own stop calls reject once the permission is gone. */
async function stopTask(name) {
  if (await TaskManager.isTaskRegisteredAsync(name)) await TaskManager.unregisterTaskAsync(name);
}

/** @type {import('../adapters').Locator} */
export const locator = {
  async readAccess() {
    const [foreground, background, isSwitchedOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    // `granted` is true with approximate location too, and only the foreground response tells them apart.
    const isPrecise = foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse';
    if (!foreground.granted) return { level: 'none', canAsk: foreground.canAskAgain, isPrecise, isSwitchedOn };
    const level = background.granted ? 'always' : 'foreground';
    return { level, canAsk: background.canAskAgain, isPrecise, isSwitchedOn };
  },

  askForeground: () => Location.requestForegroundPermissionsAsync(),
  askBackground: () => Location.requestBackgroundPermissionsAsync(),
  getFix,

  async followFixes(handler) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.Balanced, distanceInterval: FOLLOW_STEP_M, mayShowUserSettingsDialog: false },
      (location) => handler(toFix(location)),
    );
    return () => subscription.remove();
  },

  async watch(regions) {
    // First, so that a refused registration still has a next wake at which to be retried. Only once, because
    // starting again delivers a fix at once, which is another wake.
    const startingUpdates = TaskManager.isTaskRegisteredAsync(MOVE_TASK).then(
      (isRunning) =>
        isRunning ||
        Location.startLocationUpdatesAsync(MOVE_TASK, {
          accuracy: Location.Accuracy.Low,
          distanceInterval: LOCATION_CHANGE_M,
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: false,
        }),
    );
    await startingUpdates.finally(() => Location.startGeofencingAsync(REGION_TASK, regions.map(toExpoRegion)));
  },

  async stopWatching() {
    await Promise.all([REGION_TASK, MOVE_TASK].map(stopTask));
  },
};
