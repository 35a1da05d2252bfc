// Between them these two keep one promise: every rule has an alert for each recent listing that it meets.
import { ALERT_WINDOW_MS } from '@kkachi/contract/limits';
import { gt, sql, type SQL } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { alerts, listings, posts, ruleTerms } from '../db/schema';
import { anchorsIn, termAccepts, type JudgedListing } from './rule-index';

// A notice holds 8,000 bytes, and a key with its comma takes at most 11.
const KEYS_PER_NOTICE = 700;

export function postIsRecent(now: number): SQL {
  return gt(posts.postedAt, new Date(now - ALERT_WINDOW_MS));
}

/** Counts the new alerts. Their devices are woken, on whichever process they wait, at the commit. */
async function record(queries: Queries, matches: SQL): Promise<number> {
  const { rows } = await queries.execute<{ recorded: number }>(sql`
    with added as (
      insert into ${alerts} (post_key, board_key, rule_key, device_key) ${matches}
      on conflict do nothing
      returning device_key
    )
    select count(*)::int as recorded, pg_notify('inbox', string_agg(device_key::text, ','))
    from (select device_key, row_number() over () / ${KEYS_PER_NOTICE} as notice from added) numbered
    group by notice`);
  return rows.reduce((sum, { recorded }) => sum + recorded, 0);
}

/** Selects the rules that a listing meets, less those that it met with its `earlier` counts. */
export function selectRulesMet(listing: JudgedListing, earlier?: JudgedListing): SQL {
  const newlyReached =
    earlier &&
    sql`and (${ruleTerms.minUpvotes} > ${earlier.upvotes} or ${ruleTerms.minComments} > ${earlier.comments})`;
  return sql`
    select distinct ${ruleTerms.ruleKey}, ${ruleTerms.deviceKey} from ${ruleTerms}
    where ${ruleTerms.anchor} = any(${sql.param(anchorsIn(listing.foldedTitle))})
      and ${termAccepts(listing)} ${newlyReached}`;
}

/** `judged` is the listing as it was when last matched. Most polls change nothing and cost nothing. */
export async function recordAlertsOfListing(
  queries: Queries,
  listing: JudgedListing & { postKey: number },
  judged?: JudgedListing,
): Promise<number> {
  const onlyCountsDiffer = judged?.foldedTitle === listing.foldedTitle && judged.adult === listing.adult;
  const earlier = onlyCountsDiffer ? judged : undefined;
  if (earlier && listing.upvotes <= earlier.upvotes && listing.comments <= earlier.comments) return 0;

  return record(
    queries,
    sql`select ${listing.postKey}::int, ${listing.boardKey}::smallint, rule_key, device_key
        from (${selectRulesMet(listing, earlier)}) met order by rule_key`,
  );
}

export function recordAlertsOfRule(queries: Queries, ruleKey: number, now: number): Promise<number> {
  return record(
    queries,
    sql`select ${listings.postKey}, ${listings.boardKey}, ${ruleTerms.ruleKey}, ${ruleTerms.deviceKey}
        from ${ruleTerms}, ${listings} join ${posts} on ${posts.key} = ${listings.postKey}
        where ${ruleTerms.ruleKey} = ${ruleKey} and ${postIsRecent(now)}
          and strpos(${listings.foldedTitle}, ${ruleTerms.anchor}) > 0 and ${termAccepts(listings)}`,
  );
}
