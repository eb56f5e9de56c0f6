import type { ImageService, WebSocketService } from '@/platform/types';
import { attachHandlers } from '@/platform/webSocket';

import { API_PATH, AUTHORIZATION_COOKIE } from './protocol';

/** The preview server converts this cookie to the `Authorization` header. */
function setAuthorizationCookie(authorization: string): void {
  const value = encodeURIComponent(authorization);
  document.cookie = `${AUTHORIZATION_COOKIE}=${value}; Path=${API_PATH}; SameSite=Strict`;
}

export const getAuthorizedSource: ImageService['getAuthorizedSource'] = ({ uri, headers }) => {
  setAuthorizationCookie(new Headers(headers).get('Authorization') ?? '');
  return { uri };
};

export const webSocket: WebSocketService = {
  connect(url, token, handlers) {
    setAuthorizationCookie(`Bearer ${token}`);
    return attachHandlers(new WebSocket(url), handlers);
  },
};
