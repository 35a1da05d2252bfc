import { rm } from 'node:fs/promises';

import { DEAL_BOARDS } from '@kkachi/contract/catalogue';
import { expect, it, onTestFinished } from 'vitest';

import { makeDataDir } from '../../../test/data-dir';
import { listen } from '../../tools/listen';
import { spawnRelay } from '../../tools/relay-process';
import { watchSites } from '../site-watch';

const namesTheDemo = (line: string) => line.includes('npm run demo');

it('names the demo when the real relay finds that no site answers', async () => {
  const printed: string[] = [];
  const sites = await listen(() => new Response(null, { status: 502 }));
  const folder = await makeDataDir();
  const settings = { PORT: '0', DATA_DIR: folder, DATABASE_URL: undefined, SITES_ORIGIN: sites.url };
  const relay = await spawnRelay(
    settings,
    watchSites((line) => printed.push(line)),
  );
  onTestFinished(async () => {
    await Promise.all([relay.close(), sites.close()]);
    await rm(folder, { recursive: true });
  });

  await expect.poll(() => printed.filter(namesTheDemo), { timeout: 45_000 }).toHaveLength(1);
});

it('does not name the demo while one site still answers', () => {
  const printed: string[] = [];
  const onLog = watchSites((line) => printed.push(line));
  const failing = DEAL_BOARDS.filter(({ siteId }) => siteId !== 'clien');
  for (const { id } of [...failing, ...failing])
    onLog({ msg: 'board failing', board: id, cause: 'HTTP 403' });

  expect(printed[0]).toBe(`[relay] board failing board="${failing[0]!.id}" cause="HTTP 403"`);
  expect(printed.filter(namesTheDemo)).toEqual([]);
});
