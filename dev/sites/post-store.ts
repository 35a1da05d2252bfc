import { BOARDS, findSiteByHost, type Board } from '@kkachi/contract/catalogue';
import type { FeedItem } from '@kkachi/contract/feed';
import { HOUR_MS } from '@kkachi/contract/limits';

import { DEFAULT_BOARD_ID, type EmitRequest } from './emit-request';
import { chance } from './samples/chance';
import { arrivingPost, samplePosts } from './samples/sample-posts';
import { catalogueBoard, expectedItem, type SitePost } from './site-post';
import { STAND_INS } from './stand-ins';

const POSTS_KEPT = 2000;
const ARRIVALS_PER_TICK = { deal: 0.03, board: 0.015 };

/** The posts of every stand-in site. */
export class PostStore {
  private readonly boards = new Map<string, SitePost[]>();
  private readonly arrivals = new Map<string, number>();
  /** Their counts are the developer's to set. */
  private readonly emitted = new WeakSet<SitePost>();
  private readonly startedAt: Date;
  private lastNo = 0;
  private ticks = 0;

  constructor(
    private readonly seeded: boolean,
    readonly now: () => Date,
  ) {
    this.startedAt = now();
  }

  /** Newest first. */
  posts(board: Board): SitePost[] {
    const posts = this.boards.get(board.id) ?? (this.seeded ? samplePosts(board, this.startedAt) : []);
    this.boards.set(board.id, posts);
    return posts;
  }

  itemAt(url: URL): FeedItem | undefined {
    const site = findSiteByHost(url.hostname);
    for (const board of BOARDS.filter(({ siteId }) => siteId === site?.id)) {
      const post = this.posts(board).find(
        ({ no }) => STAND_INS[board.siteId].postUrl(board.key, no) === url.href,
      );
      if (post) return expectedItem(board, post);
    }
    return undefined;
  }

  /** Throws RangeError when the request names no board, or no post and no title. */
  emit({ boardId = DEFAULT_BOARD_ID, id, postedAt, ...fields }: EmitRequest): FeedItem {
    const board = catalogueBoard(boardId);
    const no = id?.match(/\d{1,20}$/)?.[0];
    if (id !== undefined && !no) throw new RangeError(`A post's id ends in its number, and ${id} does not`);

    let post = this.posts(board).find((listed) => (no ? listed.no === no : listed.title === fields.title));
    if (!post) {
      if (!fields.title) throw new RangeError('A new post needs a title');
      post = this.add(
        board,
        { title: fields.title, author: 'magpie', upvotes: 0, comments: 0, thumbnail: 'parcel-1' },
        no,
      );
    }
    const changes = Object.entries({ ...fields, postedAt: postedAt && Date.parse(postedAt) });
    Object.assign(post, Object.fromEntries(changes.filter(([, value]) => value !== undefined)));
    this.posts(board).sort((a, b) => b.postedAt - a.postedAt);
    this.emitted.add(post);
    return expectedItem(board, post);
  }

  /** A few seconds in the life of the sites: some posts arrive, and recent ones gain votes and comments. */
  tick(): void {
    const tick = ++this.ticks;
    const recent = this.now().getTime() - HOUR_MS;
    for (const board of BOARDS) {
      if (chance(board.id, tick, 'arrival') < ARRIVALS_PER_TICK[board.group]) {
        const turn = this.arrivals.get(board.id) ?? 0;
        this.arrivals.set(board.id, turn + 1);
        this.add(board, arrivingPost(board, turn));
      }
      for (const post of this.posts(board)) {
        if (post.postedAt < recent || post.ended || this.emitted.has(post)) continue;
        const appeal = 0.02 + 0.5 * chance(post.title) ** 3;
        if (chance(post.no, tick, 'upvote') < appeal) post.upvotes++;
        if (chance(post.no, tick, 'comment') < appeal / 2) post.comments++;
      }
    }
  }

  private add(board: Board, content: Omit<SitePost, 'no' | 'postedAt'>, no?: string): SitePost {
    const postedAt = this.now().getTime();
    // Numbered by the clock: a relay that remembers an earlier run would not alert on a reused number.
    this.lastNo = Math.max(this.lastNo + 1, Math.floor(postedAt / 1000));
    const post = { ...content, no: no ?? String(this.lastNo), postedAt };
    this.boards.set(board.id, [post, ...this.posts(board)].slice(0, POSTS_KEPT));
    return post;
  }
}
