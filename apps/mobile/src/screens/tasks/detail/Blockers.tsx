import { blockersOf } from '@crewlark/core';
import { measures, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner, Icon, Tappable, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useDerivedList } from '@/store';

const SHORT_WINDOW = 700;

interface Props {
  taskId: string;
  onShowItem: (itemId: string) => void;
}

/** What has to be finished before the task can be. Each line leads to its item or subtask. */
export function Blockers({ taskId, onShowItem }: Props): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const blockers = useDerivedList((rows) => blockersOf(rows, taskId));
  // Half a line shows that the list scrolls.
  const lines = useWindowDimensions().height < SHORT_WINDOW ? 1.6 : 3.6;
  return (
    <View role="alert">
      <Banner
        tone="amber"
        icon="lock-closed"
        title={t('tasks.detail.finishFirst', { count: blockers.length })}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: measures.target * lines }}
        >
          {blockers.map(({ entity, id, text }) => (
            <Tappable
              key={id}
              {...(entity === 'task'
                ? nav.link('Task', { id })
                : { onPress: () => onShowItem(id) })}
              style={styles.line}
            >
              <Icon
                name={entity === 'task' ? 'git-branch-outline' : 'square-outline'}
                size={16}
                color="amber"
              />
              <Text color="amber" lines={2} grow>
                {text}
              </Text>
              <Icon name="chevron-forward" size={16} color="amber" />
            </Tappable>
          ))}
        </ScrollView>
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: measures.target,
    borderRadius: radii.small,
  },
});
