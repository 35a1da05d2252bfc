import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { fromRoot } from './project';
import { supervise, type Supervised } from './supervise';

export interface RelayLogEntry extends Record<string, unknown> {
  msg?: string;
}

export interface RelayProcess extends Supervised {
  port: number;
}

/** Starts the real relay as `npm run relay` does, and resolves once it serves. */
export async function spawnRelay(
  settings: Record<string, string | undefined>,
  onLog?: (entry: RelayLogEntry) => void,
): Promise<RelayProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'relay/src/cli.ts'], {
    cwd: fromRoot(),
    env: { ...process.env, LOG_LEVEL: 'info', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const relay = supervise(child);

  const port = await new Promise<number>((resolve, reject) => {
    let lastLine = '';
    createInterface(child.stdout).on('line', (line) => {
      lastLine = line;
      const entry: RelayLogEntry = line.startsWith('{') ? JSON.parse(line) : { msg: line };
      if (entry.msg === 'relay listening') resolve(Number(new URL(String(entry.url)).port));
      else onLog?.(entry);
    });
    relay.ended.then(() => reject(new Error(`The relay could not start. ${lastLine}`)), reject);
  });

  return { ...relay, port };
}
