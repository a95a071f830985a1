/** @typedef {{latitude: number, longitude: number}} Point */

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREE_M = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The haversine distance in metres. It takes bare numbers so that a wake can measure pins without unpacking them. */
export function metersFrom(origin, latitude, longitude) {
  const north = Math.sin(((latitude - origin.latitude) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((longitude - origin.longitude) * RADIANS_PER_DEGREE) / 2);
  const squeeze = Math.cos(origin.latitude * RADIANS_PER_DEGREE) * Math.cos(latitude * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(north * north + squeeze * east * east)));
}

export const metersBetween = (a, b) => metersFrom(a, b.latitude, b.longitude);
