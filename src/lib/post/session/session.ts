import type { PageMessage, PageMessageOf } from '@page-script/protocol';

export type Failure = 'unreachable' | 'refused' | 'elsewhere' | 'unstable';

export type Stopped = Omit<PageMessageOf<'blocked'>, 'type'>;

/** The post, or a page that the reader reached from it. */
export interface Visit {
  /** A new number means a new web view. */
  loadId: number;
  url: string;
  /** `direct` is the fallback, for a page that the shell cannot show. */
  mode: 'shell' | 'direct';
  /** A `dormant` page has given up its web view, and loads again when the reader returns to it. */
  status: 'loading' | 'drawing' | 'loaded' | 'dormant' | 'failed';
  failure?: Failure;
  title: string;
  stopped: Stopped;
  /** When the reader tapped a control, unless that tap has already opened something. */
  tappedAt?: number;
  /** When it was recently loaded again without the reader asking. */
  restartedAt: number[];
}

/** One opening of the Post view. The web view's own history is of no use, since every page is a shell. */
export interface Session {
  current: Visit;
  /** The post first. */
  behind: Visit[];
  lastLoadId: number;
  /** Requests stopped on all of its pages. */
  stoppedTotal: number;
}

export interface NavigationRequest {
  type: 'navigation';
  url: string;
  /** As much as the platform tells. Android tells nothing. */
  cause: 'frame' | 'form' | 'reload' | 'unknown';
  isBlocking: boolean;
}

export type PageEvent =
  | Exclude<PageMessage, { type: 'need-page' | 'images' }>
  | NavigationRequest
  | { type: 'pop-up'; url: string }
  /** The address led to another site before there was anything to show. */
  | { type: 'left-site'; url: string }
  /** The web view has finished with what it was given, which may be a file that runs no script. */
  | { type: 'finished' }
  | { type: 'timed-out' }
  /** The page is gone: its process was killed, or it got away to another address. */
  | { type: 'lost' };

export type ReaderEvent = 'back' | 'retry' | 'reconnected' | 'blocking-changed';

export interface Step {
  session: Session;
  /** The answer to a navigation request. */
  isAllowed?: boolean;
  /** An address to hand to another app. */
  open?: string;
  /** A refused pop-up that the reader may have wanted. */
  offer?: string;
}
