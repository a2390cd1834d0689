import type { Store } from '@reduxjs/toolkit';

export const CATCH_UP_DELAY_MS = 700;

export interface PausableStore<State> extends Store<State> {
  setPaused(isPaused: boolean): void;
}

/**
 * A view of `source`. While it is paused, its state and notifications are debounced by
 * `CATCH_UP_DELAY_MS`. Actions are always dispatched to `source` immediately.
 */
export function createPausableStore<State>(source: Store<State>): PausableStore<State> {
  const listeners = new Set<() => void>();
  let pausedState: State | undefined;
  let catchUpTimer: ReturnType<typeof setTimeout> | undefined;

  function setPaused(isPaused: boolean): void {
    const isStale = pausedState !== undefined && pausedState !== source.getState();
    clearTimeout(catchUpTimer);
    pausedState = isPaused ? source.getState() : undefined;
    if (isStale) listeners.forEach((listener) => listener());
  }

  function scheduleCatchUp(): void {
    clearTimeout(catchUpTimer);
    catchUpTimer = setTimeout(() => setPaused(true), CATCH_UP_DELAY_MS);
  }

  return {
    ...source,
    setPaused,
    getState: () => pausedState ?? source.getState(),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = source.subscribe(() =>
        pausedState === undefined ? listener() : scheduleCatchUp(),
      );
      return () => {
        unsubscribe();
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(catchUpTimer);
      };
    },
  };
}
