import { SITES, type Board, type SiteId } from '@kkachi/contract/catalogue';

import { listAddress, searchAddress } from '../sites/page-addresses';
import { readList } from '../sites/read-list';
import type { BoardSource, PageOutcome, Purpose, SiteTurn } from './board-source';
import type { BodyReader, Copy, Setback } from './classify';
import { createListCopies, type PostsOutcome } from './list-copies';
import { mannersFor, type Manners } from './manners';
import { Pace } from './pace';
import { SiteGuest } from './site-guest';
import { SiteQueue } from './site-queue';
import { WholeTitles } from './whole-titles';

export interface FetchReport {
  board: Board;
  purpose: Purpose;
  outcome: PageOutcome;
  ms: number;
}

export interface BoardSourceOptions {
  pollSeconds: number;
  sitesOrigin?: string;
  /** Needed only when several processes share the sites. */
  siteTurn?: SiteTurn;
  /** For logs and metrics. A report holds no search text. */
  onOutcome?: (report: FetchReport) => void;
  manners?: Partial<Manners>;
  now?: () => number;
}

interface PageRequest {
  board: Board;
  page: number;
  purpose: Purpose;
  search: boolean;
}

const aloneWithTheSite: SiteTurn = (_siteId, request) => request();

function toOutcome(answer: Copy<PostsOutcome> | Setback, page: number): PageOutcome {
  if (answer.kind === 'content') {
    return page > 1 && answer.content.posts.length === 0 ? { kind: 'end' } : answer.content;
  }
  if (page > 1 && answer.kind !== 'broken') return { kind: 'end' };
  return { kind: 'failed', cause: answer.cause, retryAfterMs: answer.retryAfterMs };
}

export function createBoardSource(options: BoardSourceOptions): BoardSource {
  const { sitesOrigin, siteTurn = aloneWithTheSite, onOutcome, now = Date.now } = options;
  const manners = { ...mannersFor(options.pollSeconds, sitesOrigin), ...options.manners };
  const copies = createListCopies();
  const titles = new WholeTitles(manners.restMs, now);

  function openSite(siteId: SiteId): { guest: SiteGuest; queue: SiteQueue } {
    const pace = new Pace(manners.gapMs);
    return {
      guest: new SiteGuest({ siteId, sitesOrigin, manners, pace, now }),
      queue: new SiteQueue({ inTurn: (work) => siteTurn(siteId, work), manners, pace, now }),
    };
  }
  const sites = new Map(SITES.map(({ id }) => [id, openSite(id)]));

  function readAt(address: string, { board, page, purpose, search }: PageRequest): Promise<PageOutcome> {
    const { guest, queue } = sites.get(board.siteId)!;
    const read: BodyReader<PostsOutcome> = (body) => {
      const reading = readList(body, { board, page, search, now: new Date(now()) });
      // Titles are slices of the page's text: uncopied, one kept post would keep the whole page in memory.
      return reading.kind === 'posts' ? { content: structuredClone(reading) } : reading;
    };
    const keeping = search ? { forgetCookies: true } : { copies };
    return queue.run(purpose, async (signal) =>
      toOutcome(await guest.visit(new URL(address), { read, signal, ...keeping }), page),
    );
  }

  async function readPage(address: string | null, request: PageRequest): Promise<PageOutcome> {
    if (address === null) return { kind: 'end' };
    const { board, page, purpose, search } = request;
    const startedAt = performance.now();
    let outcome = await readAt(address, request);
    if (outcome.kind === 'posts') {
      // A feed holds the newest posts, so it has nothing to add to any other page.
      const readFeed = page === 1 && !search ? (feed: string) => readAt(feed, request) : undefined;
      outcome = { ...outcome, posts: await titles.complete(board, outcome.posts, readFeed) };
    }
    onOutcome?.({ board, purpose, outcome, ms: performance.now() - startedAt });
    return outcome;
  }

  return {
    list: (board, page, purpose) =>
      readPage(listAddress(board, page), { board, page, purpose, search: false }),
    search: (board, query, page) =>
      readPage(searchAddress(board, query, page), { board, page, purpose: 'browsing', search: true }),
    close() {
      for (const { queue } of sites.values()) queue.close();
    },
  };
}
