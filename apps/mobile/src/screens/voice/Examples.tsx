import { awaitsWork, byDeadline } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useActiveMembers, useMemberNames } from '@/components/people/members';
import { IconBadge, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useList, useMay, useMe } from '@/store';
import { actionIcons } from './actions/actionIcons';

const managerExamples = [
  { key: 'createTask', type: 'task.create' },
  { key: 'createRequest', type: 'request.create' },
  { key: 'createShift', type: 'shift.create' },
  { key: 'createGroup', type: 'group.create' },
] as const;

const ownTaskExamples = [
  { key: 'completeTask', type: 'task.status' },
  { key: 'postponeTask', type: 'task.postpone' },
] as const;

const employeeExamples = [
  { key: 'remind', type: 'task.create' },
  { key: 'swapShift', type: 'shift.swap' },
] as const;

/** Commands that the member's role allows, filled in with a real colleague and a real task. */
export function Examples({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const isManager = useMay('task.manage');
  const colleague = useActiveMembers().find(({ id }) => id !== me.id) ?? me;
  const [task] = useList('openMemberTasks', me.id).filter(awaitsWork).sort(byDeadline);
  const values = { name: useMemberNames().short(colleague.id), task: task?.title ?? '' };
  const examples = isManager
    ? managerExamples
    : [...(task ? ownTaskExamples : []), ...employeeExamples];

  return (
    <>
      <SectionHeader title={t('voice.examples.title')} />
      <ListCard>
        {examples.map(({ key, type }) => {
          const text = t(`voice.examples.${key}`, values);
          return (
            <ListRow
              key={key}
              leading={<IconBadge size="small" {...actionIcons[type]} />}
              title={t('voice.quoted', { text })}
              chevron={false}
              onPress={() => onSelect(text)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
