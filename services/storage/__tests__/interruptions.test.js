import { at, createWorld, refuse, spot, street } from '../../../test/support/world';
import { HEAD_KEY } from '../keys';

const LISTS = { Long: street(300, 5000, 20), Short: [spot('Café', 1000)] };

const OPERATIONS = {
  'an import': (world) => world.import('New', street(260, -9000, 5)),
  'a refresh': (world) => world.refresh('Long', street(520, 5001, 20).slice(3)),
  'a visit': (world) => world.use(({ library }) => library.setVisited(world.place('Place 270').id, true)),
  'deleting a place': (world) => world.use(({ library }) => library.deletePlace(world.place('Place 3').id)),
  'a rename': (world) => world.use(({ library }) => library.renameList(world.list('Long').id, 'Renamed')),
  "a list's switch": (world) => world.use(({ library }) => library.setListAlerts(world.list('Long').id, false)),
  'deleting a list': (world) => world.use(({ library }) => library.deleteList(world.list('Long').id)),
  'a setting': (world) => world.change({ radiusMeters: 500 }),
  'deleting all data': (world) => world.use(({ eraseEverything }) => eraseEverything()),
};

const shown = (world) => world.library();
const partKeys = (world) => [...world.phone.disk.keys()].filter((key) => /list|places|pins/.test(key)).sort();

describe.each(Object.entries(OPERATIONS))('%s', (_, operate) => {
  let reopen, before, after, writeCount;

  beforeAll(async () => {
    const world = await createWorld({ lists: LISTS });
    const disk = new Map(world.phone.disk);
    reopen = () => createWorld({ disk: new Map(disk), settings: null });
    before = { shown: shown(world), keys: partKeys(world) };
    const writes = (world.phone.storageHooks.beforeWrite = jest.fn());
    await operate(world);
    after = { shown: shown(world), keys: partKeys(world) };
    writeCount = writes.mock.calls.length;
    expect(after.shown).not.toEqual(before.shown);
  });

  async function expectOldOrNew(world) {
    world.phone.storageHooks.beforeWrite = null;
    await world.relaunch();
    expect([before, after]).toContainEqual({ shown: shown(world), keys: partKeys(world) });
  }

  test('killed at any write leaves the old data or the new, and no leftovers', async () => {
    for (let failAt = 0; failAt < writeCount; failAt += 1) {
      const world = await reopen();
      let writes = 0;
      await new Promise((resolve) => {
        world.phone.storageHooks.beforeWrite = () => {
          if (writes++ < failAt) return;
          resolve(world.phone.kill());
          refuse();
        };
        operate(world);
      });
      await expectOldOrNew(world);
    }
  });

  test.each([
    ['once', (write, failAt) => write === failAt],
    ['from then on', (write, failAt) => write >= failAt],
  ])('with any write failing %s, says so unless it is saved, and shows what is stored', async (__, isFailing) => {
    for (let failAt = 0; failAt < writeCount; failAt += 1) {
      const world = await reopen();
      let writes = 0;
      world.phone.storageHooks.beforeWrite = () => isFailing(writes++, failAt) && refuse();
      const code = await operate(world).then(
        () => null,
        (error) => error.code,
      );
      expect([null, 'save-failed', 'erase-unfinished']).toContain(code);
      const expected = code === 'save-failed' ? before.shown : after.shown;
      expect(shown(world)).toEqual(expected);
      await expectOldOrNew(world);
      expect(shown(world)).toEqual(expected);
    }
  });
});

test('a first import that is cut short leaves an app that opens empty', async () => {
  for (let failAt = 0; failAt < 5; failAt += 1) {
    const world = await createWorld({ settings: null });
    let writes = 0;
    world.phone.storageHooks.beforeWrite = () => writes++ >= failAt && refuse();
    await expect(world.import('Short', LISTS.Short)).rejects.toMatchObject({ code: 'save-failed' });
    await world.relaunch();
    expect(world.library()).toMatchObject({ status: 'ready', lists: [] });
  }
});

test('a head that iOS keeps after its write failed does not take effect later', async () => {
  const world = await createWorld({ lists: LISTS });
  const before = shown(world);
  world.phone.storageHooks.beforeWrite = (key, value) =>
    key === HEAD_KEY && world.phone.disk.set(key, value) && refuse();
  await expect(OPERATIONS['a visit'](world)).rejects.toMatchObject({ code: 'save-failed' });
  world.phone.storageHooks.beforeWrite = null;
  await world.relaunch();
  expect(shown(world)).toEqual(before);
});

test('an alert and edits at the same moment lose nothing', async () => {
  const world = await createWorld({ lists: LISTS });
  await world.use(({ library }) =>
    Promise.all([
      library.setVisited(world.place('Place 1').id, true),
      world.phone.moveTo(at(900)),
      library.setVisited(world.place('Place 2').id, true),
      library.renameList(world.list('Short').id, 'Coffee'),
    ]),
  );
  await world.relaunch();
  expect(world.titles()).toEqual(['Café']);
  expect(world.list('Coffee').places[0].lastAlertAt).not.toBeNull();
  expect(world.list('Long').visitedCount).toBe(2);
});

test('deleting all data leaves no key, region or notification, and the app can start again', async () => {
  const world = await createWorld({ lists: LISTS, position: at(900) });
  expect(world.state().tray).toHaveLength(1);
  await OPERATIONS['deleting all data'](world);
  expect([...world.phone.disk]).toEqual([]);
  expect(world.state()).toMatchObject({ regions: [], tray: [] });
  expect(world.library()).toMatchObject({ lists: [], settings: { onboardingDone: false, monitoringEnabled: false } });

  await world.use(({ finishOnboarding }) => finishOnboarding());
  await world.import('Short', LISTS.Short);
  expect(world.state().tray).toMatchObject([{ title: 'Café', isQuiet: false }]);
});
