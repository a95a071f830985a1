import { metersBetween } from '../../utils/distance';

const STEP_M = 70;
export const STEP_MS = 50_000;

// From Sèvres-Babylone, past Café de Flore, the Orsay and the Louvre, to Notre-Dame.
const CORNERS = [
  [48.8508, 2.3255],
  [48.8538, 2.3328],
  [48.8592, 2.3278],
  [48.8602, 2.3368],
  [48.8562, 2.3442],
  [48.8533, 2.3492],
].map(([latitude, longitude]) => ({ latitude, longitude }));

/** A fix every 50 s of a walk through Paris. */
export const SAMPLE_WALK = CORNERS.flatMap((from, index) => {
  const to = CORNERS[index + 1] ?? from;
  const steps = Math.max(1, Math.round(metersBetween(from, to) / STEP_M));
  return Array.from({ length: steps }, (_, step) => ({
    latitude: from.latitude + ((to.latitude - from.latitude) * step) / steps,
    longitude: from.longitude + ((to.longitude - from.longitude) * step) / steps,
  }));
});
