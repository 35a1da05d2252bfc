import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { fromRoot } from './project';
import { supervise, type Supervised } from './supervise';

export interface RelayLogEntry extends Record<string, unknown> {
  msg?: string;
}

export interface RelayAddresses {
  url: string;
  metricsUrl?: string;
}

export const RELAY_FROM_SOURCE = ['--import', 'tsx', fromRoot('relay/src/cli.ts')];

/** Follows a relay's log, and resolves once it serves. Null when it ends without having served. */
export function followRelayLog(
  log: Readable,
  onLine: (line: string) => void,
): Promise<RelayAddresses | null> {
  return new Promise((resolve) => {
    createInterface(log)
      .on('line', onLine)
      .on('line', (line) => line.includes('"relay listening"') && resolve(JSON.parse(line)))
      .on('close', () => resolve(null));
  });
}

/** Starts the real relay as `npm run relay` does, and resolves once it serves. */
export async function spawnRelay(
  settings: Record<string, string | undefined>,
  onLog?: (entry: RelayLogEntry) => void,
): Promise<Supervised & { port: number }> {
  const child = spawn(process.execPath, RELAY_FROM_SOURCE, {
    cwd: fromRoot(),
    env: { ...process.env, LOG_LEVEL: 'info', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const relay = supervise(child);
  const addresses = await followRelayLog(child.stdout, (line) =>
    onLog?.(line.startsWith('{') ? JSON.parse(line) : { msg: line }),
  );
  if (!addresses) throw new Error('The relay could not start.');
  return { ...relay, port: Number(new URL(addresses.url).port) };
}
