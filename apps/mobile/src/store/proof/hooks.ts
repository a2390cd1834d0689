import { useEffect, useState } from 'react';
import type { PhotoSize } from '@/services/proof';
import { isProof, type OutboxEntry, type ProofEntry, type RefusedEntry } from '../replica/outbox';
import { useReplica, useWorkspaceState } from '../StoreProvider';
import type { PhotoRef } from './proofs';
import type { UploadProgress } from './uploadsSlice';

export type { PhotoRef, PhotoSize };

const proofOf = <Entry extends OutboxEntry>(
  entries: Entry[],
  taskId: string,
): (Entry & ProofEntry) | undefined =>
  entries.filter(isProof).find(({ proof }) => proof.taskId === taskId);

export const useQueuedProof = (taskId: string): ProofEntry | undefined =>
  useWorkspaceState(({ replica }) => proofOf(replica.outbox, taskId));

export const useRefusedProof = (taskId: string): (RefusedEntry & ProofEntry) | undefined =>
  useWorkspaceState(({ replica }) => proofOf(replica.refused, taskId));

/** Online, a proof that has not been tried yet is about to go. */
export const useUploadProgress = (submissionId: string): UploadProgress =>
  useWorkspaceState(
    ({ uploads, status }) =>
      uploads[submissionId] ?? (status.connection === 'online' ? 0 : 'waiting'),
  );

interface LoadedPhoto {
  uri?: string;
  failed: boolean;
  retry: () => void;
}

/** One that failed to load is tried again when the connection returns. */
export function usePhoto(photo: PhotoRef, size: PhotoSize): LoadedPhoto {
  const { proofs } = useReplica();
  const online = useWorkspaceState(({ status }) => status.connection === 'online');
  const [loaded, setLoaded] = useState<{ name: string; uri?: string }>();
  const [tries, setTries] = useState(0);
  const onServer = 'id' in photo;
  const name = onServer ? photo.id : photo.fileRef;

  useEffect(() => {
    let wanted = true;
    void proofs
      .uriOf(onServer ? { id: name } : { fileRef: name }, size)
      .catch(() => undefined)
      .then((uri) => wanted && setLoaded({ name, uri }));
    return () => void (wanted = false);
  }, [proofs, onServer, name, size, online, tries]);

  const current = loaded?.name === name ? loaded : undefined;
  return {
    uri: current?.uri,
    failed: !!current && !current.uri,
    retry() {
      setLoaded(undefined);
      setTries(tries + 1);
    },
  };
}
