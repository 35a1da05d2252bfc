import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export interface Supervised {
  /** The exit code, once the process has ended for whatever reason. Null when a signal ended it. */
  ended: Promise<number | null>;
  /** Asks the process to stop, and ends it if it will not. */
  close(): Promise<void>;
}

const PATIENCE_MS = 15_000;

export function supervise(child: ChildProcess): Supervised {
  const stop = (): boolean => child.kill();
  process.on('exit', stop);
  const ended = once(child, 'close').then(() => {
    process.off('exit', stop);
    return child.exitCode;
  });
  return {
    ended,
    close: async () => {
      const deadline = setTimeout(() => child.kill('SIGKILL'), PATIENCE_MS);
      stop();
      await ended;
      clearTimeout(deadline);
    },
  };
}
