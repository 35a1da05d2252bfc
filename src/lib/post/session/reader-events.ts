import type { ReaderEvent, Session } from './session';
import { putToSleep, reload, stepBack } from './visits';

export function onReaderEvent(session: Session, event: ReaderEvent): Session {
  switch (event) {
    case 'back':
      return stepBack(session);
    case 'retry':
      return reload(session);
    case 'reconnected':
      return session.current.failure === 'unreachable' ? reload(session) : session;
    case 'blocking-changed':
      return reload({ ...session, behind: session.behind.map(putToSleep) });
  }
}
