import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, flag, id, instant, orNull, requiredText, text } from './fields';

export const photoSources = ['camera', 'library'] as const;
export type PhotoSource = (typeof photoSources)[number];

export const proofPhotoRow = baseRow.extend({
  taskId: id,
  submissionId: id,
  fileRef: z.string(),
  /** Identifies the picture, so that one sent twice is noticed. */
  digest: z.string(),
  width: z.int(),
  height: z.int(),
  order: z.int(),
  source: z.enum(photoSources),
  takenAt: instant,
  uploadedBy: id,
});
export type ProofPhoto = z.infer<typeof proofPhotoRow>;

/** What a photo check answers. */
export const photoVerdict = z.object({
  verdict: z.enum(['pass', 'fail', 'unsure']),
  confidence: z.number().min(0).max(1),
  reason: requiredText(limits.comment),
});
export type PhotoVerdict = z.infer<typeof photoVerdict>;

/** One submission of proof: its check and its decision. Its id is the submission's. */
export const verificationRow = baseRow.extend({
  taskId: id,
  submissionId: id,
  submittedBy: id,
  submittedAt: instant,
  onTime: orNull(z.boolean()),
  /** One of the photos was sent as proof before. */
  reusedPhoto: flag,
  /** `unavailable`: the server has no model to ask. */
  checkState: z.enum(['pending', 'checked', 'failed', 'unavailable']),
  verdict: orNull(photoVerdict.shape.verdict),
  confidence: orNull(photoVerdict.shape.confidence),
  reason: orNull(photoVerdict.shape.reason),
  model: orNull(z.string()),
  reviewerId: orNull(id),
  finalDecision: orNull(z.enum(['approved', 'rejected'])),
  autoApproved: flag,
  decidedAt: orNull(instant),
  comment: orNull(text(limits.comment)),
});
export type Verification = z.infer<typeof verificationRow>;
