import type { FeedItem } from '@kkachi/contract/feed';
import { html } from 'hono/html';

/** Escapes what it is given. Under this name the formatter leaves feeds and list markup as written. */
export const markup = html;
export type Markup = ReturnType<typeof html>;

export interface ShownPost extends FeedItem {
  /** The board's key and the site's own number for the post. */
  key: string;
  no: string;
}

/** A site's lists, cut down to the markup that matters. */
export interface StandIn {
  pageSize: number;
  /** For a site that is not HTML in UTF-8. */
  contentType?: string;
  /** What its robots.txt disallows. */
  barred?: string[];
  anonymous?: boolean;
  /** Without a mark of the site's own, people tag the title. */
  marksEnded?: boolean;
  hasThumbnails?(key: string): boolean;
  /** The board whose numbers a list's posts carry, where the site counts each board separately. */
  series?(key: string): string;
  postUrl(key: string, no: string): string;
  list(rows: Markup[], key: string): Markup;
  row(post: ShownPost, now: Date): Markup;
  titleFeed?(posts: ShownPost[]): Markup;
}

export const EUC_KR_HTML = 'text/html; charset=euc-kr';
export const XML = 'application/xml; charset=utf-8';

export function image({ thumbnailUrl }: ShownPost, className = ''): Markup | null {
  return thumbnailUrl ? markup`<img class="${className}" src="${thumbnailUrl}">` : null;
}

export function rss(items: Markup[], namespaces: Markup | null = null): Markup {
  return markup`<?xml version="1.0" encoding="UTF-8"?><rss version="2.0" ${namespaces}><channel>${items}</channel></rss>`;
}
