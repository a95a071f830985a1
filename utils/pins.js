// Pins are all that a background wake reads of the places: a flat array of integers, three to a place.
import { gpsPointOf } from './datum';
import { DEGREE_M, metersFrom } from './distance';

/** @typedef {{id: number, latitude: number, longitude: number, distance: number}} Pin */

export const PIN_LENGTH = 3;
const UNITS_PER_DEGREE = 1e7;

/** `[id, latitude, longitude, id, …]` for the unvisited places, in WGS-84. */
export function packPins(places) {
  return places.flatMap((place) => {
    if (place.visited) return [];
    const { latitude, longitude } = gpsPointOf(place);
    return [Number(place.id), Math.round(latitude * UNITS_PER_DEGREE), Math.round(longitude * UNITS_PER_DEGREE)];
  });
}

/**
 * Measures every pin and unpacks the few that matter, nearest first: those within `withinMeters`, those in `ids`, and
 * the nearest `extraCount` of the rest. With no origin every distance is Infinity.
 * @param {number[]} packed
 * @param {import('./distance').Point | null} origin
 * @param {{withinMeters: number, ids: Set<number>, extraCount: number}} wanted
 * @returns {Pin[]}
 */
export function surveyPins(packed, origin, { withinMeters, ids, extraCount }) {
  const byDistance = (a, b) => a.distance - b.distance || a.id - b.id;
  const needed = [];
  let extras = [];
  let cutoff = null;

  for (let at = 0; at < packed.length; at += PIN_LENGTH) {
    const id = packed[at];
    const latitude = packed[at + 1] / UNITS_PER_DEGREE;
    const isWanted = ids.has(id);
    // Latitude alone rules out most pins, which spares the trigonometry.
    if (!isWanted && cutoff !== null && (!origin || Math.abs(latitude - origin.latitude) * DEGREE_M > cutoff)) continue;

    const longitude = packed[at + 2] / UNITS_PER_DEGREE;
    const distance = origin ? metersFrom(origin, latitude, longitude) : Infinity;
    if (isWanted || distance <= withinMeters) {
      needed.push({ id, latitude, longitude, distance });
    } else if (cutoff === null || distance <= cutoff) {
      extras.push({ id, latitude, longitude, distance });
      if (extras.length === 2 * extraCount) {
        extras = extras.sort(byDistance).slice(0, extraCount);
        cutoff = extras[extraCount - 1].distance;
      }
    }
  }
  return needed.concat(extras.sort(byDistance).slice(0, extraCount)).sort(byDistance);
}
