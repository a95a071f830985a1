import { screen, within } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { Appearance } from 'react-native';
import { Uniwind } from 'uniwind';

import { control, EIGHT, fire, happen, renderApp, slider, tap, tapEach, type } from '../support/renderApp';
import { at, HOME, linkTo, MINUTE, spot } from '../support/world';

jest.mock('react-native/Libraries/Utilities/Appearance', () => {
  const listeners = [];
  let scheme = 'light';
  return {
    getColorScheme: () => scheme,
    setColorScheme() {},
    addChangeListener: (listener) =>
      listeners.push(listener) && { remove: () => listeners.splice(listeners.indexOf(listener), 1) },
    switchDevice(colorScheme) {
      scheme = colorScheme;
      [...listeners].forEach((listener) => listener({ colorScheme }));
    },
  };
});

const pinColorOf = (name) =>
  control(name).findAll((node) => node.props.style?.backgroundColor)[0].props.style.backgroundColor;

test('acceptance 1: a fresh install shows only the "Import your first list" tile', async () => {
  await renderApp({ lists: {}, settings: null, locationLevel: 'none', allowsNotifications: false });
  await tapEach('Next', 'Next', 'Next', 'Allow notifications', 'Allow location', 'Allow all the time');
  for (const name of ['Map', 'Import a list', 'Settings', 'Import your first list'])
    expect(control(name)).toBeVisible();
  expect(screen.getAllByRole('button')).toHaveLength(4);
  expect(screen.queryByText('Monitoring')).toBeNull();
});

test('acceptance 2: importing a list of 8 gives 8 places, each with a category and a country', async () => {
  const world = await renderApp({ lists: {}, clipboard: linkTo('Weekend') });
  world.publish('Weekend', EIGHT);
  await tapEach('Import your first list', 'Paste');
  expect(screen.getByText('Reading the list…')).toBeVisible();
  await screen.findByText('8 places');
  await tap('Confirm');

  expect(screen.getByText('Imported 8 places.')).toBeVisible();
  const rows = screen.getAllByRole('button', { name: /Germany/ });
  expect(rows.map((row) => row.props.accessibilityHint)).toEqual([
    'Food',
    'Sight',
    'Drink',
    'Nature',
    'Lodging',
    'Shop',
    'Food',
    'Food',
  ]);
  await tap('Back');
  expect(control(/^Weekend,/)).toHaveTextContent(/8 places/);
});

test('acceptance 3: "hello" gets an inline error and Confirm stays disabled', async () => {
  const world = await renderApp({ lists: {} });
  await tap('Import a list');
  await type('List link', 'hello');
  expect(screen.getByText(/isn't a Google Maps link/)).toBeVisible();
  expect(control('Confirm')).toBeDisabled();
  expect(world.fetchList).not.toHaveBeenCalled();
});

test('acceptance 4: offline, Import says "No connection" and is disabled', async () => {
  await renderApp({ lists: {}, isOnline: false });
  await tap('Import a list');
  expect(screen.getByText('No connection — import needs internet.')).toBeVisible();
  await type('List link', linkTo('Weekend'));
  expect(screen.queryByText('Reading the list…')).toBeNull();
  expect(control('Confirm')).toBeDisabled();
});

test('acceptance 5: the radius stops at 50 m and 2000 m', async () => {
  const world = await renderApp();
  await tap('Settings');
  expect(slider().props).toMatchObject({ minimumValue: 50, maximumValue: 2000, step: 50 });
  for (const [dragged, meters] of [
    [-100, 50],
    [5000, 2000],
  ]) {
    await fire(slider(), 'slidingComplete', dragged);
    expect(screen.getByText(`${meters} m`)).toBeVisible();
    expect(world.placeRegions()[0].radiusMeters).toBe(meters);
  }
});

test('acceptance 6: locked, 150 m from an unvisited place, one notification names it', async () => {
  const world = await renderApp({ settings: { monitoringEnabled: false } });
  await tap('Monitoring', 'switch');
  await happen(() => world.walkTo(at(850)));
  expect(world.sent()).toMatchObject([{ title: 'Café Luna', body: '150 m away · Weekend' }]);
});

test('acceptance 7: re-entering an hour after an alert gives no new one', async () => {
  const world = await renderApp();
  for (const point of [at(850), HOME, at(850)]) await happen(() => world.phone.moveTo(point, 30 * MINUTE));
  expect(screen.getByText('150 m away · Weekend')).toBeVisible();
  expect(world.titles()).toEqual(['Café Luna']);
});

test('acceptance 8: a visited place gives no notification and its pin is grey', async () => {
  const world = await renderApp();
  await tapEach('Map', 'City Museum');
  await tap('Visited', 'switch');
  await tap('Close');
  await happen(() => world.phone.moveTo(at(-1500), 20 * MINUTE));
  expect(world.sent()).toEqual([]);
  expect([pinColorOf('City Museum, visited'), pinColorOf('Harbour Bar')]).toEqual(['#b4bac2', '#FF9800']);
});

test('acceptance 9: refresh adds 2 new places and keeps the visited flags', async () => {
  const world = await renderApp();
  await tap(/^Weekend,/);
  await tap('Visited: Harbour Bar', 'checkbox');
  world.publish('Weekend', [spot('New One', 5000), ...EIGHT, spot('New Two', 6000)]);
  await tap('Refresh');
  expect(screen.getByText('Added 2 new places')).toBeVisible();
  expect(screen.getByText('10 places · 1 visited')).toBeVisible();
  expect(control('Visited: Harbour Bar', 'checkbox')).toBeChecked();
  await tap('Refresh');
  expect(screen.getByText('Up to date.')).toBeVisible();
});

test('acceptance 10: "Open in…" lists only Google Maps, plus Apple Maps on iOS', async () => {
  for (const [platform, names] of [
    ['ios', ['Apple Maps', 'Google Maps']],
    ['android', ['Google Maps']],
  ]) {
    await renderApp({ platform, installedSchemes: ['comgooglemaps://'] });
    await tapEach(/^Nearest unvisited/, 'Open in…');
    const buttons = within(screen.getByLabelText('Café Luna')).getAllByRole('button');
    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(['Close', ...names, 'Cancel']);
    screen.unmount();
  }
});

test('acceptance 11: with background location refused, turning monitoring on shows the banner', async () => {
  await renderApp({ locationLevel: 'foreground', canAsk: false, settings: { monitoringEnabled: false } });
  expect(screen.queryByText(/Alerts only while/)).toBeNull();
  await tap('Monitoring', 'switch');
  expect(screen.getByText('Alerts only while the app is open.')).toBeVisible();
});

// Class names have no effect in Jest. test/browser/screens.test.js checks the colours that they paint.
test('acceptance 12: with the System theme on a dark device, every screen is dark', async () => {
  await renderApp();
  await happen(() => Appearance.switchDevice('dark'));
  expect(screen.UNSAFE_getAllByType(LinearGradient)[0].props.colors[0]).toBe('#0b1026');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');

  for (const name of ['Import a list', /^Weekend,/, 'Map', 'Settings']) {
    await tap(name);
    expect([Uniwind.currentTheme, control('Back').findAll((node) => node.props.color)[0].props.color]).toEqual([
      'dark',
      '#00c2cb',
    ]);
    await tap('Back');
  }
  await tap('Settings');
  await tap('Light', 'radio');
  expect(Uniwind.currentTheme).toBe('light');
});
