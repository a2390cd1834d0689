import type { Verification } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useMemberNames } from '@/components/people/members';
import { Meta, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** Who decided on a submission and what they said. Nothing, until someone has. */
export function Decision({ submission }: { submission: Verification }): ReactNode {
  const { t } = useTranslation();
  const names = useMemberNames();
  const { finalDecision, autoApproved, reviewerId, comment } = submission;
  if (!finalDecision) return null;
  const approved = finalDecision === 'approved';
  return (
    <Stack gap={2}>
      <Meta
        icon={approved ? 'checkmark-circle' : 'close-circle'}
        color={approved ? 'green' : 'red'}
        text={
          autoApproved
            ? t('proof.decision.autoApproved')
            : t(`proof.decision.${finalDecision}By`, { name: names.short(reviewerId) })
        }
      />
      {!!comment && <Text>{comment}</Text>}
    </Stack>
  );
}
