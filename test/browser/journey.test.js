import { open } from './open';

const storedKeys = (page) =>
  page.evaluate(`new Promise((resolve) => {
    indexedDB.open('keyval-store').onsuccess = ({ target }) => {
      target.result.transaction('keyval').objectStore('keyval').getAllKeys().onsuccess = (got) => resolve(got.target.result);
    };
  })`);

async function openWith(name) {
  const sim = await open();
  await sim.onboard();
  await sim.importSample(name);
  return sim;
}

test('from first launch through an alert, its tap, a visit and a refresh to Delete all data', async () => {
  const { page, panel, tap, see, press, flip, control, alerts, closeSheet } = await openWith('Paris weekend');
  await see('Imported 8 places.');
  await panel.getByText('8 regions of 200 m').waitFor();

  await flip('Locked', true);
  await press('Kill the app');
  await press('Play the walk');
  await alerts().filter({ hasText: 'Café de Flore' }).waitFor();
  await press('Stop the walk');
  expect(await alerts().last().innerText()).toMatch(/^Café de Flore\s+1\d0 m away · Paris weekend$/);

  await alerts().last().click();
  await control('Café de Flore', 'dialog').waitFor();
  await tap('Visited', 'switch');
  await panel.getByText('7 regions of 200 m').waitFor();
  await closeSheet();
  const pin = control('Café de Flore, visited').locator('div > div').first();
  expect(await pin.evaluate((element) => element.style.backgroundColor)).toBe('rgb(180, 186, 194)');

  await flip('Grow the first source to 10 places', true);
  await page.reload();
  await tap(/^Paris weekend, 8 places, 1 visited/);
  await tap('Refresh');
  await see('Added 2 new places');
  await see('10 places · 1 visited');
  expect(await storedKeys(page)).toContain('@pinnear:head_v1');

  for (const name of ['Back', 'Settings', 'Delete all data', 'Delete everything']) await tap(name);
  await see('Bring your saved places');
  await panel.getByText('No regions registered.').waitFor();
  expect([await storedKeys(page), await alerts().count()]).toEqual([[], 0]);
});

test('dragging the slider redraws the regions on release, and stops at both ends', async () => {
  const { panel, tap, see, flip, control, drag } = await openWith('Dense Paris');
  const drawnWidth = async () => (await panel.locator('.sim-region').first().boundingBox()).width;
  await tap('Back');
  await tap('Settings');
  await panel.getByText('19 regions of 200 m').waitFor();
  const before = await drawnWidth();

  await drag(control('Alert radius', 'slider'), 0.1, -0.05, async () => {
    await see(/^50 m$/);
    expect(await panel.getByRole('status').innerText()).toContain('of 200 m');
  });
  await panel.getByText('19 regions of 50 m').waitFor();
  await see('Phones locate to about 100 m');
  expect(await drawnWidth()).toBeLessThan(before / 2);

  await drag(control('Alert radius', 'slider'), 0.03, 1.05);
  await panel.getByText('19 regions of 2000 m').waitFor();
  await flip('Android', true);
  await panel.getByText('99 regions of 2000 m').waitFor();
});

test('swiping a row offers to mark a visit and to delete, which asks first', async () => {
  const { tap, see, control, drag } = await openWith('Paris weekend');
  await drag(control(/^Café de Flore/), 0.9, 0.2);
  await tap('Visited');
  await see('8 places · 1 visited');
  await control('Delete').waitFor({ state: 'detached' });
  await drag(control(/^Musée du Louvre/), 0.9, 0.2);
  await tap('Delete');
  await tap('Delete place');
  await see('7 places · 1 visited');
  expect(await control(/^Musée du Louvre/).count()).toBe(0);
});

test('10,000 places mount few rows and few markers, and survive a reload', async () => {
  const { app, page, tap, see } = await openWith('Ten thousand');
  await see('10,000 places');
  expect(await app.getByRole('checkbox').count()).toBeLessThan(100);
  await page.reload();
  await see('10,000 places watched');
  await tap('Map');
  await app.locator('.leaflet-marker-icon').first().waitFor({ state: 'attached' });
  await app.hover();
  for (let step = 0; step < 6; step += 1) {
    await page.mouse.wheel(0, 200);
    await page.waitForTimeout(300);
    expect(await app.locator('.leaflet-marker-icon').count()).toBeLessThan(400);
  }
});
