import { DEAL_BOARDS, findBoard, type Board } from '@kkachi/contract/catalogue';
import { feedItemSchema, type FeedItem } from '@kkachi/contract/feed';
import { MINUTE_MS } from '@kkachi/contract/limits';
import { isInAlertWindow } from '@kkachi/contract/match';
import { titleMarks } from '@kkachi/contract/title-marks';

import { DEFAULT_BOARD_ID } from '../sites/emit-request';
import { STAND_INS } from '../sites/stand-ins';
import { refusal, valid } from './refusal';

export const emissionSchema = feedItemSchema.partial();
export type Emission = Partial<FeedItem>;

/** What the sites would list. */
export class MemoryBoards {
  readonly failing = new Set<string>();
  private readonly posts = new Map<string, FeedItem[]>();
  /** From the clock, since an app that remembers an earlier run would drop the alert of a reused number. */
  private lastNumber = Date.now();

  /** In the order of the board's list. */
  items(boardId: string): FeedItem[] {
    return this.posts.get(boardId) ?? [];
  }

  /** The posts that can still cause an alert, newest first. */
  recentDeals(boardIds: readonly string[]): FeedItem[] {
    return DEAL_BOARDS.filter((board) => boardIds.includes(board.id))
      .flatMap((board) => this.items(board.id))
      .filter((post) => isInAlertWindow(post.postedAt, Date.now()))
      .sort((a, b) => Date.parse(b.postedAt) - Date.parse(a.postedAt));
  }

  emit(emission: Emission): FeedItem {
    const board = this.board(emission.boardId ?? DEFAULT_BOARD_ID);
    const listed = this.items(board.id);
    const index = listed.findIndex((post) =>
      emission.id ? post.id === emission.id : post.title === emission.title,
    );
    const post = valid(feedItemSchema, {
      ...(listed[index] ?? this.blankPost(board, emission.title)),
      ...emission,
    });
    this.posts.set(board.id, index < 0 ? [post, ...listed] : listed.with(index, post));
    return post;
  }

  fill(boardId: string, count: number, describe?: (index: number) => Emission): FeedItem[] {
    const board = this.board(boardId);
    const listed = this.items(boardId);
    const older = Array.from({ length: count }, (_, index) => {
      const row = listed.length + index + 1;
      const postedAt = new Date(Date.now() - row * MINUTE_MS).toISOString();
      const emission = { title: `Post ${row}`, postedAt, ...describe?.(index) };
      return valid(feedItemSchema, { ...this.blankPost(board, emission.title), ...emission });
    });
    this.posts.set(boardId, [...listed, ...older]);
    return older;
  }

  clear(): void {
    this.posts.clear();
    this.failing.clear();
  }

  private board(boardId: string): Board {
    const board = findBoard(boardId);
    if (!board) throw refusal('invalid_request', `${boardId} is not in the catalogue`);
    return board;
  }

  private blankPost(board: Board, title = ''): Emission {
    const number = String(++this.lastNumber);
    return {
      boardId: board.id,
      id: `${board.siteId}:${number}`,
      url: STAND_INS[board.siteId].postUrl(board.key, number),
      author: 'magpie',
      postedAt: new Date().toISOString(),
      upvotes: 0,
      comments: 0,
      thumbnailUrl: null,
      ...titleMarks(title),
    };
  }
}
