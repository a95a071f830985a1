// Draws the app's mark, a pin between two ripples, in each form that the phones ask for.
import { join } from 'node:path';

import { launchChromium } from './lib/launchChromium';
import { runCommand } from './lib/command';
import { ROOT } from './lib/expoCli';

const INK = '#0E1116';
const TEAL = '#00C2CB';
const GROUND = `
  <linearGradient id="g" x2="1" y2="1"><stop stop-color="#5BD4D9"/><stop offset="1" stop-color="${TEAL}"/></linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#g)"/>`;

const markOf = (color, scale) => `
  <g transform="scale(${scale})">
    <path fill="${color}" fill-rule="evenodd"
      d="M0 31C-7 22-21 6-21-9a21 21 0 0 1 42 0C21 6 7 22 0 31ZM-8-9a8 8 0 1 0 16 0a8 8 0 1 0-16 0Z"/>
    <path fill="none" stroke="${color}" stroke-width="4.5" stroke-linecap="round"
      d="M-27-26a32 32 0 0 0 0 34M27-26a32 32 0 0 1 0 34"/>
  </g>`;

const ICONS = {
  icon: [1024, GROUND + markOf(INK, 1)],
  // Android may mask all but the middle 61% of an adaptive icon.
  adaptive: [1024, markOf(INK, 0.68)],
  splash: [512, markOf(TEAL, 1)],
  notification: [96, markOf('#fff', 1.35)],
};

runCommand({ usage: 'npm run build:icons' }, async () => {
  const browser = await launchChromium();
  for (const [name, [size, drawing]] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block">${drawing}</svg>`,
    );
    await page.screenshot({ path: join(ROOT, `assets/icons/${name}.png`), omitBackground: name !== 'icon' });
  }
  await browser.close();
});
