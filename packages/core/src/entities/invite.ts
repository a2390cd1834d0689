import { z } from 'zod';
import { baseRow, id, instant, orNull } from './fields';

export const inviteRoles = ['manager', 'employee'] as const;

export const inviteRow = baseRow.extend({
  code: z.string().length(8),
  role: z.enum(inviteRoles),
  expiresAt: instant,
  usedBy: orNull(id),
});
export type Invite = z.infer<typeof inviteRow>;
