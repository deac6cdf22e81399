/**
 * Two processes on one embedded database corrupt it. The holder listens on a socket, which the
 * system closes when it dies and keeps open however long it is busy: no timeout has to guess.
 */
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../config';
import { connectLocally, listenLocally } from '../localSocket';

const TURN_TAKING = { stale: 5000, retries: { retries: 80, factor: 1, minTimeout: 100 } };

/** Returns the function that lets go. */
export async function lockFolder(folder: string): Promise<() => void> {
  const file = path.join(path.dirname(folder), 'run', 'courtmate-lock.sock');
  // Processes that start together take turns at looking and claiming.
  const endTurn = await lockfile.lock(folder, TURN_TAKING);
  try {
    const holder = await connectLocally(file);
    if (holder) {
      holder.destroy();
      throw new OperatorError(
        `Another Courtmate process is using ${folder}. Stop it, or set another DATA_DIR.`,
      );
    }
    const server = await listenLocally(file, (socket) => socket.destroy());
    return () => void server.close();
  } finally {
    await endTurn();
  }
}
