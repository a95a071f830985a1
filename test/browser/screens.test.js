import { tourScreens } from '../../scripts/lib/tourScreens';
import { open } from './open';

const COLORS = {
  light: { page: 'rgb(238, 241, 244)', card: 'rgb(255, 255, 255)', text: 'rgb(14, 17, 22)' },
  dark: { page: 'rgb(18, 18, 18)', card: 'rgb(30, 30, 30)', text: 'rgb(242, 242, 242)' },
};
const SLIDE_MS = 400;

// As text, because Babel would rewrite a function into something that the page cannot run.
const SURVEY = `(async () => {
  const phone = document.querySelector('main');
  const shown = (selector) => [...phone.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const painted = (selector, property) => [...new Set(shown(selector).map((element) => getComputedStyle(element)[property]))];
  const name = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const { violations } = await axe.run(phone);
  return {
    findings: violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => id + ': ' + nodes[0].html),
    small: shown('button, input, textarea, [role=switch], [role=radio], [role=checkbox], [role=slider]')
      .filter((element) => !element.closest('[aria-hidden=true]') && Math.min(element.offsetWidth, element.offsetHeight) < 44)
      .map(name),
    overflowing: shown('[dir=auto]')
      .filter((element) => !element.closest('.sim-map, [aria-label="Lists on the map"]'))
      .filter((element) => element.getBoundingClientRect().right > phone.getBoundingClientRect().right)
      .map(name),
    page: painted('.bg-page', 'backgroundColor'),
    card: painted('.bg-card', 'backgroundColor'),
    text: painted('.text-strong', 'color'),
  };
})()`;

async function openWithAxe(colorScheme) {
  const sim = await open({ colorScheme, viewport: { width: 320, height: 640 } });
  await sim.page.addInitScript({ path: require.resolve('axe-core') });
  await sim.page.reload();
  return sim;
}

const cleanIn = (theme) => {
  const { page, card, text } = COLORS[theme];
  return { findings: [], small: [], overflowing: [], page: [page], card: [card], text: [text] };
};

test.each(['light', 'dark'])('every screen at 320 dp on a %s device: colours, axe, targets and fit', async (theme) => {
  const sim = await openWithAxe(theme);
  const found = {};
  const expected = {};
  await tourScreens(sim, async (name) => {
    await sim.page.waitForTimeout(SLIDE_MS);
    found[name] = await sim.page.evaluate(SURVEY);
    // Onboarding is dark in both themes, and has its own ground.
    expected[name] = name.startsWith('onboarding')
      ? { ...cleanIn('dark'), page: [], card: expect.anything() }
      : cleanIn(theme);
  });
  expect(found).toEqual(expected);
});

test('Dark overrules a light device, and System follows it as it changes', async () => {
  const { page, onboard, tap, control } = await openWithAxe('light');
  const surveyOnce = (theme) =>
    page
      .locator(`html.${theme}`)
      .waitFor()
      .then(() => page.evaluate(SURVEY));
  await onboard();
  await tap('Settings');
  await tap('Dark', 'radio');
  expect(await surveyOnce('dark')).toEqual(cleanIn('dark'));
  await control('System', 'radio').click();
  expect(await surveyOnce('light')).toEqual(cleanIn('light'));
  await page.emulateMedia({ colorScheme: 'dark' });
  expect(await surveyOnce('dark')).toEqual(cleanIn('dark'));
});
