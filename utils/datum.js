// In mainland China Google's coordinates are GCJ-02, hundreds of metres from the WGS-84 that a phone reports.
import gcoord from 'gcoord';

import { metersBetween } from './distance';

// The way back from GCJ-02 is iterative, too slow to repeat for every place at every fix.
const gpsPoints = new WeakMap();

function shift({ latitude, longitude }, from, to) {
  const [x, y] = gcoord.transform([longitude, latitude], from, to);
  return { latitude: y, longitude: x };
}

/** Where a phone says that it is when it stands at this place. */
export function gpsPointOf(place) {
  if (place.countryCode !== 'CN') return place;
  if (!gpsPoints.has(place)) gpsPoints.set(place, shift(place, gcoord.GCJ02, gcoord.WGS84));
  return gpsPoints.get(place);
}

/** Where to draw the phone's position on Google's map of the given country. */
export const mapPointOf = (fix, countryCode) => (countryCode === 'CN' ? shift(fix, gcoord.WGS84, gcoord.GCJ02) : fix);

export const metersToPlace = (fix, place) => metersBetween(fix, gpsPointOf(place));
