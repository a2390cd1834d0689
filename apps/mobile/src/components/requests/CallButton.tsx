import { dialLink } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { IconButton, type Press, useToast } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface Props {
  name: string;
  phone: string | null;
}

/** Dials a client. Without a number, it is not drawn. */
export function CallButton({ name, phone }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const link = phone && dialLink(phone);
  if (!link) return null;

  const explain = (): void =>
    toast({ tone: 'amber', message: t('requests.cannotCall', { phone }) });
  const press: Press =
    Platform.OS === 'web'
      ? { href: link, onPress: () => undefined }
      : { onPress: () => void Linking.openURL(link).catch(explain) };
  return <IconButton {...press} icon="call" variant="green" label={t('requests.call', { name })} />;
}
