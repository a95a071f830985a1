import { failWith } from '../../utils/errors';
import { parseValue, readOptional } from './readValues';

/**
 * One value that the monitor carries from wake to wake, under a key of its own.
 *
 * A damaged value is left where it is and the record moves on to the next slot: waiting for it to mend would stop
 * every alert for good. A read that merely fails is an error, and is tried again at the next wake.
 *
 * @template T
 * @param {import('../adapters').Storage} storage
 * @param {{keyOf: (slot: number) => string, schema: import('zod').ZodType<T>, empty: T, encode?: (value: T) => unknown}} format
 */
export function createWakeRecord(storage, { keyOf, schema, empty, encode = (value) => value }) {
  let held = null;

  async function load(slot) {
    const text = await readOptional(storage, keyOf(slot));
    if (text === null) return { slot, value: empty, storedText: JSON.stringify(encode(empty)) };
    const value = parseValue(text, schema);
    return value === undefined ? load(slot + 1) : { slot, value, storedText: text };
  }

  return {
    /** @returns {Promise<T>} */
    read: async () => (held ??= await load(0)).value,

    /** The value as last read or written, without waiting. */
    peek: () => held?.value ?? empty,

    /** Call after `read`. The value holds for this process even if it cannot be saved. */
    async write(value) {
      const text = JSON.stringify(encode(value));
      held.value = value;
      if (text === held.storedText) return;
      held.storedText = null;
      await storage.setItem(keyOf(held.slot), text).catch(failWith('save-failed'));
      held.storedText = text;
    },

    forget() {
      held = null;
    },
  };
}
