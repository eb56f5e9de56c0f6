import { addEventListener, getInitialURL } from 'expo-linking';

import type { LinkService } from './types';

export const links: LinkService = {
  getInitialUrl: getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
