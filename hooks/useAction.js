import { useRef, useState } from 'react';

import { useAttempt } from './useAttempt';

/**
 * Wraps what a control does: a failure is shown, and a second tap while it runs does nothing.
 * @returns {[run: (...args: unknown[]) => Promise<void>, isBusy: boolean]}
 */
export function useAction(action) {
  const attempt = useAttempt();
  // Two taps can land before the state has redrawn anything.
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await attempt(() => action(...args));
    isRunning.current = false;
    setBusy(false);
  }

  return [run, isBusy];
}
