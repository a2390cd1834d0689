import type { RequestStatus } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Pill, type Tone } from '@/components/ui';
import { useTranslation } from '@/i18n';

const tones: Record<RequestStatus, Tone> = {
  new: 'amber',
  in_progress: 'blue',
  done: 'green',
  cancelled: 'neutral',
};

export function RequestStatusPill({ status }: { status: RequestStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`requests.statuses.${status}`)} tone={tones[status]} />;
}
