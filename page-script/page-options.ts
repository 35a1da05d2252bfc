export interface PageOptions {
  /** The post's address. */
  url: string;
  /** Random, and new for each load. Only messages that carry it are believed. */
  nonce: string;
  scale: number;
  dark: boolean;
  block: boolean;
}

/** Who gets the post's HTML: the shell itself, the web build's parent window, or the web view (the fallback). */
export type PageSource = 'fetch' | 'parent' | 'direct';

/** What the page script starts with. */
export interface PageConfig extends Omit<PageOptions, 'dark'> {
  source: PageSource;
  /** Dark Reader's code, or null for a light post, which then never pays for it. */
  darkEngine: string | null;
}

/** Commands carry no nonce, since the page could overhear them. None does what a page could not do itself. */
export type PageCommand =
  | { type: 'set-scale'; scale: number }
  | { type: 'set-dark'; darkEngine: string | null }
  | { type: 'collect-images' }
  | { type: 'show-page'; html: string; encoding: string };

/** The page script's one global: the function that takes commands. */
export const COMMAND_RECEIVER = '__kkachi';

/** The dark theme's page and text colours, so that a post meets the app's chrome without a seam. */
export const DARK_PAGE = { background: '#0b111c', text: '#e9eef6' } as const;

/** Long enough for a "buy" button to ask its server where to go. */
export const TAP_LIFETIME_MS = 1500;
