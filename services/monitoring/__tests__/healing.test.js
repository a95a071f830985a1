import { at, createWorld, MINUTE, PLATFORMS, SECOND, spot, street } from '../../../test/support/world';

describe.each(PLATFORMS)('keeping up on %s', (platform) => {
  const lists = { Food: [spot('Café', 1000), spot('Deli', 2000)], Art: [spot('Museum', 3000)] };
  const setUp = (options) => createWorld({ platform, lists, ...options });
  const failureOf = (world) => world.app().monitor.store.getState().failure;

  test.each([
    ['an import', 4, (world) => world.import('More', [spot('Park', 4000)])],
    ['a refresh', 4, (world) => world.refresh('Art', [...lists.Art, spot('Gallery', 4000)])],
    ['a visit', 2, (world) => world.use(({ library }) => library.setVisited(world.place('Café').id, true))],
    ['deleting a place', 2, (world) => world.use(({ library }) => library.deletePlace(world.place('Café').id))],
    ['deleting a list', 1, (world) => world.use(({ library }) => library.deleteList(world.list('Food').id))],
    ["a list's switch", 1, (world) => world.use(({ library }) => library.setListAlerts(world.list('Food').id, false))],
    ['the monitoring switch', 0, (world) => world.change({ monitoringEnabled: false })],
  ])('%s leaves %i places watched at once', async (_, count, edit) => {
    const world = await setUp();
    await edit(world);
    expect(world.placeRegions()).toHaveLength(count);
  });

  test('with nothing to watch the app is never woken, until a place is unmarked', async () => {
    const world = await setUp({ lists: { Art: lists.Art } });
    const { id } = world.place('Museum');
    await world.use(({ library }) => library.setVisited(id, true));
    await world.walkTo(at(20_000));
    expect(world.phone.counts.wakes).toBe(0);

    await world.use(({ library }) => library.setVisited(id, false));
    await world.walkTo(at(3000));
    expect(world.titles()).toEqual(['Museum']);
  });

  test.each([
    [{ isLocationOn: false }, { isLocationOn: true }],
    [{ isPrecise: false }, { isPrecise: true }],
    [{ locationLevel: 'foreground' }, { locationLevel: 'always' }],
    [{ locationLevel: 'none' }, { locationLevel: 'always' }],
    [{ refusesRegions: true }, { refusesRegions: false }],
  ])('heals on return to the foreground after %j', async (fault, mend) => {
    const world = await setUp(fault);
    await world.phone.lock();
    await world.phone.set(mend);
    await world.phone.open();
    await world.walkTo(at(900), MINUTE);
    expect(world.titles()).toEqual(['Café']);
  });

  test('heals at launch after location went off and on unseen', async () => {
    const world = await setUp({ isLocked: true });
    await world.phone.set({ isLocationOn: false });
    await world.phone.set({ isLocationOn: true });
    await world.relaunch();
    await world.walkTo(at(900), MINUTE);
    expect(world.titles()).toEqual(['Café']);
  });

  test('a refused registration shows, and is retried at the next wake', async () => {
    const world = await setUp({ refusesRegions: true });
    expect(failureOf(world)).toBe('registration-failed');
    await world.phone.set({ refusesRegions: false });
    await world.phone.advance(MINUTE);
    expect(failureOf(world)).toBeNull();
    expect(world.placeRegions()).toHaveLength(3);
  });

  test('an error from the geofence task shows without a registration loop, and the next wake registers', async () => {
    const world = await setUp({ isLocked: true });
    const before = world.phone.counts.registrations;
    await world.phone.deliver({ type: 'error' });
    await world.phone.deliver({ type: 'error' });
    expect(failureOf(world)).toBe('registration-failed');
    expect(world.phone.counts.registrations).toBe(before);

    await world.phone.deliver({ type: 'move', fix: null });
    expect(failureOf(world)).toBeNull();
    expect(world.phone.counts.registrations).toBe(before + 1);
  });

  test('before any position, places that fit are watched, and too many are reported', async () => {
    const world = await setUp({ fixAccuracy: null });
    expect([world.placeRegions().length, failureOf(world)]).toEqual([3, null]);
    await world.import('Many', street(120, 5000, 10));
    expect(failureOf(world)).toBe('no-position');
    await world.phone.set({ fixAccuracy: 25 });
    await world.phone.advance(MINUTE);
    expect(failureOf(world)).toBeNull();
  });

  test('without background location it checks every 60 s, and only while the app is open', async () => {
    const world = await setUp({ locationLevel: 'foreground' });
    await world.phone.moveTo(at(900), 59 * SECOND);
    expect(world.sent()).toEqual([]);
    await world.phone.advance(SECOND);
    expect(world.titles()).toEqual(['Café']);

    await world.phone.lock();
    await world.phone.moveTo(at(2000), 5 * MINUTE);
    expect(world.titles()).toEqual(['Café']);
  });
});

test('on iOS, opening the app while location is off does not end the alerts once it is back on', async () => {
  const world = await createWorld({ lists: { Food: [spot('Café', 1000)] }, isLocked: true });
  await world.phone.set({ isLocationOn: false, locationLevel: 'none', isLocked: false });
  await world.phone.set({ isLocationOn: true, locationLevel: 'always', isLocked: true });
  await world.walkTo(at(900));
  expect(world.titles()).toEqual(['Café']);
});
