// How the two systems watch regions and report movement. The numbers are the phone's own, deliberately not the app's.
import { ZONE_ID } from '../../constants/monitoring';
import { metersBetween } from '../../utils/distance';

export const SYSTEMS = {
  ios: { cap: 20, exitPastMeters: 200, updateGapMs: 300_000 },
  android: { cap: 100, exitPastMeters: 75, updateGapMs: 900_000 },
};
export const SMALLEST_ENTER_M = 100;
const UPDATE_DISTANCE_M = 500;
const UPDATE_ACCURACY_M = 1000;

const enterMetersOf = (region) => Math.max(region.radiusMeters, SMALLEST_ENTER_M);
const wantsExit = (region) => region.placeId === ZONE_ID;
// The app subscribes to Enter for places only, which iOS ignores.
const wantsEnter = (region, platform) => platform === 'ios' || region.placeId !== ZONE_ID;
const eventFor = (type, { placeId, radiusMeters }) => ({ type, placeId, radiusMeters });

export function createGeofences() {
  let regions = [];
  let inside = new Set();
  let lastUpdate = null;

  return {
    replace(next, position) {
      regions = next;
      inside = new Set(next.filter((region) => metersBetween(position, region) <= enterMetersOf(region)));
    },

    startUpdates(position, now) {
      lastUpdate ??= { ...position, at: now };
    },

    stopUpdates() {
      lastUpdate = null;
    },

    /** What the system sends after each registration and each process start. */
    replay: (platform) =>
      regions
        .filter((region) =>
          inside.has(region) ? wantsEnter(region, platform) : platform === 'ios' || wantsExit(region),
        )
        .map((region) => eventFor(inside.has(region) ? 'enter' : 'exit', region)),

    crossingsAt: (position, platform) =>
      regions.flatMap((region) => {
        const pastEdge = metersBetween(position, region) - enterMetersOf(region);
        if (pastEdge <= 0 && !inside.has(region)) {
          inside.add(region);
          return wantsEnter(region, platform) ? [eventFor('enter', region)] : [];
        }
        const hasLeft = pastEdge > SYSTEMS[platform].exitPastMeters && inside.delete(region);
        return hasLeft && wantsExit(region) ? [eventFor('exit', region)] : [];
      }),

    updatesAt(position, platform, now) {
      const isDue =
        lastUpdate &&
        Math.abs(now - lastUpdate.at) >= SYSTEMS[platform].updateGapMs &&
        metersBetween(lastUpdate, position) >= UPDATE_DISTANCE_M;
      if (!isDue) return [];
      lastUpdate = { ...position, at: now };
      return [{ type: 'move', fix: { ...position, accuracy: UPDATE_ACCURACY_M, timestamp: now } }];
    },
  };
}
