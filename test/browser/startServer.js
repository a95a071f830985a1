import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { ROOT } from '../../scripts/lib/expoCli';

async function findFreePort() {
  const probe = createServer().listen(0, 'localhost');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs what `npm run dev` runs, on a free port, and waits for the address that it prints. */
export default async function startServer() {
  const command = ['-r', 'sucrase/register/js', 'scripts/dev.js', '--port', await findFreePort()];
  // Jest's NODE_ENV would make Babel compile the page for tests.
  const env = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  const server = spawn(process.execPath, command, { cwd: ROOT, env, stdio: ['ignore', 'pipe', 'pipe'] });

  let log = '';
  process.env.SIMULATOR_URL = await new Promise((resolve, reject) => {
    server.on('exit', () => reject(new Error(`The dev server stopped.\n${log}`)));
    server.stderr.on('data', (output) => (log += output));
    server.stdout.on('data', (output) => {
      log += output;
      const address = /Open (http\S+) in a browser/.exec(log)?.[1];
      if (address) resolve(address);
    });
  });
  globalThis.stopDevServer = () => server.kill() && once(server, 'exit');
}
