/** Builds `dist/`: the `courtmate` command and the web app that it serves, if its sources changed.
 * `--quick` skips what only makes the web app smaller. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';
import { buildSync } from 'esbuild';

const root = path.join(__dirname, '..');
const webRoot = path.join(root, 'dist/web');
const quick = process.argv.includes('--quick');
/** An export empties its folder, so each kind of build removes the other's stamp. */
const stamp = path.join(webRoot, quick ? '.built-quickly' : '.built');

const WEB_SOURCES = [
  'app',
  'src',
  'core',
  'public',
  'assets',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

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

/** The fonts' and icons' licences ask to travel with them. */
function copyLicences(): void {
  const files = [
    'galmuri/dist/LICENSE.txt',
    '@expo-google-fonts/press-start-2p/LICENSE_FONT',
    '@expo-google-fonts/space-mono/LICENSE_FONT',
    'pixelarticons/LICENSE',
  ];
  const texts = files.map((file) => fs.readFileSync(path.join(root, 'node_modules', file), 'utf8'));
  fs.writeFileSync(path.join(webRoot, 'licences.txt'), texts.join('\n\n'));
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

function lastChangeIn(names: string[]): number {
  const files = names.flatMap((name) => {
    const top = path.join(root, name);
    const below = fs.statSync(top).isDirectory()
      ? fs.readdirSync(top, { recursive: true, encoding: 'utf8' })
      : [];
    return [
      top,
      ...below.filter((file) => !file.includes('__tests__')).map((file) => path.join(top, file)),
    ];
  });
  return Math.max(...files.map((file) => fs.statSync(file).mtimeMs));
}

buildCommand();
const builtAt = fs.statSync(stamp, { throwIfNoEntry: false })?.mtimeMs ?? 0;
if (builtAt < lastChangeIn(WEB_SOURCES)) {
  const startedAt = new Date();
  buildWebApp();
  copyLicences();
  if (!quick) compressWebApp();
  fs.writeFileSync(stamp, '');
  fs.utimesSync(stamp, startedAt, startedAt);
}
