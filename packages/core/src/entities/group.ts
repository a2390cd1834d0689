import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, id, requiredText } from './fields';

export const groupFields = z.object({
  name: requiredText(limits.groupName),
  memberIds: z.array(id).max(1000).default([]),
});

export const groupIntents = z.object({ addMember: id, removeMember: id });

export const groupRow = baseRow.extend(groupFields.shape);
export type Group = z.infer<typeof groupRow>;
