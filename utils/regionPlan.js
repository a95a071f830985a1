// Chooses the regions that the phone watches, and says when the registered ones must be replaced.
import { LOCATION_CHANGE_M, REGION_LIMITS, ZONE_ID, ZONE_MAX_M, ZONE_MIN_M } from '../constants/monitoring';
import { isEnteredIn } from './alertRules';
import { metersBetween } from './distance';

/**
 * @typedef {{placeId: string, latitude: number, longitude: number, radiusMeters: number}} MonitoredRegion
 * @typedef {import('./fixes').Fix & {isGood: boolean}} Origin The position that a plan is drawn around.
 *
 * @typedef {object} Plan
 * @property {Origin | null} origin
 * @property {number} zoneMeters
 * @property {number[]} placeIds
 */

/** How many places get a region: the cap, less one for the recompute zone. */
export const slotsOn = (platform) => REGION_LIMITS[platform].cap - 1;

/**
 * @param {object} input
 * @param {import('./pins').Pin[]} input.pins nearest first, with more not yet entered than there are slots
 * @param {Map<number, import('./alertRules').Mark>} input.marks
 * @param {Origin | null} input.origin
 * @returns {{plan: Plan, regions: MonitoredRegion[]}}
 */
export function planRegions({ pins, marks, origin, radiusMeters, platform }) {
  const slots = slotsOn(platform);
  // The widest zone whose Exit still comes before the user can reach this place's circle.
  const zoneShortOf = (pin) => pin.distance - radiusMeters - REGION_LIMITS[platform].lateExitMeters;
  const isEntered = (pin) => isEnteredIn(marks, pin.id) || (origin?.isGood && pin.distance <= radiusMeters);

  // Places that could be reached before the full zone reports its Exit are served first. When all the places nearby
  // fit, that changes nothing and these are simply the nearest.
  const urgent = pins.filter((pin) => !isEntered(pin) && zoneShortOf(pin) < ZONE_MAX_M);
  const chosen = new Set([...new Set([...urgent, ...pins])].slice(0, slots));
  const watched = pins.filter((pin) => chosen.has(pin));

  const firstLeftOut = urgent[slots];
  const smallest = Math.max(ZONE_MIN_M, origin && !origin.isGood ? Math.ceil(origin.accuracy) : 0);
  const zoneMeters = Math.max(smallest, firstLeftOut ? Math.floor(zoneShortOf(firstLeftOut)) : ZONE_MAX_M);

  const regionAt = (placeId, { latitude, longitude }, meters) => ({
    placeId,
    latitude,
    longitude,
    radiusMeters: meters,
  });
  const regions = watched.map((pin) => regionAt(String(pin.id), pin, radiusMeters));
  if (origin) regions.push(regionAt(ZONE_ID, origin, zoneMeters));
  return { plan: { origin, zoneMeters, placeIds: watched.map((pin) => pin.id) }, regions };
}

/**
 * Whether movement calls for `next` in place of the registered `plan`.
 * @param {Plan} plan
 * @param {Plan} next drawn around a new fix
 * @param {boolean} hasCrossings whether this wake entered or left a place
 */
export function isPlanOutdated(plan, next, hasCrossings) {
  if (!plan.origin) return true;
  const moved = metersBetween(plan.origin, next.origin);
  // Every registration is answered with a replay. If the noise in its fix could reorder the places, that would loop.
  const noise = Math.max(ZONE_MIN_M, Math.min(plan.origin.accuracy, next.origin.accuracy, plan.zoneMeters));
  const isSharper = next.origin.isGood && !plan.origin.isGood;
  if (moved < noise && !hasCrossings && !isSharper) return false;

  const registered = new Set(plan.placeIds);
  return (
    moved >= Math.max(noise, Math.min(plan.zoneMeters, LOCATION_CHANGE_M)) ||
    next.placeIds.some((id) => !registered.has(id)) ||
    // Moving changes the zone's size by at most the distance moved. More than that, and another place limits it.
    Math.abs(next.zoneMeters - plan.zoneMeters) > moved + 1
  );
}
