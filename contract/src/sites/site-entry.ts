type Count = 'upvotes' | 'comments';

export interface BoardEntry {
  key: string;
  name: string;
  /** A hot-deal board: polled all day, and offered as a source of alerts. */
  deals?: boolean;
  /** These three override the site's. */
  url?: string;
  searchable?: boolean;
  lacks?: Count[];
}

export interface SiteEntry {
  name: string;
  koreanName: string;
  /** Drawn in the tinted square beside each of its boards. */
  initial: string;
  /** Its pages live on these hosts and their subdomains. */
  domains: string[];
  boardUrl: (key: string) => string;
  searchable: boolean;
  /** Counts that its lists never show. */
  lacks?: Count[];
  boards: BoardEntry[];
}
