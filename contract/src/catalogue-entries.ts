import { BOARD_SITES } from './sites/board-sites';
import { DEAL_SITES } from './sites/deal-sites';

export const SITE_ENTRIES = { ...DEAL_SITES, ...BOARD_SITES };

export type SiteId = keyof typeof SITE_ENTRIES;
export type { BoardEntry, SiteEntry } from './sites/site-entry';
