import { createStore } from 'zustand/vanilla';

import type { NetworkService } from '@/platform/types';

export function createNetwork(): NetworkService {
  // `navigator.onLine` is false on a machine with only a loopback interface.
  const store = createStore(() => true);
  window.addEventListener('online', () => store.setState(true));
  window.addEventListener('offline', () => store.setState(false));

  return {
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe((isOnline) => listener(isOnline));
    },
  };
}
