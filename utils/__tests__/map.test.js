import { inventPlaces } from '../../dev/geometry';
import { at, HOME } from '../../test/support/world';
import { frameAround, usefulFrame } from '../mapFrames';
import { clusterPlaces } from '../mapMarkers';

const WIDTH_DP = 390;
const isInside = (frame, point) =>
  Math.abs(point.latitude - frame.latitude) <= frame.latitudeDelta / 2 &&
  Math.abs(point.longitude - frame.longitude) <= frame.longitudeDelta / 2;
/** A phone's map is about twice as tall as it is wide. */
const onPhone = (frame) => ({ ...frame, latitudeDelta: frame.longitudeDelta * 1.35 });

describe('10,000 places', () => {
  const places = inventPlaces({ seed: 3, centre: HOME, spreadMeters: 8000, count: 10_000 }).map(
    ({ name, lat, lng }, index) => ({
      id: String(index),
      name,
      ...(index < 3 ? HOME : { latitude: lat, longitude: lng }),
    }),
  );
  const lists = [{ themeColor: '#FF9800', places }];
  const clusters = clusterPlaces(lists);

  test('never need more than a few hundred markers', () => {
    for (let meters = 100; meters < 100_000; meters *= 1.2) {
      expect(clusters.markersIn(lists, onPhone(frameAround(HOME, meters)), WIDTH_DP).length).toBeLessThan(400);
    }
  });

  test.each([0, 17, 5000, 9999])('let place %i be reached by tapping clusters', (index) => {
    const placesOf = (marker) => (marker.place ? [marker.place] : clusters.placesIn(lists, marker));
    let marker;
    let frame = frameAround(HOME, 60_000);
    for (let taps = 0; frame && taps < 15; taps += 1) {
      marker = clusters
        .markersIn(lists, onPhone(frame), WIDTH_DP)
        .find((shown) => placesOf(shown).includes(places[index]));
      frame = marker.place ? null : clusters.frameToSplit(marker, WIDTH_DP);
    }
    expect(frame).toBeNull();
    expect(placesOf(marker).length).toBeLessThan(10);
  });
});

describe('the first frame', () => {
  const tokyo = { latitude: 35.68, longitude: 139.76 };

  test('holds the user and the places in town, not those abroad', () => {
    const frame = usefulFrame([tokyo, at(3000), at(0, 2000)], HOME);
    expect([HOME, at(3000), at(0, 2000), tokyo].map((point) => isInside(frame, point))).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  test('holds the nearest bunch when none is in town, and the first with no position', () => {
    expect(isInside(usefulFrame([tokyo, at(200_000)], HOME), at(200_000))).toBe(true);
    expect(isInside(usefulFrame([tokyo, at(200_000)], null), tokyo)).toBe(true);
  });

  test('stays small across the date line', () => {
    const islands = [179.9, -179.9].map((longitude) => ({ latitude: -17, longitude }));
    expect(usefulFrame(islands, null).longitudeDelta).toBeLessThan(1);
  });
});
