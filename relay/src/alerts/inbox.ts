import { randomUUID } from 'node:crypto';

import type { Alert } from '@kkachi/contract/alert';
import { sql } from 'drizzle-orm';

import { batched } from '../db/batched';
import type { Database } from '../db/database';
import { devices, testAlerts } from '../db/schema';
import { acknowledgeAll, type Receipt } from './acknowledge';
import { readInboxes } from './read-inboxes';

export interface Inbox {
  read(deviceKey: number): Promise<Alert[]>;
  /** The same, for a device whose inbox was empty a moment ago. */
  readWoken(deviceKey: number): Promise<Alert[]>;
  acknowledge(receipt: Receipt): Promise<void>;
  sendTest(deviceKey: number): Promise<void>;
}

export function createInbox({ queries }: Database, now: () => number): Inbox {
  return {
    read: batched(500, (deviceKeys) => readInboxes(queries, deviceKeys)),

    // These hold an alert or two, so many fit in one read, and the last devices are told before the
    // first come back to acknowledge.
    readWoken: batched(10_000, (deviceKeys) => readInboxes(queries, deviceKeys)),

    acknowledge: batched(200, async (receipts) => {
      await acknowledgeAll(queries, receipts);
      return [];
    }),

    async sendTest(deviceKey) {
      // Selected from the device's row, so that a device erased this instant simply gets none.
      await queries.execute(sql`
        with added as (
          insert into ${testAlerts} (device_key, token, sent_at)
          select key, ${randomUUID()}, ${new Date(now())} from ${devices} where key = ${deviceKey} for key share
          returning device_key
        )
        select pg_notify('inbox', device_key::text) from added`);
    },
  };
}
