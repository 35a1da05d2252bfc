/** Limits that the app and the relay both enforce. */
export const LIMITS = {
  /** In code points, after folding. */
  keywordLength: 40,
  keywordsPerList: 10,
  threshold: 100_000,
  rulesPerDevice: 20,
  boardsPerUser: 60,
  searchQueryMin: 2,
  searchQueryMax: 50,
  feedPage: 200,
  alertWaitSeconds: 50,
  alertsPerAck: 1000,
  pushTokenLength: 512,
  siteNameLength: 60,
  addressLength: 2000,
} as const;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How long after `postedAt` a post can still cause an alert. */
export const ALERT_WINDOW_MS = DAY_MS;

/** How long the relay keeps an alert that no phone has collected. */
export const INBOX_LIFETIME_MS = 7 * DAY_MS;
