import type { PageMessageOf } from '@page-script/protocol';

import { isSameSite } from '../addresses';
import {
  answerNavigation,
  answerPopUp,
  followLink,
  followRedirect,
  leaveSite,
  mayLoadFrame,
} from './navigation';
import type { PageEvent, Session, Step, Stopped } from './session';
import { changeCurrent, fail, putToSleep, reload, restart } from './visits';

const PHOTO_FILE = /\.(avif|gif|jpe?g|png|webp)([?#]|$)/i;

function loadDirectly(session: Session): Session {
  return reload(session, { mode: 'direct', restartedAt: session.current.restartedAt });
}

function fallBack(session: Session, { reason }: PageMessageOf<'fallback'>): Step {
  const { url, mode, restartedAt } = session.current;
  if (mode === 'direct') return { session };
  const isThePost = session.behind.length === 0 && restartedAt.length === 0;
  // A web view can show a photo, but an attachment would leave it blank, and Android would download it unasked.
  const isAttachment = reason === 'not-html' && !isThePost && !PHOTO_FILE.test(url);
  return isAttachment ? leaveSite(session, url) : { session: loadDirectly(session) };
}

function recover(session: Session, now: number): Session {
  return restart(session, session.current.url, now) ?? fail(session, 'unstable');
}

function countStopped(session: Session, { total, hosts }: Stopped): Session {
  const stoppedTotal = session.stoppedTotal + Math.max(0, total - session.current.stopped.total);
  return changeCurrent({ ...session, stoppedTotal }, { stopped: { total, hosts } });
}

function onCurrentPage(session: Session, event: PageEvent, now: number): Step {
  const { url, mode, status } = session.current;
  switch (event.type) {
    case 'ready':
      // Android lets a navigation through when the app takes over 250 ms to refuse it.
      if (!isSameSite(event.url, url)) return { session: recover(session, now) };
      return {
        session: changeCurrent(session, {
          url: event.url,
          status: 'drawing',
          stopped: { total: 0, hosts: [] },
        }),
      };
    case 'loaded':
      return { session: changeCurrent(session, { status: 'loaded', title: event.title }) };
    case 'finished':
      return { session: mode === 'direct' ? changeCurrent(session, { status: 'loaded' }) : session };
    case 'fallback':
      return fallBack(session, event);
    case 'timed-out':
      if (status !== 'loading') return { session };
      return { session: mode === 'shell' ? loadDirectly(session) : fail(session, 'unreachable') };
    case 'failed':
      return { session: fail(session, event.status === null ? 'unreachable' : 'refused') };
    case 'lost':
      return { session: recover(session, now) };
    case 'blocked':
      return { session: countStopped(session, event) };
    case 'tap':
      return { session: changeCurrent(session, { tappedAt: now }) };
    case 'link':
      return followLink(session, event.url);
    case 'redirect':
      return followRedirect(session, event.url, now);
    case 'left-site':
      return leaveSite(session, event.url);
    case 'pop-up':
      return answerPopUp(session, event.url, now);
    case 'navigation':
      return answerNavigation(session, event, now);
  }
}

/** A covered page may finish loading and go on counting, but it opens nothing and goes nowhere. */
function onCoveredPage(session: Session, loadId: number, event: PageEvent, now: number): Step {
  const covered = session.behind.find((visit) => visit.loadId === loadId);
  if (!covered || covered.status === 'dormant') return { session };
  if (event.type === 'navigation')
    return { session, isAllowed: event.cause === 'frame' && mayLoadFrame(event) };

  const isProgress = event.type === 'loaded' || event.type === 'blocked';
  const isGone = event.type === 'lost' || event.type === 'failed' || event.type === 'ready';
  if (!isProgress && !isGone) return { session };
  const { current, stoppedTotal } = isProgress
    ? onCurrentPage({ ...session, current: covered }, event, now).session
    : { ...session, current: putToSleep(covered) };
  const behind = session.behind.map((visit) => (visit === covered ? current : visit));
  return { session: { ...session, behind, stoppedTotal } };
}

export function onPageEvent(session: Session, loadId: number, event: PageEvent, now: number): Step {
  if (loadId !== session.current.loadId) return onCoveredPage(session, loadId, event, now);
  return session.current.status === 'failed' ? { session } : onCurrentPage(session, event, now);
}
