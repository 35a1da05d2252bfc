import type { DealNotification, NotificationTap, Notifier, PushPermission } from './push-channel';

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'denied',
};

const showing = new Map<string, Notification>();
const tapListeners = new Set<(tap: NotificationTap) => void>();

// Safari on a phone has no notifications at all.
function isSupported(): boolean {
  return 'Notification' in window;
}

async function show({ id, title, body, post, isSilent }: DealNotification): Promise<void> {
  // A browser replaces a notification of the same tag without a sound, so two tabs make one.
  const notification = new Notification(title, { body, tag: id, silent: isSilent, icon: '/favicon.ico' });
  showing.set(id, notification);
  notification.addEventListener('close', () => showing.delete(id));
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener({ id, post }));
  });
}

export const notifier: Notifier = {
  getPermission: async () => (isSupported() ? PERMISSIONS[Notification.permission] : 'denied'),
  requestPermission: async () =>
    isSupported() ? PERMISSIONS[await Notification.requestPermission()] : 'denied',
  openSystemSettings: null,
  show,
  listShowing: async () => [...showing.keys()],
  dismissAll: async () => showing.forEach((notification) => notification.close()),
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
