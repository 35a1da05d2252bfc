import { setTimeout as sleep } from 'node:timers/promises';

import { alertId } from '@kkachi/contract/alert';
import { expect, it, onTestFinished, vi } from 'vitest';

import { startStandInSites } from '../../../dev/sites/server';
import { describeOnBothDatabases } from '../../../test/databases';
import { TestDevice } from '../../../test/relay-client';
import { spawnRelay } from '../../../test/relay-process';
import { openTestStore } from '../../../test/relay-store';

const ROUNDS = 30;
const BOARD_IDS = ['ppomppu-ppomppu', 'clien-jirum', 'ruliweb-1020', 'ozbargain-deals'];
const MIN_UPVOTES = 10;

describeOnBothDatabases('kill -9', (newDatabase, kind) => {
  it(`loses and doubles no alert in ${ROUNDS} rounds, while posts arrive and devices drain`, async () => {
    const database = await newDatabase();
    const sites = await startStandInSites();
    const start = () => spawnRelay({ ...database, SITES_ORIGIN: sites.origin, POLL_SECONDS: '0.05' });
    const relays = await Promise.all(Array.from({ length: kind === 'postgres' ? 2 : 1 }, start));
    let running = true;
    onTestFinished(async () => {
      running = false;
      await Promise.all([...relays.map((relay) => relay.kill('SIGKILL')), sites.close()]);
    });

    const devices = await Promise.all([1, 2, 3, 4].map(() => new TestDevice(relays[0]!.url).register()));
    const ruleIds = await Promise.all(
      devices.flatMap((device) =>
        [null, MIN_UPVOTES].map((minUpvotes) => device.putRule({ minUpvotes, sourceBoardIds: BOARD_IDS })),
      ),
    );

    const received = new Set<string>();
    const acknowledged = new Set<string>();
    const faults: unknown[] = [];
    async function drainOnce(device: TestDevice) {
      const alerts = await device.alerts(1);
      faults.push(...alerts.filter(({ id }) => acknowledged.has(id)));
      for (const { id } of alerts) received.add(id);
      await device.acknowledge(alerts);
      for (const { id } of alerts) acknowledged.add(id);
    }
    const draining = devices.map(async (device, index) => {
      for (let call = index; running; call++) {
        device.relayUrl = relays[call % relays.length]!.url;
        // A TypeError is a lost connection. The relay has no reason to refuse anything.
        await drainOnce(device).catch((error: unknown) =>
          error instanceof TypeError ? sleep(20) : void faults.push(error),
        );
      }
    });

    const postIds: string[] = [];
    for (let round = 0; round < ROUNDS; round++) {
      const boardId = BOARD_IDS[round % BOARD_IDS.length]!;
      const { id } = sites.emit({ boardId, title: `charger ${round}`, upvotes: 0 });
      postIds.push(id);
      // Most kills come once the relay is in full swing. Every third finds it still catching up.
      if (round % 3 > 0) {
        await vi.waitUntil(() => received.has(alertId(ruleIds[0]!, id)), { timeout: 60_000, interval: 5 });
      }
      sites.emit({ boardId, id, upvotes: MIN_UPVOTES });
      await sleep((round * 37) % 120);

      const victim = round % relays.length;
      await relays[victim]!.kill('SIGKILL');
      relays[victim] = await start();
    }

    const expected = ruleIds.flatMap((ruleId) => postIds.map((postId) => alertId(ruleId, postId))).sort();
    await vi.waitFor(() => expect([...received].sort()).toEqual(expected), { timeout: 60_000 });
    running = false;
    await Promise.all(draining);
    // The last kill may have fallen between an alert and its acknowledgement.
    for (const device of devices) {
      device.relayUrl = relays[0]!.url;
      await drainOnce(device);
    }
    await Promise.all(relays.map((relay) => relay.kill('SIGKILL')));

    const store = await openTestStore(database);
    const { alerts } = await store.dump().finally(store.database.close);
    expect(alerts).toMatchObject(expected.map(() => ({ delivered: true })));
    expect(faults).toEqual([]);
  }, 900_000);
});
