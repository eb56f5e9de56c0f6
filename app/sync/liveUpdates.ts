import type { Schemas } from '@/api/types';
import type { Services, Unsubscribe } from '@/platform/types';

import { getRetryDelay } from './retryLoop';

type VersionEvent = Schemas['FacilityVersionEvent'];

interface LiveUpdateListener {
  onReconnect(): void;
  /** Called for each change, and for every facility when the socket opens. */
  onVersion(event: VersionEvent): void;
}

function parseVersionEvent(text: string): VersionEvent | null {
  try {
    const event = JSON.parse(text) as VersionEvent;
    return typeof event.facilityId === 'string' && Number.isInteger(event.version) ? event : null;
  } catch {
    return null;
  }
}

/** Keeps a WebSocket to `GET /live` open until the returned function is called. */
export function subscribeToLiveUpdates(
  services: Services,
  token: string,
  listener: LiveUpdateListener,
): Unsubscribe {
  const url = `${services.apiUrl.replace(/^http/, 'ws')}/live`;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSubscribed = true;
  let socket = connect();

  function connect(): { close(): void } {
    return services.webSocket.connect(url, token, {
      onOpen() {
        if (isSubscribed && failureCount > 0) listener.onReconnect();
        failureCount = 0;
      },
      onMessage(text) {
        const event = parseVersionEvent(text);
        if (isSubscribed && event) listener.onVersion(event);
      },
      onClose() {
        if (!isSubscribed) return;
        failureCount += 1;
        reconnectTimer = setTimeout(() => {
          socket = connect();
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
