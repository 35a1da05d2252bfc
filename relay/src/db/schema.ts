import type { RuleBody } from '@kkachi/contract/rule';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { TimePrecision } from '../sites/listed-post';

// An `id` is what the outside world calls a row. Rows refer to each other by a small integer `key`.

const ZONED = { withTimezone: true };
const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const devices = pgTable(
  'devices',
  {
    key: integer('key').primaryKey().generatedAlwaysAsIdentity(),
    id: uuid('id').notNull().unique(),
    secretHash: text('secret_hash').notNull(),
    pushToken: text('push_token'),
    /** The day is enough for expiry, and tells nothing of a person's hours. */
    seenOn: date('seen_on').notNull(),
  },
  (table) => [index('devices_by_day').on(table.seenOn)],
);

export const rules = pgTable(
  'rules',
  {
    key: integer('key').primaryKey().generatedAlwaysAsIdentity(),
    deviceKey: integer('device_key')
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    /** Text, so that it comes back in the letter case that the phone knows it by. */
    id: text('id').notNull(),
    /** Null once removed. The row stays a while, so that a rule switched on again repeats nothing. */
    body: jsonb('body').$type<RuleBody>(),
    removedAt: timestamp('removed_at', ZONED),
  },
  (table) => [
    unique('rules_by_device').on(table.deviceKey, table.id),
    index('rules_removed')
      .on(table.removedAt)
      .where(sql`removed_at is not null`),
  ],
);

/** One row for each include keyword of each rule; see alerts/rule-index.ts. */
export const ruleTerms = pgTable(
  'rule_terms',
  {
    ruleKey: integer('rule_key')
      .notNull()
      .references(() => rules.key, { onDelete: 'cascade' }),
    deviceKey: integer('device_key').notNull(),
    minUpvotes: integer('min_upvotes').notNull(),
    minComments: integer('min_comments').notNull(),
    adultFilter: boolean('adult_filter').notNull(),
    boardKeys: smallint('board_keys').array().notNull(),
    anchor: bytewiseText('anchor').notNull(),
    /** The whole keyword, where that is more than its anchor. */
    phrase: text('phrase'),
    excludePatterns: text('exclude_patterns').array(),
  },
  (table) => [
    // It holds every column, so matching never visits the table.
    index('rule_terms_by_anchor').on(
      table.anchor,
      table.minUpvotes,
      table.minComments,
      table.ruleKey,
      table.deviceKey,
      table.adultFilter,
      table.boardKeys,
      table.phrase,
      table.excludePatterns,
    ),
    index('rule_terms_by_rule').on(table.ruleKey),
  ],
);

/** The deal boards, and where the polling of each has got to; see polling/schedule.ts. */
export const boards = pgTable('boards', {
  key: smallint('key').primaryKey().generatedAlwaysAsIdentity(),
  id: text('id').notNull().unique(),
  watched: boolean('watched').notNull().default(false),
  checkedAt: timestamp('checked_at', ZONED),
  failures: integer('failures').notNull().default(0),
  retryAt: timestamp('retry_at', ZONED),
  sweptAt: timestamp('swept_at', ZONED),
  sweepPage: smallint('sweep_page'),
  sweepEndId: text('sweep_end_id'),
  lastPage: smallint('last_page'),
  /** Rises with every claim and release, so a process that lost its lease can write nothing. */
  turn: integer('turn').notNull().default(0),
  leasedUntil: timestamp('leased_until', ZONED),
});

export const posts = pgTable(
  'posts',
  {
    key: integer('key').primaryKey().generatedAlwaysAsIdentity(),
    id: text('id').notNull().unique(),
    postedAt: timestamp('posted_at', ZONED).notNull(),
    timePrecision: text('time_precision').$type<TimePrecision>().notNull(),
    /** Its delivered alerts have been forgotten, so its time is final. */
    settled: boolean('settled').notNull().default(false),
  },
  (table) => [index('posts_by_time').on(table.postedAt)],
);

/** A post as one board lists it. */
export const listings = pgTable(
  'listings',
  {
    postKey: integer('post_key')
      .notNull()
      .references(() => posts.key, { onDelete: 'cascade' }),
    boardKey: smallint('board_key').notNull(),
    title: text('title').notNull(),
    titleCut: boolean('title_cut').notNull(),
    foldedTitle: text('folded_title').notNull(),
    url: text('url').notNull(),
    author: text('author').notNull(),
    upvotes: integer('upvotes').notNull(),
    comments: integer('comments').notNull(),
    thumbnailUrl: text('thumbnail_url'),
    adult: boolean('adult').notNull(),
    ended: boolean('ended').notNull(),
    spoiler: boolean('spoiler').notNull(),
    /** It was inside its 24 hours when stored, so it has been matched against every rule. */
    judged: boolean('judged').notNull(),
  },
  (table) => [primaryKey({ columns: [table.postKey, table.boardKey] })],
);

/**
 * The record of each (rule, post), and, until delivered, the device's inbox. One post can add thousands
 * of rows, so there are no foreign keys to check: erasing a device and expiry remove the rows themselves.
 */
export const alerts = pgTable(
  'alerts',
  {
    postKey: integer('post_key').notNull(),
    ruleKey: integer('rule_key').notNull(),
    deviceKey: integer('device_key').notNull(),
    boardKey: smallint('board_key').notNull(),
    delivered: boolean('delivered').notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.postKey, table.ruleKey] }),
    index('alerts_by_device').on(table.deviceKey, table.delivered),
  ],
);

export const testAlerts = pgTable(
  'test_alerts',
  {
    deviceKey: integer('device_key')
      .notNull()
      .references(() => devices.key, { onDelete: 'cascade' }),
    token: text('token').notNull(),
    sentAt: timestamp('sent_at', ZONED).notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceKey, table.token] })],
);

export const firstPages = pgTable('first_pages', {
  boardId: text('board_id').primaryKey(),
  body: text('body').notNull(),
  checkedAt: timestamp('checked_at', ZONED).notNull(),
});

/** Tied to no device. */
export const communityRequests = pgTable('community_requests', {
  key: integer('key').primaryKey().generatedAlwaysAsIdentity(),
  host: text('host').notNull(),
  siteName: text('site_name').notNull(),
  boardAddress: text('board_address').notNull(),
  requestedOn: date('requested_on').notNull(),
});
