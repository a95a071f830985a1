// The production entry, with only native modules mocked.
import { createListSource } from '../../dev/google/createListSource';
import { locationAt, mockNativeModules } from '../support/mockNativeModules';
import { at, createWorld, spot } from '../support/world';

jest.mock('../../global.css', () => ({}));

const SHORT = 'https://maps.app.goo.gl/AbCdEfGh123456789';
const CAFE = spot('Café Luna', 1000);

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'])(
  'on %s a geofence event alerts with nothing mounted, and loads no screen or polygon',
  async (platform) => {
    const world = await createWorld({ platform, now: Date.now(), lists: { Weekend: [CAFE] } });
    const { id } = world.place('Café Luna');
    const { tasks, Location, Notifications } = mockNativeModules({ platform, disk: world.phone.disk });
    const load = jest.fn();
    jest.doMock('../../App', load);
    jest.doMock('../../assets/countries.json', load);
    Location.getCurrentPositionAsync.mockImplementation(async () => locationAt(at(850)));

    require('../../index');
    expect([...tasks.keys()]).toEqual(['pinnear-geofence', 'pinnear-location']);
    await tasks.get('pinnear-geofence')({
      data: { eventType: 1, region: { identifier: id, radius: 200, state: 1 } },
      error: null,
    });

    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
      [
        {
          identifier: expect.stringMatching(/^alert-\d+$/),
          content: {
            title: 'Café Luna',
            body: '150 m away · Weekend',
            data: { placeIds: [id] },
            sound: true,
            interruptionLevel: 'active',
          },
          trigger: { channelId: 'nearby-places' },
        },
      ],
    ]);
    expect(load).not.toHaveBeenCalled();
    jest.dontMock('../../App');
    jest.dontMock('../../assets/countries.json');
  },
);

/** Takes the place of every way onto the network, and answers XMLHttpRequest as Google would. */
function watchNetwork() {
  const source = createListSource(() => [
    { id: 'AbCdEfGhIjKlMnOpQrStUv', shortUrl: SHORT, name: 'Weekend', places: [CAFE] },
  ]);
  const network = { requests: [], isDown: false };
  globalThis.fetch = globalThis.WebSocket = jest.fn((url) => network.requests.push({ url }));
  globalThis.XMLHttpRequest = class {
    onloadend = null;
    withCredentials = true;
    getAllResponseHeaders = () => '';
    open = (_, url) => (this.url = url);
    async send(body) {
      network.requests.push({ url: this.url, body, withCredentials: this.withCredentials });
      const reply = await source.getText(this.url);
      if (network.isDown) return this.onerror({});
      Object.assign(this, { status: reply.status, responseURL: reply.url, responseText: reply.body }).onloadend();
    }
  };
  return network;
}

test('from first launch to Delete all data, the only requests fetch the list, and nothing is logged', async () => {
  const network = watchNetwork();
  const { Location, Notifications, NetInfo, disk, registered, setAppState } = mockNativeModules({ appState: 'active' });
  Location.getCurrentPositionAsync.mockImplementation(async () => locationAt(at(850)));
  const register = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  const { act, fireEvent, render } = require('@testing-library/react-native/pure');
  require('../support/loadThemeColors').loadThemeColors();
  const logs = ['log', 'info', 'debug', 'warn', 'error'].map((level) => jest.spyOn(console, level));

  require('../../index');
  const Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  const screen = render(<Root />);
  const find = (text) => screen.findByText(text, {}, { timeout: 20_000 });
  async function tap(...names) {
    for (const name of names) {
      fireEvent.press(await screen.findByRole('button', { name }, { timeout: 20_000 }));
      await act(() => new Promise((resolve) => setImmediate(resolve)));
    }
  }

  try {
    await tap('Skip intro', 'Skip', 'Skip', 'Skip', 'Import a list');
    fireEvent.changeText(screen.getByLabelText('List link'), SHORT);
    await find('1 place');
    await tap('Confirm');
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    network.isDown = true;
    await tap('Refresh');
    await find('No connection — refresh needs internet.');
    await tap('Back', 'Map');
    await find('No map in this build');
    await tap('Back', 'Settings', 'Delete all data', 'Delete everything');
  } finally {
    screen.unmount();
    setAppState('background');
  }

  const page = expect.stringMatching(/^https:\/\/www\.google\.com\/maps\/preview\/entitylist\/getlist\?/);
  expect(network.requests).toEqual([SHORT, page, page].map((url) => ({ url, body: null, withCredentials: false })));
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
  expect([disk.size, registered.size, Notifications.dismissAllNotificationsAsync.mock.calls.length]).toEqual([0, 0, 1]);
  // React warns when one of FlatList's timers happens to fire between two steps of the test.
  const logged = logs.flatMap((log) => log.mock.calls).filter(([text]) => !/not wrapped in act/.test(text));
  expect(logged).toEqual([]);
}, 180_000);
