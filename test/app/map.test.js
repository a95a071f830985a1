import { screen } from '@testing-library/react-native';

import { metersBetween } from '../../utils/distance';
import { control, EIGHT, happen, renderApp, tap, tapEach } from '../support/renderApp';
import { at, HOME, MINUTE, spot } from '../support/world';

const map = () => screen.getByTestId('map', { includeHiddenElements: true }).props;
const tapAlert = (world) => happen(() => world.phone.tap(world.state().tray[0]));

test('a tapped alert opens the map on its place with its sheet, from a cold start and from the map', async () => {
  const world = await renderApp({ lists: { Weekend: [spot('Further', 1040), ...EIGHT] } });
  await happen(() => world.walkTo(at(900)).then(world.phone.kill));
  await tapAlert(world);
  expect(control('Café Luna', 'heading')).toBeVisible();
  expect(metersBetween(map().frame, at(1000))).toBeLessThan(250);

  await happen(() => world.phone.moveTo(at(-1400), 20 * MINUTE));
  await tapAlert(world);
  expect(control('City Museum', 'heading')).toBeVisible();
  expect(metersBetween(map().frame, at(-1500))).toBeLessThan(250);
  await tapEach('Close', 'Back');
  expect(control('Settings')).toBeVisible();
});

test('an alert for a place that has since been deleted says so', async () => {
  const world = await renderApp({ position: at(900) });
  await tapEach(/^Nearest unvisited/, 'Delete', 'Delete place');
  await tapAlert(world);
  expect(screen.getByText("That's no longer in your lists.")).toBeVisible();
});

test('a build with no map says so, and still opens the sheet from an alert', async () => {
  const world = await renderApp({ MapSurface: null, position: at(900) });
  await tapAlert(world);
  expect(control('Café Luna', 'heading')).toBeVisible();
  await tap('Close');
  expect(screen.getByText('No map in this build')).toBeVisible();
});

test('a chip shows one list and goes to it; places on one spot open as a list', async () => {
  await renderApp({ lists: { Weekend: EIGHT, Tower: [spot('Lobby', 90_000), spot('Roof', 90_000)] } });
  await tap('Map');
  expect([screen.getAllByTestId('pin').length, map().user]).toEqual([
    8,
    expect.objectContaining({ ...HOME, radiusMeters: 200 }),
  ]);
  await tap('Tower', 'radio');
  await tapEach('Group of 2 places', /Roof/);
  expect(control('Roof', 'heading')).toBeVisible();
  await tapEach('Close', 'Centre on me');
  expect(map().frame).toMatchObject(HOME);
});

test('a render error gets a screen with a retry', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({
    MapSurface() {
      throw new Error('Broken');
    },
  });
  await tap('Map');
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await tap('Try again');
  expect(control(/^Weekend,/)).toBeVisible();
  log.mockRestore();
});
