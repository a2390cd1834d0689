import { type ClientRequest, isOpen, isRequestOverdue, requestProgress } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Meta, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useList } from '@/store';
import { RequestStatusPill } from './RequestStatusPill';

interface Props {
  request: ClientRequest;
  /** Leads with what was asked for, on the screen that is about the client. */
  hideClient?: boolean;
  selected?: boolean;
}

export const RequestCard = memo(function RequestCard({
  request,
  hideClient,
  selected,
}: Props): ReactNode {
  const nav = useNav();
  const lines = request.description.split('\n').filter((line) => line.trim());
  const [title = request.clientName, ...rest] = hideClient ? lines : [request.clientName, ...lines];
  return (
    <Card {...nav.link('Request', { id: request.id })} selected={selected}>
      <Stack gap={8} style={styles.content}>
        <Stack gap={2}>
          <Row align="start">
            <Text variant="cardTitle" lines={2} grow>
              {title}
            </Text>
            <RequestStatusPill status={request.status} />
          </Row>
          {rest.length > 0 && (
            <Text color="quiet" lines={2}>
              {rest[0]}
            </Text>
          )}
        </Stack>
        <Row wrap justify="between">
          <When request={request} />
          {isOpen(request) && <Progress requestId={request.id} />}
        </Row>
      </Stack>
    </Card>
  );
});

function When({ request }: { request: ClientRequest }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { dueAt, closedAt } = request;
  if (closedAt) return <Meta icon="calendar-outline" text={format.day(format.dayOf(closedAt))} />;
  if (dueAt && isRequestOverdue(request, now)) {
    return <Meta icon="alert-circle-outline" color="red" text={format.late(dueAt, now)} />;
  }
  return <Meta icon="time-outline" text={dueAt ? format.deadline(dueAt) : t('requests.noDate')} />;
}

function Progress({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const { done, open, total } = requestProgress(useList('requestTasks', requestId));
  if (total === 0) return <Meta icon="checkbox-outline" text={t('requests.noTasks')} />;
  if (open === 0) return <Meta icon="checkmark-circle" color="green" text={t('requests.ready')} />;
  return (
    <Row>
      <Text variant="caption" color="quiet">
        {t('requests.progress', { done, total })}
      </Text>
      <View style={styles.bar}>
        <ProgressBar value={done / total} label={t('requests.detail.tasks')} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ content: { marginVertical: -4 }, bar: { width: 48 } });
