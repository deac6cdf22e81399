/** Installs the package as an operator would, from its packed file and from git, and runs the main job on each. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { startServer } from '@testing/command';
import { runMainJob } from './mainJob';

const root = path.join(__dirname, '..');
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'courtmate-install-'));

function npm(cwd: string, ...words: string[]): void {
  execFileSync('npm', [...words, '--loglevel=error'], { cwd, stdio: 'inherit' });
}

async function check(name: string, source: string): Promise<void> {
  console.log(`Installing from ${name}…`);
  const folder = fs.mkdtempSync(path.join(scratch, 'site-'));
  fs.writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', '--no-fund', source);
  for (const phoneTool of ['expo', 'react-native']) {
    assert.ok(
      !fs.existsSync(path.join(folder, 'node_modules', phoneTool)),
      `${phoneTool} is not installed`,
    );
  }
  for (const command of ['demo', 'serve']) {
    const server = await startServer({ DATA_DIR: path.join(folder, 'data') }, [
      path.join(folder, 'node_modules/.bin/courtmate'),
      command,
    ]);
    await runMainJob(server.origin).finally(() => server.stop());
  }
}

async function main(): Promise<void> {
  npm(root, 'pack', '--pack-destination', scratch);
  await check('the packed file', path.join(scratch, fs.readdirSync(scratch)[0] ?? ''));
  await check('git (the last commit)', `git+${pathToFileURL(root).href}`);
}

void main().finally(() => fs.rmSync(scratch, { recursive: true, force: true }));
