import { createWorld } from '../../test/support/world';

const SETTINGS = ['Opened the app settings'];

test.each([
  ['location-denied', { locationLevel: 'none' }, { locationLevel: 'foreground', handoffs: [] }],
  ['location-denied', { locationLevel: 'none', canAsk: false }, { locationLevel: 'none', handoffs: SETTINGS }],
  ['notifications-denied', { allowsNotifications: false }, { allowsNotifications: true, handoffs: [] }],
  ['notifications-denied', { allowsNotifications: false, canAsk: false }, { handoffs: SETTINGS }],
  ['background-denied', { locationLevel: 'foreground' }, { locationLevel: 'always', handoffs: [] }],
  ['background-denied', { locationLevel: 'foreground', allowsPrompts: false, platform: 'ios' }, { handoffs: SETTINGS }],
  ['background-denied', { locationLevel: 'foreground', allowsPrompts: false, platform: 'android' }, { handoffs: [] }],
])('the way out of %s from %j', async (problem, state, expected) => {
  const world = await createWorld(state);
  await world.use(({ remedy }) => remedy(problem));
  expect(world.state()).toMatchObject(expected);
});

test('background location is never asked for before foreground', async () => {
  const world = await createWorld({ locationLevel: 'none' });
  await world.use(({ permissions }) => permissions.ask('background'));
  expect(world.state().locationLevel).toBe('none');
});
