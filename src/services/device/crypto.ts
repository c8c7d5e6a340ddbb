import QuickCrypto from 'react-native-quick-crypto';
import type { WebCrypto } from '../../types/webCrypto';

/** Metro inlines the import, so the library loads at the first backup and not at launch. */
export const deviceCrypto: WebCrypto = {
  getRandomValues: bytes => QuickCrypto.getRandomValues(bytes),
  get subtle() {
    return QuickCrypto.subtle;
  },
};
