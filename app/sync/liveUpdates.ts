import type { Schemas } from '@/api/types';
import type { Services, Unsubscribe } from '@/platform/types';

import { getRetryDelay } from './retryLoop';

type VersionEvent = Schemas['FacilityVersionEvent'];

function parseVersionEvent(text: string): VersionEvent | null {
  try {
    const event = JSON.parse(text) as VersionEvent;
    return typeof event.facilityId === 'string' && Number.isInteger(event.version) ? event : null;
  } catch {
    return null;
  }
}

/**
 * Keeps a WebSocket to `GET /live` open until the returned function is called. The server sends
 * every facility's version when the socket opens, which covers the events missed before.
 */
export function subscribeToLiveUpdates(
  services: Services,
  token: string,
  onVersion: (event: VersionEvent) => void,
): Unsubscribe {
  const url = `${services.apiUrl.replace(/^http/, 'ws')}/live`;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSubscribed = true;
  let socket = openSocket();

  function openSocket(): { close(): void } {
    return services.webSocket.connect(url, token, {
      onOpen() {
        failureCount = 0;
      },
      onMessage(text) {
        const event = parseVersionEvent(text);
        if (isSubscribed && event) onVersion(event);
      },
      onClose() {
        if (!isSubscribed) return;
        failureCount += 1;
        reconnectTimer = setTimeout(() => {
          socket = openSocket();
        }, getRetryDelay(failureCount));
      },
    });
  }

  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
