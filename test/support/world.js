// A simulated phone with the app set up on it, and a stub for fetchList.
import { offset } from '../../dev/geometry';
import { createSimulatedPhone } from '../../dev/phone/createSimulatedPhone';
import { AppError } from '../../utils/errors';
import { listUrlOf } from '../../utils/listLink';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const PLATFORMS = ['ios', 'android'];
export const SEEDED = { seed: 20270107 };

export const HOME = { latitude: 52.52, longitude: 13.4 };

/** The point so many metres north and east of home. */
export const at = (north, east) => offset(HOME, north, east);

export const linkTo = (name) => listUrlOf(name.replace(/\W/g, '').padEnd(22, '_'));

/** A fetched place so many metres north and east of home. Its id follows from its name. */
export function spot(name, north, east = 0, fields = {}) {
  const { latitude: lat, longitude: lng } = at(north, east);
  const mapsUrl = `https://maps.google.com/?cid=${encodeURIComponent(name)}`;
  return { externalId: `id of ${name}`, name, address: null, lat, lng, rawType: null, mapsUrl, ...fields };
}

/** Places named "Place 0", "Place 1", … in a line going north. */
export const street = (count, firstMeters, gapMeters) =>
  Array.from({ length: count }, (_, index) => spot(`Place ${index}`, firstMeters + index * gapMeters));

/**
 * @param {object} options the phone's state, and:
 * @param {Record<string, object[]>} [options.lists] to import, by name
 * @param {object | null} [options.settings] null leaves the app at its first launch
 */
export async function createWorld({ lists = {}, settings = {}, isLocked = false, ...state } = {}) {
  const sources = new Map();
  const fetchList = jest.fn(async (url) => sources.get(url) ?? Promise.reject(new AppError('unreadable')));
  const phone = createSimulatedPhone({ position: HOME, fetchList, ...state });
  const app = () => phone.store.getState().app;
  const library = () => app().library.store.getState();

  const world = {
    phone,
    fetchList,
    app,
    library,
    state: phone.store.getState,
    sent: () => phone.store.getState().sent,
    titles: () => world.sent().map((alert) => alert.title),
    zone: () => world.state().regions.find((region) => region.placeId === 'zone'),
    placeRegions: () => world.state().regions.filter((region) => region.placeId !== 'zone'),
    list: (name) => library().lists.find((list) => list.name === name),
    place: (name) =>
      library()
        .lists.flatMap((list) => list.places)
        .find((place) => place.name === name),
    publish: (name, places, fields) => sources.set(linkTo(name), { name, places, ...fields }),

    /** Does something in the open app, and waits for all that follows from it. */
    async use(action) {
      try {
        return await action(await phone.open());
      } finally {
        await phone.settle();
      }
    },

    change: (changes) => world.use((services) => services.library.changeSettings(changes)),

    import(name, places, fields) {
      world.publish(name, places, fields);
      return world.use(async ({ importer }) => importer.confirm((await importer.preview(linkTo(name))).draft));
    },

    refresh(name, places, fields) {
      world.publish(name, places, fields);
      return world.use(({ importer }) => importer.refresh(world.list(name)));
    },

    /** Locked, with the process killed first, as between real wakes. */
    async walkTo(point, afterMs = 20 * MINUTE) {
      await phone.lock();
      phone.kill();
      await phone.moveTo(point, afterMs);
    },

    async relaunch() {
      phone.kill();
      await phone.open();
    },
  };

  await phone.open();
  if (settings) await world.change({ onboardingDone: true, monitoringEnabled: true, ...settings });
  for (const [name, places] of Object.entries(lists)) await world.import(name, places);
  await phone.set({ isLocked });
  return world;
}

export const enter = (place, radiusMeters = 200) => ({ type: 'enter', placeId: place.id, radiusMeters });

export function refuse() {
  throw new Error('Storage refused');
}
