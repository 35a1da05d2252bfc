import { ALERT_WINDOW_MS, DAY_MS, INBOX_LIFETIME_MS } from '@kkachi/contract/limits';
import { and, eq, inArray, lt, not } from 'drizzle-orm';

import { toDay, type Database } from '../db/database';
import { eraseDevices } from '../db/devices';
import { alerts, communityRequests, devices, posts, rules, testAlerts } from '../db/schema';

/** An alert made in the last minute of its post's window still gets its full time in the inbox. */
export const POST_LIFETIME_MS = ALERT_WINDOW_MS + INBOX_LIFETIME_MS;

/** A finer time can move a post by up to a day. After that it can never alert again. */
export const RECORD_LIFETIME_MS = ALERT_WINDOW_MS + DAY_MS;

const IDLE_DEVICE_LIFETIME_MS = 90 * DAY_MS;
const REQUEST_LIFETIME_MS = 365 * DAY_MS;
const DEVICES_PER_STEP = 200;
const POSTS_PER_STEP = 20;

function settleSomePosts({ transaction }: Database, postedBefore: Date): Promise<number> {
  return transaction(async (queries) => {
    const some = queries
      .select({ key: posts.key })
      .from(posts)
      .where(and(lt(posts.postedAt, postedBefore), not(posts.settled)))
      .limit(POSTS_PER_STEP);
    const keys = (await some.for('update', { skipLocked: true })).map(({ key }) => key);
    await queries.delete(alerts).where(and(inArray(alerts.postKey, keys), eq(alerts.delivered, true)));
    await queries.update(posts).set({ settled: true }).where(inArray(posts.key, keys));
    return keys.length;
  });
}

function deleteSomePosts({ transaction }: Database, postedBefore: Date): Promise<number> {
  return transaction(async (queries) => {
    const some = queries
      .select({ key: posts.key })
      .from(posts)
      .where(lt(posts.postedAt, postedBefore))
      .limit(POSTS_PER_STEP);
    const keys = (await some.for('update', { skipLocked: true })).map(({ key }) => key);
    await queries.delete(alerts).where(inArray(alerts.postKey, keys));
    await queries.delete(posts).where(inArray(posts.key, keys));
    return keys.length;
  });
}

function eraseSomeDevices({ transaction }: Database, seenBefore: string): Promise<number> {
  return transaction((queries) => {
    const some = queries
      .select({ key: devices.key })
      .from(devices)
      .where(lt(devices.seenOn, seenBefore))
      .limit(DEVICES_PER_STEP);
    return eraseDevices(queries, inArray(devices.key, some.for('update', { skipLocked: true })));
  });
}

/** Works in short transactions, so that it holds nobody up and any number of processes can run it. */
export async function expire(database: Database, now: number, signal?: AbortSignal): Promise<void> {
  const ago = (ms: number): Date => new Date(now - ms);
  for (let found = 1; found > 0 && !signal?.aborted;) {
    found =
      (await deleteSomePosts(database, ago(POST_LIFETIME_MS))) +
      (await settleSomePosts(database, ago(RECORD_LIFETIME_MS))) +
      (await eraseSomeDevices(database, toDay(now - IDLE_DEVICE_LIFETIME_MS)));
  }

  const { queries } = database;
  // A day after the last post that it can have alerted on, so that no alert outlives its rule.
  await queries.delete(rules).where(lt(rules.removedAt, ago(POST_LIFETIME_MS + DAY_MS)));
  await queries.delete(testAlerts).where(lt(testAlerts.sentAt, ago(INBOX_LIFETIME_MS)));
  await queries
    .delete(communityRequests)
    .where(lt(communityRequests.requestedOn, toDay(now - REQUEST_LIFETIME_MS)));
}
