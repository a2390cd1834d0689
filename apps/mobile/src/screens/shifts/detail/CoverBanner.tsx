import type { Shift } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCoverReason, useOffersWords } from '@/components/shifts/cover';
import { Banner } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useMe } from '@/store';

export function CoverBanner({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const reasonOf = useCoverReason();
  const offers = useOffersWords(shift);
  const isOwnSwap = useMe().id === shift.memberId && shift.status === 'swap_requested';
  return (
    <Banner
      tone="amber"
      icon="swap-horizontal"
      title={reasonOf(shift)}
      message={isOwnSwap ? `${offers}. ${t('shifts.swap.explain')}` : offers}
    />
  );
}
