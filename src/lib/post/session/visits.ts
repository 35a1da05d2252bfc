import { overHttps } from '../addresses';
import type { Failure, Session, Visit } from './session';

/** Pages behind the current one that keep their web view, and so the reader's place. */
const LIVE_PAGES_BEHIND = 2;

const MAX_RESTARTS = 4;
const RESTART_WINDOW_MS = 60_000;

type Start = Pick<Visit, 'url'> & Partial<Pick<Visit, 'mode' | 'title' | 'restartedAt'>>;

function newVisit(loadId: number, { url, mode = 'shell', title = '', restartedAt = [] }: Start): Visit {
  const stopped = { total: 0, hosts: [] };
  return { loadId, url: overHttps(url), mode, status: 'loading', title, stopped, restartedAt };
}

export function startSession(url: string): Session {
  return { current: newVisit(1, { url }), behind: [], lastLoadId: 1, stoppedTotal: 0 };
}

export function isShowing({ status }: Visit): boolean {
  return status === 'drawing' || status === 'loaded';
}

/** The pages that have a web view, the current one last. */
export function liveVisits({ behind, current }: Session): Visit[] {
  return [...behind, current].filter((visit) => visit.status === 'loading' || isShowing(visit));
}

export function changeCurrent(session: Session, changes: Partial<Visit>): Session {
  return { ...session, current: { ...session.current, ...changes } };
}

export function fail(session: Session, failure: Failure): Session {
  return changeCurrent(session, { status: 'failed', failure });
}

export function putToSleep(visit: Visit): Visit {
  return { ...visit, status: 'dormant' };
}

/** Gives the current page a new web view. */
export function reload(session: Session, start: Partial<Start> = {}): Session {
  const loadId = session.lastLoadId + 1;
  const { url, title } = session.current;
  return { ...session, current: newVisit(loadId, { url, title, ...start }), lastLoadId: loadId };
}

/** A reload that the reader did not ask for. Null once the page is going round in circles. */
export function restart(session: Session, url: string, now: number): Session | null {
  const recent = session.current.restartedAt.filter((time) => now - time < RESTART_WINDOW_MS);
  return recent.length < MAX_RESTARTS ? reload(session, { url, restartedAt: [...recent, now] }) : null;
}

export function goForward(session: Session, url: string): Session {
  const behind = [...session.behind, session.current].map((visit, index, all) =>
    index < all.length - LIVE_PAGES_BEHIND ? putToSleep(visit) : visit,
  );
  return reload({ ...session, behind }, { url, title: '' });
}

export function stepBack(session: Session): Session {
  const current = session.behind.at(-1);
  if (!current) return session;
  const earlier = { ...session, current, behind: session.behind.slice(0, -1) };
  return isShowing(current) ? earlier : reload(earlier);
}
