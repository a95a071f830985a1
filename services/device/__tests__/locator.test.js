import { GRANTED, locationAt, mockNativeModules, REFUSED } from '../../../test/support/mockNativeModules';
import { at, HOME } from '../../../test/support/world';

let Location, tasks, registered, locator;
beforeEach(() => {
  ({ Location, tasks, registered } = mockNativeModules());
  ({ locator } = require('../locator'));
});
afterEach(() => jest.useRealTimers());

const REGIONS = [
  { placeId: '7', ...HOME, radiusMeters: 200 },
  { placeId: 'zone', ...HOME, radiusMeters: 5000 },
];

test.each([
  [GRANTED, GRANTED, { level: 'always', isPrecise: true }],
  [{ ...GRANTED, ios: { accuracy: 'reduced' } }, GRANTED, { level: 'always', isPrecise: false }],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, REFUSED, { level: 'foreground', isPrecise: false, canAsk: false }],
  [{ ...REFUSED, canAskAgain: true }, REFUSED, { level: 'none', canAsk: true }],
])('reads access, case %#', async (foreground, background, access) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  expect(await locator.readAccess()).toMatchObject(access);
});

test('subscribes to Exit for the zone only, and starts coarse updates once', async () => {
  await locator.watch(REGIONS);
  await locator.watch(REGIONS);
  expect(Location.startGeofencingAsync).toHaveBeenLastCalledWith('pinnear-geofence', [
    { identifier: '7', ...HOME, radius: 200, notifyOnEnter: true, notifyOnExit: false },
    { identifier: 'zone', ...HOME, radius: 5000, notifyOnEnter: false, notifyOnExit: true },
  ]);
  expect(Location.startLocationUpdatesAsync.mock.calls).toEqual([
    [
      'pinnear-location',
      {
        accuracy: 2,
        distanceInterval: 500,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: false,
      },
    ],
  ]);
});

test.each(['startGeofencingAsync', 'startLocationUpdatesAsync'])(
  'if %s rejects, that is reported and the other task runs',
  async (call) => {
    Location[call].mockRejectedValue(new Error('Not authorized'));
    await expect(locator.watch(REGIONS)).rejects.toThrow('Not authorized');
    expect(registered.size).toBe(1);
  },
);

test('stops both tasks through the task manager, also when they are not running', async () => {
  await locator.watch(REGIONS);
  await locator.stopWatching();
  await locator.stopWatching();
  expect(registered.size).toBe(0);
});

test.each([
  ['recent and accurate', 25, 2000, at(500)],
  ['coarse', 900, 2000, HOME],
  ['of no stated accuracy', null, 2000, HOME],
  ['half a minute old', 25, 30_000, HOME],
])('with a known fix that is %s', async (_, accuracy, ageMs, expected) => {
  Location.getLastKnownPositionAsync.mockResolvedValue(locationAt(at(500), accuracy, Date.now() - ageMs));
  expect(await locator.getFix(200)).toMatchObject(expected);
});

test('a position request that hangs gives way to the known fix within 4 s, and opens no dialog', async () => {
  jest.useFakeTimers();
  Location.getLastKnownPositionAsync.mockResolvedValue(locationAt(HOME, 900));
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const request = locator.getFix(200);
  await jest.advanceTimersByTimeAsync(4000);
  expect(await request).toMatchObject({ accuracy: 900 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 3, mayShowUserSettingsDialog: false });
});

test('refused position requests give null', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));
  expect(await locator.getFix(200)).toBeNull();
});

test.each([
  [
    'pinnear-geofence',
    { data: { eventType: 1, region: { identifier: '7', radius: 200 } } },
    { type: 'enter', placeId: '7', radiusMeters: 200 },
  ],
  [
    'pinnear-geofence',
    { data: { eventType: 2, region: { identifier: 'zone', state: 0 } } },
    { type: 'exit', placeId: 'zone' },
  ],
  ['pinnear-geofence', { data: {}, error: { code: 1000 } }, { type: 'error' }],
  [
    'pinnear-location',
    { data: { locations: [locationAt(at(9)), locationAt(HOME, 900, 5)] } },
    { type: 'move', fix: { ...HOME, accuracy: 900, timestamp: 5 } },
  ],
  ['pinnear-location', { data: {}, error: { code: 0 } }, { type: 'move', fix: null }],
])('%s passes its event on, case %#', async (name, body, event) => {
  require('../backgroundTasks').defineBackgroundTasks(async (heard) => heard);
  expect(await tasks.get(name)(body)).toEqual(event);
});
