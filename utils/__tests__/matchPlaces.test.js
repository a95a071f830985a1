import * as fc from 'fast-check';

import { stepFrom } from '../../dev/geometry';
import { SEEDED, spot } from '../../test/support/world';
import { matchPlaces } from '../matchPlaces';

const place = (externalId, north, name = 'Twin') => spot(name, north, 0, { externalId });
const indexesOf = (known, fetched) => {
  const stored = known.map((item) => ({ ...item, latitude: item.lat, longitude: item.lng }));
  return matchPlaces(stored, fetched).map((match) => stored.indexOf(match));
};

test.each([
  ['an id, however far it moved', [place('a', 0)], [place('a', 5000, 'Renamed')], [0]],
  ['a name in another case within 10 m', [place('a', 0)], [place('b', 9, 'TWIN')], [0]],
  ['no name at 11 m', [place(null, 0)], [place(null, 11)], [-1]],
  ['no other name on the spot', [place(null, 0)], [place(null, 0, 'Other')], [-1]],
  ['ids before a nearer twin', [place('a', 0)], [place('b', 0), place('a', 1)], [-1, 0]],
  ['the pin that stayed before a new neighbour', [place(null, 0)], [place(null, 5), place(null, 0)], [-1, 0]],
  [
    'identical pins one to one',
    [place(null, 0), place(null, 0)],
    [place(null, 0), place(null, 0), place(null, 0)],
    [0, 1, -1],
  ],
])('matches %s', (_, known, fetched, expected) => expect(indexesOf(known, fetched)).toEqual(expected));

test('the 10 m rule holds anywhere on Earth, in any direction', () => {
  const number = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
  const property = fc.property(
    number(85),
    number(179),
    number(4),
    fc.constantFrom(9.9, 10.1),
    (latitude, longitude, heading, meters) => {
      const pinAt = (point) => ({ externalId: null, name: 'Pin', lat: point.latitude, lng: point.longitude });
      const here = { latitude, longitude };
      expect(indexesOf([pinAt(here)], [pinAt(stepFrom(here, heading, meters))])).toEqual([meters < 10 ? 0 : -1]);
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 1000 });
});
