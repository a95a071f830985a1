import { CATEGORIES } from '../constants/categories';

/** The most frequent value of a field, null aside. A tie goes to the one that appears first. */
function commonest(places, field) {
  const counts = new Map();
  for (const place of places) counts.set(place[field], (counts.get(place[field]) ?? 0) + 1);
  counts.delete(null);
  return [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best), [null, 0])[0];
}

/** The stored fields of a list that follow from its places. */
export function listFieldsFrom(places) {
  const dominantCategory = commonest(places, 'category') ?? 'other';
  return { dominantCategory, themeColor: CATEGORIES[dominantCategory].color, placeCount: places.length };
}

export const topCountryOf = (places) => commonest(places, 'countryCode');

export const visitedCountOf = (places) => places.filter((place) => place.visited).length;
