import BackgroundFetch from 'react-native-background-fetch';
import { finishTask, runTask } from './fetchTask';
import type { Scheduler } from './types';

let scheduledMinutes: number | null = null;
let latestCheck: () => Promise<void>;

export const scheduler: Scheduler = {
  async repeat(minutes, check) {
    latestCheck = check;
    // On Android, configuring again ends a running check and restarts the period.
    if (minutes === scheduledMinutes) {
      return;
    }
    scheduledMinutes = minutes;
    try {
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: minutes,
          enableHeadless: true,
          stopOnTerminate: false,
          startOnBoot: true,
          // Any other type waits for internet access, which a LAN may lack.
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
        },
        taskId => runTask(taskId, latestCheck),
        finishTask,
      );
    } catch {
      // iOS refuses while Background App Refresh is off. That is the user's
      // choice and must not stop the app; the next call asks again.
      scheduledMinutes = null;
    }
  },
};
