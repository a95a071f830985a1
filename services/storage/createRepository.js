// Everything that Pinnear stores. A change writes new parts under new keys and then moves the head to them, so a
// failure at any point leaves the old data or the new.
import { Mutex } from 'async-mutex';

import { AppError, failWith } from '../../utils/errors';
import { PIN_LENGTH } from '../../utils/pins';
import { createHead } from './createHead';
import { createWakeRecord } from './createWakeRecord';
import { listIdOfKey, listKey } from './keys';
import { encodeList, listRecordSchema, partKeysOf, readListContent, readListPins, readPlaceNames } from './listParts';
import { readValues } from './readValues';
import { ALERTS_FORMAT, PLAN_FORMAT } from './wakeFormats';

/**
 * Call every other method inside `exclusively`: tasks and screens share one JavaScript context, and storage has no lock.
 * @param {import('../adapters').Storage} storage
 */
export function createRepository(storage) {
  const mutex = new Mutex();
  const head = createHead(storage);
  const alerts = createWakeRecord(storage, ALERTS_FORMAT);
  const plan = createWakeRecord(storage, PLAN_FORMAT);
  const records = new Map();
  const contents = new Map();
  let watched = null;
  // A revision is never used twice: the head of a commit that seemed to fail may be pointing at its parts.
  let lastRevision = 0;

  async function readRecords() {
    const lists = Object.entries((await head.read()).lists);
    const unread = lists.filter(([id]) => !records.get(id));
    const keys = unread.map(([id, revision]) => listKey(id, revision));
    (await readValues(storage, keys, listRecordSchema)).forEach((record, at) => records.set(unread[at][0], record));
    return lists.map(([id]) => ({ id, record: records.get(id) }));
  }

  async function removeLeftovers() {
    const { lists } = await head.read();
    if (!head.isCertain()) return;
    await head.finishErasing();
    const known = [...records].filter(([id, record]) => record && id in lists);
    const live = new Set(known.flatMap(([id, record]) => [listKey(id, lists[id]), ...partKeysOf(record)]));
    const leftovers = (await storage.getAllKeys()).filter((key) => {
      const id = listIdOfKey(key);
      // Without a list's record there is no telling which of its parts are live.
      return id && !live.has(key) && (records.get(id) || !(id in lists));
    });
    if (leftovers.length > 0) await storage.multiRemove(leftovers);
  }

  /** Never rejects. What it leaves is unreachable, and the next launch or commit tries again. */
  const sweep = () => Promise.allSettled([removeLeftovers()]);

  async function save(write) {
    await head.read();
    try {
      await write(await head.prepare());
    } catch (error) {
      throw new AppError('save-failed', error);
    } finally {
      await sweep();
    }
  }

  const nextRevision = (before) => (lastRevision = Math.max(lastRevision, before.revision) + 1);

  return {
    alerts,
    plan,
    sweep,
    exclusively: (work) => mutex.runExclusive(work),
    readSettings: async () => (await head.read()).settings,
    readNextId: async () => (await head.read()).nextId,

    /** Every list, oldest first. One that cannot be read has no `content`, and is tried again on the next call. */
    async readLists() {
      const lists = await readRecords();
      for (const { id, record } of lists) {
        if (record && !contents.get(id)) contents.set(id, await readListContent(storage, record));
      }
      return lists.map(({ id, record }) => ({ id, list: record?.list, content: contents.get(id) }));
    },

    /** What a wake needs, without reading a single place. */
    async readWatchlist() {
      const { settings, revision } = await head.read();
      const lists = settings.monitoringEnabled ? await readRecords() : [];
      const alerting = lists.map(({ record }) => record).filter((record) => record?.list.alertsEnabled);
      const version = `${revision}/${alerting.length}`;
      if (!watched?.isWhole || watched.version !== version) {
        watched = { version, ...(await readListPins(storage, alerting)) };
      }
      const { pins } = watched;
      const readNames = (id) => readPlaceNames(storage, alerting, id);
      const isWhole = watched.isWhole && lists.every(({ record }) => record);
      return { settings, revision, pins, count: pins.length / PIN_LENGTH, isWhole, readNames };
    },

    saveSettings: (settings) => save((before) => head.commit({ ...before, settings })),

    /** @param {import('./listParts').ListContent} content */
    saveList: (content, nextId) =>
      save(async (before) => {
        const { id } = content.list;
        const revision = nextRevision(before);
        const { record, entries } = encodeList(
          content,
          { record: records.get(id), content: contents.get(id) },
          revision,
        );
        await storage.multiSet(entries);
        await head.commit({ ...before, revision, nextId, lists: { ...before.lists, [id]: revision } });
        records.set(id, record);
        contents.set(id, content);
      }),

    removeList: (id) =>
      save(async (before) => {
        const { [id]: removed, ...lists } = before.lists;
        await head.commit({ ...before, revision: nextRevision(before), lists });
        records.delete(id);
        contents.delete(id);
      }),

    async erase() {
      await head.startErasing().catch(failWith('save-failed'));
      [records, contents].forEach((cache) => cache.clear());
      [alerts, plan].forEach((record) => record.forget());
      await head.finishErasing().catch(failWith('erase-unfinished'));
    },
  };
}
