import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

/** A throwaway cluster, reached through a socket in its own folder. */
export interface Postgres {
  folder: string;
  /** Returns the DATABASE_URL of a new, empty database. */
  createDatabase(): Promise<string>;
  /** As a power cut would: no checkpoint, and no goodbye to its clients. */
  crash(): Promise<void>;
  start(): Promise<void>;
  remove(): Promise<void>;
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Spawn options for a server that refuses to run as root. */
export const UNPRIVILEGED = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : undefined;

const binaries = [
  ...(process.env.PATH ?? '').split(delimiter),
  ...(existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []).map((version) =>
    join(DEBIAN_VERSIONS, version, 'bin'),
  ),
].find((folder) => existsSync(join(folder, 'postgres')) && existsSync(join(folder, 'initdb')));

export const hasPostgres = binaries !== undefined;

/** In CI nothing is skipped, so a missing PostgreSQL fails there. */
export const skipsPostgres = !hasPostgres && process.env.CI !== 'true';

export async function queryOnce<Row extends object>(url: string, text: string): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query<Row>(text).finally(() => client.end())).rows;
}

export async function startPostgres(settings = ['fsync=off']): Promise<Postgres> {
  if (!binaries) throw new Error('PostgreSQL is not installed: put initdb and postgres on PATH.');
  const folder = mkdtempSync(join(tmpdir(), 'kkachi-pg-'));
  if (UNPRIVILEGED) chownSync(folder, UNPRIVILEGED.uid, UNPRIVILEGED.gid);

  async function run(program: string, ...args: string[]): Promise<void> {
    await promisify(execFile)(join(binaries!, program), ['-D', folder, ...args], {
      cwd: folder,
      ...UNPRIVILEGED,
    });
  }
  const options = ["listen_addresses=''", `unix_socket_directories=${folder}`, ...settings];
  const start = (): Promise<void> =>
    run('pg_ctl', 'start', '-l', 'server.log', '-o', options.map((option) => `-c ${option}`).join(' '));
  const crash = (): Promise<void> => run('pg_ctl', 'stop', '-m', 'immediate');
  const urlOf = (name: string): string => `postgres://relay@${encodeURIComponent(folder)}/${name}`;

  await run('initdb', '--username=relay', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  await start();

  return {
    folder,
    start,
    crash,
    async createDatabase() {
      const name = randomUUID();
      await queryOnce(urlOf('postgres'), `create database "${name}"`);
      return urlOf(name);
    },
    async remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) await crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
