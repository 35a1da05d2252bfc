import { alertId, makeTestAlert, type Alert } from '@kkachi/contract/alert';
import { LIMITS } from '@kkachi/contract/limits';
import { eq, sql } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { alerts, boards, listings, posts, rules, testAlerts } from '../db/schema';

type Waiting = { device: number } & (
  | { rule: string | null; post: number; board: number; test: null }
  | { rule: null; post: null; board: null; test: string }
);

type Deal = Omit<Alert, 'id' | 'ruleId'>;

/** By `postKey/boardKey`. Thousands of alerts share one listing, which is read once. */
async function readDeals(queries: Queries, postKeys: number[]): Promise<Map<string, Deal>> {
  if (postKeys.length === 0) return new Map();
  const { postKey, boardKey, title, url, upvotes, comments, ended, spoiler } = listings;
  const deal = { postId: posts.id, boardId: boards.id, title, url, upvotes, comments, ended, spoiler };
  const rows = await queries
    .select({ postKey, boardKey, deal })
    .from(listings)
    .innerJoin(posts, eq(posts.key, postKey))
    .innerJoin(boards, eq(boards.key, boardKey))
    .where(sql`${postKey} = any(${sql.param(postKeys)})`);
  return new Map(rows.map((row) => [`${row.postKey}/${row.boardKey}`, row.deal]));
}

/** Each device's unacknowledged alerts, oldest post first, and no more than one call can acknowledge. */
export async function readInboxes(queries: Queries, deviceKeys: number[]): Promise<Alert[][]> {
  const inboxes = new Map<number, Alert[]>(deviceKeys.map((key) => [key, []]));
  const { rows } = await queries.execute<Waiting>(sql`
    select device, waiting.* from unnest(${sql.param([...inboxes.keys()])}::int[]) device, lateral (
      select (select ${rules.id} from ${rules} where ${rules.key} = ${alerts.ruleKey}) as rule,
        ${alerts.postKey} as post, ${alerts.boardKey} as board, null as test
      from ${alerts} where ${alerts.deviceKey} = device and not ${alerts.delivered}
      union all
      select null, null, null, ${testAlerts.token} from ${testAlerts} where ${testAlerts.deviceKey} = device
      order by post limit ${LIMITS.alertsPerAck}
    ) waiting`);

  const deals = await readDeals(queries, [...new Set(rows.flatMap(({ post }) => post ?? []))]);
  for (const row of rows) {
    const inbox = inboxes.get(row.device)!;
    const deal = deals.get(`${row.post}/${row.board}`);
    if (row.test !== null) inbox.push(makeTestAlert(row.test));
    // Either can be missing for a moment while expiry is at work.
    else if (deal && row.rule) inbox.push({ id: alertId(row.rule, deal.postId), ruleId: row.rule, ...deal });
  }
  return deviceKeys.map((key) => inboxes.get(key)!);
}
