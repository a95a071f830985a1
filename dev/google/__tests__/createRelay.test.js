import axios from 'axios';

import { serve } from '../../../test/support/loopback';
import { createRelay } from '../createRelay';

/** One server on loopback plays both parts: /maps/ is allowed, and the rest of it is not. */
async function setUp({ hasDefaults = false } = {}) {
  const requests = [];
  const origin = await serve((request, response) => {
    requests.push(request.url);
    const to = { '/maps/short': '/maps/list', '/maps/away': '/elsewhere' }[request.url];
    if (request.url === '/maps/broken') response.destroy();
    else if (to) response.writeHead(302, { Location: to }).end();
    else response.end(`cookie: ${request.headers.cookie}`);
  });
  const relay = createRelay(hasDefaults ? undefined : [`${origin}/maps/`]);
  const page = await serve((request, response) => relay(request, response, () => response.end('page')));
  const get = (path, headers) =>
    axios.get(`${page}/relay`, { params: { url: origin + path }, headers, validateStatus: null });
  return { origin, page, requests, get };
}

test('follows redirects, says where they ended, and passes no cookie on', async () => {
  const { origin, get } = await setUp();
  expect((await get('/maps/short', { Cookie: 'a=1' })).data).toEqual({
    status: 200,
    url: `${origin}/maps/list`,
    body: 'cookie: undefined',
  });
});

test('reports a redirect to elsewhere without going there', async () => {
  const { origin, get, requests } = await setUp();
  expect((await get('/maps/away')).data.url).toBe(`${origin}/elsewhere`);
  expect(requests).toEqual(['/maps/away']);
});

test.each([
  ['another address', '/elsewhere', {}, {}],
  ['a path that climbs out', '/maps/../elsewhere', {}, {}],
  ['another site in the browser', '/maps/list', { 'Sec-Fetch-Site': 'cross-site' }, {}],
  ['another host name', '/maps/list', { Host: 'example.test' }, {}],
  ['loopback, by default', '/maps/list', {}, { hasDefaults: true }],
])('refuses %s', async (_, path, headers, options) => {
  const { get, requests } = await setUp(options);
  expect((await get(path, headers)).status).toBe(403);
  expect(requests).toEqual([]);
});

test('answers 502 when the connection fails, and leaves other paths to the dev server', async () => {
  const { get, page } = await setUp();
  expect((await get('/maps/broken')).status).toBe(502);
  expect((await axios.get(page)).data).toBe('page');
});
