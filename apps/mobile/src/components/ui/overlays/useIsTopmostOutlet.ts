import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

let outletIds: string[] = [];
const listeners = new Set<() => void>();

function setOutletIds(ids: string[]): void {
  outletIds = ids;
  listeners.forEach((notify) => notify());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Registers a toast outlet, and returns whether it is the most recently mounted one. */
export function useIsTopmostOutlet(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    setOutletIds([...outletIds, id]);
    return () => setOutletIds(outletIds.filter((otherId) => otherId !== id));
  }, [id]);
  return useSyncExternalStore(subscribe, () => outletIds.at(-1) === id);
}
