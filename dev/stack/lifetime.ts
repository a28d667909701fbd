/** A problem that the developer can mend. It is printed as one line, with no stack trace. */
export class SetupError extends Error {}

export type Lifetime = {
  /** Registers something to stop. The last to start is the first to stop. */
  onEnd(stop: () => unknown): void;
  fail(error: unknown): void;
};

/**
 * Runs a command that starts servers. When it returns, throws or is interrupted,
 * everything that it started is stopped and the process exits.
 */
export function runWithLifetime(main: (lifetime: Lifetime) => Promise<unknown>) {
  const stops: (() => unknown)[] = [];
  let ending = false;

  async function end(error?: unknown) {
    if (ending) return;
    ending = true;
    if (error) console.error(error instanceof SetupError ? error.message : error);
    while (stops.length > 0) await Promise.resolve().then(stops.pop()).catch(console.error);
    process.exit(error ? 1 : undefined);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end());
  process.on('uncaughtException', end);
  main({ onEnd: (stop) => void stops.push(stop), fail: end }).then(() => end(), end);
}

export const untilInterrupted = () => new Promise<never>(() => {});
