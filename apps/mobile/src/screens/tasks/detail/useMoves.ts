import {
  blockersOf,
  completeSteps,
  doTodaysStep,
  editRow,
  type MainAction,
  getMainAction,
  startSteps,
  type Task,
  type TaskMove,
} from '@crewlark/core';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { haptics } from '@/platform/haptics';
import { useMe, useRows } from '@/store';

export interface Moves {
  main: MainAction | undefined;
  make: (move: TaskMove) => void;
  /** True after an attempt to finish the task, for as long as it has blockers. */
  showsBlockers: boolean;
}

export function useMoves(task: Task, openAssigneePicker: () => void): Moves {
  const { t } = useTranslation();
  const nav = useNav();
  const commit = useCommit();
  const me = useMe();
  const now = useNow();
  const main = useRows((rows) => getMainAction(rows, me, task, now));
  const blocked = useRows((rows) => blockersOf(rows, task.id).length > 0);
  const [showsBlockers, setShowsBlockers] = useState(false);
  if (showsBlockers && !blocked) setShowsBlockers(false);

  // The blocker list and the keyboard together would cover the comment input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => setShowsBlockers(false));
    return () => subscription.remove();
  }, []);

  function showBlockers(): void {
    setShowsBlockers(true);
    AccessibilityInfo.announceForAccessibility(t('tasks.detail.blocked'));
  }

  function complete(): void {
    const { status } = commit(completeSteps(task), {
      done: t('tasks.done.completed'),
      undoable: true,
    });
    if (status === 'applied') haptics.success();
  }

  const moves: Record<TaskMove, () => void> = {
    assign: openAssigneePicker,
    reassign: openAssigneePicker,
    take: () => commit(editRow('task', task.id, { take: true }), { done: t('tasks.done.taken') }),
    start: () => commit(startSteps(task)),
    resume: () => commit(startSteps(task)),
    doTodays: () => commit(doTodaysStep(task)),
    complete: blocked ? showBlockers : complete,
    submitProof: blocked ? showBlockers : () => nav.open('Proof', { taskId: task.id }),
    review: () => nav.open('Review'),
  };
  return { main, make: (move) => moves[move](), showsBlockers };
}
