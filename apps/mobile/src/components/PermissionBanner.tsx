import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/ui';
import { useTranslation } from '@/i18n';

const permissions = {
  camera: { icon: 'videocam-off', textKey: 'proof.capture.denied' },
  microphone: { icon: 'mic-off', textKey: 'voice.record.denied' },
} as const;

/** Explains that `permission` is denied, what works without it and where to allow it. */
export function PermissionBanner({
  permission,
}: {
  permission: keyof typeof permissions;
}): ReactNode {
  const { t } = useTranslation();
  const { icon, textKey } = permissions[permission];
  // A web page cannot open the browser's settings.
  const guidance =
    Platform.OS === 'web'
      ? { message: t(`${textKey}.browserHint`) }
      : {
          message: t(`${textKey}.hint`),
          action: { label: t('common.openSettings'), onPress: () => void Linking.openSettings() },
        };
  return <Banner tone="amber" icon={icon} title={t(`${textKey}.title`)} {...guidance} />;
}
