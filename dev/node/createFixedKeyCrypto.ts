import { webcrypto } from 'node:crypto';
import type { CryptoProvider } from '../../src/services/CryptoProvider';

/** Returns WebCrypto without the cost of PBKDF2: every passphrase yields the same key. */
export async function createFixedKeyCrypto(): Promise<CryptoProvider> {
  const subtle = webcrypto.subtle as SubtleCrypto;
  const key = await subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  return {
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    randomUUID: () => webcrypto.randomUUID(),
    subtle: {
      decrypt: subtle.decrypt.bind(subtle),
      deriveKey: async () => key,
      digest: subtle.digest.bind(subtle),
      encrypt: subtle.encrypt.bind(subtle),
      importKey: subtle.importKey.bind(subtle),
    },
  };
}
