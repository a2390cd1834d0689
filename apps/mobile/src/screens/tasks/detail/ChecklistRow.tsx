import { type ChecklistItem, editRow, shouldStartOnTick, startSteps } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberNames } from '@/components/people/members';
import { Checkbox, useTints } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useMe, useReplica } from '@/store';
import type { Spotlight } from './useSpotlight';

interface Props {
  item: ChecklistItem;
  mayTick: boolean;
  spotlight: Spotlight;
}

export const ChecklistRow = memo(function ChecklistRow({
  item,
  mayTick,
  spotlight,
}: Props): ReactNode {
  const format = useFormat();
  const names = useMemberNames();
  const tints = useTints();
  const commit = useCommit();
  const replica = useReplica();
  const me = useMe();
  const { id, text, done, doneAt, doneBy } = item;

  function setDone(isDone: boolean): void {
    const task = replica.rows.get('task', item.taskId);
    // Two changes, so that the tick survives if the server refuses the start.
    if (isDone && task && shouldStartOnTick(replica.rows, me, task, replica.editor.now())) {
      commit(startSteps(task));
    }
    commit(editRow('checklistItem', id, { done: isDone }));
  }

  return (
    <View
      ref={(view) => spotlight.register(id, view)}
      collapsable={false}
      style={[styles.row, spotlight.id === id && !done && tints.amber]}
    >
      <Checkbox
        label={text}
        hint={doneAt ? `${names.short(doneBy)} · ${format.moment(doneAt)}` : undefined}
        checked={done}
        disabled={!mayTick}
        onChange={setDone}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: -8, paddingHorizontal: 8, borderRadius: radii.small },
});
