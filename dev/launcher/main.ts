import { parseArgs } from 'node:util';

import { launch, type Part } from './launch';

/** Runs every part until a signal comes or one of them ends, then stops them all, last first. */
async function runUntilStopped(): Promise<void> {
  const flag = { type: 'boolean', default: false } as const;
  const { values: options } = parseArgs({ options: { demo: flag, localhost: flag } });

  const parts: Part[] = [];
  const interrupted = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
  });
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
