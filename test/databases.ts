import { rmSync } from 'node:fs';

import { afterAll, describe } from 'vitest';

import { makeDataDir } from './data-dir';
import { skipsPostgres, startPostgres, type Postgres } from './postgres';

export type DatabaseKind = 'embedded' | 'postgres';

/** Makes an empty database, and returns the setting that points a relay at it. */
export type NewDatabase = () => Promise<Record<string, string>>;

/** Declares the same tests once for each kind of database, and cleans up after them. */
export function describeOnBothDatabases(
  subject: string,
  declare: (newDatabase: NewDatabase, kind: DatabaseKind) => void,
): void {
  describe(`${subject}, embedded`, () => {
    const folders: string[] = [];
    afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));
    declare(async () => {
      folders.unshift(await makeDataDir());
      return { DATA_DIR: folders[0]! };
    }, 'embedded');
  });

  describe.skipIf(skipsPostgres)(`${subject}, on PostgreSQL`, () => {
    let postgres: Postgres | undefined;
    afterAll(() => postgres?.remove());
    declare(async () => {
      postgres ??= await startPostgres();
      return { DATABASE_URL: await postgres.createDatabase() };
    }, 'postgres');
  });
}
