import { countOf, distanceLabel } from './text';

/**
 * @param {number} count how many places the notification speaks for
 * @param {{name: string, listName: string, meters: number | null}} nearest
 */
export function alertTextFor(count, { name, listName, meters }) {
  const details = meters === null ? listName : `${distanceLabel(meters)} away · ${listName}`;
  if (count === 1) return { title: name, body: meters === null ? `Nearby · ${details}` : details };
  return { title: `${countOf(count, 'saved place')} nearby`, body: `Nearest: ${name} · ${details}` };
}
