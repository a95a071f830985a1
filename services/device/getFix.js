import * as Location from 'expo-location';

// Well inside what counts as fresh: on a train, a fix that is a minute old is two kilometres behind.
const RECENT_MS = 10_000;
// getCurrentPositionAsync has no timeout of its own, and a wake has about ten seconds in all.
const DEADLINE_MS = 3500;
const UNSTATED_ACCURACY_M = 1000;

/** @returns {import('../../utils/fixes').Fix | null} */
export function toFix(location) {
  if (!location) return null;
  const { latitude, longitude, accuracy } = location.coords;
  return {
    latitude,
    longitude,
    accuracy: accuracy > 0 ? accuracy : UNSTATED_ACCURACY_M,
    timestamp: location.timestamp,
  };
}

/** A refused request means that no position is to be had, which the rules know how to handle. */
const fixOrNull = (request) => request.then(toFix, () => null);

async function measure() {
  let timer;
  const deadline = new Promise((resolve) => (timer = setTimeout(resolve, DEADLINE_MS, null)));
  const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
  const fix = await Promise.race([fixOrNull(Location.getCurrentPositionAsync(options)), deadline]);
  clearTimeout(timer);
  return fix;
}

export async function getFix(accuracyMeters) {
  const known = await fixOrNull(Location.getLastKnownPositionAsync());
  if (known?.accuracy <= accuracyMeters && Math.abs(Date.now() - known.timestamp) < RECENT_MS) return known;
  return (await measure()) ?? known;
}
