import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from './types';

export const keepAwake: KeepAwakeService = {
  activate() {
    const tag = randomUUID();
    const activation = activateKeepAwakeAsync(tag);
    return () => void activation.then(() => deactivateKeepAwake(tag));
  },
};
