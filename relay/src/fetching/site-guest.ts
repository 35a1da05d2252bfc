import type { SiteId } from '@kkachi/contract/catalogue';
import { CookieJar } from 'tough-cookie';

import { redirectTarget, wireAddress } from './addresses';
import { classify, type Answer, type BodyReader, type Copy, type Setback } from './classify';
import { cookieHeader, keepCookies } from './cookies';
import { download } from './download';
import type { Manners } from './manners';
import type { Pace } from './pace';
import { Robots, type FetchText } from './robots';

/** Earlier answers by address, which make a request conditional. */
export interface Copies<Content> {
  get(address: string): Copy<Content> | undefined;
  set(address: string, copy: Copy<Content>): void;
}

interface Errand<Content> {
  read: BodyReader<Content>;
  signal: AbortSignal;
  copies?: Copies<Content>;
  /** For searches: sites put recent ones in cookies. */
  forgetCookies?: boolean;
}

interface GuestOptions {
  siteId: SiteId;
  sitesOrigin: string | undefined;
  manners: Manners;
  pace: Pace;
  now: () => number;
}

const MAX_REDIRECTS = 5;

const readText: BodyReader<string> = ({ bytes }) => ({ content: new TextDecoder().decode(bytes) });

/** Visits one site on its terms: robots.txt, Retry-After, cookies and redirects. One visit at a time. */
export class SiteGuest {
  private readonly jar = new CookieJar();
  private readonly robots: Robots;
  private rest = { until: 0, cause: '' };

  constructor(private readonly options: GuestOptions) {
    this.robots = new Robots(options.manners.robotsLifetimeMs, options.now);
  }

  async visit<Content>(start: URL, errand: Errand<Content>): Promise<Copy<Content> | Setback> {
    const jar = errand.forgetCookies ? this.jar.cloneSync()! : this.jar;
    const fetchText: FetchText = (file) =>
      this.follow(file, (address) => this.ask(address, this.jar, { read: readText, signal: errand.signal }));
    const askIfAllowed = async (address: URL): Promise<Answer<Content>> =>
      (await this.robots.objection(address, fetchText)) ?? this.ask(address, jar, errand);

    return this.resting() ?? this.follow(start, askIfAllowed);
  }

  private resting(): Setback | null {
    const retryAfterMs = this.rest.until - this.options.now();
    return retryAfterMs > 0 ? { kind: 'broken', cause: this.rest.cause, retryAfterMs } : null;
  }

  private async follow<Content>(
    start: URL,
    ask: (address: URL) => Promise<Answer<Content>>,
  ): Promise<Copy<Content> | Setback> {
    let address: URL | null = start;
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      const answer = await ask(address);
      if (answer.kind !== 'redirect') return answer;
      address = redirectTarget(answer.location, address, this.options.siteId, this.options.sitesOrigin);
      if (!address) return { kind: 'astray', cause: 'the site redirects to somewhere outside itself' };
    }
    return { kind: 'astray', cause: `the site redirects more than ${MAX_REDIRECTS} times` };
  }

  private async ask<Content>(
    address: URL,
    jar: CookieJar,
    errand: Errand<Content>,
  ): Promise<Answer<Content>> {
    const { sitesOrigin, manners, pace, now } = this.options;
    const resting = this.resting();
    if (resting) return resting;

    await pace.spend();
    const earlier = errand.copies?.get(address.href);
    const headers = { ...cookieHeader(jar, address), ...earlier?.conditions };
    const response = await download(
      wireAddress(address, sitesOrigin),
      headers,
      manners.maxBytes,
      errand.signal,
    );
    if (response.status !== null) keepCookies(jar, address, response.headers);

    const answer = classify(response, { read: errand.read, earlier, now: now(), restMs: manners.restMs });
    if (answer.kind === 'content') errand.copies?.set(address.href, answer);
    if ('cause' in answer && answer.retryAfterMs) {
      this.rest = { until: now() + answer.retryAfterMs, cause: answer.cause };
    }
    return answer;
  }
}
