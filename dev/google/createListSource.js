import { listUrlOf } from '../../utils/listLink';
import { rowOf, writeListReply, writeUnknownListReply } from './writeListReply';

/**
 * Answers for Google: short links, and the pages of the given lists.
 * @param {() => {id: string, name: string, emoji?: string, shortUrl?: string, places: object[]}[]} getLists
 */
export function createListSource(getLists) {
  const requestedId = (url) => /\/entitylist\/getlist\?.*!1s([\w-]+)/.exec(url)?.[1];
  const find = (url) => getLists().find((list) => list.shortUrl === url || list.id === requestedId(url));

  function writePage(list, url) {
    const start = Number(/!5Bfrom-(\d+)/.exec(url)?.[1] ?? 0);
    const end = start + Number(/!4i(\d+)/.exec(url)[1]);
    const declaredCount = list.places.length;
    // The token is plain base64, which the app must make URL-safe.
    const nextToken = end < declaredCount ? `from+${end}==` : null;
    return writeListReply({ ...list, rows: list.places.slice(start, end).map(rowOf), declaredCount, nextToken });
  }

  return {
    has: (url) => Boolean(find(url)),

    /** @type {import('../../services/importing/createListFetcher').GetText} */
    async getText(url) {
      const list = find(url);
      const id = requestedId(url);
      if (id) return { status: 200, url, body: list ? writePage(list, url) : writeUnknownListReply(id) };
      return list ? { status: 200, url: listUrlOf(list.id), body: '' } : { status: 404, url, body: '' };
    },
  };
}
