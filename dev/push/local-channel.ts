import { createInboxChannel } from '@/lib/push/inbox-channel';
import type { DealNotification, NotificationTap, PushChannel, PushPermission } from '@/lib/push/push-channel';

export interface LocalPushChannel extends PushChannel {
  shown: DealNotification[];
  /** Screens read it again when the app next comes to the front. */
  setPermission(permission: PushPermission): void;
  changeToken(token: string): void;
  /** Taps a notification; by default the newest. */
  tap(index?: number): void;
}

export const FIXED_TOKEN = 'local-push-token';

/**
 * A channel that needs nothing of the system: a fixed token, permission on demand, and notifications
 * that go to the log. It delivers whatever the relay, real or stand-in, puts in the inbox.
 */
export function createLocalChannel(initialPermission: PushPermission): LocalPushChannel {
  const shown: DealNotification[] = [];
  const tokenListeners = new Set<(token: string) => void>();
  const tapListeners = new Set<(tap: NotificationTap) => void>();
  let permission = initialPermission;
  let token = FIXED_TOKEN;

  const inbox = createInboxChannel({
    getPermission: async () => permission,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    openSystemSettings: null,
    async show(notification) {
      shown.push(notification);
      console.info(
        `Notification${notification.isSilent ? ' (silent)' : ''}: ${notification.title}\n${notification.body}`,
      );
    },
    listShowing: async () => shown.map(({ id }) => id),
    dismissAll: async () => void shown.splice(0),
    onTap(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  });

  return {
    ...inbox,
    shown,
    getToken: async () => token,
    onToken(listener) {
      tokenListeners.add(listener);
      // A new identity must be registered too, although the token stays.
      const stop = inbox.onToken(() => listener(token));
      return () => {
        tokenListeners.delete(listener);
        stop();
      };
    },
    setPermission: (next) => void (permission = next),
    changeToken(next) {
      token = next;
      tokenListeners.forEach((listener) => listener(token));
    },
    tap(index = -1) {
      const notification = shown.at(index);
      if (!notification) throw new RangeError('No such notification has been shown');
      tapListeners.forEach((listener) => listener(notification));
    },
  };
}
