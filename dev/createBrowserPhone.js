// The simulated phone of the simulator page: it serves the samples, keeps real time, and outlives a reload.
import { del, entries, set } from 'idb-keyval';

import { createListFetcher } from '../services/importing/createListFetcher';
import { createListSource } from './google/createListSource';
import { getThroughRelay } from './google/getThroughRelay';
import { createSimulatedPhone } from './phone/createSimulatedPhone';
import { servedLists } from './samples/sampleLists';
import { SAMPLE_WALK } from './samples/sampleWalk';

const STATE_KEY = 'pinnear-simulator';
const TICK_MS = 1000;

export async function createBrowserPhone() {
  const samples = createListSource(() => servedLists(phone.store.getState().isSourceGrown));
  const phone = createSimulatedPhone({
    now: Date.now(),
    position: SAMPLE_WALK[0],
    locationLevel: 'none',
    allowsNotifications: false,
    isSourceGrown: false,
    hasMapKey: true,
    failsToReadPlaces: false,
    failsToRead: false,
    ...JSON.parse(localStorage.getItem(STATE_KEY)),
    // IndexedDB, because localStorage holds too few places.
    disk: new Map(await entries()),
    fetchList: createListFetcher((url, signal) =>
      samples.has(url) ? samples.getText(url) : getThroughRelay(url, signal),
    ),
  });

  phone.storageHooks.beforeWrite = (key, value) => (value === null ? del(key) : set(key, value));
  phone.storageHooks.beforeRead = (key) => {
    const { failsToRead, failsToReadPlaces } = phone.store.getState();
    if (failsToRead || (failsToReadPlaces && key.includes('places'))) throw new Error('Storage refused');
  };
  phone.store.subscribe(({ app, regions, sent, handoffs, isLocked, ...kept }) =>
    localStorage.setItem(STATE_KEY, JSON.stringify(kept)),
  );
  setInterval(() => phone.advance(TICK_MS), TICK_MS);
  await phone.open();
  return phone;
}
