import { getRandomValues, subtle } from 'react-native-quick-crypto';
import type { WebCrypto } from '../../types/webCrypto';

/**
 * Metro loads a named import where it is first used, and a default one at once.
 * So this large library loads at the first backup, and not at launch.
 */
export const deviceCrypto: WebCrypto = {
  getRandomValues: bytes => getRandomValues(bytes),
  get subtle() {
    return subtle;
  },
};
