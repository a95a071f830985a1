import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT } from '../../scripts/lib/expoCli';

const folder = mkdtempSync(join(tmpdir(), 'pinnear-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

export function fileWith(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

export const runScript = (name, ...args) =>
  spawnSync(process.execPath, ['-r', 'sucrase/register/js', `scripts/${name}.js`, ...args], {
    cwd: ROOT,
    encoding: 'utf8',
  });
