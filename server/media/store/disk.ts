import fs from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStore } from './types';

/** A new name in a folder is durable only once the folder itself is synced. */
async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and journals its names by itself.
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Files are spread over 256 folders by the start of their key. */
export function diskStore(root: string): PhotoStore {
  const fileOf = (key: string): string => path.join(root, key.slice(0, 2), key);
  const partOf = (key: string): string => `${fileOf(key)}.part`;
  return {
    async put(key, bytes) {
      const folder = path.dirname(fileOf(key));
      const firstMade = await fs.mkdir(folder, { recursive: true, mode: 0o700 });
      await fs.writeFile(partOf(key), bytes, { flush: true, mode: 0o600 });
      await fs.rename(partOf(key), fileOf(key));
      const changed = firstMade ? [folder, root, path.dirname(root)] : [folder];
      await Promise.all(changed.map(syncFolder));
    },
    get: (key) =>
      fs.readFile(fileOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    async delete(key) {
      await Promise.all([fileOf(key), partOf(key)].map((file) => fs.rm(file, { force: true })));
    },
  };
}
