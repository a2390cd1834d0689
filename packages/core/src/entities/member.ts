import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, id, language, orNull, requiredText, text } from './fields';
import { noticeKinds } from './notice';

export const roles = ['owner', 'manager', 'employee'] as const;
export type Role = (typeof roles)[number];

export const memberFields = z.object({
  displayName: requiredText(limits.displayName),
  role: z.enum(roles),
  active: z.boolean().default(true),
  pushToken: orNull(text(500)),
  /** The language of the mail that this member gets. */
  language: language.default('en'),
  mutedNotices: z.array(z.enum(noticeKinds)).max(noticeKinds.length).default([]),
  mailNotices: z.boolean().default(true),
});

export const memberRow = baseRow.extend({
  ...memberFields.shape,
  /** Null once the account is deleted: the row stays, nameless, for history to point at. */
  userId: id.nullable(),
  points: z.int().default(0),
});
export type Member = z.infer<typeof memberRow>;
