import { byHappening, isComment } from '@crewlark/core';
import { memo, type ReactNode, useState } from 'react';
import { Row, SectionHeader, TextButton } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useList } from '@/store';
import { CommentBox } from './CommentBox';
import { CommentRow, HistoryRow } from './entries';
import { StuckSheet } from './StuckSheet';

const FIRST_SHOWN = 8;
const MORE_SHOWN = 40;

interface Props {
  taskId: string;
  maySayStuck: boolean;
}

export const ActivitySection = memo(function ActivitySection({
  taskId,
  maySayStuck,
}: Props): ReactNode {
  const { t } = useTranslation();
  const entries = useList('activity', taskId).toSorted(byHappening);
  const [hidden, setHidden] = useState(entries.length - FIRST_SHOWN);
  const [sayingStuck, setSayingStuck] = useState(false);

  return (
    <>
      <SectionHeader
        title={t('tasks.activity.title')}
        action={
          hidden > 0
            ? { label: t('tasks.activity.earlier'), onPress: () => setHidden(hidden - MORE_SHOWN) }
            : undefined
        }
      />
      {entries.slice(Math.max(hidden, 0)).map((entry) => {
        const Entry = isComment(entry) ? CommentRow : HistoryRow;
        return <Entry key={entry.id} entry={entry} />;
      })}
      <CommentBox taskId={taskId} />
      {maySayStuck && (
        <Row justify="center">
          <TextButton
            icon="hand-left-outline"
            color="red"
            label={t('tasks.stuck.title')}
            onPress={() => setSayingStuck(true)}
          />
        </Row>
      )}
      {maySayStuck && (
        <StuckSheet taskId={taskId} open={sayingStuck} onClose={() => setSayingStuck(false)} />
      )}
    </>
  );
});
