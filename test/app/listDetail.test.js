import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { control, EIGHT, happen, renderApp, tap, tapEach, type } from '../support/renderApp';
import { at, refuse, street } from '../support/world';

async function openList(options) {
  const world = await renderApp(options);
  await tap(/^Weekend,/);
  return world;
}
const rowNames = () =>
  screen.queryAllByRole('checkbox').map((box) => box.props.accessibilityLabel.replace('Visited: ', ''));

test('rows are nearest first; moving changes their distances, but not their order or the rest of them', async () => {
  const world = await openList({ lists: { Weekend: [...EIGHT].reverse() } });
  const order = EIGHT.map((place) => place.name);
  expect(rowNames()).toEqual(order);
  const { props } = screen.UNSAFE_getAllByType(Swipeable)[0];

  await happen(() => world.phone.moveTo(at(-1000)));
  expect(rowNames()).toEqual(order);
  expect(control(/City Museum/)).toHaveTextContent(/500 m/);
  expect(screen.UNSAFE_getAllByType(Swipeable)[0].props).toBe(props);
});

test('filters and search narrow the rows, and say when nothing is left', async () => {
  await openList();
  await tap('Visited', 'radio');
  expect(screen.getByText('Nothing visited yet')).toBeVisible();
  await tap('Unvisited', 'radio');
  await type('Search places', 'CAFE');
  expect(rowNames()).toEqual(['Café Luna']);
  await tap('Visited: Café Luna', 'checkbox');
  expect(screen.getByText('No matches')).toBeVisible();
  await tap('Visited', 'radio');
  expect(rowNames()).toEqual(['Café Luna']);
});

test('10,000 places mount only a few rows, and the last can be found', async () => {
  await openList({ lists: { Weekend: street(10_000, 1000, 5) } });
  expect(rowNames().length).toBeLessThan(50);
  await type('Search places', '9999');
  expect(rowNames()).toEqual(['Place 9999']);
});

test('the menu renames, silences and, after asking, deletes the list', async () => {
  const world = await openList();
  await tapEach('List menu', 'Rename');
  await type('List name', 'Sunday');
  await tapEach('Save', 'List menu');
  await tap('Alerts on/off', 'switch');
  expect([world.list('Sunday').alertsEnabled, world.state().regions]).toEqual([false, []]);
  await tap('Delete list');
  expect(world.library().lists).toHaveLength(1);
  await tap('Delete list');
  expect(control('Import your first list')).toBeVisible();
});

test('the Place Sheet shares the place, gives directions, says when that fails, and asks before deleting', async () => {
  const world = await openList({ installedSchemes: ['waze://'] });
  const { lat, lng, mapsUrl } = EIGHT[0];
  await tap(/Café Luna/);
  for (const text of ['1 Moon Street', 'Food', 'Weekend', '1.0 km · 🇩🇪 Germany'])
    expect(screen.getByText(text)).toBeVisible();
  await tapEach('Share', 'Open in…', 'Waze', 'Open in…', 'Google Maps');
  expect(world.state().handoffs).toEqual([
    `Shared Café Luna\n${mapsUrl}`,
    `Opened waze://?ll=${lat},${lng}&navigate=yes`,
    `Opened https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`,
  ]);

  await happen(() => world.phone.set({ failsToOpen: true }));
  await tapEach('Open in…', 'Waze');
  expect(screen.getByText("Couldn't open directions. Try another app.")).toBeVisible();

  await tapEach('Cancel', 'Delete', 'Cancel', 'Delete', 'Delete place');
  expect(rowNames()).toHaveLength(7);
});

test('offline, visits work and refresh is disabled with a message', async () => {
  await openList().then((world) => happen(() => world.phone.set({ isOnline: false })));
  await tap('Visited: Café Luna', 'checkbox');
  expect(screen.getByText('8 places · 1 visited')).toBeVisible();
  expect(control('Refresh')).toBeDisabled();
  expect(screen.getByText('No connection — refresh needs internet.')).toBeVisible();
});

test('a place gone from the source gets its badge, and a failed save changes nothing on screen', async () => {
  const world = await openList();
  world.publish('Weekend', EIGHT.slice(1));
  await tap('Refresh');
  expect(control(/Café Luna/)).toHaveTextContent(/Removed from source/);

  world.phone.storageHooks.beforeWrite = refuse;
  await tap('Visited: Café Luna', 'checkbox');
  expect(screen.getByText(/Couldn't save/)).toBeVisible();
  expect(control('Visited: Café Luna', 'checkbox')).not.toBeChecked();
});

test('the back button closes a sheet first, and then the screen', async () => {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => handlers.add(handler) && { remove: () => handlers.delete(handler) });
  const pressBack = () => happen(() => [...handlers].reverse().some((handler) => handler()));
  await openList();
  await tap(/Café Luna/);
  await pressBack();
  expect(control('List menu')).toBeVisible();
  await pressBack();
  expect(control('Settings')).toBeVisible();
});
