// Serves the simulator page. Arguments go on to `expo start`.
import { spawnExpo } from './lib/expoCli';

const expo = spawnExpo(['start', 'dev', '--localhost', ...process.argv.slice(2)], {
  stdio: ['inherit', 'pipe', 'inherit'],
});

expo.stdout.on('data', (output) => {
  process.stdout.write(output);
  const address = /Waiting on .*?(http:\/\/localhost:\d+)/.exec(output)?.[1];
  if (address) console.log(`\nOpen ${address} in a browser. The first load takes up to a minute.\n`);
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', (code) => process.exit(code ?? 0));
