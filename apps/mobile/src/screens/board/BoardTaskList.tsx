import type { Task } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { Row, Stack, TextButton } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { BoardTaskRow } from './BoardTaskRow';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

interface Props {
  tasks: Task[];
  renderAction?: (task: Task) => ReactNode;
}

export function BoardTaskList({ tasks, renderAction }: Props): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(tasks.length - rowCount, PAGE_SIZE);
  return (
    <Stack gap={0}>
      {tasks.slice(0, rowCount).map((task) => (
        <Row key={task.id} gap={12}>
          <Stack grow>
            <BoardTaskRow task={task} />
          </Stack>
          {renderAction?.(task)}
        </Row>
      ))}
      {nextPageSize > 0 && (
        <TextButton
          label={t('today.board.showMore', { count: nextPageSize })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Stack>
  );
}
