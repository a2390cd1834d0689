import {
  deadlineAfter,
  editSeveral,
  type Input,
  type Instant,
  type LeftOut,
  type Postponement,
  type Task,
} from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { AssigneePicker } from '@/components/people/AssigneePicker';
import { useMemberNames } from '@/components/people/members';
import { useFormat, useTranslation } from '@/i18n';
import { useReplica } from '@/store';
import { CancelRepeatMenu } from './CancelRepeatMenu';
import { LeftOutSheet } from './LeftOutSheet';
import { PostponeSheet } from './PostponeSheet';

export interface TaskChanges extends Record<
  'postpone' | 'reassign' | 'skip' | 'cancel',
  () => void
> {
  /** The questions that those ask. The screen draws them. */
  sheets: ReactNode;
}

type Result =
  'postponed' | 'postponedTo' | 'assigned' | 'unassigned' | 'skipped' | 'cancelled' | 'calledOff';

const repeats = (task: Task): boolean => task.repeatRule !== 'none';
const cancelled = (): Input<'task'> => ({ status: 'cancelled' });

/** Changes one task or several, behind Undo, and says which of them could not be changed. */
export function useTaskChanges(tasks: readonly Task[], onChanged?: () => void): TaskChanges {
  const { t } = useTranslation();
  const format = useFormat();
  const { editor } = useReplica();
  const names = useMemberNames();
  const commit = useCommit();
  const [question, setQuestion] = useState<'postpone' | 'reassign' | 'cancel'>();
  const [leftOut, setLeftOut] = useState<LeftOut[]>([]);
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const close = (): void => setQuestion(undefined);

  function change(result: Result, editOf: (task: Task) => Input<'task'>, to = ''): void {
    const { steps, leftOut } = editSeveral(tasks, editOf, (step) => editor.preview(step));
    setLeftOut(leftOut);
    if (steps.length === 0) return;
    const done = t(`tasks.changed.${result}`, { count: steps.length, to });
    if (commit(steps, { done, undoable: true }).status === 'applied') onChanged?.();
  }

  function postpone(postponement: Postponement): void {
    const clock = { now: editor.now(), zone: format.timezone };
    const dueOf = (task: Task): Instant => deadlineAfter(task, postponement, clock);
    const to = only && format.deadline(dueOf(only));
    change(to ? 'postponedTo' : 'postponed', (task) => ({ postponedTo: dueOf(task) }), to);
  }
  const reassign = (assigneeId: string | null): void =>
    change(assigneeId ? 'assigned' : 'unassigned', () => ({ assigneeId }), names.short(assigneeId));
  const cancel = (): void => change('cancelled', cancelled);
  const skip = (): void =>
    change(tasks.every(repeats) ? 'skipped' : 'calledOff', (task) =>
      repeats(task) ? { skip: true } : cancelled(),
    );

  return {
    postpone: () => setQuestion('postpone'),
    reassign: () => setQuestion('reassign'),
    cancel: () => (tasks.some(repeats) ? setQuestion('cancel') : cancel()),
    skip,
    sheets: (
      <>
        {question === 'postpone' && (
          <PostponeSheet task={only} onChoose={postpone} onClose={close} />
        )}
        {question === 'cancel' && (
          <CancelRepeatMenu task={only} onSkip={skip} onEnd={cancel} onClose={close} />
        )}
        <AssigneePicker
          open={question === 'reassign'}
          value={only?.assigneeId}
          deadline={only?.deadline}
          groupId={only?.groupId}
          onChange={reassign}
          onClose={close}
        />
        <LeftOutSheet leftOut={leftOut} onClose={() => setLeftOut([])} />
      </>
    ),
  };
}
