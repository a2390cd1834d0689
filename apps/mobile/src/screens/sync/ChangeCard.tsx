import type { ReactNode } from 'react';
import { Card, IconBadge, Row, Stack, Text } from '@/components/ui';
import { joinDetails, type TFunction, useFormat, useTranslation } from '@/i18n';
import type { OutboxEntry, RefusedEntry } from '@/store';
import { RefusalDetails } from './RefusalDetails';

/** The fields that identify an operation, in order of precedence. */
const operationFields = ['created', 'deleted', 'status', 'postponedTo'] as const;

/** For example "Task · Postponed". An entry without edits is a photo upload. */
function describeChange({ edits }: OutboxEntry, t: TFunction): string {
  const [firstEdit] = edits;
  if (!firstEdit) return t('sync.subjects.proofPhoto');
  const operation = operationFields.find((name) =>
    edits.some(({ id, field }) => id === firstEdit.id && field === name),
  );
  return joinDetails(
    t(`sync.subjects.${firstEdit.entity}`),
    t(`sync.operations.${operation ?? 'edited'}`),
  );
}

export function ChangeCard({ entry }: { entry: OutboxEntry | RefusedEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const description = describeChange(entry, t);
  const isRefused = 'refusal' in entry;
  return (
    <Card>
      <Row gap={12}>
        <IconBadge icon={isRefused ? 'arrow-undo' : 'time'} tone={isRefused ? 'red' : 'neutral'} />
        <Stack gap={0} grow>
          <Text variant="cardTitle" lines={2}>
            {entry.title ?? description}
          </Text>
          <Text variant="caption" color="quiet">
            {joinDetails(entry.title && description, format.dayAndTime(entry.at))}
          </Text>
        </Stack>
      </Row>
      {isRefused && <RefusalDetails entry={entry} />}
    </Card>
  );
}
