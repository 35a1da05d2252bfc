import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { describeOnBothDatabases } from '../../../test/databases';
import { callRelay } from '../../../test/relay-client';
import { startTestRelay } from '../../../test/relay-harness';
import { openTestStore } from '../../../test/relay-store';
import { buildDeal } from '../../../test/scripted-source';

const ADDRESS = '203.0.113.77';
const SEARCH = 'embarrassing';

describeOnBothDatabases('privacy', (newDatabase) => {
  it('logs, metrics and the database tell nothing of who read what, and an erased device leaves nothing', async () => {
    const database = await newDatabase();
    const before = await openTestStore(database);
    // A query that fails is the likeliest way for its parameters to reach a log.
    await before.database.queries.execute(sql`alter table devices add check (push_token <> 'fails')`);
    await before.database.close();

    const relay = await startTestRelay({ ...database, TRUSTED_PROXIES: '1', METRICS_PORT: '0' });
    const [reader, erased] = [await relay.newDevice(), await relay.newDevice()];
    const headers = { 'X-Forwarded-For': ADDRESS, 'X-Device-Id': reader.id };
    for (const path of [
      '/boards/clien-park/posts',
      `/boards/ppomppu-humor/search?q=${SEARCH}`,
      `/${SEARCH}`,
    ]) {
      await callRelay(relay.url + path, { headers });
    }
    const body = JSON.stringify({ siteName: 'Example', boardAddress: 'https://example.com' });
    await callRelay(`${relay.url}/requests`, { method: 'POST', headers, body });
    expect(await reader.call('PUT', '', { pushToken: 'fails' }, headers)).toMatchObject({
      status: 500,
      code: 'internal',
    });

    await erased.putRule();
    await relay.poll(buildDeal(), buildDeal());
    await erased.call('POST', '/alerts/test');
    await erased.acknowledge((await erased.alerts()).slice(0, 1));
    await erased.call('DELETE');
    expect((await erased.call('GET', '/rules')).code).toBe('unknown_device');

    const metrics = await (await fetch(`${relay.metricsUrl}/metrics`)).text();
    await relay.stop();
    const after = await openTestStore(database);
    const { devices, ...otherTables } = await after.dump().finally(after.database.close);

    const logs = relay.logLines.join('');
    expect(logs).toContain('violates check constraint');
    expect(metrics).toContain('kkachi_request_seconds_count{route="search",status="200"} 1');
    for (const personal of [ADDRESS, SEARCH, reader.id, reader.secret, erased.id, erased.secret]) {
      expect(logs + metrics + JSON.stringify(otherTables)).not.toContain(personal);
      if (personal !== reader.id) expect(JSON.stringify(devices)).not.toContain(personal);
    }
    expect(otherTables).toMatchObject({ rules: [], rule_terms: [], alerts: [], test_alerts: [] });
  });
});
