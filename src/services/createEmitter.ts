import type { Unsubscribe } from './Unsubscribe';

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

/** Holds events while there is no listener, and delivers them to the next one. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const pendingValues: Value[] = [];
  let currentListener: ((value: Value) => void) | undefined;
  return {
    addListener: (listener) => {
      currentListener = listener;
      pendingValues.splice(0).forEach((value) => listener(value));
      return () => {
        // Android can mount the next activity before it unmounts the previous one.
        if (currentListener === listener) {
          currentListener = undefined;
        }
      };
    },
    emitEvent: (value) => (currentListener ? currentListener(value) : pendingValues.push(value)),
  };
}
