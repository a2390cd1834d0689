import type { Rows, Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProofWaiting } from '@/components/proof/useProofWaiting';
import { Icon, Meta, Row, Stack, Text } from '@/components/ui';
import { type TFunction, useTranslation } from '@/i18n';
import { useRows } from '@/store';
import { TaskFacts } from './TaskFacts';
import { TaskStatusPill } from './TaskStatusPill';

interface Props {
  task: Task;
  hideOrigin?: boolean;
  /** At the end of the last line, such as the assignee. */
  corner?: ReactNode;
}

function originOf(rows: Rows, task: Task, t: TFunction): string | undefined {
  const parent = rows.get('task', task.parentTaskId);
  if (parent) return t('tasks.card.parent', { title: parent.title });
  const request = rows.get('clientRequest', task.requestId);
  return request && t('tasks.card.request', { client: request.clientName });
}

/** What a task's card says. */
export function TaskSummary({ task, hideOrigin, corner }: Props): ReactNode {
  const { t } = useTranslation();
  const waiting = useProofWaiting(task.id);
  const place = useRows(
    (rows) =>
      (hideOrigin ? undefined : originOf(rows, task, t)) ??
      (task.personal ? t('tasks.card.personal') : rows.get('group', task.groupId)?.name),
  );
  const cancelled = task.status === 'cancelled';

  return (
    <Stack gap={8} grow>
      <Stack gap={0}>
        <Row align="start">
          <Row gap={4} align="start" grow>
            {task.priority === 'high' && (
              <View style={styles.flag}>
                <Icon name="flag" size={14} color="red" label={t('tasks.priority.high')} />
              </View>
            )}
            <Text
              variant="cardTitle"
              lines={3}
              struck={cancelled}
              color={cancelled ? 'quiet' : 'text'}
            >
              {task.title}
            </Text>
          </Row>
          <TaskStatusPill status={task.status} />
        </Row>
        {!!place && (
          <Text variant="caption" color="quiet" lines={1}>
            {place}
          </Text>
        )}
      </Stack>
      <Row>
        <Row wrap grow style={styles.facts}>
          <TaskFacts task={task} />
          {waiting && (
            <Meta icon="cloud-upload-outline" color="amber" text={t('proof.upload.waiting')} />
          )}
        </Row>
        {!!corner && <View style={styles.corner}>{corner}</View>}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  flag: { paddingTop: 3 },
  facts: { columnGap: 12, rowGap: 4 },
  corner: { alignSelf: 'flex-end' },
});
