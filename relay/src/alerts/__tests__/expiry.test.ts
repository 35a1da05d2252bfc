import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@kkachi/contract/limits';
import { expect, it, onTestFinished } from 'vitest';

import { describeOnBothDatabases } from '../../../../test/databases';
import { buildRuleBody } from '../../../../test/relay-client';
import { openTestStore } from '../../../../test/relay-store';
import { buildDeal } from '../../../../test/scripted-source';
import { saveRequests } from '../../db/community-requests';
import { createDeviceStore } from '../../db/devices';
import { expire } from '../expiry';
import { removeRule, saveRule } from '../rule-store';

describeOnBothDatabases('expiry', (newDatabase) => {
  it('keeps each kind of row for its stated time, and no longer', async () => {
    const { database, inbox, addDevice, storePage, dump } = await openTestStore(await newDatabase());
    onTestFinished(database.close);
    const onDay = (day: number) => Date.now() + day * DAY_MS;
    async function rowsOnDay(day: number) {
      await expire(database, onDay(day));
      return Object.fromEntries(Object.entries(await dump()).map(([table, rows]) => [table, rows.length]));
    }

    const deviceKey = await addDevice();
    const removed = { deviceKey, id: randomUUID() };
    await saveRule(database, removed, buildRuleBody(), Date.now());
    await removeRule(database, removed, Date.now());
    await saveRule(database, { deviceKey, id: randomUUID() }, buildRuleBody(), Date.now());
    const page = Array.from({ length: 45 }, () => buildDeal({ timePrecision: 'day' }));
    await storePage(page);
    await inbox.acknowledge({ deviceKey, ids: (await inbox.read(deviceKey)).slice(1).map(({ id }) => id) });
    await inbox.sendTest(deviceKey);
    await saveRequests(
      database.queries,
      [{ siteName: 'Example', boardAddress: 'https://example.com' }],
      Date.now(),
    );
    const active = { id: randomUUID(), secret: 'secret' };
    await createDeviceStore(database, Date.now).register(active, null);

    expect(await rowsOnDay(1.9)).toMatchObject({ alerts: 45 });
    expect(await rowsOnDay(2.1)).toMatchObject({ alerts: 1, posts: 45 });

    // With the record gone, a site that gives these posts a new, finer time still causes no repeat.
    const postedAt = new Date(onDay(3)).toISOString();
    await storePage(
      page.map((post) => ({ ...post, postedAt, timePrecision: 'exact' })),
      onDay(3),
    );
    expect(await rowsOnDay(6.9)).toMatchObject({ alerts: 1 });
    expect(await inbox.read(deviceKey)).toHaveLength(2);

    expect(await rowsOnDay(8.1)).toMatchObject({
      alerts: 0,
      test_alerts: 0,
      posts: 0,
      listings: 0,
      rules: 2,
    });
    expect(await rowsOnDay(89)).toMatchObject({ rules: 1, devices: 2 });
    await createDeviceStore(database, () => onDay(89)).identify(active);
    expect(await rowsOnDay(92)).toMatchObject({ devices: 1, rules: 0, rule_terms: 0, community_requests: 1 });
    expect(await rowsOnDay(367)).toMatchObject({ devices: 0, community_requests: 0 });
  });
});
