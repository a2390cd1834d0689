import { type Instant, laterOf, toInstant } from '@crewlark/core';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { POINTS_SEEN_KEY, seatPrefix } from '../storage/keys';
import { useClient, useReplica, useWorkspaceState } from '../StoreProvider';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppInBackground = (): boolean => AppState.currentState === 'background';

/**
 * Calls `onEarned` with the net amount of the user's new entries, if it is positive: once per
 * device, and only in the foreground. It reads only server-confirmed rows, so an undone or refused
 * completion never counts.
 */
export function useOnPointsEarned(onEarned: (amount: number) => void): void {
  const { storage } = useClient().device;
  const { seat } = useReplica();
  const entries = useWorkspaceState(({ replica }) => replica.copy.confirmed.all('pointsEntry'));
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const reportAmount = useEffectEvent(onEarned);
  const storageKey = seatPrefix(seat) + POINTS_SEEN_KEY;
  // Null after a new sign-in, whose existing entries count as seen.
  const seenUntilRef = useRef<Instant | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void storage
      .getItem(storageKey)
      .catch(() => null)
      .then((storedValue) => {
        seenUntilRef.current = storedValue;
        setIsRestored(true);
      });
  }, [storage, storageKey]);

  useEffect(() => {
    if (!isRestored || isInBackground) return;
    const seenUntil = seenUntilRef.current;
    const newEntries = entries.filter(
      ({ memberId, createdAt }) => memberId === seat.memberId && createdAt > (seenUntil ?? ''),
    );
    if (seenUntil && newEntries.length === 0) return;

    seenUntilRef.current = newEntries
      .map(({ createdAt }) => createdAt)
      .reduce(laterOf, toInstant(0));
    // If the write fails, the only effect is that these points are reported again after a restart.
    storage.setItem(storageKey, seenUntilRef.current).catch(() => undefined);

    const netAmount = newEntries.reduce((sum, { amount }) => sum + amount, 0);
    if (seenUntil && netAmount > 0) reportAmount(netAmount);
  }, [entries, isRestored, isInBackground, seat.memberId, storage, storageKey]);
}
