import { clientDetails, type ClientRequest, clip, isOpen, limits } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { OlderRecordsNote } from '@/components/records/OlderRecordsNote';
import { RequestCard } from '@/components/requests/RequestCard';
import { Button, EmptyState, Screen, SectionedList } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { ClientCard } from './ClientCard';
import { useClientRequests } from './useClientRequests';

const renderItem = (request: ClientRequest): ReactNode => (
  <RequestCard request={request} hideClient />
);

export function ClientScreen({ params }: ScreenProps<'Client'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const name = clip(String(params.name ?? '').trim(), limits.clientName);
  const { requests, reach } = useClientRequests(name);
  const client = clientDetails(requests) ?? { clientName: name, clientPhone: null, address: null };
  const sections = useMemo(
    () => [
      { key: 'open', title: t('requests.client.open'), items: requests.filter(isOpen) },
      {
        key: 'closed',
        title: t('requests.client.earlier'),
        items: requests.filter((request) => !isOpen(request)),
      },
    ],
    [requests, t],
  );

  return (
    <Screen
      title={t('requests.client.title')}
      body="list"
      footer={
        <Button
          icon="add"
          label={t('requests.new')}
          onPress={() => nav.open('RequestForm', { draft: client })}
        />
      }
    >
      <SectionedList
        sections={sections}
        renderItem={renderItem}
        header={name !== '' && <ClientCard client={client} />}
        footer={<OlderRecordsNote reach={reach} />}
        empty={
          reach.status === 'ready' && (
            <EmptyState
              compact
              icon="file-tray"
              title={t('requests.client.emptyTitle')}
              hint={t('requests.client.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}
