// What the screens see of the stored data.
import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '../constants/monitoring';
import { topCountryOf, visitedCountOf } from '../utils/listSummary';

/**
 * @typedef {import('../utils/records').PlaceList & {
 *   places: import('../utils/records').Place[], visitedCount: number, topCountryCode: string | null
 * }} OpenList
 *
 * @typedef {object} LibraryState
 * @property {'loading' | 'ready' | 'failed'} status
 * @property {Error | null} error Why it failed.
 * @property {import('../utils/records').Settings} settings
 * @property {OpenList[]} lists
 * @property {{id: string, name: string | null}[]} unreadableLists
 */

function withAlertTimes(places, marks) {
  if (marks.size === 0) return places;
  return places.map((place) => {
    const alertedAt = marks.get(Number(place.id))?.alertedAt;
    return alertedAt ? { ...place, lastAlertAt: new Date(alertedAt).toISOString() } : place;
  });
}

export function createLibraryStore(repository) {
  /** @type {import('zustand').StoreApi<LibraryState>} */
  const store = createStore(() => ({
    status: 'loading',
    error: null,
    settings: DEFAULT_SETTINGS,
    lists: [],
    unreadableLists: [],
  }));
  // A list that did not change stays the same object, so its tile and rows do not redraw.
  let openLists = new WeakMap();

  function openListOf(content) {
    if (!openLists.has(content)) {
      const places = withAlertTimes(content.places, repository.alerts.peek().marks);
      const counts = { visitedCount: visitedCountOf(places), topCountryCode: topCountryOf(places) };
      openLists.set(content, { ...content.list, ...counts, places });
    }
    return openLists.get(content);
  }

  /** Shows what is stored. The screens never show a change that did not commit. */
  async function publish() {
    try {
      const settings = await repository.readSettings();
      const stored = await repository.readLists();
      const lists = stored.filter(({ content }) => content).map(({ content }) => openListOf(content));
      const unreadableLists = stored
        .filter(({ content }) => !content)
        .map(({ id, list }) => ({ id, name: list?.name ?? null }));
      store.setState({ status: 'ready', error: null, settings, lists, unreadableLists });
    } catch (error) {
      store.setState({ status: 'failed', error });
    }
  }

  /** Does nothing until a screen has opened the library: a background wake must not load the places. */
  async function publishAlertTimes() {
    if (store.getState().status !== 'ready') return;
    openLists = new WeakMap();
    await publish();
  }

  return { store, publish, publishAlertTimes };
}
