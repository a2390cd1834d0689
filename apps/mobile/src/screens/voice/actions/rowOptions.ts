import { byDeadline, byStart, clip, isOpen, type Snapshot } from '@crewlark/core';
import type { MemberNames } from '@/components/people/members';
import { shiftWhen } from '@/components/shifts/wording';
import type { Option } from '@/components/ui';
import { type Format, joinDetails } from '@/i18n';

const HINT_MAX_LENGTH = 60;

/** The action fields that hold the id of a row. */
export const idFields = [
  'taskId',
  'requestId',
  'shiftId',
  'groupId',
  'assigneeId',
  'memberId',
] as const;
export type IdField = (typeof idFields)[number];

const compareLabels = (a: Option<string>, b: Option<string>): number =>
  a.label.localeCompare(b.label);

/** The rows that `fieldName` can refer to, limited to `choiceIds` if given. */
export function getRowOptions(
  rows: Snapshot,
  { fieldName, choiceIds }: { fieldName: IdField; choiceIds?: string[] },
  { format, names }: { format: Format; names: MemberNames },
): Option<string>[] {
  const isChoice = ({ id }: { id: string }): boolean => choiceIds?.includes(id) ?? true;
  switch (fieldName) {
    case 'taskId':
      return rows
        .all('task')
        .filter((task) => isOpen(task) && isChoice(task))
        .sort(byDeadline)
        .map(({ id, title, assigneeId, deadline }) => ({
          value: id,
          label: title,
          hint: joinDetails(names.short(assigneeId), deadline && format.deadline(deadline)),
        }));
    case 'requestId':
      return rows
        .all('clientRequest')
        .filter((request) => isOpen(request) && isChoice(request))
        .map(({ id, clientName, description, dueAt }) => ({
          value: id,
          label: clientName,
          hint: joinDetails(clip(description, HINT_MAX_LENGTH), dueAt && format.deadline(dueAt)),
        }))
        .sort(compareLabels);
    case 'shiftId':
      return rows
        .all('shift')
        .filter((shift) => shift.status !== 'done' && isChoice(shift))
        .sort(byStart)
        .map((shift) => ({
          value: shift.id,
          label: shiftWhen(format, shift),
          hint: names.full(shift.memberId),
        }));
    case 'groupId':
      return rows
        .all('group')
        .filter(isChoice)
        .map(({ id, name }) => ({ value: id, label: name }))
        .sort(compareLabels);
    case 'assigneeId':
    case 'memberId':
      return rows
        .all('member')
        .filter((member) => member.active && isChoice(member))
        .map(({ id, displayName }) => ({ value: id, label: displayName }))
        .sort(compareLabels);
  }
}
