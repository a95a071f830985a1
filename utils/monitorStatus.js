// What the screens may claim about monitoring.
import { PROBLEM_MESSAGES } from '../constants/messages';

/**
 * @param {boolean} isEnabled the monitoring switch
 * @param {{location: import('../services/adapters').LocationAccess, notifications: {isGranted: boolean}}} access
 * @param {{eligibleCount: number | null, failure: string | null}} monitor `eligibleCount` is null until a wake ends
 * @returns {{
 *   mode: 'off' | 'blocked' | 'starting' | 'idle' | 'foreground' | 'watching',
 *   watchedCount: number,
 *   problems: (keyof typeof PROBLEM_MESSAGES)[],
 * }}
 */
export function monitorStatusOf(isEnabled, { location, notifications }, { eligibleCount, failure }) {
  const isDenied = location.level === 'none';
  const isOn = isEnabled && !isDenied;
  const canLocate = location.isSwitchedOn && !isDenied;
  const found = {
    // iOS reports the permission as denied while location is off for the whole phone, so that cause comes first.
    'location-off': !location.isSwitchedOn && (isEnabled || isDenied),
    'location-denied': location.isSwitchedOn && isDenied,
    'location-approximate': isOn && canLocate && !location.isPrecise,
    'notifications-denied': !notifications.isGranted,
    'background-denied': isOn && location.level === 'foreground',
    [failure]: isOn && canLocate,
  };
  const problems = Object.keys(PROBLEM_MESSAGES).filter((problem) => found[problem]);

  const unwatched = (mode) => ({ mode, watchedCount: 0, problems });
  if (!isOn) return unwatched('off');
  if (problems.some((problem) => problem !== 'background-denied')) return unwatched('blocked');
  if (eligibleCount === null) return unwatched('starting');
  if (eligibleCount === 0) return unwatched('idle');
  return { mode: location.level === 'always' ? 'watching' : 'foreground', watchedCount: eligibleCount, problems };
}
