// From a link to every place of its list, over whatever transport is handed in.
import { LIST_PLACES_MAX, RETRY_PAUSE_MS } from '../../constants/limits';
import { AppError } from '../../utils/errors';
import { judgeUrl, listUrlOf, readListLink } from '../../utils/listLink';
import { pageUrlOf, readListReply } from '../../utils/listReply';

/**
 * One GET with redirects followed; `url` is where it ended. Rejects with `offline`, `unreadable` or `cancelled`.
 * @typedef {(url: string, signal?: AbortSignal) => Promise<{status: number, url: string, body: string}>} GetText
 */

// Five times what the longest list needs, in case Google sends smaller pages than it is asked for.
const PAGES_MAX = 100;
const UNTITLED = 'Untitled list';

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * @param {GetText} getText
 * @returns {import('../adapters').Adapters['fetchList']}
 */
export function createListFetcher(getText, retryPauseMs = RETRY_PAUSE_MS) {
  async function followShortLink(url, signal) {
    let reply = await getText(url, signal);
    // A link that was made moments ago can answer 404 once.
    if (reply.status === 404 && judgeUrl(reply.url).kind === 'short')
      reply = await pause(retryPauseMs).then(() => getText(url, signal));
    const link = judgeUrl(reply.url);
    if (link.kind === 'list') return link.id;
    const hasLedElsewhere = link.kind === 'not-a-list' || (link.kind === 'invalid' && reply.status === 200);
    throw new AppError(hasLedElsewhere ? 'not-a-list' : 'unreadable');
  }

  async function readPage(id, token, signal) {
    const reply = await getText(pageUrlOf(id, token), signal);
    if (reply.status !== 200 || judgeUrl(reply.url).kind === 'invalid') throw new AppError('unreadable');
    return readListReply(reply.body);
  }

  async function readPages(id, signal) {
    const first = await readPage(id, null, signal);
    const rows = [];
    const seenLinks = new Set();
    const seenTokens = new Set();
    for (let page = first; ; page = await readPage(id, page.nextToken, signal)) {
      // Pages overlap when the list is edited between two requests.
      const fresh = page.rows.filter((row) => !row || !seenLinks.has(row.mapsUrl));
      rows.push(...fresh.slice(0, LIST_PLACES_MAX + 1));
      fresh.forEach((row) => seenLinks.add(row?.mapsUrl));
      if (Math.max(page.declaredCount, rows.length) > LIST_PLACES_MAX) throw new AppError('list-too-long');
      if (!page.nextToken) break;
      if (seenTokens.has(page.nextToken) || seenTokens.size + 1 === PAGES_MAX) throw new AppError('endless-pages');
      seenTokens.add(page.nextToken);
    }
    const isBlank = rows.length === 0 && first.declaredCount !== 0;
    const missingCount = first.declaredCount === null ? null : Math.max(0, first.declaredCount - rows.length);
    return { ...first, rows, isBlank, missingCount };
  }

  /** Under load Google can send fewer rows than it declares. Asks once more, and keeps the fuller answer. */
  async function readFullest(id, signal) {
    const first = await readPages(id, signal);
    if (first.missingCount === 0) return first;
    try {
      await pause(retryPauseMs);
      const second = await readPages(id, signal);
      return second.rows.length >= first.rows.length ? second : first;
    } catch (error) {
      if (error.code === 'cancelled' || first.isBlank) throw error;
      return first;
    }
  }

  return async function fetchList(url, { signal } = {}) {
    const link = readListLink(url);
    if (!link.url) throw new AppError(link.kind);
    const id = link.id ?? (await followShortLink(link.url, signal));

    const { name, emoji, rows, isBlank, missingCount } = await readFullest(id, signal);
    const places = rows.filter(Boolean);
    if (places.length === 0) throw new AppError(isBlank || rows.length > 0 ? 'unreadable' : 'empty');
    const unusableCount = rows.length - places.length;
    return { name: name || UNTITLED, places, sourceUrl: listUrlOf(id), emoji, missingCount, unusableCount };
  };
}
