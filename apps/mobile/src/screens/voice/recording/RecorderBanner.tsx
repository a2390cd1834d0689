import type { ReactNode } from 'react';
import { PermissionBanner } from '@/components/PermissionBanner';
import { Banner } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { RecorderError } from './useRecorder';

export function RecorderBanner({ error }: { error: RecorderError }): ReactNode {
  const { t } = useTranslation();
  if (error === 'denied') return <PermissionBanner permission="microphone" />;
  return (
    <Banner
      tone="amber"
      icon="mic"
      title={t(`voice.record.${error}.title`)}
      message={t(`voice.record.${error}.hint`)}
    />
  );
}
