import * as fc from 'fast-check';

import { SEEDED } from '../../test/support/world';
import { metersBetween } from '../distance';
import { packPins, surveyPins } from '../pins';

test('distance is the haversine on a 6,371 km sphere, across the date line too', () => {
  expect(metersBetween({ latitude: 0, longitude: 0 }, { latitude: 90, longitude: 0 })).toBeCloseTo(10_007_543.4, 1);
  expect(metersBetween({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 })).toBeCloseTo(
    111_194.9,
    1,
  );
});

test('the survey finds what sorting every place would', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
  const point = fc.record({ latitude: degrees(90), longitude: degrees(180) });
  const property = fc.property(
    fc.array(point, { maxLength: 120, size: 'max' }),
    point,
    fc.nat(3e6),
    (points, origin, withinMeters) => {
      const places = points.map((place, id) => ({
        ...place,
        id,
        visited: id % 7 === 0,
        distance: metersBetween(origin, place),
      }));
      const ids = new Set([3, 7, 50]);
      const sorted = places.filter((place) => !place.visited).sort((a, b) => a.distance - b.distance);
      const tooFar = sorted.filter((place) => place.distance > withinMeters && !ids.has(place.id)).slice(5);

      const found = surveyPins(packPins(places), origin, { withinMeters, ids, extraCount: 5 });
      expect(found.map((pin) => pin.id)).toEqual(
        sorted.filter((place) => !tooFar.includes(place)).map((place) => place.id),
      );
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 200 });
});
