import type { NotificationHandler } from 'expo-notifications';
import { Platform } from 'react-native';

interface Request {
  identifier: string;
  content: { title: string; body: string; sound?: boolean; data: Record<string, unknown> };
  trigger?: { channelId?: string } | null;
}
type Response = { notification: { request: Request } };

const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 };

function untouched() {
  return {
    permission: 'granted' as 'granted' | 'unasked' | 'refusedOnce' | 'refused',
    /** What the person will answer to the prompt. */
    willAllow: true,
    isAppInFront: true,
    channels: new Map<string, { name: string; importance: number }>(),
    /** Every time that the phone announced one, replacements included. */
    buzzes: [] as { id: string; title: string; body: string; hasSound: boolean }[],
    showing: new Map<string, Request>(),
    lastResponse: null as Response | null,
    /** Throw or wait in these to fail a call, or to die around it. */
    beforeShow: undefined as (() => unknown) | undefined,
    afterShow: undefined as (() => unknown) | undefined,
  };
}

let handler: NotificationHandler | null = null;
const tapListeners = new Set<(response: Response) => void>();

/** The test's side of the phone's notifications. */
export const tray = {
  ...untouched(),
  reset: () => void Object.assign(tray, untouched()),
  tap(id: string) {
    const request = tray.showing.get(id);
    if (!request) throw new Error(`No notification ${id} is showing`);
    tray.showing.delete(id);
    const response = { notification: { request } };
    tray.lastResponse = response;
    tapListeners.forEach((listener) => listener(response));
  },
};

function permissionStatus() {
  const isAndroid = Platform.OS === 'android';
  const granted = tray.permission === 'granted';
  const canAskAgain = tray.permission !== 'refused';
  // Android 13 says "denied" before it has ever asked.
  return {
    granted,
    canAskAgain,
    status: granted ? 'granted' : canAskAgain && !isAndroid ? 'undetermined' : 'denied',
  };
}

async function present(request: Request) {
  const { identifier: id, content, trigger } = request;
  const behaviour = tray.isAppInFront
    ? await handler?.handleNotification({ request } as never)
    : { shouldShowBanner: true, shouldPlaySound: true };
  const importance =
    Platform.OS === 'android'
      ? tray.channels.get(trigger?.channelId ?? '')?.importance
      : AndroidImportance.HIGH;
  if (importance === undefined) throw new Error('Android would put this in its "Miscellaneous" channel');
  if (tray.permission !== 'granted' || importance === AndroidImportance.NONE || !behaviour?.shouldShowBanner)
    return;

  const hasSound = Boolean(content.sound) && behaviour.shouldPlaySound && importance > AndroidImportance.LOW;
  tray.showing.set(id, request);
  tray.buzzes.push({ id, title: content.title, body: content.body, hasSound });
}

/** expo-notifications, without its push functions: calling one would contact a vendor, and fails here. */
export const expoNotifications = {
  AndroidImportance,
  setNotificationHandler: (next: NotificationHandler | null) => void (handler = next),
  async setNotificationChannelAsync(id: string, { name, importance }: { name: string; importance: number }) {
    if (Platform.OS !== 'android') throw new Error('Only Android has channels');
    // Once a channel exists, only the person can change its importance.
    tray.channels.set(id, { name, importance: tray.channels.get(id)?.importance ?? importance });
    return tray.channels.get(id);
  },
  getPermissionsAsync: async () => permissionStatus(),
  async requestPermissionsAsync() {
    const isAndroid = Platform.OS === 'android';
    const canPrompt =
      ['unasked', 'refusedOnce'].includes(tray.permission) && (!isAndroid || tray.channels.size > 0);
    const refusal = isAndroid && tray.permission === 'unasked' ? 'refusedOnce' : 'refused';
    if (canPrompt) tray.permission = tray.willAllow ? 'granted' : refusal;
    return permissionStatus();
  },
  async scheduleNotificationAsync(request: Request) {
    if (request.trigger === undefined) throw new TypeError('Encountered an `undefined` notification trigger');
    await tray.beforeShow?.();
    await present(JSON.parse(JSON.stringify(request)) as Request);
    await tray.afterShow?.();
    return request.identifier;
  },
  getPresentedNotificationsAsync: async () => [...tray.showing.values()].map((request) => ({ request })),
  dismissAllNotificationsAsync: async () => tray.showing.clear(),
  getLastNotificationResponse: () => tray.lastResponse,
  clearLastNotificationResponse: () => void (tray.lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: Response) => void) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
