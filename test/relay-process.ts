import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { fromRoot } from '../dev/tools/project';
import { followRelayLog, RELAY_FROM_SOURCE, type RelayAddresses } from '../dev/tools/relay-process';

export interface RelayProcess extends RelayAddresses {
  pid: number;
  /** All that it has written so far. */
  output(): string;
  /** Resolves with its exit code. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
}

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

  const addresses = await followRelayLog(child.stdout, (line) => (output += `${line}\n`));
  if (!addresses) throw new Error(`The relay stopped with code ${await closed}: ${output}`);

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
