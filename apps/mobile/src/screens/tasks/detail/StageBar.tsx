import { type Stage, stagesOf, type Task, type TaskMove } from '@crewlark/core';
import { brand, measures, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, Row, Tappable, Text } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import { useDerivedList, useMe } from '@/store';

interface Props {
  task: Task;
  /** Without it, the bar only shows where the task stands. */
  onMove?: (move: TaskMove) => void;
}

const tones = { done: 'green', rejected: 'red' } as const;

/** The status bar. A stage that the member can take the task to is a button. */
export function StageBar({ task, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const now = useNow();
  const stages = useDerivedList((rows) => stagesOf(rows, me, task, now));
  if (stages.length === 0) return null;
  const tone = task.status === 'done' || task.status === 'rejected' ? tones[task.status] : 'blue';

  function renderStage({ status, reached, move }: Stage): ReactNode {
    const name = t(status === 'review' ? 'tasks.detail.reviewStage' : `tasks.status.${status}`);
    const current = status === task.status;
    const press = move &&
      onMove && { label: t('tasks.detail.moveTo', { status: name }), onPress: () => onMove(move) };
    return (
      <Tappable key={status} {...press} style={styles.stage}>
        <View
          style={[styles.track, reached && styles[current || tone === 'green' ? tone : 'blue']]}
        />
        <Row gap={0}>
          <Text
            variant="caption"
            weight={current ? 'semibold' : 'regular'}
            color={current ? tone : press ? 'text' : 'quiet'}
          >
            {name}
          </Text>
          {press && <Icon name="chevron-forward" size={12} />}
        </Row>
      </Tappable>
    );
  }

  return (
    <Row
      gap={4}
      align="start"
      role="group"
      aria-label={`${t('tasks.fields.status')}: ${t(`tasks.status.${task.status}`)}`}
      style={styles.bar}
    >
      {stages.map(renderStage)}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { marginVertical: -6 },
  stage: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 4,
    minHeight: measures.target,
    paddingVertical: 8,
    borderRadius: radii.small,
  },
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.outline },
  blue: { backgroundColor: brand.blue },
  green: { backgroundColor: brand.accent },
  red: { backgroundColor: brand.dangerFill },
}));
