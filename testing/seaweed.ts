/** A throwaway SeaweedFS on loopback: a real S3-compatible server, which checks signatures. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import { MINUTE } from '@core/time';
import { freePort } from './freePort';

const LOOPBACK = '127.0.0.1';
const PARTS = ['master', 'volume', 'filer', 's3'];
const BUCKET = 'photos';
/** Holds characters that a URL must encode, as real secrets do. */
const CREDENTIALS = { accessKeyId: 'test-key', secretAccessKey: 'a/test+secret' };

const program = (process.env.PATH ?? '')
  .split(path.delimiter)
  .map((folder) => path.join(folder, 'weed'))
  .find((file) => fs.existsSync(file));

export const SEAWEED_MISSING =
  'SeaweedFS is not installed (no weed on PATH), so the tests of the S3 photo store cannot run.';
/** In CI a missing SeaweedFS fails the tests that need it; elsewhere they are skipped, and say so. */
export const skipSeaweed = !program && !process.env.CI;

export interface Bucket {
  /** An `S3_URL`. */
  url: string;
  keys(): Promise<string[]>;
  remove(): Promise<void>;
}

async function portFlags(): Promise<Record<string, number>> {
  const names = PARTS.flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = new Set<number>();
  while (ports.size < names.length) ports.add(await freePort());
  return Object.fromEntries([...ports].map((port, index) => [names[index], port]));
}

export async function startBucket(): Promise<Bucket> {
  if (!program) throw new Error(SEAWEED_MISSING);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'courtmate-s3-'));
  const { accessKeyId: accessKey, secretAccessKey: secretKey } = CREDENTIALS;
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  fs.writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = await portFlags();
  const flags = {
    ...ports,
    dir: folder,
    ip: LOOPBACK,
    'ip.bind': LOOPBACK,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 100,
    'volume.max': 30,
    'volume.minFreeSpace': 0,
    'filer.localSocket': path.join(folder, 'filer.sock'),
    s3: true,
    's3.config': path.join(folder, 's3.json'),
    's3.localSocket': path.join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const weed = spawn(
    program,
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    { cwd: folder, stdio: 'ignore' },
  );
  const exited = once(weed, 'exit');
  const remove = async (): Promise<void> => {
    weed.kill('SIGKILL');
    await exited;
    fs.rmSync(folder, { recursive: true, force: true });
    // No flag moves these sockets out of /tmp.
    for (const part of PARTS)
      fs.rmSync(`/tmp/seaweedfs-${part}-grpc-${ports[`${part}.port.grpc`]}.sock`, { force: true });
  };

  const host = `${LOOPBACK}:${ports['s3.port']}`;
  const s3 = new S3({
    endpoint: `http://${host}`,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: CREDENTIALS,
  });
  for (const deadline = Date.now() + MINUTE; ; await setTimeout(250)) {
    try {
      await s3.createBucket({ Bucket: BUCKET });
      break;
    } catch (error) {
      if (Date.now() < deadline && weed.exitCode === null) continue;
      await remove();
      throw new Error('SeaweedFS did not start.', { cause: error });
    }
  }
  // For about 20 s after its start, SeaweedFS stalls every write but the first.
  const probe = { Bucket: BUCKET, Key: 'probe' };
  for (const Body of ['first', 'second']) await s3.putObject({ ...probe, Body });
  await s3.deleteObject(probe);

  return {
    url: `http://${accessKey}:${encodeURIComponent(secretKey)}@${host}/${BUCKET}`,
    async keys() {
      const { Contents = [] } = await s3.listObjectsV2({ Bucket: BUCKET });
      return Contents.map(({ Key = '' }) => Key);
    },
    remove,
  };
}
