import * as Crypto from 'expo-crypto';

import type { CryptoAdapter } from './types';

export function createCryptoAdapter(): CryptoAdapter {
  return {
    createUuid: () => Crypto.randomUUID(),
    createRandomHex: (byteCount) =>
      Array.from(Crypto.getRandomValues(new Uint8Array(byteCount)), (byte) =>
        byte.toString(16).padStart(2, '0'),
      ).join(''),
    computeSha256Hex: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
  };
}
