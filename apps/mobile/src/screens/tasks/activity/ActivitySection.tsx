import { byHappening, isComment } from '@crewlark/core';
import { memo, type ReactNode, useState } from 'react';
import { Row, SectionHeader, TextButton } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useList } from '@/store';
import { CommentBox } from './CommentBox';
import { CommentRow, HistoryRow } from './entries';

const FIRST_SHOWN = 8;
const MORE_SHOWN = 40;

interface Props {
  taskId: string;
  /** Opens "I can't finish this". Without it, the button is hidden. */
  onReportStuck?: () => void;
}

export const ActivitySection = memo(function ActivitySection({
  taskId,
  onReportStuck,
}: Props): ReactNode {
  const { t } = useTranslation();
  const entries = useList('activity', taskId).toSorted(byHappening);
  const [hiddenCount, setHiddenCount] = useState(entries.length - FIRST_SHOWN);

  return (
    <>
      <SectionHeader
        title={t('tasks.activity.title')}
        action={
          hiddenCount > 0
            ? {
                label: t('tasks.activity.earlier'),
                onPress: () => setHiddenCount(hiddenCount - MORE_SHOWN),
              }
            : undefined
        }
      />
      {entries.slice(Math.max(hiddenCount, 0)).map((entry) => {
        const Entry = isComment(entry) ? CommentRow : HistoryRow;
        return <Entry key={entry.id} entry={entry} />;
      })}
      <CommentBox taskId={taskId} />
      {onReportStuck && (
        <Row justify="center">
          <TextButton
            icon="hand-left-outline"
            color="red"
            label={t('tasks.stuck.title')}
            onPress={onReportStuck}
          />
        </Row>
      )}
    </>
  );
});
