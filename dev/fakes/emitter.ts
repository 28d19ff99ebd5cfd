import type { Unsubscribe } from '@portside/core';

export interface Emitter<Value = void> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}
