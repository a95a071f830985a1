// Finding, ordering and filtering places for the screens.
import { gpsPointOf, metersToPlace } from './datum';
import { DEGREE_M } from './distance';
import { foldText } from './text';

const SAME_COUNTRY_M = 50_000;

export function nearestFirst(places, fix) {
  const distances = places.map((place) => metersToPlace(fix, place));
  return [...places.keys()].sort((a, b) => distances[a] - distances[b]).map((index) => places[index]);
}

/** @returns {{place: import('./records').Place, list: object, meters: number} | null} */
function nearestWhere(lists, fix, isWanted) {
  let nearest = null;
  for (const list of lists) {
    for (const place of list.places) {
      // This runs on every fix, and latitude alone rules out most places.
      const isTooFar = Math.abs(gpsPointOf(place).latitude - fix.latitude) * DEGREE_M > nearest?.meters;
      const meters = isTooFar || !isWanted(place) ? Infinity : metersToPlace(fix, place);
      if (meters < (nearest?.meters ?? Infinity)) nearest = { place, list, meters };
    }
  }
  return nearest;
}

export const nearestUnvisited = (lists, fix) => nearestWhere(lists, fix, (place) => !place.visited);

/** The country of the nearest place. It stands in for the user's own, which would mean loading the polygons. */
export function countryAround(lists, fix) {
  const nearest = nearestWhere(lists, fix, () => true);
  return nearest?.meters < SAME_COUNTRY_M ? nearest.place.countryCode : null;
}

/** @returns {{place: import('./records').Place, list: object} | null} */
export function findPlace(lists, placeId) {
  for (const list of placeId ? lists : []) {
    const place = list.places.find(({ id }) => id === placeId);
    if (place) return { place, list };
  }
  return null;
}

const foldedNames = new WeakMap();

function foldedNameOf(place) {
  if (!foldedNames.has(place)) foldedNames.set(place, foldText(place.name));
  return foldedNames.get(place);
}

/**
 * The places whose name holds every word of the query, whatever its case and accents.
 * @param {'all' | 'unvisited' | 'visited'} filter
 */
export function filterPlaces(places, filter, query) {
  const shown = filter === 'all' ? places : places.filter((place) => place.visited === (filter === 'visited'));
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return words.reduce((left, word) => left.filter((place) => foldedNameOf(place).includes(word)), shown);
}
