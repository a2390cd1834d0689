import { type Instant, MINUTE, toInstant } from '@crewlark/core';
import { createContext, use, useSyncExternalStore } from 'react';

const CHECK_EVERY = 5000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), CHECK_EVERY);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Milliseconds by which the server's clock is ahead of the device's. */
export const ClockOffsetContext = createContext(0);

/** Returns the current minute by the server's clock, and re-renders when it changes. */
export function useNow(): Instant {
  const clockOffset = use(ClockOffsetContext);
  const getMinute = (): number => Math.floor((Date.now() + clockOffset) / MINUTE) * MINUTE;
  return toInstant(useSyncExternalStore(subscribe, getMinute));
}
