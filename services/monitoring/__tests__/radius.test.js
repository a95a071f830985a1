import { at, createWorld, enter, HOME, HOUR, MINUTE, PLATFORMS, spot } from '../../../test/support/world';

describe.each(PLATFORMS)('the radius on %s', (platform) => {
  const places = [spot('Near', 400), spot('Middle', 0, 900), spot('Far', -1800), spot('Beyond', 5000)];
  const setUp = (options) => createWorld({ platform, lists: { City: places }, ...options });
  const radii = (world) => [...new Set(world.placeRegions().map((region) => region.radiusMeters))];

  test.each([
    [10, 50],
    [349.7, 350],
    [9000, 2000],
  ])('%d m registers once, as %i m', async (asked, kept) => {
    const world = await setUp();
    expect(radii(world)).toEqual([200]);
    const before = world.phone.counts.registrations;
    await world.change({ radiusMeters: asked });
    expect(radii(world)).toEqual([kept]);
    expect(world.phone.counts.registrations).toBe(before + 1);
  });

  test('of quick changes the last wins, with or without a position', async () => {
    const world = await setUp();
    await world.phone.set({ fixAccuracy: null });
    await world.use(({ library }) =>
      Promise.all([300, 50, 250, 100].map((radiusMeters) => library.changeSettings({ radiusMeters }))),
    );
    expect(radii(world)).toEqual([100]);
    expect(world.zone()).toMatchObject(HOME);
  });

  test.each([25, null])('trying 2 km and going back silences nothing (fix accuracy %s)', async (fixAccuracy) => {
    const world = await setUp();
    await world.phone.set({ fixAccuracy });
    for (const radiusMeters of [2000, 1000, 200]) await world.change({ radiusMeters });
    expect(world.titles()).toEqual(['3 saved places nearby']);

    await world.walkTo(at(300), 5 * MINUTE);
    await world.walkTo(at(-1700));
    expect(world.titles()).toEqual(['3 saved places nearby', 'Near', 'Far']);
  });

  test('a place that alerted on a real approach keeps its cooldown through a narrowing', async () => {
    const world = await setUp({ settings: { radiusMeters: 350 } });
    await world.walkTo(at(4700), HOUR);
    await world.change({ radiusMeters: 200 });
    await world.walkTo(at(4950));
    expect(world.titles()).toEqual(['Beyond']);
  });

  test('a place that a narrowing leaves just outside alerts after its cooldown, without a long way round', async () => {
    const world = await setUp({ settings: { radiusMeters: 350 } });
    await world.walkTo(at(4700), HOUR);
    await world.change({ radiusMeters: 200 });
    await world.walkTo(at(4950), 13 * HOUR);
    expect(world.titles()).toEqual(['Beyond', 'Beyond']);
  });

  test('narrowing gives no alert, even where the phone still fires the small region', async () => {
    const world = await setUp({ position: at(320) });
    await world.phone.advance(20 * HOUR);
    await world.change({ radiusMeters: 50 });
    expect(world.titles()).toEqual(['Near']);
  });

  test('a late Enter from the wider circle is ignored', async () => {
    const world = await setUp({ isLocked: true });
    await world.phone.deliver(enter(world.place('Near'), 2000));
    expect(world.sent()).toEqual([]);
  });
});
