import { randomUUID } from 'node:crypto';

import { findBoard } from '@kkachi/contract/catalogue';
import { HOUR_MS } from '@kkachi/contract/limits';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { describeOnBothDatabases } from '../../../../test/databases';
import { buildRuleBody } from '../../../../test/relay-client';
import { openTestStore, type TestStore } from '../../../../test/relay-store';
import { buildDeal, ScriptedSource } from '../../../../test/scripted-source';
import { removeRule, saveRule } from '../../alerts/rule-store';
import { createLogger } from '../../logger';
import { createMetrics } from '../../metrics';
import { claim, findUnleasedBoards, release, renew, type BoardRow, type Lease } from '../leases';
import { pollPage } from '../poll-page';

describeOnBothDatabases('the lease on a board', (newDatabase) => {
  let store: TestStore;
  beforeAll(async () => void (store = await openTestStore(await newDatabase())));
  afterAll(() => store.database.close());

  const unleased = async (boardId: string) =>
    (await findUnleasedBoards(store.database.queries)).find(({ id }) => id === boardId);
  async function take(boardId: string, leaseMs: number) {
    const row = (await unleased(boardId))!;
    return { row, lease: (await claim(store.database.queries, row, leaseMs))! };
  }
  function pollOnePost({ row, lease }: { row: BoardRow; lease: Lease }) {
    const source = new ScriptedSource();
    source.show(row.id, [buildDeal({ boardId: row.id, id: `post-of-${row.id}` })]);
    const quiet = {
      feeds: { accept: () => Promise.resolve() },
      metrics: createMetrics(),
      logger: createLogger('silent'),
    };
    return pollPage(
      {
        ...quiet,
        database: store.database,
        source,
        pollMs: 30_000,
        now: Date.now,
        signal: new AbortController().signal,
      },
      { board: findBoard(row.id)!, page: 1, progress: row, lease },
    );
  }
  async function watch(boardId: string) {
    const rule = { deviceKey: await store.addDevice(), id: randomUUID() };
    await saveRule(store.database, rule, buildRuleBody({ sourceBoardIds: [boardId] }), Date.now());
    return rule;
  }
  const storedPosts = async () => JSON.stringify((await store.dump()).posts);

  it('goes to one of many who claim it at once', async () => {
    const row = (await unleased('clien-jirum'))!;
    const leases = await Promise.all(
      Array.from({ length: 8 }, () => claim(store.database.queries, row, HOUR_MS)),
    );
    expect(leases.filter(Boolean)).toHaveLength(1);
    expect(await unleased('clien-jirum')).toBeUndefined();
  });

  it('lasts while its holder renews it', async () => {
    const { lease } = await take('zod-deal', 0);
    await renew(store.database.queries, [lease], HOUR_MS);
    expect(await unleased('zod-deal')).toBeUndefined();
  });

  it('lets a holder who lost it store nothing', async () => {
    const stale = await take('ruliweb-1020', 0);
    const fresh = await take('ruliweb-1020', HOUR_MS);
    await pollOnePost(stale);
    expect(await storedPosts()).not.toContain('ruliweb');
    await pollOnePost(fresh);
    expect(await storedPosts()).toContain('ruliweb');
  });

  it('stores no counts when their alerts cannot be recorded, so the next poll records both', async () => {
    const { deviceKey } = await watch('arca-hotdeal');
    await store.database.queries.execute(
      sql`alter table alerts add constraint broken check (false) not valid`,
    );
    await expect(pollOnePost(await take('arca-hotdeal', 0))).rejects.toThrow('insert into "alerts"');
    await store.database.queries.execute(sql`alter table alerts drop constraint broken`);
    expect(await storedPosts()).not.toContain('arca');

    await pollOnePost(await take('arca-hotdeal', 0));
    expect(await store.inbox.read(deviceKey)).toHaveLength(1);
  });

  it('leaves a board watched until its last rule is gone', async () => {
    const watchedAfterRemoval = [];
    for (const rule of [await watch('eomisae-rt'), await watch('eomisae-rt')]) {
      await removeRule(store.database, rule, Date.now());
      await release(store.database.queries, (await take('eomisae-rt', HOUR_MS)).lease, {});
      watchedAfterRemoval.push((await unleased('eomisae-rt'))?.watched);
    }
    expect(watchedAfterRemoval).toEqual([true, false]);
  });
});
