import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { syncInBackground } from '@/lib/background-sync';

const TASK = 'tapat.sync';
/** The least that Android allows. */
const INTERVAL_MIN = 15;

// The system can start the app for this task alone, so it is defined as the module loads.
defineTask(TASK, () =>
  syncInBackground().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

/** Where the system refuses, punches are still sent whenever the app is open. */
export function registerBackgroundWork() {
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MIN }).catch(() => {});
}
