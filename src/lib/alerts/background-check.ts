import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { reportAs } from '@/lib/report';
import type { AppStore } from '@/lib/store/create-store';

import { checkForAlerts } from './check-for-alerts';

const TASK_NAME = 'kkachi-check-alerts';

// The least that Android allows. Once registered, a task keeps its interval until it is unregistered.
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: Android renders no screen for a task, and drops one that is not defined. */
export function setUpBackgroundCheck(store: AppStore): void {
  defineTask(TASK_NAME, async () => {
    const hasSucceeded = await store.dispatch(checkForAlerts());
    // The runtime is discarded as soon as the task returns.
    await store.persistence.saveNow().catch(reportAs('Could not save after a background check'));
    return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(
    reportAs('Could not schedule background checks'),
  );
}
