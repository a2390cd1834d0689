import { z } from 'zod';
import { limits } from '../limits';
import type { StoredAction } from '../voice/storedActions';
import { baseRow, id, requiredText } from './fields';

const voiceStatus = z.enum(['proposed', 'confirmed', 'cancelled', 'failed']);
export type VoiceStatus = z.infer<typeof voiceStatus>;

export const voiceCommandFields = z.object({ status: voiceStatus.default('proposed') });

export const voiceCommandIntents = z.object({
  /** Sets the final status of `actions[index]`. Refused unless that action is still proposed. */
  resolveAction: z.object({
    index: z.int().min(0),
    status: voiceStatus.exclude(['proposed']),
    /** The row that a confirmed action created or changed. */
    rowId: id.optional(),
  }),
});

export const voiceCommandRow = baseRow.extend({
  ...voiceCommandFields.shape,
  memberId: id,
  transcript: requiredText(limits.transcript),
  actions: z.array(z.custom<StoredAction>()),
});
export type VoiceCommand = z.infer<typeof voiceCommandRow>;
