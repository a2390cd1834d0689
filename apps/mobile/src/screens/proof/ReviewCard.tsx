import { byOrder, type Task } from '@crewlark/core';
import { measures, radii } from '@crewlark/theme';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Disclosure } from '@/components/proof/Disclosure';
import { EarlierAttempts } from '@/components/proof/EarlierAttempts';
import { Evidence } from '@/components/proof/Evidence';
import { ReviewActions } from '@/components/proof/ReviewActions';
import { SentLine } from '@/components/proof/SentLine';
import { Card, Icon, Meta, Row, Stack, Tappable, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useList, useRow } from '@/store';

export const ReviewCard = memo(function ReviewCard({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const submission = useRow('verification', task.submissionId);
  const request = useRow('clientRequest', task.requestId);
  if (!submission) return null;
  return (
    <Card>
      <Tappable {...nav.link('Task', { id: task.id })} style={styles.head}>
        <MemberAvatar memberId={submission.submittedBy} />
        <Stack gap={0} grow>
          <Text variant="cardTitle" level={2}>
            {task.title}
          </Text>
          {request && <Meta icon="file-tray-outline" text={request.clientName} />}
          <SentLine submission={submission} />
        </Stack>
        {task.repeatRule !== 'none' && (
          <Icon name="repeat" size={18} color="quiet" label={t('proof.review.repeats')} />
        )}
      </Tappable>
      <Evidence submission={submission} />
      <Checklist taskId={task.id} />
      <EarlierAttempts taskId={task.id} shownId={submission.id} />
      <ReviewActions task={task} />
    </Card>
  );
});

/** A task gets to review only with every item ticked, and stays so. */
function Checklist({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const items = useList('checklist', taskId);
  if (items.length === 0) return null;
  return (
    <Disclosure
      icon="checkbox-outline"
      label={t('proof.review.checklist', { total: items.length })}
    >
      {items.toSorted(byOrder).map(({ id, text }) => (
        <Row key={id} align="start">
          <Icon name="checkmark" size={18} color="green" />
          <Text grow>{text}</Text>
        </Row>
      ))}
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: measures.target,
    margin: -4,
    padding: 4,
    borderRadius: radii.control,
  },
});
