/** Sockets that live in an owner-only folder: reachable from this machine alone, and gone with their process. */
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';

/** A socket's path is cut at about 100 bytes, so it is named from inside its folder. Windows has pipes instead. */
function withAddress<Result>(file: string, open: (address: string) => Result): Result {
  if (process.platform === 'win32') return open(path.join('\\\\?\\pipe', file));
  const home = process.cwd();
  process.chdir(path.dirname(file));
  try {
    return open(path.basename(file));
  } finally {
    process.chdir(home);
  }
}

/** Null if nobody is listening. A process that is busy or paused still counts as listening. */
export async function connectLocally(file: string): Promise<net.Socket | null> {
  try {
    const socket = withAddress(file, (address) => net.connect(address));
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ECONNREFUSED') return null;
    throw error;
  }
}

/** Replaces the socket file that a killed process left. */
export async function listenLocally(
  file: string,
  onConnection: (socket: net.Socket) => void,
): Promise<net.Server> {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.chmodSync(path.dirname(file), 0o700);
  fs.rmSync(file, { force: true });
  const server = withAddress(file, (address) => net.createServer(onConnection).listen(address));
  await once(server, 'listening');
  return server;
}
