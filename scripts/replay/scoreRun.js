import { DEFAULT_SETTINGS } from '../../constants/monitoring';
import { SMALLEST_ENTER_M } from '../../dev/phone/createGeofences';
import { metersFrom } from '../../utils/distance';

const COOLDOWN_SECONDS = DEFAULT_SETTINGS.cooldownHours * 3600;

/**
 * Judges a run from the trip alone. A place is passed if some fix lay within the radius. An alert is wrong if it
 * repeats inside the cooldown, or comes from further away than the phone fires a region.
 * @param {import('./trips').Trip} trip
 * @param {import('./runTrip').Run} run
 */
export function scoreRun({ places, fixes }, { alerts, wakes }, radiusMeters) {
  const metersTo = ({ lat, lng }, [, latitude, longitude]) => metersFrom({ latitude, longitude }, lat, lng);
  const isWithin = (meters, place, someFixes) => someFixes.some((fix) => metersTo(place, fix) <= meters);

  const alertedAt = new Map();
  let wrong = 0;
  for (const { t, places: indexes } of alerts) {
    const fixesThen = fixes.filter(([second]) => second === t);
    for (const index of indexes) {
      const isInRange = isWithin(Math.max(radiusMeters, SMALLEST_ENTER_M), places[index], fixesThen);
      if (!isInRange || t - alertedAt.get(index) < COOLDOWN_SECONDS) wrong += 1;
      alertedAt.set(index, t);
    }
  }

  const passed = [...places.keys()].filter((index) => isWithin(radiusMeters, places[index], fixes));
  const missed = passed.filter((index) => !alertedAt.has(index)).length;
  return { passed: passed.length, missed, wrong, wakes, hours: (fixes.at(-1)[0] - fixes[0][0]) / 3600 };
}
