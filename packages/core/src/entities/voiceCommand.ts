import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, id, requiredText } from './fields';

export const voiceCommandFields = z.object({
  status: z.enum(['proposed', 'confirmed', 'cancelled', 'failed']).default('proposed'),
});

export const voiceCommandRow = baseRow.extend({
  ...voiceCommandFields.shape,
  memberId: id,
  transcript: requiredText(limits.transcript),
  actions: z.array(z.unknown()),
});
export type VoiceCommand = z.infer<typeof voiceCommandRow>;
