import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { toInjectedScript } from '../../../page-script/commands';
import type { PageCommand, PageOptions } from '../../../page-script/page-options';
import { readPageMessage, type PageMessage, type PageMessageOf } from '../../../page-script/protocol';
import { makeFallbackScript, makeShellHtml } from '../../../page-script/shell';
import type { Engine } from './engine';
import { replyHtml, type Answer, type Internet } from './internet';

export const POST_URL = 'https://m.ruliweb.com/market/board/1020/read/1';
export const MOBILE_HEAD =
  '<!doctype html><meta name="viewport" content="width=device-width, initial-scale=1">';

/** Plays react-native-webview's part: it keeps what the page sends. */
const BRIDGE = '<script>heard = []; ReactNativeWebView = { postMessage(text) { heard.push(text) } }</script>';

export interface Opening extends Partial<Omit<PageOptions, 'nonce'>> {
  /** Answers first, for the post's own address too. */
  answer?: Answer;
  /** `fallback` loads the page itself, with the fallback script; `unaided` is the shell with no app to hear it. */
  load?: 'shell' | 'fallback' | 'unaided';
}

/** What the app does with a web view, done with a browser. */
export class PostView {
  private nonce = '';

  constructor(
    readonly engine: Engine,
    readonly internet: Internet,
  ) {}

  async begin(html: string, { answer, load = 'shell', ...settings }: Opening = {}): Promise<void> {
    await this.engine.goto('about:blank');
    await this.until(() => location.href === 'about:blank');
    this.nonce = randomUUID();
    const options = { url: POST_URL, nonce: this.nonce, scale: 1, dark: false, block: true, ...settings };
    const first = {
      shell: () => makeShellHtml(options).replace('<script>', `${BRIDGE}<script>`),
      unaided: () => makeShellHtml(options),
      fallback: () => `<!doctype html>${BRIDGE}<script>${makeFallbackScript(options)}</script>${html}`,
    }[load];

    let opened = false;
    this.internet.received = [];
    this.internet.answer = async (url, request) => {
      const isPost = url.href === new URL(options.url).href.split('#')[0];
      if (!isPost || opened) return (await answer?.(url, request)) ?? (isPost ? replyHtml(html) : undefined);
      opened = true;
      return replyHtml(first());
    };
    await this.engine.goto(options.url);
    await this.until(() => location.href !== 'about:blank');
  }

  /** Resolves once the post and all that its markup asks for have loaded. */
  async open(html: string, opening?: Opening): Promise<void> {
    await this.begin(html, opening);
    await this.until(
      () =>
        document.readyState === 'complete' && document.body.querySelector(':scope > :not(script)') !== null,
    );
  }

  run<Result, Args extends unknown[]>(
    work: (...args: Args) => Result,
    ...args: Args
  ): Promise<Awaited<Result>> {
    return this.engine.evaluate(`(${String(work)})(...${JSON.stringify(args)})`) as Promise<Awaited<Result>>;
  }

  async until(condition: () => boolean): Promise<void> {
    await expect(async () => expect(await this.run(condition)).toBe(true)).toPass({
      intervals: [50],
      timeout: 60_000,
    });
  }

  async command(command: PageCommand): Promise<void> {
    await this.engine.evaluate(`(() => { ${toInjectedScript(command)} })()`);
  }

  /** The messages of one type that the app would have believed so far. */
  async messages<Type extends PageMessage['type']>(type: Type): Promise<PageMessageOf<Type>[]> {
    const heard = (await this.engine.evaluate('(window.heard ?? []).join("\\n")')) as string;
    const believed = heard.split('\n').map((text) => readPageMessage(text, this.nonce));
    return believed.filter((message): message is PageMessageOf<Type> => message?.type === type);
  }

  async tap(selector: string): Promise<void> {
    const { x, y } = await this.run((wanted) => {
      const element = document.querySelector(wanted)!;
      element.scrollIntoView({ block: 'center' });
      const box = element.getBoundingClientRect();
      return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    }, selector);
    await this.engine.tapAt(x, y);
  }

  /** One computed property of each element that matches. */
  styles(selector: string, property: string): Promise<string[]> {
    return this.run(
      (wanted, name) =>
        Array.from(document.querySelectorAll(wanted), (each) =>
          getComputedStyle(each).getPropertyValue(name),
        ),
      selector,
      property,
    );
  }

  sidewaysScroll(): Promise<number> {
    return this.run(() => document.scrollingElement!.scrollWidth - document.scrollingElement!.clientWidth);
  }

  /** The paths that reached a host, without their first slash. */
  reached(host: string): string[] {
    const urls = this.internet.received.map((address) => new URL(address)).filter((url) => url.host === host);
    return [...new Set(urls.map((url) => url.pathname.slice(1)))].sort();
  }
}
