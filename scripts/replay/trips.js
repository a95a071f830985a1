import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { z } from 'zod';

import { createRandom, inventPlaces, stepFrom } from '../../dev/geometry';
import { metersBetween } from '../../utils/distance';
import { latitudeSchema, longitudeSchema } from '../../utils/records';

const tripSchema = z.object({
  places: z.array(z.object({ name: z.string(), lat: latitudeSchema, lng: longitudeSchema })).min(1),
  /** `[second, latitude, longitude]` */
  fixes: z.array(z.tuple([z.number(), latitudeSchema, longitudeSchema])).min(1),
});
/** @typedef {z.infer<typeof tripSchema> & {name: string}} Trip */

/** @returns {Trip} */
export function readTrip(path) {
  try {
    return { name: basename(path, '.json'), ...tripSchema.parse(JSON.parse(readFileSync(path, 'utf8'))) };
  } catch (error) {
    throw new Error(`${path} is not a trip. ${error instanceof z.ZodError ? z.prettifyError(error) : error.message}`);
  }
}

const WAYS = [
  { way: 'walk', metersPerSecond: 1.4 },
  { way: 'cycle', metersPerSecond: 4.5 },
  { way: 'transit', metersPerSecond: 9 },
];
const CITIES = [
  { count: 500, spreadMeters: 6000 },
  { count: 150, spreadMeters: 3000 },
  { count: 1500, spreadMeters: 12_000 },
  { count: 40, spreadMeters: 4000 },
];
const TRIP_SECONDS = 7200;

/**
 * Two hours of wandering through a made-up city, with a fix every 20 to 180 s and up to 50 m of noise.
 * @returns {Trip}
 */
export function generateTrip(seed) {
  const random = createRandom(seed + 1000);
  const { way, metersPerSecond } = WAYS[seed % WAYS.length];
  const city = CITIES[seed % CITIES.length];
  const centre = { latitude: random() * 110 - 50, longitude: random() * 340 - 170 };

  const fixes = [];
  let position = centre;
  let heading = random() * 2 * Math.PI;
  for (let second = 0; second <= TRIP_SECONDS;) {
    const seen = stepFrom(position, random() * 2 * Math.PI, random() * 50);
    fixes.push([second, seen.latitude, seen.longitude]);
    const gap = Math.round(20 + random() * 160);
    heading += random() - 0.5;
    if (metersBetween(centre, stepFrom(position, heading, gap * metersPerSecond)) > city.spreadMeters)
      heading += Math.PI;
    position = stepFrom(position, heading, gap * metersPerSecond);
    second += gap;
  }
  return { name: `generated-${seed}-${way}-${city.count}`, places: inventPlaces({ seed, centre, ...city }), fixes };
}
