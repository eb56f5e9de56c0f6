import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from './types';

const TAG = 'latchwalk';

export const keepAwake: KeepAwakeService = {
  activate() {
    // Android keeps the tag of a destroyed activity, and sets no window flag while it has one.
    const activation = deactivateKeepAwake(TAG).then(() => activateKeepAwakeAsync(TAG));
    return () => void activation.then(() => deactivateKeepAwake(TAG));
  },
};
