import { LRUCache } from 'lru-cache';
import robotsParser from 'robots-parser';

import type { Copy, Setback } from './classify';
import { PRODUCT_TOKEN } from './manners';

export type FetchText = (address: URL) => Promise<Copy<string> | Setback>;

type Rules = ReturnType<typeof robotsParser>;

const HOSTS_PER_SITE = 8;

/** The robots.txt of each host of one site, obeyed as RFC 9309 says. */
export class Robots {
  private readonly hosts = new LRUCache<string, { rules: Rules; expiresAt: number }>({ max: HOSTS_PER_SITE });

  constructor(
    private readonly lifetimeMs: number,
    private readonly now: () => number,
  ) {}

  /** What stands in the way of asking for `address`, if anything. */
  async objection(address: URL, fetchText: FetchText): Promise<Setback | null> {
    const rules = await this.rulesAt(new URL('/robots.txt', address), fetchText);
    if ('cause' in rules) return rules;
    const allowed = rules.isAllowed(address.href, PRODUCT_TOKEN);
    return allowed ? null : { kind: 'denied', cause: 'robots.txt bars this page' };
  }

  private async rulesAt(file: URL, fetchText: FetchText): Promise<Rules | Setback> {
    const known = this.hosts.get(file.host);
    if (known && known.expiresAt > this.now()) return known.rules;

    const answer = await fetchText(file);
    if (answer.kind === 'content') return this.keep(file, robotsParser(file.href, answer.content));
    // A missing or refused file allows everything. An unreachable one bars everything, unless it was read before.
    if (answer.kind === 'denied') return this.keep(file, robotsParser(file.href, ''));
    if (known) return this.keep(file, known.rules);
    return { ...answer, kind: 'broken', cause: `${answer.cause}, when asked for robots.txt` };
  }

  private keep(file: URL, rules: Rules): Rules {
    this.hosts.set(file.host, { rules, expiresAt: this.now() + this.lifetimeMs });
    return rules;
  }
}
