import { AppError, failWith } from '../../utils/errors';

/** The checked value of stored text, or undefined if it is not valid. */
export function parseValue(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Reads and checks values that must exist. One that is missing, invalid or cannot be read comes back as undefined,
 * which callers report as unreadable.
 * @param {import('../adapters').Storage} storage
 */
export async function readValues(storage, keys, schema) {
  if (keys.length === 0) return [];
  const texts = new Map(
    // One bad value rejects the whole batch, so ask again one by one to get the others.
    await storage
      .multiGet(keys)
      .catch(() => Promise.all(keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)]))),
  );
  return keys.map((key) => parseValue(texts.get(key), schema));
}

/**
 * Reads text that need not exist. iOS also answers null after a failed read, so null is believed only if no stored key
 * `provesItExists`.
 */
export async function readOptional(storage, key, provesItExists = (stored) => stored === key) {
  const text = await storage.getItem(key).catch(failWith('read-failed'));
  const keys = text === null ? await storage.getAllKeys().catch(failWith('read-failed')) : [];
  if (keys.some(provesItExists)) throw new AppError('read-failed');
  return text;
}
