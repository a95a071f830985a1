// Browsers block the app's requests to Google, so the simulator page asks its dev server to make them.
import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '../../constants/limits';
import { judgeUrl } from '../../utils/listLink';
import { RELAY_PATH } from './getThroughRelay';

const GOOGLE_PREFIXES = [
  'https://www.google.com/maps/',
  'https://www.google.com/share.google?',
  'https://maps.app.goo.gl/',
  'https://goo.gl/maps/',
  'https://share.google/',
];
const HOPS_MAX = 5;

/** Only the simulator page may use the relay: not another site in the same browser, and not another machine. */
const isFromOwnPage = ({ headers, socket }) =>
  /^(::1|(::ffff:)?127\.[\d.]+)$/.test(socket.remoteAddress) &&
  /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/.test(headers.host) &&
  (headers['sec-fetch-site'] ?? 'same-origin') === 'same-origin';

/** Connect middleware. It answers with `{status, url, body}`, and requests nothing outside `prefixes`. */
export function createRelay(prefixes = GOOGLE_PREFIXES) {
  const isAllowed = (url) => URL.canParse(url) && prefixes.some((prefix) => new URL(url).href.startsWith(prefix));

  async function follow(url, hops = 0) {
    const options = { maxRedirects: 0, timeout: REQUEST_TIMEOUT_MS, responseType: 'text', validateStatus: null };
    const { status, headers, data } = await axios.get(url, options);
    if (!headers.location || hops === HOPS_MAX) return { status, url, body: data };
    const next = new URL(headers.location, url).href;
    // The app judges a redirect by its address alone, so there is no need to go there.
    if (!isAllowed(next) || judgeUrl(next).kind === 'list') return { status: 200, url: next, body: '' };
    return follow(next, hops + 1);
  }

  return async (request, response, next) => {
    if (!request.url.startsWith(`${RELAY_PATH}?`)) return next();
    const url = new URL(request.url, 'http://localhost').searchParams.get('url');
    if (!isFromOwnPage(request) || !isAllowed(url)) return response.writeHead(403).end();
    try {
      const reply = JSON.stringify(await follow(url));
      return response.writeHead(200, { 'Content-Type': 'application/json' }).end(reply);
    } catch (error) {
      return response.writeHead(error.code === 'ECONNABORTED' ? 504 : 502).end();
    }
  };
}
