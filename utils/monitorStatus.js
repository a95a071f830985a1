// What the screens may claim about monitoring.
import { PROBLEM_MESSAGES } from '../constants/messages';
import { canLocate } from './fixes';

/**
 * @param {boolean} isEnabled the monitoring switch
 * @param {{location: import('../services/adapters').LocationAccess, notifications: {isGranted: boolean}}} access
 * @param {{eligibleCount: number | null, failure: string | null}} monitor `eligibleCount` is null until a wake ends
 * @returns {{
 *   mode: 'off' | 'blocked' | 'starting' | 'idle' | 'foreground' | 'watching',
 *   canMonitor: boolean,
 *   watchedCount: number,
 *   problems: (keyof typeof PROBLEM_MESSAGES)[],
 * }}
 */
export function monitorStatusOf(isEnabled, { location, notifications }, { eligibleCount, failure }) {
  if (!location) {
    return {
      mode: isEnabled ? 'starting' : 'off',
      canMonitor: true,
      watchedCount: 0,
      problems: failure ? [failure] : [],
    };
  }
  const isDenied = location.level === 'none';
  const isOn = isEnabled && !isDenied;
  const isLocating = isOn && canLocate(location);
  const found = {
    // iOS reports the permission as denied while location is off for the whole phone, so that cause comes first.
    'location-off': !location.isSwitchedOn && (isEnabled || isDenied),
    'location-denied': location.isSwitchedOn && isDenied,
    'location-approximate': isLocating && !location.isPrecise,
    'notifications-denied': !notifications.isGranted,
    'background-denied': isOn && location.level === 'foreground',
    [failure]: isLocating,
  };
  const problems = Object.keys(PROBLEM_MESSAGES).filter((problem) => found[problem]);

  const status = (mode, watchedCount = 0) => ({ mode, canMonitor: !isDenied, watchedCount, problems });
  if (!isOn) return status('off');
  if (problems.some((problem) => problem !== 'background-denied')) return status('blocked');
  if (eligibleCount === null) return status('starting');
  if (eligibleCount === 0) return status('idle');
  return status(location.level === 'always' ? 'watching' : 'foreground', eligibleCount);
}
