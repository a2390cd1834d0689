import { type ClientRequest, excerpt, fold, type Search } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { useDisplayName } from '@/components/people/members';
import { RequestStatusPill } from '@/components/requests/RequestStatusPill';
import { TaskStatusPill } from '@/components/tasks/TaskStatusPill';
import { Card, IconBadge, Row, Stack, Text } from '@/components/ui';
import { joinDetails, useFormat } from '@/i18n';
import { useNav } from '@/navigation';
import type { Result } from './useResults';

/** The description, unless it is the address or the number that was sought. */
function tellingText({ description, address, clientPhone }: ClientRequest, search: Search): string {
  const holdsAWord = (text: string | null): boolean =>
    text !== null && search.words.some((word) => fold(text).includes(word));
  return [description, address].find(holdsAWord) ?? (search.digits && clientPhone) ?? description;
}

/** The line under a result's title, which shows why it was found. */
export const detailOf = (row: Result, search: Search): string =>
  excerpt('title' in row ? (row.description ?? '') : tellingText(row, search), search);

/** Drawn from the row that it is handed, since an older record is not in the copy. */
export const ResultCard = memo(function ResultCard({
  row,
  detail,
}: {
  row: Result;
  detail: string;
}): ReactNode {
  const nav = useNav();
  const format = useFormat();
  const isTask = 'title' in row;
  const assignee = useDisplayName(isTask ? row.assigneeId : null);
  const dueAt = isTask ? row.deadline : row.dueAt;
  const when = row.closedAt
    ? format.day(format.dayOf(row.closedAt))
    : dueAt && format.deadline(dueAt);
  const facts = joinDetails(when, assignee);

  return (
    <Card {...nav.link(isTask ? 'Task' : 'Request', { id: row.id })} padding={12}>
      <Row gap={12} align="start">
        <IconBadge
          icon={isTask ? 'checkbox' : 'file-tray'}
          tone={row.closedAt ? 'neutral' : 'blue'}
          size="small"
        />
        <Stack gap={2} grow>
          <Row align="start">
            <Text variant="cardTitle" lines={2} grow>
              {isTask ? row.title : row.clientName}
            </Text>
            {isTask ? (
              <TaskStatusPill status={row.status} />
            ) : (
              <RequestStatusPill status={row.status} />
            )}
          </Row>
          {detail !== '' && <Text lines={2}>{detail}</Text>}
          {facts !== '' && (
            <Text variant="caption" color="quiet">
              {facts}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
});
