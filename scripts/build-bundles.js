// Exports the iOS and Android Hermes bundles to dist/, and fails if they hold anything that must not ship.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { runCommand } from './lib/command';
import { ROOT, runExpo } from './lib/expoCli';
import { printTable } from './lib/printTable';

const DIST = join(ROOT, 'dist');
const TOOLING = /^\/?(dev|test|scripts)\/|^(?!.*node_modules).*__tests__|node_modules\/(leaflet|react-native-web)\//;
// Four weights of Inter, and Ionicons.
const FONT_COUNT = 5;

const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (path) => JSON.parse(readFileSync(join(DIST, path), 'utf8'));
const megabytesOf = (paths) => (paths.reduce((sum, path) => sum + statSync(join(DIST, path)).size, 0) / 1e6).toFixed(2);

function inspect([platform, { bundle, assets }]) {
  const { sources } = readJson(`${bundle}.map`);
  // If the map wrote its paths in another way, the search below would pass on anything.
  if (!sources.some((source) => /^\/?App\.js$/.test(source))) throw new Error(`App.js is not in the ${platform} map.`);
  const strays = sources.filter((source) => TOOLING.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds tooling:\n${strays.join('\n')}`);

  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  if (fontCount !== FONT_COUNT) throw new Error(`The ${platform} app has ${fontCount} fonts, not ${FONT_COUNT}.`);
  return [platform, sources.length, megabytesOf([bundle]), megabytesOf(assets.map(({ path }) => path))];
}

runCommand({ usage: 'npm run build:bundles' }, async () => {
  await runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
  printTable(
    ['Platform', 'Modules', 'Bundle MB', 'Assets MB'],
    Object.entries(readJson('metadata.json').fileMetadata).map(inspect),
  );
});
