import { join } from 'node:path';

import { ROOT, runExpo } from './expoCli';
import { launchChromium } from './launchChromium';
import { openSimulator } from './openSimulator';

const ORIGIN = 'http://localhost';

/** Runs `work` with a function that opens a fresh page of the simulator's release build, which has no dev overlays. */
export async function withSimulator(work) {
  const browser = await launchChromium();
  try {
    await runExpo(['export', 'dev', '--platform', 'web']);
    await work(async (options) => {
      const context = await browser.newContext(options);
      await context.route(`${ORIGIN}/**`, (route) =>
        route.fulfill({ path: join(ROOT, 'dev/dist', new URL(route.request().url()).pathname) }),
      );
      return openSimulator(context, `${ORIGIN}/index.html`);
    });
  } finally {
    await browser.close();
  }
}
