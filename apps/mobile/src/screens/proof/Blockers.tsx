import { byDeadline, byOrder, editRow, isOpen } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Banner, Checkbox, ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useList } from '@/store';

/** What has to be finished before the camera opens. Items can be ticked right here. */
export function Blockers({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const commit = useCommit();
  const items = useList('checklist', taskId).filter(({ done }) => !done);
  const subtasks = useList('subtasks', taskId).filter(isOpen);
  return (
    <>
      <Banner
        tone="amber"
        title={t('proof.capture.blocked')}
        message={t('proof.capture.blockedHint')}
      />
      <ListCard>
        {items.sort(byOrder).map(({ id, text }) => (
          <Checkbox
            key={id}
            label={text}
            checked={false}
            onChange={(done) => commit(editRow('checklistItem', id, { done }))}
          />
        ))}
        {subtasks.sort(byDeadline).map(({ id, title }) => (
          <ListRow
            key={id}
            icon="git-branch"
            title={title}
            subtitle={t('proof.capture.subtask')}
            {...nav.link('Task', { id })}
          />
        ))}
      </ListCard>
    </>
  );
}
