import type { ClientRequest } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Icon, ListRow } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useClientRequests } from '../useClientRequests';

export function ClientHistoryLink({ request }: { request: ClientRequest }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const others = useClientRequests(request.clientName).requests.filter(
    ({ id }) => id !== request.id,
  );
  const which = others.every(({ createdAt }) => createdAt <= request.createdAt)
    ? 'earlier'
    : 'others';
  return (
    <ListRow
      {...nav.link('Client', { name: request.clientName })}
      leading={<Icon name="file-tray-stacked-outline" size={18} color="quiet" />}
      title={
        others.length > 0
          ? t(`requests.detail.${which}`, { count: others.length })
          : t('requests.detail.client')
      }
    />
  );
}
