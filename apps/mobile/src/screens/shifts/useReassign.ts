import { editRow, type Shift, tasksDueDuring } from '@crewlark/core';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberNames } from '@/components/people/members';
import { useConfirm } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';
import { useReplica } from '@/store';

const MOST_NAMED = 4;

type Handover = (shift: Shift, memberId: string) => Promise<void>;

/** Asks whether the tasks due during a shift, as it was, should follow it to its new member. */
export function useTaskHandover(): Handover {
  const { t } = useTranslation();
  const { timezone } = useFormat();
  const { store } = useReplica();
  const commit = useCommit();
  const confirm = useConfirm();
  const names = useMemberNames();

  return async (shift, memberId) => {
    const tasks = tasksDueDuring(store.getState().replica.rows, shift, timezone);
    if (tasks.length === 0) return;
    const words = { count: tasks.length, name: names.short(memberId) };
    const titles = joinDetails(
      ...tasks.slice(0, MOST_NAMED).map(({ title }) => title),
      tasks.length > MOST_NAMED && t('shifts.cover.more', { count: tasks.length - MOST_NAMED }),
    );
    const moves = await confirm({
      icon: 'checkbox',
      title: t('shifts.tasks.title', words),
      message: t('shifts.tasks.message', { titles }),
      confirmLabel: t('shifts.tasks.move', words),
      cancelLabel: t('shifts.tasks.leave', { name: names.short(shift.memberId) }),
    });
    if (!moves) return;
    const steps = tasks.map(({ id }) => editRow('task', id, { assigneeId: memberId }));
    commit(steps, { done: t('shifts.tasks.moved', words) });
  };
}

/** Gives a shift to someone else, which is also how a swap is approved. */
export function useReassign(): Handover {
  const { t } = useTranslation();
  const commit = useCommit();
  const names = useMemberNames();
  const handOverTasks = useTaskHandover();

  return async (shift, memberId) => {
    const done = t('shifts.cover.given', { name: names.short(memberId) });
    const { status } = commit(editRow('shift', shift.id, { memberId }), { done, undoable: true });
    if (status === 'applied') await handOverTasks(shift, memberId);
  };
}
