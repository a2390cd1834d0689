import type { Member } from '../entities/member';
import type { Shift } from '../entities/shift';
import type { TaskFields } from '../entities/task';
import type { Workspace } from '../entities/workspace';
import { dayOffOn } from '../rota/presence';
import type { Rows } from '../rows/rows';
import { shiftsDuring } from '../rules/shifts/times';
import { type Instant, laterOf } from '../time/instants';
import { dayDeadline, dayOf, dayStart, isDayOnly } from '../time/zoned';

/** Someone who could be given a task. */
export interface Candidate {
  member: Member;
  inGroup: boolean;
  openTasks: number;
  /** Their shift on the day that the task is due. */
  shift: Shift | undefined;
  /** That shift takes in the deadline. Any shift does where the deadline is a day alone. */
  onShift: boolean;
  dayOff: boolean;
}

const bySuitability = (a: Candidate, b: Candidate): number =>
  Number(b.inGroup) - Number(a.inGroup) ||
  Number(a.dayOff) - Number(b.dayOff) ||
  Number(b.onShift) - Number(a.onShift) ||
  Number(!a.shift) - Number(!b.shift) ||
  a.member.displayName.localeCompare(b.member.displayName);

/**
 * The team, with the task's group first and, within that, those who work when it is due. A task
 * that is late or has no deadline counts as due now.
 */
export function candidatesFor(
  rows: Rows,
  { deadline, groupId }: Partial<Pick<TaskFields, 'deadline' | 'groupId'>>,
  { workspace, now }: { workspace: Workspace; now: Instant },
): Candidate[] {
  const zone = workspace.timezone;
  const dueAt = laterOf(deadline ?? now, now);
  const day = dayOf(dueAt, zone);
  const anyHour = isDayOnly(dueAt, zone);
  const shifts = shiftsDuring(rows, {
    startAt: laterOf(dayStart(day, zone), now),
    endAt: dayDeadline(day, zone),
  });
  const groupMemberIds = rows.get('group', groupId)?.memberIds ?? [];

  return rows
    .list('members', workspace.id)
    .filter((member) => member.active)
    .map((member) => {
      const own = shifts.filter((shift) => shift.memberId === member.id);
      const covering = own.find(
        ({ startAt, endAt }) => anyHour || (startAt <= dueAt && dueAt <= endAt),
      );
      return {
        member,
        inGroup: groupMemberIds.includes(member.id),
        openTasks: rows.list('openMemberTasks', member.id).length,
        shift: covering ?? own[0],
        onShift: covering !== undefined,
        dayOff: dayOffOn(rows, member.id, day) !== undefined,
      };
    })
    .sort(bySuitability);
}
