import { spawnSync } from 'node:child_process';

import { fromRoot } from './project';

/** Runs a program in the project's root, with its output shown. True when it succeeds. */
export function runTool(
  [program, ...args]: [string, ...string[]],
  settings: Record<string, string> = {},
): boolean {
  const { status } = spawnSync(program, args, {
    cwd: fromRoot(),
    env: { ...process.env, ...settings },
    stdio: 'inherit',
    // npm installs its tools on Windows as batch files.
    shell: process.platform === 'win32',
  });
  return status === 0;
}
