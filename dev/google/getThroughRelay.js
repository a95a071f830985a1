import { getText } from '../../services/device/getText';
import { AppError } from '../../utils/errors';

export const RELAY_PATH = '/relay';

/** @type {import('../../services/importing/createListFetcher').GetText} */
export async function getThroughRelay(url, signal) {
  const { status, body } = await getText(`${RELAY_PATH}?url=${encodeURIComponent(url)}`, signal);
  if (status !== 200) throw new AppError(status === 502 ? 'offline' : 'unreadable');
  return JSON.parse(body);
}
