import { isOverdue, successorId, type Task, type TaskChoices } from '@crewlark/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { CallButton } from '@/components/requests/CallButton';
import { ListCard, ListRow, Row, Stack, Text } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useRow } from '@/store';
import { EditableFact } from './EditableFact';

interface Props {
  task: Task;
  choices: TaskChoices;
  onReassign: () => void;
}

/** Shows the assignee and deadline, and links to the request, parent task and next round. */
export function TaskFactsCard({ task, choices, onReassign }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const names = useMemberNames();
  const overdue = isOverdue(task, useNow());
  const parent = useRow('task', task.parentTaskId);
  const request = useRow('clientRequest', task.requestId ?? parent?.requestId);
  const next = useRow('task', task.closedAt && successorId(task.id));

  return (
    <ListCard>
      <Stack gap={4} style={styles.facts}>
        <Row align="start" gap={12}>
          <EditableFact
            label={t('tasks.fields.assigneeId')}
            onEdit={choices.reassign ? onReassign : undefined}
          >
            <MemberAvatar memberId={task.assigneeId} size="small" />
            <Text variant="label" lines={2}>
              {names.full(task.assigneeId)}
            </Text>
          </EditableFact>
          <EditableFact
            label={t(overdue ? 'tasks.detail.overdue' : 'tasks.fields.deadline')}
            onEdit={choices.edit ? () => nav.open('TaskForm', { id: task.id }) : undefined}
          >
            <Row grow style={styles.value}>
              <Text variant="label" color={overdue ? 'red' : 'text'}>
                {task.deadline ? format.deadline(task.deadline) : t('tasks.list.sections.undated')}
              </Text>
            </Row>
          </EditableFact>
        </Row>
        {!!task.deadline && !!format.zoneNote && (
          <Text variant="caption" color="quiet">
            {format.zoneNote}
          </Text>
        )}
      </Stack>
      {request && (
        <Row gap={12}>
          <Stack grow>
            <ListRow
              {...nav.link('Request', { id: request.id })}
              icon="file-tray"
              title={request.clientName}
              lines={3}
              chevron={!request.clientPhone}
              subtitle={request.address || t('tasks.fields.requestId')}
            />
          </Stack>
          <CallButton name={request.clientName} phone={request.clientPhone} />
        </Row>
      )}
      {parent && (
        <ListRow
          {...nav.link('Task', { id: parent.id })}
          icon="git-branch"
          title={parent.title}
          subtitle={t('tasks.fields.parentTaskId')}
        />
      )}
      {next && (
        <ListRow
          {...nav.link('Task', { id: next.id })}
          icon="repeat"
          title={t('tasks.detail.nextRound')}
          subtitle={next.deadline ? format.deadline(next.deadline) : undefined}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  facts: { paddingVertical: 10 },
  // As high as the avatar across from it.
  value: { minHeight: 26 },
});
