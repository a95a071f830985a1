// Turns a wake's decision into a notification, and remembers it.
import { decideAlerts, recordAlert } from '../../utils/alertRules';
import { alertTextFor } from '../../utils/alertText';
import { isGoodFix } from '../../utils/fixes';

export function createAlerter({ record, notifier, onAlerted }) {
  /**
   * @param {import('../../utils/alertRules').Wake} wake
   * @param {{canNotify: boolean, readNames: (id: number) => Promise<{name: string, listName: string}>}} means
   */
  return async function raiseAlerts(wake, { canNotify, readNames }) {
    const decided = decideAlerts(await record.read(), wake);
    if (decided.due.length === 0 || !canNotify) return record.write(decided.state);

    const { state, group, isQuiet } = recordAlert(decided.state, decided.due, wake);
    const [nearest] = group;
    const meters = isGoodFix(wake.fix, wake.settings.radiusMeters, wake.now) ? nearest.distance : null;
    const text = alertTextFor(group.length, { ...(await readNames(nearest.id)), meters });

    let result;
    try {
      // Saved first: an alert that cannot be remembered would be repeated by every new process.
      await record.write(state);
      const placeIds = group.map((pin) => String(pin.id));
      result = await notifier.notify({ id: `alert-${state.groupAt}`, placeIds, ...text, isQuiet });
    } finally {
      if (result !== 'sent') await record.write(decided.state);
    }
    if (result === 'sent') await onAlerted();
  };
}
