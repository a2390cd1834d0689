import { editRow, type Task } from '@crewlark/core';
import { brand, radii } from '@crewlark/theme';
import { type ReactNode, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { AssigneePicker } from '@/components/people/AssigneePicker';
import { useMemberNames } from '@/components/people/members';
import { Tappable, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

const width = 84 * Math.min(PixelRatio.getFontScale(), 2);

export function TakeButton({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  return (
    <CardButton
      label={t('tasks.action.take')}
      spokenLabel={t('tasks.card.take', { title: task.title })}
      onPress={() =>
        commit(editRow('task', task.id, { take: true }), { done: t('tasks.done.taken') })
      }
    />
  );
}

export function AssignButton({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const names = useMemberNames();
  const [isPickerOpen, setPickerOpen] = useState(false);

  function assignTask(assigneeId: string | null): void {
    if (!assigneeId) return;
    const done = t('tasks.changed.assigned', { count: 1, to: names.short(assigneeId) });
    commit(editRow('task', task.id, { assigneeId }), { done, undoable: true });
  }

  return (
    <>
      <CardButton
        label={t('tasks.action.assign')}
        spokenLabel={t('tasks.card.assign', { title: task.title })}
        onPress={() => setPickerOpen(true)}
      />
      <AssigneePicker
        open={isPickerOpen}
        title={task.title}
        value={null}
        deadline={task.deadline}
        groupId={task.groupId}
        onChange={assignTask}
        onClose={() => setPickerOpen(false)}
      />
    </>
  );
}

interface CardButtonProps {
  label: string;
  spokenLabel: string;
  onPress: () => void;
}

/** Positioned absolutely over the card's corner, because pressables must not be nested. */
function CardButton({ label, spokenLabel, onPress }: CardButtonProps): ReactNode {
  return (
    <View style={styles.corner}>
      <Tappable slim label={spokenLabel} onPress={onPress} style={styles.button}>
        <Text variant="caption" weight="semibold" color="onFill" align="center">
          {label}
        </Text>
      </Tappable>
    </View>
  );
}

/** Reserves the button's area in the card's layout. */
export function CardButtonSpacer(): ReactNode {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 17, bottom: 6 },
  button: { width, paddingVertical: 6, borderRadius: radii.round, backgroundColor: brand.fill },
  spacer: { width, height: 30 },
});
