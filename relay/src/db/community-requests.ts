import type { CommunityRequest } from '@kkachi/contract/community-request';
import { count, desc, sql } from 'drizzle-orm';

import { toDay, type Queries } from './database';
import { communityRequests } from './schema';

/** One site, under the name and address that most of its requests gave. */
export interface WantedSite extends CommunityRequest {
  requests: number;
  lastRequestedOn: string;
}

const LISTED_SITES = 1000;

export async function saveRequests(
  queries: Queries,
  requests: CommunityRequest[],
  now: number,
): Promise<void> {
  const rows = requests.map((request) => ({
    ...request,
    host: new URL(request.boardAddress).hostname.replace(/^(www|m)\./, ''),
    requestedOn: toDay(now),
  }));
  await queries.insert(communityRequests).values(rows);
}

/** Most wanted first. */
export function listWantedSites(queries: Queries): Promise<WantedSite[]> {
  return queries
    .select({
      requests: count(),
      siteName: sql<string>`mode() within group (order by ${communityRequests.siteName})`,
      boardAddress: sql<string>`mode() within group (order by ${communityRequests.boardAddress})`,
      lastRequestedOn: sql<string>`max(${communityRequests.requestedOn})`,
    })
    .from(communityRequests)
    .groupBy(communityRequests.host)
    .orderBy(desc(count()), communityRequests.host)
    .limit(LISTED_SITES);
}
