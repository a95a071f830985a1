import {
  at,
  createWorld,
  enter,
  HOME,
  HOUR,
  MINUTE,
  PLATFORMS,
  refuse,
  SECOND,
  spot,
  street,
} from '../../../test/support/world';

describe.each(PLATFORMS)('repeat alerts on %s', (platform) => {
  const setUp = (places, options) => createWorld({ platform, lists: { City: places }, ...options });
  const liveNextDoor = (options) => setUp([spot('Café', 150)], options);

  async function goOutAndReturn(world, afterMs) {
    await world.walkTo(at(-2000));
    await world.walkTo(HOME, afterMs);
  }

  test('48 hours at home give one alert, through launches and drifting fixes', async () => {
    const world = await liveNextDoor();
    for (let hour = 0; hour < 48; hour += 1) {
      await world.walkTo(at(hour % 2 ? -120 : 0), HOUR);
      await world.relaunch();
    }
    expect(world.titles()).toEqual(['Café']);
  });

  test('a fortnight at rest gives one alert and no wake', async () => {
    const world = await liveNextDoor();
    for (let day = 0; day < 14; day += 1) {
      await world.walkTo(HOME, 24 * HOUR);
      await world.relaunch();
    }
    expect(world.phone.counts.wakes).toBe(0);
    expect(world.titles()).toEqual(['Café']);
  });

  test('leaving and coming back 13 hours later gives a second', async () => {
    const world = await liveNextDoor();
    await goOutAndReturn(world, 13 * HOUR);
    expect(world.titles()).toEqual(['Café', 'Café']);
  });

  test('coming back inside the cooldown gives none, not even when it runs out', async () => {
    const world = await liveNextDoor();
    await goOutAndReturn(world, 10 * HOUR);
    await world.walkTo(HOME, 5 * HOUR);
    await world.relaunch();
    expect(world.titles()).toEqual(['Café']);
  });

  test('the cooldown is the one in the settings', async () => {
    const world = await liveNextDoor({ settings: { cooldownHours: 1 } });
    await goOutAndReturn(world, HOUR);
    expect(world.sent()).toHaveLength(2);
  });

  test.each([
    [1200, 1],
    [1600, 2],
  ])('a fix %i m off with a 1 km error leads to %i alerts in all', async (meters, count) => {
    const world = await liveNextDoor({ isLocked: true });
    await world.phone.set({ fixAccuracy: null });
    await world.walkTo(at(-meters));
    await world.walkTo(HOME, 13 * HOUR);
    expect(world.sent()).toHaveLength(count);
  });

  test('alerts within a minute of the first quietly replace it, and a later one stands alone', async () => {
    const world = await setUp(street(4, 1000, 300));
    await world.walkTo(at(850));
    await world.walkTo(at(1120), 25 * SECOND);
    await world.walkTo(at(1500), 25 * SECOND);
    await world.walkTo(at(1800), 25 * SECOND);
    expect(world.sent()).toMatchObject([
      { title: 'Place 0', body: '150 m away · City', isQuiet: false },
      { title: '2 saved places nearby', body: 'Nearest: Place 0 · 120 m away · City', isQuiet: true },
      { title: '3 saved places nearby', body: 'Nearest: Place 2 · 100 m away · City', isQuiet: true },
      { title: 'Place 3', isQuiet: false },
    ]);
    expect(world.state().tray.map((alert) => alert.title)).toEqual(['Place 3', '3 saved places nearby']);
    await world.relaunch();
    expect(world.sent()[2].placeIds[0]).toBe(world.place('Place 2').id);
  });

  test('a burst of 100 replayed and disordered events costs one position request, and nothing else', async () => {
    const world = await setUp([spot('Café', 150), ...street(150, 900, 10)], { isLocked: true });
    const cafe = world.place('Café');
    const before = { ...world.phone.counts };
    const kinds = [
      enter(cafe),
      { ...enter(cafe), type: 'exit' },
      { type: 'exit', placeId: 'zone' },
      enter({ id: '999' }),
    ];
    const beforeWrite = (world.phone.storageHooks.beforeWrite = jest.fn());
    world.phone.kill();
    await world.phone.deliver(...Array.from({ length: 100 }, (_, index) => kinds[index % kinds.length]));

    expect(world.phone.counts).toEqual({ ...before, positionRequests: before.positionRequests + 1 });
    expect(world.sent()).toHaveLength(1);
    expect(beforeWrite).not.toHaveBeenCalled();
  });

  test('replays that trickle in one by one ask for no more positions', async () => {
    const world = await liveNextDoor({ isLocked: true });
    const before = world.phone.counts.positionRequests;
    for (let count = 0; count < 20; count += 1) await world.phone.deliver(enter(world.place('Café')));
    expect(world.phone.counts.positionRequests).toBe(before);
  });

  test('noise in the fix of a late replay registers nothing', async () => {
    const ring = Array.from({ length: 150 }, (_, index) =>
      spot(`Ring ${index}`, 900 * Math.cos(index), 900 * Math.sin(index)),
    );
    const world = await setUp(ring);
    const before = world.phone.counts.registrations;
    for (const east of [40, -40, 60, -60]) {
      await world.walkTo(at(0, east), 2 * MINUTE);
      await world.phone.deliver({ type: 'exit', placeId: 'zone' });
    }
    expect(world.phone.counts.registrations).toBe(before);
  });

  test.each([{ allowsNotifications: false }, { failsToNotify: true }])('with %j no cooldown starts', async (fault) => {
    const world = await liveNextDoor(fault);
    expect(world.place('Café').lastAlertAt).toBeNull();
    await world.phone.set({ allowsNotifications: true, failsToNotify: false });
    await world.relaunch();
    expect(world.sent()).toMatchObject([{ title: 'Café', isQuiet: false }]);
    expect(world.place('Café').lastAlertAt).toBe(new Date(world.state().now).toISOString());
  });

  test('an alert that cannot be remembered waits until it can, and the failure shows', async () => {
    const world = await setUp([spot('Café', 2000)]);
    world.phone.storageHooks.beforeWrite = refuse;
    await world.walkTo(at(1900));
    await world.relaunch();
    expect(world.sent()).toEqual([]);
    expect(world.app().monitor.store.getState().failure).toBe('check-failed');

    world.phone.storageHooks.beforeWrite = null;
    await world.phone.advance(MINUTE);
    expect(world.titles()).toEqual(['Café']);
    expect(world.app().monitor.store.getState().failure).toBeNull();
  });

  test.each([24, 24 * 365])(
    'a clock set back %i hours silences nothing for longer than the cooldown',
    async (hours) => {
      const seen = await liveNextDoor();
      await seen.phone.advance(-hours * HOUR);
      await goOutAndReturn(seen, HOUR);
      expect(seen.sent()).toHaveLength(1);
      await goOutAndReturn(seen, 12 * HOUR);
      expect(seen.sent()).toMatchObject([{}, { isQuiet: false }]);

      const unseen = await liveNextDoor();
      await goOutAndReturn(unseen, (13 - hours) * HOUR);
      expect(unseen.sent()).toHaveLength(2);
    },
  );
});
