import { EventEmitter, once } from 'node:events';
import { fsyncSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { makeDataDir } from '../../../../test/data-dir';
import { createLogger } from '../../logger';
import type { Notices } from '../database';
import { openDurablePglite } from '../durable-pglite';
import { openEmbedded, vacuum } from '../embedded';

vi.mock('node:fs', async (original) => {
  const fs = await original<{ fsyncSync: typeof fsyncSync }>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

async function newDataDir() {
  const dataDir = await makeDataDir();
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  return dataDir;
}

async function open(dataDir: string, notices: Notices = new EventEmitter()) {
  const { pool, close } = await openEmbedded(dataDir, notices, createLogger('silent'));
  onTestFinished(close);
  return pool;
}

it('refuses a folder that another relay has open', async () => {
  const dataDir = await newDataDir();
  await open(dataDir);
  await expect(open(dataDir)).rejects.toThrow('in use by another relay');
});

it('syncs each commit to disk, and no read', async () => {
  const pglite = await openDurablePglite(join(await newDataDir(), 'database'), []);
  onTestFinished(() => pglite.close());
  await pglite.exec('create table kept (n int); insert into kept values (0)');
  vi.mocked(fsyncSync).mockClear();
  for (let commit = 0; commit < 5; commit++) {
    await pglite.exec('insert into kept values (1)');
    await pglite.exec('select * from kept');
  }
  expect(fsyncSync).toHaveBeenCalledTimes(5);
});

it('gives back the space of deleted rows', async () => {
  const pool = await open(await newDataDir());
  const size = async () =>
    (await pool.query<{ size: number }>(`select pg_relation_size('churn')::int as size`)).rows[0]!.size;
  await pool.query('create table churn as select generate_series(1, 10000); delete from churn');
  expect(await size()).toBeGreaterThan(0);
  await vacuum(pool);
  expect(await size()).toBe(0);
});

it('leaves the event loop free during a large insert', async () => {
  const pool = await open(await newDataDir());
  await pool.query('select 1');
  let turns = 0;
  const counting = setInterval(() => turns++, 1);
  await pool.query('create table large as select generate_series(1, 500000)');
  clearInterval(counting);
  expect(turns).toBeGreaterThan(3);
});

it('keeps no copy of the replies that it has sent', async () => {
  const pool = await open(await newDataDir());
  async function residentMbAfterReading(megabytes: number) {
    for (let read = 0; read < megabytes; read++)
      await pool.query(`select repeat('x', 10000) from generate_series(1, 100)`);
    return process.memoryUsage.rss() / 1e6;
  }
  const before = await residentMbAfterReading(100);
  expect((await residentMbAfterReading(600)) - before).toBeLessThan(300);
});

it('starts after a first start that was cut short', async () => {
  const dataDir = await newDataDir();
  rmSync(join(dataDir, 'database'), { recursive: true });
  mkdirSync(join(dataDir, 'database.new'));
  writeFileSync(join(dataDir, 'database.new', 'PG_VERSION'), '1');
  const pool = await open(dataDir);
  expect((await pool.query('select 1 as one')).rows).toEqual([{ one: 1 }]);
  expect(readdirSync(dataDir).sort()).toEqual(['database', 'relay.lock']);
});

it('answers the right query, and still hears notices, after queries that failed', async () => {
  const notices: Notices = new EventEmitter();
  const pool = await open(await newDataDir(), notices);
  for (let round = 1; round <= 50; round++) {
    await expect(pool.query('select 1 / $1', [0])).rejects.toThrow('division by zero');
    const client = await pool.connect();
    await client.query('begin');
    await expect(client.query('select nonsense, $1', [0])).rejects.toThrow('nonsense');
    await client.query('rollback');
    expect((await client.query('select $1::int as round', [round])).rows).toEqual([{ round }]);
    client.release();
  }
  const heard = once(notices, 'inbox');
  await pool.query(`notify inbox, '7'`);
  expect(await heard).toEqual(['7']);
});
