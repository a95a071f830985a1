// Folds a fetched list into the places that the user has. An import is a merge into nothing.
import { categoryOfList, categoryOfPlace } from './category';
import { countryAt } from './country';
import { matchPlaces } from './matchPlaces';

/** The same object when nothing changes, so that storage rewrites and screens redraw only what did. */
const withChanges = (place, changes) =>
  Object.keys(changes).every((key) => place[key] === changes[key]) ? place : { ...place, ...changes };

function sourceFields(source, before, listCategory) {
  const isSameSpot = before?.latitude === source.lat && before.longitude === source.lng;
  const isSameKind = before?.name === source.name && before.rawType === source.rawType;
  return {
    externalId: source.externalId,
    name: source.name,
    address: source.address,
    latitude: source.lat,
    longitude: source.lng,
    mapsUrl: source.mapsUrl,
    rawType: source.rawType,
    category: isSameKind ? before.category : (categoryOfPlace(source) ?? listCategory ?? 'other'),
    countryCode: isSameSpot ? before.countryCode : countryAt(source.lat, source.lng),
  };
}

/**
 * @param {{list: {id: string, name: string}, places: import('./records').Place[], tombstones: object[]}} stored
 * @param {import('./records').FetchedList} fetched
 * @param {{time: string, takeId: () => string}} stamps for the places that are new
 * @returns the list's places, the new ones last, and its tombstones
 */
export function mergePlaces({ list, places, tombstones }, fetched, { time, takeId }) {
  const listCategory = categoryOfList(list.name) ?? categoryOfList(fetched.name, fetched.emoji);
  const matches = matchPlaces([...places, ...tombstones], fetched.places);
  const sourceOf = new Map(matches.map((place, index) => [place, fetched.places[index]]));
  // A row that is missing or unusable could be any place, so only a whole reply shows that one was removed.
  const isWhole = fetched.missingCount === 0 && fetched.unusableCount === 0;

  const kept = places.map((place) => {
    const source = sourceOf.get(place);
    if (source) return withChanges(place, { ...sourceFields(source, place, listCategory), inSource: true });
    return isWhole ? withChanges(place, { inSource: false }) : place;
  });
  const added = fetched.places
    .filter((_, index) => !matches[index])
    .map((source) => ({
      id: takeId(),
      listId: list.id,
      ...sourceFields(source, null, listCategory),
      visited: false,
      visitedAt: null,
      lastAlertAt: null,
      inSource: true,
      createdAt: time,
    }));
  // A tombstone follows its source too, or a new id and then a move would bring the place back.
  const followed = tombstones.map((tombstone) => {
    if (!sourceOf.has(tombstone)) return tombstone;
    const { externalId, name, lat, lng } = sourceOf.get(tombstone);
    return withChanges(tombstone, { externalId, name, latitude: lat, longitude: lng });
  });
  return { places: [...kept, ...added], tombstones: followed };
}
