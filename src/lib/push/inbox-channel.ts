import type { Unsubscribe } from '@/lib/app-events';
import { getIdentity, onIdentityChange } from '@/lib/identity/identity';
import { oneAtATime } from '@/lib/one-at-a-time';
import { acknowledgeAlerts, fetchAlerts } from '@/lib/relay/devices';

import type { AlertReceiver, Notifier, PushChannel } from './push-channel';

// Well inside the 15 s after which any call is given up.
const HOLD_SECONDS = 10;

// A relay that is shutting down answers at once, and must not be asked in a tight loop.
const PAUSE_MS = 250;

/** Push without a push vendor: the relay keeps an inbox for this device, and the channel drains it. */
export function createInboxChannel(notifier: Notifier): PushChannel {
  const takeTurn = oneAtATime();

  function drain(receive: AlertReceiver, waitSeconds = 0, signal?: AbortSignal): Promise<void> {
    return takeTurn(async () => {
      const identity = await getIdentity();
      const alerts = await fetchAlerts(identity, waitSeconds, signal);
      // All data may have been deleted while the reply was on its way.
      if ((await getIdentity()).deviceId !== identity.deviceId) return;
      await receive(alerts);
      await acknowledgeAlerts(identity, alerts);
    });
  }

  function onAlert(receive: AlertReceiver, onFailure: (error: unknown) => void): Unsubscribe {
    const listening = new AbortController();
    let pause: ReturnType<typeof setTimeout> | undefined;

    async function poll(waitSeconds: number): Promise<void> {
      try {
        await drain(receive, waitSeconds, listening.signal);
        if (!listening.signal.aborted) pause = setTimeout(() => void poll(HOLD_SECONDS), PAUSE_MS);
      } catch (error) {
        if (!listening.signal.aborted) onFailure(error);
      }
    }

    // The first call is not held, so that the screen learns at once that the relay answers.
    void poll(0);
    return () => {
      listening.abort();
      clearTimeout(pause);
    };
  }

  return {
    ...notifier,
    getToken: async () => (await getIdentity()).pushToken,
    onToken: (listener) => onIdentityChange(({ pushToken }) => listener(pushToken)),
    onAlert,
    collectAlerts: (receive) => drain(receive),
  };
}
