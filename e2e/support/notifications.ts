import type { Page } from '@playwright/test';

import { browserScript } from '../../dev/tools/browser-script';
import { PERMISSION_KEYS, type RecordingWindow, type ShownNotification } from './notification-stand-in';

export interface Notifications {
  /** Everything shown so far, oldest first, across reloads. */
  shown: ShownNotification[];
  /** Taps one that was shown since the page last loaded; by default the newest. */
  tap(index?: number): Promise<void>;
  /** Changes the permission as the system's settings would, then returns to the app. */
  setPermission(permission: NotificationPermission): Promise<void>;
}

export async function recordNotifications(page: Page): Promise<Notifications> {
  const shown: ShownNotification[] = [];
  await page.exposeFunction('recordNotification', (one: ShownNotification) => shown.push(one));
  await page.addInitScript(browserScript('e2e/support/notification-stand-in.ts', 'replaceNotification'));
  return {
    shown,
    tap: (index = -1) =>
      page.evaluate((at) => {
        const notification = (window as RecordingWindow).openNotifications.at(at);
        if (!notification) throw new Error('No such notification has been shown');
        notification.dispatchEvent(new Event('click'));
      }, index),
    setPermission: (permission) =>
      page.evaluate(
        ({ key, value }) => {
          localStorage.setItem(key, value);
          document.dispatchEvent(new Event('visibilitychange'));
        },
        { key: PERMISSION_KEYS.current, value: permission },
      ),
  };
}
