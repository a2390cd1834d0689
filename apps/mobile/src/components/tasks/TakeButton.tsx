import { editRow, type Task } from '@crewlark/core';
import { brand, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { Tappable, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

const width = 84 * Math.min(PixelRatio.getFontScale(), 2);

/** Lies over its card's corner, since one pressable may not hold another. */
export function TakeButton({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const take = (): void =>
    void commit(editRow('task', task.id, { take: true }), { done: t('tasks.done.taken') });

  return (
    <View style={styles.corner}>
      <Tappable
        slim
        label={t('tasks.card.take', { title: task.title })}
        onPress={take}
        style={styles.button}
      >
        <Text variant="caption" weight="semibold" color="onFill" align="center">
          {t('tasks.action.take')}
        </Text>
      </Tappable>
    </View>
  );
}

/** Keeps the card's own content out from under the button. */
export function TakeButtonRoom(): ReactNode {
  return <View style={styles.room} />;
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 17, bottom: 6 },
  button: { width, paddingVertical: 6, borderRadius: radii.round, backgroundColor: brand.fill },
  room: { width, height: 30 },
});
