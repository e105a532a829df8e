import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { checkPremium } from '@/lib/billing/premium';
import { billing } from '@/lib/runtime/app-billing';
import { runtime } from '@/lib/runtime/app-runtime';
import { publisher } from '@/lib/runtime/app-snapshot';

const TASK = 'sync';
const MINIMUM_INTERVAL_MINUTES = 15;

// It is defined as the bundle loads: the system drops a task that fires while undefined.
defineTask(TASK, async () => {
  await Promise.all([
    runtime.wake(),
    runtime.open().then(() => checkPremium(runtime.core, billing)),
  ]);
  // The system may freeze the app as soon as the task ends, so this cannot be left to a timer.
  return publisher.publish().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed
  );
});

/** Asks the system to run the sync now and then. The system decides when, and whether. */
export function scheduleBackgroundSync(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
