// The adapters that one process of the app gets from the simulated phone.
import { SYSTEMS } from './createGeofences';

/**
 * @param {object} phone the parts of createSimulatedPhone that the adapters reach
 * @param {{isAlive: boolean, listen: (topic: string, handler: Function) => () => void}} process
 * @returns {import('../../services/adapters').Adapters}
 */
export function createStandIns({ store, storage, fetchList, counts, currentFix, setRegions }, process) {
  const { getState, setState } = store;

  /** A killed process runs no further: none of its calls reaches the phone or comes back. */
  const whileAlive = (calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => {
        const halt = () => (process.isAlive ? undefined : new Promise(() => {}));
        return [name, (...args) => halt() ?? (async () => call(...args))().finally(halt)];
      }),
    );

  const answer = (granted) => setState(getState().allowsPrompts ? granted : {});
  const note = (text) => setState({ handoffs: [...getState().handoffs, text] });

  function listenFromNow(topic, handler, value) {
    if (value !== null) handler(value);
    return process.listen(topic, handler);
  }

  const locator = whileAlive({
    readAccess() {
      const { locationLevel, canAsk, isPrecise, isLocationOn } = getState();
      return { level: locationLevel, canAsk, isPrecise, isSwitchedOn: isLocationOn };
    },
    askForeground: () => answer({ locationLevel: 'foreground' }),
    askBackground: () => answer({ locationLevel: 'always' }),
    getFix() {
      counts.positionRequests += 1;
      return currentFix();
    },
    followFixes: (handler) => listenFromNow('fix', handler, currentFix()),
    watch(regions) {
      const { locationLevel, refusesRegions, platform } = getState();
      if (locationLevel !== 'always' || regions.length === 0 || refusesRegions) throw new Error('Regions refused');
      counts.registrations += 1;
      counts.mostRegions = Math.max(counts.mostRegions, regions.length);
      if (regions.length > SYSTEMS[platform].cap) throw new Error('Over the region cap');
      setRegions(regions);
    },
    stopWatching: () => setRegions([]),
  });

  const notifier = whileAlive({
    readAccess: () => ({ isGranted: getState().allowsNotifications, canAsk: getState().canAsk }),
    ask: () => answer({ allowsNotifications: true }),
    notify(alert) {
      const { allowsNotifications, failsToNotify, tray, sent, now } = getState();
      if (failsToNotify) throw new Error('Notification failed');
      if (!allowsNotifications) return 'denied';
      const entry = { ...alert, at: now };
      setState({ tray: [entry, ...tray.filter(({ id }) => id !== alert.id)], sent: [...sent, entry] });
      return 'sent';
    },
    dismissAll: () => setState({ tray: [] }),
  });

  const linker = whileAlive({
    canOpen: (scheme) => getState().installedSchemes.includes(scheme),
    open(url) {
      if (getState().failsToOpen) throw new Error('No app for this link');
      note(`Opened ${url}`);
    },
    openAppSettings: () => note('Opened the app settings'),
    openLocationSettings: () => note('Opened the location settings'),
    share: ({ message }) => note(`Shared ${message}`),
    readClipboard: () => getState().clipboard,
  });

  function every(ms, handler) {
    let last = getState().now;
    return process.listen('time', (now) => {
      if (Math.abs(now - last) < ms) return;
      last = now;
      handler();
    });
  }

  return {
    platform: getState().platform,
    storage: whileAlive(storage),
    clock: { now: () => getState().now, every },
    presence: { isForeground: () => !getState().isLocked, onChange: (handler) => process.listen('presence', handler) },
    connectivity: { onChange: (handler) => listenFromNow('network', handler, getState().isOnline) },
    locator,
    notifier: { ...notifier, onTap: (handler) => process.listen('tap', handler) },
    linker,
    fetchList,
  };
}
