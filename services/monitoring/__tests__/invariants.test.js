import * as fc from 'fast-check';

import { createRandom } from '../../../dev/geometry';
import { SYSTEMS } from '../../../dev/phone/createGeofences';
import { at, createWorld, HOUR, MINUTE, PLATFORMS, refuse, SECOND, SEEDED, spot } from '../../../test/support/world';
import { metersBetween } from '../../../utils/distance';
import { AppError } from '../../../utils/errors';

const random = createRandom(7);
const scattered = (prefix) =>
  Array.from({ length: 70 }, (_, index) => spot(`${prefix}${index}`, random() * 5000 - 2500, random() * 5000 - 2500));
const LISTS = { A: scattered('a'), B: scattered('b') };

const step = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const meters = fc.integer({ min: -2600, max: 2600 });
const index = fc.nat(1000);
const steps = fc.array(
  fc.record({
    /** The disk fills up after this many writes, for this step. */
    writesLeft: fc.oneof({ weight: 4, arbitrary: fc.constant(Infinity) }, { weight: 1, arbitrary: fc.nat(6) }),
    action: fc.oneof(
      {
        weight: 6,
        arbitrary: step('move', {
          north: meters,
          east: meters,
          ms: fc.constantFrom(20 * SECOND, 20 * MINUTE, 5 * HOUR),
        }),
      },
      step('radius', { radiusMeters: fc.constantFrom(50, 200, 750, 2000) }),
      step('monitoring', { isOn: fc.constantFrom(true, true, false) }),
      step('visit', { index, isOn: fc.boolean() }),
      step('delete', { index }),
      step('listAlerts', { index, isOn: fc.boolean() }),
      step('access', {
        locationLevel: fc.constantFrom('always', 'always', 'foreground', 'none'),
        allowsNotifications: fc.constantFrom(true, true, false),
        fixAccuracy: fc.constantFrom(25, 25, 1500, null),
      }),
      step('kill'),
    ),
  }),
  { minLength: 15, maxLength: 40 },
);

const pick = (items, position) => items[position % items.length];
const placesOf = ({ lists }) => lists.flatMap((list) => list.places);

const EDITS = {
  radius: (library, { radiusMeters }) => library.changeSettings({ radiusMeters }),
  monitoring: (library, { isOn }) => library.changeSettings({ monitoringEnabled: isOn }),
  visit: (library, action, stored) => library.setVisited(pick(placesOf(stored), action.index).id, action.isOn),
  delete: (library, action, stored) => library.deletePlace(pick(placesOf(stored), action.index).id),
  listAlerts: (library, action, stored) => library.setListAlerts(pick(stored.lists, action.index).id, action.isOn),
};

function eligibleIn({ settings, lists }) {
  const alerting = lists.filter((list) => settings.monitoringEnabled && list.alertsEnabled);
  return new Map(
    placesOf({ lists: alerting })
      .filter((place) => !place.visited)
      .map((place) => [place.id, place]),
  );
}

async function play(platform, sequence) {
  const world = await createWorld({ platform, lists: LISTS });
  const { phone } = world;
  const lastAlerts = new Map();
  let stored = world.library();
  let widenedAt = -Infinity;

  function check() {
    const { radiusMeters } = stored.settings;
    const { now, position } = world.state();
    const eligible = eligibleIn(stored);
    expect(phone.counts.mostRegions).toBeLessThanOrEqual(SYSTEMS[platform].cap);
    expect(
      world.placeRegions().filter((region) => region.radiusMeters !== radiusMeters || !eligible.has(region.placeId)),
    ).toEqual([]);

    // The one exception to the cooldown: an alert that a widening gave, once the radius is smaller again.
    for (const [id, last] of lastAlerts)
      if (last.isByWidening && radiusMeters < last.radiusMeters) lastAlerts.delete(id);

    for (const { id: alertId, placeIds } of world.sent()) {
      expect(placeIds.filter((id) => !eligible.has(id))).toEqual([]);
      const fresh = placeIds.filter((id) => lastAlerts.get(id)?.alertId !== alertId);
      expect(fresh.filter((id) => now - lastAlerts.get(id)?.now < 12 * HOUR)).toEqual([]);
      expect(Math.min(...placeIds.map((id) => metersBetween(position, eligible.get(id))))).toBeLessThan(
        Math.max(radiusMeters, 100) + 1,
      );
      fresh.forEach((id) =>
        lastAlerts.set(id, { alertId, now, radiusMeters, isByWidening: now - widenedAt < 10 * MINUTE }),
      );
    }
    phone.store.setState({ sent: [] });
  }

  check();
  for (const { action, writesLeft } of sequence) {
    let writes = 0;
    phone.storageHooks.beforeWrite = () => (writes += 1) > writesLeft && refuse();
    const { type, ...fields } = action;
    if (type === 'move') await phone.moveTo(at(action.north, action.east), action.ms);
    if (type === 'access') await phone.set(fields);
    if (type === 'kill') await phone.lock().then(phone.kill);
    if (type in EDITS) {
      await phone.open();
      check();
      if (action.radiusMeters > stored.settings.radiusMeters) widenedAt = world.state().now;
      await world
        .use(({ library }) => EDITS[type](library, action, stored))
        .catch((error) => expect(error).toBeInstanceOf(AppError));
      stored = world.library();
    }
    check();
  }
  return lastAlerts.size;
}

test.each(PLATFORMS)(
  'on %s no mix of events breaks the cap, the radius, eligibility or the cooldown',
  async (platform) => {
    let alerted = 0;
    const property = fc.asyncProperty(steps, async (sequence) => {
      alerted += await play(platform, sequence);
    });
    await fc.assert(property, { ...SEEDED, numRuns: 60 });
    expect(alerted).toBeGreaterThan(500);
  },
);
