import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoService } from './types';

export const crypto: CryptoService = {
  createUuid: randomUUID,
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
