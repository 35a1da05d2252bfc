import { onPageEvent } from '../page-events';
import { onReaderEvent } from '../reader-events';
import type { NavigationRequest, PageEvent, ReaderEvent } from '../session';
import { startSession } from '../visits';

export const POST = 'https://m.clien.net/service/board/park/1';
export const NEXT = 'https://m.clien.net/service/board/park/2';
export const SHOP = 'https://shop.example/item/1';
export const AD = 'https://ad.doubleclick.net/landing';

/** Plays events into a session, and keeps what it handed to other apps. */
export function opening(url = POST) {
  return {
    session: startSession(url),
    now: 0,
    opened: [] as string[],
    offered: [] as string[],
    get page() {
      return this.session.current;
    },
    hears(event: PageEvent, loadId?: number) {
      const step = onPageEvent(this.session, loadId ?? this.page.loadId, event, this.now);
      this.session = step.session;
      if (step.open) this.opened.push(step.open);
      if (step.offer) this.offered.push(step.offer);
      return step.isAllowed ?? false;
    },
    allows(address: string, cause: NavigationRequest['cause'] = 'unknown', isBlocking = true) {
      return this.hears({ type: 'navigation', url: address, cause, isBlocking });
    },
    does(event: ReaderEvent) {
      this.session = onReaderEvent(this.session, event);
    },
    loads() {
      this.hears({ type: 'ready', url: this.page.url });
      this.hears({ type: 'loaded', title: 'A title' });
      return this;
    },
  };
}

export function reading() {
  return opening().loads();
}
