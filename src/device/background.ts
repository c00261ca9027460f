import BackgroundFetch from 'react-native-background-fetch';
import { listenForTaps } from './alertTaps';
import { finishTask, runTask } from './fetchTask';

/** Call from index.js: the system can start the app without any screen. */
export function registerBackgroundHandlers(check: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId, check),
  );
  listenForTaps();
}
