import { screen } from '@testing-library/react-native';

import { HEAD_KEY } from '../../services/storage/keys';
import { control, happen, renderApp, tap, tapEach } from '../support/renderApp';
import { refuse, street } from '../support/world';

const FIRST_LAUNCH = { lists: {}, settings: null, locationLevel: 'none', allowsNotifications: false };

test.each([
  [['Allow notifications', 'Allow location', 'Allow all the time'], 'always', true],
  [['Skip', 'Allow location', 'Skip'], 'foreground', false],
  [['Skip', 'Skip'], 'none', false],
])('onboarding through %j', async (taps, locationLevel, monitoringEnabled) => {
  const world = await renderApp(FIRST_LAUNCH);
  await tapEach('Skip intro', ...taps);
  await happen(world.relaunch);
  expect(control('Import your first list')).toBeVisible();
  expect([world.state().locationLevel, world.library().settings.monitoringEnabled]).toEqual([
    locationLevel,
    monitoringEnabled,
  ]);
});

test('counts every eligible place as watched, not the regions', async () => {
  await renderApp({ lists: { Long: street(45, 1000, 50) } });
  expect(screen.getByText('45 places watched')).toBeVisible();
  expect(control('Nearest unvisited: Place 0, 1.0 km away · Long')).toBeVisible();
});

test.each([
  [{ locationLevel: 'none' }, 'Monitoring needs your location', 'Allow location', 'Opened the app settings'],
  [{ isPrecise: false }, 'Location is only approximate', 'Open settings', 'Opened the app settings'],
  [{ isLocationOn: false }, 'Location is switched off', 'Open settings', 'Opened the location settings'],
  [{ allowsNotifications: false }, 'Notifications are off', 'Turn on notifications', 'Opened the app settings'],
])('with %j it claims nothing and shows the way out', async (state, title, action, handoff) => {
  const world = await renderApp({ ...state, canAsk: false });
  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByText('0 places watched')).toBeVisible();
  await tap(action);
  expect(world.state().handoffs).toEqual([handoff]);
});

test('with location denied the switch is off and disabled, and the map has pins but no dot', async () => {
  await renderApp({ locationLevel: 'none' });
  expect(control('Monitoring', 'switch')).toBeDisabled();
  expect(control('Monitoring', 'switch')).not.toBeChecked();
  await tap('Map');
  expect([screen.getAllByTestId('pin').length, screen.getByTestId('map').props.user]).toEqual([8, null]);
});

test('a failed registration can be retried from its banner', async () => {
  const world = await renderApp({ refusesRegions: true });
  expect(screen.getByText('0 places watched')).toBeVisible();
  await happen(() => world.phone.set({ refusesRegions: false }));
  await tap('Try again');
  expect(screen.getByText('8 places watched')).toBeVisible();
});

test.each([
  ['the head', (key) => key === HEAD_KEY, "Can't open your places", ['Try again']],
  ['a list', (key) => key.includes('places'), "Couldn't open “Weekend”", ['See what you can do', 'Try again']],
])('when %s cannot be read it says so, never looks empty, and recovers', async (_, isBroken, text, taps) => {
  const world = await renderApp();
  world.phone.storageHooks.beforeRead = (key) => isBroken(key) && refuse();
  await happen(world.relaunch);
  expect(screen.getByText(text)).toBeVisible();
  expect(screen.queryByText(/Import your first list|Bring your saved places/)).toBeNull();

  world.phone.storageHooks.beforeRead = null;
  await tapEach(...taps);
  expect(control(/^Weekend, 8 places/)).toBeVisible();
  expect(screen.getByText('8 places watched')).toBeVisible();
});
