import { statSync } from 'node:fs';

import { countryAt } from '../country';
import { countryNameOf, flagOf } from '../countryLabel';

test.each([
  ['the Empire State Building', 40.7484, -73.9857, 'US'],
  ['the Rialto', 45.438, 12.3359, 'IT'],
  ['the port of Monaco', 43.735, 7.4235, 'MC'],
  ['the Vatican gardens', 41.9035, 12.4505, 'VA'],
  ['Maseru, inside South Africa', -29.32, 27.5, 'LS'],
  ['San Juan', 18.466, -66.116, 'PR'],
  ['Willemstad', 12.108, -68.933, 'CW'],
  ['Réunion', -20.88, 55.45, 'RE'],
  ['Kowloon', 22.32, 114.17, 'HK'],
  ['Taveuni, east of the date line', -16.8, -179.95, 'FJ'],
  ['the South Atlantic', -30, -20, null],
  ['the North Pole', 90, 180, null],
])('%s', (_, latitude, longitude, code) => expect(countryAt(latitude, longitude)).toBe(code));

test('the polygons stay under 2.5 MB', () => {
  expect(statSync(require.resolve('../../assets/countries.json')).size).toBeLessThan(2_500_000);
});

test('a country shows as its name or flag, and none as a dash', () => {
  expect([countryNameOf('JP'), flagOf('JP'), countryNameOf(null), flagOf(null)]).toEqual(['Japan', '🇯🇵', '—', '—']);
});
