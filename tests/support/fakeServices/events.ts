import type { AppStateService, LinkService, NetworkService, Unsubscribe } from '@/platform/types';

interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
}

export interface FakeNetwork extends NetworkService {
  /** Changes what NetInfo reports; it does not block requests. */
  setConnected(isConnected: boolean): void;
}

export interface FakeAppState extends AppStateService {
  setActive(isActive: boolean): void;
}

export interface FakeLinks extends LinkService {
  emitUrl(url: string): void;
}

function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

export function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    setConnected(value) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}

export function createFakeAppState(): FakeAppState {
  const { subscribe, emit } = createEmitter<boolean>();
  return { subscribe, setActive: emit };
}

export function createFakeLinks(): FakeLinks {
  const { subscribe, emit } = createEmitter<string>();
  return { subscribe, emitUrl: emit, getInitialUrl: async () => null };
}
