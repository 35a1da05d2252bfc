import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface SavedPage {
  /** Relative to the folder of saved pages, such as `pages/zod/deal-list-20260703.html`. */
  file: string;
  siteId: string;
  kind: 'list' | 'page2' | 'rss' | 'post' | 'blocked';
  pageUrl: string;
  /** The "now" at which to read the page. */
  capturedAt: string;
  /** What the response header should carry. */
  charset: string;
  fidelity: 'response' | 'browser-saved' | 'transcribed' | 'transcribed-excerpt';
}

export interface SavedList extends SavedPage {
  /** The id of the board to read it as. */
  readAs: string;
  expected: string;
}

/** A model-labelled row. A null count is one that the site never shows. */
export interface ExpectedPost {
  postNo: string;
  title: string;
  url: string;
  upvotes: number | null;
  comments: number | null;
  postedAtText: string;
  postedAtExact?: string;
  thumbnailUrl: string | null;
  author?: string | null;
  adult?: boolean;
  ended?: boolean;
}

// Real pages belong to their sites, so they are kept beside the project. Every runner starts at its root.
const FOLDER = path.resolve('../shared/sites');
const MANIFEST = 'manifest.json';

/** Tests that need the pages report themselves skipped when this is false. */
export const hasSavedPages: boolean = existsSync(path.join(FOLDER, MANIFEST));

function readJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8')) as Content;
}

export const savedPages: SavedPage[] = hasSavedPages ? readJson<SavedPage[]>(MANIFEST) : [];

export const savedLists: SavedList[] = savedPages.filter((page): page is SavedList => 'readAs' in page);

/** The page whose file name holds `name`, such as `ppomppu-list-20260704`. */
export function savedPage(name: string): SavedPage {
  const page = savedPages.find(({ file }) => file.includes(name));
  if (!page) throw new Error(`No saved page is named ${name}`);
  return page;
}

export function savedPath(page: SavedPage): string {
  return path.join(FOLDER, page.file);
}

export function savedBytes(page: SavedPage): Buffer {
  return readFileSync(savedPath(page));
}

export function expectedPosts(list: SavedList): ExpectedPost[] {
  return readJson<{ posts: ExpectedPost[] }>(list.expected).posts;
}
