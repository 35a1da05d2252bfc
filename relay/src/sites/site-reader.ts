import type { Board } from '@kkachi/contract/catalogue';

import type { Element } from './parse-markup';

/** One row as the site words it. Shared code turns these texts into counts, times and addresses. */
export interface Row {
  /** `<board key>-<number>` where the site numbers each board separately. */
  postNo: string;
  /** The post's final mobile address. */
  url: string;
  title: string | undefined;
  time: string | undefined;
  author?: string;
  /** The first number in the text. Undefined only when the site's cell for it is missing. */
  upvotes?: string;
  comments?: string;
  thumbnail?: string;
  /** Judged as a tag of the title, since some sites put the adult or spoiler mark there. */
  category?: string;
  ended?: boolean;
}

export interface Layout {
  /** Selects something that is there even when the list is empty. */
  frame: string;
  rows: string;
  /** Null for a row that is no post, such as a notice or an advert. */
  read(row: Element, board: Board): Row | null;
}

export interface SiteReader {
  /** Pages count from 1. */
  listAddress(key: string, page: number): string;
  /** `query` is already percent-encoded. */
  searchAddress?(key: string, query: string, page: number): string;
  /** What the site's search form sends, when that is not UTF-8. */
  queryEncoding?: 'cp949';
  lastPage?: number;
  /** A feed that has the whole of the titles which the list cuts. */
  titleFeedAddress?(key: string): string;
  html?: Layout;
  /** RSS or Atom. */
  feed?: Layout;
}

/** A first page goes by its plain address, which robots.txt may allow when it bars the rest. */
export function paged(firstPage: string, page: number, suffix: string): string {
  return page === 1 ? firstPage : firstPage + suffix;
}
