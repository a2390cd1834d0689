import { z } from 'zod';
import { limits } from '../limits';
import { checklistItemFields } from './checklistItem';
import { baseRow, orNull } from './fields';
import { taskSettings } from './task';

const checklist = z.array(checklistItemFields.shape.text).max(limits.checklistItems).default([]);

export const templateFields = taskSettings.extend({
  /** The time of day, `HH:mm`, at which tasks made from the template are due. */
  dueTime: orNull(z.iso.time({ precision: -1 })),
  checklist,
  subtasks: z.array(taskSettings.extend({ checklist })).max(limits.subtasks).default([]),
});
export type TemplateFields = z.infer<typeof templateFields>;

export const templateRow = baseRow.extend(templateFields.shape);
export type Template = z.infer<typeof templateRow>;
