// The baseline: regions for the nearest places, a fixed 5 km zone, and an alert for each Enter outside the cooldown.
import { HOUR_MS, ZONE_ID, ZONE_MAX_M } from '../../constants/monitoring';
import { metersBetween } from '../../utils/distance';
import { slotsOn } from '../../utils/regionPlan';

export function specRegions(places, position, radiusMeters, platform) {
  const nearest = places
    .map((place) => ({ place, distance: metersBetween(position, place) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, slotsOn(platform))
    .map(({ place: { id, latitude, longitude } }) => ({ placeId: id, latitude, longitude, radiusMeters }));
  return [...nearest, { ...position, placeId: ZONE_ID, radiusMeters: ZONE_MAX_M }];
}

/** Stands in for createServices on the simulated phone. */
export function assembleSpecRule(places, { radiusMeters, cooldownHours }) {
  const alertedAt = new Map();

  return ({ locator, notifier, clock, platform }) => ({
    monitor: {
      async wake({ type, placeId }) {
        if (!placeId || (type === 'exit' && placeId === ZONE_ID)) {
          await locator.watch(specRegions(places, await locator.getFix(), radiusMeters, platform));
        }
        if (type !== 'enter' || placeId === ZONE_ID) return;
        if (clock.now() - alertedAt.get(placeId) < cooldownHours * HOUR_MS) return;
        alertedAt.set(placeId, clock.now());
        await notifier.notify({ id: `${placeId}-${clock.now()}`, placeIds: [placeId] });
      },
    },
  });
}
