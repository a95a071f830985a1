// How one list is split into stored values, and put together again.
import { z } from 'zod';

import { CHUNK_PLACES } from '../../constants/limits';
import { packPins, PIN_LENGTH } from '../../utils/pins';
import { integersSchema, listSchema, placeSchema, tombstoneSchema } from '../../utils/records';
import { listKey, pinsKey, placesKey } from './keys';
import { readValues } from './readValues';

/**
 * @typedef {object} ListContent
 * @property {import('../../utils/records').PlaceList} list
 * @property {import('../../utils/records').Place[]} places In the order of their ids.
 * @property {import('../../utils/records').Tombstone[]} tombstones
 */

/** `chunks` gives the revision at which each chunk was last written. */
export const listRecordSchema = z.object({ list: listSchema, chunks: z.record(z.string(), z.int()) });

const chunkSchema = z.object({ places: z.array(placeSchema), tombstones: z.array(tombstoneSchema) });
const namesSchema = z.object({ places: z.array(placeSchema.pick({ id: true, name: true })) });
const pinsSchema = integersSchema.refine((pins) => pins.length % PIN_LENGTH === 0);

// A place's chunk follows from its id, so an edit never moves other places between chunks.
const chunkOf = (id) => Math.floor(id / CHUNK_PLACES);

const chunkKeys = ({ list, chunks }, keyOf) =>
  Object.entries(chunks).map(([chunk, revision]) => keyOf(list.id, chunk, revision));

/** Every key that a list's record points at. */
export const partKeysOf = (record) => [...chunkKeys(record, placesKey), ...chunkKeys(record, pinsKey)];

function splitIntoChunks(content) {
  const chunks = new Map();
  for (const kind of ['places', 'tombstones']) {
    for (const item of content?.[kind] ?? []) {
      const number = chunkOf(item.id);
      if (!chunks.has(number)) chunks.set(number, { places: [], tombstones: [] });
      chunks.get(number)[kind].push(item);
    }
  }
  return chunks;
}

const isSameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/**
 * The values to write for a changed list: its record, and the chunks that differ from `before`.
 * @param {ListContent} content
 * @param {{record?: object, content?: ListContent}} before
 */
export function encodeList(content, before, revision) {
  const { list } = content;
  const oldChunks = splitIntoChunks(before.content);
  const record = { list, chunks: {} };
  const entries = [];
  for (const [number, { places, tombstones }] of splitIntoChunks(content)) {
    const old = oldChunks.get(number);
    const isUnchanged = old && isSameItems(old.places, places) && isSameItems(old.tombstones, tombstones);
    record.chunks[number] = isUnchanged ? before.record.chunks[number] : revision;
    if (isUnchanged) continue;
    const stored = places.map((place) => ({ ...place, lastAlertAt: undefined }));
    entries.push(
      [placesKey(list.id, number, revision), JSON.stringify({ places: stored, tombstones })],
      [pinsKey(list.id, number, revision), JSON.stringify(packPins(places))],
    );
  }
  return { record, entries: [...entries, [listKey(list.id, revision), JSON.stringify(record)]] };
}

/** @returns {Promise<ListContent | undefined>} undefined unless every chunk could be read */
export async function readListContent(storage, record) {
  const chunks = await readValues(storage, chunkKeys(record, placesKey), chunkSchema);
  if (chunks.includes(undefined)) return undefined;
  return {
    list: record.list,
    places: chunks.flatMap((chunk) => chunk.places),
    tombstones: chunks.flatMap((chunk) => chunk.tombstones),
  };
}

/** The pins of the given lists. Pins that cannot be read are packed again from their places. */
export async function readListPins(storage, records) {
  const keysOf = (keyOf) => records.flatMap((record) => chunkKeys(record, keyOf));
  const parts = await readValues(storage, keysOf(pinsKey), pinsSchema);
  const lostKeys = keysOf(placesKey).filter((_, index) => !parts[index]);
  const rebuilt = (await readValues(storage, lostKeys, chunkSchema)).map((chunk) => chunk && packPins(chunk.places));
  return { pins: [].concat(...[...parts, ...rebuilt].filter(Boolean)), isWhole: !rebuilt.includes(undefined) };
}

/** The names for an alert, from the one chunk that holds the place. */
export async function readPlaceNames(storage, records, id) {
  const number = chunkOf(id);
  const holders = records.filter((record) => number in record.chunks);
  const keys = holders.map(({ list, chunks }) => placesKey(list.id, number, chunks[number]));
  const chunks = await readValues(storage, keys, namesSchema);
  for (const [index, chunk] of chunks.entries()) {
    const place = chunk?.places.find((candidate) => candidate.id === String(id));
    if (place) return { name: place.name, listName: holders[index].list.name };
  }
  // The chunk is unreadable, but the place is still there: better a nameless alert than none.
  return { name: 'A saved place', listName: holders[Math.max(0, chunks.indexOf(undefined))].list.name };
}
