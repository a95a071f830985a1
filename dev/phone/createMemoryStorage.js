const ANDROID_READABLE_CHARS = 2_000_000;

/**
 * AsyncStorage in memory, with the worse habit of each platform: `multiSet` writes key by key as on iOS, and a value
 * over 2 MB saves and then cannot be read, as on Android.
 * @param {Map<string, string>} values
 * @param {{beforeRead?: (key: string) => void, beforeWrite?: (key: string, value: string | null) => unknown}} hooks
 *   Either may throw, to make that read or write fail. A removal is a write of null.
 * @returns {import('../../services/adapters').Storage}
 */
export function createMemoryStorage(values = new Map(), hooks = {}) {
  function read(key) {
    hooks.beforeRead?.(key);
    const value = values.get(key) ?? null;
    if (value?.length > ANDROID_READABLE_CHARS) throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  async function write(entries) {
    for (const [key, value] of entries) {
      await hooks.beforeWrite?.(key, value);
      if (value === null) values.delete(key);
      else values.set(key, value);
    }
  }

  return {
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => write([[key, value]]),
    multiSet: write,
    multiRemove: (keys) => write(keys.map((key) => [key, null])),
  };
}
