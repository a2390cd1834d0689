import { may, mayPostpone, mayTake, type Task } from '@crewlark/core';
import { memo, type ReactNode, useCallback } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { Card, Icon, Row } from '@/components/ui';
import { useNav } from '@/navigation';
import { useMe, useRow, useRows } from '@/store';
import { AssignButton, CardButtonSpacer, TakeButton } from './cardButtons';
import { SwipeToPostpone } from './SwipeToPostpone';
import { TaskSummary } from './TaskSummary';
import { usePostpone } from './usePostpone';

interface Props {
  taskId: string;
  /** Shows the assignee's avatar. On an unassigned task, managers get Assign instead of Take it. */
  showAssignee?: boolean;
  /** Leaves out the request or parent task, on the screen that is about it. */
  hideOrigin?: boolean;
  /** Open beside its list, or picked. */
  selected?: boolean;
  /** Several tasks are being picked, so a press picks this one too. */
  picking?: boolean;
  /** Called on a long press, and on any press while `picking`. */
  onPick?: (taskId: string) => void;
}

/** A task in any list. It reads its own rows, so a list only hands it an id. */
export const TaskCard = memo(function TaskCard(props: Props): ReactNode {
  const task = useRow('task', props.taskId);
  return task && <FoundTaskCard {...props} task={task} />;
});

function FoundTaskCard(props: Props & { task: Task }): ReactNode {
  const { task, showAssignee, hideOrigin, selected, picking, onPick } = props;
  const me = useMe();
  const link = useNav().link('Task', { id: task.id });
  const hasButton = useRows((rows) => !picking && mayTake(rows, me, task));
  const isSwipeable = useRows((rows) => !picking && mayPostpone(rows, me, task));
  const CornerButton = showAssignee && may(me, 'task.manage') ? AssignButton : TakeButton;
  const postpone = usePostpone();
  const postponeByDay = useCallback(() => postpone(task, { by: 'day' }), [postpone, task]);

  function handlePress(event: GestureResponderEvent | undefined, swiping: boolean): void {
    if (!picking && !swiping) return link.onPress(event);
    event?.preventDefault();
    if (picking) onPick?.(task.id);
  }

  const avatar = showAssignee && !!task.assigneeId && (
    <MemberAvatar memberId={task.assigneeId} size="small" labelled />
  );
  const content = (
    <Row gap={12} style={styles.content}>
      {picking && (
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={selected ? 'blue' : 'quiet'}
        />
      )}
      <TaskSummary
        task={task}
        hideOrigin={hideOrigin}
        corner={hasButton ? <CardButtonSpacer /> : avatar}
      />
    </Row>
  );

  return (
    <SwipeToPostpone enabled={isSwipeable} onPostpone={postponeByDay}>
      {(swiping) => (
        <>
          <Card
            href={link.href}
            selected={selected}
            {...(picking && { role: 'checkbox', active: selected })}
            onPress={(event) => handlePress(event, swiping)}
            onLongPress={onPick && !swiping ? () => onPick(task.id) : undefined}
          >
            {content}
          </Card>
          {hasButton && <CornerButton key={task.id} task={task} />}
        </>
      )}
    </SwipeToPostpone>
  );
}

// Lines of text bring leading of their own, so the card needs less padding above and below.
const styles = StyleSheet.create({ content: { marginVertical: -4 } });
