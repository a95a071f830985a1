// Every page that a test opens must end with no console error and no request that would leave localhost.
import { launchChromium } from '../../scripts/lib/launchChromium';
import { openSimulator } from '../../scripts/lib/openSimulator';

let browser;
let sim;

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(async () => {
  await sim.page.close();
  expect(sim.problems).toEqual([]);
});
afterAll(() => browser.close());

export async function open(contextOptions) {
  sim = await openSimulator(await browser.newContext(contextOptions), process.env.SIMULATOR_URL);
  return sim;
}
