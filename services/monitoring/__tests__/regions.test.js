import { at, createWorld, enter, HOME, MINUTE, PLATFORMS, spot, street } from '../../../test/support/world';
import { metersBetween } from '../../../utils/distance';

const watchedNames = (world) => {
  const ids = world.placeRegions().map((region) => region.placeId);
  return world
    .list('City')
    .places.filter((place) => ids.includes(place.id))
    .map((place) => place.name);
};
const names = (from, count) => Array.from({ length: count }, (_, index) => `Place ${from + index}`);

describe.each([
  ['ios', 19, 200],
  ['android', 99, 75],
])('regions on %s', (platform, slots, lateExit) => {
  test('when the nearby places fit, the nearest are watched inside a 5 km zone, entered or not', async () => {
    const world = await createWorld({
      platform,
      lists: { City: [spot('Next door', 100), ...street(150, 50_000, 100)] },
    });
    expect(watchedNames(world)).toEqual(['Next door', ...names(0, slots - 1)]);
    expect(world.zone()).toEqual({ placeId: 'zone', ...HOME, radiusMeters: 5000 });
  });

  test('over the cap the zone stops short of the first place left out', async () => {
    const world = await createWorld({ platform, lists: { City: street(150, 1000.5, 20) } });
    expect(watchedNames(world)).toEqual(names(0, slots));
    expect(world.zone().radiusMeters).toBe(1000 + slots * 20 - 200 - lateExit);
  });

  test('over the cap entered places give up their slots, and the zone keeps 100 m', async () => {
    const world = await createWorld({ platform, lists: { City: street(150, 190.5, 1) } });
    expect(watchedNames(world)).toEqual(names(10, slots));
    expect(world.zone().radiusMeters).toBe(100);
  });
});

describe.each(PLATFORMS)('wakes on %s', (platform) => {
  const setUp = (places, options) => createWorld({ platform, lists: { City: places }, ...options });

  test('a place that has no region alerts at the first wake near it', async () => {
    const world = await setUp([...street(120, 1000, 5), spot('Unwatched', -4000)]);
    expect(watchedNames(world)).not.toContain('Unwatched');
    await world.walkTo(at(-3900), MINUTE);
    expect(world.titles()).toEqual(['Unwatched']);
  });

  test('the zone follows the user however far the places are', async () => {
    const world = await setUp([spot('Abroad', 900_000)]);
    await world.walkTo(at(0, 6000), MINUTE);
    expect(world.zone()).toMatchObject(at(0, 6000));
    await world.walkTo(at(0, 6600));
    expect(world.zone()).toMatchObject({ ...at(0, 6600), radiusMeters: 5000 });
  });

  test('an Enter with no position alerts without a distance, keeps the regions, and plans at the next wake', async () => {
    const world = await setUp(street(150, 1000, 500));
    const before = world.state().regions;
    await world.phone.set({ fixAccuracy: null });
    await world.walkTo(at(900), MINUTE);
    expect(world.sent()).toMatchObject([{ title: 'Place 0', body: 'Nearby · City' }]);
    expect(world.state().regions).toBe(before);

    await world.phone.set({ fixAccuracy: 25 });
    await world.phone.deliver({ type: 'move', fix: null });
    expect(world.zone()).toMatchObject(at(900));
  });

  test('a coarse fix raises nothing and draws no zone smaller than its error', async () => {
    const world = await setUp(street(150, 9300, 1), { isLocked: true });
    await world.phone.set({ fixAccuracy: null });
    await world.phone.deliver({ type: 'move', fix: { ...at(9200), accuracy: 1000, timestamp: world.state().now } });
    expect(world.sent()).toEqual([]);
    expect(world.zone()).toMatchObject({ ...at(9200), radiusMeters: 1000 });
  });

  test('a stale fix raises nothing and moves nothing', async () => {
    const world = await setUp([spot('Café', 3000)], { isLocked: true });
    await world.phone.set({ fixAccuracy: null });
    const timestamp = world.state().now - 2 * MINUTE;
    await world.phone.deliver({ type: 'move', fix: { ...at(3000), accuracy: 10, timestamp } });
    expect(world.sent()).toEqual([]);
    expect(world.zone()).toMatchObject(HOME);
  });

  test.each([
    [490, 25, ['Café']],
    [510, 25, []],
    [3000, 800, ['Café']],
  ])('an Enter from %i m away, by a fix good to %i m, alerts %j', async (meters, fixAccuracy, titles) => {
    const world = await setUp([spot('Café', meters)], { isLocked: true, fixAccuracy });
    await world.phone.deliver(enter(world.place('Café')));
    expect(world.titles()).toEqual(titles);
  });

  test('a 50 m region that fires from 90 m alerts, once', async () => {
    const world = await setUp([spot('Café', 1000)], { settings: { radiusMeters: 50 } });
    await world.walkTo(at(910));
    expect(world.sent()).toMatchObject([{ title: 'Café', body: '90 m away · City' }]);
    await world.walkTo(at(990));
    await world.relaunch();
    expect(world.sent()).toHaveLength(1);
  });

  test('a place in mainland China is watched where GPS puts it', async () => {
    const gps = { latitude: 39.90734, longitude: 116.39124 };
    const world = await setUp([spot('Gate', 0, 0, { lat: 39.908743, lng: 116.397481 })]);
    expect(world.place('Gate')).toMatchObject({ latitude: 39.908743, longitude: 116.397481, countryCode: 'CN' });
    expect(metersBetween(world.placeRegions()[0], gps)).toBeLessThan(5);
    await world.walkTo(gps);
    expect(world.sent()).toMatchObject([{ body: '10 m away · City' }]);
  });
});
