import { at, createWorld, HOUR, linkTo, spot } from '../../../test/support/world';

const CAFE = spot('Café Luna', 100);
const MUSEUM = spot('City Museum', 2000);
const setUp = (places = [CAFE, MUSEUM]) => createWorld({ lists: { Trip: places } });
const visit = (world, place) => world.use(({ library }) => library.setVisited(place.id, true));
const badged = (world) =>
  world
    .list('Trip')
    .places.filter((place) => !place.inSource)
    .map((place) => place.name);

describe('import', () => {
  test('gives the data model, with a tie of categories going to the first', async () => {
    const world = await createWorld();
    expect((await world.import('Trip', [MUSEUM, spot('Café', 3000)])).message).toBe('Imported 2 places.');
    const time = new Date(world.state().now).toISOString();
    const { id, ...list } = world.list('Trip');
    expect(list).toMatchObject({
      sourceUrl: linkTo('Trip'),
      themeColor: '#3DA9FF',
      dominantCategory: 'sight',
      alertsEnabled: true,
      placeCount: 2,
      lastRefreshedAt: time,
      createdAt: time,
    });
    expect(list.places[0]).toEqual({
      id: expect.any(String),
      listId: id,
      externalId: MUSEUM.externalId,
      name: 'City Museum',
      address: null,
      ...at(2000),
      mapsUrl: MUSEUM.mapsUrl,
      rawType: null,
      category: 'sight',
      countryCode: 'DE',
      visited: false,
      visitedAt: null,
      lastAlertAt: null,
      inSource: true,
      createdAt: time,
    });
  });

  test.each([
    ['Best bars', null, 'drink'],
    ['Someday', '🍜', 'food'],
    ['Someday', null, 'other'],
  ])('a name with no clue takes its category from the list "%s" %s', async (name, emoji, category) => {
    const world = await createWorld();
    await world.import(name, [spot('Zelda', 900), MUSEUM], { emoji });
    expect(world.list(name).places.map((place) => place.category)).toEqual([category, 'sight']);
  });

  test('recognises the same list under another link, long or short', async () => {
    const world = await setUp();
    const { importer } = world.app();
    const id = linkTo('Trip').split('/').at(-1);
    expect(await importer.preview(`google.de/maps/@1,2,3z/data=!4m2!11m1!2s${id}`)).toMatchObject({
      existing: { name: 'Trip' },
    });
    world.fetchList.mockResolvedValueOnce({ name: 'Trip', places: [CAFE], sourceUrl: linkTo('Trip') });
    expect(await importer.preview('maps.app.goo.gl/abc')).toMatchObject({ existing: { name: 'Trip' } });
  });

  test('confirming twice saves once', async () => {
    const world = await createWorld();
    const { importer } = world.app();
    world.publish('Trip', [CAFE]);
    const { draft } = await importer.preview(linkTo('Trip'));
    const [first] = await Promise.allSettled([importer.confirm(draft), importer.confirm(draft)]);
    expect(first.value.message).toBe('Imported 1 place.');
    expect(world.library().lists).toHaveLength(1);
  });

  test.each([
    [[], 'This list is empty'],
    [[{ ...CAFE, lat: NaN }], "Couldn't read this list."],
    [[{ ...CAFE, mapsUrl: 'javascript:1' }], "Couldn't read this list."],
  ])('saves nothing of %j', async (places, message) => {
    const world = await createWorld();
    await expect(world.import('Trip', places)).rejects.toThrow(message);
    expect(world.library().lists).toEqual([]);
  });
});

describe('refresh', () => {
  test('a matched place takes the new name, address and position, and keeps its visit and its alert', async () => {
    const world = await setUp();
    await visit(world, world.place('Café Luna'));
    const { id, visitedAt, lastAlertAt } = world.place('Café Luna');
    await world.phone.advance(HOUR);
    const moved = { ...CAFE, name: 'Luna Bar', address: 'New Street', lat: 48.85, lng: 2.35 };
    expect((await world.refresh('Trip', [MUSEUM, moved])).message).toBe('Up to date.');
    expect(world.place('Luna Bar')).toMatchObject({
      id,
      visited: true,
      visitedAt,
      lastAlertAt: expect.stringContaining(lastAlertAt),
    });
    expect(world.place('Luna Bar')).toMatchObject({
      address: 'New Street',
      latitude: 48.85,
      countryCode: 'FR',
      category: 'drink',
    });
    expect(Date.parse(world.list('Trip').lastRefreshedAt)).toBe(world.state().now);
  });

  test('a missing place gets its badge, and loses it when it comes back', async () => {
    const world = await setUp();
    expect((await world.refresh('Trip', [MUSEUM, spot('Park', 900)])).message).toBe('Added 1 new place');
    expect(badged(world)).toEqual(['Café Luna']);
    await world.refresh('Trip', [CAFE, MUSEUM]);
    expect(badged(world)).toEqual(['Park']);
  });

  test.each([
    [{ missingCount: 1 }, ['Only 1 of 2 places arrived. Refresh fetches the rest.']],
    [{ unusableCount: 1 }, ['Left out 1 item with no readable location.']],
    [{ missingCount: null }, []],
  ])('a reply with %j marks nothing removed', async (fields, shortfalls) => {
    const world = await setUp();
    expect((await world.refresh('Trip', [MUSEUM], fields)).shortfalls).toEqual(shortfalls);
    expect(badged(world)).toEqual([]);
  });

  test('a failed or offline refresh changes nothing', async () => {
    const world = await setUp();
    const before = world.list('Trip');
    await expect(world.refresh('Trip', [])).rejects.toThrow('This list is empty');
    await world.phone.set({ isOnline: false });
    await expect(world.refresh('Trip', [MUSEUM])).rejects.toThrow('No connection — refresh needs internet.');
    expect(world.list('Trip')).toBe(before);
  });

  test('a deleted place stays deleted, through a new id and then a move', async () => {
    const world = await setUp();
    await world.use(({ library }) => library.deletePlace(world.place('Café Luna').id));
    await world.relaunch();
    await world.refresh('Trip', [{ ...CAFE, externalId: 'new' }, MUSEUM]);
    await world.refresh('Trip', [spot('Café Luna', 700, 0, { externalId: 'new' }), MUSEUM]);
    expect(world.list('Trip')).toMatchObject({ placeCount: 1, places: [{ name: 'City Museum' }] });
  });

  test('edits made during the fetch survive, and a list deleted during it stays deleted', async () => {
    const world = await setUp();
    const { library } = world.app();
    const answerAfter = (edit) =>
      world.fetchList.mockImplementationOnce(() =>
        edit().then(() => ({ name: 'Trip', places: [CAFE, MUSEUM, spot('Park', 900)] })),
      );

    answerAfter(() =>
      Promise.all([visit(world, world.place('City Museum')), library.deletePlace(world.place('Café Luna').id)]),
    );
    await world.refresh('Trip');
    expect(world.list('Trip').places).toMatchObject([
      { name: 'City Museum', visited: true },
      { name: 'Park', visited: false },
    ]);

    answerAfter(() => library.deleteList(world.list('Trip').id));
    await expect(world.refresh('Trip')).rejects.toMatchObject({ code: 'gone' });
    expect(world.library().lists).toEqual([]);
  });
});
