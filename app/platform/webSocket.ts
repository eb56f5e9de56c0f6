import type { WebSocketHandlers, WebSocketService } from './types';

/** React Native's constructor takes a third argument that the DOM types lack. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket;

export function attachHandlers(socket: WebSocket, handlers: WebSocketHandlers): { close(): void } {
  let isCloseRequested = false;
  // Android ignores `close()` on a socket that is still connecting.
  socket.onopen = () => (isCloseRequested ? socket.close() : handlers.onOpen());
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();

  return {
    close() {
      isCloseRequested = true;
      socket.close();
    },
  };
}

export const webSocket: WebSocketService = {
  connect(url, token, handlers) {
    const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
    const headers = { Authorization: `Bearer ${token}` };
    return attachHandlers(new NativeWebSocket(url, [], { headers }), handlers);
  },
};
