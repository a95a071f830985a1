import { FIX_FRESH_MS, PHONE_RESOLUTION_M } from '../constants/monitoring';

/** @typedef {{latitude: number, longitude: number, accuracy: number, timestamp: number}} Fix */

/** How far from a place a phone fires its region. */
export const reachOf = (radiusMeters) => Math.max(radiusMeters, PHONE_RESOLUTION_M);

/** Whether the phone's location access lets the app ask for a fix at all. */
export const canLocate = (location) => Boolean(location?.isSwitchedOn) && location.level !== 'none';

/** NaN passes Expo's checks, and would end up as a region's centre. */
export const isUsableFix = (fix) =>
  Boolean(fix) && [fix.latitude, fix.longitude, fix.accuracy, fix.timestamp].every(Number.isFinite);

export const isFreshFix = (fix, now) => Boolean(fix) && Math.abs(now - fix.timestamp) < FIX_FRESH_MS;

/** Only a good fix may raise an alert or veto an Enter. */
export const isGoodFix = (fix, radiusMeters, now) => isFreshFix(fix, now) && fix.accuracy <= reachOf(radiusMeters);

/** The most accurate fresh fix, or else the newest, or null. */
export function bestFix(candidates, now) {
  const usable = candidates.filter(isUsableFix);
  const fresh = usable.filter((fix) => isFreshFix(fix, now)).sort((a, b) => a.accuracy - b.accuracy);
  return fresh[0] ?? usable.sort((a, b) => b.timestamp - a.timestamp)[0] ?? null;
}
