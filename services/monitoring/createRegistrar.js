// Keeps the phone's regions in step with the places, the radius and the position.
import { isPlanOutdated, planRegions, slotsOn } from '../../utils/regionPlan';
import { NO_PLAN } from '../storage/wakeFormats';

export function createRegistrar({ record, locator, platform }) {
  let hasFailed = false;

  // The stored plan only spares a registration. If it cannot be read or saved, the regions matter more.
  const recall = () => record.read().catch(() => NO_PLAN);
  const remember = (plan) => Promise.allSettled([record.read().then(() => record.write(plan))]);

  async function register(before, plan, regions) {
    // Until the phone has answered, nobody knows which regions it has. A process that dies here must register again.
    await remember({ ...before, basis: null });
    const [answer] = await Promise.allSettled([locator.watch(regions)]);
    hasFailed = answer.status === 'rejected';
    if (!hasFailed) await remember(plan);
  }

  return {
    /** Where the registered regions were planned from. */
    readOrigin: async () => (await recall()).origin,

    /** @returns {Promise<'registration-failed' | 'no-position' | null>} */
    async update({ watchlist, location, pins, marks, origin, hasFix, hasCrossings, events }) {
      const heard = (...types) => events.some(({ type }) => types.includes(type));
      hasFailed ||= heard('error');
      // No call tells what the phone really watches, hence every resume. A failure is never retried on the events that
      // a registration itself sets off, which could loop.
      const isForced = heard('resume') || (hasFailed && heard('move', 'tick', 'edit'));

      const { radiusMeters } = watchlist.settings;
      // Regions die silently while location is off or approximate, so a change there counts like an edit.
      const basis = [
        watchlist.revision,
        watchlist.count,
        radiusMeters,
        location.isPrecise,
        location.isSwitchedOn,
      ].join();
      const before = await recall();
      const { plan, regions } = planRegions({ pins, marks, origin, radiusMeters, platform });
      if (isForced || basis !== before.basis || (hasFix && isPlanOutdated(before, plan, hasCrossings))) {
        await register(before, { basis, ...plan }, regions);
      }
      if (hasFailed) return 'registration-failed';
      return !origin && watchlist.count > slotsOn(platform) ? 'no-position' : null;
    },

    async stop() {
      await remember(NO_PLAN);
      await locator.stopWatching();
    },
  };
}
