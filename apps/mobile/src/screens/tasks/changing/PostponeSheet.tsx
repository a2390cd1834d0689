import {
  type Instant,
  laterOf,
  moveToDay,
  type PostponeBy,
  postponedDeadline,
  type Postponement,
  reasons,
  type Task,
} from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { Button, DeadlineField, type IconName, ListRow, Sheet, Stack } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';

const intervals: { by: PostponeBy; icon: IconName }[] = [
  { by: 'hour', icon: 'time' },
  { by: 'day', icon: 'sunny' },
  { by: 'week', icon: 'play-forward' },
];

interface Props {
  /** Undefined where several tasks are being postponed, each from its own deadline. */
  task?: Task;
  onChoose: (postponement: Postponement) => void;
  onClose: () => void;
}

export function PostponeSheet({ task, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = { now: useNow(), zone: format.timezone };
  const [date, setDate] = useState<Instant>();
  const deadline = task?.deadline ?? null;
  // A deadline on an earlier day is moved to today, at the same time.
  const baseDeadline = deadline && laterOf(deadline, moveToDay(deadline, format.today, clock.zone));
  const nextDayDeadline = postponedDeadline({ deadline: baseDeadline }, 'day', clock);
  // Intervals count from the old deadline, so they can leave a long-overdue task overdue.
  const shortcuts =
    baseDeadline && baseDeadline !== deadline
      ? [baseDeadline, nextDayDeadline].filter((instant) => instant > clock.now)
      : [];
  const tooEarly = !!date && date <= (deadline ?? clock.now);

  function describeDeadline(instant: Instant): string {
    const when = format.deadline(instant);
    return instant < clock.now ? t('tasks.postpone.stillOverdue', { when }) : when;
  }

  function selectPostponement(postponement: Postponement): void {
    onClose();
    onChoose(postponement);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('tasks.action.postpone')}
      subtitle={deadline ? t('tasks.postpone.due', { when: format.deadline(deadline) }) : undefined}
      footer={
        !!date && (
          <Button
            label={t('tasks.action.postpone')}
            disabled={tooEarly}
            onPress={() => selectPostponement({ to: date })}
          />
        )
      }
    >
      {date ? (
        <DeadlineField
          required
          label={t('tasks.postpone.newDeadline')}
          value={date}
          error={tooEarly ? reasons.not_later[format.language] : undefined}
          onChange={(picked) => setDate(picked ?? date)}
        />
      ) : (
        <Stack gap={0}>
          {shortcuts.map((to) => (
            <ListRow
              key={to}
              icon="today"
              title={format.deadline(to)}
              chevron={false}
              onPress={() => selectPostponement({ to })}
            />
          ))}
          {intervals.map(({ by, icon }) => (
            <ListRow
              key={by}
              icon={icon}
              tone="amber"
              title={t(`tasks.postpone.${by}`)}
              subtitle={task && describeDeadline(postponedDeadline(task, by, clock))}
              chevron={false}
              onPress={() => selectPostponement({ by })}
            />
          ))}
          <ListRow
            icon="calendar"
            title={t('forms.pickDay')}
            onPress={() => setDate(nextDayDeadline)}
          />
        </Stack>
      )}
    </Sheet>
  );
}
