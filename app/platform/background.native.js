import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { runOvernightCheck } from '../src/store/actions/lifecycle';
import { listenForTaps } from './notifier.native';

const OVERNIGHT_CHECK = 'overnight-check';
// The system picks the moment. Asking this often gives it several chances between midnight and 8 AM.
const EVERY_MINUTES = 120;

/** Call it at module scope: Android's background launch mounts no App. */
export function startBackgroundWork(services) {
  defineTask(OVERNIGHT_CHECK, async () => {
    const worked = await runOvernightCheck(services).catch(() => false);
    return worked ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerTaskAsync(OVERNIGHT_CHECK, { minimumInterval: EVERY_MINUTES });
  listenForTaps();
}
