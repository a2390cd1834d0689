import type { DayOff } from '../entities/dayOff';
import type { Member } from '../entities/member';
import type { Shift } from '../entities/shift';
import type { Task } from '../entities/task';
import { includesDay } from '../rota/presence';
import { groupBy } from '../rows/groupBy';
import { isWorked } from '../rules/shifts/state';
import { byStart } from '../rules/shifts/times';
import { awaitsWork } from '../rules/tasks/state';
import { compareText } from '../text/compare';
import { type Day, plusDays } from '../time/days';
import type { Instant } from '../time/instants';
import { dayStart } from '../time/zoned';
import { byWorkLeft } from './ownWork';

/** In the order in which people are listed. */
const attendances = ['working', 'expected', 'finished', 'noShift', 'dayOff'] as const;
export type Attendance = (typeof attendances)[number];

export interface MemberDay {
  memberId: string;
  attendance: Attendance;
  shifts: Shift[];
  /** Work left first. */
  tasks: Task[];
  /** How many of them are done or in review. */
  finished: number;
  /** The task in progress that was started last. */
  current: Task | undefined;
}

export interface TeamDay {
  people: MemberDay[];
  unassigned: Task[];
}

interface Tables {
  members: readonly Member[];
  tasks: readonly Task[];
  shifts: readonly Shift[];
  daysOff: readonly DayOff[];
}

function attendanceOf(shifts: Shift[], isOff: boolean, now: Instant): Attendance {
  const next = shifts.find(({ endAt }) => endAt > now);
  if (next) return next.startAt <= now ? 'working' : 'expected';
  if (shifts.length > 0) return 'finished';
  return isOff ? 'dayOff' : 'noShift';
}

const byAttendance = (a: MemberDay, b: MemberDay): number =>
  attendances.indexOf(a.attendance) - attendances.indexOf(b.attendance) ||
  Number(a.tasks.length === 0) - Number(b.tasks.length === 0);

/**
 * Each member's day: what is due or was finished on it. Today also holds what is late, under way
 * or without a deadline, and a night shift that is still running.
 */
export function teamDay(
  { members, tasks, shifts, daysOff }: Tables,
  { day, zone, now }: { day: Day; zone: string; now: Instant },
): TeamDay {
  const [from, until] = [dayStart(day, zone), dayStart(plusDays(day, 1), zone)];
  const isOnDay = (at: Instant | null): boolean => at !== null && from <= at && at < until;
  const isToday = isOnDay(now);
  const isInHand = (task: Task): boolean =>
    awaitsWork(task) && (task.status !== 'todo' || (task.deadline ?? '') < from);

  const work = tasks
    .filter(
      (task) =>
        task.status !== 'cancelled' &&
        (isOnDay(task.deadline) || isOnDay(task.finishedAt) || (isToday && isInHand(task))),
    )
    .sort(byWorkLeft);
  const tasksOf = groupBy(work, (task) => task.assigneeId);
  const worked = shifts
    .filter(({ startAt, endAt }) => isOnDay(startAt) || (isToday && startAt < now && now < endAt))
    .filter(isWorked)
    .sort(byStart);
  const away = daysOff.filter((dayOff) => dayOff.status === 'approved' && includesDay(dayOff, day));

  const people = members.map(({ id }): MemberDay => {
    const own = tasksOf.get(id) ?? [];
    const ownShifts = worked.filter(({ memberId }) => memberId === id);
    const isOff = away.some(({ memberId }) => memberId === id);
    return {
      memberId: id,
      attendance: attendanceOf(ownShifts, isOff, now),
      shifts: ownShifts,
      tasks: own,
      finished: own.filter((task) => !awaitsWork(task)).length,
      current: own
        .filter(({ status }) => status === 'in_progress')
        .sort((a, b) => compareText(b.startedAt ?? '', a.startedAt ?? ''))[0],
    };
  });
  return {
    people: people.sort(byAttendance),
    unassigned: work.filter((task) => !task.assigneeId && awaitsWork(task)),
  };
}
