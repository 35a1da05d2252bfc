import { findBoard, getSite, type Board } from '@kkachi/contract/catalogue';
import type { FeedItem } from '@kkachi/contract/feed';
import { titleMarks } from '@kkachi/contract/title-marks';

import { STAND_INS } from './stand-ins';

/** A post as a stand-in site keeps it. */
export interface SitePost {
  no: string;
  title: string;
  author: string;
  postedAt: number;
  upvotes: number;
  comments: number;
  /** A name for `drawThumbnail`. */
  thumbnail: string | null;
  ended?: boolean;
  adult?: boolean;
  spoiler?: boolean;
}

export function catalogueBoard(boardId: string): Board {
  const board = findBoard(boardId);
  if (!board) throw new RangeError(`${boardId} is not in the catalogue`);
  return board;
}

/** The feed item that a reader should make of the post: only what its site's list shows. */
export function expectedItem(board: Board, post: SitePost): FeedItem {
  const site = STAND_INS[board.siteId];
  const tags = [post.ended && !site.marksEnded && '[종료]', post.adult && '[19금]', post.spoiler && '[스포]'];
  const title = [...tags, post.title].filter(Boolean).join(' ');
  const marks = titleMarks(title);
  const thumbnail = site.hasThumbnails?.(board.key) && post.thumbnail;
  return {
    boardId: board.id,
    id: `${board.siteId}:${site.series ? `${site.series(board.key)}-` : ''}${post.no}`,
    title,
    url: site.postUrl(board.key, post.no),
    author: site.anonymous ? '' : post.author,
    postedAt: new Date(post.postedAt - (post.postedAt % 1000)).toISOString(),
    upvotes: board.hasUpvotes ? post.upvotes : 0,
    comments: board.hasComments ? post.comments : 0,
    thumbnailUrl: thumbnail
      ? `https://img.${getSite(board.siteId).domains[0]}/thumbnails/${thumbnail}.svg`
      : null,
    ...marks,
    ended: board.group === 'deal' && (marks.ended || post.ended === true),
  };
}
