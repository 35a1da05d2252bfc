import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { fromRoot } from '../dev/tools/project';

export interface RelayProcess {
  url: string;
  metricsUrl?: string;
  pid: number;
  /** All that it has written so far. */
  output(): string;
  /** Resolves with its exit code. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
}

export const RELAY_FROM_SOURCE = ['--import', 'tsx', fromRoot('relay/src/cli.ts')];

/** The real command in a process of its own. SITES_ORIGIN is required, so no test can reach a real site. */
export async function spawnRelay(
  settings: Record<string, string> & { SITES_ORIGIN: string },
  nodeArguments = RELAY_FROM_SOURCE,
): Promise<RelayProcess> {
  const env = { PORT: '0', ...settings } as unknown as NodeJS.ProcessEnv;
  const child = spawn(process.execPath, nodeArguments, { cwd: fromRoot('.'), env });
  const closed = once(child, 'close').then(() => child.exitCode);
  let output = '';
  child.stderr.on('data', (text: Buffer) => (output += text.toString()));

  const addresses = await new Promise<Pick<RelayProcess, 'url' | 'metricsUrl'>>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      output += `${line}\n`;
      if (line.includes('"relay listening"')) resolve(JSON.parse(line) as { url: string });
    });
    void closed.then(() => reject(new Error(`The relay stopped: ${output}`)));
  });

  return {
    ...addresses,
    pid: child.pid!,
    output: () => output,
    kill(signal) {
      child.kill(signal);
      return closed;
    },
  };
}
