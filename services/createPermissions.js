// What the phone allows, and the ways to ask for more.
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/** @typedef {'notifications' | 'foreground' | 'background'} Permission */

export function createPermissions({ locator, notifier, linker, platform, onAsked }) {
  const store = createStore(() => ({ location: null, notifications: null }));
  const prompts = { notifications: notifier.ask, foreground: locator.askForeground, background: locator.askBackground };

  /** Always asks the phone: permissions change in the system settings, and Android resets them by itself. */
  async function read() {
    const [location, notifications] = await Promise.all([locator.readAccess(), notifier.readAccess()]);
    const known = store.getState();
    if (!shallow(known.location, location) || !shallow(known.notifications, notifications)) {
      store.setState({ location, notifications });
    }
    return { location, notifications };
  }

  /** @param {Permission} permission */
  async function canPrompt(permission) {
    const { location, notifications } = await read();
    if (permission === 'notifications') return !notifications.isGranted && notifications.canAsk;
    return location.canAsk && location.level === (permission === 'foreground' ? 'none' : 'foreground');
  }

  async function prompt(permission) {
    await prompts[permission]();
    onAsked();
    return read();
  }

  /** Shows the system's prompt, if it has one to show. Resolves to the access afterwards. */
  const ask = async (permission) => ((await canPrompt(permission)) ? prompt(permission) : store.getState());

  /** Prompts where that is still possible, and otherwise opens the system settings. */
  async function obtain(permission) {
    if (await canPrompt(permission)) {
      const { location } = await prompt(permission);
      // After a restart iOS reports a refused Always as never asked, and then shows no prompt.
      const mayHaveShownNothing = platform === 'ios' && permission === 'background' && location.level !== 'always';
      if (!mayHaveShownNothing) return;
    }
    await linker.openAppSettings();
  }

  return { store, read, ask, obtain };
}
