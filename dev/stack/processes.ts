import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';

import { type Lifetime, SetupError } from './lifetime';

const STOP_GRACE_MS = 20_000;
const KEPT_LINES = 30;

export type Program = {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  onLine?: (line: string) => void;
};

function launch(lifetime: Lifetime, { name, command, args, cwd, env, onLine }: Program) {
  // In a process group of its own, Ctrl-C reaches it only through us. The Firebase CLI takes
  // a second signal as an order to quit at once, and then leaves Java running.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const lastLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (raw) => {
      const line = stripVTControlCharacters(raw);
      if (lastLines.push(line) > KEPT_LINES) lastLines.shift();
      onLine?.(line);
    });
  }

  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  lifetime.onEnd(async () => {
    child.kill('SIGINT');
    await Promise.race([exitCode, delay(STOP_GRACE_MS)]);
    killGroup(child.pid);
  });
  return { exitCode, failure: () => new SetupError(`${lastLines.join('\n')}\n${name} failed.`) };
}

export function killGroup(leader: number | undefined) {
  try {
    if (leader) process.kill(-leader, 'SIGKILL');
  } catch {
    // Nothing of the group is left.
  }
}

export async function runToEnd(lifetime: Lifetime, program: Program) {
  const { exitCode, failure } = launch(lifetime, program);
  if ((await exitCode) !== 0) throw failure();
}

/** Resolves when the program prints its ready line. If it ever stops by itself, so does everything else. */
export function keepRunning(lifetime: Lifetime, program: Program, readyLine: RegExp) {
  return new Promise<void>((ready) => {
    const { exitCode, failure } = launch(lifetime, {
      ...program,
      onLine(line) {
        program.onLine?.(line);
        if (readyLine.test(line)) ready();
      },
    });
    exitCode.then(() => lifetime.fail(failure()), lifetime.fail);
  });
}
