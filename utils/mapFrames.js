// What the map looks at.
import { metersToPlace } from './datum';
import { DEGREE_M, metersBetween, RADIANS_PER_DEGREE } from './distance';
import { nearestFirst } from './placeQueries';

/** @typedef {import('./distance').Point & {latitudeDelta: number, longitudeDelta: number}} Frame */

const WORLD = { latitude: 25, longitude: 0, latitudeDelta: 100, longitudeDelta: 100 };
const CLOSE_UP_M = 500;
const SAME_TOWN_M = 20_000;
const SAME_TRIP_M = 500_000;
const NEIGHBOURS_SHOWN = 15;
const MARGIN = 1.35;
const SHEET_SHIFT = 0.4;

/** @returns {Frame} */
export const frameAround = ({ latitude, longitude }, widthMeters = CLOSE_UP_M) => ({
  latitude,
  longitude,
  latitudeDelta: widthMeters / DEGREE_M,
  longitudeDelta: Math.min(360, widthMeters / (DEGREE_M * Math.cos(latitude * RADIANS_PER_DEGREE))),
});

/** A close-up whose place lies in the middle of what its sheet leaves uncovered. */
export function frameAboveSheet(place) {
  const frame = frameAround(place);
  return { ...frame, latitude: frame.latitude - frame.latitudeDelta * SHEET_SHIFT };
}

const wrapped = (longitude) => ((longitude + 540) % 360) - 180;
const rangeOf = (values) => [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];

function frameOf(points) {
  // Measured from one of the points, so that islands on both sides of the date line stay together.
  const base = points[0].longitude;
  const [south, north] = rangeOf(points.map((point) => point.latitude));
  const [west, east] = rangeOf(points.map((point) => wrapped(point.longitude - base)));
  const least = frameAround({ latitude: (south + north) / 2, longitude: wrapped(base + (west + east) / 2) });
  return {
    ...least,
    latitudeDelta: Math.max(least.latitudeDelta, (north - south) * MARGIN),
    longitudeDelta: Math.max(least.longitudeDelta, (east - west) * MARGIN),
  };
}

/** The user among the places near them, or else the nearest bunch of places: the middle of them all may be an ocean. */
export function usefulFrame(places, fix) {
  if (places.length === 0) return fix ? frameAround(fix) : WORLD;
  const inTown = fix ? places.filter((place) => metersToPlace(fix, place) < SAME_TOWN_M) : [];
  if (inTown.length > 0) return frameOf([fix, ...nearestFirst(inTown, fix).slice(0, NEIGHBOURS_SHOWN)]);
  const [anchor] = fix ? nearestFirst(places, fix) : places;
  return frameOf(places.filter((place) => metersBetween(anchor, place) < SAME_TRIP_M));
}
