// Google's undocumented list endpoint. Nothing else in the app knows its format; docs/importing.md describes it.
import { z } from 'zod';

import { ADDRESS_MAX_CHARS, NAME_MAX_CHARS } from '../constants/limits';
import { AppError } from './errors';
import { latitudeSchema, longitudeSchema } from './records';
import { oneLine } from './text';

const PAGE_SIZE = 500;

/** The request for one page of a list. `hl` is fixed because it changes the places' names. */
export function pageUrlOf(listId, token) {
  const urlSafe = token?.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
  const page = urlSafe ? `!5B${urlSafe}` : '';
  const query = `!1m4!1s${listId}!2e1!3m1!1e1!2e2!3e2!4i${PAGE_SIZE}${page}!16b1`;
  return `https://www.google.com/maps/preview/entitylist/getlist?authuser=0&hl=en&gl=us&pb=${query}`;
}

const text = z.string().nullish();

const pageSchema = z.object({
  id: z.string(),
  name: text,
  emoji: text.catch(null),
  declaredCount: z.int().min(0).nullish(),
  rows: z.array(z.unknown()).nullish(),
  nextToken: z
    .string()
    .regex(/^[\w+/=-]*$/)
    .nullish(),
});

const rowSchema = z.object({
  name: text,
  address: text,
  nameAndAddress: text,
  lat: latitudeSchema,
  lng: longitudeSchema,
  signedCid: z
    .string()
    .regex(/^-?\d{1,20}$/)
    .nullish(),
});

const withoutName = (mixed, name) => (`${mixed}, `.startsWith(`${name}, `) ? mixed.slice(name.length + 2) : mixed);

/** Picks out only the fields that Pinnear keeps: a row also holds people and their notes. */
function readRow(item) {
  const spot = item?.[1];
  const { data: row } = rowSchema.safeParse({
    name: item?.[2],
    address: spot?.[4],
    nameAndAddress: spot?.[2],
    lat: spot?.[5]?.[2],
    lng: spot?.[5]?.[3],
    signedCid: spot?.[6]?.[1],
  });
  if (!row) return null;

  const { lat, lng } = row;
  const name = row.name ?? '';
  const address = oneLine(row.address || withoutName(row.nameAndAddress ?? '', name), ADDRESS_MAX_CHARS);
  const cid = BigInt.asUintN(64, BigInt(row.signedCid ?? 0));
  return {
    externalId: cid ? String(cid) : null,
    name:
      oneLine(name, NAME_MAX_CHARS) ||
      oneLine(address, NAME_MAX_CHARS) ||
      `Pin at ${lat.toFixed(4)}, ${lng.toFixed(4)}`,
    address: address || null,
    lat,
    lng,
    rawType: null,
    mapsUrl: cid
      ? `https://maps.google.com/?cid=${cid}`
      : `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`,
  };
}

/**
 * Reads one page of a reply. `rows` holds a place for each row, or null where the row is unusable.
 * @throws {AppError} `unreadable`, which covers a private or unknown list: Google answers those with HTTP 200 too.
 */
export function readListReply(body) {
  try {
    const [list, nextToken] = JSON.parse(body.trim().replace(/^\)\]\}'/, ''));
    if (!list) throw new Error('The reply holds no list: it is private or unknown.');
    const page = pageSchema.parse({
      id: list[0][0],
      name: list[4],
      emoji: list[17],
      declaredCount: list[12],
      rows: list[8],
      nextToken,
    });
    return {
      name: oneLine(page.name ?? '', NAME_MAX_CHARS),
      emoji: oneLine(page.emoji ?? '', NAME_MAX_CHARS) || null,
      declaredCount: page.declaredCount ?? null,
      rows: (page.rows ?? []).map(readRow),
      nextToken: page.nextToken || null,
    };
  } catch (error) {
    throw new AppError('unreadable', error);
  }
}
