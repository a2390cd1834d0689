import type { Group, Rota, Shift, ShiftStatus } from '@crewlark/core';
import { endsNextDay } from '@/components/shifts/wording';
import type { Format } from '@/i18n';

export interface PrintShift {
  times: string;
  isOvernight: boolean;
  status: ShiftStatus;
  /** The group name and the footnote marker. */
  detail: string;
}

export interface PrintCell {
  shifts: PrintShift[];
  isDayOff: boolean;
}

export interface PrintRow {
  name: string;
  hours: string;
  cells: PrintCell[];
}

/** The text of the printed week, unescaped. */
export interface PrintTable {
  rows: PrintRow[];
  /** Each distinct note with its marker. Notes are too long for a cell. */
  footnotes: string[];
}

export interface PrintContext {
  format: Format;
  groups: readonly Group[];
  getMemberName: (memberId: string) => string;
}

export function buildPrintTable(
  rota: Rota,
  { format, groups, getMemberName }: PrintContext,
): PrintTable {
  const shifts = rota.lines.flatMap(({ cells }) => cells.flatMap((cell) => cell.shifts));
  const notes = [...new Set(shifts.flatMap(({ note }) => note || []))];
  const getMarker = (note: string): string => `[${notes.indexOf(note) + 1}]`;

  const formatShift = (shift: Shift): PrintShift => ({
    times: `${format.shortTime(shift.startAt)}–${format.shortTime(shift.endAt)}`,
    isOvernight: endsNextDay(format, shift),
    status: shift.status,
    // The marker comes first, so that truncating a long group name keeps it.
    detail: [
      shift.note && getMarker(shift.note),
      groups.find(({ id }) => id === shift.groupId)?.name,
    ]
      .filter(Boolean)
      .join(' '),
  });

  return {
    rows: rota.lines.map(({ memberId, worked, cells }) => ({
      name: getMemberName(memberId),
      hours: format.hours(worked),
      cells: cells.map((cell) => ({
        shifts: cell.shifts.map(formatShift),
        isDayOff: cell.dayOff === 'approved',
      })),
    })),
    footnotes: notes.map((note) => `${getMarker(note)} ${note}`),
  };
}

export const listPrintShifts = ({ rows }: PrintTable): PrintShift[] =>
  rows.flatMap(({ cells }) => cells.flatMap((cell) => cell.shifts));
