import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { onReconnect } from '@/lib/app-events';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { requestsStopped } from '../shield-slice';
import { onPageEvent } from './page-events';
import { onReaderEvent } from './reader-events';
import type { PageEvent, ReaderEvent, Session, Visit } from './session';
import { startSession } from './visits';

const PATIENCE_MS: Record<Visit['mode'], number> = { shell: 10_000, direct: 20_000 };

interface Exits {
  open: (url: string) => void;
  offer: (url: string) => void;
}

interface RunningSession {
  session: Session;
  /** Answers at once whether a navigation may go ahead, as the web view is waiting. */
  fromPage: (loadId: number, event: PageEvent) => boolean;
  fromReader: (event: ReaderEvent) => void;
}

/** Runs the pure session against the clock, the network and the settings. */
export function useSession(url: string, exits: Exits): RunningSession {
  const dispatch = useAppDispatch();
  const [session, setSession] = useState(() => startSession(url));
  // Events come in bursts, and each must see what the one before it did.
  const latest = useRef(session);

  function fromPage(loadId: number, event: PageEvent): boolean {
    const step = onPageEvent(latest.current, loadId, event, Date.now());
    latest.current = step.session;
    setSession(step.session);
    if (step.open) exits.open(step.open);
    if (step.offer) exits.offer(step.offer);
    return step.isAllowed ?? false;
  }

  const fromReader = useCallback((event: ReaderEvent) => {
    latest.current = onReaderEvent(latest.current, event);
    setSession(latest.current);
  }, []);

  const { loadId, mode, status } = session.current;
  const giveUp = useEffectEvent((lateLoadId: number) => fromPage(lateLoadId, { type: 'timed-out' }));
  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => giveUp(loadId), PATIENCE_MS[mode]);
    return () => clearTimeout(timer);
  }, [loadId, mode, status]);

  useEffect(() => onReconnect(() => fromReader('reconnected')), [fromReader]);

  const blocking = useAppSelector(({ settings }) => [settings.adBlock, ...settings.adsAllowedSiteIds].join());
  const appliedBlocking = useRef(blocking);
  useEffect(() => {
    if (blocking !== appliedBlocking.current) fromReader('blocking-changed');
    appliedBlocking.current = blocking;
  }, [blocking, fromReader]);

  // Once, on closing: an ad script that keeps trying would otherwise keep storage busy.
  useEffect(() => () => void dispatch(requestsStopped(latest.current.stoppedTotal)), [dispatch]);

  return { session, fromPage, fromReader };
}
