import { execFile, execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';

import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { startStandInSites, type StandInSites } from '../../../dev/sites/server';
import { RELAY_FROM_SOURCE } from '../../../dev/tools/relay-process';
import { makeDataDir } from '../../../test/data-dir';
import { describeOnBothDatabases } from '../../../test/databases';
import { callRelay, TestDevice } from '../../../test/relay-client';
import { spawnRelay } from '../../../test/relay-process';

let sites: StandInSites;
beforeAll(async () => void (sites = await startStandInSites()));
afterAll(() => sites.close());

function runCommand(args: string[], settings: Record<string, string> = {}) {
  const env = { SITES_ORIGIN: sites.origin, ...settings };
  return new Promise<{ exitCode: unknown; output: string }>((resolve) => {
    execFile(process.execPath, [...RELAY_FROM_SOURCE, ...args], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

it('lists its commands and settings', async () => {
  expect((await runCommand(['--help'])).output).toMatch(/serve[^]*requests[^]*check[^]*DATABASE_URL/);
});

it('stops with one line that names a setting it cannot use', async () => {
  const DATA_DIR = await makeDataDir();
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const unusable = {
    POLL_SECONDS: 'often',
    PORT: new URL(sites.origin).port,
    DATA_DIR: `${DATA_DIR}/database/PG_VERSION`,
    DATABASE_URL: `postgres://relay:hunter2@${encodeURIComponent(DATA_DIR)}/relay`,
  };
  for (const [name, value] of Object.entries(unusable)) {
    const { exitCode, output } = await runCommand([], { DATA_DIR, [name]: value });
    expect(exitCode).toBe(1);
    expect(output).toMatch(new RegExp(`^.*${name}.*\n$`));
    expect(output).not.toContain('hunter2');
  }
});

it.runIf(process.platform === 'linux')(
  'ends when its disk refuses a write, having promised nothing',
  async () => {
    const settings = { DATA_DIR: await makeDataDir(), SITES_ORIGIN: sites.origin };
    let relay = await spawnRelay(settings);
    onTestFinished(async () => {
      await relay.kill('SIGKILL');
      rmSync(settings.DATA_DIR, { recursive: true });
    });
    const device = await new TestDevice(relay.url).register();
    const id = await device.putRule();

    execFileSync('prlimit', [`--pid=${relay.pid}`, '--fsize=1']);
    await expect(device.putRule()).rejects.toThrow();
    await vi.waitFor(() => expect(relay.output()).toMatch(/disk has room.*relay failed/), {
      timeout: 30_000,
    });
    await relay.kill();

    relay = await spawnRelay(settings);
    device.relayUrl = relay.url;
    expect(await device.rules()).toMatchObject([{ id }]);
  },
);

describeOnBothDatabases('the requests command', (newDatabase) => {
  it('lists the most wanted site first, while the relay runs and after its clean stop', async () => {
    const database = await newDatabase();
    const relay = await spawnRelay({ ...database, SITES_ORIGIN: sites.origin });
    onTestFinished(async () => void (await relay.kill()));
    for (const [siteName, boardAddress] of [
      ['Once\n\u009B2J', 'https://a.example/board'],
      ['두번', 'https://www.b.example/deals'],
      ['두번', 'https://m.b.example/deals'],
    ]) {
      await callRelay(`${relay.url}/requests`, {
        method: 'POST',
        body: JSON.stringify({ siteName, boardAddress }),
      });
    }

    const { output } = await runCommand(['requests'], database);
    expect(output).toMatch(/\n +2 .* 두번 .*b\.example.*\n +1 .* Once +2J +https:\/\/a\.example\/board\n$/);

    expect(await relay.kill('SIGTERM')).toBe(0);
    expect(relay.output()).toMatch(/"relay stopped"}\n$/);
    const listed: unknown = JSON.parse((await runCommand(['requests', '--json'], database)).output);
    expect(listed).toMatchObject([{ requests: 2, siteName: '두번' }, { requests: 1 }]);
  });
});
