import { limits, type PhotoSource } from '@crewlark/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { pickPhotos, recoverPicked } from '@/platform/pickPhotos';
import { toJpeg } from '@/platform/toJpeg';
import { type ProofDraft, useReplica } from '@/store';

type CaptureError = 'interrupted' | 'unopened' | 'unreadable' | 'unsaved';
type PickerRequest = NonNullable<ProofDraft['picking']>;

interface DraftEditor {
  /** Undefined until loaded from storage. */
  draft?: ProofDraft;
  /** True while a photo is being converted or saved. */
  busy: boolean;
  error?: CaptureError;
  /** Opens the picker and stores the result at `index`, replacing any photo there. */
  pickPhoto: (source: PhotoSource, index: number) => Promise<void>;
  removePhoto: (index: number) => Promise<void>;
}

/** Edits the task's persisted draft, and recovers a picker result after a process restart. */
export function useDraft(taskId: string): DraftEditor {
  const { drafts } = useReplica().proofs;
  const [draft, setDraft] = useState<ProofDraft>();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<CaptureError>();

  async function updateDraft(update: () => Promise<ProofDraft>): Promise<void> {
    setBusy(true);
    await update().then(setDraft, () => setError('unsaved'));
    setBusy(false);
  }

  const importPhotos = (
    initialDraft: ProofDraft,
    { source, index }: PickerRequest,
    uris: string[],
  ): Promise<void> =>
    updateDraft(async () => {
      let currentDraft: ProofDraft = { ...initialDraft, picking: undefined };
      let nextIndex = index;
      for (const uri of uris.slice(0, limits.photosPerProof - index)) {
        const jpeg = await toJpeg(uri).catch(() => setError('unreadable'));
        if (!jpeg) continue;
        currentDraft = await drafts.put(currentDraft, nextIndex++, { jpeg, source });
        setDraft(currentDraft);
      }
      return drafts.save(currentDraft);
    });

  const resumeDraft = useEffectEvent(async (storedDraft: ProofDraft) => {
    setDraft(storedDraft);
    if (!storedDraft.picking) return;
    const uris = await recoverPicked().catch(() => []);
    if (uris.length === 0) setError('interrupted');
    await importPhotos(storedDraft, storedDraft.picking, uris);
  });
  useEffect(
    () => void drafts.open(taskId).then((storedDraft) => resumeDraft(storedDraft)),
    [drafts, taskId],
  );

  async function pickPhoto(source: PhotoSource, index: number): Promise<void> {
    if (!draft || busy) return;
    setError(undefined);
    const picking = { source, index };
    const savedDraft = await drafts.save({ ...draft, picking }).catch(() => setError('unsaved'));
    if (!savedDraft) return;
    const selectionLimit = draft.photos[index] ? 1 : limits.photosPerProof - index;
    const uris = await pickPhotos(source, selectionLimit).catch(() =>
      setError(source === 'camera' ? 'unopened' : 'unreadable'),
    );
    await importPhotos(draft, picking, uris ?? []);
  }

  async function removePhoto(index: number): Promise<void> {
    if (draft && !busy) await updateDraft(() => drafts.put(draft, index));
  }

  return { draft, busy, error, pickPhoto, removePhoto };
}
