// Runs in the page. Headless Chromium shows no notifications and has no prompt to answer.

export interface ShownNotification {
  title: string;
  body: string;
  tag: string;
  data: unknown;
}

/** Where the permission, and the answer to a prompt, are kept between loads. */
export const PERMISSION_KEYS = { current: 'e2e:permission', answer: 'e2e:permission-answer' };

export type RecordingWindow = typeof window & {
  recordNotification(notification: ShownNotification): void;
  openNotifications: EventTarget[];
};

export function replaceNotification(): void {
  if (window !== window.top) return;
  const recording = window as RecordingWindow;
  recording.openNotifications = [];

  class RecordedNotification extends EventTarget {
    static get permission(): string {
      return localStorage.getItem(PERMISSION_KEYS.current) ?? 'default';
    }

    static async requestPermission(): Promise<string> {
      if (RecordedNotification.permission === 'default') {
        localStorage.setItem(
          PERMISSION_KEYS.current,
          localStorage.getItem(PERMISSION_KEYS.answer) ?? 'default',
        );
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
