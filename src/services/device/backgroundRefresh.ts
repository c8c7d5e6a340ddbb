import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const SCHEDULE = {
  /** In minutes. */
  minimumFetchInterval: 120,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

function onceOpened(run: () => void): void {
  if (AppState.currentState === 'active') {
    run();
    return;
  }
  const waiting = AppState.addEventListener('change', state => {
    if (state === 'active') {
      waiting.remove();
      run();
    }
  });
}

/**
 * Runs `catchUp` now and then while the app is closed, as often as the system allows.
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

  function configure(): void {
    BackgroundFetch.configure(SCHEDULE, refresh, taskId =>
      BackgroundFetch.finish(taskId),
    ).catch(() => {
      // The user has turned background refresh off. Opening the app still catches up.
    });
  }

  if (Platform.OS === 'android') {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : refresh(taskId),
    );
    // In a background launch, configuring would cancel the job that launched the app.
    onceOpened(configure);
  } else {
    configure();
  }
}
