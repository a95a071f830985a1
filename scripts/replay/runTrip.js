// Carries a locked simulated phone along a trip. The process is killed after every fix, so every wake is a cold one.
import { DEFAULT_SETTINGS } from '../../constants/monitoring';
import { createListSource } from '../../dev/google/createListSource';
import { createSimulatedPhone } from '../../dev/phone/createSimulatedPhone';
import { createListFetcher } from '../../services/importing/createListFetcher';
import { listUrlOf } from '../../utils/listLink';
import { assembleSpecRule } from './assembleSpecRule';

/**
 * @typedef {object} Run
 * @property {{t: number, places: number[]}[]} alerts The second of the fix, and the indexes newly alerted at it.
 * @property {number} wakes
 * @property {number} registrations
 * @property {number} mostRegions
 */

const LIST_ID = 'the-places-of-this-trip';

const pointOf = ([, latitude, longitude]) => ({ latitude, longitude });

/** @returns {Promise<Run>} */
async function travel(phone, { fixes }, indexOfId) {
  const alerts = [];
  // A quiet update repeats the places of the notification that it replaces.
  const named = new Set();
  const isNew = (key) => !named.has(key) && named.add(key);
  let previousSecond = fixes[0][0];

  await phone.lock();
  for (const fix of fixes) {
    const [t] = fix;
    phone.kill();
    await phone.moveTo(pointOf(fix), (t - previousSecond) * 1000);
    previousSecond = t;
    const places = phone.store
      .getState()
      .sent.flatMap(({ id, placeIds }) => placeIds.filter((placeId) => isNew(`${id}/${placeId}`)));
    if (places.length > 0) alerts.push({ t, places: places.map(indexOfId) });
    phone.store.setState({ sent: [] });
  }
  const { wakes, registrations, mostRegions } = phone.counts;
  return { alerts, wakes, registrations, mostRegions };
}

/** The app's real services, from the import on. */
export async function runApp(trip, { platform, radiusMeters }) {
  const places = trip.places.map((place, index) => ({ ...place, cid: String(index + 1) }));
  const fetchList = createListFetcher(createListSource(() => [{ id: LIST_ID, name: trip.name, places }]).getText);
  const phone = createSimulatedPhone({ platform, fetchList, position: pointOf(trip.fixes[0]) });

  const { importer, library } = await phone.open();
  await importer.confirm((await importer.preview(listUrlOf(LIST_ID))).draft);
  await library.changeSettings({ radiusMeters, monitoringEnabled: true });
  const indexes = new Map(library.store.getState().lists[0].places.map((place, index) => [place.id, index]));
  return travel(phone, trip, (id) => indexes.get(id));
}

export async function runSpecRule(trip, { platform, radiusMeters }) {
  const places = trip.places.map(({ lat, lng }, index) => ({ id: String(index), latitude: lat, longitude: lng }));
  const assemble = assembleSpecRule(places, { ...DEFAULT_SETTINGS, radiusMeters });
  const phone = createSimulatedPhone({ platform, assemble, position: pointOf(trip.fixes[0]) });
  await phone.deliver({ type: 'resume' });
  return travel(phone, trip, Number);
}
