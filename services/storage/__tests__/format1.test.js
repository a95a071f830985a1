// format-1.json is what release 1.0.0 stored. Never regenerate it: every later release must open it as it is.
import FORMAT_1 from '../../../test/fixtures/format-1.json';
import { at, createWorld, spot } from '../../../test/support/world';

const open = () => createWorld({ disk: new Map(Object.entries(FORMAT_1)), settings: null });

test('opens whole', async () => {
  const world = await open();
  expect(world.library()).toMatchObject({
    status: 'ready',
    unreadableLists: [],
    settings: { radiusMeters: 350, monitoringEnabled: true, cooldownHours: 24, theme: 'dark', onboardingDone: true },
    lists: [
      {
        name: 'Berlin',
        alertsEnabled: true,
        themeColor: '#FF9800',
        places: [
          {
            name: 'Café Einstein',
            address: 'Unter den Linden 42',
            countryCode: 'DE',
            lastAlertAt: '2027-01-07T09:00:00.000Z',
          },
          { name: 'Altes Museum', category: 'sight', visited: true, visitedAt: '2027-01-07T09:00:00.000Z' },
          { name: 'ラーメン 🍜', inSource: false },
        ],
      },
      { name: 'Muted', alertsEnabled: false, places: [{ name: 'Dropped pin', externalId: null }] },
    ],
  });
});

test('keeps its cooldowns, its pins and its deleted places', async () => {
  const world = await open();
  await world.walkTo(at(2900));
  expect(world.titles()).toEqual(['ラーメン 🍜']);
  expect((await world.refresh('Berlin', [spot('Deleted bar', 4000)])).message).toBe('Up to date.');
});
