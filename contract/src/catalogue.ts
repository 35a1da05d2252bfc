import { SITE_ENTRIES, type BoardEntry, type SiteEntry, type SiteId } from './catalogue-entries';

export type { SiteId };

export interface Site extends Pick<SiteEntry, 'name' | 'koreanName' | 'initial' | 'domains'> {
  id: SiteId;
}

export interface Board {
  /** `<siteId>-<key>` */
  id: string;
  siteId: SiteId;
  /** The site's own key for the board. */
  key: string;
  name: string;
  /** Where a person reads this board on the site. */
  url: string;
  group: 'deal' | 'board';
  searchable: boolean;
  alertable: boolean;
  hasUpvotes: boolean;
  hasComments: boolean;
}

function toBoard(siteId: SiteId, site: SiteEntry, entry: BoardEntry): Board {
  const lacks = entry.lacks ?? site.lacks ?? [];
  return {
    id: `${siteId}-${entry.key}`,
    siteId,
    key: entry.key,
    name: entry.name,
    url: entry.url ?? site.boardUrl(entry.key),
    group: entry.deals ? 'deal' : 'board',
    searchable: entry.searchable ?? site.searchable,
    alertable: entry.deals ?? false,
    hasUpvotes: !lacks.includes('upvotes'),
    hasComments: !lacks.includes('comments'),
  };
}

const entries = Object.entries(SITE_ENTRIES) as [SiteId, SiteEntry][];

export const SITES: readonly Site[] = entries.map(([id, { name, koreanName, initial, domains }]) => ({
  id,
  name,
  koreanName,
  initial,
  domains,
}));

export const BOARDS: readonly Board[] = entries.flatMap(([id, site]) =>
  site.boards.map((entry) => toBoard(id, site, entry)),
);

export const DEAL_BOARDS: readonly Board[] = BOARDS.filter((board) => board.alertable);

const sitesById = Object.fromEntries(SITES.map((site) => [site.id, site])) as Record<SiteId, Site>;
const boardsById = new Map(BOARDS.map((board) => [board.id, board]));

export function getSite(id: SiteId): Site {
  return sitesById[id];
}

export function findBoard(id: string): Board | undefined {
  return boardsById.get(id);
}

/** The catalogue site that owns a host name, subdomains included. */
export function findSiteByHost(hostname: string): Site | undefined {
  const host = `.${hostname.toLowerCase()}`;
  return SITES.find((site) => site.domains.some((domain) => host.endsWith(`.${domain}`)));
}
