import { z } from 'zod';
import { instant, language, requiredText } from '../entities/fields';
import { limits } from '../limits';
import type { VoiceAction } from '../voice/actions';

export const parseCommandBody = z.object({
  transcript: requiredText(limits.transcript),
  language,
  spokenAt: instant.optional(),
});
export type ParseCommandBody = z.infer<typeof parseCommandBody>;

export type ProposedAction = VoiceAction & { allowed: boolean };

export interface ParseCommandReply {
  /** The id of the stored `voiceCommand` row. */
  id: string;
  actions: ProposedAction[];
}

export interface TranscribeReply {
  /** Empty if the recording contains no speech. */
  transcript: string;
}
