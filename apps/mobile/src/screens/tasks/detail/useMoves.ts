import {
  blockersOf,
  completeSteps,
  doTodaysStep,
  editRow,
  type MainAction,
  mainAction,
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
  /** The member has tried to finish the task, and something is still in the way. */
  heldUp: boolean;
}

export function useMoves(task: Task): Moves {
  const { t } = useTranslation();
  const nav = useNav();
  const commit = useCommit();
  const me = useMe();
  const now = useNow();
  const main = useRows((rows) => mainAction(rows, me, task, now));
  const blocked = useRows((rows) => blockersOf(rows, task.id).length > 0);
  const [tried, setTried] = useState(false);
  if (tried && !blocked) setTried(false);

  // The list of what is in the way would leave no room between a comment and the keyboard.
  useEffect(() => {
    const typing = Keyboard.addListener('keyboardDidShow', () => setTried(false));
    return () => typing.remove();
  }, []);

  function holdUp(): void {
    setTried(true);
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
    take: () => commit(editRow('task', task.id, { take: true }), { done: t('tasks.done.taken') }),
    start: () => commit(startSteps(task)),
    resume: () => commit(startSteps(task)),
    doTodays: () => commit(doTodaysStep(task)),
    complete: blocked ? holdUp : complete,
    submitProof: blocked ? holdUp : () => nav.open('Proof', { taskId: task.id }),
    review: () => nav.open('Review'),
  };
  return { main, make: (move) => moves[move](), heldUp: tried };
}
