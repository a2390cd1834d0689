import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { RecorderError } from './useRecorder';

export function RecorderBanner({ error }: { error: RecorderError }): ReactNode {
  const { t } = useTranslation();
  const title = t(`voice.record.${error}.title`);
  const message = t(`voice.record.${error}.hint`);
  if (error !== 'denied') return <Banner tone="amber" icon="mic" title={title} message={message} />;

  // A web page cannot open the browser's settings.
  const guidance =
    Platform.OS === 'web'
      ? { message: t('voice.record.denied.browserHint') }
      : {
          message,
          action: { label: t('voice.record.settings'), onPress: () => void Linking.openSettings() },
        };
  return <Banner tone="amber" icon="mic-off" title={title} {...guidance} />;
}
