import type { Provider } from '../types/account';
import { useServices } from './useServices';

/** The ways to sign in: none where sync is not set up. */
export function useProviders(): readonly Provider[] {
  return useServices().cloud?.providers ?? [];
}
