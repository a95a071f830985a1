import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { control, EIGHT, happen, renderApp, tap, type } from '../support/renderApp';
import { linkTo, refuse } from '../support/world';

async function startImport(places, fields) {
  const world = await renderApp({ lists: {} });
  world.publish('Weekend', places, fields);
  await tap('Import a list');
  await type('List link', `My list\n${linkTo('Weekend')}`);
  return world;
}

test('a renamed list is saved once, however fast Confirm is tapped', async () => {
  const world = await startImport(EIGHT);
  await screen.findByText('8 places');
  await type('List name', ' ');
  expect(control('Confirm')).toBeDisabled();
  await type('List name', ' Berlin ');
  const confirm = control('Confirm');
  await happen(() => [confirm, confirm].forEach((button) => fireEvent.press(button)));
  expect(screen.getByText('Imported 8 places.')).toBeVisible();
  expect(world.library().lists).toMatchObject([{ name: 'Berlin' }]);
});

test('a failure is named and can be retried, and a failed save keeps the form', async () => {
  const world = await startImport([]);
  await screen.findByText('This list is empty');
  world.publish('Weekend', EIGHT);
  await tap('Try again');
  await screen.findByText('8 places');

  world.phone.storageHooks.beforeWrite = refuse;
  await tap('Confirm');
  expect(screen.getByText(/Couldn't save/)).toBeVisible();
  world.phone.storageHooks.beforeWrite = null;
  await tap('Confirm');
  expect(world.library().lists).toHaveLength(1);
});

test('a short reply is reported before and after saving, until a refresh makes it whole', async () => {
  const world = await startImport(EIGHT.slice(0, 5), { missingCount: 3 });
  const warning = 'Only 5 of 8 places arrived. Refresh fetches the rest.';
  await screen.findByText(warning);
  await tap('Confirm');
  expect(screen.getByText(warning)).toBeVisible();
  world.publish('Weekend', EIGHT);
  await tap('Refresh');
  expect(screen.queryByText(warning)).toBeNull();
});

test('leaving the screen cancels the fetch', async () => {
  const world = await renderApp({ lists: {} });
  world.fetchList.mockReturnValue(new Promise(() => {}));
  await tap('Import a list');
  await type('List link', linkTo('Weekend'));
  await waitFor(() => expect(world.fetchList).toHaveBeenCalled());
  await tap('Back');
  expect(world.fetchList.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a list that is already there is refreshed instead', async () => {
  const world = await renderApp();
  await tap('Import a list');
  await type('List link', 'https://www.google.com/maps/place/Somewhere');
  expect(screen.getByText("This link isn't a shared list.")).toBeVisible();
  await type('List link', `${linkTo('Weekend')}?g_ep=1`);
  await screen.findByText('Refresh existing list instead?');
  await tap('Refresh');
  expect(screen.getByText('8 places · 0 visited')).toBeVisible();
  expect(world.library().lists).toHaveLength(1);
});
