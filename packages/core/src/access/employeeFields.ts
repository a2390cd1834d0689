import type { TaskFields } from '../entities/task';

/** The fields that an employee may set on a personal task. */
export const personalTaskFields: readonly (keyof TaskFields)[] = [
  'title',
  'description',
  'deadline',
  'priority',
  'repeatRule',
  'repeatEvery',
  'repeatDays',
];

/** Whether a personal task of `memberId` may have `fields`. */
export function hasOnlyPersonalFields(
  memberId: string | null,
  fields: Partial<TaskFields>,
): boolean {
  const { assigneeId = memberId, ...otherFields } = fields;
  const names = Object.keys(otherFields) as (keyof TaskFields)[];
  return assigneeId === memberId && names.every((name) => personalTaskFields.includes(name));
}

/** For an employee, an edit of `assigneeId` alone means "Take it" or "Put back". */
export const isAssigneeOnlyEdit = (fields: Partial<TaskFields>): boolean =>
  Object.keys(fields).length === 1 && fields.assigneeId !== undefined;
