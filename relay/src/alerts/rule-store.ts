import { findBoard } from '@kkachi/contract/catalogue';
import { LIMITS } from '@kkachi/contract/limits';
import type { RelayRule, RuleBody } from '@kkachi/contract/rule';
import { and, eq, inArray, isNotNull, not } from 'drizzle-orm';

import type { Database, Queries } from '../db/database';
import { lockSitesForRule } from '../db/locks';
import { boards, devices, rules, ruleTerms } from '../db/schema';
import { recordAlertsOfRule } from './record-alerts';
import { termsOf } from './rule-index';

export interface RuleAddress {
  deviceKey: number;
  id: string;
}

export type SaveOutcome = { kind: 'saved'; alerts: number } | { kind: 'too_many_rules' | 'unknown_device' };

/** A device's changes take turns, or rules put at once would all find room. False if it was just erased. */
async function lockDevice(queries: Queries, key: number): Promise<boolean> {
  const found = await queries
    .select({ key: devices.key })
    .from(devices)
    .where(eq(devices.key, key))
    .for('update');
  return found.length > 0;
}

/** Returns the boards' keys. The poller sees the mark within a second, and clears it when no rule is left. */
async function watchBoards(queries: Queries, boardIds: string[]): Promise<number[]> {
  const isSource = inArray(boards.id, boardIds);
  const sources = await queries
    .select({ key: boards.key, watched: boards.watched })
    .from(boards)
    .where(isSource);
  if (sources.some(({ watched }) => !watched)) {
    const lockedInOrder = queries
      .select({ key: boards.key })
      .from(boards)
      .where(and(isSource, not(boards.watched)))
      .orderBy(boards.key)
      .for('update');
    await queries.update(boards).set({ watched: true }).where(inArray(boards.key, lockedInOrder));
  }
  return sources.map(({ key }) => key);
}

export async function listRules(queries: Queries, deviceKey: number): Promise<RelayRule[]> {
  const rows = await queries
    .select({ key: rules.key, id: rules.id, body: rules.body })
    .from(rules)
    .where(and(eq(rules.deviceKey, deviceKey), isNotNull(rules.body)));
  return rows.sort((a, b) => a.key - b.key).map(({ id, body }) => ({ id, ...body! }));
}

/** Saves the rule and checks it against the last 24 hours, in one transaction. */
export function saveRule(
  database: Database,
  { deviceKey, id }: RuleAddress,
  body: RuleBody,
  now: number,
): Promise<SaveOutcome> {
  return database.transaction(async (queries) => {
    if (!(await lockDevice(queries, deviceKey))) return { kind: 'unknown_device' };
    const others = (await listRules(queries, deviceKey)).filter((rule) => rule.id !== id);
    if (others.length >= LIMITS.rulesPerDevice) return { kind: 'too_many_rules' };

    const [saved] = await queries
      .insert(rules)
      .values({ deviceKey, id, body })
      .onConflictDoUpdate({ target: [rules.deviceKey, rules.id], set: { body, removedAt: null } })
      .returning({ key: rules.key });
    const ruleKey = saved!.key;

    const siteIds = body.sourceBoardIds.map((boardId) => findBoard(boardId)!.siteId);
    await lockSitesForRule(queries, siteIds);
    const boardKeys = await watchBoards(queries, body.sourceBoardIds);
    await queries.delete(ruleTerms).where(eq(ruleTerms.ruleKey, ruleKey));
    await queries.insert(ruleTerms).values(termsOf(body, { ruleKey, deviceKey, boardKeys }));
    return { kind: 'saved', alerts: await recordAlertsOfRule(queries, ruleKey, now) };
  });
}

/** Forgets the rule's conditions at once. Which posts it has alerted on stays until those expire. */
export function removeRule(database: Database, { deviceKey, id }: RuleAddress, now: number): Promise<void> {
  return database.transaction(async (queries) => {
    await lockDevice(queries, deviceKey);
    const [removed] = await queries
      .update(rules)
      .set({ body: null, removedAt: new Date(now) })
      .where(and(eq(rules.deviceKey, deviceKey), eq(rules.id, id), isNotNull(rules.body)))
      .returning({ key: rules.key });
    if (removed) await queries.delete(ruleTerms).where(eq(ruleTerms.ruleKey, removed.key));
  });
}
