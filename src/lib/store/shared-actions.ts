import { createAction } from '@reduxjs/toolkit';

import type { UserData } from './user-data';

/** A restore. One action, so that no screen or sync ever sees half of it. */
export const userDataReplaced = createAction<UserData>('store/userDataReplaced');

/** Clear history: received alerts, which posts were opened, and cached feeds. */
export const historyCleared = createAction('store/historyCleared');

/** Returns every stored slice to its initial state. */
export const allDataDeleted = createAction('store/allDataDeleted');
