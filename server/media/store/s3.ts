import { SECOND } from '@core/time';
import type { PhotoStore } from './types';

/** For one call, retries and the reading of its body included. */
const DEADLINE = 20 * SECOND;

/** `address` is `https://ACCESS_KEY:SECRET@host/bucket[/prefix][?region=NAME]`. */
export async function s3Store(address: string): Promise<PhotoStore> {
  // The SDK takes a while to load, and most sites keep photos on disk.
  const { S3, NoSuchKey } = await import('@aws-sdk/client-s3');
  const { origin, username, password, pathname, searchParams } = new URL(address);
  const [Bucket, ...prefix] = pathname.split('/').filter(Boolean).map(decodeURIComponent);
  const s3 = new S3({
    endpoint: origin,
    forcePathStyle: true,
    region: searchParams.get('region') ?? 'us-east-1',
    credentials: {
      accessKeyId: decodeURIComponent(username),
      secretAccessKey: decodeURIComponent(password),
    },
    // Several S3-compatible services refuse the checksums that the SDK adds unasked.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  const objectOf = (key: string): { Bucket: string | undefined; Key: string } => ({
    Bucket,
    Key: [...prefix, key].join('/'),
  });
  const inTime = (): { abortSignal: AbortSignal } => ({
    abortSignal: AbortSignal.timeout(DEADLINE),
  });

  return {
    async put(key, Body) {
      await s3.putObject({ ...objectOf(key), Body, ContentType: 'image/jpeg' }, inTime());
    },
    async get(key) {
      try {
        const { Body } = await s3.getObject(objectOf(key), inTime());
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async delete(key) {
      await s3.deleteObject(objectOf(key), inTime());
    },
  };
}
