import { at, createWorld, spot } from '../../../test/support/world';

const grid = (prefix) =>
  Array.from({ length: 10_000 }, (_, index) =>
    spot(`${prefix} ${index}`, 3000 + (index % 100) * 25, Math.floor(index / 100) * 25),
  );

function watchStorage({ storageHooks }) {
  const seen = { reads: [], bytes: 0 };
  storageHooks.beforeRead = (key) => seen.reads.push(key);
  storageHooks.beforeWrite = (_, value) => (seen.bytes += Buffer.byteLength(value ?? ''));
  return seen;
}

test('30,000 places fit in small values and open again, and one more is refused', async () => {
  const world = await createWorld({ lists: { A: grid('A'), B: grid('B'), C: grid('C') } });
  expect(Math.max(...[...world.phone.disk.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(200_000);
  await expect(world.import('D', [spot('One more', 0)])).rejects.toMatchObject({ code: 'too-many-places' });
  await expect(world.refresh('A', [spot('One more', 0)])).rejects.toMatchObject({ code: 'list-too-long' });
  await world.relaunch();
  expect(world.library().lists.map((list) => list.places.length)).toEqual([10_000, 10_000, 10_000]);
});

test('an alert for all of 10,000 places reads one chunk of them and writes under 100 kB', async () => {
  const world = await createWorld({ lists: { A: grid('A') }, settings: { radiusMeters: 2000 } });
  const seen = watchStorage(world.phone);
  await world.walkTo(at(4250, 1250));
  expect(world.titles()).toEqual(['10,000 saved places nearby']);
  expect(seen.reads.filter((key) => key.includes('places'))).toHaveLength(1);
  expect(seen.bytes).toBeLessThan(100_000);
});

test('a visit rewrites one chunk', async () => {
  const world = await createWorld({ lists: { A: grid('A') } });
  const seen = watchStorage(world.phone);
  await world.use(({ library }) => library.setVisited(world.place('A 5000').id, true));
  expect(seen.bytes).toBeLessThan(150_000);
});
