// Writes replies in the format of Google's list endpoint, so that samples and tests go through the real parser.

const PERSON = ['A. Person', '', 'person-id'];
const wrap = (root) => `)]}'\n${JSON.stringify(root)}`;

/** @param {{name: string, lat: number, lng: number, address?: string, cid?: string}} place no `cid` for a dropped pin */
export function rowOf({ name, lat, lng, address = '', cid }) {
  const spot = [null, null, address && `${name}, ${address}`, null, address, [null, null, lat, lng]];
  if (cid) spot.push(['0', String(BigInt.asIntN(64, BigInt(cid)))]);
  return [null, spot, name, 'A private note', null, null, null, [], [[1]], null, null, null, PERSON];
}

export function writeListReply({ id, name, emoji = null, rows, declaredCount = rows.length, nextToken = null }) {
  const list = Object.assign([], { 0: [id, 1], 3: PERSON, 4: name, 8: rows, 12: declaredCount, 17: emoji });
  return wrap([list, nextToken]);
}

export const writeUnknownListReply = (id) => wrap([null, null, [4, id]]);
