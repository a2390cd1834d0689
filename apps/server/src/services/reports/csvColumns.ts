import {
  dayOf,
  formatWithOffset,
  HOUR,
  type Instant,
  isOverdue,
  shiftLength,
} from '@crewlark/core';
import type {
  MemberColumns,
  PointsExportRow,
  ShiftExportRow,
  TaskExportRow,
} from '../../db/reports/exportRows';
import type { CsvLabels } from './csvLabels';

export interface CsvContext {
  labels: CsvLabels;
  timezone: string;
  now: Instant;
}

export type CsvColumn<Row> = [header: string, getValue: (row: Row) => string | number | null];

const getPersonName = (row: MemberColumns, labels: CsvLabels): string | null =>
  row.memberId && (row.memberName ?? labels.formerMember);

function getTimingLabel(task: TaskExportRow, { labels, now }: CsvContext): string | null {
  if (isOverdue(task, now)) return labels.timings.overdue;
  if (!task.finishedAt) return null;
  if (task.onTime === null) return labels.timings.no_deadline;
  return task.onTime ? labels.timings.on_time : labels.timings.late;
}

export function getTaskColumns(context: CsvContext): CsvColumn<TaskExportRow>[] {
  const { labels, timezone } = context;
  const { headers } = labels;
  return [
    [headers.date, (task) => dayOf(task.reportedAt, timezone)],
    [headers.task, (task) => task.title],
    [headers.person, (task) => getPersonName(task, labels)],
    [headers.group, (task) => task.groupName],
    [headers.client, (task) => task.clientName],
    [headers.status, (task) => labels.taskStatuses[task.status]],
    [headers.timing, (task) => getTimingLabel(task, context)],
    [headers.deadline, (task) => task.deadline && formatWithOffset(task.deadline, timezone)],
    [headers.finished, (task) => task.finishedAt && formatWithOffset(task.finishedAt, timezone)],
    [headers.postponements, (task) => task.postponeCount],
    [headers.rejections, (task) => task.rejectionCount],
  ];
}

export function getShiftColumns({ labels, timezone }: CsvContext): CsvColumn<ShiftExportRow>[] {
  const { headers } = labels;
  return [
    [headers.date, (shift) => dayOf(shift.startAt, timezone)],
    [headers.person, (shift) => getPersonName(shift, labels)],
    [headers.group, (shift) => shift.groupName],
    [headers.start, (shift) => formatWithOffset(shift.startAt, timezone)],
    [headers.end, (shift) => formatWithOffset(shift.endAt, timezone)],
    [headers.hours, (shift) => shiftLength(shift) / HOUR],
    [headers.status, (shift) => labels.shiftStatuses[shift.status]],
    [headers.note, (shift) => shift.note],
  ];
}

export function getPointsColumns({ labels, timezone }: CsvContext): CsvColumn<PointsExportRow>[] {
  const { headers } = labels;
  return [
    [headers.date, (entry) => dayOf(entry.createdAt, timezone)],
    [headers.person, (entry) => getPersonName(entry, labels)],
    [headers.points, (entry) => entry.amount],
    [headers.type, (entry) => (entry.kind === 'award' ? labels.award : labels.timings[entry.kind])],
    [headers.reason, (entry) => entry.reason],
    [headers.time, (entry) => formatWithOffset(entry.createdAt, timezone)],
  ];
}
