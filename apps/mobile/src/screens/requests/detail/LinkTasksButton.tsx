import { byDeadline, editRow, isOpen, type Task } from '@crewlark/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberNames } from '@/components/people/members';
import { Button, MultiOptionSheet } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useAll, useList, useRows } from '@/store';

// A subtask goes with its parent, and a personal task is its author's own.
const isFree = (task: Task): boolean =>
  isOpen(task) && !task.requestId && !task.parentTaskId && !task.personal;

export function LinkTasksButton({
  requestId,
  hasOpenTasks,
}: {
  requestId: string;
  hasOpenTasks: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const hasChoice = useRows((rows) => hasOpenTasks || rows.all('task').some(isFree));
  if (!hasChoice) return null;
  return (
    <>
      <Button
        variant="dashed"
        size="small"
        icon="link"
        label={t(hasOpenTasks ? 'requests.link.manage' : 'requests.link.open')}
        onPress={() => setOpen(true)}
      />
      {open && <LinkTasksSheet requestId={requestId} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Ticks are saved as one change when it closes, so a slip of the thumb leaves no trace. */
function LinkTasksSheet({
  requestId,
  onClose,
}: {
  requestId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const names = useMemberNames();
  const all = useAll('task');
  const linked = useList('openRequestTasks', requestId);
  const [before] = useState(() => linked.map(({ id }) => id));
  const [ticked, setTicked] = useState(before);

  const options = useMemo(
    () =>
      [...linked.toSorted(byDeadline), ...all.filter(isFree).sort(byDeadline)].map((task) => ({
        value: task.id,
        label: task.title,
        hint: task.assigneeId ? names.full(task.assigneeId) : undefined,
      })),
    [all, linked, names],
  );

  function save(): void {
    const steps = options
      .filter(({ value }) => ticked.includes(value) !== before.includes(value))
      .map(({ value }) =>
        editRow('task', value, { requestId: ticked.includes(value) ? requestId : null }),
      );
    onClose();
    if (steps.length > 0) commit(steps, { done: t('requests.link.saved'), undoable: true });
  }

  return (
    <MultiOptionSheet
      open
      label={t('requests.detail.tasks')}
      options={options}
      values={ticked}
      onChange={setTicked}
      onClose={save}
    />
  );
}
