import { TAP_LIFETIME_MS } from '../../page-options';
import { isElement } from '../elements';

const CONTROLS = 'a, area, button, input, select, summary, label, [onclick], [role="button"], [role="link"]';

interface TapHandlers {
  onControl(): void;
  /** Called after the page's own handlers, unless one of them took the click, which may be a script's. */
  onLink(address: string, click: Event): void;
}

export interface Taps {
  /** Whether the reader has just tapped a link or control, and that tap has opened nothing yet. */
  isUnspent(): boolean;
  /** The same, but the answer is yes only once for each tap. */
  spend(): boolean;
}

/** Calls back after the last listener that the event reaches, even if the page stops it on the way. */
function afterListeners(event: Event, callback: () => void): void {
  const listening = new AbortController();
  for (const target of event.composedPath()) {
    const listener = (seen: Event): void => {
      if (seen === event && (event.cancelBubble || target === window)) callback();
    };
    target.addEventListener(event.type, listener, { signal: listening.signal });
  }
  setTimeout(() => listening.abort());
}

/** Pop-unders ride on a tap anywhere in the page, so a tap on plain text opens nothing. */
function isControl(element: HTMLElement): boolean {
  if (element.contains(document.body)) return false;
  return element.matches(CONTROLS) || getComputedStyle(element).cursor === 'pointer';
}

export function watchTaps(handlers: TapHandlers): Taps {
  let unspent: Event | null = null;

  function onClick(click: Event): void {
    const path = click.composedPath().filter(isElement);
    if (click.isTrusted && path.some(isControl)) {
      unspent = click;
      setTimeout(() => unspent === click && (unspent = null), TAP_LIFETIME_MS);
      handlers.onControl();
    }

    const link = path.find((element) => element.matches('a[href], area[href]'));
    if (!link) return;
    afterListeners(click, () => {
      // Read only now, since sites swap in their affiliate address as the link is tapped.
      const address = link.getAttribute('href') ?? '';
      if (!click.defaultPrevented && !/^\s*javascript:/i.test(address)) handlers.onLink(address, click);
    });
  }

  addEventListener('click', onClick, true);
  return {
    isUnspent: () => unspent !== null,
    spend() {
      const spent = unspent;
      unspent = null;
      return spent !== null;
    },
  };
}
