import type { Verification } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useMemberNames } from '@/components/people/members';
import { Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useRow } from '@/store';

/** "Jonas · sent 10:24 · on time". */
export function SentLine({ submission }: { submission: Verification }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  const { taskId, submittedBy, submittedAt, onTime } = submission;
  const deadline = useRow('task', taskId)?.deadline;

  const sent =
    format.dayOf(submittedAt) === format.today
      ? t('proof.sentAt', { time: format.time(submittedAt) })
      : format.dayAndTime(submittedAt);
  // The deadline may have been moved since.
  const late =
    deadline && deadline < submittedAt ? format.late(deadline, submittedAt) : t('proof.late');
  return (
    <Text variant="caption" color="quiet">
      {names.short(submittedBy)} · {sent}
      {onTime !== null && ' · '}
      {onTime && t('proof.onTime')}
      {onTime === false && (
        <Text variant="caption" weight="medium" color="red">
          {late}
        </Text>
      )}
    </Text>
  );
}
