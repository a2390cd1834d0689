import { type ClientRequest, requestStatuses } from '@crewlark/core';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { RequestCard } from '@/components/requests/RequestCard';
import {
  type Action,
  Button,
  ChoiceChips,
  EmptyState,
  Fab,
  NoMatchState,
  Screen,
  SearchField,
  SectionedList,
} from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useAll } from '@/store';
import { useRequestSections } from './useRequestSections';

export function RequestsScreen({ params, setParams }: ScreenProps<'Requests'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const requests = useAll('clientRequest');
  const [text, setText] = useState('');
  const typed = useDeferredValue(text).trim();
  const status = requestStatuses.find((known) => known === params.status);
  const sections = useRequestSections(requests, { status, typed });

  const create: Action = { ...nav.link('RequestForm'), label: t('requests.new'), icon: 'add' };
  const renderItem = useCallback(
    (request: ClientRequest) => (
      <RequestCard request={request} selected={request.id === params.selected} />
    ),
    [params.selected],
  );

  function clearFilters(): void {
    setText('');
    setParams({ status: undefined });
  }

  return (
    <Screen
      title={t('requests.title')}
      body="list"
      fab={requests.length > 0 && <Fab {...create} />}
      toolbar={
        <>
          <SearchField label={t('requests.list.search')} value={text} onChangeText={setText} />
          <ChoiceChips
            scroll
            label={t('requests.status')}
            value={status ?? null}
            onChange={(next) => setParams({ status: next ?? undefined })}
            options={[
              { value: null, label: t('requests.list.all') },
              ...requestStatuses.map((value) => ({
                value,
                label: t(`requests.statuses.${value}`),
              })),
            ]}
          />
        </>
      }
    >
      <SectionedList
        subject={`${status} ${typed}`}
        sections={sections}
        renderItem={renderItem}
        empty={
          typed || status ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="file-tray"
              title={t('requests.list.emptyTitle')}
              hint={t('requests.list.emptyHint')}
              action={create}
            />
          )
        }
        footer={
          (typed !== '' || status === 'done' || status === 'cancelled') && (
            <Button
              {...nav.link('Search', { q: typed || undefined, kind: 'requests' })}
              variant="ghost"
              size="small"
              icon="archive-outline"
              label={t('requests.list.older')}
            />
          )
        }
      />
    </Screen>
  );
}
