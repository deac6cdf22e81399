/** The built `courtmate` command, run as a real process. */
import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const BUILT_COMMAND = path.join(__dirname, '../dist/courtmate.js');

export type Settings = Record<string, string | undefined>;

export interface Running {
  process: ChildProcess;
  /** Everything printed so far, on both streams. */
  output(): string;
  /** Resolves with the exit code, or null after a kill. */
  ended: Promise<number | null>;
}

export interface RunningServer extends Running {
  origin: string;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Only `settings` reach the process, so a developer's own DATABASE_URL never does. */
export function launch(nodeArguments: string[], settings: Settings): Running {
  const env = { PATH: process.env.PATH, PORT: '0', ...settings } as unknown as NodeJS.ProcessEnv;
  const child = spawn(process.execPath, nodeArguments, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  return {
    process: child,
    output: () => output,
    ended: once(child, 'close').then(([code]) => code as number | null),
  };
}

export async function runCommand(
  words: string[],
  settings: Settings,
): Promise<{ code: number | null; output: string }> {
  const running = launch([BUILT_COMMAND, ...words], settings);
  return { code: await running.ended, output: running.output() };
}

/** Waits until the process prints the address that it listens on. */
export function startServer(
  settings: Settings,
  nodeArguments = [BUILT_COMMAND, 'serve'],
): Promise<RunningServer> {
  const running = launch(nodeArguments, settings);
  const stop: RunningServer['stop'] = (signal = 'SIGTERM') => {
    running.process.kill(signal);
    return running.ended;
  };
  return new Promise((resolve, reject) => {
    const look = (): void => {
      const origin = /running at (\S+)\n/.exec(running.output())?.[1];
      if (!origin) return;
      running.process.stdout?.off('data', look);
      resolve({ ...running, origin, stop });
    };
    running.process.stdout?.on('data', look);
    void running.ended.then(() => reject(new Error(`The server ended:\n${running.output()}`)));
  });
}
