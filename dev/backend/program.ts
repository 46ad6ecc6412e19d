import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';

import { QUIET_TOOLS } from './environment';

export interface Program {
  output: Readable | null;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Starts a long-running program that is stopped, at the latest, when this process exits. */
export function startProgram(command: string, args: string[], options: SpawnOptions): Program {
  const child = spawn(command, args, {
    ...options,
    env: { ...process.env, ...QUIET_TOOLS, ...options.env },
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill('SIGINT'));
  return {
    output: child.stdout,
    exited,
    async stop() {
      child.kill('SIGINT');
      await exited;
    },
  };
}
