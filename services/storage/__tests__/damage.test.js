import { at, createWorld, MINUTE, refuse, spot } from '../../../test/support/world';
import { HEAD_KEY } from '../keys';

const FAULTS = {
  'is cut short': ({ disk }, key) => disk.set(key, disk.get(key).slice(0, -3)),
  'has the wrong shape': ({ disk }, key) => disk.set(key, '[{"a":1}]'),
  'cannot be read': ({ storageHooks }, key) => (storageHooks.beforeRead = (read) => read === key && refuse()),
  'reads as null': ({ disk }, key) => disk.set(key, null),
};

async function setUp(kind, damage) {
  const lists = { Hurt: [spot('Café', 1000)], Fine: [spot('Museum', -1000), spot('Next door', 50)] };
  const world = await createWorld({ lists });
  const { disk, storageHooks } = world.phone;
  const key = [...disk.keys()].find((stored) => stored.includes(`:${kind}_v1`));
  const original = disk.get(key);
  damage(world.phone, key);
  const damaged = disk.get(key);
  await world.relaunch();
  return {
    world,
    expectUntouched: () => expect(disk.get(key)).toBe(damaged),
    async mend() {
      disk.set(key, original);
      storageHooks.beforeRead = null;
      await world.phone.open();
      await world.phone.returnToApp();
    },
  };
}

describe.each(Object.entries(FAULTS))('when a value %s', (_, damage) => {
  test.each(['list', 'places'])('in a %s key, that list is reported and kept, and the others work', async (kind) => {
    const { world, expectUntouched, mend } = await setUp(kind, damage);
    expect(world.library()).toMatchObject({ lists: [{ name: 'Fine' }], unreadableLists: [{ id: '1' }] });
    await world.walkTo(at(-900));
    expect(world.titles()).toEqual(['Next door', 'Museum']);
    await world.import('New', [spot('Park', 9000)]);
    expectUntouched();

    await mend();
    expect(world.list('Hurt').places).toHaveLength(1);
    expect(world.placeRegions()).toHaveLength(4);
  });

  test('in a pins key, the places stand in for it', async () => {
    const { world } = await setUp('pins', damage);
    await world.walkTo(at(900));
    expect(world.titles()).toContain('Café');
  });

  test('in a places key, its places still alert, without a name', async () => {
    const { world } = await setUp('places', damage);
    await world.walkTo(at(900));
    expect(world.sent().at(-1)).toMatchObject({ title: 'A saved place', body: '100 m away · Hurt' });
  });

  test('in the head, the app reports it and writes nothing', async () => {
    const { world, mend } = await setUp('head', damage);
    const writes = (world.phone.storageHooks.beforeWrite = jest.fn());
    expect(world.library()).toMatchObject({ status: 'failed', error: { code: 'read-failed' } });
    await expect(world.change({ onboardingDone: true })).rejects.toMatchObject({ code: 'read-failed' });
    expect(writes).not.toHaveBeenCalled();
    expect(world.placeRegions()).toHaveLength(3);

    await mend();
    expect(world.library().lists).toHaveLength(2);
  });

  test.each(['head', 'list'])('in the %s, the user can still delete everything', async (kind) => {
    const { world } = await setUp(kind, damage);
    await world.use(({ eraseEverything }) => eraseEverything());
    expect([...world.phone.disk]).toEqual([]);
    expect(world.library()).toMatchObject({ status: 'ready', unreadableLists: [] });
  });
});

test('damaged alert state is left in place, and alerts go on without repeating', async () => {
  const { world, expectUntouched } = await setUp('alerts', FAULTS['is cut short']);
  await world.walkTo(at(900));
  await world.relaunch();
  expect(world.titles().filter((title) => title === 'Café')).toHaveLength(1);
  expectUntouched();
});

test('a wake that can read no list leaves the regions running', async () => {
  const world = await createWorld({ lists: { Only: [spot('Café', 3000)] } });
  world.phone.storageHooks.beforeRead = (key) => key === HEAD_KEY || refuse();
  await world.walkTo(at(1000));
  world.phone.storageHooks.beforeRead = null;
  await world.walkTo(at(2900));
  expect(world.titles()).toEqual(['Café']);
});

test.each(['cannot be read', 'reads as null'])('alert state that %s for now is not taken for empty', async (fault) => {
  const { world, mend } = await setUp('alerts', FAULTS[fault]);
  await world.phone.advance(5 * MINUTE);
  expect(world.app().monitor.store.getState().failure).toBe('check-failed');
  await mend();
  expect(world.titles()).toEqual(['Next door']);
});

test('data from a newer release is left alone', async () => {
  const { world, expectUntouched } = await setUp('head', ({ disk }) => disk.set(HEAD_KEY, '{"format":2}'));
  expect(world.library().error.code).toBe('newer-format');
  expectUntouched();
});
