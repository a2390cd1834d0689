import type { Instant, TaskDraft } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DeadlineField, Meta, Stack } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useRow } from '@/store';
import { useDraftField } from './draftHooks';

/** The deadline, with a word of warning where it looks like a slip. It can be saved all the same. */
export function TaskDeadlineField(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const deadline = useDraftField('deadline');
  const [repeatRule, requestId, parentTaskId] = useWatch<
    TaskDraft,
    ['repeatRule', 'requestId', 'parentTaskId']
  >({ name: ['repeatRule', 'requestId', 'parentTaskId'] });
  const requestDue = useRow('clientRequest', requestId)?.dueAt;
  const parentDue = useRow('task', parentTaskId)?.deadline;

  function warningFor(due: Instant): string | undefined {
    if (due < now) return t('taskForm.past');
    if (requestDue && due > requestDue) {
      return t('taskForm.afterRequest', { when: format.deadline(requestDue) });
    }
    if (parentDue && due > parentDue) {
      return t('taskForm.afterParent', { when: format.deadline(parentDue) });
    }
    return undefined;
  }
  const warning = deadline.value && warningFor(deadline.value);

  return (
    <Stack gap={4}>
      <DeadlineField
        {...deadline}
        label={t('taskForm.deadline')}
        required={repeatRule !== 'none'}
      />
      {!!warning && <Meta icon="warning" color="amber" text={warning} />}
    </Stack>
  );
}
