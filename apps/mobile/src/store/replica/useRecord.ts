import { field, mayLackFamily, type RecordEntity, type RecordKey, type Row } from '@crewlark/core';
import { useEffect, useState } from 'react';
import { useRow } from '../hooks';
import { useReplica, useWorkspaceState } from '../StoreProvider';
import type { ReplicaState } from './replicaSlice';

export type Lookup<E extends RecordEntity = RecordEntity> = { retry: () => void } & (
  | { status: 'ready'; row: Row<E> }
  // `gone`: deleted, or not this member's to see.
  | { status: 'loading' | 'offline' | 'gone'; row: undefined }
);

function needsRecall({ rows, copy, recalled }: ReplicaState, { entity, id }: RecordKey): boolean {
  if (recalled.includes(id)) return false;
  const row = rows.get(entity, id);
  if (row) return copy.cursor !== null && mayLackFamily(row, copy.cursor);
  const deletedHere = copy.confirmed.get(entity, id) !== undefined;
  return !deletedHere && field.id.safeParse(id).success;
}

/** A task or request, fetched into the copy with its family where it is too old to be there. */
export function useRecord<E extends RecordEntity>(entity: E, id: string): Lookup<E> {
  const replica = useReplica();
  const row = useRow(entity, id);
  const needed = useWorkspaceState((state) => needsRecall(state.replica, { entity, id }));
  const offline = useWorkspaceState(({ status }) => status.connection === 'offline');
  const [tries, setTries] = useState(0);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!needed || offline) return;
    let current = true;
    replica.recall({ entity, id }).catch(() => current && setFailed(true));
    return () => {
      current = false;
      setFailed(false);
    };
  }, [replica, entity, id, needed, offline, tries]);

  function retry(): void {
    setTries(tries + 1);
    void replica.sync();
  }

  if (row) return { status: 'ready', row, retry };
  if (!needed) return { status: 'gone', row: undefined, retry };
  return { status: offline || failed ? 'offline' : 'loading', row: undefined, retry };
}
