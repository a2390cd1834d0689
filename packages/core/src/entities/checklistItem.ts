import { z } from 'zod';
import { limits } from '../limits';
import { baseRow, flag, id, instant, orNull, requiredText } from './fields';

export const checklistItemFields = z.object({
  taskId: id,
  text: requiredText(limits.checklistText),
  done: flag,
  order: z.int32().default(0),
});

export const checklistItemRow = baseRow.extend({
  ...checklistItemFields.shape,
  doneBy: orNull(id),
  doneAt: orNull(instant),
});
export type ChecklistItem = z.infer<typeof checklistItemRow>;
