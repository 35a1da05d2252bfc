import { describe, expect, it } from 'vitest';

import { BOARDS, DEAL_BOARDS, findBoard, findSiteByHost, SITES } from '../catalogue';

describe('the catalogue', () => {
  it('has at least 20 sites, 13 deal boards on 9 of them, and 65 boards', () => {
    expect(SITES.length).toBeGreaterThanOrEqual(20);
    expect(DEAL_BOARDS.length).toBeGreaterThanOrEqual(13);
    expect(new Set(DEAL_BOARDS.map((board) => board.siteId)).size).toBeGreaterThanOrEqual(9);
    expect(BOARDS.length).toBeGreaterThanOrEqual(65);
  });

  it('gives each board its own id, address, and name within its site', () => {
    for (const label of [(board) => board.id, (board) => board.url, (board) => board.siteId + board.name]) {
      expect(new Set(BOARDS.map(label)).size).toBe(BOARDS.length);
    }
  });

  it("links each board to an https page of the board's own site", () => {
    for (const board of BOARDS) {
      const { protocol, hostname } = new URL(board.url);
      expect([protocol, findSiteByHost(hostname)?.id]).toEqual(['https:', board.siteId]);
    }
  });

  it('offers alerts on just the deal boards, which all show both counts', () => {
    expect(DEAL_BOARDS).toEqual(BOARDS.filter((board) => board.group === 'deal'));
    expect(DEAL_BOARDS.filter((board) => !board.hasUpvotes || !board.hasComments)).toEqual([]);
  });

  it('offers no search where robots.txt bars it', () => {
    const barred = BOARDS.filter((board) => ['clien', 'ruliweb', 'ozbargain'].includes(board.siteId));
    expect(barred.filter((board) => board.searchable)).toEqual([]);
  });

  it("lets a board override its site's search, and says which counts are lacking", () => {
    expect(findBoard('ppomppu-ppomppu')).toMatchObject({ searchable: true });
    expect(findBoard('ppomppu-hot')).toMatchObject({ searchable: false });
    expect(findBoard('theqoo-hot')).toMatchObject({ hasUpvotes: false, hasComments: true });
    expect(findBoard('geeknews-news')).toMatchObject({ hasUpvotes: false, hasComments: false });
  });

  it('knows no board or host that only resembles one of its own', () => {
    expect(findBoard('constructor')).toBeUndefined();
    expect(findSiteByHost('notclien.net')).toBeUndefined();
    expect(findSiteByHost('clien.net.example.org')).toBeUndefined();
  });
});
