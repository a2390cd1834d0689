import type { Concern, ConcernReason } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useMemberNames } from '@/components/people/members';
import { type IconName, ListRow, Text, type Tone } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

export const concernLooks: Record<ConcernReason, { icon: IconName; tone: Tone }> = {
  stuck: { icon: 'hand-left', tone: 'red' },
  overdue: { icon: 'alert-circle', tone: 'red' },
  unplanned: { icon: 'file-tray', tone: 'amber' },
  unassigned: { icon: 'person-add', tone: 'blue' },
  postponed: { icon: 'play-forward', tone: 'amber' },
  ready: { icon: 'checkmark-done', tone: 'green' },
};

function useExplanation({ reason, task, dueAt }: Concern): [why: string, detail?: string] {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const who = useMemberNames().short(task?.assigneeId);
  const when = dueAt ? format.deadline(dueAt) : undefined;
  switch (reason) {
    case 'stuck':
      return [t('today.attention.stuck'), who];
    case 'overdue':
      return [format.late(dueAt ?? now, now), who];
    case 'unplanned':
      return [t('today.attention.unplanned'), when];
    case 'unassigned':
      return [t('common.unassigned'), when];
    case 'postponed':
      return [t('today.attention.postponed', { count: task.postponeCount }), who];
    case 'ready':
      return [t('today.attention.ready'), t('today.attention.allDone')];
  }
}

export function ConcernRow({ concern }: { concern: Concern }): ReactNode {
  const nav = useNav();
  const [why, detail] = useExplanation(concern);
  const look = concernLooks[concern.reason];
  return (
    <ListRow
      {...look}
      {...nav.link(concern.task ? 'Task' : 'Request', { id: concern.id })}
      title={concern.title}
      lines={2}
      subtitle={
        <>
          <Text variant="caption" weight="medium" color={look.tone}>
            {why}
          </Text>
          {detail && ` · ${detail}`}
        </>
      }
    />
  );
}
