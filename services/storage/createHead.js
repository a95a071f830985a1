// The head is the one key whose write commits a change: it holds the settings and points at each list's record.
import { z } from 'zod';

import { DEFAULT_SETTINGS } from '../../constants/monitoring';
import { AppError } from '../../utils/errors';
import { settingsSchema } from '../../utils/records';
import { HEAD_KEY, listIdOfKey, PREFIX } from './keys';
import { parseValue, readOptional } from './readValues';

const FORMAT = 1;

const headSchema = z.object({
  format: z.literal(FORMAT),
  revision: z.int(),
  nextId: z.int(),
  settings: settingsSchema,
  /** The revision of each list's record, by list id. */
  lists: z.record(z.string(), z.int()),
  isErasing: z.boolean().optional(),
});
const newerHeadSchema = z.object({ format: z.int().gt(FORMAT) });

const FIRST_HEAD = { format: FORMAT, revision: 0, nextId: 1, settings: DEFAULT_SETTINGS, lists: {} };

/** @param {import('../adapters').Storage} storage */
export function createHead(storage) {
  let current = null;
  let isStored = false;
  let isInDoubt = false;

  async function load() {
    // The head is written before any part and removed after them all.
    const text = await readOptional(storage, HEAD_KEY, (key) => key === HEAD_KEY || listIdOfKey(key));
    isStored = text !== null;
    if (!isStored) return FIRST_HEAD;
    const head = parseValue(text, headSchema);
    if (!head) throw new AppError(parseValue(text, newerHeadSchema) ? 'newer-format' : 'read-failed');
    return head;
  }

  async function put(head) {
    isInDoubt = true;
    await storage.setItem(HEAD_KEY, JSON.stringify(head));
    [current, isStored, isInDoubt] = [head, true, false];
  }

  async function commit(head) {
    try {
      await put(head);
    } catch (error) {
      // iOS keeps a value whose write failed, and would save it along with the next write to any key.
      if (current) await put(current);
      throw error;
    }
  }

  async function finishErasing() {
    if (!current.isErasing) return;
    const others = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX) && key !== HEAD_KEY);
    if (others.length > 0) await storage.multiRemove(others);
    await storage.multiRemove([HEAD_KEY]);
    [current, isStored] = [FIRST_HEAD, false];
  }

  const read = async () => (current ??= await load());

  return {
    read,
    commit,
    finishErasing,

    /** Whether the stored head is certainly the one that `read` gives. */
    isCertain: () => !isInDoubt,

    /** Must come before any part is written. Gives the head to build on. */
    async prepare() {
      await read();
      await finishErasing();
      if (!isStored) await put(current);
      return current;
    },

    /** From here on the data counts as deleted, whether or not `finishErasing` gets to the end. */
    startErasing: () => commit({ ...FIRST_HEAD, isErasing: true }),
  };
}
