import { setupListeners } from '@reduxjs/toolkit/query';

import { onForegroundChange, onReconnect, unsubscribeAll, type Unsubscribe } from '@/lib/app-events';
import { reportAs } from '@/lib/report';

import type { AppStore } from './create-store';
import { followOtherTabs } from './follow-other-tabs';

/** Refreshes queries on resume and reconnect, and saves before the phone suspends the app's timers. */
export function followAppEvents(store: AppStore): Unsubscribe {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline }) =>
    unsubscribeAll(
      onForegroundChange((isInFront) => {
        dispatch(isInFront ? onFocus() : onFocusLost());
        if (!isInFront) store.persistence.saveNow().catch(reportAs('Could not save on leaving'));
      }),
      onReconnect(() => dispatch(onOnline())),
      followOtherTabs(store),
    ),
  );
}
