// Drives the simulator page as a person would.

const FIRST_BUNDLE_MS = 300_000;

/** Opens the page on a fresh phone. `problems` collects console errors, and requests that would leave localhost. */
export async function openSimulator(context, url) {
  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  await page.route(
    ({ hostname }) => hostname !== 'localhost',
    (route) => {
      problems.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );
  await page.goto(url, { timeout: FIRST_BUNDLE_MS });

  const app = page.getByRole('main', { name: 'Phone' });
  const panel = page.getByRole('complementary', { name: 'Simulator' });
  const control = (name, role = 'button') => app.getByRole(role, { name, exact: true });
  const tap = (name, role) => control(name, role).click();
  const see = (text) => app.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  const press = (name) => panel.getByRole('button', { name, exact: true }).click();

  async function pasteSample(name) {
    await press(`Copy link to ${name}`);
    await tap('Import a list');
    await tap('Paste');
  }

  return {
    page,
    app,
    panel,
    problems,
    control,
    tap,
    see,
    press,
    pasteSample,
    flip: (label, isOn) => panel.getByLabel(label, { exact: true }).setChecked(isOn),
    closeSheet: () => control('Close').click({ position: { x: 160, y: 10 } }),
    alerts: () => panel.getByRole('region', { name: 'Notification tray' }).getByRole('button'),

    async onboard() {
      for (const name of ['Skip intro', 'Allow notifications', 'Allow location', 'Allow all the time']) await tap(name);
    },

    /** From the Dashboard to the new list's screen. */
    async importSample(name) {
      await pasteSample(name);
      await tap('Confirm');
      await control('List menu').waitFor();
    },

    /** Drags across an element, between two fractions of its width. */
    async drag(locator, from, to, beforeRelease) {
      await locator.scrollIntoViewIfNeeded();
      const { x, y, width, height } = await locator.boundingBox();
      await page.mouse.move(x + width * from, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width * to, y + height / 2, { steps: 12 });
      await beforeRelease?.();
      await page.mouse.up();
    },
  };
}
