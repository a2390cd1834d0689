import { editRow, type Task } from '@crewlark/core';
import { brand, radii } from '@crewlark/theme';
import { type ReactNode, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { Tappable, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { AssignSheet } from './AssignSheet';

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
  const [isPickerOpen, setPickerOpen] = useState(false);
  return (
    <>
      <CardButton
        label={t('tasks.action.assign')}
        spokenLabel={t('tasks.card.assign', { title: task.title })}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && <AssignSheet task={task} onClose={() => setPickerOpen(false)} />}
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
