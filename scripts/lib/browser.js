// Chromium and the dev server, for the browser tests and the scripts that need a page.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { chromium } from 'playwright-core';
import which from 'which';

import { ROOT } from './expoCli';
import { openSimulator } from './openSimulator';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync'] });
}

async function findFreePort() {
  const probe = createServer().listen(0, 'localhost');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs what `npm run dev` runs, on a free port, and waits for the address that it prints. */
export async function startDevServer(...args) {
  const command = ['-r', 'sucrase/register/js', 'scripts/dev.js', '--port', await findFreePort(), ...args];
  // Jest's NODE_ENV would make Babel compile the page for tests.
  const env = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  const server = spawn(process.execPath, command, { cwd: ROOT, env, stdio: ['ignore', 'pipe', 'pipe'] });

  let log = '';
  const url = await new Promise((resolve, reject) => {
    server.on('exit', () => reject(new Error(`The dev server stopped.\n${log}`)));
    server.stderr.on('data', (output) => (log += output));
    server.stdout.on('data', (output) => {
      log += output;
      const address = /Open (http\S+) in a browser/.exec(log)?.[1];
      if (address) resolve(address);
    });
  });
  return { url, stop: () => server.kill() && once(server, 'exit') };
}

/** Runs `work` with a function that opens a fresh simulator page, and cleans up after it. */
export async function withSimulator(serverArgs, work) {
  const browser = await launchChromium();
  let server;
  try {
    server = await startDevServer(...serverArgs);
    await work((contextOptions) => openSimulator(browser, server.url, contextOptions));
  } finally {
    await Promise.all([browser.close(), server?.stop()]);
  }
}
