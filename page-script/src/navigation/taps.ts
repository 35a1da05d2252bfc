import { isElement } from '../elements';

/** Long enough for a "buy" button to ask its server where to go. */
const TAP_LIFETIME_MS = 1500;
const CONTROLS = 'a, area, button, input, select, summary, label, [onclick], [role="button"], [role="link"]';

export interface Tap {
  /** The address of the tapped link as written, or null for a control that acts by script. */
  address: string | null;
}

interface TapHandlers {
  onControl(): void;
  /** Called after the page's own handlers, unless one of them took the tap. */
  onLink(address: string, event: Event): void;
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

export interface Taps {
  /** The reader's recent tap on a link or control, unless it has already opened something. */
  current(): Tap | null;
  spend(): void;
}

export function watchTaps(handlers: TapHandlers): Taps {
  let tap: Tap | null = null;
  let expiry: number | undefined;

  function onClick(event: Event): void {
    const path = event.composedPath().filter(isElement);
    const href = path.find((element) => element.matches('a[href], area[href]'))?.getAttribute('href') ?? null;
    const address = href === null || /^\s*javascript:/i.test(href) ? null : href;

    // Pop-unders ride on a tap anywhere in the page, so a tap on plain text opens nothing.
    const onControl = path.some(
      (each) =>
        !each.contains(document.body) &&
        (each.matches(CONTROLS) || getComputedStyle(each).cursor === 'pointer'),
    );
    if (event.isTrusted && onControl) {
      tap = { address: address?.startsWith('#') ? null : address };
      clearTimeout(expiry);
      expiry = setTimeout(() => (tap = null), TAP_LIFETIME_MS);
      handlers.onControl();
    }
    if (address === null) return;
    afterListeners(event, () => {
      if (!event.defaultPrevented) handlers.onLink(address, event);
    });
  }

  addEventListener('click', onClick, true);
  return { current: () => tap, spend: () => void (tap = null) };
}
