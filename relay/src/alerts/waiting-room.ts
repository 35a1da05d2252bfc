import type { Alert } from '@kkachi/contract/alert';

import type { Notices } from '../db/database';
import type { Inbox } from './inbox';

export interface Wait {
  /** The inbox as soon as it holds something; empty if the time runs out first. */
  alerts: Promise<Alert[]>;
  leave(): void;
}

export interface WaitingRoom {
  wait(deviceKey: number, waitMs: number): Wait;
  /** Answers everyone who waits, and holds nobody from now on. */
  close(): void;
}

interface Waiter {
  look(read: Inbox['read']): void;
  leave(): void;
}

export function createWaitingRoom(inbox: Pick<Inbox, 'read' | 'readWoken'>, notices: Notices): WaitingRoom {
  const waiters = new Map<number, Waiter[]>();
  const everyone = (): Waiter[] => [...waiters.values()].flat();
  let closed = false;

  notices.on('inbox', (deviceKeys) => {
    for (const key of deviceKeys.split(','))
      waiters.get(Number(key))?.forEach(({ look }) => look(inbox.readWoken));
  });
  notices.on('reconnected', () => everyone().forEach(({ look }) => look(inbox.readWoken)));

  function remove(deviceKey: number, waiter: Waiter): void {
    const others = waiters.get(deviceKey)!.filter((other) => other !== waiter);
    if (others.length > 0) waiters.set(deviceKey, others);
    else waiters.delete(deviceKey);
  }

  return {
    wait(deviceKey, waitMs) {
      let waiter!: Waiter;
      const answered = new Promise<Alert[]>((resolve, reject) => {
        let looking: Promise<unknown>;
        waiter = {
          look: (read) =>
            (looking = read(deviceKey).then((found) => found.length > 0 && resolve(found), reject)),
          // A read under way is awaited, so that a slow database is never taken for an empty inbox.
          leave: () => void looking.then(() => resolve([])),
        };
      });

      // Listed before the first read, or an alert committed between the two would wake nobody.
      waiters.set(deviceKey, (waiters.get(deviceKey) ?? []).concat(waiter));
      waiter.look(inbox.read);
      const timer = setTimeout(waiter.leave, closed ? 0 : waitMs);

      const alerts = answered.finally(() => {
        clearTimeout(timer);
        remove(deviceKey, waiter);
      });
      return { alerts, leave: waiter.leave };
    },

    close() {
      closed = true;
      everyone().forEach(({ leave }) => leave());
    },
  };
}
