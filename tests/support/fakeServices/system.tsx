import { createHash, randomUUID } from 'node:crypto';

import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import WebSocket from 'ws';

import type * as platform from '@/platform/types';

export interface FakeClock extends platform.Clock {
  /** Stops the clock at `time`. Until then it follows the system clock. */
  setTime(time: Date | string): void;
  advanceTime(milliseconds: number): void;
}

export interface FakeHaptics extends platform.HapticsService {
  patterns: platform.HapticPattern[];
}

export interface FakeKeepAwake extends platform.KeepAwakeService {
  isActive(): boolean;
}

export interface FakePdf extends platform.PdfService {
  sharedFiles: { html: string; fileName: string }[];
}

export function createFakeClock(): FakeClock {
  let fixedTime: number | null = null;
  const now = (): Date => new Date(fixedTime ?? Date.now());
  return {
    now,
    setTime(time) {
      fixedTime = new Date(time).getTime();
    },
    advanceTime(milliseconds) {
      fixedTime = now().getTime() + milliseconds;
    },
  };
}

export function createNodeCrypto(): platform.CryptoService {
  return {
    createUuid: () => randomUUID(),
    computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
  };
}

export function createMemoryStore(): platform.KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createNodeWebSocket(): platform.WebSocketService {
  return {
    connect(url, token, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
      socket.on('open', onOpen);
      socket.on('message', (data) => onMessage(data.toString()));
      socket.on('close', () => onClose());
      // `close` follows every error, and an error without a listener would be thrown.
      socket.on('error', () => undefined);
      return { close: () => socket.terminate() };
    },
  };
}

export function createFakeHaptics(): FakeHaptics {
  const patterns: platform.HapticPattern[] = [];
  return { patterns, play: (pattern) => void patterns.push(pattern) };
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let activeCount = 0;
  return {
    activate() {
      activeCount += 1;
      return () => {
        activeCount -= 1;
      };
    },
    isActive: () => activeCount > 0,
  };
}

export function createFakePdf(): FakePdf {
  const sharedFiles: FakePdf['sharedFiles'] = [];
  return {
    sharedFiles,
    sharePdf: async (html, fileName) => void sharedFiles.push({ html, fileName }),
  };
}

/** A test picks a date by entering `YYYY-MM-DD`. */
export function FakeDatePicker({ date, onPick }: platform.DatePickerProps): ReactElement {
  return <TextInput accessibilityLabel="Date picker" defaultValue={date} onChangeText={onPick} />;
}
