// The real fetcher and axios, against a server on loopback that answers for Google.
import { inventPlaces } from '../../../dev/geometry';
import { createListSource } from '../../../dev/google/createListSource';
import { rowOf, writeListReply, writeUnknownListReply } from '../../../dev/google/writeListReply';
import { serve } from '../../../test/support/loopback';
import { HOME } from '../../../test/support/world';
import { getText } from '../../device/getText';
import { createListFetcher } from '../createListFetcher';

const ID = 'AbCdEfGhIjKlMnOpQrStUv';
const LINK = `https://www.google.com/maps/placelists/list/${ID}`;
const SHORT = 'https://maps.app.goo.gl/AbCdEfGhIjKlMnOpQ';

const PLACES = inventPlaces({ seed: 1, centre: HOME, spreadMeters: 5000, count: 1201 });
const rows = (from, to) => PLACES.slice(from, to).map(rowOf);
const page = (fields) => ({ body: writeListReply({ id: ID, name: 'Berlin', rows: rows(0, 3), ...fields }) });

/** Serves https://HOST/PATH as /HOST/PATH. `answer` is a function of the address, or the answers in their order. */
async function setUp(answer, timeoutMs) {
  const requests = [];
  const origin = await serve(async (request, response) => {
    const url = `https:/${request.url}`;
    requests.push(url);
    const reply = await (Array.isArray(answer) ? (answer[requests.length - 1] ?? answer.at(-1)) : answer(url));
    if (reply.to) response.writeHead(302, { Location: reply.to.replace('https:/', '') }).end();
    else response.writeHead(reply.status ?? 200).end(reply.body);
  });
  const fetchList = createListFetcher(async (url, signal) => {
    const reply = await getText(url.replace('https:/', origin), signal, timeoutMs);
    return { ...reply, url: reply.url.replace(origin, 'https:/') };
  }, 0);
  return { fetchList, requests };
}

test('follows a short link and reads every page in order', async () => {
  const source = createListSource(() => [{ id: ID, name: 'Berlin', places: PLACES }]);
  const { fetchList, requests } = await setUp((url) => (url === SHORT ? { to: LINK } : source.getText(url)));
  const list = await fetchList(`Look! ${SHORT.replace('https', 'http')}?g_st=ic`);
  expect(list).toMatchObject({ name: 'Berlin', sourceUrl: LINK, missingCount: 0, unusableCount: 0 });
  expect(list.places.map((place) => place.externalId)).toEqual(PLACES.map((place) => place.cid));
  expect(requests).toHaveLength(5);
});

test('a link on a country host is read from google.com, without its token', async () => {
  const { fetchList, requests } = await setUp([page()]);
  await fetchList(`https://google.it/maps/placelists/list/${ID}?token=secret`);
  expect(requests).toEqual([
    `https://www.google.com/maps/preview/entitylist/getlist?authuser=0&hl=en&gl=us&pb=!1m4!1s${ID}!2e1!3m1!1e1!2e2!3e2!4i500!16b1`,
  ]);
});

test.each([
  ['the consent page', [{ to: `https://consent.google.de/ml?continue=${encodeURIComponent(LINK)}` }, {}, page()]],
  ['one 404', [{ status: 404 }, { to: LINK }, {}, page()]],
])('a short link gets past %s', async (_, answers) => {
  const { fetchList } = await setUp(answers);
  expect((await fetchList(SHORT)).places).toHaveLength(3);
});

test.each([
  ['a short link to a place', SHORT, [{ to: 'https://www.google.com/maps/place/Cafe/@1,2,3z' }, {}], 'not-a-list', 2],
  ['a short link off Google', SHORT, [{ to: `https://example.test/maps/placelists/list/${ID}` }, {}], 'not-a-list', 2],
  ['a short link that stays 404', SHORT, [{ status: 404 }], 'unreadable', 2],
  ['a place link', 'https://maps.google.com/?cid=1', [], 'not-a-list', 0],
  ['another host', `https://example.test/maps/placelists/list/${ID}`, [], 'invalid', 0],
  ['a private list', LINK, [{ body: writeUnknownListReply(ID) }], 'unreadable', 1],
  ['a 403', LINK, [{ ...page(), status: 403 }], 'unreadable', 1],
  ['a web page', LINK, [{ body: '<html>' }], 'unreadable', 1],
  ['a reply from off Google', LINK, [{ to: 'https://example.test/' }, page()], 'unreadable', 2],
  ['an empty list', LINK, [page({ rows: null, declaredCount: 0 })], 'empty', 1],
  ['a reply that stays blank', LINK, [page({ name: null, rows: null, declaredCount: null })], 'unreadable', 2],
  ['a count with no rows', LINK, [page({ rows: [], declaredCount: 9 })], 'unreadable', 2],
  ['only unusable rows', LINK, [page({ rows: [[], 7] })], 'unreadable', 1],
  ['too long a list', LINK, [page({ declaredCount: 10_001, nextToken: 'a' })], 'list-too-long', 1],
  ['a token that repeats', LINK, [page({ declaredCount: 900, nextToken: 'a' })], 'endless-pages', 2],
])('refuses %s', async (_, link, answers, code, requestCount) => {
  const { fetchList, requests } = await setUp(answers);
  await expect(fetchList(link)).rejects.toMatchObject({ code });
  expect(requests).toHaveLength(requestCount);
});

const short = page({ declaredCount: 5 });

test.each([
  ['a short reply that mends', [short, page({ rows: rows(0, 5) })], 5, 0, 0],
  ['a blank reply that mends', [page({ name: null, rows: null, declaredCount: null }), page()], 3, 0, 0],
  ['a reply that stays short', [short, page({ rows: rows(0, 2), declaredCount: 5 })], 3, 2, 0],
  ['a short reply whose retry fails', [short, { status: 500 }], 3, 2, 0],
  ['an unusable row', [page({ rows: [...rows(0, 2), [null, null, 'No position']] })], 2, 0, 1],
  ['pages that overlap', [page({ declaredCount: 5, nextToken: 'a' }), page({ rows: rows(2, 5) })], 5, 0, 0],
  [
    'an empty page in the middle',
    [page({ declaredCount: 5, nextToken: 'a' }), page({ rows: [], nextToken: 'b' }), page({ rows: rows(3, 5) })],
    5,
    0,
    0,
  ],
])('counts %s', async (_, answers, length, missingCount, unusableCount) => {
  const { fetchList } = await setUp(answers);
  const list = await fetchList(LINK);
  expect([list.places.length, list.missingCount, list.unusableCount]).toEqual([length, missingCount, unusableCount]);
});

test('a reply that declares no count is not vouched for', async () => {
  const { fetchList } = await setUp([page({ declaredCount: null })]);
  expect((await fetchList(LINK)).missingCount).toBeNull();
});

test('new tokens without end are refused quickly', async () => {
  let count = 0;
  const { fetchList, requests } = await setUp(() => page({ rows: rows(count, (count += 1)), nextToken: `t${count}` }));
  await expect(fetchList(LINK)).rejects.toMatchObject({ code: 'endless-pages' });
  expect(requests.length).toBeLessThanOrEqual(100);
});

const never = () => new Promise(() => {});

test('a timeout reads as unreadable, not as offline', async () => {
  const { fetchList } = await setUp(never, 30);
  await expect(fetchList(LINK)).rejects.toThrow("Couldn't read this list. Make sure it's shared publicly.");
});

test('cancelling ends a request under way', async () => {
  const controller = new AbortController();
  const { fetchList } = await setUp(() => never(controller.abort()));
  await expect(fetchList(LINK, { signal: controller.signal })).rejects.toMatchObject({ code: 'cancelled' });
});
