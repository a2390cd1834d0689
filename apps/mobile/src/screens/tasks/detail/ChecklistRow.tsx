import { type ChecklistItem, editRow } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberNames } from '@/components/people/members';
import { Checkbox, useTints } from '@/components/ui';
import { useFormat } from '@/i18n';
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
  const { id, text, done, doneAt, doneBy } = item;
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
        onChange={(ticked) => commit(editRow('checklistItem', id, { done: ticked }))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: -8, paddingHorizontal: 8, borderRadius: radii.small },
});
