// The one place where the app is assembled. The phone entry, the simulator, the tests and the scripts all call it.
import { createStore } from 'zustand/vanilla';

import { createHandoff } from './createHandoff';
import { createLibrary } from './createLibrary';
import { createPermissions } from './createPermissions';
import { createPosition } from './createPosition';
import { followPresence } from './followPresence';
import { createImporter } from './importing/createImporter';
import { createMonitor } from './monitoring/createMonitor';
import { createRepository } from './storage/createRepository';

/** @typedef {ReturnType<typeof createServices>} Services */

/** @param {import('./adapters').Adapters} adapters */
export function createServices(adapters) {
  const { linker, notifier } = adapters;
  const heal = () => monitor.wake({ type: 'resume' });

  const repository = createRepository(adapters.storage);
  const permissions = createPermissions({ ...adapters, onAsked: heal });
  const library = createLibrary({ ...adapters, repository, onEdited: () => monitor.wake({ type: 'edit' }) });
  const monitor = createMonitor({ ...adapters, repository, permissions, onAlerted: library.publishAlertTimes });
  const position = createPosition({ ...adapters, permissions });
  const network = createStore(() => ({ isOnline: true }));

  // A tap is held here until navigation is ready to show its place.
  const taps = createStore((set) => ({ placeId: null, clear: () => set({ placeId: null }) }));
  notifier.onTap(({ placeIds }) => taps.setState({ placeId: placeIds[0] }));

  followPresence(adapters, { library, monitor, position, network });

  const remedies = {
    'location-off': linker.openLocationSettings,
    'location-approximate': linker.openAppSettings,
    'location-denied': () => permissions.obtain('foreground'),
    'background-denied': () => permissions.obtain('background'),
    'notifications-denied': () => permissions.obtain('notifications'),
  };

  return {
    library,
    monitor,
    permissions,
    position,
    network,
    taps,
    importer: createImporter({ ...adapters, library, network }),
    handoff: createHandoff(adapters),
    clock: adapters.clock,
    readClipboard: linker.readClipboard,
    openSystemSettings: linker.openAppSettings,

    /** Tries again whatever could not be read, for the screens and for the monitor. */
    reopen: () => Promise.all([library.open(), heal()]),

    /** The way out of one of PROBLEM_MESSAGES. */
    remedy: (problem) => (remedies[problem] ?? heal)(),

    async finishOnboarding() {
      const { location } = await permissions.read();
      await library.changeSettings({ onboardingDone: true, monitoringEnabled: location.level === 'always' });
    },

    async eraseEverything() {
      try {
        await library.erase();
      } finally {
        // The phone keeps the regions and the notifications itself, and both tell where the user has been.
        taps.getState().clear();
        await Promise.all([heal(), notifier.dismissAll()]);
      }
    },
  };
}
