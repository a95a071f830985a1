import * as fc from 'fast-check';

import { SEEDED } from '../../test/support/world';
import { pageUrlOf, readListReply } from '../listReply';
import { fetchedListSchema } from '../records';

// Written out here, so that the parser is not only checked against the simulator's writer.
const OWNER = ['Ana Owner', 'photo', 'id'];
const row = (name, spot) => [null, spot, name, 'Secret note', null, null, null, [OWNER], null, null, null, null, OWNER];
const POSITION = [null, null, 41.15, -8.61];
const root = (rows) => [
  [['id'], 4, null, OWNER, ' Porto\n', '', null, null, rows, null, null, null, 7, null, [OWNER], null, null, '🍷'],
  'a+b/c==',
];
const read = (rows) => readListReply(`)]}'\n${JSON.stringify(root(rows))}`);

test('reads a place, with its unsigned id and without any person or note', () => {
  expect(
    read([row('Café\nLuso', [null, null, 'x', null, '1 Rua A', POSITION, ['0', '-6613953165144310848']])]),
  ).toEqual({
    name: 'Porto',
    emoji: '🍷',
    declaredCount: 7,
    nextToken: 'a+b/c==',
    rows: [
      {
        externalId: '11832790908565240768',
        name: 'Café Luso',
        address: '1 Rua A',
        lat: 41.15,
        lng: -8.61,
        rawType: null,
        mapsUrl: 'https://maps.google.com/?cid=11832790908565240768',
      },
    ],
  });
});

test.each([
  [
    'Dropped pin',
    '',
    '',
    { externalId: null, address: null, mapsUrl: 'https://www.google.com/maps/search/?api=1&query=41.15,-8.61' },
  ],
  ['Luso', 'Luso, 1 Rua A', '', { address: '1 Rua A' }],
  ['Luso', 'Luso', '', { address: null }],
  ['', '', '1 Rua A', { name: '1 Rua A' }],
  [null, '', '', { name: 'Pin at 41.1500, -8.6100' }],
  ['🍜'.repeat(5000), '', '', { name: '🍜'.repeat(200) }],
])('names and addresses, case %#', (name, mixed, address, expected) => {
  expect(read([row(name, [null, null, mixed, null, address, POSITION])]).rows[0]).toMatchObject(expected);
});

test('a row with no usable position is counted, not dropped', () => {
  const positions = [null, [null, null, 91, 0], [null, null, '41', '8']];
  expect(read([null, ...positions.map((position) => row('X', [null, null, '', null, '', position]))]).rows).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test('the next page is asked for with a URL-safe token', () => {
  expect(pageUrlOf('ID', 'a+b/c==')).toContain('!1sID!2e1!3m1!1e1!2e2!3e2!4i500!5Ba-b_c!16b1');
});

test('any reply gives valid places or "unreadable"', () => {
  const graft = (tree, [step, ...path], value) =>
    step === undefined || !Array.isArray(tree)
      ? value
      : tree.map((branch, at) => (at === step ? graft(branch, path, value) : branch));
  const whole = root([row('Luso', [null, null, 'Luso, Rua', null, '', POSITION, ['1', '2']])]);
  const starts = fc.constantFrom([], [0], [0, 8], [0, 8, 0], [0, 8, 0, 1], [0, 8, 0, 1, 5], [0, 8, 0, 1, 6]);
  const grafted = fc
    .tuple(starts, fc.nat(8), fc.jsonValue())
    .map(([start, step, value]) => `)]}'\n${JSON.stringify(graft(whole, [...start, step], value))}`);

  const property = fc.property(fc.oneof(grafted, grafted, fc.json(), fc.string({ unit: 'binary' })), (body) => {
    let page;
    try {
      page = readListReply(body);
    } catch (error) {
      return error.code === 'unreadable';
    }
    return fetchedListSchema.safeParse({ name: 'List', places: page.rows.filter(Boolean) }).success;
  });
  fc.assert(property, { ...SEEDED, numRuns: 2000 });
});
