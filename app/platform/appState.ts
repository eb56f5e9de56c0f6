import { AppState } from 'react-native';

import type { AppStateService } from './types';

export const appState: AppStateService = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
