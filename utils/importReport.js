// What the user is told after an import or a refresh.
import { countOf, numberLabel } from './text';

/** A sentence for each way in which the reply fell short. Empty for a whole one. */
export function shortfallsOf({ places, missingCount, unusableCount }) {
  const arrived = places.length + unusableCount;
  return [
    missingCount > 0 &&
      `Only ${numberLabel(arrived)} of ${countOf(arrived + missingCount, 'place')} arrived. Refresh fetches the rest.`,
    unusableCount > 0 && `Left out ${countOf(unusableCount, 'item')} with no readable location.`,
  ].filter(Boolean);
}

export const importedMessage = (count) => `Imported ${countOf(count, 'place')}.`;

export function refreshedMessage(addedCount, { missingCount }) {
  if (addedCount > 0) return `Added ${countOf(addedCount, 'new place')}`;
  return missingCount > 0 ? 'No new places yet.' : 'Up to date.';
}
