import { createInboxChannel } from './inbox-channel';
import { notifier } from './notifier';
import type { PushChannel } from './push-channel';

/** The one place where the channel is chosen. Metro swaps this file when `EXPO_PUBLIC_STAND_INS` is set. */
export const pushChannel: PushChannel = createInboxChannel(notifier);
