import { type ClientRequest, isRequestOverdue } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useMemberNames } from '@/components/people/members';
import { RequestStatusPill } from '@/components/requests/RequestStatusPill';
import { Divider, Fact, Row, Text } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { ClientCard } from '../ClientCard';

export function RequestSummary({ request }: { request: ClientRequest }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const names = useMemberNames();
  const { description, dueAt, createdBy, createdAt } = request;
  return (
    <ClientCard client={request}>
      {description !== '' && <Text selectable>{description}</Text>}
      <Row align="start">
        <Fact label={t('requests.status')}>
          <RequestStatusPill status={request.status} />
        </Fact>
        <Fact label={t('requests.due')} color={isRequestOverdue(request, now) ? 'red' : undefined}>
          {dueAt ? format.deadline(dueAt) : t('requests.noDate')}
        </Fact>
      </Row>
      <Divider />
      <Text variant="caption" color="quiet">
        {t('requests.detail.takenBy', {
          name: names.short(createdBy),
          when: format.dayAndTime(createdAt),
        })}
        {format.zoneNote !== undefined && `\n${format.zoneNote}`}
      </Text>
    </ClientCard>
  );
}
