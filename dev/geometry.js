// Seeded places and movement for samples, tests and benchmarks.
import { DEGREE_M, RADIANS_PER_DEGREE } from '../utils/distance';

/** The point so many metres north and east of another. */
export const offset = ({ latitude, longitude }, north, east = 0) => ({
  latitude: latitude + north / DEGREE_M,
  longitude: longitude + east / (DEGREE_M * Math.cos(latitude * RADIANS_PER_DEGREE)),
});

export const stepFrom = (point, heading, meters) =>
  offset(point, Math.cos(heading) * meters, Math.sin(heading) * meters);

/** A stand-in for Math.random that repeats for a seed (Park and Miller's generator). */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003 + 12_345) % modulus;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/** Points that bunch into districts, as saved places do, with Google's seven decimals. */
function scatter(random, centre, spreadMeters, count) {
  const around = (point, meters) => stepFrom(point, random() * 2 * Math.PI, meters * random());
  const districts = Array.from({ length: 12 }, () => around(centre, spreadMeters));
  return Array.from({ length: count }, (_, index) => {
    const { latitude, longitude } = around(districts[index % districts.length], spreadMeters / 2);
    return { lat: Number(latitude.toFixed(7)), lng: Number(longitude.toFixed(7)) };
  });
}

const KINDS = ['Café', 'Ramen', 'Bakery', 'Bar', 'Books', 'Sushi', 'Gallery', 'Garden', 'Bistro', 'Hotel', 'Studio'];
const COLOURS = ['Amber', 'Blue', 'Copper', 'Golden', 'Green', 'Indigo', 'Ivory', 'Red', 'Silver'];
const THINGS = ['Crane', 'Fox', 'Heron', 'Lantern', 'Maple', 'Moon', 'Plum', 'Willow'];

/** Made-up places in the shape that dev/google serves. */
export const inventPlaces = ({ seed, centre, spreadMeters, count }) =>
  scatter(createRandom(seed), centre, spreadMeters, count).map((point, index) => ({
    ...point,
    name: [COLOURS, THINGS, KINDS].map((words) => words[index % words.length]).join(' '),
    address: `${index + 1} Example Street`,
    cid: String(10_000_000_000_000_000_000n + BigInt(seed * 1_000_000 + index)),
  }));
