import type { ReactNode } from 'react';
import { useFailureWords } from '@/components/changes/useFailureWords';
import { Banner, Button, Card, IconBadge, Row, Stack, Text, useConfirm } from '@/components/ui';
import { type TFunction, useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { type OutboxEntry, type RefusedEntry, useReplica, useRow } from '@/store';

const deeds = ['created', 'deleted', 'status', 'postponedTo'] as const;

const writtenFields = new Set([
  'title',
  'description',
  'text',
  'note',
  'reason',
  'reviewComment',
  'name',
  'clientName',
  'clientPhone',
  'address',
]);

/** "Task · Postponed". */
function describe({ edits }: OutboxEntry, t: TFunction): string {
  const [first] = edits;
  if (!first) return t('sync.subjects.proofPhoto');
  const deed = deeds.find((name) =>
    edits.some(({ id, field }) => id === first.id && field === name),
  );
  return `${t(`sync.subjects.${first.entity}`)} · ${t(`sync.deeds.${deed ?? 'edited'}`)}`;
}

export function ChangeCard({ entry }: { entry: OutboxEntry | RefusedEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const what = describe(entry, t);
  const when = format.dayAndTime(entry.at);
  const refused = 'refusal' in entry;
  return (
    <Card>
      <Row gap={12}>
        <IconBadge icon={refused ? 'arrow-undo' : 'time'} tone={refused ? 'red' : 'neutral'} />
        <Stack gap={0} grow>
          <Text variant="cardTitle">{entry.title ?? what}</Text>
          <Text variant="caption" color="quiet">
            {entry.title ? `${what} · ${when}` : when}
          </Text>
        </Stack>
      </Row>
      {refused && <Refusal entry={entry} />}
    </Card>
  );
}

function Refusal({ entry }: { entry: RefusedEntry }): ReactNode {
  const { t } = useTranslation();
  const word = useFailureWords();
  const confirm = useConfirm();
  const nav = useNav();
  const replica = useReplica();
  const task = useRow('task', entry.proof?.taskId ?? entry.taskIds[0]);
  const written = entry.edits
    .filter(({ field, value }) => writtenFields.has(field) && value)
    .map(({ value }) => value)
    .join('\n');

  async function dismiss(): Promise<void> {
    const sure =
      !entry.proof ||
      (await confirm({
        title: t('sync.discardPhotos.title'),
        message: t('sync.discardPhotos.message'),
        confirmLabel: t('forms.discard.confirm'),
        danger: true,
      }));
    if (sure) replica.dismissRefusal(entry.changeId);
  }

  return (
    <>
      <Banner
        tone="red"
        title={word(entry.refusal)}
        message={entry.refusal.details?.items?.map(({ text }) => text).join('\n')}
      />
      {written !== '' && (
        <Stack gap={2}>
          <Text variant="caption" color="quiet">
            {t('sync.youWrote')}
          </Text>
          <Text selectable>{written}</Text>
        </Stack>
      )}
      <Row>
        <Button
          grow
          size="small"
          variant="secondary"
          label={t('common.dismiss')}
          onPress={dismiss}
        />
        {task && (
          <Button
            grow
            size="small"
            variant="tinted"
            label={t('sync.openTask')}
            {...nav.link('Task', { id: task.id })}
          />
        )}
      </Row>
    </>
  );
}
