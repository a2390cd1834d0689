import { byOrder, type ChecklistItem, editRow, taskProgress } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberNames } from '@/components/people/members';
import { Checkbox, ListCard, SectionHeader, useTints } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useList, useRows } from '@/store';
import { ChecklistSheet } from './ChecklistSheet';
import type { Spotlight } from './useSpotlight';

interface Props {
  taskId: string;
  mayTick: boolean;
  mayEdit: boolean;
  spotlight: Spotlight;
}

export function ChecklistSection({ taskId, mayEdit, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const items = useList('checklist', taskId).toSorted(byOrder);
  const [editing, setEditing] = useState(false);
  const { ticked: done, items: total } = useRows((rows) => taskProgress(rows, taskId));
  const edit = {
    label: t(total > 0 ? 'tasks.checklist.edit' : 'tasks.checklist.add'),
    onPress: () => setEditing(true),
  };

  return (
    <>
      {(total > 0 || mayEdit) && (
        <SectionHeader
          title={t('tasks.card.checklist')}
          note={total > 0 ? t('tasks.detail.progress', { done, total }) : undefined}
          action={mayEdit ? edit : undefined}
        />
      )}
      {total > 0 && (
        <ListCard>
          {items.map((item) => (
            <ChecklistRow key={item.id} item={item} {...row} />
          ))}
        </ListCard>
      )}
      {editing && <ChecklistSheet taskId={taskId} onClose={() => setEditing(false)} />}
    </>
  );
}

type RowProps = Pick<Props, 'mayTick' | 'spotlight'> & { item: ChecklistItem };

const ChecklistRow = memo(function ChecklistRow({ item, mayTick, spotlight }: RowProps): ReactNode {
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
