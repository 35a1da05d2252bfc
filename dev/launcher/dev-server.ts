import { spawn } from 'node:child_process';

import { EXPO_CLI, EXPO_OFFLINE } from '../tools/expo';
import { fromRoot } from '../tools/project';
import { supervise, type Supervised } from '../tools/supervise';

interface DevServerOptions {
  port: number;
  /** Without one, only this machine is served. */
  lanAddress: string | undefined;
  appSettings: Record<string, string>;
}

/** Expo's dev server. It keeps the terminal, for its QR code and its keys. */
export function startDevServer({ port, lanAddress, appSettings }: DevServerOptions): Supervised {
  const args = ['start', '--dev-client', '--port', String(port), lanAddress ? '--lan' : '--localhost'];
  return supervise(
    spawn(process.execPath, [EXPO_CLI, ...args], {
      cwd: fromRoot(),
      env: { ...process.env, ...EXPO_OFFLINE, ...appSettings, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      stdio: 'inherit',
    }),
  );
}
