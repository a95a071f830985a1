import { screen } from '@testing-library/react-native';

import { control, fire, happen, renderApp, slider, tap, tapEach } from '../support/renderApp';
import { refuse } from '../support/world';

async function openSettings() {
  const world = await renderApp();
  await tap('Settings');
  return world;
}

test('a drag reads out live and registers once, on release', async () => {
  const world = await openSettings();
  const before = world.phone.counts.registrations;
  for (const meters of [250, 400, 100]) await fire(slider(), 'valueChange', meters);
  expect(screen.getByText('100 m')).toBeVisible();
  expect(screen.getByText(/Phones locate to about 100 m/)).toBeVisible();
  expect(world.phone.counts.registrations).toBe(before);

  await fire(slider(), 'slidingComplete', 150);
  expect(screen.queryByText(/Phones locate/)).toBeNull();
  expect([world.phone.counts.registrations, world.placeRegions()[0].radiusMeters]).toEqual([before + 1, 150]);
});

test('a screen reader steps the radius, and a step that cannot be saved springs back', async () => {
  const world = await openSettings();
  const radius = () => control('Alert radius', 'adjustable');
  await fire(radius(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(world.placeRegions()[0].radiusMeters).toBe(250);

  world.phone.storageHooks.beforeWrite = refuse;
  await tap('Smaller radius');
  expect(screen.getByText(/Couldn't save/)).toBeVisible();
  expect(radius()).toHaveAccessibilityValue({ text: '250 metres' });
});

test('the cooldown and the theme outlive a restart', async () => {
  const world = await openSettings();
  await tap('24 hours', 'radio');
  await tap('Dark', 'radio');
  await happen(world.relaunch);
  await tap('Settings');
  expect(screen.getAllByRole('radio', { checked: true }).map((radio) => radio.props.accessibilityLabel)).toEqual([
    '24 hours',
    'Dark',
  ]);
});

test('Delete all data asks first, and then returns to onboarding', async () => {
  const world = await openSettings();
  await tapEach('Delete all data', 'Cancel');
  expect(world.library().lists).toHaveLength(1);
  await tapEach('Delete all data', 'Delete everything');
  expect(screen.getByText('Bring your saved places')).toBeVisible();
  expect(world.phone.disk.size).toBe(0);
});
