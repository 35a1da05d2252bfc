import { findAdHost } from '@page-script/ad-list/match';
import { TAP_LIFETIME_MS } from '@page-script/page-options';

import { isSameSite, readWebAddress, withoutFragment } from '../addresses';
import { destinationOf } from '../link-policy';
import type { NavigationRequest, Session, Step, Visit } from './session';
import { changeCurrent, fail, goForward, reload, restart, stepBack } from './visits';

const FRAME_SCHEME = /^(https?|about|blob|data):/;

function isAd(address: string): boolean {
  return URL.canParse(address) && findAdHost(new URL(address)) !== null;
}

function wasJustTapped({ tappedAt }: Visit, now: number): boolean {
  return tappedAt !== undefined && now - tappedAt <= TAP_LIFETIME_MS;
}

/** Follows a link that the reader tapped. One tap opens one thing. */
export function followLink(tapped: Session, address: string): Step {
  const session = changeCurrent(tapped, { tappedAt: undefined });
  const destination = destinationOf(address, session.current.url);
  if (destination.kind === 'nowhere') return { session };
  if (destination.kind === 'outside') return { session, open: destination.url };
  return { session: address === session.current.url ? reload(session) : goForward(session, address) };
}

/** Unasked, a page may reload or move within its site, and go nowhere else. */
export function followRedirect(session: Session, url: string, now: number): Step {
  const staysOnSite = isSameSite(url, session.current.url) && !isAd(url);
  return { session: (staysOnSite && restart(session, url, now)) || session };
}

/** A tapped link that proves to be a way to a shop opens outside, and the reader keeps their place. */
export function leaveSite(session: Session, url: string): Step {
  const wasTapped = session.behind.length > 0 && session.current.restartedAt.length === 0;
  const destination = destinationOf(url, session.current.url);
  if (!wasTapped || destination.kind === 'nowhere') return { session: fail(session, 'elsewhere') };
  return { session: stepBack(session), open: destination.url };
}

/** A tap inside an embedded video or map is one that the page script cannot see, hence the offer. */
export function answerPopUp(session: Session, url: string, now: number): Step {
  if (wasJustTapped(session.current, now)) return followLink(session, url);
  return readWebAddress(url) && !isAd(url) ? { session, offer: url } : { session };
}

export function mayLoadFrame({ url, isBlocking }: NavigationRequest): boolean {
  return FRAME_SCHEME.test(url) && !(isBlocking && isAd(url));
}

/** Decides on whatever got past the page script, and on the web view's own first load. */
export function answerNavigation(session: Session, request: NavigationRequest, now: number): Step {
  const { current } = session;
  const { url, cause } = request;
  if (cause === 'frame') return { session, isAllowed: mayLoadFrame(request) };

  if (isSameSite(url, current.url)) {
    const isPlaceOnPage =
      cause !== 'reload' && url.includes('#') && withoutFragment(url) === withoutFragment(current.url);
    // A form cannot be sent again from a shell, and a challenge has to redirect for itself.
    const isAllowed =
      current.status === 'loading' || current.mode === 'direct' || cause === 'form' || isPlaceOnPage;
    if (isAllowed) return { session, isAllowed };
  } else if (current.status === 'loading' && current.mode === 'direct') {
    return leaveSite(session, url);
  }
  return wasJustTapped(current, now) && cause !== 'reload'
    ? followLink(session, url)
    : followRedirect(session, url, now);
}
