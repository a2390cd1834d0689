import type { Entity, Row } from '../entities/registry';
import { DAY, type Instant, plusTime } from '../time/instants';
import type { Put } from './rows';
import type { Snapshot } from './snapshot';

/** How far back a device's copy reaches, so that it does not grow with a team's age. */
export interface Window {
  /** For closed tasks and requests, notices, voice commands and expired invites. */
  closedSince: Instant;
  /** For shifts, days off and points entries. */
  rotaSince: Instant;
}

export const windowAt = (now: Instant): Window => ({
  closedSince: plusTime(now, -30 * DAY),
  rotaSince: plusTime(now, -35 * DAY),
});

/** Whether a device that holds this task or request may lack some of its family. */
export const mayLackFamily = (row: Row<'task' | 'clientRequest'>, now: Instant): boolean =>
  row.closedAt !== null && row.createdAt < windowAt(now).closedSince;

/** Removals for the rows that a first pull at `now` would not bring. */
export function agedOut(rows: Snapshot, now: Instant): Put[] {
  const { closedSince, rotaSince } = windowAt(now);
  const isRecent = (row?: { closedAt: Instant | null }): boolean =>
    row !== undefined && (row.closedAt === null || row.closedAt >= closedSince);
  const keepsTask = (task?: Row<'task'>): boolean =>
    isRecent(task) ||
    isRecent(rows.get('task', task?.parentTaskId)) ||
    rows.get('clientRequest', task?.requestId)?.closedAt === null;
  const followsTask = ({ taskId }: { taskId: string }): boolean =>
    keepsTask(rows.get('task', taskId));
  const unless = <E extends Entity>(entity: E, keeps: (row: Row<E>) => boolean): Put[] =>
    rows
      .all(entity)
      .filter((row) => !keeps(row))
      .map(({ id }) => ({ entity, id, row: undefined }));

  return [
    unless('task', keepsTask),
    unless('checklistItem', followsTask),
    unless('activity', followsTask),
    unless('verification', followsTask),
    unless('proofPhoto', followsTask),
    unless(
      'clientRequest',
      (request) => isRecent(request) || rows.list('requestTasks', request.id).some(keepsTask),
    ),
    unless('notice', (notice) => notice.createdAt >= closedSince),
    unless('voiceCommand', (command) => command.createdAt >= closedSince),
    unless('invite', (invite) => invite.expiresAt >= closedSince),
    unless('shift', (shift) => shift.startAt >= rotaSince),
    unless('dayOff', (dayOff) => dayOff.endDay >= rotaSince.slice(0, 10)),
    unless('pointsEntry', (entry) => entry.createdAt >= rotaSince),
  ].flat();
}
