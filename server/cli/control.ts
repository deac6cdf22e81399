/**
 * Runs an operation on the site's database. Only one process may open the embedded one, so while a
 * server has it, the command asks that server over an owner-only socket, one JSON value a line.
 */
import type net from 'node:net';
import path from 'node:path';
import readline from 'node:readline';
import { OperatorError, readConfig } from '../platform/config';
import type { Config } from '../platform/config';
import { connectLocally, listenLocally } from '../platform/localSocket';
import type { Operation, Progress } from '../platform/operation';
import { openSite } from '../platform/site';
import type { Site } from '../platform/site';
import { OPERATIONS } from './operations';
import type { Operations } from './operations';

interface Request {
  name: keyof Operations;
  input: unknown;
}
type Reply = { progress: string } | { output: unknown } | { error: string };

const socketFile = ({ DATA_DIR }: Config): string =>
  path.join(DATA_DIR, 'run', 'courtmate-control.sock');

function perform(site: Site, { name, input }: Request, progress: Progress): Promise<unknown> {
  return (OPERATIONS[name] as Operation<unknown, unknown>)(site, input, progress);
}

/** Returns the function that stops listening, once the operations under way have ended. */
export async function acceptOperations(site: Site): Promise<() => Promise<void>> {
  if (site.config.DATABASE_URL) return async () => {};
  const server = await listenLocally(socketFile(site.config), (socket) => {
    const reply = (message: Reply): boolean => socket.write(`${JSON.stringify(message)}\n`);
    const answer = async (line: string): Promise<void> => {
      try {
        reply({
          output:
            (await perform(site, JSON.parse(line) as Request, (progress) => reply({ progress }))) ??
            null,
        });
      } catch (error) {
        reply({ error: (error as Error).message });
      }
      socket.end();
    };
    readline
      .createInterface(socket)
      .once('line', (line) => void answer(line))
      .on('error', (error) => site.log.warn({ err: error }, 'a command left before its answer'));
  });
  return () => new Promise((resolve) => server.close(() => resolve()));
}

async function askServer(
  socket: net.Socket,
  request: Request,
  progress: Progress,
): Promise<unknown> {
  socket.write(`${JSON.stringify(request)}\n`);
  for await (const line of readline.createInterface(socket)) {
    const reply = JSON.parse(line) as Reply;
    if ('progress' in reply) progress(reply.progress);
    else if ('error' in reply) throw new OperatorError(reply.error);
    else return reply.output;
  }
  throw new OperatorError('The server stopped before it answered. Run the command again.');
}

async function operateAnywhere(request: Request): Promise<unknown> {
  const config = readConfig(process.env);
  const socket = config.DATABASE_URL ? null : await connectLocally(socketFile(config));
  if (socket) return askServer(socket, request, console.log).finally(() => socket.destroy());
  const site = await openSite(config);
  return perform(site, request, console.log).finally(() => site.close());
}

export function operate<Name extends keyof Operations>(
  name: Name,
  input: Parameters<Operations[Name]>[1],
): ReturnType<Operations[Name]> {
  return operateAnywhere({ name, input }) as ReturnType<Operations[Name]>;
}
