/** Walks a fresh simulator through every screen and sheet, calling `atScreen(name)` on each. */
export async function tourScreens(sim, atScreen) {
  const { tap, see, flip, control } = sim;
  const stop = async (name, text) => {
    await see(text);
    await atScreen(name);
  };

  await stop('onboarding-link', 'Bring your saved places');
  await tap('Next');
  await stop('onboarding-alerts', 'Get a nudge');
  await tap('Next');
  await stop('onboarding-privacy', 'stays on your phone');
  for (const name of ['Next', 'Allow notifications', 'Allow location']) await tap(name);
  await stop('onboarding-permission', "Even when it's locked");
  await tap('Allow all the time');
  await stop('dashboard-empty', 'Import your first list');
  await tap('Map');
  await stop('map-empty', 'No places yet');

  await tap('Import a list');
  await stop('import', 'List link');
  await flip('Offline', true);
  await control('List link', 'textbox').fill('hello');
  await stop('import-errors', 'No connection');
  await flip('Offline', false);
  await tap('Back');
  await sim.pasteSample('Paris weekend');
  await stop('import-preview', '8 places');
  await tap('Confirm');
  await stop('list-imported', 'Imported 8 places.');
  await tap('Visited: Jardin du Luxembourg', 'checkbox');
  await tap('Back');
  for (const name of ['東京グルメ', 'Gardens and wild places, far and wide']) await sim.press(`Import ${name}`);
  await sim.app.getByRole('status').waitFor({ state: 'hidden' });
  await stop('dashboard', '18 places watched');
  await sim.pasteSample('Paris weekend');
  await stop('import-existing', 'Refresh existing list instead?');
  await tap('Back');

  await tap(/^Paris weekend/);
  await stop('list-detail', 'Refreshed');
  await tap(/^Café de Flore/);
  await tap('Open in…');
  await stop('open-in', 'Apple Maps');
  await tap('Cancel');
  await tap('Delete');
  await stop('place-delete', 'Delete this place?');
  await sim.closeSheet();
  await sim.drag(control(/^Café de Flore/), 0.9, 0.2);
  await stop('list-swipe', 'Delete');
  await tap('List menu');
  await stop('list-menu', 'Alerts on/off');
  await tap('Rename');
  await stop('list-rename', 'List name');
  await tap('Save');
  await flip('Offline', true);
  await control('Search places', 'textbox').fill('zzz');
  await stop('list-no-matches-offline', 'No matches');
  await flip('Offline', false);
  await tap('Back');
  await tap(/^Gardens/);
  await stop('list-long-names', 'Refreshed');
  await tap(/^Taumata/);
  await stop('place-long-name', 'Open in…');
  await sim.closeSheet();
  await tap('Back');

  await tap('Map');
  await stop('map', 'All');
  await tap('Back');
  await tap(/^Nearest unvisited/);
  await stop('place-sheet', 'Open in…');
  await sim.closeSheet();
  await tap('Back');

  await tap('Settings');
  await stop('settings', 'Alert radius');
  await stop('settings-foot', 'OpenStreetMap');
  await tap('Delete all data');
  await stop('settings-delete', 'Delete all data?');
  await tap('Cancel');
  await tap('Back');

  await sim.press('Import Dense Paris');
  await flip('Background location', false);
  await flip('Notifications', false);
  await stop('dashboard-banners', 'Notifications are off');
  await tap('Map');
  await stop('map-dense', 'All');
  await flip('Map key', false);
  await stop('map-no-key', 'No map in this build');

  await flip('Places unreadable', true);
  await sim.page.reload();
  await control('See what you can do').first().click();
  await stop('list-unreadable', "This list won't open");
  await flip('Storage unreadable', true);
  await sim.page.reload();
  await stop('storage-unreadable', "Can't open your places");
}
