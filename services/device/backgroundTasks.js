import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { toFix } from './getFix';

// The phone stores these names. A new name would orphan the registrations of installed apps.
export const REGION_TASK = 'pinnear-geofence';
export const MOVE_TASK = 'pinnear-location';

function regionEventOf({ data, error }) {
  if (error || !data?.region) return { type: 'error' };
  const { eventType, region } = data;
  // iOS reports "unknown" as an Exit. That is harmless: an Exit only ever prompts a look at the position.
  const type = eventType === Location.GeofencingEventType.Enter ? 'enter' : 'exit';
  return { type, placeId: region.identifier, radiusMeters: region.radius };
}

const moveEventOf = ({ data }) => ({ type: 'move', fix: toFix(data?.locations?.at(-1)) });

/** @param {(event: import('../adapters').WakeEvent) => Promise<void>} wake the phone waits for its promise */
export function defineBackgroundTasks(wake) {
  TaskManager.defineTask(REGION_TASK, (body) => wake(regionEventOf(body)));
  TaskManager.defineTask(MOVE_TASK, (body) => wake(moveEventOf(body)));
}
