import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { fromRoot } from './project';

export const EXPO_CLI = fromRoot('node_modules/expo/bin/cli');

/** Kkachi takes no hosted service, so Expo's tools have no reason to go online. */
export const EXPO_OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise the dev server downloads a desktop debugger and announces itself to the network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * Runs an Expo command with exactly these app settings, whatever the shell and `.env` files hold.
 * Resolves with what it printed, and rejects with its complaint.
 */
export async function runExpo(args: string[], settings: Record<string, string> = {}): Promise<string> {
  const inherited = Object.keys(process.env).filter((name) => name.startsWith('EXPO_PUBLIC_'));
  const unset = Object.fromEntries(inherited.map((name) => [name, undefined]));
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: fromRoot(),
    env: { ...process.env, ...unset, ...EXPO_OFFLINE, EXPO_NO_DOTENV: '1', ...settings },
    maxBuffer: Infinity,
  });
  return stdout;
}
