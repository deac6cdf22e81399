/** Builds `dist/`: the `courtmate` command and the web app that it serves. `--quick` skips what only makes the web app smaller. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';
import { buildSync } from 'esbuild';

const root = path.join(__dirname, '..');
const webRoot = path.join(root, 'dist/web');
const quick = process.argv.includes('--quick');

function buildCommand(): void {
  console.log('Building the server…');
  buildSync({
    absWorkingDir: root,
    entryPoints: ['server/cli/main.ts'],
    outfile: 'dist/courtmate.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
  });
}

function buildWebApp(): void {
  console.log('Building the web app (a minute or two, the first time)…');
  const shrink = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      webRoot,
      ...(quick ? ['--max-workers', '2'] : []),
    ],
    {
      cwd: root,
      stdio: ['ignore', quick ? 'ignore' : 'inherit', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...(!quick && shrink) },
    },
  );
}

function compressWebApp(): void {
  for (const name of fs.readdirSync(webRoot, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|css|ttf)$/.test(name)) continue;
    const file = path.join(webRoot, name);
    const content = fs.readFileSync(file);
    fs.writeFileSync(`${file}.gz`, zlib.gzipSync(content, { level: 9 }));
    fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(content));
  }
}

buildCommand();
buildWebApp();
if (!quick) compressWebApp();
