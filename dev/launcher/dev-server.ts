import { spawn } from 'node:child_process';

import appConfig from '../../app.config';
import { EXPO_CLI, EXPO_OFFLINE } from '../tools/expo';
import { fromRoot } from '../tools/project';
import { supervise, type Supervised } from '../tools/supervise';

interface DevServerOptions {
  port: number;
  /** Without one, only this machine is served. */
  lanAddress: string | undefined;
  appSettings: Record<string, string>;
}

/** What a development build opens to load the app from this machine. */
export function developmentBuildLink(lanAddress: string, port: number): string {
  const server = encodeURIComponent(`http://${lanAddress}:${port}`);
  return `exp+${appConfig.slug}://expo-development-client/?url=${server}`;
}

export function startDevServer({ port, lanAddress, appSettings }: DevServerOptions): Supervised {
  const args = ['start', '--dev-client', '--port', String(port), lanAddress ? '--lan' : '--localhost'];
  return supervise(
    spawn(process.execPath, [EXPO_CLI, ...args], {
      cwd: fromRoot(),
      env: { ...EXPO_OFFLINE, ...process.env, ...appSettings, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      stdio: 'inherit',
    }),
  );
}
