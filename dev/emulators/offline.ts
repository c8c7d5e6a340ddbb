import { PROJECT_ID } from './addresses';

/**
 * Stops Google's server libraries from looking for a cloud metadata server. Call it
 * before any of them loads, with the address of the emulators' hub.
 */
export function keepGoogleOffline(hub: string): void {
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    // On Google's own hardware they skip detection. These two leave them nothing to ask, and nobody.
    GCLOUD_PROJECT: PROJECT_ID,
    GCE_METADATA_HOST: hub,
  });
  // The first three mean "this is Google Cloud" and outrank the setting above.
  for (const name of [
    'K_SERVICE',
    'FUNCTION_NAME',
    'CLOUD_RUN_JOB',
    'GCE_METADATA_IP',
    'GOOGLE_APPLICATION_CREDENTIALS',
  ]) {
    delete process.env[name];
  }
}
