import { setTimeout as sleep } from 'node:timers/promises';

import { DEAL_BOARDS } from '@kkachi/contract/catalogue';
import { MINUTE_MS } from '@kkachi/contract/limits';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { skipsPostgres, startPostgres, type Postgres } from '../../../test/postgres';
import { callRelay, TestDevice, untilHolding } from '../../../test/relay-client';
import { startTestRelay } from '../../../test/relay-harness';
import { openTestStore } from '../../../test/relay-store';
import { buildDeal, DEAL_BOARD_ID, ScriptedSource } from '../../../test/scripted-source';
import { claim, findUnleasedBoards } from '../polling/leases';

const PATIENTLY = { timeout: 30_000 };

describe.skipIf(skipsPostgres)('relays that share one PostgreSQL', () => {
  let postgres: Postgres;
  beforeAll(async () => void (postgres = await startPostgres()));
  afterAll(() => postgres.remove());

  async function startTwo(now = Date.now, POLL_SECONDS = '0.05') {
    const env = { DATABASE_URL: await postgres.createDatabase(), METRICS_PORT: '0', POLL_SECONDS };
    const source = new ScriptedSource();
    const relays = await Promise.all([
      startTestRelay(env, { source, now }),
      startTestRelay(env, { source, now }),
    ]);
    for (const { stop } of relays) onTestFinished(stop);
    return relays;
  }

  it('read a board once for each poll between them', async () => {
    let time = Date.now();
    const [first, second] = await startTwo(() => time, '30');
    const polls = () =>
      [...first.logLines, ...second.logLines].filter((line) => line.includes('page polled')).length;
    for (let poll = 1; poll <= 5; poll++) {
      await vi.waitFor(() => expect(polls()).toBe(DEAL_BOARDS.length * poll), PATIENTLY);
      time += 5 * MINUTE_MS;
    }
  });

  it('wake a device on whichever of them it waits', async () => {
    const [first, second] = await startTwo();
    const device = await first.newDevice();
    await device.putRule();
    const waits = [device.alerts(50), new TestDevice(second.url, device.id, device.secret).alerts(50)];
    await Promise.all([untilHolding(first, 1), untilHolding(second, 1)]);

    const post = buildDeal();
    await first.poll(post);
    expect(await Promise.all(waits)).toMatchObject([[{ postId: post.id }], [{ postId: post.id }]]);
  });

  it('take over a board whose holder died, once its lease has run out', async () => {
    const env = { DATABASE_URL: await postgres.createDatabase() };
    const { database } = await openTestStore(env);
    for (const board of await findUnleasedBoards(database.queries))
      await claim(database.queries, board, 1000);
    await database.close();

    const relay = await startTestRelay(env);
    onTestFinished(relay.stop);
    const device = await relay.newDevice();
    await device.putRule();
    relay.source.show(DEAL_BOARD_ID, [buildDeal()]);
    expect(await device.alerts(50)).toHaveLength(1);
  });

  it('ask a site one at a time, and other sites meanwhile', async () => {
    const env = { DATABASE_URL: await postgres.createDatabase() };
    const stores = await Promise.all([openTestStore(env), openTestStore(env)]);
    for (const { database } of stores) onTestFinished(database.close);
    const [first, second] = stores.map(({ database }) => database.siteTurn!);

    const askingAtOnce: number[] = [];
    let asking = 0;
    async function request() {
      askingAtOnce.push(++asking);
      await sleep(20);
      asking--;
    }
    await Promise.all(
      [first!, second!].map(async (siteTurn) => {
        for (let turn = 0; turn < 8; turn++) await siteTurn('clien', request);
      }),
    );
    expect(askingAtOnce).toEqual(Array(16).fill(1));
    expect(await first!('clien', () => second!('zod', () => Promise.resolve('answered')))).toBe('answered');
  });

  it('say that they are unavailable while it restarts, then lose and double nothing', async () => {
    const [first, second] = await startTwo();
    const device = await second.newDevice();
    await device.putRule();
    const posts = [buildDeal()];
    await first.poll(...posts);
    await device.acknowledge(await device.alerts());

    for (let restart = 0; restart < 3; restart++) {
      const waiting = device.alerts(50);
      await untilHolding(second, 1);
      await device.alerts();
      await postgres.crash();
      posts.unshift(buildDeal());
      first.source.show(DEAL_BOARD_ID, posts);
      expect(await callRelay(`${first.url}/health`)).toMatchObject({ status: 503, code: 'unavailable' });
      expect(await device.call('GET', '/rules')).toMatchObject({ status: 503, code: 'unavailable' });

      await postgres.start();
      const alerts = await waiting;
      expect(alerts).toMatchObject([{ postId: posts[0]!.id }]);
      await device.acknowledge(alerts);
    }
    expect((await callRelay(`${first.url}/health`)).status).toBe(200);
    expect(await device.alerts()).toEqual([]);
  });
});
