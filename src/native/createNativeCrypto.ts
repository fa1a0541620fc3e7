import QuickCrypto from 'react-native-quick-crypto';
import type { CryptoProvider } from '../services/CryptoProvider';

export function createNativeCrypto(): CryptoProvider {
  return {
    // quick-crypto implements WebCrypto, but declares its own key and algorithm types.
    subtle: QuickCrypto.subtle as CryptoProvider['subtle'],
    getRandomValues: (bytes) => {
      QuickCrypto.getRandomValues(bytes);
      return bytes;
    },
    randomUUID: () => QuickCrypto.randomUUID(),
  };
}
