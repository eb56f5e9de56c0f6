import type { AuthBrowser } from '@/platform/types';

import { SIGN_IN_CHANNEL, SIGN_IN_PATH } from './protocol';

const POPUP_POLL_INTERVAL_MS = 300;

function openSession(authorizationUrl: string): Promise<string | null> {
  const popup = window.open(authorizationUrl, '_blank', 'popup,width=420,height=760');
  const channel = new BroadcastChannel(SIGN_IN_CHANNEL);

  return new Promise((resolve) => {
    const pollTimer = setInterval(() => {
      if (popup === null || popup.closed) finishSession(null);
    }, POPUP_POLL_INTERVAL_MS);
    channel.onmessage = (event: MessageEvent<string>) => finishSession(event.data);

    function finishSession(redirectUrl: string | null): void {
      clearInterval(pollTimer);
      channel.close();
      popup?.close();
      resolve(redirectUrl);
    }
  });
}

export const authBrowser: AuthBrowser = {
  redirectUrl: location.origin + SIGN_IN_PATH,
  openSession,
};
