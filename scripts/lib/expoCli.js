import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

// These keep the CLI off the network. They are set here because `VAR=1 command` in an npm script fails on Windows.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const spawnExpo = (args, { env, stdio = 'inherit' } = {}) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    env: { ...process.env, ...OFFLINE, ...env },
    stdio,
  });

/** Runs a command to its end, showing only its errors. */
export async function runExpo(args) {
  const [code] = await once(spawnExpo(args, { stdio: ['ignore', 'ignore', 'inherit'] }), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
