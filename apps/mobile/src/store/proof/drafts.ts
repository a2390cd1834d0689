import { earlierOf, field, findProofRefusal, type PhotoSource, photoSources } from '@crewlark/core';
import { z } from 'zod';
import type { ProofEntry } from '../replica/outbox';
import { replicaSlice } from '../replica/replicaSlice';
import { folders, keysBelow } from '../storage/keys';
import type { ProofParts } from './parts';

const source = z.enum(photoSources);

// Stored on the device, so every later release has to read this shape.
const proofDraft = z.object({
  taskId: field.id,
  submissionId: field.id,
  photos: z.array(z.object({ fileRef: z.string(), source, takenAt: field.instant })),
  /** Set while the picker is open for `photos[index]`. If set at startup, the app was killed. */
  picking: z.object({ source, index: z.int() }).optional(),
});
export type ProofDraft = z.infer<typeof proofDraft>;

/** Proof that has not been sent. It is stored at every step, since Android may close the app. */
export class Drafts {
  constructor(private readonly parts: ProofParts) {}

  /** The task's draft, or an empty one. */
  async open(taskId: string): Promise<ProofDraft> {
    const stored = (await this.all()).find((draft) => draft.taskId === taskId);
    return stored ?? { taskId, submissionId: this.parts.device.randomId(), photos: [] };
  }

  /** Returns a draft whose picker was open at the last shutdown, if its task still accepts proof. */
  async findInterruptedDraft(): Promise<ProofDraft | undefined> {
    const { store, editor } = this.parts;
    const drafts = await this.all();
    const { rows } = store.getState().replica;
    return drafts.find(
      ({ picking, taskId }) => picking && !findProofRefusal(rows, editor.context(), taskId),
    );
  }

  async save(draft: ProofDraft): Promise<ProofDraft> {
    const { device, prefix } = this.parts;
    const key = `${prefix}${folders.draft}${draft.taskId}/${draft.submissionId}`;
    if (draft.picking || draft.photos.length > 0)
      await device.storage.setItem(key, JSON.stringify(draft));
    else await device.storage.removeItem(key);
    return draft;
  }

  /** Inserts or replaces the photo at `index`. Removes it if `photo` is undefined. */
  async put(
    draft: ProofDraft,
    index: number,
    photo?: { jpeg: Uint8Array<ArrayBuffer>; source: PhotoSource },
  ): Promise<ProofDraft> {
    const { device, editor, prefix } = this.parts;
    const photos = [...draft.photos];
    const [replaced] = photos.splice(index, 1);
    if (photo) {
      const fileRef = `${prefix}${folders.proof}${draft.submissionId}/${device.randomId()}`;
      await device.files.write(fileRef, photo.jpeg);
      photos.splice(index, 0, { fileRef, source: photo.source, takenAt: editor.now() });
    }
    const saved = await this.save({ ...draft, photos });
    if (replaced) await device.files.removeItem(replaced.fileRef);
    return saved;
  }

  /** Moves a draft to the outbox. One library photo makes the whole proof one from the library. */
  async send({ taskId, submissionId, photos }: ProofDraft): Promise<void> {
    const { editor, store, save } = this.parts;
    editor.queueProof(
      {
        taskId,
        source: photos.some((photo) => photo.source === 'library') ? 'library' : 'camera',
        takenAt: photos.map(({ takenAt }) => takenAt).reduce(earlierOf),
        fileRefs: photos.map(({ fileRef }) => fileRef),
      },
      submissionId,
    );
    await save();
    if (store.getState().status.storageFails) return;
    // A draft that stays is harmless: it is tidied away once its proof is through.
    await this.save({ taskId, submissionId, photos: [] }).catch(() => undefined);
  }

  /** Makes a refused proof a draft again, for another try. */
  async reopen({ changeId, proof: { taskId, fileRefs, ...taken } }: ProofEntry): Promise<void> {
    const photos = fileRefs.map((fileRef) => ({ fileRef, ...taken }));
    await this.save({ taskId, submissionId: changeId, photos });
    this.parts.store.dispatch(replicaSlice.actions.dismissed(changeId));
  }

  /** Leaves out any that cannot be read, or that the server has after all. */
  private async all(): Promise<ProofDraft[]> {
    const { device, prefix, store } = this.parts;
    const read = async (key: string): Promise<ProofDraft> =>
      proofDraft.parse(JSON.parse((await device.storage.getItem(key)) ?? ''));
    const keys = await keysBelow(device.storage, prefix + folders.draft).catch(() => []);
    const drafts = await Promise.all(keys.map((key) => read(key).catch(() => [])));
    const { rows } = store.getState().replica;
    return drafts.flat().filter(({ submissionId }) => !rows.get('verification', submissionId));
  }
}
