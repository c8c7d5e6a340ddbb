import BackgroundFetch from 'react-native-background-fetch';

const PERIOD_MINUTES = 120;

/**
 * Runs `catchUp` now and then while the app is closed, as often as iOS allows.
 * Call it from the entry file: a background launch mounts no component.
 */
export function refreshInBackground(catchUp: () => Promise<void>): void {
  async function refresh(taskId: string): Promise<void> {
    try {
      await catchUp();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.configure(
    { minimumFetchInterval: PERIOD_MINUTES },
    refresh,
    taskId => BackgroundFetch.finish(taskId),
  ).catch(() => {
    // The user has turned background refresh off. Opening the app still catches up.
  });
}
