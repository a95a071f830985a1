// The position that the screens show. It has a store of its own, so that a new fix redraws only what shows it.
import { createStore } from 'zustand/vanilla';

import { PHONE_RESOLUTION_M } from '../constants/monitoring';
import { canLocate, isUsableFix } from '../utils/fixes';

export function createPosition({ locator, permissions }) {
  const store = createStore(() => ({ fix: null }));
  let isWanted = false;
  let feed = null;

  function startFeed() {
    const mine = (feed = { stopping: null, hasShown: false });
    const show = (fix) => {
      if (feed !== mine || !isUsableFix(fix)) return;
      mine.hasShown = true;
      store.setState({ fix });
    };
    mine.stopping = locator.followFixes(show).catch(() => {
      // Dropped, so that the next foreground check starts it again.
      if (feed === mine) feed = null;
    });
    // This can be an old fix, so it only fills the wait for the first live one.
    locator.getFix(PHONE_RESOLUTION_M).then((fix) => mine.hasShown || show(fix));
  }

  function update() {
    const { location } = permissions.store.getState();
    if (!canLocate(location)) store.setState({ fix: null });
    if (isWanted && canLocate(location)) {
      if (!feed) startFeed();
    } else {
      feed?.stopping.then((stop) => stop?.());
      feed = null;
    }
  }

  permissions.store.subscribe(update);

  return {
    store,
    setFollowing(isFollowing) {
      isWanted = isFollowing;
      update();
    },
  };
}
