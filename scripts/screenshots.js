// Writes every screen, light and dark, to screenshots/.
import { join } from 'node:path';

import { withSimulator } from './lib/withSimulator';
import { runCommand } from './lib/command';
import { ROOT } from './lib/expoCli';
import { tourScreens } from './lib/tourScreens';

const SLIDE_MS = 400;

const usage = 'npm run screenshots -- [--size 390x844] [--out screenshots]';
const options = {
  size: { type: 'string', default: '390x844' },
  out: { type: 'string', default: join(ROOT, 'screenshots') },
};

runCommand({ usage, options }, (_, { size, out }) =>
  withSimulator(async (open) => {
    const [width, height] = size.split('x').map(Number);
    for (const colorScheme of ['light', 'dark']) {
      const sim = await open({ colorScheme, viewport: { width, height }, deviceScaleFactor: 2 });
      await tourScreens(sim, async (name) => {
        await sim.page.waitForTimeout(SLIDE_MS);
        await sim.app.screenshot({ path: join(out, `${name}-${colorScheme}.png`) });
      });
      if (sim.problems.length > 0) throw new Error(sim.problems.join('\n'));
    }
    console.log(`Wrote the screens to ${out}`);
  }),
);
