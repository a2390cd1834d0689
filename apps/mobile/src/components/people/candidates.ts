import { type Candidate, candidatesFor, type TaskFields } from '@crewlark/core';
import { useMemo } from 'react';
import { type Format, type TFunction, useNow } from '@/i18n';
import { useRows, useWorkspace } from '@/store';

export type Assignment = Partial<Pick<TaskFields, 'deadline' | 'groupId'>>;

export function useCandidates({ deadline, groupId }: Assignment): Candidate[] {
  const rows = useRows((all) => all);
  const workspace = useWorkspace();
  const now = useNow();
  return useMemo(
    () => candidatesFor(rows, { deadline, groupId }, { workspace, now }),
    [rows, deadline, groupId, workspace, now],
  );
}

/** "09:00 – 17:00 · 3 open tasks". */
export function workloadWords(candidate: Candidate, t: TFunction, format: Format): string {
  const { shift, openTasks: count } = candidate;
  const tasks = count > 0 ? t('taskForm.people.openTasks', { count }) : t('taskForm.people.free');
  return shift ? `${format.timeRange(shift.startAt, shift.endAt)} · ${tasks}` : tasks;
}
