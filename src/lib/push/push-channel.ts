import type { Alert } from '@kkachi/contract/alert';
import { webAddressSchema } from '@kkachi/contract/text';
import { z } from 'zod';

import type { Unsubscribe } from '@/lib/app-events';

/** `askable` while the system would still show its prompt; after that only its settings can allow. */
export type PushPermission = 'granted' | 'askable' | 'denied';

export const notifiedPostSchema = z.object({
  postId: z.string(),
  boardId: z.string(),
  title: z.string(),
  url: webAddressSchema,
});

export interface NotificationTap {
  id: string;
  /** Null for a summary, which leads to the history. */
  post: z.infer<typeof notifiedPostSchema> | null;
}

export interface DealNotification extends NotificationTap {
  title: string;
  body: string;
  isSilent: boolean;
}

/** The system's notifications. */
export interface Notifier {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Null where an app cannot open them. */
  openSystemSettings: (() => Promise<void>) | null;
  show(notification: DealNotification): Promise<void>;
  /** The ids of those still on display, from earlier runs of the app too. */
  listShowing(): Promise<string[]>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: (tap: NotificationTap) => void): Unsubscribe;
}

/** Takes the alerts that arrived together, perhaps none. They come again unless it resolves. */
export type AlertReceiver = (alerts: Alert[]) => Promise<void>;

export interface PushChannel extends Notifier {
  getToken(): Promise<string>;
  onToken(listener: (token: string) => void): Unsubscribe;
  /** Delivers alerts as they arrive, until it is unsubscribed or fails. */
  onAlert(receive: AlertReceiver, onFailure: (error: unknown) => void): Unsubscribe;
  /** Delivers what is waiting now. */
  collectAlerts(receive: AlertReceiver): Promise<void>;
}
