import type { Unsubscribe } from '../../src/services/Unsubscribe';

export interface Emitter<Value> {
  addListener: (listener: (value: Value) => void) => Unsubscribe;
  emitEvent: (value: Value) => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
