import { limits, type PhotoSource } from '@crewlark/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { pickPhotos, recoverPicked } from '@/platform/pickPhotos';
import { toJpeg } from '@/platform/toJpeg';
import { type ProofDraft, useReplica } from '@/store';

type Mishap = 'interrupted' | 'unopened' | 'unreadable' | 'unsaved';
type Picking = NonNullable<ProofDraft['picking']>;

interface DraftEditor {
  /** Undefined until it has been read. */
  draft?: ProofDraft;
  /** A picture is being made ready. */
  busy: boolean;
  mishap?: Mishap;
  /** Fills a place, which is a retake where it holds a photo. */
  pick: (source: PhotoSource, place: number) => Promise<void>;
  remove: (place: number) => Promise<void>;
}

/** The photos taken for a task so far. It takes up where a restart interrupted. */
export function useDraft(taskId: string): DraftEditor {
  const { drafts } = useReplica().proofs;
  const [draft, setDraft] = useState<ProofDraft>();
  const [busy, setBusy] = useState(false);
  const [mishap, setMishap] = useState<Mishap>();

  async function change(work: () => Promise<ProofDraft>): Promise<void> {
    setBusy(true);
    await work().then(setDraft, () => setMishap('unsaved'));
    setBusy(false);
  }

  const takeIn = (from: ProofDraft, { source, place }: Picking, uris: string[]): Promise<void> =>
    change(async () => {
      let current: ProofDraft = { ...from, picking: undefined };
      let next = place;
      for (const uri of uris.slice(0, limits.photosPerProof - place)) {
        const jpeg = await toJpeg(uri).catch(() => setMishap('unreadable'));
        if (!jpeg) continue;
        current = await drafts.put(current, next++, { jpeg, source });
        setDraft(current);
      }
      return drafts.save(current);
    });

  const resume = useEffectEvent(async (stored: ProofDraft) => {
    setDraft(stored);
    if (!stored.picking) return;
    const uris = await recoverPicked().catch(() => []);
    if (uris.length === 0) setMishap('interrupted');
    await takeIn(stored, stored.picking, uris);
  });
  useEffect(() => void drafts.open(taskId).then((stored) => resume(stored)), [drafts, taskId]);

  async function pick(source: PhotoSource, place: number): Promise<void> {
    if (!draft || busy) return;
    setMishap(undefined);
    const picking = { source, place };
    const noted = await drafts.save({ ...draft, picking }).catch(() => setMishap('unsaved'));
    if (!noted) return;
    const room = draft.photos[place] ? 1 : limits.photosPerProof - place;
    const uris = await pickPhotos(source, room).catch(() =>
      setMishap(source === 'camera' ? 'unopened' : 'unreadable'),
    );
    await takeIn(draft, picking, uris ?? []);
  }

  async function remove(place: number): Promise<void> {
    if (draft && !busy) await change(() => drafts.put(draft, place));
  }

  return { draft, busy, mishap, pick, remove };
}
