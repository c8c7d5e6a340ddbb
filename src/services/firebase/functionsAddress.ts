import type { FirebaseOptions } from 'firebase/app';
import { FUNCTIONS_REGION } from '../../types/callables';

/**
 * Firebase tells a region from an address by whether `new URL` throws. React
 * Native's never does, so a bare region would send every call to no host.
 */
export function functionsAddress({ projectId }: FirebaseOptions): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}
