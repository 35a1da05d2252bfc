import type { Unsubscribe } from '@/lib/app-events';
import { openPost } from '@/lib/post/open-post';
import { notificationTapped } from '@/lib/push/push-slice';
import { pushChannel } from '@/lib/push/wiring';
import type { AppStore } from '@/lib/store/create-store';

import { showAlertsTab } from './show-alerts-tab';

/** Opens what a tapped notification leads to, once. Start it when the navigator is mounted. */
export function followNotificationTaps({ dispatch, getState }: AppStore): Unsubscribe {
  return pushChannel.onTap(({ id, post }) => {
    if (getState().push.tappedIds.includes(id)) return;
    dispatch(notificationTapped({ id }));
    if (post) dispatch(openPost(post));
    else showAlertsTab();
  });
}
