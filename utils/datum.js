// In mainland China Google's coordinates are GCJ-02, hundreds of metres from the WGS-84 that a phone reports.
import gcoord from 'gcoord';

import { metersBetween } from './distance';

export const DATUM_SHIFT_MAX_M = 1000;

function shift({ latitude, longitude }, from, to) {
  const [x, y] = gcoord.transform([longitude, latitude], from, to);
  return { latitude: y, longitude: x };
}

/** Where a phone says that it is when it stands at this place. */
export const gpsPointOf = (place) => (place.countryCode === 'CN' ? shift(place, gcoord.GCJ02, gcoord.WGS84) : place);

/** Where to draw the phone's position on Google's map of the given country. */
export const mapPointOf = (fix, countryCode) => (countryCode === 'CN' ? shift(fix, gcoord.WGS84, gcoord.GCJ02) : fix);

export const metersToPlace = (fix, place) => metersBetween(fix, gpsPointOf(place));
