import { parseArgs } from 'node:util';

import { launch, type Part } from './launch';

function askedToStop(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
    // A signal sent to npm ends the shell that it ran us in, and goes no further.
    const parent = process.ppid;
    setInterval(() => process.ppid !== parent && resolve('orphaned'), 500).unref();
  });
}

/** Runs every part until a signal comes or one of them ends, then stops them all, last first. */
async function runUntilStopped(): Promise<void> {
  const flag = { type: 'boolean', default: false } as const;
  const { values: options } = parseArgs({ options: { demo: flag, localhost: flag } });

  const parts: Part[] = [];
  const interrupted = askedToStop().then(() => 0);
  try {
    await launch(options, (part) => {
      parts.unshift(part);
      return part;
    });
    process.exitCode = (await Promise.race([interrupted, ...parts.flatMap((part) => part.ended ?? [])])) ?? 1;
  } finally {
    for (const part of parts) await part.close();
  }
}

runUntilStopped().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
