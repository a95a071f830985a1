// The app's only way onto the network.
import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '../../constants/limits';
import { AppError } from '../../utils/errors';

const NO_NETWORK_CODES = ['ERR_NETWORK', 'ENOTFOUND', 'EAI_AGAIN', 'ENETUNREACH', 'ECONNREFUSED'];

/** @type {import('../importing/createListFetcher').GetText} */
export async function getText(url, signal, timeoutMs = REQUEST_TIMEOUT_MS) {
  if (signal?.aborted) throw new AppError('cancelled');
  // Not axios's own timeout: on Android that arrives as ERR_NETWORK, and would read as "No connection".
  const controller = new AbortController();
  const abort = () => controller.abort();
  const deadline = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  try {
    const { status, data, request } = await axios.get(url, {
      signal: controller.signal,
      withCredentials: false,
      responseType: 'text',
      validateStatus: null,
    });
    // A phone gives the final address in the first of these, Node in the second.
    return { status, url: request.responseURL || request.res?.responseUrl || url, body: data };
  } catch (error) {
    if (signal?.aborted) throw new AppError('cancelled', error);
    throw new AppError(NO_NETWORK_CODES.includes(error.code) ? 'offline' : 'unreadable', error);
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', abort);
  }
}
