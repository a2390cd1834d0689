import type { VoiceStatus } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Pill, type Tone } from '@/components/ui';
import { useTranslation } from '@/i18n';

const statusTones: Record<VoiceStatus, Tone> = {
  proposed: 'amber',
  confirmed: 'green',
  cancelled: 'neutral',
  failed: 'red',
};

export function StatusPill({ status }: { status: VoiceStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={statusTones[status]} label={t(`voice.status.${status}`)} />;
}
