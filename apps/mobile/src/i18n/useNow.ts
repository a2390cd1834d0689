import { type Instant, MINUTE, toInstant } from '@crewlark/core';
import { useSyncExternalStore } from 'react';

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

const thisMinute = (): number => Math.floor(Date.now() / MINUTE) * MINUTE;

/** The current minute. The component renders again when it turns. */
export const useNow = (): Instant => toInstant(useSyncExternalStore(subscribe, thisMinute));
