// Pairs the places of a fresh reply with those that a list already knows, one to one.
import { SAME_PLACE_M } from '../constants/limits';
import { DEGREE_M, metersFrom, RADIANS_PER_DEGREE } from './distance';

const nameKey = (name) => name.normalize('NFC').toLowerCase();

function addTo(groups, key, item) {
  if (groups.has(key)) groups.get(key).push(item);
  else groups.set(key, [item]);
}

// A grid of cells at least 10 m across, so that thousands of "Dropped pin"s are not each compared with all the others.
const CELL_DEG = (2 * SAME_PLACE_M) / DEGREE_M;
const NEIGHBOURS = [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => [north, east]));

function cellKey(latitude, longitude, north = 0, east = 0) {
  const row = Math.floor(latitude / CELL_DEG) + north;
  const columns = Math.max(1, Math.floor((360 * Math.cos(row * CELL_DEG * RADIANS_PER_DEGREE)) / CELL_DEG));
  return `${row}:${(Math.floor(((longitude + 180) / 360) * columns) + east + columns) % columns}`;
}

/**
 * @param {import('./records').Tombstone[]} known the list's places, and the tombstones of its deleted ones
 * @param {import('./records').FetchedList['places']} fetched
 * @returns for each fetched place, the known one that it is, or undefined
 */
export function matchPlaces(known, fetched) {
  const matches = new Array(fetched.length).fill(undefined);
  const free = new Set(known);
  const pair = (index, place) => {
    matches[index] = place;
    free.delete(place);
  };

  function pairEqual(keyOf) {
    const groups = new Map();
    for (const place of [...free].reverse()) addTo(groups, keyOf(place, place.latitude, place.longitude), place);
    groups.delete(null);
    fetched.forEach((source, index) => {
      if (!matches[index]) pair(index, groups.get(keyOf(source, source.lat, source.lng))?.pop());
    });
  }

  function pairNear() {
    const cellsByName = new Map([...free].map((place) => [nameKey(place.name), new Map()]));
    for (const place of free) {
      addTo(cellsByName.get(nameKey(place.name)), cellKey(place.latitude, place.longitude), place);
    }
    fetched.forEach(({ name, lat, lng }, index) => {
      const cells = matches[index] ? undefined : cellsByName.get(nameKey(name));
      if (!cells) return;
      const [nearest] = NEIGHBOURS.flatMap(([north, east]) => cells.get(cellKey(lat, lng, north, east)) ?? [])
        .filter((place) => free.has(place) && metersFrom(place, lat, lng) <= SAME_PLACE_M)
        .sort((a, b) => metersFrom(a, lat, lng) - metersFrom(b, lat, lng));
      pair(index, nearest);
    });
  }

  // Surest first, so that a near twin cannot take the partner of an exact match.
  pairEqual((place) => place.externalId);
  pairEqual((place, latitude, longitude) => `${latitude},${longitude},${nameKey(place.name)}`);
  pairNear();
  return matches;
}
