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
function getMatchingText(
  { description, address, clientPhone }: ClientRequest,
  search: Search,
): string {
  const holdsAWord = (text: string | null): boolean =>
    text !== null && search.words.some((word) => fold(text).includes(word));
  return [description, address].find(holdsAWord) ?? (search.digits && clientPhone) ?? description;
}

/** Returns the excerpt that shows why `row` matches `search`. Empty if it would repeat the title. */
export function getResultDetail(row: Result, search: Search): string {
  if (!('title' in row)) return excerpt(getMatchingText(row, search), search);
  return row.description && row.description !== row.title ? excerpt(row.description, search) : '';
}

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
        <Stack gap={4} grow>
          <Text variant="cardTitle" lines={2}>
            {isTask ? row.title : row.clientName}
          </Text>
          {detail !== '' && <Text lines={2}>{detail}</Text>}
          <Row>
            {isTask ? (
              <TaskStatusPill status={row.status} />
            ) : (
              <RequestStatusPill status={row.status} />
            )}
            <Text variant="caption" color="quiet" lines={2} grow>
              {facts}
            </Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});
