import { EventEmitter } from 'node:events';

import { DEAL_BOARDS } from '@kkachi/contract/catalogue';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Logger } from 'pino';

import { rootCause } from '../logger';
import { MIGRATIONS_FOLDER } from '../package-files';
import { SettingError, type Settings } from '../settings';
import { withConnection, type Database, type Engine, type Notices, type Queries } from './database';
import { openEmbedded } from './embedded';
import { withMigrationLock } from './locks';
import { openPostgres } from './postgres';
import { boards } from './schema';

async function bringUpToDate(queries: Queries): Promise<void> {
  await migrate(queries, { migrationsFolder: MIGRATIONS_FOLDER, migrationsSchema: 'public' });
  const known = await queries.select({ id: boards.id }).from(boards);
  const added = DEAL_BOARDS.filter((board) => !known.some(({ id }) => id === board.id));
  if (added.length > 0) await queries.insert(boards).values(added.map(({ id }) => ({ id })));
}

/** PostgreSQL when there is a `databaseUrl`, else the embedded database; migrated either way. */
export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>,
  logger: Logger,
): Promise<Database> {
  const notices: Notices = new EventEmitter();
  let engine: Engine | undefined;
  try {
    engine = await (databaseUrl
      ? openPostgres(databaseUrl, notices, logger)
      : openEmbedded(dataDir, notices, logger));
    await withConnection(engine.pool, (queries) => withMigrationLock(queries, bringUpToDate));
  } catch (error) {
    await engine?.close();
    const setting = databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SettingError(`${setting} cannot be used: ${rootCause(error).message}`);
  }

  const { pool, siteTurn, close } = engine;
  return {
    queries: drizzle({ client: pool }),
    transaction: (work) => withConnection(pool, (queries) => queries.transaction(work)),
    notices,
    siteTurn,
    close,
  };
}
