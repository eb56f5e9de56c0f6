import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from './types';

export function createAuthBrowser(): AuthBrowser {
  const redirectUrl = createURL('sign-in');
  return {
    redirectUrl,
    async openSession(authorizationUrl) {
      // An ephemeral session leaves no provider cookie on a shared iPhone.
      const result = await openAuthSessionAsync(authorizationUrl, redirectUrl, {
        preferEphemeralSession: true,
      });
      return result.type === 'success' ? result.url : null;
    },
  };
}
