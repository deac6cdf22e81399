/** Starts the demo and Expo's development server, both reachable by a phone on this network. */
import { spawn } from 'node:child_process';
import os from 'node:os';

const address =
  process.env.HOST ??
  Object.values(os.networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
if (!address) {
  console.error(
    'This computer is on no network that a phone could share. Connect it, or set HOST.',
  );
  process.exit(1);
}
const url = `http://${address}:${process.env.PORT ?? 3000}`;

const server = spawn(process.execPath, ['dist/courtmate.js', 'demo'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: address },
});
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--go', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: url,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

function stopBoth(code: number | null): void {
  process.exitCode ??= code ?? 0;
  server.kill();
  expo.kill();
}
server.on('exit', stopBoth);
expo.on('exit', stopBoth);
process.on('SIGTERM', () => stopBoth(0));
