import type { Board } from '@kkachi/contract/catalogue';
import { decodeBuffer } from 'encoding-sniffer';

import type { ListedPost } from './listed-post';
import { listAddress } from './page-addresses';
import { MarkupLimitError, parseMarkup, type Element } from './parse-markup';
import { rowToPost } from './row-to-post';
import { all, has } from './select';
import type { Layout } from './site-reader';
import { SITE_READERS } from './site-readers';

export interface PageBody {
  bytes: Uint8Array;
  /** From the Content-Type header. */
  charset?: string;
}

export interface ListContext {
  board: Board;
  now: Date;
  page?: number;
  search?: boolean;
}

export type ListReading =
  | { kind: 'posts'; posts: ListedPost[]; hasMore: boolean }
  /** `cause` holds nothing from the page, which may repeat what someone searched for. */
  | { kind: 'failed'; cause: string };

const MAX_ROWS = 500;
/** Every site's full page has more posts than this. */
const FEW_POSTS = 10;
const FEED_ROOT = /<(?:rss|feed)[\s>]/;
const WALL = /challenge-error-text|cf-chl|<title>Just a moment|보안 검사|error code: 10\d\d|너무 많은 요청/;
// One replacement character can be a site's own careless cut.
const GARBLED = /\uFFFD.*\uFFFD/;
const NO_RESULTS = /(?:결과|게시물|글)[이가] (?:없|존재하지 않)습니다/;

function failed(cause: string): ListReading {
  return { kind: 'failed', cause };
}

function notAList(text: string): ListReading {
  if (WALL.test(text)) return failed('the site sent a security check or a refusal instead of its list');
  return failed(text.trim() ? 'the page holds no list: an error page or a redesign' : 'the page is empty');
}

/** An unclosed tag puts later rows inside an earlier one, which must not take their counts and marks. */
function separateRows(rows: Element[]): Element[] {
  const known = new Set(rows);
  for (const row of rows) {
    let ancestor = row.parent;
    while (ancestor && !known.has(ancestor)) ancestor = ancestor.parent;
    if (ancestor) row.parent?.children.splice(row.parent.children.indexOf(row), 1);
  }
  return rows;
}

function readDocument(text: string, document: Element, layout: Layout, context: ListContext): ListReading {
  const { board, now, page = 1, search = false } = context;
  const address = SITE_READERS[board.siteId].listAddress(board.key, page);
  const elements = separateRows(all(document, layout.rows, MAX_ROWS));
  const rows = elements.flatMap((element) => layout.read(element, board) ?? []);
  const listed = rows.flatMap((row) => rowToPost(row, board, now, address) ?? []);
  const posts = [...new Map(listed.map((post) => [post.id, post])).values()];

  if (posts.length === 0) {
    if (rows.length > 0) return failed(`none of ${rows.length} rows has a title and a time: a redesign`);
    if (!has(document, layout.frame) && !(search && NO_RESULTS.test(text))) return notAList(text);
    if (!search && page === 1) return failed('the list has no posts: a wall or a redesign');
  }
  // Reading on after any of these would silence alerts while the board looked well.
  if (rows.length > FEW_POSTS && listed.length < rows.length / 2) {
    return failed(`only ${listed.length} of ${rows.length} rows have a title and a time: a redesign`);
  }
  if (posts.filter((post) => GARBLED.test(post.title)).length > posts.length / 2) {
    return failed('the titles are garbled: the page is not in the charset that it or its header names');
  }
  if (
    board.alertable &&
    !search &&
    posts.length > FEW_POSTS &&
    rows.every((row) => row.upvotes === undefined)
  ) {
    return failed('no row shows its upvotes: a redesign');
  }
  // Pagers are often scripts. A board outlasts any reader, so only short search results are known to end.
  const full = posts.length > (search ? FEW_POSTS : 0);
  return { kind: 'posts', posts, hasMore: full && listAddress(board, page + 1) !== null };
}

/** Reads one page of a board's list, search results or feed. */
export function readList({ bytes, charset }: PageBody, context: ListContext): ListReading {
  const text = decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
    maxBytes: 8192,
  });
  const isFeed = FEED_ROOT.test(text.slice(0, 2000));
  const layout = SITE_READERS[context.board.siteId][isFeed ? 'feed' : 'html'];
  if (!layout) return notAList(text);
  try {
    return readDocument(text, parseMarkup(text, isFeed), layout, context);
  } catch (error) {
    if (error instanceof MarkupLimitError) return failed(`the page ${error.message}`);
    throw error;
  }
}
