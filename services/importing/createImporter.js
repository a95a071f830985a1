// Import and refresh as the user goes through them. Each step rejects with an AppError.
import { AppError } from '../../utils/errors';
import { importedMessage, refreshedMessage, shortfallsOf } from '../../utils/importReport';
import { readListLink } from '../../utils/listLink';
import { fetchedListSchema } from '../../utils/records';

/**
 * @typedef {{sourceUrl: string, fetched: import('../../utils/records').FetchedList}} Draft
 * @typedef {{listId: string, message: string, shortfalls: string[]}} Outcome
 */

export function createImporter({ fetchList, library, network }) {
  async function fetchChecked(url, signal) {
    if (!network.getState().isOnline) throw new AppError('offline');
    const { data: fetched, error } = fetchedListSchema.safeParse(await fetchList(url, { signal }));
    if (signal?.aborted) throw new AppError('cancelled');
    if (error) throw new AppError('unreadable', error);
    if (fetched.places.length === 0) throw new AppError('empty');
    return fetched;
  }

  return {
    /**
     * Reads the list behind pasted text. Saves nothing.
     * @returns {Promise<{draft: Draft} | {existing: import('../../utils/records').PlaceList}>}
     */
    async preview(text, signal) {
      const { kind, url } = readListLink(text);
      if (!url) throw new AppError(kind);
      const known = await library.findListFrom(url);
      if (known) return { existing: known };

      // Only the fetch tells which list a short link stands for.
      const fetched = await fetchChecked(url, signal);
      const sourceUrl = fetched.sourceUrl ?? url;
      const existing = await library.findListFrom(sourceUrl);
      if (existing) return { existing };
      await library.checkRoomFor(fetched.places.length);
      return { draft: { sourceUrl, fetched } };
    },

    /** @returns {Promise<Outcome>} */
    async confirm(draft, name = draft.fetched.name) {
      const { list } = await library.addList({ ...draft, name });
      return { listId: list.id, message: importedMessage(list.placeCount), shortfalls: shortfallsOf(draft.fetched) };
    },

    /** @returns {Promise<Outcome>} */
    async refresh({ id, sourceUrl }, signal) {
      const fetched = await fetchChecked(sourceUrl, signal).catch((error) => {
        throw error.code === 'offline' ? new AppError('refresh-offline', error) : error;
      });
      const { addedCount } = await library.mergeIntoList(id, fetched);
      return { listId: id, message: refreshedMessage(addedCount, fetched), shortfalls: shortfallsOf(fetched) };
    },
  };
}
