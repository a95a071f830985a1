// Works out what pasted text points at, without making a request.
import { z } from 'zod';

/**
 * @typedef {{kind: 'list', id: string, url: string} | {kind: 'short', url: string} | {kind: 'not-a-list' | 'invalid'}} ListLink
 */

const INVALID = { kind: 'invalid' };
const NOT_A_LIST = { kind: 'not-a-list' };
const BEST_FIRST = ['list', 'short', 'not-a-list'];
const WRAPPINGS_MAX = 4;

const GOOGLE_HOST = /^(?:(www|maps|consent)\.)?google\.(?:com|cat|[a-z]{2}|com?\.[a-z]{2})$/;
const LIST_PATH = /^\/(?:maps\/placelists|local\/userlists)\/list\/([\w-]+)/i;
const LIST_DATA = /!11m\d+!2s([\w-]+)/i;
// A place or a route that was opened from a list carries the list's id too.
const OTHER_PATH = /^\/maps\/(?:place|search|dir|d)\//i;

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Only the characters that a link can hold, so that quotes, brackets and Japanese text around it end it.
const WORD = /[\w.~:/?#@!$&*+,;=%-]+/g;
const LINK_START = /https?:\/\/|(?:^|[^\w.@/=-])(?=[a-z]+(?:\.[a-z]+){1,3}[/?])/i;
const CLOSING_MARKS = '.,;:!?*~';

const webUrlSchema = z.url({ protocol: /^https?$/ });
const listIdSchema = z.string().min(16).max(64);

/** Undoes percent-encoding of ASCII. Unlike decodeURIComponent, it survives a stray "%". */
const unescapeAscii = (text) =>
  text.replace(/%(?:25)*([2-7][\da-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

function judgeShortLink(host, path) {
  const prefix = { 'maps.app.goo.gl': '/', 'share.google': '/', 'goo.gl': '/maps/' }[host];
  if (typeof prefix !== 'string' || !path.toLowerCase().startsWith(prefix)) return INVALID;
  const code = /^[\w-]+/.exec(path.slice(prefix.length))?.[0];
  return code ? { kind: 'short', url: `https://${host}${prefix}${code}` } : INVALID;
}

/**
 * Judges one whole address, such as where a redirect ended.
 * @returns {ListLink}
 */
export function judgeUrl(address, wrappings = 0) {
  if (wrappings > WRAPPINGS_MAX || !webUrlSchema.safeParse(address).success) return INVALID;
  const url = new URL(address);
  if (url.username || url.password || url.port) return INVALID;

  const host = url.hostname.toLowerCase();
  const google = GOOGLE_HOST.exec(host);
  if (!google) return judgeShortLink(host, url.pathname);

  // The consent page, and the redirector that Gmail and Docs put round a link.
  if (google[1] === 'consent' || url.pathname === '/url') {
    const inner = ['continue', 'url', 'q'].map((key) => url.searchParams.get(key)).find(Boolean) ?? '';
    return judgeUrl(inner.includes('://') ? inner : unescapeAscii(inner), wrappings + 1);
  }

  const path = unescapeAscii(url.pathname);
  if (google[1] !== 'maps' && !/^\/(?:maps|local)(?:\/|$)/i.test(path)) return INVALID;
  if (OTHER_PATH.test(path)) return NOT_A_LIST;
  const id = (LIST_PATH.exec(path) ?? LIST_DATA.exec(path + unescapeAscii(url.search)))?.[1];
  return listIdSchema.safeParse(id).success ? { kind: 'list', id, url: listUrlOf(id) } : NOT_A_LIST;
}

function judgeWord(word) {
  const start = LINK_START.exec(word);
  if (!start) return INVALID;
  let end = word.length;
  while (CLOSING_MARKS.includes(word[end - 1])) end -= 1;
  return judgeUrl(`https://${word.slice(start.index + start[0].length, end)}`);
}

function bestLinkIn(text) {
  const links = (text.match(WORD) ?? []).map(judgeWord);
  return BEST_FIRST.map((kind) => links.find((link) => link.kind === kind)).find(Boolean) ?? INVALID;
}

// The shortest whole id and short-link code seen. Anything shorter before a line break was cut by it.
const isWhole = (link) => (link.kind === 'list' ? link.id.length >= 22 : /[\w-]{17}$/.test(link.url ?? ''));

/**
 * Finds the link in whatever the user pasted.
 * @returns {ListLink}
 */
export function readListLink(pasted) {
  const text = pasted.replace(INVISIBLE, '');
  const link = bestLinkIn(text);
  if (isWhole(link)) return link;
  // Mail and notes apps wrap a long link over lines. Join lines only until it is whole: what follows is not part of it.
  const lines = text.split(/[\r\n]+/).map((line) => line.replace(/^[\s>]+/, '').trimEnd());
  const first = lines.findIndex((line) => /https?:|goo/i.test(line));
  for (let count = 2; first >= 0 && count <= WRAPPINGS_MAX; count += 1) {
    const joined = bestLinkIn(lines.slice(first, first + count).join(''));
    if (joined.kind === 'list' ? isWhole(joined) : /\/[\w-]{17}$/.test(joined.url ?? '')) return joined;
  }
  return link;
}

/** The one address under which a list is stored, whichever link brought it in. */
export const listUrlOf = (id) => `https://www.google.com/maps/placelists/list/${id}`;
