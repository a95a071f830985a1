import { rowOf, writeListReply, writeUnknownListReply } from '../../dev/google/writeListReply';
import { fileWith, runScript } from '../../test/support/runScript';

const rows = [
  { name: 'Café Luso', lat: 41.148, lng: -8.615, cid: '18000000000000000000' },
  { name: 'Dropped pin', lat: 41.15, lng: -8.6 },
].map(rowOf);

test('prints a saved reply as places, in source order', () => {
  const { stdout, status } = runScript(
    'read-list',
    fileWith('a.txt', writeListReply({ id: 'x', name: 'Porto', rows })),
    '--json',
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    name: 'Porto',
    places: [
      {
        name: 'Café Luso',
        category: 'food',
        countryCode: 'PT',
        mapsUrl: 'https://maps.google.com/?cid=18000000000000000000',
      },
      { name: 'Dropped pin', externalId: null, visited: false },
    ],
  });
  expect(stdout).not.toMatch(/note|Person/);
});

test('says when a saved reply is only part of its list', () => {
  const reply = writeListReply({ id: 'x', name: 'Porto', rows, declaredCount: 9, nextToken: 'more' });
  const { stdout, stderr } = runScript('read-list', fileWith('b.txt', reply));
  expect(stdout).toContain('Porto: 2 places');
  expect(stderr).toContain('Only 2 of 9 places arrived.');
});

test.each([
  [
    fileWith('c.txt', writeUnknownListReply('x')),
    "Couldn't read this list. Make sure it's shared publicly.\nCause: The reply holds no list: it is private or unknown.\n",
  ],
  ['hello', "That isn't a Google Maps link. Paste the share link of a list.\n"],
  ['missing.txt', 'There is no file missing.txt.\n'],
])('fails with a message, case %#', (input, stderr) => {
  expect(runScript('read-list', input)).toMatchObject({ status: 1, stdout: '', stderr });
});

test.each([
  ['Mine: google.fr/maps/placelists/list/AbCdEfGhIjKlMnOpQrStUv.', '{"kind":"list","id":"AbCdEfGhIjKlMnOpQrStUv"}\n'],
  ['- maps.app.goo.gl/abc', '{"kind":"short"}\n'],
  ['', '{"kind":"invalid"}\n'],
])('explains "%s"', (text, stdout) =>
  expect(runScript('read-list', text, '--explain')).toMatchObject({ status: 0, stdout }),
);
