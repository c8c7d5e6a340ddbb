import { AppRegistry } from 'react-native';

/**
 * Makes `catchUp` the task that `RefreshService.kt` runs now and then.
 * Call it from the entry file: a background launch mounts no component.
 */
export function refreshInBackground(catchUp: () => Promise<void>): void {
  AppRegistry.registerHeadlessTask('Refresh', () => catchUp);
}
