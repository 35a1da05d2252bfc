import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { startStandInSites } from '../../dev/sites/server';
import { fromRoot } from '../../dev/tools/project';
import { version } from '../../relay/package.json';
import { TestDevice } from '../relay-client';
import { spawnRelay } from '../relay-process';

async function run(cwd: string, [program, ...args]: string[], settings = {}): Promise<string> {
  const env = { ...process.env, ...settings };
  return (await promisify(execFile)(program!, args, { cwd, env })).stdout;
}

async function packTarball(folder: string): Promise<string> {
  await run(fromRoot(), ['npm', 'pack', '--workspace', 'relay', '--pack-destination', folder]);
  return join(folder, `kkachi-relay-${version}.tgz`);
}

/** A repository of the checkout as it stands, so that uncommitted changes are tested too. */
async function commitCheckout(folder: string): Promise<string> {
  const repository = join(folder, 'kkachi.git');
  const git = ['git', '--git-dir', repository, '--work-tree', '.'];
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  await run(folder, ['git', 'init', '--bare', repository]);
  await run(fromRoot(), [...git, 'add', '--all']);
  await run(fromRoot(), [...git, ...author, 'commit', '--quiet', '--no-gpg-sign', '--message', 'Checkout']);
  return `git+${pathToFileURL(repository).href}`;
}

it.each([
  ['a tarball', packTarball],
  ['a git URL', commitCheckout],
])('turns a page into an alert when installed from %s', async (_source, publish) => {
  const folder = mkdtempSync(join(tmpdir(), 'kkachi-install-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const server = join(folder, 'server');
  mkdirSync(server);
  writeFileSync(join(server, 'package.json'), '{}');

  await run(server, ['npm', 'install', '--prefer-offline', '--no-audit', '--no-fund', await publish(folder)]);
  expect(existsSync(join(server, 'node_modules/@kkachi/contract'))).toBe(false);

  const command = join(server, 'node_modules/.bin/kkachi-relay');
  const sites = await startStandInSites({ seeded: true });
  onTestFinished(() => sites.close());
  const settings = { SITES_ORIGIN: sites.origin, POLL_SECONDS: '1', DATA_DIR: join(server, 'data') };

  expect(await run(server, [command, '--help'], settings)).toMatch(/serve.*requests.*check/s);
  expect(await run(server, [command, 'check'], settings)).toMatch(/Working: (\d+) of \1 boards/);
  await expect(run(server, [command], { ...settings, PORT: 'eighty' })).rejects.toThrow('PORT must be');

  const relay = await spawnRelay(settings, [command]);
  onTestFinished(async () => void (await relay.kill()));
  const device = await new TestDevice(relay.url).register();
  await device.putRule({ includeKeywords: ['똠얌꿍 밀키트'], minUpvotes: 30 });
  const post = sites.emit({ title: '똠얌꿍 밀키트 반값', upvotes: 42 });

  expect(await device.alerts(50)).toMatchObject([{ postId: post.id, title: post.title }]);
  expect(await relay.kill()).toBe(0);
});
