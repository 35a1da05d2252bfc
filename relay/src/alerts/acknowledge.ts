import { makeTestAlert } from '@kkachi/contract/alert';
import { sql } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { alerts, posts, rules, testAlerts } from '../db/schema';

export interface Receipt {
  deviceKey: number;
  ids: string[];
}

const TEST_ID_PREFIX = makeTestAlert('').id;

/** One commit for many devices. An id that names nothing in the device's own inbox is ignored. */
export async function acknowledgeAll(queries: Queries, receipts: Receipt[]): Promise<void> {
  const deviceKeys = receipts.flatMap(({ deviceKey, ids }) => ids.map(() => deviceKey));
  const alertIds = receipts.flatMap(({ ids }) => ids);

  await queries.execute(sql`
    with receipt as materialized (
      select device, alert_id,
        (select ${rules.key} from ${rules}
         where ${rules.deviceKey} = device and ${rules.id} = split_part(alert_id, ':', 1)) as rule,
        (select ${posts.key} from ${posts}
         where ${posts.id} = substr(alert_id, strpos(alert_id, ':') + 1)) as post
      from unnest(${sql.param(deviceKeys)}::int[], ${sql.param(alertIds)}::text[]) given (device, alert_id)
    ), tests as (
      delete from ${testAlerts} using receipt
      where ${testAlerts.deviceKey} = device and ${TEST_ID_PREFIX} || ${testAlerts.token} = alert_id
    )
    update ${alerts} set delivered = true from receipt
    where ${alerts.postKey} = post and ${alerts.ruleKey} = rule`);
}
