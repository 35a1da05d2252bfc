import type { Page } from '@playwright/test';

export interface ShownNotification {
  title: string;
  body: string;
  tag: string;
  data: unknown;
}

export interface Notifications {
  /** Everything shown so far, oldest first, across reloads. */
  shown: ShownNotification[];
  /** Taps one that was shown since the page last loaded; by default the newest. */
  tap(index?: number): Promise<void>;
  /** Changes the permission as the system's settings would, then returns to the app. */
  setPermission(permission: NotificationPermission): Promise<void>;
}

/** Where the stand-in keeps the permission, and the answer to a prompt, between loads. */
export const PERMISSION_KEYS = { current: 'e2e:permission', answer: 'e2e:permission-answer' };

type RecordingWindow = typeof window & {
  recordNotification(notification: ShownNotification): void;
  openNotifications: EventTarget[];
};

// Runs in the page. Headless Chromium shows no notifications and has no prompt to answer.
function replaceNotification(keys: typeof PERMISSION_KEYS): void {
  if (window !== window.top) return;
  const recording = window as RecordingWindow;
  recording.openNotifications = [];

  class RecordedNotification extends EventTarget {
    static get permission(): string {
      return localStorage.getItem(keys.current) ?? 'default';
    }

    static async requestPermission(): Promise<string> {
      if (RecordedNotification.permission === 'default') {
        localStorage.setItem(keys.current, localStorage.getItem(keys.answer) ?? 'default');
      }
      return RecordedNotification.permission;
    }

    constructor(title: string, { body = '', tag = '', data = null }: NotificationOptions = {}) {
      super();
      const self = Object.assign(this, { title, body, tag, data, onclick: null as EventListener | null });
      this.addEventListener('click', (event) => self.onclick?.(event));
      if (RecordedNotification.permission !== 'granted') return;
      recording.openNotifications.push(this);
      recording.recordNotification({ title, body, tag, data });
    }

    close(): void {
      this.dispatchEvent(new Event('close'));
    }
  }
  Object.assign(window, { Notification: RecordedNotification });
}

export async function recordNotifications(page: Page): Promise<Notifications> {
  const shown: ShownNotification[] = [];
  await page.exposeFunction('recordNotification', (one: ShownNotification) => shown.push(one));
  await page.addInitScript(replaceNotification, PERMISSION_KEYS);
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
