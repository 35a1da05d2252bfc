import { expect, it } from 'vitest';

import { ensureBrowser } from '../ensure-browser';

/** The commands that run on a machine where only `works` brings a browser. */
function commandsRun(isRoot: boolean, works: string) {
  const commands: string[] = [];
  ensureBrowser({
    isRoot,
    find: () => (works === 'nothing needed' || commands.includes(works) ? '/bin/chromium' : undefined),
    run: ([program, verb]) => commands.push(`${program} ${verb}`) > 0,
  });
  return commands;
}

it('installs nothing when there is a browser', () => {
  expect(commandsRun(true, 'nothing needed')).toEqual([]);
});

it('uses apt as root, and Playwright’s download when apt fails', () => {
  expect(commandsRun(true, 'apt-get install')).toEqual(['apt-get update', 'apt-get install']);
  expect(commandsRun(true, 'playwright install').at(-1)).toBe('playwright install');
});

it('leaves apt alone for anyone else', () => {
  expect(commandsRun(false, 'playwright install')).toEqual(['playwright install']);
});

it('names the command to run when nothing works', () => {
  expect(() => commandsRun(false, 'none')).toThrow('sudo apt-get install chromium');
});
