import type { Shift } from '@crewlark/core';
import type { ReactNode } from 'react';
import { OptionSheet } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useReassign } from '../useReassign';
import { useSubstitutes } from './useSubstitutes';

export function ReassignSheet({
  shift,
  onClose,
}: {
  shift: Shift;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const reassign = useReassign();
  const { options } = useSubstitutes(shift);
  return (
    <OptionSheet
      open
      label={t('shifts.cover.whoTakes')}
      options={options}
      value={undefined}
      onChange={(memberId) => reassign(shift, memberId)}
      onClose={onClose}
    />
  );
}
