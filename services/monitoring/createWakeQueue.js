// The phone calls once per region without waiting, and replays every region after each registration and process start.
// This folds such a burst into one wake.
import { BURST_MS, ZONE_ID } from '../../constants/monitoring';

/**
 * @param {object} parts
 * @param {(takeEvents: () => import('../adapters').WakeEvent[]) => Promise<void>} parts.runWake Must take the events.
 * @param {(placeId: string) => boolean} parts.isEntered
 * @returns {(event: import('../adapters').WakeEvent) => Promise<void>} resolves once the event is dealt with
 */
export function createWakeQueue({ clock, runWake, isEntered }) {
  const waiting = [];
  let running = null;
  let endedAt = -Infinity;

  /** Whether an event only repeats what the last wake knew. */
  function isEcho({ type, placeId }) {
    if (type !== 'enter' && type !== 'exit') return false;
    return (type === 'enter') === (placeId === ZONE_ID || isEntered(placeId));
  }

  function hasNews() {
    if (Math.abs(clock.now() - endedAt) < BURST_MS && waiting.every(isEcho)) waiting.length = 0;
    return waiting.length > 0;
  }

  async function drain() {
    try {
      do {
        await runWake(() => waiting.splice(0));
        endedAt = clock.now();
      } while (hasNews());
    } finally {
      running = null;
    }
  }

  return async function wake(event) {
    waiting.push(event);
    if (!running && hasNews()) running = drain();
    await running;
  };
}
