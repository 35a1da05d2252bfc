import { openSettings } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationChannel,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/lib/app-events';
import { i18n } from '@/lib/i18n/i18n';

import {
  notifiedPostSchema,
  type DealNotification,
  type NotificationTap,
  type Notifier,
  type PushPermission,
} from './push-channel';

// On Android the channel decides the sound, and the app cannot change a channel's sound later.
const LOUD_CHANNEL = 'deals';
const SILENT_CHANNEL = 'deals-silent';

// Without a handler, a notification made while the app is open is dropped.
setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: !request.content.data?.isSilent,
    shouldSetBadge: false,
  }),
});

/** Makes both channels, or renames them after a change of language, and gives the loud one. */
async function ensureChannels(): Promise<NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  await setNotificationChannelAsync(SILENT_CHANNEL, {
    name: i18n.t('alerts.channel.silent'),
    importance: AndroidImportance.LOW,
  });
  return setNotificationChannelAsync(LOUD_CHANNEL, {
    name: i18n.t('alerts.channel.loud'),
    importance: AndroidImportance.HIGH,
  });
}

async function permissionBy(ask: () => Promise<NotificationPermissionsStatus>): Promise<PushPermission> {
  // Android shows no prompt until a channel exists, and says `denied` before it was ever asked.
  const channel = await ensureChannels();
  const { granted, canAskAgain } = await ask();
  if (!granted) return canAskAgain ? 'askable' : 'denied';
  return channel?.importance === AndroidImportance.NONE ? 'denied' : 'granted';
}

async function show({ id, title, body, post, isSilent }: DealNotification): Promise<void> {
  await ensureChannels();
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: !isSilent, data: { isSilent, ...post } },
    trigger: { channelId: isSilent ? SILENT_CHANNEL : LOUD_CHANNEL },
  });
}

function onTap(listener: (tap: NotificationTap) => void): Unsubscribe {
  function handle({ notification: { request } }: NotificationResponse): void {
    clearLastNotificationResponse();
    listener({
      id: request.identifier,
      post: notifiedPostSchema.safeParse(request.content.data).data ?? null,
    });
  }

  const subscription = addNotificationResponseReceivedListener(handle);
  // The tap that launched the app came before anything could listen.
  const launch = getLastNotificationResponse();
  if (launch) handle(launch);
  return () => subscription.remove();
}

export const notifier: Notifier = {
  getPermission: () => permissionBy(getPermissionsAsync),
  requestPermission: () => permissionBy(requestPermissionsAsync),
  openSystemSettings: openSettings,
  show,
  listShowing: async () => (await getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
  dismissAll: dismissAllNotificationsAsync,
  onTap,
};
