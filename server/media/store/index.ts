import path from 'node:path';
import type { Config } from '../../platform/config';
import { diskStore } from './disk';
import { s3Store } from './s3';
import type { PhotoStore } from './types';

const opened = new WeakMap<Config, Promise<PhotoStore>>();

/** The bucket in `S3_URL`, or else `DATA_DIR/photos`. */
export function photoStoreOf(config: Config): Promise<PhotoStore> {
  const store =
    opened.get(config) ??
    (config.S3_URL
      ? s3Store(config.S3_URL)
      : Promise.resolve(diskStore(path.join(config.DATA_DIR, 'photos'))));
  opened.set(config, store);
  return store;
}
