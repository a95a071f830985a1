import { filterPlaces } from '../placeQueries';
import { ageLabel, countOf, distanceLabel } from '../text';

test('distances round to 10 m, then to tenths of a kilometre', () => {
  expect([0, 144, 994, 996, 1250, 1_234_560].map(distanceLabel)).toEqual([
    '10 m',
    '140 m',
    '990 m',
    '1.0 km',
    '1.3 km',
    '1,234.6 km',
  ]);
});

test('counts agree with their noun', () => {
  expect([0, 1, 10_000].map((count) => countOf(count, 'place'))).toEqual(['0 places', '1 place', '10,000 places']);
});

test('ages read in their largest unit', () => {
  const labels = [-5, 59, 60, 7200, 90_000].map((seconds) => ageLabel('1970-01-01T00:00:00Z', seconds * 1000));
  expect(labels).toEqual(['just now', 'just now', '1 minute ago', '2 hours ago', '1 day ago']);
});

test.each([
  ['CAFE', 'Café de Flore'],
  [' flore  café', 'Café de Flore'],
  ['strasse', 'Torstraße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ['harry’s', "Harry's (bar)"],
  ['(', "Harry's (bar)"],
  ['ﾗｰﾒﾝ', 'ラーメン屋'],
])('searching for "%s" finds %s', (query, name) => {
  const places = ['Café de Flore', 'Torstraße', 'Łódź', 'İstanbul', "Harry's (bar)", 'ラーメン屋'].map((text) => ({
    name: text,
  }));
  expect(filterPlaces(places, 'all', query)).toEqual([{ name }]);
});
