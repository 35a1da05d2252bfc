import type { Alert } from '@kkachi/contract/alert';
import { shallowEqual } from 'react-redux';

import { oneAtATime } from '@/lib/one-at-a-time';
import { inboxChecked } from '@/lib/push/push-slice';
import { pushChannel } from '@/lib/push/wiring';
import { reportAs } from '@/lib/report';
import { selectWantedRules } from '@/lib/rules/relay-rules';
import type { AppThunk } from '@/lib/store/create-store';
import type { RootState } from '@/lib/store/root-reducer';

import { admitAlerts } from './admit-alerts';
import type { AlertEvent } from './alert-event';
import {
  alertsArrived,
  alertsSetAside,
  postsAnnounced,
  selectAlertHistory,
  selectSeenAlertIds,
} from './alerts-slice';
import { composeNotifications, findCovered } from './compose-notifications';

const takeTurn = oneAtATime();

function selectUnannounced(state: RootState): AlertEvent[] {
  return selectAlertHistory(state).filter(({ announced }) => !announced);
}

function showUnannounced(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    if (selectUnannounced(getState()).length === 0) return;
    const isAllowed = (await pushChannel.getPermission()) === 'granted';
    // The app may have died between showing a notification and noting that it had.
    const shownIds = new Set([...(await pushChannel.listShowing()), ...getState().push.tappedIds]);
    const waiting = selectUnannounced(getState());
    const needless = isAllowed
      ? [...findCovered(waiting, shownIds), ...waiting.filter(({ read }) => read)]
      : waiting;
    dispatch(postsAnnounced({ postIds: needless.map(({ postId }) => postId) }));

    const due = composeNotifications(selectUnannounced(getState()), getState().settings, new Date());
    // A notification for an entry that is not in storage would be shown again after a restart.
    await persistence.saveNow();
    for (const { notification, postIds } of due) {
      // The history may have been erased meanwhile.
      if (selectUnannounced(getState()).length === 0) break;
      await pushChannel.show(notification);
      dispatch(postsAnnounced({ postIds }));
    }
    await persistence.saveNow();
  };
}

/** Shows whatever is stored but not yet shown. What cannot be shown now waits for the next call. */
export function announceAlerts(): AppThunk<Promise<void>> {
  return (dispatch) => takeTurn(() => dispatch(showUnannounced())).catch(reportAs('Could not show an alert'));
}

/** Rejects unless the alerts are safely in storage, so that the relay keeps them. */
export function receiveAlerts(alerts: Alert[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const now = Date.now();
    const earlier = getState().alerts.setAside;
    const { entries, setAside } = admitAlerts(alerts, {
      enabledRules: selectWantedRules(getState()),
      seenIds: selectSeenAlertIds(getState()),
      setAside: earlier,
      now,
    });
    dispatch(inboxChecked({ now }));
    if (entries.length > 0) dispatch(alertsArrived({ entries, now }));
    if (!shallowEqual(setAside, earlier)) dispatch(alertsSetAside(setAside));
    // Known alerts too: they may be known only in memory, after a write that storage refused.
    if (alerts.length > 0) await persistence.saveNow();
    await dispatch(announceAlerts());
  };
}
