import { randomUUID } from 'node:crypto';
import {
  earlierOf,
  type Instant,
  photosOf,
  type PhotoSource,
  type ProofPhoto,
  submitProof,
  type SubmittedPhoto,
} from '@crewlark/core';
import { unmarkLoose } from '../../db/proof/photos';
import { preparePhoto } from '../../photos/preparePhoto';
import type { Runtime } from '../../runtime';
import { type Actor, type RuleToRun, tryRule, writing } from '../sync/writing';
import { removeLoosePhotos, saveLoosePhotos } from './files';

interface Upload {
  taskId: string;
  submissionId: string;
  files: Buffer[];
  source: PhotoSource;
  takenAt?: Instant;
  submittedAt?: Instant;
}

/** Stores the photos and moves their task to review. A repeat gives the photos of the first time. */
export async function acceptProof(
  runtime: Runtime,
  actor: Required<Actor>,
  upload: Upload,
): Promise<ProofPhoto[]> {
  const now = runtime.clock();
  const { taskId, submissionId, source, submittedAt = now, takenAt = submittedAt } = upload;
  const submission = { taskId, submissionId, submittedAt, canCheck: !!runtime.photoVerifier };
  const submit =
    (photos: SubmittedPhoto[]): RuleToRun<ProofPhoto[]> =>
    (tx) =>
      photosOf(tx, submitProof(tx, { ...submission, photos }));

  // A refusal or a repeat is known before any image work.
  const sentBefore = await tryRule(runtime, actor, submit([]));
  if (sentBefore.length > 0) return sentBefore;

  const photos = (await Promise.all(upload.files.map(preparePhoto))).map((prepared) => {
    const id = randomUUID();
    return {
      ...prepared,
      id,
      fileRef: id,
      workspaceId: actor.workspaceId,
      source,
      takenAt: earlierOf(takenAt, now),
    };
  });
  try {
    await saveLoosePhotos(runtime, photos);
    return await writing(runtime, async (writer) => {
      const accepted = await writer.run(actor, submit(photos));
      await unmarkLoose(writer.db, accepted);
      return accepted;
    });
  } catch (error) {
    // The phone tries again and again, and must not be locked out once the fault is mended.
    await runtime.rateLimits.refund('uploadsByMember', actor.memberId);
    throw error;
  } finally {
    await removeLoosePhotos(runtime, photos);
  }
}
