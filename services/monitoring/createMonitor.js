// The one path of every wake: geofence events, location updates, edits and the foreground checks.
import { createStore } from 'zustand/vanilla';

import { ZONE_ID } from '../../constants/monitoring';
import { isEnteredIn } from '../../utils/alertRules';
import { bestFix, canLocate, isFreshFix, isGoodFix, isUsableFix, reachOf } from '../../utils/fixes';
import { surveyPins } from '../../utils/pins';
import { slotsOn } from '../../utils/regionPlan';
import { createAlerter } from './createAlerter';
import { createRegistrar } from './createRegistrar';
import { createWakeQueue } from './createWakeQueue';

const CHECK_FAILED = { failure: 'check-failed' };

/** A late Enter from a wider circle says nothing about the present one. */
const enterIdsOf = (events, radiusMeters) =>
  new Set(
    events
      .filter((event) => event.type === 'enter' && event.placeId !== ZONE_ID)
      .filter((event) => !(event.radiusMeters > reachOf(radiusMeters)))
      .map((event) => Number(event.placeId)),
  );

export function createMonitor({ repository, permissions, locator, notifier, clock, platform, onAlerted }) {
  const store = createStore(() => ({ eligibleCount: null, failure: null }));
  const raiseAlerts = createAlerter({ record: repository.alerts, notifier, onAlerted });
  const registrar = createRegistrar({ record: repository.plan, locator, platform });
  const currentMarks = () => repository.alerts.peek().marks;

  async function locate(events, { radiusMeters }) {
    const asked = await locator.getFix(reachOf(radiusMeters));
    if (isUsableFix(asked) && isGoodFix(asked, radiusMeters, clock.now())) return asked;
    return bestFix([asked, ...events.map((event) => event.fix)], clock.now());
  }

  async function check(watchlist, events, { location, notifications }, found) {
    const { settings, count } = watchlist;
    // Unreadable is not empty. Stopping the tasks now would leave no later wake at which to read again.
    if (count === 0 && !watchlist.isWhole && !events.some(({ type }) => type === 'edit')) return CHECK_FAILED;
    const usesRegions = count > 0 && location.level === 'always';
    // While location is off, iOS reports the permission as denied. Its regions are left to resume by themselves.
    if (count === 0 || (!usesRegions && location.isSwitchedOn)) await registrar.stop();
    if (count === 0 || location.level === 'none') return { eligibleCount: count, failure: null };

    const now = clock.now();
    const lastOrigin = await registrar.readOrigin();
    const fix = isFreshFix(found, now) || found?.timestamp > (lastOrigin?.timestamp ?? 0) ? found : null;
    const origin = fix ? { ...fix, isGood: isGoodFix(fix, settings.radiusMeters, now) } : lastOrigin;

    // If the alert state cannot be read, raiseAlerts reports it, and the regions are planned without it.
    const { marks: marksBefore } = await repository.alerts.read().catch(repository.alerts.peek);
    const enterIds = enterIdsOf(events, settings.radiusMeters);
    const pins = surveyPins(watchlist.pins, origin, {
      withinMeters: settings.radiusMeters,
      ids: new Set([...enterIds, ...marksBefore.keys()]),
      extraCount: slotsOn(platform) + 1,
    });

    const means = { canNotify: notifications.isGranted, readNames: watchlist.readNames };
    const [alerting] = await Promise.allSettled([raiseAlerts({ pins, enterIds, fix, settings, now }, means)]);
    const failure = alerting.status === 'rejected' ? CHECK_FAILED.failure : null;
    if (!usesRegions) return { eligibleCount: count, failure };

    const marks = currentMarks();
    const hasCrossings = pins.some(({ id }) => isEnteredIn(marks, id) !== isEnteredIn(marksBefore, id));
    const situation = { watchlist, location, pins, marks, origin, hasFix: fix !== null, hasCrossings, events };
    return { eligibleCount: count, failure: (await registrar.update(situation)) ?? failure };
  }

  async function runWake(takeEvents) {
    let events;
    try {
      // The events are taken after this read, by when the rest of their burst has arrived.
      const { settings, count } = await repository
        .exclusively(repository.readWatchlist)
        .finally(() => (events = takeEvents()));
      const access = await permissions.read();
      // Outside the lock: this can take seconds, and edits must not wait for it.
      const fix = count > 0 && canLocate(access.location) ? await locate(events, settings) : null;
      await repository.exclusively(async () => {
        // Read again, in case of an edit meanwhile. If that brought the first places, its own wake will find a position.
        const watchlist = await repository.readWatchlist();
        if (count > 0 || watchlist.count === 0) store.setState(await check(watchlist, events, access, fix));
      });
    } catch {
      store.setState(CHECK_FAILED);
    }
  }

  const isEntered = (placeId) => isEnteredIn(currentMarks(), Number(placeId));
  return { store, wake: createWakeQueue({ clock, runWake, isEntered }) };
}
