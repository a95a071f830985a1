// A phone that runs the app's real services: for the simulator page, the tests, the replay and the benchmark.
// docs/simulator.md says how it behaves.
import { createStore } from 'zustand/vanilla';

import { createServices } from '../../services/createServices';
import { createGeofences } from './createGeofences';
import { createMemoryStorage } from './createMemoryStorage';
import { createStandIns } from './createStandIns';

const FIRST_STATE = {
  platform: 'ios',
  now: Date.UTC(2027, 0, 7, 9),
  position: { latitude: 0, longitude: 0 },
  isLocked: false,
  isOnline: true,
  clipboard: '',
  installedSchemes: ['maps://', 'comgooglemaps://'],

  locationLevel: 'always',
  isPrecise: true,
  isLocationOn: true,
  allowsNotifications: true,
  canAsk: true,
  allowsPrompts: true,

  /** What a position request states. Null when no position is to be had. */
  fixAccuracy: 25,
  refusesRegions: false,
  failsToNotify: false,
  failsToOpen: false,

  /** The running process's services, or null. */
  app: null,
  launches: 0,
  regions: [],
  tray: [],
  sent: [],
  handoffs: [],
};

/**
 * @param {Partial<typeof FIRST_STATE> & {disk?: Map<string, string>, fetchList?: Function, assemble?: Function}} options
 *   `assemble` runs something other than the app, such as a baseline.
 */
export function createSimulatedPhone({ disk = new Map(), fetchList, assemble = createServices, ...state } = {}) {
  const store = createStore(() => ({ ...FIRST_STATE, ...state }));
  const { getState, setState } = store;
  const storageHooks = {};
  const storage = createMemoryStorage(disk, storageHooks);
  const geofences = createGeofences();
  const counts = { wakes: 0, registrations: 0, mostRegions: 0, positionRequests: 0 };
  let process = null;

  const emit = (topic, value) =>
    [...(process?.listeners ?? [])].forEach((on) => on.topic === topic && on.handler(value));
  const canSense = () => getState().isLocationOn && getState().locationLevel === 'always';
  const canFence = () => canSense() && getState().isPrecise;
  const replayed = () => (canFence() ? geofences.replay(getState().platform) : []);

  /** Resolves once the app has nothing left to do: every stand-in answers without a timer. */
  const settle = () => new Promise((resolve) => (globalThis.setImmediate ?? setTimeout)(resolve));

  function currentFix() {
    const { position, fixAccuracy, isLocationOn, locationLevel, isPrecise, now } = getState();
    if (fixAccuracy === null || !isLocationOn || locationLevel === 'none') return null;
    return { ...position, accuracy: isPrecise ? fixAccuracy : 3000, timestamp: now };
  }

  function setRegions(regions) {
    const { position, now, platform } = getState();
    setState({ regions });
    geofences.replace(canFence() || platform === 'ios' ? regions : [], position);
    if (regions.length > 0) geofences.startUpdates(position, now);
    else geofences.stopUpdates();
    send(replayed());
  }

  function start() {
    const listeners = new Set();
    const listen = (topic, handler) => {
      const listener = { topic, handler };
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
    process = { isAlive: true, listeners, listen };
    const app = assemble(createStandIns({ store, storage, fetchList, counts, currentFix, setRegions }, process));
    setState({ app, launches: getState().launches + 1 });
  }

  /** One call per event, none waiting for the one before. A new process also gets the replay. */
  function send(events, mustStart = events.length > 0) {
    const isStarting = mustStart && !process;
    if (isStarting) start();
    for (const event of isStarting ? [...events, ...replayed()] : events) getState().app?.monitor.wake(event);
  }

  function kill() {
    if (process) process.isAlive = false;
    process = null;
    setState({ app: null });
  }

  async function set(changes) {
    const before = getState();
    setState(changes);
    const { platform, isLocked, isOnline, position } = getState();
    if (platform !== before.platform) {
      kill();
      setRegions([]);
    }
    // Android drops its regions without a word, and does not take them up again.
    if (platform === 'android' && !canFence()) geofences.replace([], position);
    if (isOnline !== before.isOnline) emit('network', isOnline);
    if (isLocked !== before.isLocked) emit('presence', !isLocked);
    send([], !isLocked);
    await settle();
  }

  /** The phone gets a position fix, `afterMs` later. */
  async function moveTo({ latitude, longitude }, afterMs = 0) {
    const before = getState();
    const hasMoved = latitude !== before.position.latitude || longitude !== before.position.longitude;
    setState({ position: hasMoved ? { latitude, longitude } : before.position, now: before.now + afterMs });
    const { position, platform, now } = getState();
    const events = [
      ...(canFence() ? geofences.crossingsAt(position, platform) : []),
      ...(canSense() ? geofences.updatesAt(position, platform, now) : []),
    ];
    if (events.length > 0) counts.wakes += 1;
    send(events);
    if (hasMoved && currentFix()) emit('fix', currentFix());
    emit('time', now);
    await settle();
  }

  async function open() {
    await set({ isLocked: false });
    return getState().app;
  }

  return {
    store,
    disk,
    storageHooks,
    counts,
    set,
    open,
    moveTo,
    kill,
    settle,
    lock: () => set({ isLocked: true }),

    /** The user comes back from another app, such as the system settings. */
    async returnToApp() {
      emit('presence', false);
      emit('presence', true);
      await settle();
    },

    advance: (ms) => moveTo(getState().position, ms),

    /** Sends events of the caller's own making: late, doubled or out of order. */
    async deliver(...events) {
      send(events);
      await settle();
    },

    async tap({ id, placeIds }) {
      const opening = set({ isLocked: false, tray: getState().tray.filter((alert) => alert.id !== id) });
      emit('tap', { placeIds });
      await opening;
    },
  };
}
